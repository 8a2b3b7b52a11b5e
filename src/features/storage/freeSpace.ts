import type { FileStorage } from '../../services/FileStorage';

/** Not all reported free space can be allocated, and bookmarks must still be writable afterwards. */
export const RESERVED_BYTES = 50 * 1024 * 1024;

export async function hasFreeSpace(fileStorage: FileStorage, sizeBytes: number): Promise<boolean> {
  return (await fileStorage.getFreeBytes()) >= sizeBytes + RESERVED_BYTES;
}
