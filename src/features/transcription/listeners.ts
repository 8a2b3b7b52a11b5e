import type { AppDispatch, ThunkServices } from '../../store/types';
import { selectShouldCancelRun, selectShouldStartRun } from './slice';
import { cancelTranscription, transcribeNextMemo } from './thunks';

export function attachTranscriptionListeners(
  dispatch: AppDispatch,
  { stateObserver }: ThunkServices,
): void {
  stateObserver.watchCondition(selectShouldStartRun, () => void dispatch(transcribeNextMemo()));
  stateObserver.watchCondition(selectShouldCancelRun, () => void dispatch(cancelTranscription()));
}
