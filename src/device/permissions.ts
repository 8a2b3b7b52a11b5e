import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { Permissions } from '../services/Permissions';

const MICROPHONE_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;

export const permissions: Permissions = {
  async requestMicrophoneAccess(): Promise<boolean> {
    const status = await request(MICROPHONE_PERMISSION);
    return status === RESULTS.GRANTED;
  },

  openSystemSettings(): Promise<void> {
    return openSettings('application');
  },
};
