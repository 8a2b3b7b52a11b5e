import { Platform } from 'react-native';

import { localNetworkModule } from '../../modules/local-network';
import type { Unsubscribe } from '../services/EventSource';
import type { LocalNetwork, NetworkInterface } from '../services/LocalNetwork';

export const localNetwork: LocalNetwork = {
  listInterfaces(): Promise<NetworkInterface[]> {
    return localNetworkModule.listInterfaces();
  },

  async beginBackgroundTask(): Promise<void> {
    if (Platform.OS === 'ios') {
      await localNetworkModule.beginBackgroundTask();
    }
  },

  async endBackgroundTask(): Promise<void> {
    if (Platform.OS === 'ios') {
      await localNetworkModule.endBackgroundTask();
    }
  },

  subscribe(listener): Unsubscribe {
    const subscription = localNetworkModule.addListener('onNetworkEvent', listener);
    return () => subscription.remove();
  },
};
