import { formatByteCount } from '../../src/utils/formatByteCount';
import { formatDuration } from '../../src/utils/formatTime';
import type { UploadStatus } from './uploadStatus';

export function describeStatus(status: UploadStatus, sizeBytes: number): string {
  switch (status.kind) {
    case 'queued':
      return `${formatByteCount(sizeBytes)} · Waiting`;
    case 'uploading': {
      const progress = `${formatByteCount(status.sentFraction * sizeBytes)} of ${formatByteCount(sizeBytes)}`;
      return status.remainingMs === null
        ? progress
        : `${progress} · ${formatDuration(status.remainingMs)} left`;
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
