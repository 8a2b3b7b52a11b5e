import type { ThunkServices } from '../../store/types';
import { parseManifest, type Manifest } from './manifest';
import { BackupError, getEntryPath, isEntryPathSafe, MANIFEST_FILE_NAME } from './model';
import { requireFreeSpace } from './requireFreeSpace';

function rejectAsDamaged(error: unknown): never {
  throw new BackupError('damaged', 'The archive cannot be read', { cause: error });
}

/** Validates a backup and extracts it into `outputDirectory`. It does not touch the library. */
export async function extractBackup(
  { archiver, fileStorage }: ThunkServices,
  archivePath: string,
  outputDirectory: string,
): Promise<Manifest> {
  const entries = await archiver.listEntries(archivePath).catch(rejectAsDamaged);
  if (!entries.every(entry => isEntryPathSafe(entry.path))) {
    throw new BackupError('unsafePaths', 'An entry path is absolute or contains ".."');
  }
  if (!entries.some(entry => entry.path === MANIFEST_FILE_NAME)) {
    throw new BackupError('foreign', `The archive has no ${MANIFEST_FILE_NAME}`);
  }
  await requireFreeSpace(fileStorage, entries);

  await fileStorage.createDirectory(outputDirectory);
  await archiver.extractArchive(archivePath, outputDirectory).catch(rejectAsDamaged);
  const manifest = parseManifest(
    await fileStorage.readTextFile(`${outputDirectory}/${MANIFEST_FILE_NAME}`),
  );
  for (const { fileUri, sizeBytes } of manifest.mediaFiles) {
    const path = `${outputDirectory}/${getEntryPath(fileUri)}`;
    if (
      !(await fileStorage.hasFile(path)) ||
      (await fileStorage.getFileSizeBytes(path)) !== sizeBytes
    ) {
      throw new BackupError('damaged', `${fileUri} is missing or does not have ${sizeBytes} bytes`);
    }
  }
  return manifest;
}
