import { formatByteCount } from './formatByteCount';
import { formatDuration } from './formatTime';

// A rate measured over less time is mostly noise.
const MINIMUM_ESTIMATE_INTERVAL_MS = 1000;

/** `sentAmount` took `elapsedMs`, and has the unit of `remainingAmount`. Null without a rate. */
export function extrapolateRemainingMs(
  elapsedMs: number,
  sentAmount: number,
  remainingAmount: number,
): number | null {
  if (elapsedMs < MINIMUM_ESTIMATE_INTERVAL_MS || sentAmount <= 0) {
    return null;
  }
  return (elapsedMs * remainingAmount) / sentAmount;
}

export function formatUploadProgress(
  sentBytes: number,
  totalBytes: number,
  remainingMs: number | null,
): string {
  const sizes = `${formatByteCount(sentBytes)} of ${formatByteCount(totalBytes)}`;
  return remainingMs === null ? sizes : `${sizes} · ${formatDuration(remainingMs)} left`;
}
