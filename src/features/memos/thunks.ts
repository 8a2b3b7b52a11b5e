import type { MemoPlayerEvent } from '../../services/MemoPlayer';
import type { AppThunk } from '../../store/types';
import { reportFailure } from '../notices/thunks';
import { pausePlayback } from '../playback/transportThunks';
import { discardMediaFiles } from '../storage/thunks';
import { cancelTranscription } from '../transcription/thunks';
import type { VoiceMemo } from './model';
import { deleteMemoRow } from './repository';
import { memoPlaybackChanged, memoRemoved, selectMemoPlayback } from './slice';

export function playMemo(memo: VoiceMemo): AppThunk {
  return async (dispatch, getState, { memoPlayer, paths }) => {
    function isCurrentMemo(): boolean {
      return selectMemoPlayback(getState())?.memoId === memo.id;
    }

    function handleEvent(event: MemoPlayerEvent): void {
      if (isCurrentMemo()) {
        const isEnded = event.type === 'ended';
        dispatch(
          memoPlaybackChanged(isEnded ? null : { memoId: memo.id, positionMs: event.positionMs }),
        );
      }
    }

    dispatch(memoPlaybackChanged({ memoId: memo.id, positionMs: 0 }));
    await dispatch(pausePlayback());
    try {
      if (isCurrentMemo()) {
        await memoPlayer.startPlayback(paths.resolveFileUri(memo.fileUri), handleEvent);
      }
    } catch (error) {
      handleEvent({ type: 'ended' });
      dispatch(reportFailure("This memo couldn't be played. Try again.", error));
    }
  };
}

export function stopMemo(): AppThunk {
  return async (dispatch, getState, { logger, memoPlayer }) => {
    if (selectMemoPlayback(getState())) {
      dispatch(memoPlaybackChanged(null));
      await memoPlayer.stopPlayback().catch(error => logger.logError('stopPlayback failed', error));
    }
  };
}

export function deleteMemo(memo: VoiceMemo): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await dispatch(stopMemo());
    try {
      await deleteMemoRow(database, memo.id);
    } catch (error) {
      dispatch(reportFailure("The memo wasn't deleted. Try again.", error));
      return;
    }
    dispatch(memoRemoved(memo));
    if (memo.transcriptState === 'running') {
      await dispatch(cancelTranscription());
    }
    await dispatch(discardMediaFiles([memo]));
  };
}
