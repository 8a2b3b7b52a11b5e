import { MEDIA_DIRECTORY_URI } from '../storage/paths';

export const BACKUP_FORMAT = 'hearmark-backup';
export const BACKUP_VERSION = 1;
export const MANIFEST_FILE_NAME = 'manifest.json';

export type BackupFailureReason =
  'lowStorage' | 'damaged' | 'foreign' | 'newerVersion' | 'unsafePaths' | 'storageError';

export class BackupError extends Error {
  readonly reason: BackupFailureReason;

  constructor(reason: BackupFailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

export function getFailureReason(error: unknown): BackupFailureReason {
  return error instanceof BackupError ? error.reason : 'storageError';
}

export interface BackupArchive {
  path: string;
  sizeBytes: number;
}

/** What a restore added or updated. */
export interface RestoreCounts {
  audioFileCount: number;
  bookmarkCount: number;
  memoCount: number;
}

/** The archive holds the contents of the media directory, without that directory's name. */
export function getEntryPath(fileUri: string): string {
  return fileUri.slice(`${MEDIA_DIRECTORY_URI}/`.length);
}

/**
 * Returns what precedes each entry path, or null if there is no manifest. A backup that a computer
 * has extracted and compressed again has its entries inside one directory.
 */
export function findEntryPrefix(entryPaths: readonly string[]): string | null {
  if (entryPaths.includes(MANIFEST_FILE_NAME)) {
    return '';
  }
  const manifestPath = entryPaths.find(path => path.replace(/^[^/]+\//, '') === MANIFEST_FILE_NAME);
  return manifestPath?.slice(0, -MANIFEST_FILE_NAME.length) ?? null;
}

export function isEntryPathSafe(entryPath: string): boolean {
  return !/^([/\\]|[a-z]:)/i.test(entryPath) && !entryPath.split(/[/\\]/).includes('..');
}
