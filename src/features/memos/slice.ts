import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../../store/types';
import { groupByKey } from '../../utils/groupByKey';
import { bookmarkRemoved } from '../bookmarks/slice';
import { openAudioFileChanged } from '../playback/slice';
import type { VoiceMemo } from './model';

interface MemoPlayback {
  memoId: string;
  positionMs: number;
}

interface MemosState {
  /** The open file's memos, the oldest first. */
  byBookmarkId: Record<string, VoiceMemo[]>;
  playback: MemoPlayback | null;
}

const initialState: MemosState = { byBookmarkId: {}, playback: null };
const NO_MEMOS: VoiceMemo[] = [];

export const memosSlice = createSlice({
  name: 'memos',
  initialState,
  reducers: {
    memosLoaded(state, action: PayloadAction<VoiceMemo[]>) {
      state.byBookmarkId = Object.fromEntries(groupByKey(action.payload, memo => memo.bookmarkId));
    },
    memoAdded(state, { payload: memo }: PayloadAction<VoiceMemo>) {
      (state.byBookmarkId[memo.bookmarkId] ??= []).push(memo);
    },
    memoChanged(state, { payload: memo }: PayloadAction<VoiceMemo>) {
      const shownMemo = state.byBookmarkId[memo.bookmarkId]?.find(({ id }) => id === memo.id);
      if (shownMemo) {
        Object.assign(shownMemo, memo);
      }
    },
    memoRemoved(state, { payload: memo }: PayloadAction<VoiceMemo>) {
      const memos = state.byBookmarkId[memo.bookmarkId] ?? [];
      state.byBookmarkId[memo.bookmarkId] = memos.filter(({ id }) => id !== memo.id);
    },
    memoPlaybackChanged(state, action: PayloadAction<MemoPlayback | null>) {
      state.playback = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(bookmarkRemoved, (state, action) => {
        delete state.byBookmarkId[action.payload.id];
      })
      .addCase(openAudioFileChanged, state => {
        state.byBookmarkId = {};
      });
  },
});

export const { memosLoaded, memoAdded, memoChanged, memoRemoved, memoPlaybackChanged } =
  memosSlice.actions;

export function selectBookmarkMemos(state: RootState, bookmarkId: string): VoiceMemo[] {
  return state.memos.byBookmarkId[bookmarkId] ?? NO_MEMOS;
}

export function selectMemoPlayback(state: RootState): MemoPlayback | null {
  return state.memos.playback;
}
