import type { AppDispatch, RootState, ThunkServices } from '../../store/types';
import { selectIsBackupTaskRunning } from '../backup/slice';
import { selectIsRecording } from '../recording/slice';
import { selectIsTransferActive } from '../transfer/slice';
import { lifecycleStateChanged } from './slice';

const KEEP_AWAKE_TAG = 'hearmark';

// Locking the screen would suspend each of these.
function selectNeedsScreenOn(state: RootState): boolean {
  return (
    selectIsRecording(state) || selectIsTransferActive(state) || selectIsBackupTaskRunning(state)
  );
}

export function attachLifecycleListeners(
  dispatch: AppDispatch,
  { appLifecycle, keepAwake, stateObserver }: ThunkServices,
): void {
  dispatch(lifecycleStateChanged(appLifecycle.getState()));
  appLifecycle.subscribe(lifecycleState => dispatch(lifecycleStateChanged(lifecycleState)));

  stateObserver.watchValue(selectNeedsScreenOn, needsScreenOn =>
    needsScreenOn ? keepAwake.acquireLock(KEEP_AWAKE_TAG) : keepAwake.releaseLock(KEEP_AWAKE_TAG),
  );
}
