import type { AppThunk } from '../../store/types';
import type { Bookmark } from '../bookmarks/model';
import { selectOpenAudioFile } from '../library/slice';
import { reportFailure } from '../notices/thunks';
import { clampPosition, isJump } from './model';
import { savePosition } from './positionThunks';
import {
  jumpOriginChanged,
  loopChanged,
  scrubbingStarted,
  seekFinished,
  seekStarted,
  selectIsPlaying,
  selectIsScrubbing,
  selectIsSeeking,
  selectIsUnplayable,
  selectJumpOriginMs,
  selectLoop,
  selectOpenAudioFileId,
} from './slice';

const PLAYER_FAILURE_MESSAGE = "The player didn't respond. Try again.";

function setIsPlaying(shouldPlay: boolean): AppThunk {
  return async (dispatch, _getState, { playback }) => {
    try {
      await (shouldPlay ? playback.startPlayback() : playback.pausePlayback());
    } catch (error) {
      dispatch(reportFailure(PLAYER_FAILURE_MESSAGE, error));
    }
  };
}

export function pausePlayback(): AppThunk {
  return setIsPlaying(false);
}

export function togglePlayback(): AppThunk {
  return (dispatch, getState) => dispatch(setIsPlaying(!selectIsPlaying(getState())));
}

/** Asks the player itself, since the displayed position is up to one progress event old. */
export function readExactPosition(): AppThunk<Promise<number>> {
  return async (_dispatch, getState, { logger, playback, positionTracker }) => {
    const durationMs = selectOpenAudioFile(getState())?.durationMs ?? 0;
    try {
      return clampPosition(await playback.getPositionMs(), durationMs);
    } catch (error) {
      logger.logError('getPositionMs failed', error);
      return positionTracker.getPositionMs();
    }
  };
}

export function seekToPosition(positionMs: number): AppThunk {
  return async (dispatch, getState, { playback, positionTracker }) => {
    const audioFile = selectOpenAudioFile(getState());
    if (!audioFile || selectIsUnplayable(getState())) {
      return;
    }
    const targetMs = clampPosition(positionMs, audioFile.durationMs);
    dispatch(seekStarted());
    positionTracker.setPositionMs(targetMs);
    try {
      await Promise.all([
        playback.seekToPosition(targetMs).finally(() => dispatch(seekFinished())),
        dispatch(savePosition()),
      ]);
    } catch (error) {
      dispatch(reportFailure(PLAYER_FAILURE_MESSAGE, error));
    }
  };
}

/** Displays `positionMs` during a drag without moving the player. A seek ends the drag. */
export function previewPosition(positionMs: number): AppThunk<void> {
  return (dispatch, _getState, { positionTracker }) => {
    dispatch(scrubbingStarted());
    positionTracker.setPositionMs(Math.round(positionMs));
  };
}

/** Ends a drag whose view is removed before the finger lifts. */
export function finishScrubbing(): AppThunk {
  return async (dispatch, getState, { positionTracker }) => {
    if (selectIsScrubbing(getState())) {
      await dispatch(seekToPosition(positionTracker.getPositionMs()));
    }
  };
}

export function skipBySeconds(offsetSec: number): AppThunk {
  return async (dispatch, getState, { positionTracker }) => {
    const playerPositionMs = await dispatch(readExactPosition());
    // An earlier skip can start its seek during the read. This one then adds to its target.
    const positionMs = selectIsSeeking(getState())
      ? positionTracker.getPositionMs()
      : playerPositionMs;
    await dispatch(seekToPosition(positionMs + offsetSec * 1000));
  };
}

/** Seeks, and remembers the current position for `returnFromJump`. */
export function jumpToPosition(positionMs: number): AppThunk {
  return async (dispatch, getState) => {
    if (selectIsUnplayable(getState())) {
      return;
    }
    // The read is sent to the player first, so it resolves to the position before the seek.
    const originRead = dispatch(readExactPosition());
    const seek = dispatch(seekToPosition(positionMs));
    const originMs = await originRead;
    if (isJump(originMs, positionMs)) {
      dispatch(jumpOriginChanged(originMs));
    }
    await seek;
  };
}

export function returnFromJump(): AppThunk {
  return async (dispatch, getState) => {
    const originMs = selectJumpOriginMs(getState());
    if (originMs !== null) {
      dispatch(jumpOriginChanged(null));
      await dispatch(seekToPosition(originMs));
    }
  };
}

/** Plays from the start of `bookmark`, and pauses at its end if it is a range. */
export function playBookmark(bookmark: Bookmark): AppThunk {
  return async (dispatch, getState) => {
    // Cleared first, or the seek's loopEnded event could arrive after the new range and clear it.
    dispatch(loopChanged(null));
    await dispatch(seekToPosition(bookmark.startMs));
    // A far seek in a long file takes seconds, in which the user can open another file.
    if (selectOpenAudioFileId(getState()) !== bookmark.audioFileId) {
      return;
    }
    if (bookmark.kind === 'range') {
      dispatch(loopChanged({ bookmarkId: bookmark.id, endAction: 'pause' }));
    }
    await dispatch(setIsPlaying(true));
  };
}

/** Lets playback continue past the end of the range that `playBookmark` started. */
export function releasePlayedRange(): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectLoop(getState())?.endAction === 'pause') {
      dispatch(loopChanged(null));
    }
  };
}
