import type { UploadStatus } from './uploadStatus';

function formatSize(sizeBytes: number): string {
  if (sizeBytes >= 999.5e6) {
    return `${(sizeBytes / 1e9).toFixed(1)} GB`;
  }
  if (sizeBytes >= 999.5e3) {
    return `${Math.round(sizeBytes / 1e6)} MB`;
  }
  return `${Math.round(sizeBytes / 1e3)} KB`;
}

function formatRemainingTime(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / 1000);
  if (seconds < 60) {
    return `${seconds} s`;
  }
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export function describeStatus(status: UploadStatus, sizeBytes: number): string {
  switch (status.kind) {
    case 'queued':
      return `${formatSize(sizeBytes)} · Waiting`;
    case 'uploading': {
      const progress = `${formatSize(status.sentFraction * sizeBytes)} of ${formatSize(sizeBytes)}`;
      return status.remainingMs === null
        ? progress
        : `${progress} · ${formatRemainingTime(status.remainingMs)} left`;
    }
    case 'importing':
      return 'Finishing on your phone…';
    case 'deferred':
      return 'Finishing on your phone, which may need an answer from you';
    case 'done':
      return 'Added to Library';
    case 'cancelled':
      return 'Cancelled';
    case 'failed':
      return status.message;
  }
}
