import { createRemainingTimeEstimator } from './remainingTime';
import { fetchUploadResult, uploadFile } from './serverApi';
import type { UploadStatus } from './uploadStatus';

const CONNECTION_LOST: UploadStatus = {
  kind: 'failed',
  message: 'The connection to your phone was lost',
  isRetryable: true,
};
const UNCONFIRMED: UploadStatus = {
  kind: 'failed',
  message: "Your phone didn't confirm this file. Check Library before you retry.",
  isRetryable: true,
};
const UNREADABLE: UploadStatus = {
  kind: 'failed',
  message: 'This file was moved or changed. Choose it again.',
  isRetryable: false,
};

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
      const result = await uploadFile({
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
      this.setStatus(result);
    } catch {
      this.setStatus(await this.getInterruptedStatus());
    }
  }

  /** Does nothing unless the result is deferred. */
  async pollResult(accessCode: string): Promise<void> {
    const { status } = this;
    if (status.kind !== 'deferred') {
      return;
    }
    // A new code can mean that the app has restarted and gives uploadId to another file.
    const result =
      status.accessCode === accessCode
        ? await fetchUploadResult(status).catch(() => null)
        : UNCONFIRMED;
    if (result !== null && this.status === status) {
      this.setStatus(result);
    }
  }

  cancelUpload(): void {
    if (this.status.kind === 'queued') {
      this.setStatus({ kind: 'cancelled' });
    } else {
      this.isCancelled = true;
      this.abortController.abort();
    }
  }

  retryUpload(): void {
    this.setStatus({ kind: 'queued' });
  }

  /** Does nothing unless the upload waits for the phone. */
  failUpload(): void {
    this.abortController.abort();
    if (this.status.kind === 'deferred') {
      this.setStatus(UNCONFIRMED);
    }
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
      return UNREADABLE;
    }
    return this.status.kind === 'importing' ? UNCONFIRMED : CONNECTION_LOST;
  }
}
