import type { AppThunk } from '../../store/types';
import { formatTimestamp } from '../../utils/formatTime';
import {
  createPointBounds,
  createRangeBounds,
  type Bookmark,
  type BookmarkBounds,
} from '../bookmarks/model';
import { insertBookmark, queryRepeatedTitles } from '../bookmarks/repository';
import { bookmarkAdded, bookmarkRemoved } from '../bookmarks/slice';
import { noticePosted } from '../notices/slice';
import { reportFailure } from '../notices/thunks';
import { selectIsPlaying, selectOpenAudioFileId } from '../playback/slice';
import { pausePlayback, readExactPosition } from '../playback/transportThunks';
import { selectSettings } from '../settings/slice';
import {
  applyReactionOffset,
  chooseQuickTitles,
  isRepeatedTap,
  QUICK_TITLE_COUNT,
  type MarkPress,
} from './model';
import {
  bookmarkTapped,
  latestMarkChanged,
  pendingRangeChanged,
  quickTitlesLoaded,
  selectPendingRange,
  selectPreviousTapAtMs,
} from './slice';

export function captureMarkPress(): AppThunk<Promise<MarkPress>> {
  return async (dispatch, getState) => ({
    pressedAtMs: Date.now(),
    isPlaying: selectIsPlaying(getState()),
    positionMs: await dispatch(readExactPosition()),
  });
}

/** Resolves to the bookmark once it is stored, or to null after a repeated tap or a failed write. */
export function markPoint(press: MarkPress): AppThunk<Promise<Bookmark | null>> {
  return async (dispatch, getState) => {
    const previousTapAtMs = selectPreviousTapAtMs(getState());
    dispatch(bookmarkTapped(press.pressedAtMs));
    if (isRepeatedTap(press.pressedAtMs, previousTapAtMs)) {
      return null;
    }
    const positionMs = applyReactionOffset(press, selectSettings(getState()).reactionOffsetSec);
    return dispatch(addBookmark(createPointBounds(positionMs)));
  };
}

/** The screen may be off, so a sound confirms the bookmark. */
export function markFromMediaControls(positionMs: number): AppThunk {
  return async (dispatch, getState, { logger, playback }) => {
    const press = { positionMs, pressedAtMs: Date.now(), isPlaying: selectIsPlaying(getState()) };
    if (await dispatch(markPoint(press))) {
      await playback
        .playConfirmationSound()
        .catch(error => logger.logError('playConfirmationSound failed', error));
    }
  };
}

/** No bookmark list is visible, so a notice confirms the bookmark. */
export function markFromMiniPlayer(press: MarkPress): AppThunk {
  return async dispatch => {
    const bookmark = await dispatch(markPoint(press));
    if (bookmark) {
      const message = `Marked at ${formatTimestamp(bookmark.startMs)}`;
      dispatch(noticePosted({ kind: 'info', message }));
    }
  };
}

/** Mark In if no range is pending, otherwise Mark Out. */
export function markRangeBound(press: MarkPress): AppThunk {
  return async (dispatch, getState, { haptics }) => {
    const audioFileId = selectOpenAudioFileId(getState());
    const pendingRange = selectPendingRange(getState());
    if (pendingRange) {
      dispatch(pendingRangeChanged(null));
      const bounds = createRangeBounds(pendingRange.startMs, press.positionMs);
      const bookmark = await dispatch(addBookmark(bounds));
      const canRestoreMarkIn =
        selectOpenAudioFileId(getState()) === pendingRange.audioFileId &&
        selectPendingRange(getState()) === null;
      if (!bookmark && canRestoreMarkIn) {
        dispatch(pendingRangeChanged(pendingRange));
      }
    } else if (audioFileId !== null) {
      const startMs = applyReactionOffset(press, selectSettings(getState()).reactionOffsetSec);
      dispatch(pendingRangeChanged({ audioFileId, startMs }));
      dispatch(latestMarkChanged(null));
      haptics.playImpact();
    }
  };
}

/** Shows the bookmark before the write, so that it appears on the next frame. */
function addBookmark(bounds: BookmarkBounds): AppThunk<Promise<Bookmark | null>> {
  return async (dispatch, getState, { database, haptics, secureRandom }) => {
    const audioFileId = selectOpenAudioFileId(getState());
    if (audioFileId === null) {
      return null;
    }
    const createdAt = new Date().toISOString();
    const bookmark: Bookmark = {
      ...bounds,
      id: secureRandom.generateUuid(),
      audioFileId,
      title: '',
      note: '',
      createdAt,
      updatedAt: createdAt,
    };
    dispatch(bookmarkAdded(bookmark));
    dispatch(latestMarkChanged(bookmark.id));
    haptics.playImpact();
    if (selectSettings(getState()).pauseOnBookmark) {
      void dispatch(pausePlayback());
    }

    try {
      await insertBookmark(database, bookmark);
      return bookmark;
    } catch (error) {
      dispatch(bookmarkRemoved(bookmark));
      const message = `The bookmark at ${formatTimestamp(bookmark.startMs)} wasn't saved. Free up some storage and mark it again.`;
      dispatch(reportFailure(message, error));
      return null;
    }
  };
}

/** Closes the quick actions, and discards a pending range with a notice. */
export function endMarking(): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(latestMarkChanged(null));
    const pendingRange = selectPendingRange(getState());
    if (pendingRange) {
      dispatch(pendingRangeChanged(null));
      const message = `Unfinished range from ${formatTimestamp(pendingRange.startMs)} discarded`;
      dispatch(noticePosted({ kind: 'info', message }));
    }
  };
}

/** Runs only when a file is opened, so that the chips never move while Player is on screen. */
export function loadQuickTitles(): AppThunk {
  return async (dispatch, _getState, { database, logger }) => {
    try {
      const mostUsedTitles = await queryRepeatedTitles(database, QUICK_TITLE_COUNT);
      dispatch(quickTitlesLoaded(chooseQuickTitles(mostUsedTitles)));
    } catch (error) {
      logger.logError('queryRepeatedTitles failed', error);
    }
  };
}
