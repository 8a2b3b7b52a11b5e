import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LoopRange } from '../../services/PlaybackService';
import type { RootState } from '../../store/types';

type LoadStatus = 'loading' | 'ready' | 'unplayable';

interface Loop {
  bookmarkId: string;
  endAction: LoopRange['endAction'];
}

interface PlaybackState {
  audioFileId: string | null;
  loadStatus: LoadStatus;
  /** Follows the player's events, never the app's commands. */
  isPlaying: boolean;
  rate: number;
  pendingSeekCount: number;
  isScrubbing: boolean;
  loop: Loop | null;
  /** The position before the last jump by bookmark or scrubber. */
  jumpOriginMs: number | null;
}

const initialState: PlaybackState = {
  audioFileId: null,
  loadStatus: 'loading',
  isPlaying: false,
  rate: 1,
  pendingSeekCount: 0,
  isScrubbing: false,
  loop: null,
  jumpOriginMs: null,
};

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    openAudioFileChanged({ rate, pendingSeekCount }, action: PayloadAction<string | null>) {
      return { ...initialState, audioFileId: action.payload, rate, pendingSeekCount };
    },
    loadStatusChanged(state, action: PayloadAction<LoadStatus>) {
      state.loadStatus = action.payload;
      if (action.payload === 'unplayable') {
        state.isPlaying = false;
        state.isScrubbing = false;
        state.loop = null;
      }
    },
    isPlayingChanged(state, action: PayloadAction<boolean>) {
      state.isPlaying = action.payload;
    },
    rateChanged(state, action: PayloadAction<number>) {
      state.rate = action.payload;
    },
    scrubbingStarted(state) {
      state.isScrubbing = true;
    },
    seekStarted(state) {
      state.isScrubbing = false;
      state.pendingSeekCount += 1;
    },
    seekFinished(state) {
      state.pendingSeekCount -= 1;
    },
    loopChanged(state, action: PayloadAction<Loop | null>) {
      state.loop = action.payload;
    },
    jumpOriginChanged(state, action: PayloadAction<number | null>) {
      state.jumpOriginMs = action.payload;
    },
  },
});

export const {
  openAudioFileChanged,
  loadStatusChanged,
  isPlayingChanged,
  rateChanged,
  scrubbingStarted,
  seekStarted,
  seekFinished,
  loopChanged,
  jumpOriginChanged,
} = playbackSlice.actions;

export function selectOpenAudioFileId(state: RootState): string | null {
  return state.playback.audioFileId;
}

export function selectLoadStatus(state: RootState): LoadStatus {
  return state.playback.loadStatus;
}

export function selectLoadingAudioFileId(state: RootState): string | null {
  return state.playback.loadStatus === 'loading' ? state.playback.audioFileId : null;
}

export function selectIsUnplayable(state: RootState): boolean {
  return state.playback.loadStatus === 'unplayable';
}

export function selectIsPlaying(state: RootState): boolean {
  return state.playback.isPlaying;
}

export function selectIsSeeking(state: RootState): boolean {
  return state.playback.pendingSeekCount > 0;
}

export function selectIsScrubbing(state: RootState): boolean {
  return state.playback.isScrubbing;
}

/** True while the user's finger or a seek target decides the displayed position, not the player. */
export function selectIsPositionOverridden(state: RootState): boolean {
  return selectIsScrubbing(state) || selectIsSeeking(state);
}

export function selectPlaybackRate(state: RootState): number {
  return state.playback.rate;
}

export function selectLoop(state: RootState): Loop | null {
  return state.playback.loop;
}

export function selectJumpOriginMs(state: RootState): number | null {
  return state.playback.jumpOriginMs;
}
