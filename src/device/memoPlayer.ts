import { Mutex } from 'async-mutex';
import { createSound } from 'react-native-nitro-sound';

import type { MemoPlayer, MemoPlayerEvent } from '../services/MemoPlayer';
import { logger } from './logger';

type Sound = ReturnType<typeof createSound>;

/**
 * `startPlayer` selects the iOS `playback` category and Android's media stream, so a memo uses the
 * loudspeaker or headphones and ignores the silent switch, even directly after a recording.
 */
export function createMemoPlayer(): MemoPlayer {
  // The library starts on a worker thread, so an overlapping stop could run before the start.
  const mutex = new Mutex();
  let activePlayer: Sound | null = null;

  async function releaseActivePlayer(): Promise<void> {
    const player = activePlayer;
    if (player === null) {
      return;
    }
    activePlayer = null;
    await player.stopPlayer();
    player.removePlayBackListener();
    player.removePlaybackEndListener();
  }

  /** Drops the events that were already queued when `player` was stopped or replaced. */
  function forwardEvents(player: Sound, listener: (event: MemoPlayerEvent) => void): void {
    player.addPlayBackListener(({ currentPosition }) => {
      if (player === activePlayer) {
        listener({ type: 'progress', positionMs: Math.round(currentPosition) });
      }
    });
    player.addPlaybackEndListener(() => {
      if (player === activePlayer) {
        releaseActivePlayer().catch((error: unknown) => {
          logger.logError('Failed to release the memo player', error);
        });
        listener({ type: 'ended' });
      }
    });
  }

  return {
    startPlayback(path, listener): Promise<void> {
      return mutex.runExclusive(async () => {
        await releaseActivePlayer();
        const player = createSound();
        activePlayer = player;
        forwardEvents(player, listener);
        try {
          await player.startPlayer(path);
        } catch (error) {
          await releaseActivePlayer();
          throw error;
        }
      });
    },

    stopPlayback(): Promise<void> {
      return mutex.runExclusive(releaseActivePlayer);
    },
  };
}
