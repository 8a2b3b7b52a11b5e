import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../../store/types';
import { bookmarkRemoved } from '../bookmarks/slice';
import { openAudioFileChanged } from '../playback/slice';
import type { VoiceMemo } from './model';

interface MemosState {
  /** The open file's memos, the oldest first. */
  byBookmarkId: Record<string, VoiceMemo[]>;
}

const initialState: MemosState = { byBookmarkId: {} };
const NO_MEMOS: VoiceMemo[] = [];

function appendMemo(byBookmarkId: MemosState['byBookmarkId'], memo: VoiceMemo): void {
  (byBookmarkId[memo.bookmarkId] ??= []).push(memo);
}

export const memosSlice = createSlice({
  name: 'memos',
  initialState,
  reducers: {
    memosLoaded(state, action: PayloadAction<VoiceMemo[]>) {
      const byBookmarkId = {};
      action.payload.forEach(memo => appendMemo(byBookmarkId, memo));
      state.byBookmarkId = byBookmarkId;
    },
    memoAdded(state, action: PayloadAction<VoiceMemo>) {
      appendMemo(state.byBookmarkId, action.payload);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(bookmarkRemoved, (state, action) => {
        delete state.byBookmarkId[action.payload.id];
      })
      .addCase(openAudioFileChanged, () => initialState);
  },
});

export const { memosLoaded, memoAdded } = memosSlice.actions;

export function selectBookmarkMemos(state: RootState, bookmarkId: string): VoiceMemo[] {
  return state.memos.byBookmarkId[bookmarkId] ?? NO_MEMOS;
}
