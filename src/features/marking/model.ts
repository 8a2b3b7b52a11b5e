const REPEATED_TAP_INTERVAL_MS = 300;
const DEFAULT_QUICK_TITLES = ['Cut', 'Quote', 'Check'];

export const QUICK_TITLE_COUNT = DEFAULT_QUICK_TITLES.length;

/** The state of the player at the instant that a marking control was pressed. */
export interface MarkPress {
  positionMs: number;
  pressedAtMs: number;
  isPlaying: boolean;
}

export interface PendingRange {
  audioFileId: string;
  startMs: number;
}

/** `previousTapAtMs` is null if there was no tap since the last seek. */
export function isRepeatedTap(pressedAtMs: number, previousTapAtMs: number | null): boolean {
  return (
    previousTapAtMs !== null && Math.abs(pressedAtMs - previousTapAtMs) < REPEATED_TAP_INTERVAL_MS
  );
}

/** A paused listener has chosen the exact position, so the offset applies only during playback. */
export function applyReactionOffset(press: MarkPress, offsetSec: number): number {
  return press.isPlaying ? Math.max(press.positionMs - offsetSec * 1000, 0) : press.positionMs;
}

export function chooseQuickTitles(mostUsedTitles: readonly string[]): string[] {
  // A keyboard suggestion appends a space.
  const trimmedTitles = mostUsedTitles.map(title => title.trim());
  return [...new Set([...trimmedTitles, ...DEFAULT_QUICK_TITLES])].slice(0, QUICK_TITLE_COUNT);
}
