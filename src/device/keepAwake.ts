import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../services/KeepAwake';
import { logger } from './logger';

const NATIVE_LOCK_TAG = 'Hearmark';

function logLockError(error: unknown): void {
  logger.logError('Failed to update the keep-awake lock', error);
}

export const keepAwake: KeepAwake = {
  setScreenKeptOn(isKeptOn): void {
    // Also precedes activation: on Android, a release fails once the activity is destroyed. The
    // library then counts the lock as held, and would not apply it to the next activity's window.
    deactivateKeepAwake(NATIVE_LOCK_TAG).catch(logLockError);
    if (isKeptOn) {
      activateKeepAwakeAsync(NATIVE_LOCK_TAG).catch(logLockError);
    }
  },
};
