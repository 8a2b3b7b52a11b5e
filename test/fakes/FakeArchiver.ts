import { posix } from 'node:path';
import { zipSync } from 'fflate';
import { extractZipFiles, listZipEntries } from '../../dev/services/zipBytes';
import type { Archiver } from '../../src/services/Archiver';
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
    return listZipEntries(this.fileStorage.readFile(archivePath));
  }

  async extractArchive(archivePath: string, outputDirectory: string) {
    const files = extractZipFiles(this.fileStorage.readFile(archivePath));
    for (const [entryPath, content] of Object.entries(files)) {
      this.fileStorage.addFile(posix.join(outputDirectory, entryPath), content);
    }
  }
}
