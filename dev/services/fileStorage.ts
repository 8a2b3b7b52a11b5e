import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { FileStorage } from '../../src/services/FileStorage';

/** Adds the access to file contents that native code has on the phone. */
export interface PreviewFileStorage extends FileStorage {
  readBlob(path: string): Promise<Blob>;
  writeBlob(path: string, blob: Blob): Promise<void>;
}

interface StoredEntry {
  /** Null for a directory. */
  blob: Blob | null;
  modifiedAtMs: number;
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** A file system in IndexedDB, keyed by absolute path. */
export function createFileStorage(storageName: string): PreviewFileStorage {
  const store = createStore(`hearmark-${storageName}-files`, 'files');

  async function readEntry(path: string): Promise<StoredEntry | undefined> {
    return get<StoredEntry>(path, store);
  }

  async function writeEntry(path: string, blob: Blob | null): Promise<void> {
    await createDirectory(getParentPath(path));
    await set(path, { blob, modifiedAtMs: Date.now() } satisfies StoredEntry, store);
  }

  async function createDirectory(path: string): Promise<void> {
    if (path !== '' && !(await readEntry(path))) {
      await writeEntry(path, null);
    }
  }

  async function readBlob(path: string): Promise<Blob> {
    const entry = await readEntry(path);
    if (!entry?.blob) {
      throw new Error(`No file at path ${path}`);
    }
    return entry.blob;
  }

  async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    await writeEntry(destinationPath, await readBlob(sourcePath));
  }

  async function deletePath(path: string): Promise<void> {
    const storedPaths = await keys<string>(store);
    const deletedPaths = storedPaths.filter(key => key === path || key.startsWith(`${path}/`));
    await delMany(deletedPaths, store);
  }

  return {
    storageDirectory: '/storage',
    cacheDirectory: '/cache',
    readBlob,
    writeBlob: writeEntry,
    createDirectory,
    copyFile,
    deletePath,
    async listDirectory(directory) {
      const childPaths = (await keys<string>(store)).filter(
        key => getParentPath(key) === directory,
      );
      return Promise.all(
        childPaths.map(async path => ({
          name: getBaseName(path),
          path,
          modifiedAtMs: (await readEntry(path))?.modifiedAtMs ?? 0,
        })),
      );
    },
    hasFile: async path => Boolean((await readEntry(path))?.blob),
    getFileSizeBytes: async path => (await readBlob(path)).size,
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async moveFile(sourcePath, destinationPath) {
      await copyFile(sourcePath, destinationPath);
      await deletePath(sourcePath);
    },
    async copyExternalFile(uri, destinationPath) {
      const response = await fetch(uri, { mode: 'same-origin' });
      if (!response.ok) {
        throw new Error(`Fetching uri ${uri} failed with status ${response.status}`);
      }
      await writeEntry(destinationPath, await response.blob());
    },
    readTextFile: async path => (await readBlob(path)).text(),
    writeTextFile: (path, text) => writeEntry(path, new Blob([text])),
  };
}
