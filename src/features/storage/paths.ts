import type { FileStorage } from '../../services/FileStorage';

// The iOS container path changes on every app update, so a fileUri is relative to storageDirectory.
export const MEDIA_DIRECTORY_URI = 'media';
export const AUDIO_DIRECTORY_URI = `${MEDIA_DIRECTORY_URI}/audio`;
export const MEMO_DIRECTORY_URI = `${MEDIA_DIRECTORY_URI}/memos`;

export interface StoragePaths {
  databaseDirectory: string;
  /** Holds one `temporaryDirectory` per launch. */
  temporaryRoot: string;
  /** For unfinished files. The next launch deletes it. */
  temporaryDirectory: string;
  /** For files that the share sheet reads. A later launch deletes its old entries. */
  exportDirectory: string;
  resolveFileUri(fileUri: string): string;
}

export function createStoragePaths(
  { storageDirectory, cacheDirectory }: FileStorage,
  launchId: string,
): StoragePaths {
  return {
    databaseDirectory: `${storageDirectory}/database`,
    temporaryRoot: `${storageDirectory}/temporary`,
    temporaryDirectory: `${storageDirectory}/temporary/${launchId}`,
    exportDirectory: `${cacheDirectory}/exports`,
    resolveFileUri: fileUri => `${storageDirectory}/${fileUri}`,
  };
}
