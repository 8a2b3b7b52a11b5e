import type { TimeRange } from '../../services/TimeRange';

export const PEAK_INTERVAL_MS = 20;
export const CHUNK_DURATION_MS = 30_000;
export const PEAKS_PER_CHUNK = CHUNK_DURATION_MS / PEAK_INTERVAL_MS;
export const OVERVIEW_BAR_COUNT = 64;

const SAMPLE_WINDOW_MS = 200;

export function getChunkWindow(chunkIndex: number): TimeRange {
  return { startMs: chunkIndex * CHUNK_DURATION_MS, endMs: (chunkIndex + 1) * CHUNK_DURATION_MS };
}

/** The chunks that cover the part of `range` inside the file. */
export function listChunkIndexes(range: TimeRange, durationMs: number): number[] {
  const firstIndex = Math.floor(range.startMs / CHUNK_DURATION_MS);
  const endIndex = Math.ceil(Math.min(range.endMs, durationMs) / CHUNK_DURATION_MS);
  return Array.from({ length: endIndex - firstIndex }, (_, offset) => firstIndex + offset);
}

/** One short window per bar, so that a long range can be drawn without decoding all of it. */
export function listSampleWindows(range: TimeRange, barCount: number): TimeRange[] {
  const barDurationMs = (range.endMs - range.startMs) / barCount;
  const windowMs = Math.ceil(Math.min(SAMPLE_WINDOW_MS, barDurationMs));
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startMs = Math.floor(range.startMs + barIndex * barDurationMs);
    return { startMs, endMs: startMs + windowMs };
  });
}

/** Divides `range` into `barCount` bars, each as high as the largest peak in it. */
export function reducePeaksToBars(
  chunksByIndex: ReadonlyMap<number, Uint8Array>,
  range: TimeRange,
  barCount: number,
): Uint8Array {
  const firstPeakIndex = range.startMs / PEAK_INTERVAL_MS;
  const peaksPerBar = (range.endMs - range.startMs) / PEAK_INTERVAL_MS / barCount;
  return Uint8Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = firstPeakIndex + barIndex * peaksPerBar;
    let largestPeak = 0;
    for (let index = Math.floor(startIndex); index < startIndex + peaksPerBar; index += 1) {
      const chunk = chunksByIndex.get(Math.floor(index / PEAKS_PER_CHUNK));
      largestPeak = Math.max(largestPeak, chunk?.[index % PEAKS_PER_CHUNK] ?? 0);
    }
    return largestPeak;
  });
}
