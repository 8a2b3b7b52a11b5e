import type { MemoPlayer, MemoPlayerEvent } from '../../src/services/MemoPlayer';

export class FakeMemoPlayer implements MemoPlayer {
  playingPath: string | null = null;
  emitEvent: (event: MemoPlayerEvent) => void = () => {};

  async startPlayback(path: string, listener: (event: MemoPlayerEvent) => void) {
    this.playingPath = path;
    this.emitEvent = listener;
  }

  async stopPlayback() {
    this.playingPath = null;
  }
}
