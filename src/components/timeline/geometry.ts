import type { BookmarkBounds } from '../../features/bookmarks/model';
import type { TimeRange } from '../../services/TimeRange';

/** A time range and the width, in points, that it is drawn across. */
export interface TimeAxis extends TimeRange {
  width: number;
}

export interface Band {
  left: number;
  right: number;
}

interface MarkerLayout {
  tickXs: number[];
  bands: Band[];
}

const MINIMUM_BAND_WIDTH = 4;

// A marker just outside the axis still reaches into it, and a cut band must not show its corners.
const OVERSCAN_WIDTH = 8;

export function convertTimeToX(axis: TimeAxis, positionMs: number): number {
  'worklet';
  return ((positionMs - axis.startMs) / (axis.endMs - axis.startMs)) * axis.width;
}

export function convertDistanceToTime(axis: TimeAxis, distance: number): number {
  'worklet';
  return (distance / axis.width) * (axis.endMs - axis.startMs);
}

/**
 * Positions `bookmarks`, which are sorted by start. Ticks closer than `minimumTickGap` and bands
 * that touch are merged, so the size of the result is bounded by the width of the axis.
 */
export function layOutMarkers(
  bookmarks: readonly BookmarkBounds[],
  axis: TimeAxis,
  minimumTickGap: number,
): MarkerLayout {
  const tickXs: number[] = [];
  const bands: Band[] = [];
  for (const { startMs, endMs } of bookmarks) {
    const startX = convertTimeToX(axis, startMs);
    const endX = convertTimeToX(axis, endMs ?? startMs);
    if (endX < -OVERSCAN_WIDTH || startX > axis.width + OVERSCAN_WIDTH) {
      continue;
    }
    if (endMs !== null) {
      appendBand(bands, {
        left: Math.max(startX, -OVERSCAN_WIDTH),
        right: Math.min(Math.max(endX, startX + MINIMUM_BAND_WIDTH), axis.width + OVERSCAN_WIDTH),
      });
    } else if (startX - (tickXs.at(-1) ?? -Infinity) >= minimumTickGap) {
      tickXs.push(startX);
    }
  }
  return { tickXs, bands };
}

function appendBand(bands: Band[], band: Band): void {
  const previousBand = bands.at(-1);
  if (previousBand && band.left <= previousBand.right + 1) {
    previousBand.right = Math.max(previousBand.right, band.right);
  } else {
    bands.push(band);
  }
}
