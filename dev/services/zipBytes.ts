import { unzipSync, type Unzipped } from 'fflate';

import type { ArchiveEntry } from '../../src/services/Archiver';

/** Reads the central directory and decompresses nothing. */
export function listZipEntries(archiveBytes: Uint8Array): ArchiveEntry[] {
  const entries: ArchiveEntry[] = [];
  unzipSync(archiveBytes, {
    filter({ name, originalSize }) {
      entries.push({ path: name, sizeBytes: originalSize });
      return false;
    },
  });
  return entries;
}

/** The content of each file by its entry path, without directory entries. */
export function extractZipFiles(archiveBytes: Uint8Array): Unzipped {
  return unzipSync(archiveBytes, { filter: ({ name }) => !name.endsWith('/') });
}
