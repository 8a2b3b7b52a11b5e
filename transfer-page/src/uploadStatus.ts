/** The phone has the file and is taking long to import it, so its result must be polled. */
export interface DeferredStatus {
  kind: 'deferred';
  accessCode: string;
  uploadId: string;
}

export type UploadStatus =
  | { kind: 'queued' }
  | { kind: 'uploading'; sentFraction: number; remainingMs: number | null }
  /** The content is sent, and the request waits for its response. */
  | { kind: 'importing' }
  | DeferredStatus
  | { kind: 'done' }
  | { kind: 'cancelled' }
  | { kind: 'failed'; message: string; isRetryable: boolean };

export function isUnfinished({ kind }: UploadStatus): boolean {
  return kind !== 'done' && kind !== 'cancelled' && kind !== 'failed';
}
