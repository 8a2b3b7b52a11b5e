import { extrapolateRemainingMs } from '../../src/utils/uploadProgress';

const WINDOW_MS = 10_000;

interface ProgressSample {
  timeMs: number;
  sentFraction: number;
}

/** The returned function estimates from the recent rate, and returns null until it has one. */
export function createRemainingTimeEstimator(): (sample: ProgressSample) => number | null {
  let samples: ProgressSample[] = [];

  return latest => {
    samples = [...samples.filter(sample => latest.timeMs - sample.timeMs <= WINDOW_MS), latest];
    const oldest = samples[0] ?? latest;
    const elapsedMs = latest.timeMs - oldest.timeMs;
    const progress = latest.sentFraction - oldest.sentFraction;
    return extrapolateRemainingMs(elapsedMs, progress, 1 - latest.sentFraction);
  };
}
