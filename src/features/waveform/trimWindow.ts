import type { TimeRange } from '../../services/TimeRange';
import type { BookmarkBounds } from '../bookmarks/model';

const MINIMUM_MARGIN_MS = 3000;

function addMargin(bounds: BookmarkBounds, marginScale: number, durationMs: number): TimeRange {
  const endMs = bounds.endMs ?? bounds.startMs;
  const marginMs = Math.round(
    Math.max((endMs - bounds.startMs) / 4, MINIMUM_MARGIN_MS) * marginScale,
  );
  return {
    startMs: Math.max(bounds.startMs - marginMs, 0),
    endMs: Math.min(endMs + marginMs, durationMs),
  };
}

/** The part of the file to show for trimming: the bookmark, with room to extend it. */
export function createTrimWindow(bounds: BookmarkBounds, durationMs: number): TimeRange {
  return addMargin(bounds, 1, durationMs);
}

/** Returns `window` itself, so the picture stays still, until a bound nears its edge or it is too wide. */
export function refitTrimWindow(
  window: TimeRange,
  bounds: BookmarkBounds,
  durationMs: number,
): TimeRange {
  const required = addMargin(bounds, 0.2, durationMs);
  const fitted = createTrimWindow(bounds, durationMs);
  const hasRoom = window.startMs <= required.startMs && required.endMs <= window.endMs;
  const isTooWide = window.endMs - window.startMs > 2 * (fitted.endMs - fitted.startMs);
  return hasRoom && !isTooWide ? window : fitted;
}
