import type { EventSource } from './EventSource';
import type { TimeRange } from './TimeRange';

export interface PlaybackSource {
  audioFileId: string;
  path: string;
  title: string;
  /** The duration measured at import. A player's own estimate can be missing or wrong. */
  durationMs: number;
  positionMs: number;
}

export interface LoopRange extends TimeRange {
  /** At `endMs`, `repeat` returns to `startMs`; `pause` pauses and clears the range. */
  endAction: 'repeat' | 'pause';
}

export type NextTrackAction = 'skipForward' | 'bookmark';

export type PlaybackEventType =
  /** While playing: every 100 ms in the foreground, every second in the background. */
  | 'progress'
  /** Playback started, whatever the cause. Buffering after a seek is not a change of state. */
  | 'playing'
  /** Playback paused, whatever the cause: the app, a remote command, an interruption, unplugging. */
  | 'paused'
  /** A seek completed: the app's, a remote command's or a loop's. */
  | 'seeked'
  /** Playback reached the end of the file, and the player is now paused. */
  | 'ended'
  /** The player cleared the loop range: a seek left it, or its `pause` action ran. */
  | 'loopEnded'
  /** The media controls or the headphones asked for a bookmark at `positionMs`. */
  | 'bookmarkRequested'
  /** Playback failed after loading. The file must be loaded again. */
  | 'error';

export interface PlaybackEvent {
  type: PlaybackEventType;
  audioFileId: string;
  positionMs: number;
}

/** The platform player and its media session. Every position is media time. */
export interface PlaybackService extends EventSource<PlaybackEvent> {
  /**
   * Replaces the loaded file, paused at `source.positionMs`, and clears the loop range.
   * Resolves when the file is ready or a later call replaces it; rejects if it cannot be played.
   * A play command that arrives while loading starts at `source.positionMs`.
   */
  loadAudioFile(source: PlaybackSource): Promise<void>;
  /** Stops playback and removes the media controls. */
  unloadAudioFile(): Promise<void>;
  /** At the end of the file, starts from 0, as a remote play command does. */
  startPlayback(): Promise<void>;
  /** Does nothing if no file is loaded. */
  pausePlayback(): Promise<void>;
  /** Seeks exactly. Resolves when the seek completes or a later one replaces it. */
  seekToPosition(positionMs: number): Promise<void>;
  /** Reads the player itself. During a seek or a load, resolves to the target position. */
  getPositionMs(): Promise<number>;
  /** Keeps the pitch, never starts playback, and lasts across files. */
  setPlaybackRate(rate: number): Promise<void>;
  /** Does not seek. A later seek to a position outside the range clears it. */
  setLoopRange(range: LoopRange | null): Promise<void>;
  /** Updates the loaded file's title in the media controls. */
  setTitle(title: string): Promise<void>;
  /** Lasts across files, and may be called before one is loaded. */
  setSkipIntervals(skipBackSec: number, skipForwardSec: number): Promise<void>;
  /** Lasts across files, and may be called before one is loaded. */
  setNextTrackAction(action: NextTrackAction): Promise<void>;
  /** Plays a short tone over the audio, on the same output. */
  playConfirmationSound(): Promise<void>;
}
