import type { ThunkServices } from '../../store/types';
import type { Manifest } from './manifest';
import {
  BackupError,
  findEntryPrefix,
  getEntryPath,
  isEntryPathSafe,
  MANIFEST_FILE_NAME,
} from './model';
import { parseManifest } from './parseManifest';
import { requireFreeSpace } from './requireFreeSpace';

export interface ExtractedBackup {
  manifest: Manifest;
  /** The absolute path of the directory that holds the manifest, with a trailing slash. */
  pathPrefix: string;
}

function rejectAsDamaged(error: unknown): never {
  throw new BackupError('damaged', 'The archive cannot be read', { cause: error });
}

/** Validates a backup and extracts it into `outputDirectory`. It does not touch the library. */
export async function extractBackup(
  { archiver, fileStorage }: ThunkServices,
  archivePath: string,
  outputDirectory: string,
): Promise<ExtractedBackup> {
  const entries = await archiver.listEntries(archivePath).catch(rejectAsDamaged);
  const entryPaths = entries.map(entry => entry.path);
  if (!entryPaths.every(isEntryPathSafe)) {
    throw new BackupError('unsafePaths', 'An entry path is absolute or contains ".."');
  }
  const entryPrefix = findEntryPrefix(entryPaths);
  if (entryPrefix === null) {
    throw new BackupError('foreign', `The archive has no ${MANIFEST_FILE_NAME}`);
  }
  await requireFreeSpace(fileStorage, entries);

  await fileStorage.createDirectory(outputDirectory);
  try {
    await archiver.extractArchive(archivePath, outputDirectory);
  } catch (error) {
    // The archiver's error does not distinguish a full disk from a damaged archive.
    await requireFreeSpace(fileStorage, []);
    rejectAsDamaged(error);
  }

  const pathPrefix = `${outputDirectory}/${entryPrefix}`;
  const manifest = parseManifest(
    await fileStorage.readTextFile(`${pathPrefix}${MANIFEST_FILE_NAME}`),
  );
  for (const { fileUri, sizeBytes } of manifest.mediaFiles) {
    const path = `${pathPrefix}${getEntryPath(fileUri)}`;
    if (
      !(await fileStorage.hasFile(path)) ||
      (await fileStorage.getFileSizeBytes(path)) !== sizeBytes
    ) {
      throw new BackupError('damaged', `${fileUri} is missing or does not have ${sizeBytes} bytes`);
    }
  }
  return { manifest, pathPrefix };
}
