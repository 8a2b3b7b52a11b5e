import type { AppThunk } from '../../store/types';
import { selectOpenAudioFile } from '../library/slice';
import { queryAudioFileMemos } from '../memos/repository';
import { memosLoaded } from '../memos/slice';
import { reportFailure } from '../notices/thunks';
import { selectOpenAudioFileId } from '../playback/slice';
import { readExactPosition } from '../playback/transportThunks';
import {
  limitTextLengths,
  moveBound,
  type BookmarkBounds,
  type BookmarkText,
  type BoundName,
} from './model';
import { queryBookmarkBounds, queryBookmarks, updateBookmark } from './repository';
import {
  bookmarkEdited,
  bookmarkSaved,
  bookmarksLoaded,
  bookmarksLoadFailed,
  selectBookmark,
  selectUnsavedBookmarks,
} from './slice';

/** Loads the open file's bookmarks and their memos. */
export function loadBookmarks(): AppThunk {
  return async (dispatch, getState, { database, logger }) => {
    const audioFileId = selectOpenAudioFileId(getState());
    if (audioFileId === null) {
      return;
    }
    try {
      const [bookmarks, memos] = await Promise.all([
        queryBookmarks(database, audioFileId),
        queryAudioFileMemos(database, audioFileId),
      ]);
      if (selectOpenAudioFileId(getState()) === audioFileId) {
        dispatch(memosLoaded(memos));
        dispatch(bookmarksLoaded(bookmarks));
      }
    } catch (error) {
      logger.logError(`loadBookmarks failed for audioFileId ${audioFileId}`, error);
      if (selectOpenAudioFileId(getState()) === audioFileId) {
        dispatch(bookmarksLoadFailed());
      }
    }
  };
}

/** Loads the markers of a Library row, which is drawn without them after a failure. */
export function loadBookmarkBounds(audioFileId: string): AppThunk<Promise<BookmarkBounds[]>> {
  return async (_dispatch, _getState, { database, logger }) => {
    try {
      return await queryBookmarkBounds(database, audioFileId);
    } catch (error) {
      logger.logError(`queryBookmarkBounds failed for audioFileId ${audioFileId}`, error);
      return [];
    }
  };
}

/** Shows the change at once and saves it, so that a terminated app loses no typed text. */
export function editBookmark(
  bookmarkId: string,
  changes: Partial<BookmarkText> | BookmarkBounds,
): AppThunk {
  return async (dispatch, getState) => {
    const bookmark = selectBookmark(getState(), bookmarkId);
    if (bookmark) {
      const editedBookmark = { ...bookmark, ...changes, updatedAt: new Date().toISOString() };
      dispatch(bookmarkEdited({ ...editedBookmark, ...limitTextLengths(editedBookmark) }));
      await dispatch(saveEditedBookmarks());
    }
  };
}

export function moveBookmarkBound(
  bookmarkId: string,
  boundName: BoundName,
  positionMs: number,
): AppThunk {
  return async (dispatch, getState) => {
    const bookmark = selectBookmark(getState(), bookmarkId);
    const audioFile = selectOpenAudioFile(getState());
    if (bookmark && audioFile) {
      const bounds = moveBound(bookmark, boundName, positionMs, audioFile.durationMs);
      await dispatch(editBookmark(bookmarkId, bounds));
    }
  };
}

export function moveBoundToPlayhead(bookmarkId: string, boundName: BoundName): AppThunk {
  return async dispatch => {
    const positionMs = await dispatch(readExactPosition());
    await dispatch(moveBookmarkBound(bookmarkId, boundName, positionMs));
  };
}

/** After a failure the edits stay unsaved, and the next call writes them again. */
export function saveEditedBookmarks(): AppThunk {
  return async (dispatch, getState, { database }) => {
    if (selectUnsavedBookmarks(getState()).length === 0) {
      return;
    }
    try {
      const savedBookmarks = await database.runTransaction(async transaction => {
        // Read inside the transaction, so that keystrokes made while it waited share one write.
        const bookmarks = selectUnsavedBookmarks(getState());
        for (const bookmark of bookmarks) {
          await updateBookmark(transaction, bookmark);
        }
        return bookmarks;
      });
      savedBookmarks.forEach(bookmark => dispatch(bookmarkSaved(bookmark)));
    } catch (error) {
      dispatch(
        reportFailure(
          "Your changes aren't saved yet. Free up some storage, then come back.",
          error,
        ),
      );
    }
  };
}
