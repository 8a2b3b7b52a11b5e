export interface DirectoryEntry {
  name: string;
  path: string;
  modifiedAtMs: number;
}

/** Every path is absolute and plain: no `file://` scheme and no percent-encoding. */
export interface FileStorage {
  /** Private and excluded from cloud backup. Its location can change between launches. */
  readonly storageDirectory: string;
  /** The only directory that the system share sheet can read. */
  readonly cacheDirectory: string;

  /** Creates missing parents too, and succeeds if the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Lists direct children. A missing directory has none. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Deletes a file or a whole directory, and succeeds if `path` is missing. */
  deletePath(path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  getFileSizeBytes(path: string): Promise<number>;
  getFreeBytes(): Promise<number>;

  /** The parent of `destinationPath` must exist, and `destinationPath` must not. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** The parent of `destinationPath` must exist, and `destinationPath` must not. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /**
   * Copies another app's file. Rejects if `uri` points into this app's private storage.
   * After a failure, the caller deletes the partial copy.
   */
  copyExternalFile(uri: string, destinationPath: string): Promise<void>;

  readTextFile(path: string): Promise<string>;
  /** Writes UTF-8 and adds no byte order mark. */
  writeTextFile(path: string, text: string): Promise<void>;
}
