import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../../store/types';
import { bookmarkRemoved } from '../bookmarks/slice';
import { audioFileRemoved } from '../library/slice';
import { selectIsAppReady, selectIsInForeground } from '../lifecycle/slice';
import { memoAdded, memoRemoved } from '../memos/slice';
import { selectRecordingSession } from '../recording/slice';

/** The queue itself is the database's pending memos. */
interface TranscriptionState {
  mayHaveQueuedMemos: boolean;
  isRunning: boolean;
  /** The ids of the running memo, its bookmark and its file. Deleting any of them deletes it. */
  runningRowIds: string[];
  isRunningMemoDeleted: boolean;
  finishedRunCount: number;
}

const initialState: TranscriptionState = {
  mayHaveQueuedMemos: true,
  isRunning: false,
  runningRowIds: [],
  isRunningMemoDeleted: false,
  finishedRunCount: 0,
};

function requestQueueCheck(state: TranscriptionState): void {
  state.mayHaveQueuedMemos = true;
}

function recordDeletion(state: TranscriptionState, deletedRowId: string): void {
  state.isRunningMemoDeleted ||= state.runningRowIds.includes(deletedRowId);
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
    memoDequeued(state, action: PayloadAction<{ rowIds: string[] }>) {
      state.runningRowIds = action.payload.rowIds;
    },
    runFinished(state) {
      state.isRunning = false;
      state.runningRowIds = [];
      state.isRunningMemoDeleted = false;
      state.finishedRunCount += 1;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(memoAdded, requestQueueCheck)
      .addCase(memoRemoved, (state, action) => recordDeletion(state, action.payload.id))
      .addCase(bookmarkRemoved, (state, action) => recordDeletion(state, action.payload.id))
      .addCase(audioFileRemoved, (state, action) => recordDeletion(state, action.payload));
  },
});

export const { queueChanged, runStarted, memoDequeued, runFinished } = transcriptionSlice.actions;

export function selectIsTranscribing(state: RootState): boolean {
  return state.transcription.isRunning;
}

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
  const { isRunning, isRunningMemoDeleted } = state.transcription;
  return isRunning && (isRunningMemoDeleted || !selectIsRecognizerUsable(state));
}
