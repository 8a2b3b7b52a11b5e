import { zipSync } from 'fflate';

import type { Archiver } from '../../src/services/Archiver';
import { getParentPath, type PreviewFileStorage } from './fileStorage';
import { extractZipFiles, listZipEntries } from './zipBytes';

export function createArchiver(fileStorage: PreviewFileStorage): Archiver {
  async function readBytes(path: string): Promise<Uint8Array> {
    const blob = await fileStorage.readBlob(path);
    return new Uint8Array(await blob.arrayBuffer());
  }

  async function listFilePaths(path: string): Promise<string[]> {
    if (await fileStorage.hasFile(path)) {
      return [path];
    }
    const children = await fileStorage.listDirectory(path);
    return (await Promise.all(children.map(child => listFilePaths(child.path)))).flat();
  }

  return {
    async createArchive(sourcePaths, archivePath) {
      const entries: Record<string, Uint8Array> = {};
      for (const sourcePath of sourcePaths) {
        const isFile = await fileStorage.hasFile(sourcePath);
        const baseDirectory = isFile ? getParentPath(sourcePath) : sourcePath;
        for (const path of await listFilePaths(sourcePath)) {
          entries[path.slice(baseDirectory.length + 1)] = await readBytes(path);
        }
      }
      await fileStorage.writeBlob(archivePath, new Blob([zipSync(entries, { level: 0 })]));
    },
    async listEntries(archivePath) {
      return listZipEntries(await readBytes(archivePath));
    },
    async extractArchive(archivePath, outputDirectory) {
      const entries = extractZipFiles(await readBytes(archivePath));
      for (const [name, bytes] of Object.entries(entries)) {
        await fileStorage.writeBlob(`${outputDirectory}/${name}`, new Blob([bytes]));
      }
    },
  };
}
