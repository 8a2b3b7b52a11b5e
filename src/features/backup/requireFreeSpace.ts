import type { FileStorage } from '../../services/FileStorage';
import { hasFreeSpace } from '../storage/freeSpace';
import { BackupError } from './model';

export async function requireFreeSpace(
  fileStorage: FileStorage,
  files: readonly { sizeBytes: number | null }[],
): Promise<void> {
  const requiredBytes = files.reduce((total, file) => total + (file.sizeBytes ?? 0), 0);
  if (!(await hasFreeSpace(fileStorage, requiredBytes))) {
    throw new BackupError('lowStorage', `requiredBytes ${requiredBytes} exceeds the free space`);
  }
}
