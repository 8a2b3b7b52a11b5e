import type { Refusal } from './serverApi';

export type UploadStatus =
  | { kind: 'queued' }
  | { kind: 'uploading'; sentFraction: number; remainingMs: number | null }
  /** The content is sent, and the phone has not yet reported whether it can play the file. */
  | { kind: 'importing' }
  | { kind: 'done' }
  | { kind: 'cancelled' }
  | ({ kind: 'failed' } & Refusal);

export function isUnfinished({ kind }: UploadStatus): boolean {
  return kind === 'queued' || kind === 'uploading' || kind === 'importing';
}
