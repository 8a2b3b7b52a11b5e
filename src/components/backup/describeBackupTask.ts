import type { BackupFailureReason, RestoreCounts } from '../../features/backup/model';
import type { BackupTask } from '../../features/backup/slice';
import { formatCount } from '../../utils/formatCount';
import { formatByteCount } from '../../utils/formatByteCount';
import type { SheetMessageProps } from '../overlay/SheetMessage';

const KEEP_OPEN_MESSAGE = 'Keep Hearmark open. A large library can take a few minutes.';

const FAILURE_MESSAGES: Record<BackupFailureReason, string> = {
  lowStorage:
    "This phone doesn't have enough free storage for a copy of the library. Free up some space and try again.",
  damaged: 'This file is incomplete, damaged or not a ZIP. Copy the backup to this phone again.',
  foreign: "This isn't a Hearmark backup. Choose the ZIP that Back up made, without unpacking it.",
  newerVersion: 'A newer version of Hearmark made this backup. Update the app, then try again.',
  unsafePaths:
    "This file would write outside its own folder, so Hearmark didn't make it. Choose another backup.",
  storageError: "A file couldn't be read or written. Check the free storage and try again.",
};

function describeCounts({ audioFileCount, bookmarkCount, memoCount }: RestoreCounts): string {
  if (audioFileCount + bookmarkCount + memoCount === 0) {
    return 'Your library already has everything in this backup.';
  }
  return `${formatCount(audioFileCount, 'file')}, ${formatCount(bookmarkCount, 'bookmark')} and ${formatCount(memoCount, 'voice memo')} restored.`;
}

export function describeBackupTask(task: BackupTask): SheetMessageProps {
  switch (task.status) {
    case 'backingUp':
      return {
        icon: 'backup',
        tone: 'primaryTonal',
        title: 'Backing up…',
        message: KEEP_OPEN_MESSAGE,
      };
    case 'restoring':
      return {
        icon: 'restore',
        tone: 'primaryTonal',
        title: 'Restoring…',
        message: KEEP_OPEN_MESSAGE,
      };
    case 'backupReady':
      return {
        icon: 'check',
        tone: 'primaryTonal',
        title: 'Backup ready',
        message: `This ${formatByteCount(task.archive.sizeBytes)} ZIP is not encrypted, so keep it somewhere private. It holds your audio, bookmarks and memos.`,
      };
    case 'restored':
      return {
        icon: 'check',
        tone: 'primaryTonal',
        title: 'Restore finished',
        message: describeCounts(task.counts),
      };
    case 'backupFailed':
      return {
        icon: 'warning',
        tone: 'error',
        title: 'No backup was made',
        message: FAILURE_MESSAGES[task.reason],
      };
    case 'restoreFailed':
      return {
        icon: 'warning',
        tone: 'error',
        title: 'Nothing was restored',
        message: `${FAILURE_MESSAGES[task.reason]} Your library is unchanged.`,
      };
  }
}
