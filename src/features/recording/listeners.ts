import type { AppDispatch, ThunkServices } from '../../store/types';
import { selectIsInForeground } from '../lifecycle/slice';
import { selectIsPlaying } from '../playback/slice';
import { MAX_MEMO_DURATION_MS } from './model';
import { selectIsRecording, selectRecordedMs } from './slice';
import { stopAndSaveRecording } from './thunks';

// An interrupted recorder raises no error. On iOS, it stops reporting progress.
const PROGRESS_TIMEOUT_MS = 3000;

export function attachRecordingListeners(
  dispatch: AppDispatch,
  { stateObserver }: ThunkServices,
): void {
  function saveInterruptedRecording(): void {
    void dispatch(stopAndSaveRecording('interrupted'));
  }

  stateObserver.watchCondition(
    state => selectIsRecording(state) && !selectIsInForeground(state),
    saveInterruptedRecording,
  );
  // A play command from headphones takes the audio session away from the recorder.
  stateObserver.watchCondition(selectIsPlaying, saveInterruptedRecording);
  stateObserver.watchCondition(
    state => selectRecordedMs(state) >= MAX_MEMO_DURATION_MS,
    () => void dispatch(stopAndSaveRecording('limitReached')),
  );

  let progressTimer: ReturnType<typeof setTimeout> | undefined;
  stateObserver.watchValue(
    state => (selectIsRecording(state) ? selectRecordedMs(state) : null),
    recordedMs => {
      clearTimeout(progressTimer);
      if (recordedMs !== null) {
        progressTimer = setTimeout(saveInterruptedRecording, PROGRESS_TIMEOUT_MS);
      }
    },
  );
}
