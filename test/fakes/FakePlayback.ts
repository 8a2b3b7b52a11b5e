import type {
  LoopRange,
  NextTrackAction,
  PlaybackEvent,
  PlaybackEventType,
  PlaybackService,
  PlaybackSource,
} from '../../src/services/PlaybackService';
import type { FakeAudioAnalyzer } from './FakeAudioAnalyzer';
import { FakeEventSource } from './FakeEventSource';

/**
 * Time passes only through `playToPosition`. A test imitates a lock-screen command or an
 * interruption by calling `startPlayback`, `pausePlayback` or `seekToPosition` itself.
 */
export class FakePlayback extends FakeEventSource<PlaybackEvent> implements PlaybackService {
  source: PlaybackSource | null = null;
  positionMs = 0;
  isPlaying = false;
  rate = 1;
  loopRange: LoopRange | null = null;
  skipBackSec = 0;
  skipForwardSec = 0;
  nextTrackAction: NextTrackAction | null = null;
  confirmationSoundCount = 0;
  private readonly audioAnalyzer: FakeAudioAnalyzer;

  constructor(audioAnalyzer: FakeAudioAnalyzer) {
    super();
    this.audioAnalyzer = audioAnalyzer;
  }

  /** Runs the end action of the loop range instead, if `positionMs` reaches its end. */
  playToPosition(positionMs: number) {
    const range = this.loopRange;
    if (!range || positionMs < range.endMs) {
      this.positionMs = positionMs;
      this.emitPlaybackEvent('progress');
    } else if (range.endAction === 'repeat') {
      this.positionMs = range.startMs;
      this.emitPlaybackEvent('seeked');
    } else {
      this.positionMs = range.endMs;
      this.setIsPlaying(false);
      this.endLoop();
    }
  }

  /** As on a phone, no `paused` event follows, and the file is unloaded. */
  failPlayback() {
    this.emitPlaybackEvent('error');
    this.releaseSource();
  }

  playToEnd() {
    this.positionMs = this.getSource().durationMs;
    this.isPlaying = false;
    this.emitPlaybackEvent('ended');
  }

  async pressRemoteSkip(direction: 'back' | 'forward') {
    const offsetSec = direction === 'back' ? -this.skipBackSec : this.skipForwardSec;
    const targetMs = Math.min(
      Math.max(this.positionMs + offsetSec * 1000, 0),
      this.getSource().durationMs,
    );
    await this.seekToPosition(targetMs);
  }

  async pressNextTrack() {
    if (this.nextTrackAction === 'bookmark') {
      this.emitPlaybackEvent('bookmarkRequested');
    } else {
      await this.pressRemoteSkip('forward');
    }
  }

  emitPlaybackEvent(type: PlaybackEventType) {
    this.emitEvent({
      type,
      audioFileId: this.getSource().audioFileId,
      positionMs: this.positionMs,
    });
  }

  async loadAudioFile(source: PlaybackSource) {
    this.setIsPlaying(false);
    this.source = source;
    this.positionMs = source.positionMs;
    this.loopRange = null;
    if (!(await this.audioAnalyzer.probeAudioFile(source.path)).isPlayable) {
      if (this.source?.path === source.path) {
        this.releaseSource();
      }
      throw new Error(`path ${source.path} cannot be played`);
    }
  }

  async unloadAudioFile() {
    this.setIsPlaying(false);
    this.releaseSource();
  }

  async startPlayback() {
    const { startMs, endMs } = this.loopRange ?? { startMs: 0, endMs: this.getSource().durationMs };
    if (this.positionMs >= endMs) {
      await this.seekToPosition(startMs);
    }
    this.setIsPlaying(true);
  }

  async pausePlayback() {
    this.setIsPlaying(false);
  }

  async seekToPosition(positionMs: number) {
    this.positionMs = positionMs;
    if (
      this.loopRange &&
      (positionMs < this.loopRange.startMs || positionMs > this.loopRange.endMs)
    ) {
      this.endLoop();
    }
    this.emitPlaybackEvent('seeked');
  }

  async getPositionMs() {
    return this.positionMs;
  }

  async setPlaybackRate(rate: number) {
    this.rate = rate;
  }

  async setLoopRange(range: LoopRange | null) {
    this.loopRange = range;
  }

  async setTitle(title: string) {
    this.source &&= { ...this.source, title };
  }

  async setSkipIntervals(skipBackSec: number, skipForwardSec: number) {
    this.skipBackSec = skipBackSec;
    this.skipForwardSec = skipForwardSec;
  }

  async setNextTrackAction(action: NextTrackAction) {
    this.nextTrackAction = action;
  }

  async playConfirmationSound() {
    this.confirmationSoundCount += 1;
  }

  private endLoop() {
    this.loopRange = null;
    this.emitPlaybackEvent('loopEnded');
  }

  private releaseSource() {
    this.isPlaying = false;
    this.loopRange = null;
    this.source = null;
  }

  private setIsPlaying(isPlaying: boolean) {
    if (this.isPlaying !== isPlaying) {
      this.isPlaying = isPlaying;
      this.emitPlaybackEvent(isPlaying ? 'playing' : 'paused');
    }
  }

  private getSource() {
    if (!this.source) {
      throw new Error('No file is loaded');
    }
    return this.source;
  }
}
