import { listContents, NO_COMPRESSION, unzip, zip } from 'react-native-zip-archive';

import type { ArchiveEntry, Archiver } from '../services/Archiver';

export const archiver: Archiver = {
  async createArchive(sourcePaths, archivePath): Promise<void> {
    await zip([...sourcePaths], archivePath, NO_COMPRESSION);
  },

  async listEntries(archivePath): Promise<ArchiveEntry[]> {
    const entries = await listContents(archivePath);
    return entries.map(({ path, size }) => ({ path, sizeBytes: size }));
  },

  async extractArchive(archivePath, outputDirectory): Promise<void> {
    await unzip(archivePath, outputDirectory);
  },
};
