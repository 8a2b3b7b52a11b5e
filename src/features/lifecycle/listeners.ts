import { compactDatabase } from '../../database/compactDatabase';
import type { AppDispatch, RootState, ThunkServices } from '../../store/types';
import { selectIsBackupTaskRunning, selectIsSavingBackup } from '../backup/slice';
import { selectIsPlaying } from '../playback/slice';
import { selectIsRecording, selectRecordingSession } from '../recording/slice';
import { selectIsTranscribing } from '../transcription/slice';
import { selectIsTransferActive } from '../transfer/slice';
import { lifecycleStateChanged, selectIsAppReady, selectIsInForeground } from './slice';

// Locking the screen would suspend each of these.
function selectNeedsScreenOn(state: RootState): boolean {
  return (
    selectIsRecording(state) ||
    selectIsTranscribing(state) ||
    selectIsTransferActive(state) ||
    selectIsBackupTaskRunning(state) ||
    selectIsSavingBackup(state)
  );
}

// Compaction blocks the database, so it must not run while a bookmark or a memo may need saving.
function selectIsIdleInBackground(state: RootState): boolean {
  return (
    selectIsAppReady(state) &&
    !selectIsInForeground(state) &&
    !selectIsPlaying(state) &&
    !selectNeedsScreenOn(state) &&
    selectRecordingSession(state) === null
  );
}

export function attachLifecycleListeners(
  dispatch: AppDispatch,
  { appLifecycle, database, keepAwake, logger, stateObserver }: ThunkServices,
): void {
  dispatch(lifecycleStateChanged(appLifecycle.getState()));
  appLifecycle.subscribe(lifecycleState => dispatch(lifecycleStateChanged(lifecycleState)));

  stateObserver.watchValue(selectNeedsScreenOn, needsScreenOn =>
    keepAwake.setScreenKeptOn(needsScreenOn),
  );

  stateObserver.watchCondition(selectIsIdleInBackground, () => {
    compactDatabase(database).catch(error => logger.logError('compactDatabase failed', error));
  });
}
