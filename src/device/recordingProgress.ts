import type { RecordingProgress } from '../services/MemoRecorder';

const SILENCE_DB = -160;
const FULL_SCALE_DB = 0;

/** iOS reports a fractional `elapsedMs`, and a positive `meteringDb` when the input clips. */
export function createRecordingProgress(
  elapsedMs: number,
  meteringDb: number | undefined,
): RecordingProgress {
  return {
    elapsedMs: Math.round(elapsedMs),
    levelDb: Math.min(meteringDb ?? SILENCE_DB, FULL_SCALE_DB),
  };
}
