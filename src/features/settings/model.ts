import type { NextTrackAction } from '../../services/PlaybackService';

export const SKIP_INTERVALS_SEC = [5, 10, 15, 30, 45, 60];
export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];
export const REACTION_OFFSETS_SEC = [0, 1, 2, 3, 5];

export interface Settings {
  skipBackSec: number;
  skipForwardSec: number;
  defaultSpeed: number;
  pauseOnBookmark: boolean;
  reactionOffsetSec: number;
  nextTrackAction: NextTrackAction;
  transcriptLocale: string;
}

export const DEFAULT_SETTINGS: Settings = {
  skipBackSec: 15,
  skipForwardSec: 30,
  defaultSpeed: 1,
  pauseOnBookmark: false,
  reactionOffsetSec: 0,
  nextTrackAction: 'skipForward',
  // loadSettings replaces this with the device's language.
  transcriptLocale: 'en-US',
};

export function formatPlaybackRate(rate: number): string {
  return `${rate}×`;
}
