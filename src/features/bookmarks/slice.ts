import {
  createSelector,
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { LoopRange } from '../../services/PlaybackService';
import type { RootState } from '../../store/types';
import type { VoiceMemo } from '../memos/model';
import { openAudioFileChanged, selectLoop } from '../playback/slice';
import type { Bookmark } from './model';
import { insertInOrder } from './ordering';

type BookmarksStatus = 'loading' | 'ready' | 'failed';

interface DeletedBookmark {
  bookmark: Bookmark;
  memos: VoiceMemo[];
}

interface BookmarksState {
  audioFileId: string | null;
  status: BookmarksStatus;
  /** The open file's bookmarks, in order. */
  items: Bookmark[];
  /** Edits that the database does not have yet. They outlive the open file. */
  unsavedById: Record<string, Bookmark>;
  /** Its rows are gone, and its memo files stay until the undo period ends. */
  lastDeleted: DeletedBookmark | null;
}

const initialState: BookmarksState = {
  audioFileId: null,
  status: 'loading',
  items: [],
  unsavedById: {},
  lastDeleted: null,
};

// Immer would otherwise create a proxy for, or deep-freeze, each of thousands of unchanged items.
function replaceItems(state: BookmarksState, buildItems: (items: Bookmark[]) => Bookmark[]): void {
  state.items = freeze(buildItems((original(state) ?? state).items));
}

function omitBookmark(items: Bookmark[], bookmarkId: string): Bookmark[] {
  return items.filter(item => item.id !== bookmarkId);
}

function upsertBookmark(items: Bookmark[], bookmark: Bookmark): Bookmark[] {
  return insertInOrder(omitBookmark(items, bookmark.id), bookmark);
}

/** What `storedBookmarks` lacks: marks made while it was being read, and unsaved edits. */
function listUnstoredChanges(state: BookmarksState, storedBookmarks: Bookmark[]): Bookmark[] {
  const { audioFileId, items, unsavedById } = original(state) ?? state;
  const storedIds = new Set(storedBookmarks.map(bookmark => bookmark.id));
  return [
    ...items.filter(bookmark => !storedIds.has(bookmark.id)),
    ...Object.values(unsavedById).filter(bookmark => bookmark.audioFileId === audioFileId),
  ];
}

export const bookmarksSlice = createSlice({
  name: 'bookmarks',
  initialState,
  reducers: {
    bookmarksLoaded(state, { payload: storedBookmarks }: PayloadAction<Bookmark[]>) {
      const unstoredChanges = listUnstoredChanges(state, storedBookmarks);
      state.status = 'ready';
      replaceItems(state, () => unstoredChanges.reduce(upsertBookmark, storedBookmarks));
    },
    bookmarksLoadFailed(state) {
      state.status = 'failed';
    },
    bookmarkAdded(state, { payload: bookmark }: PayloadAction<Bookmark>) {
      if (bookmark.audioFileId === state.audioFileId) {
        replaceItems(state, items => insertInOrder(items, bookmark));
      }
    },
    bookmarkEdited(state, { payload: bookmark }: PayloadAction<Bookmark>) {
      replaceItems(state, items => upsertBookmark(items, bookmark));
      state.unsavedById[bookmark.id] = bookmark;
    },
    bookmarkSaved(state, { payload: bookmark }: PayloadAction<Bookmark>) {
      const isLatestEdit = original(state)?.unsavedById[bookmark.id] === bookmark;
      if (isLatestEdit) {
        delete state.unsavedById[bookmark.id];
      }
    },
    bookmarkRemoved(state, { payload: bookmark }: PayloadAction<Bookmark>) {
      replaceItems(state, items => omitBookmark(items, bookmark.id));
      delete state.unsavedById[bookmark.id];
    },
    lastDeletedChanged(state, action: PayloadAction<DeletedBookmark | null>) {
      state.lastDeleted = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(openAudioFileChanged, (state, action) => {
      state.audioFileId = action.payload;
      state.status = 'loading';
      state.items = [];
    });
  },
});

export const {
  bookmarksLoaded,
  bookmarksLoadFailed,
  bookmarkAdded,
  bookmarkEdited,
  bookmarkSaved,
  bookmarkRemoved,
  lastDeletedChanged,
} = bookmarksSlice.actions;

export function selectBookmarksStatus(state: RootState): BookmarksStatus {
  return state.bookmarks.status;
}

export function selectBookmarks(state: RootState): Bookmark[] {
  return state.bookmarks.items;
}

export function selectBookmark(state: RootState, bookmarkId: string): Bookmark | undefined {
  return state.bookmarks.items.find(bookmark => bookmark.id === bookmarkId);
}

export function selectUnsavedBookmarks(state: RootState): Bookmark[] {
  return Object.values(state.bookmarks.unsavedById);
}

export function selectLastDeleted(state: RootState): DeletedBookmark | null {
  return state.bookmarks.lastDeleted;
}

function selectLoopedBookmark(state: RootState): Bookmark | undefined {
  const loop = selectLoop(state);
  return loop ? selectBookmark(state, loop.bookmarkId) : undefined;
}

/** Follows the looped bookmark, so trimming it moves the loop and deleting it ends the loop. */
export const selectLoopRange = createSelector(
  [selectLoop, selectLoopedBookmark],
  (loop, bookmark): LoopRange | null =>
    loop && bookmark?.kind === 'range' && bookmark.startMs < bookmark.endMs
      ? { startMs: bookmark.startMs, endMs: bookmark.endMs, endAction: loop.endAction }
      : null,
);
