import { createSlice } from '@reduxjs/toolkit';
import type { RootState } from '../../store/types';
import { selectIsAppReady, selectIsInForeground } from '../lifecycle/slice';
import { memoAdded } from '../memos/slice';
import { selectRecordingSession } from '../recording/slice';

/** The queue itself is the database's pending memos. */
interface TranscriptionState {
  mayHaveQueuedMemos: boolean;
  isRunning: boolean;
  finishedRunCount: number;
}

const initialState: TranscriptionState = {
  mayHaveQueuedMemos: true,
  isRunning: false,
  finishedRunCount: 0,
};

function requestQueueCheck(state: TranscriptionState): void {
  state.mayHaveQueuedMemos = true;
}

export const transcriptionSlice = createSlice({
  name: 'transcription',
  initialState,
  reducers: {
    queueChanged: requestQueueCheck,
    runStarted(state) {
      state.mayHaveQueuedMemos = false;
      state.isRunning = true;
    },
    runFinished(state) {
      state.isRunning = false;
      state.finishedRunCount += 1;
    },
  },
  extraReducers: builder => {
    builder.addCase(memoAdded, requestQueueCheck);
  },
});

export const { queueChanged, runStarted, runFinished } = transcriptionSlice.actions;

/** Changes whenever a stored transcript may have changed. */
export function selectFinishedRunCount(state: RootState): number {
  return state.transcription.finishedRunCount;
}

// Android's recognizer needs microphone access even for a file, which only a foreground app has.
function selectIsRecognizerUsable(state: RootState): boolean {
  return selectIsInForeground(state) && selectRecordingSession(state) === null;
}

export function selectShouldStartRun(state: RootState): boolean {
  const { mayHaveQueuedMemos, isRunning } = state.transcription;
  return (
    mayHaveQueuedMemos && !isRunning && selectIsAppReady(state) && selectIsRecognizerUsable(state)
  );
}

export function selectShouldCancelRun(state: RootState): boolean {
  return state.transcription.isRunning && !selectIsRecognizerUsable(state);
}
