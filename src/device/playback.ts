import { playbackModule } from '../../modules/playback';
import type { PlaybackService } from '../services/PlaybackService';

export const playback: PlaybackService = {
  subscribe(listener) {
    const subscription = playbackModule.addListener('onPlaybackEvent', listener);
    return () => subscription.remove();
  },
  loadAudioFile: source => playbackModule.loadAudioFile(source),
  unloadAudioFile: () => playbackModule.unloadAudioFile(),
  startPlayback: () => playbackModule.startPlayback(),
  pausePlayback: () => playbackModule.pausePlayback(),
  seekToPosition: positionMs => playbackModule.seekToPosition(positionMs),
  getPositionMs: () => playbackModule.getPositionMs(),
  setPlaybackRate: rate => playbackModule.setPlaybackRate(rate),
  setLoopRange: range => playbackModule.setLoopRange(range),
  setTitle: title => playbackModule.setTitle(title),
  setSkipIntervals: (skipBackSec, skipForwardSec) =>
    playbackModule.setSkipIntervals(skipBackSec, skipForwardSec),
  setNextTrackAction: action => playbackModule.setNextTrackAction(action),
  playConfirmationSound: () => playbackModule.playConfirmationSound(),
};
