import { posix } from 'node:path';
import type { FileStorage } from '../../src/services/FileStorage';

interface Entry {
  /** Null for a directory. */
  content: Buffer | null;
  modifiedAtMs: number;
}

/** An in-memory file system that is as strict as the stricter of the two platforms. */
export class FakeFileStorage implements FileStorage {
  storageDirectory = '/storage';
  cacheDirectory = '/cache';
  freeBytes = 10e9;
  /** Other apps' files, by URI. */
  readonly externalFiles = new Map<string, Buffer>();
  private entries = new Map<string, Entry>();

  /** Creates the file and its parents, as another process would. */
  addFile(path: string, content: string | Uint8Array) {
    this.addDirectory(posix.dirname(path));
    this.entries.set(path, { content: Buffer.from(content), modifiedAtMs: Date.now() });
  }

  readFile(path: string) {
    const content = this.entries.get(path)?.content;
    if (!content) {
      throw new Error(`No file at path ${path}`);
    }
    return content;
  }

  /** Every file below `directory`, sorted. */
  listFilePaths(directory = '') {
    return [...this.entries]
      .filter(([path, { content }]) => content !== null && path.startsWith(`${directory}/`))
      .map(([path]) => path)
      .sort();
  }

  /** What an iOS app update does to the container. */
  relocateStorage(storageDirectory: string) {
    this.entries = new Map(
      [...this.entries].map(([path, entry]) => [
        path.replace(this.storageDirectory, storageDirectory),
        entry,
      ]),
    );
    this.storageDirectory = storageDirectory;
  }

  async createDirectory(path: string) {
    this.addDirectory(path);
  }

  async listDirectory(directory: string) {
    return [...this.entries]
      .filter(([path]) => posix.dirname(path) === directory)
      .map(([path, { modifiedAtMs }]) => ({ name: posix.basename(path), path, modifiedAtMs }));
  }

  async deletePath(deletedPath: string) {
    if (this.entries.get(deletedPath)?.content === null) {
      [...this.entries.keys()]
        .filter(path => path.startsWith(`${deletedPath}/`))
        .forEach(path => this.entries.delete(path));
    }
    this.entries.delete(deletedPath);
  }

  async hasFile(path: string) {
    return Boolean(this.entries.get(path)?.content);
  }

  async getFileSizeBytes(path: string) {
    return this.readFile(path).length;
  }

  async getFreeBytes() {
    return this.freeBytes;
  }

  async moveFile(sourcePath: string, destinationPath: string) {
    this.addNewFile(destinationPath, this.readFile(sourcePath));
    this.entries.delete(sourcePath);
  }

  async copyFile(sourcePath: string, destinationPath: string) {
    this.addNewFile(destinationPath, this.readFile(sourcePath));
  }

  async copyExternalFile(uri: string, destinationPath: string) {
    const content = this.externalFiles.get(uri);
    if (!content) {
      throw new Error(`No external file at uri ${uri}`);
    }
    this.addNewFile(destinationPath, content);
  }

  async readTextFile(path: string) {
    return this.readFile(path).toString();
  }

  async writeTextFile(path: string, text: string) {
    this.addNewFile(path, text);
  }

  /** Creates the file as the app must: in an existing directory, and over no other file. */
  addNewFile(path: string, content: string | Uint8Array) {
    if (!this.entries.has(posix.dirname(path)) || this.entries.has(path)) {
      throw new Error(`path ${path} exists or has no parent directory`);
    }
    this.addFile(path, content);
  }

  private addDirectory(path: string) {
    if (path !== '/' && !this.entries.has(path)) {
      this.addDirectory(posix.dirname(path));
      this.entries.set(path, { content: null, modifiedAtMs: Date.now() });
    }
  }
}
