import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../../store/types';
import type { Bookmark } from '../bookmarks/model';
import { bookmarkRemoved, selectBookmark, selectBookmarksStatus } from '../bookmarks/slice';
import { openAudioFileChanged, seekStarted, selectIsUnplayable } from '../playback/slice';
import { chooseQuickTitles, type PendingRange } from './model';

interface MarkingState {
  pendingRange: PendingRange | null;
  /** When Bookmark was last tapped, or null after a seek, which makes the next tap a new position. */
  previousTapAtMs: number | null;
  /** The bookmark that the quick actions apply to. */
  latestMarkId: string | null;
  quickTitles: string[];
}

const initialState: MarkingState = {
  pendingRange: null,
  previousTapAtMs: null,
  latestMarkId: null,
  quickTitles: chooseQuickTitles([]),
};

function clearPreviousTap(state: MarkingState): void {
  state.previousTapAtMs = null;
}

export const markingSlice = createSlice({
  name: 'marking',
  initialState,
  reducers: {
    bookmarkTapped(state, action: PayloadAction<number>) {
      state.previousTapAtMs = action.payload;
    },
    playerSeeked: clearPreviousTap,
    pendingRangeChanged(state, action: PayloadAction<PendingRange | null>) {
      state.pendingRange = action.payload;
    },
    latestMarkChanged(state, action: PayloadAction<string | null>) {
      state.latestMarkId = action.payload;
    },
    quickTitlesLoaded(state, action: PayloadAction<string[]>) {
      state.quickTitles = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(seekStarted, clearPreviousTap)
      .addCase(bookmarkRemoved, state => {
        state.latestMarkId = null;
      })
      .addCase(openAudioFileChanged, ({ quickTitles }) => ({ ...initialState, quickTitles }));
  },
});

export const {
  bookmarkTapped,
  playerSeeked,
  pendingRangeChanged,
  latestMarkChanged,
  quickTitlesLoaded,
} = markingSlice.actions;

export function selectCanMark(state: RootState): boolean {
  return selectBookmarksStatus(state) === 'ready' && !selectIsUnplayable(state);
}

export function selectPendingRange(state: RootState): PendingRange | null {
  return state.marking.pendingRange;
}

export function selectPreviousTapAtMs(state: RootState): number | null {
  return state.marking.previousTapAtMs;
}

export function selectLatestMarkId(state: RootState): string | null {
  return state.marking.latestMarkId;
}

export function selectLatestMark(state: RootState): Bookmark | undefined {
  const { latestMarkId } = state.marking;
  return latestMarkId === null ? undefined : selectBookmark(state, latestMarkId);
}

export function selectQuickTitles(state: RootState): string[] {
  return state.marking.quickTitles;
}
