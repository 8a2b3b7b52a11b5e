import { createAccessCode } from '../../../src/features/transfer/model';
import { startTransfer, stopTransfer } from '../../../src/features/transfer/serverThunks';
import { selectTransferSession, selectUploads } from '../../../src/features/transfer/slice';
import type { LifecycleState } from '../../../src/services/AppLifecycle';
import type { NetworkInterface } from '../../../src/services/LocalNetwork';
import { advanceTime, launchWithLibrary, type TestApp } from '../../../test/launchApp';
import { reportUploadProgress } from '../../../test/transferActions';

const WIFI: NetworkInterface = { transport: 'wifi', ipv4Address: '192.168.1.23' };
const CELLULAR: NetworkInterface = { transport: 'cellular', ipv4Address: '100.64.0.7' };
const FIRST_BINDING = { address: '192.168.1.23', preferredPort: 8080, accessCode: '111111' };

let app: TestApp;

beforeEach(async () => {
  app = await launchWithLibrary();
  jest
    .spyOn(app.secureRandom, 'generateUint32')
    .mockReturnValueOnce(111_111)
    .mockReturnValue(222_222);
});

function getTransferState() {
  return selectTransferSession(app.getState()).state;
}

function changeInterfaces(...interfaces: NetworkInterface[]) {
  app.localNetwork.changeInterfaces(interfaces);
  return advanceTime();
}

function enterLifecycleState(state: LifecycleState, durationMs = 0) {
  app.appLifecycle.changeState(state);
  return advanceTime(durationMs);
}

test.each([
  [42, '000042'],
  [4_294_967_295, '967295'],
])('the random number %d gives the access code %s', (randomUint32, expectedCode) => {
  expect(createAccessCode(randomUint32)).toBe(expectedCode);
});

describe('starting', () => {
  test('binds the Wi-Fi address', async () => {
    await app.dispatch(startTransfer());

    expect(app.transferServer.options).toMatchObject(FIRST_BINDING);
  });

  test('keeps the screen on', async () => {
    await app.dispatch(startTransfer());

    expect(app.keepAwake.isScreenKeptOn).toBe(true);
  });

  test('keeps the first code after a double tap', async () => {
    await Promise.all([app.dispatch(startTransfer()), app.dispatch(startTransfer())]);

    expect(app.transferServer.options).toMatchObject(FIRST_BINDING);
  });

  test('leaves no server if a stop overlaps it', async () => {
    await Promise.all([app.dispatch(startTransfer()), app.dispatch(stopTransfer())]);

    expect(app.transferServer.options).toBeNull();
  });

  test('reports an address that cannot be bound', async () => {
    jest.spyOn(app.transferServer, 'start').mockRejectedValue(new Error('EACCES'));

    await app.dispatch(startTransfer());

    expect(getTransferState()).toBe('error');
    expect(app.keepAwake.isScreenKeptOn).toBe(false);
  });

  test('waits for Wi-Fi that disconnects while binding', async () => {
    jest.spyOn(app.transferServer, 'start').mockImplementationOnce(async () => {
      app.localNetwork.changeInterfaces([]);
      throw new Error('EADDRNOTAVAIL');
    });

    await app.dispatch(startTransfer());
    await advanceTime();

    expect(getTransferState()).toBe('noWifi');
  });
});

test('keeps a fallback port and the code when the address changes', async () => {
  app.transferServer.takenPorts.add(8080);
  await app.dispatch(startTransfer());

  await changeInterfaces({ transport: 'wifi', ipv4Address: '192.168.4.9' });

  expect(app.transferServer.options).toMatchObject({
    address: '192.168.4.9',
    preferredPort: 49_152,
    accessCode: '111111',
  });
});

describe('a running server', () => {
  beforeEach(() => app.dispatch(startTransfer()));

  test('stops on Stop', async () => {
    await app.dispatch(stopTransfer());

    expect(app.transferServer.options).toBeNull();
  });

  test('lets the screen lock on Stop', async () => {
    await app.dispatch(stopTransfer());

    expect(app.keepAwake.isScreenKeptOn).toBe(false);
  });

  test('gets a new code when it is started again', async () => {
    await app.dispatch(stopTransfer());

    await app.dispatch(startTransfer());

    expect(app.transferServer.options?.accessCode).toBe('222222');
  });

  test('is not restarted by a network change after Stop', async () => {
    await app.dispatch(stopTransfer());

    await changeInterfaces(CELLULAR, WIFI);

    expect(app.transferServer.options).toBeNull();
  });

  test('stops when Wi-Fi disconnects', async () => {
    await changeInterfaces(CELLULAR);

    expect(getTransferState()).toBe('noWifi');
    expect(app.transferServer.options).toBeNull();
  });

  test('has the same address when Wi-Fi returns', async () => {
    await changeInterfaces(CELLULAR);

    await changeInterfaces(CELLULAR, WIFI);

    expect(getTransferState()).toBe('running');
    expect(app.transferServer.options).toMatchObject(FIRST_BINDING);
  });

  test('keeps receiving when another interface changes', async () => {
    reportUploadProgress(app, 'Book.m4b');

    await changeInterfaces(CELLULAR, WIFI);

    expect(selectUploads(app.getState())).toMatchObject([{ state: 'receiving' }]);
  });

  test('has the same address after a socket error', async () => {
    await app.transferServer.stopWithReason('socketError');
    await advanceTime();

    expect(app.transferServer.options).toMatchObject(FIRST_BINDING);
  });
});

describe('in the background', () => {
  beforeEach(async () => {
    await app.dispatch(startTransfer());
    reportUploadProgress(app, 'Book.m4b');
    await enterLifecycleState('background');
  });

  test('the server has a five-minute native timeout', () => {
    expect(app.transferServer.stopTimeoutMs).toBe(300_000);
  });

  test('the app has a background task', () => {
    expect(app.localNetwork.hasBackgroundTask).toBe(true);
  });

  test('returning cancels the timeout and keeps the upload', async () => {
    await advanceTime(299_999);

    await enterLifecycleState('foreground');

    expect(app.transferServer.stopTimeoutMs).toBeNull();
    expect(app.localNetwork.hasBackgroundTask).toBe(false);
    expect(selectUploads(app.getState())).toMatchObject([{ state: 'receiving' }]);
  });

  test('the native timeout ends the session', async () => {
    await app.transferServer.stopWithReason('stopTimeout');
    await advanceTime();

    expect(getTransferState()).toBe('stopped');
    expect(app.localNetwork.hasBackgroundTask).toBe(false);
  });

  test('the end of background time stops the server and fails the upload', async () => {
    app.localNetwork.emitEvent({ type: 'backgroundTimeExpired' });
    await advanceTime();

    expect(app.transferServer.options).toBeNull();
    expect(selectUploads(app.getState())).toMatchObject([{ state: 'failed' }]);
  });

  test('returning within five minutes of a suspension restores the same address', async () => {
    app.localNetwork.emitEvent({ type: 'backgroundTimeExpired' });
    await advanceTime(299_999);

    await enterLifecycleState('foreground');

    expect(app.transferServer.options).toMatchObject(FIRST_BINDING);
  });

  test('returning after five minutes starts no server, even with a network event queued', async () => {
    app.localNetwork.emitEvent({ type: 'backgroundTimeExpired' });
    await advanceTime(300_000);
    const startServer = jest.spyOn(app.transferServer, 'start');

    await Promise.all([changeInterfaces(WIFI), enterLifecycleState('foreground')]);

    expect(getTransferState()).toBe('stopped');
    expect(startServer).not.toHaveBeenCalled();
  });

  test('a new Wi-Fi address starts no server', async () => {
    await changeInterfaces({ transport: 'wifi', ipv4Address: '192.168.4.9' });

    expect(app.transferServer.options).toBeNull();
  });

  test('each backgrounding has its own five minutes', async () => {
    await advanceTime(200_000);
    await enterLifecycleState('foreground');
    await enterLifecycleState('background', 200_000);

    await enterLifecycleState('foreground');

    expect(getTransferState()).toBe('running');
  });
});
