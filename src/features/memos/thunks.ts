import type { MemoPlayerEvent } from '../../services/MemoPlayer';
import type { AppThunk } from '../../store/types';
import { reportFailure } from '../notices/thunks';
import { discardMediaFiles } from '../storage/thunks';
import type { VoiceMemo } from './model';
import { deleteMemoRow } from './repository';
import { memoPlaybackChanged, memoRemoved, selectMemoPlayback } from './slice';

export function playMemo(memo: VoiceMemo): AppThunk {
  return async (dispatch, getState, { memoPlayer, paths, playback }) => {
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
    try {
      await playback.pausePlayback();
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
  return async (dispatch, getState, { database }) => {
    if (selectMemoPlayback(getState())?.memoId === memo.id) {
      await dispatch(stopMemo());
    }
    try {
      await deleteMemoRow(database, memo.id);
    } catch (error) {
      dispatch(reportFailure("The memo wasn't deleted. Try again.", error));
      return;
    }
    dispatch(memoRemoved(memo));
    await dispatch(discardMediaFiles([memo]));
  };
}
