import type { AppThunk } from '../../store/types';
import { requeueIfRunning } from '../memos/model';
import { insertMemo, queryBookmarkMemos } from '../memos/repository';
import { memoAdded } from '../memos/slice';
import { reportFailure } from '../notices/thunks';
import { loopChanged, selectLoop } from '../playback/slice';
import { discardMediaFiles } from '../storage/thunks';
import { deleteBookmarkRow, insertBookmark } from './repository';
import {
  bookmarkAdded,
  bookmarkRemoved,
  lastDeletedChanged,
  selectBookmark,
  selectLastDeleted,
} from './slice';

/**
 * Deletes the rows now and the memo files when the undo period ends. If the app is terminated in
 * between, the next launch finds the files unreferenced and deletes them.
 */
export function deleteBookmark(bookmarkId: string): AppThunk {
  return async (dispatch, getState, { database }) => {
    try {
      const memos = await database.runTransaction(async transaction => {
        const storedMemos = await queryBookmarkMemos(transaction, bookmarkId);
        await deleteBookmarkRow(transaction, bookmarkId);
        return storedMemos;
      });
      // Read after the write, so that the second tap of a double tap finds nothing to remove.
      const bookmark = selectBookmark(getState(), bookmarkId);
      if (!bookmark) {
        return;
      }
      if (selectLoop(getState())?.bookmarkId === bookmarkId) {
        dispatch(loopChanged(null));
      }
      const previousDeletion = dispatch(finalizeBookmarkDeletion());
      dispatch(bookmarkRemoved(bookmark));
      dispatch(lastDeletedChanged({ bookmark, memos }));
      await previousDeletion;
    } catch (error) {
      dispatch(reportFailure("The bookmark wasn't deleted. Try again.", error));
    }
  };
}

export function undoBookmarkDeletion(): AppThunk {
  return async (dispatch, getState, { database }) => {
    const lastDeleted = selectLastDeleted(getState());
    if (!lastDeleted) {
      return;
    }
    // Cleared before the write, so that the end of the undo period cannot delete the files.
    dispatch(lastDeletedChanged(null));
    const memos = lastDeleted.memos.map(requeueIfRunning);
    try {
      await database.runTransaction(async transaction => {
        await insertBookmark(transaction, lastDeleted.bookmark);
        for (const memo of memos) {
          await insertMemo(transaction, memo);
        }
      });
      dispatch(bookmarkAdded(lastDeleted.bookmark));
      memos.forEach(memo => dispatch(memoAdded(memo)));
    } catch (error) {
      dispatch(lastDeletedChanged(lastDeleted));
      dispatch(reportFailure("The bookmark wasn't restored. Try Undo again.", error));
    }
  };
}

/** Ends the undo period. */
export function finalizeBookmarkDeletion(): AppThunk {
  return async (dispatch, getState) => {
    const lastDeleted = selectLastDeleted(getState());
    if (lastDeleted) {
      dispatch(lastDeletedChanged(null));
      await dispatch(discardMediaFiles(lastDeleted.memos));
    }
  };
}
