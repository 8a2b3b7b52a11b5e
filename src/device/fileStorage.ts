import * as FileSystem from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import { incomingFilesModule } from '../../modules/incoming-files';
import type { DirectoryEntry, FileStorage } from '../services/FileStorage';

// On Android, DocumentDirectoryPath is the app's private files directory.
const applicationDataDirectory =
  Platform.OS === 'ios'
    ? `${FileSystem.LibraryDirectoryPath}/Application Support`
    : FileSystem.DocumentDirectoryPath;

export const fileStorage: FileStorage = {
  storageDirectory: `${applicationDataDirectory}/Hearmark`,
  cacheDirectory: FileSystem.CachesDirectoryPath,

  createDirectory(path): Promise<void> {
    // Android ignores this option: its manifest excludes all of the app's data from backup.
    return FileSystem.mkdir(path, { NSURLIsExcludedFromBackupKey: true });
  },

  async listDirectory(path): Promise<DirectoryEntry[]> {
    if (!(await FileSystem.exists(path))) {
      return [];
    }
    const entries = await FileSystem.readDir(path);
    return entries.map(({ name, mtime }) => ({
      name,
      // iOS lists the children of `/var/...` as `/private/var/...`, and callers compare paths.
      path: `${path}/${name}`,
      // The library reports the Unix epoch as null.
      modifiedAtMs: mtime?.getTime() ?? 0,
    }));
  },

  async deletePath(path): Promise<void> {
    try {
      await FileSystem.unlink(path);
    } catch (error) {
      // Android has no distinct error code for a missing path.
      if (await FileSystem.exists(path)) {
        throw error;
      }
    }
  },

  async hasFile(path): Promise<boolean> {
    return (await FileSystem.exists(path)) && (await FileSystem.stat(path)).isFile();
  },

  async getFileSizeBytes(path): Promise<number> {
    const { size } = await FileSystem.stat(path);
    return size;
  },

  async getFreeBytes(): Promise<number> {
    const { freeSpace } = await FileSystem.getFSInfo();
    return freeSpace;
  },

  async moveFile(sourcePath, destinationPath): Promise<void> {
    // An iOS inbox copy can have its sender's data protection class, which would make it unreadable
    // while the phone is locked. Android ignores this option.
    await FileSystem.moveFile(sourcePath, destinationPath, {
      NSFileProtectionKey: 'NSFileProtectionCompleteUntilFirstUserAuthentication',
    });
  },

  copyFile(sourcePath, destinationPath): Promise<void> {
    return FileSystem.copyFile(sourcePath, destinationPath);
  },

  copyExternalFile(uri, destinationPath): Promise<void> {
    return incomingFilesModule.copyExternalFile(uri, destinationPath);
  },

  readTextFile(path): Promise<string> {
    return FileSystem.readFile(path, 'utf8');
  },

  writeTextFile(path, text): Promise<void> {
    return FileSystem.writeFile(path, text, 'utf8');
  },
};
