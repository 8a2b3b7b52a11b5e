import { formatByteCount } from '../../src/utils/formatByteCount';
import { formatUploadProgress } from '../../src/utils/uploadProgress';
import type { UploadStatus } from './uploadStatus';

export function describeStatus(status: UploadStatus, sizeBytes: number): string {
  switch (status.kind) {
    case 'queued':
      return `${formatByteCount(sizeBytes)} · Waiting`;
    case 'uploading':
      return formatUploadProgress(status.sentFraction * sizeBytes, sizeBytes, status.remainingMs);
    case 'importing':
      return 'Finishing on your phone…';
    case 'deferred':
      return 'Finishing… Check your phone if this takes a while';
    case 'done':
      return 'Added to Library';
    case 'cancelled':
      return 'Cancelled';
    case 'failed':
      return status.message;
  }
}
