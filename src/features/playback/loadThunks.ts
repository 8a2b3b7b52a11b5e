import type { AppThunk } from '../../store/types';
import { finalizeBookmarkDeletion } from '../bookmarks/deletionThunks';
import { loadBookmarks } from '../bookmarks/thunks';
import { updateLastOpenedAt } from '../library/repository';
import { lastOpenedAtChanged, selectAudioFile, selectOpenAudioFile } from '../library/slice';
import { endMarking, loadQuickTitles } from '../marking/thunks';
import { selectSettings } from '../settings/slice';
import { isJump } from './model';
import { savePosition } from './positionThunks';
import {
  jumpOriginChanged,
  loadStatusChanged,
  openAudioFileChanged,
  rateChanged,
  selectOpenAudioFileId,
} from './slice';
import { finishScrubbing, jumpToPosition } from './transportThunks';

/**
 * Opens a file at `positionMs`, or where it was left. The open file changes before the first
 * `await`, so the caller can show Player at once. A file that is already open keeps playing.
 */
export function openAudioFile(audioFileId: string, positionMs?: number): AppThunk {
  return async (dispatch, getState) => {
    const tasks: Promise<void>[] = [];
    if (selectOpenAudioFileId(getState()) !== audioFileId) {
      tasks.push(dispatch(switchAudioFile(audioFileId, positionMs)));
    } else if (positionMs !== undefined) {
      tasks.push(dispatch(jumpToPosition(positionMs)));
    }
    await Promise.all([
      ...tasks,
      dispatch(recordOpening(audioFileId)),
      dispatch(loadQuickTitles()),
    ]);
  };
}

function switchAudioFile(audioFileId: string, positionMs: number | undefined): AppThunk {
  return async (dispatch, getState, { positionTracker }) => {
    const audioFile = selectAudioFile(getState(), audioFileId);
    if (!audioFile) {
      return;
    }
    const previousFileTasks = [dispatch(savePosition()), dispatch(leaveAudioFile())];
    positionTracker.setPositionMs(positionMs ?? audioFile.lastPositionMs);
    dispatch(openAudioFileChanged(audioFileId));
    if (positionMs !== undefined && isJump(audioFile.lastPositionMs, positionMs)) {
      dispatch(jumpOriginChanged(audioFile.lastPositionMs));
    }
    dispatch(rateChanged(selectSettings(getState()).defaultSpeed));
    await Promise.all([...previousFileTasks, dispatch(loadBookmarks()), dispatch(loadPlayer())]);
  };
}

/** Loads the open file into the player, at the displayed position. */
export function loadPlayer(): AppThunk {
  return async (dispatch, getState, { logger, paths, playback, positionTracker }) => {
    const audioFile = selectOpenAudioFile(getState());
    if (!audioFile) {
      return;
    }
    dispatch(loadStatusChanged('loading'));
    let isPlayable = true;
    try {
      await playback.loadAudioFile({
        audioFileId: audioFile.id,
        path: paths.resolveFileUri(audioFile.fileUri),
        title: audioFile.title,
        durationMs: audioFile.durationMs,
        positionMs: positionTracker.getPositionMs(),
      });
    } catch (error) {
      logger.logError(`loadAudioFile failed for audioFileId ${audioFile.id}`, error);
      isPlayable = false;
    }
    if (selectOpenAudioFileId(getState()) === audioFile.id) {
      dispatch(loadStatusChanged(isPlayable ? 'ready' : 'unplayable'));
    }
  };
}

function recordOpening(audioFileId: string): AppThunk {
  return async (dispatch, _getState, { database, logger }) => {
    const lastOpenedAt = new Date().toISOString();
    try {
      await updateLastOpenedAt(database, audioFileId, lastOpenedAt);
      dispatch(lastOpenedAtChanged({ id: audioFileId, lastOpenedAt }));
    } catch (error) {
      logger.logError(`updateLastOpenedAt failed for audioFileId ${audioFileId}`, error);
    }
  };
}

/** Ends what lasts only while the user stays in the file. Playback continues. */
export function leaveAudioFile(): AppThunk {
  return async dispatch => {
    dispatch(endMarking());
    await Promise.all([dispatch(finishScrubbing()), dispatch(finalizeBookmarkDeletion())]);
  };
}

/** Stops playback and ends the undo period if `audioFileId` is the open file. */
export function closeAudioFile(audioFileId: string): AppThunk {
  return async (dispatch, getState, { logger, playback }) => {
    if (selectOpenAudioFileId(getState()) !== audioFileId) {
      return;
    }
    dispatch(openAudioFileChanged(null));
    try {
      await playback.unloadAudioFile();
    } catch (error) {
      logger.logError(`unloadAudioFile failed for audioFileId ${audioFileId}`, error);
    }
    await dispatch(finalizeBookmarkDeletion());
  };
}
