import type { Archiver } from '../../services/Archiver';

/** Checks each entry's size, because the iOS archiver ignores a write error inside an entry. */
export async function verifyArchive(
  archiver: Archiver,
  archivePath: string,
  expectedBytesByEntryPath: ReadonlyMap<string, number>,
): Promise<void> {
  const entries = await archiver.listEntries(archivePath);
  const sizeByEntryPath = new Map(entries.map(entry => [entry.path, entry.sizeBytes]));
  for (const [entryPath, expectedBytes] of expectedBytesByEntryPath) {
    if (sizeByEntryPath.get(entryPath) !== expectedBytes) {
      throw new Error(`Entry ${entryPath} is missing or does not have ${expectedBytes} bytes`);
    }
  }
}
