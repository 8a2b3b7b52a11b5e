import type { Upload } from './Upload';
import { isUnfinished, type UploadStatus } from './uploadStatus';

const MAX_REQUEST_COUNT = 3;
// Equals the server's idle timeout, after which it has discarded the uploads.
const STALL_TIMEOUT_MS = 30_000;

/** Starts uploads in order while the phone is reachable, and fails them if it stops responding. */
export class UploadQueue {
  private readonly uploads: Upload[] = [];
  private accessCode: string | null = null;
  private stallTimer: number | undefined;

  addUpload(upload: Upload): void {
    this.uploads.push(upload);
    upload.addEventListener('change', () => {
      if (upload.status.kind === 'uploading') {
        this.restartStallTimer();
      } else if (upload.status.kind === 'failed' && upload.status.isRetryable) {
        // If the server has stopped, every queued upload would fail before the next poll shows it.
        this.pauseQueue();
      } else {
        this.startQueuedUploads();
      }
    });
    this.startQueuedUploads();
  }

  /** Call after each response that accepts `accessCode`. */
  resumeQueue(accessCode: string): void {
    this.accessCode = accessCode;
    this.restartStallTimer();
    this.startQueuedUploads();
    this.uploads.forEach(upload => void upload.pollResult(accessCode));
  }

  /** Uploads in progress continue, because TCP recovers from a short outage. */
  pauseQueue(): void {
    this.accessCode = null;
  }

  hasUnfinishedUploads(): boolean {
    return this.uploads.some(upload => isUnfinished(upload.status));
  }

  private filterUploads(kind: UploadStatus['kind']): Upload[] {
    return this.uploads.filter(upload => upload.status.kind === kind);
  }

  private startQueuedUploads(): void {
    if (this.accessCode === null) {
      return;
    }
    const requestCount =
      this.filterUploads('uploading').length + this.filterUploads('importing').length;
    for (const upload of this.filterUploads('queued').slice(0, MAX_REQUEST_COUNT - requestCount)) {
      void upload.sendFile(this.accessCode);
    }
  }

  private restartStallTimer(): void {
    window.clearInterval(this.stallTimer);
    this.stallTimer = window.setInterval(() => {
      // A background tab polls as rarely as once a minute, so silence alone proves nothing.
      if (this.accessCode === null) {
        this.uploads.forEach(upload => upload.failUpload());
      }
    }, STALL_TIMEOUT_MS);
  }
}
