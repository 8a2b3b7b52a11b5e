import type { PlaybackEvent } from '../../services/PlaybackService';
import type { AppThunk } from '../../store/types';
import { selectOpenAudioFile } from '../library/slice';
import { playerSeeked } from '../marking/slice';
import { markFromMediaControls } from '../marking/thunks';
import { clampPosition, isPositionSaveDue } from './model';
import { savePosition } from './positionThunks';
import {
  isPlayingChanged,
  loadStatusChanged,
  loopChanged,
  selectIsPositionOverridden,
  selectIsSeeking,
  selectPlaybackRate,
} from './slice';

export function handlePlaybackEvent(event: PlaybackEvent): AppThunk<void> {
  return (dispatch, getState, { positionTracker }) => {
    const state = getState();
    const audioFile = selectOpenAudioFile(state);
    // An event of the previous file can still be in flight after another file has been opened.
    if (audioFile?.id !== event.audioFileId) {
      return;
    }
    const { durationMs } = audioFile;
    // A player can stop a few milliseconds short of the measured duration.
    const positionMs =
      event.type === 'ended' ? durationMs : clampPosition(event.positionMs, durationMs);

    if (event.type !== 'error' && !selectIsPositionOverridden(state)) {
      positionTracker.setPositionMs(positionMs);
      const rate = selectPlaybackRate(state);
      if (
        event.type !== 'progress' ||
        isPositionSaveDue(positionMs, audioFile.lastPositionMs, rate)
      ) {
        void dispatch(savePosition());
      }
    }

    switch (event.type) {
      case 'playing':
        dispatch(isPlayingChanged(true));
        break;
      case 'paused':
      case 'ended':
        dispatch(isPlayingChanged(false));
        break;
      case 'seeked':
        // The app's own seek changed the position when it started, not now.
        if (!selectIsSeeking(state)) {
          dispatch(playerSeeked());
        }
        break;
      case 'loopEnded':
        dispatch(loopChanged(null));
        break;
      case 'bookmarkRequested':
        void dispatch(markFromMediaControls(positionMs));
        break;
      case 'error':
        dispatch(loadStatusChanged('unplayable'));
        break;
      case 'progress':
        break;
    }
  };
}
