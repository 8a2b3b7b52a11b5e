import { createRemainingTimeEstimator } from './remainingTime';
import { uploadFile } from './serverApi';
import type { UploadStatus } from './uploadStatus';

function isFileReadable(file: File): Promise<boolean> {
  return file
    .slice(0, 1)
    .arrayBuffer()
    .then(
      () => true,
      () => false,
    );
}

/** One file and its attempts. Dispatches "change" when `status` changes. */
export class Upload extends EventTarget {
  status: UploadStatus = { kind: 'queued' };
  private abortController = new AbortController();
  private isCancelled = false;

  constructor(readonly file: File) {
    super();
  }

  async sendFile(accessCode: string): Promise<void> {
    const estimateRemainingMs = createRemainingTimeEstimator();
    this.abortController = new AbortController();
    this.isCancelled = false;
    this.setStatus({ kind: 'uploading', sentFraction: 0, remainingMs: null });
    try {
      const refusal = await uploadFile({
        accessCode,
        file: this.file,
        signal: this.abortController.signal,
        onProgress: sentFraction => {
          const remainingMs = estimateRemainingMs({ timeMs: performance.now(), sentFraction });
          this.setStatus(
            sentFraction === 1
              ? { kind: 'importing' }
              : { kind: 'uploading', sentFraction, remainingMs },
          );
        },
      });
      this.setStatus(refusal ? { kind: 'failed', ...refusal } : { kind: 'done' });
    } catch {
      this.setStatus(await this.getInterruptedStatus());
    }
  }

  cancelUpload(): void {
    if (this.status.kind === 'queued') {
      this.setStatus({ kind: 'cancelled' });
    } else {
      this.isCancelled = true;
      this.abortRequest();
    }
  }

  retryUpload(): void {
    this.setStatus({ kind: 'queued' });
  }

  /** Does nothing unless a request is in progress. */
  abortRequest(): void {
    this.abortController.abort();
  }

  private setStatus(status: UploadStatus): void {
    this.status = status;
    this.dispatchEvent(new Event('change'));
  }

  private async getInterruptedStatus(): Promise<UploadStatus> {
    if (this.isCancelled) {
      return { kind: 'cancelled' };
    }
    // Browsers report a file that was moved or edited after it was chosen as a network error.
    if (!(await isFileReadable(this.file))) {
      return {
        kind: 'failed',
        message: 'This file was moved or changed. Choose it again.',
        isRetryable: false,
      };
    }
    const message =
      this.status.kind === 'importing'
        ? "Your phone didn't confirm this file. Check Library before you retry."
        : 'The connection to your phone was lost';
    return { kind: 'failed', message, isRetryable: true };
  }
}
