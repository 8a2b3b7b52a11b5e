import type { SqlExecutor } from '../../services/Database';
import { queryAnnotatedBookmarks } from '../bookmarks/annotatedBookmarks';
import { insertBookmark, updateBookmark } from '../bookmarks/repository';
import { insertAudioFile, queryLibraryEntries } from '../library/repository';
import { requeueIfRunning } from '../memos/model';
import { insertMemo } from '../memos/repository';
import { insertMissingSettings, queryStoredSettings } from '../settings/repository';
import type { Manifest } from './manifest';
import type { RestoreCounts } from './model';

type LibraryRows = Pick<Manifest, 'settings' | 'audioFiles' | 'bookmarks' | 'memos'>;

export async function queryLibraryRows(transaction: SqlExecutor): Promise<LibraryRows> {
  const entries = await queryLibraryEntries(transaction);
  const rows = await queryAnnotatedBookmarks(transaction, { condition: 'TRUE', parameters: [] });
  return {
    settings: await queryStoredSettings(transaction),
    audioFiles: entries.map(entry => entry.audioFile),
    bookmarks: rows.map(row => row.bookmark),
    memos: rows.flatMap(row => row.memos),
  };
}

function listMissingRows<Row extends { id: string }>(backupRows: Row[], storedRows: Row[]): Row[] {
  const storedIds = new Set(storedRows.map(row => row.id));
  return backupRows.filter(row => !storedIds.has(row.id));
}

/** Adds missing rows, and updates a bookmark only if the backup's edit is the later one. */
export async function mergeLibraryRows(
  transaction: SqlExecutor,
  backup: LibraryRows,
): Promise<RestoreCounts> {
  const stored = await queryLibraryRows(transaction);
  const storedUpdatedAtById = new Map(stored.bookmarks.map(({ id, updatedAt }) => [id, updatedAt]));
  const audioFiles = listMissingRows(backup.audioFiles, stored.audioFiles);
  const bookmarks = listMissingRows(backup.bookmarks, stored.bookmarks);
  const memos = listMissingRows(backup.memos, stored.memos);
  const newerBookmarks = backup.bookmarks.filter(
    ({ id, updatedAt }) => updatedAt > (storedUpdatedAtById.get(id) ?? updatedAt),
  );

  for (const audioFile of audioFiles) {
    await insertAudioFile(transaction, audioFile);
  }
  for (const bookmark of bookmarks) {
    await insertBookmark(transaction, bookmark);
  }
  for (const bookmark of newerBookmarks) {
    await updateBookmark(transaction, bookmark);
  }
  for (const memo of memos) {
    await insertMemo(transaction, requeueIfRunning(memo));
  }
  await insertMissingSettings(transaction, backup.settings);

  return {
    audioFileCount: audioFiles.length,
    bookmarkCount: bookmarks.length + newerBookmarks.length,
    memoCount: memos.length,
  };
}
