export type MemoPlayerEvent = { type: 'progress'; positionMs: number } | { type: 'ended' };

export interface MemoPlayer {
  /** Plays `path` from its start, and stops the previous memo if one is playing. */
  startPlayback(path: string, listener: (event: MemoPlayerEvent) => void): Promise<void>;
  /** Does nothing if no memo is playing. */
  stopPlayback(): Promise<void>;
}
