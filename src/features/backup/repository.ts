import type { SqlExecutor } from '../../services/Database';
import { queryAnnotatedBookmarks } from '../bookmarks/annotatedBookmarks';
import { insertBookmarks, updateBookmark } from '../bookmarks/repository';
import { insertAudioFile, queryLibraryEntries } from '../library/repository';
import { requeueIfRunning, type VoiceMemo } from '../memos/model';
import { insertMemo, updateMemoTranscript } from '../memos/repository';
import { insertMissingSettings, queryStoredSettings } from '../settings/repository';
import type { Manifest } from './manifest';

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

/** A pending or running memo is excluded, because the transcription queue writes its result. */
function listMissingTranscripts(backupMemos: VoiceMemo[], storedMemos: VoiceMemo[]): VoiceMemo[] {
  const untranscribedIds = new Set(
    storedMemos.filter(memo => memo.transcriptError !== null).map(memo => memo.id),
  );
  return backupMemos.filter(memo => memo.transcript !== null && untranscribedIds.has(memo.id));
}

/**
 * Adds missing rows and transcripts, and updates a bookmark only if the backup's edit is the later
 * one. Resolves to the ids of the rows that it wrote.
 */
export async function mergeLibraryRows(
  transaction: SqlExecutor,
  backup: LibraryRows,
): Promise<Set<string>> {
  const stored = await queryLibraryRows(transaction);
  const storedUpdatedAtById = new Map(stored.bookmarks.map(({ id, updatedAt }) => [id, updatedAt]));
  const audioFiles = listMissingRows(backup.audioFiles, stored.audioFiles);
  const bookmarks = listMissingRows(backup.bookmarks, stored.bookmarks);
  const memos = listMissingRows(backup.memos, stored.memos);
  const transcribedMemos = listMissingTranscripts(backup.memos, stored.memos);
  const newerBookmarks = backup.bookmarks.filter(
    ({ id, updatedAt }) => updatedAt > (storedUpdatedAtById.get(id) ?? updatedAt),
  );

  // Files are listed newest first, and the order of insertion breaks a tie.
  for (const audioFile of [...audioFiles].reverse()) {
    await insertAudioFile(transaction, audioFile);
  }
  await insertBookmarks(transaction, bookmarks);
  for (const bookmark of newerBookmarks) {
    await updateBookmark(transaction, bookmark);
  }
  for (const memo of memos) {
    await insertMemo(transaction, requeueIfRunning(memo));
  }
  for (const memo of transcribedMemos) {
    await updateMemoTranscript(transaction, memo);
  }
  await insertMissingSettings(transaction, backup.settings);

  const writtenRows = [audioFiles, bookmarks, newerBookmarks, memos, transcribedMemos].flat();
  return new Set(writtenRows.map(row => row.id));
}
