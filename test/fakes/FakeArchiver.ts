import { posix } from 'node:path';
import { unzipSync, zipSync } from 'fflate';
import type { ArchiveEntry, Archiver } from '../../src/services/Archiver';
import type { FakeFileStorage } from './FakeFileStorage';

/** Reads and writes real ZIP bytes in the fake file system. */
export class FakeArchiver implements Archiver {
  private readonly fileStorage: FakeFileStorage;

  constructor(fileStorage: FakeFileStorage) {
    this.fileStorage = fileStorage;
  }

  async createArchive(sourcePaths: readonly string[], archivePath: string) {
    const contentByEntryPath: Record<string, Uint8Array> = {};
    for (const sourcePath of sourcePaths) {
      const isFile = await this.fileStorage.hasFile(sourcePath);
      for (const path of isFile ? [sourcePath] : this.fileStorage.listFilePaths(sourcePath)) {
        const entryPath = isFile ? posix.basename(path) : posix.relative(sourcePath, path);
        contentByEntryPath[entryPath] = new Uint8Array(this.fileStorage.readFile(path));
      }
    }
    this.fileStorage.addNewFile(archivePath, zipSync(contentByEntryPath, { level: 0 }));
  }

  async listEntries(archivePath: string) {
    const entries: ArchiveEntry[] = [];
    unzipSync(this.fileStorage.readFile(archivePath), {
      filter: ({ name, originalSize }) => {
        entries.push({ path: name, sizeBytes: originalSize });
        return false;
      },
    });
    return entries;
  }

  async extractArchive(archivePath: string, outputDirectory: string) {
    const files = unzipSync(this.fileStorage.readFile(archivePath), {
      filter: ({ name }) => !name.endsWith('/'),
    });
    for (const [entryPath, content] of Object.entries(files)) {
      this.fileStorage.addFile(posix.join(outputDirectory, entryPath), content);
    }
  }
}
