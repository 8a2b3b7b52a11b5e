import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RecordingProgress } from '../../services/MemoRecorder';
import type { RootState } from '../../store/types';
import {
  convertToMeterLevel,
  METER_BAR_COUNT,
  type RecordingSession,
  type RecordingStatus,
} from './model';

interface RecordingState {
  session: RecordingSession | null;
  elapsedMs: number;
  /** The newest last. */
  meterLevels: number[];
}

const initialState: RecordingState = {
  session: null,
  elapsedMs: 0,
  meterLevels: new Array<number>(METER_BAR_COUNT).fill(0),
};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    recordingSessionChanged(_state, action: PayloadAction<RecordingSession | null>) {
      return { ...initialState, session: action.payload };
    },
    recordingStatusChanged(state, action: PayloadAction<RecordingStatus>) {
      if (state.session) {
        state.session.status = action.payload;
      }
    },
    recordingProgressed(state, action: PayloadAction<RecordingProgress>) {
      state.elapsedMs = action.payload.elapsedMs;
      state.meterLevels = [
        ...state.meterLevels.slice(1),
        convertToMeterLevel(action.payload.levelDb),
      ];
    },
  },
});

export const { recordingSessionChanged, recordingStatusChanged, recordingProgressed } =
  recordingSlice.actions;

export function selectRecordingSession(state: RootState): RecordingSession | null {
  return state.recording.session;
}

export function selectIsRecording(state: RootState): boolean {
  return state.recording.session?.status === 'recording';
}

export function selectRecordedMs(state: RootState): number {
  return state.recording.elapsedMs;
}

export function selectMeterLevels(state: RootState): number[] {
  return state.recording.meterLevels;
}
