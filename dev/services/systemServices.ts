import type { AppLifecycle, LifecycleState } from '../../src/services/AppLifecycle';
import type { IncomingFiles } from '../../src/services/IncomingFiles';
import type { LocalNetwork } from '../../src/services/LocalNetwork';
import type { SecureRandom } from '../../src/services/SecureRandom';

function getLifecycleState(): LifecycleState {
  return document.hidden ? 'background' : 'foreground';
}

export const appLifecycle: AppLifecycle = {
  getState: getLifecycleState,
  subscribe(listener) {
    const notifyListener = (): void => listener(getLifecycleState());
    document.addEventListener('visibilitychange', notifyListener);
    return () => document.removeEventListener('visibilitychange', notifyListener);
  },
};

export const incomingFiles: IncomingFiles = {
  inboxDirectories: [],
  subscribe: () => () => {},
  takeQueuedFiles: async () => [],
};

export const localNetwork: LocalNetwork = {
  subscribe: () => () => {},
  // The address is only displayed. Nothing binds or contacts it.
  listInterfaces: async () => [{ transport: 'wifi', ipv4Address: '192.168.1.23' }],
  async beginBackgroundTask() {},
  async endBackgroundTask() {},
};

export const secureRandom: SecureRandom = {
  generateUuid: () => crypto.randomUUID(),
  generateUint32: () => new DataView(crypto.getRandomValues(new Uint8Array(4)).buffer).getUint32(0),
};
