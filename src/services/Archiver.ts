export interface ArchiveEntry {
  /** As stored in the archive, so it can be absolute or contain `..`. */
  path: string;
  /** Uncompressed. */
  sizeBytes: number;
}

export interface Archiver {
  /**
   * Writes an uncompressed ZIP to `archivePath`, which must not exist. A file in `sourcePaths` is
   * stored under its base name; a directory contributes its contents, without its own name.
   */
  createArchive(sourcePaths: readonly string[], archivePath: string): Promise<void>;
  /** Rejects if the file is truncated or is not a ZIP. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  extractArchive(archivePath: string, outputDirectory: string): Promise<void>;
}
