import type { SqlExecutor } from '../../services/Database';
import type { AudioFile, LibraryEntry } from './model';

/** Resolves to every file, the most recently opened or imported first. */
export async function queryLibraryEntries(executor: SqlExecutor): Promise<LibraryEntry[]> {
  const rows = await executor.queryRows<AudioFile & { bookmarkCount: number }>(
    `SELECT id, title, file_uri AS fileUri, original_name AS originalName, mime_type AS mimeType,
       duration_ms AS durationMs, size_bytes AS sizeBytes, imported_at AS importedAt,
       last_opened_at AS lastOpenedAt, last_position_ms AS lastPositionMs, source,
       (SELECT count(*) FROM bookmarks WHERE audio_file_id = audio_files.id) AS bookmarkCount
     FROM audio_files
     ORDER BY coalesce(last_opened_at, imported_at) DESC, rowid DESC`,
  );
  return rows.map(({ bookmarkCount, ...audioFile }) => ({ audioFile, bookmarkCount }));
}

export async function hasDuplicateAudioFile(
  executor: SqlExecutor,
  { originalName, sizeBytes }: AudioFile,
): Promise<boolean> {
  const rows = await executor.queryRows(
    'SELECT 1 FROM audio_files WHERE original_name = ? AND size_bytes = ? LIMIT 1',
    [originalName, sizeBytes],
  );
  return rows.length > 0;
}

export async function insertAudioFile(executor: SqlExecutor, audioFile: AudioFile): Promise<void> {
  await executor.runStatement(
    `INSERT INTO audio_files (id, title, file_uri, original_name, mime_type, duration_ms,
       size_bytes, imported_at, last_opened_at, last_position_ms, source)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      audioFile.id,
      audioFile.title,
      audioFile.fileUri,
      audioFile.originalName,
      audioFile.mimeType,
      audioFile.durationMs,
      audioFile.sizeBytes,
      audioFile.importedAt,
      audioFile.lastOpenedAt,
      audioFile.lastPositionMs,
      audioFile.source,
    ],
  );
}

export async function updateAudioFileTitle(
  executor: SqlExecutor,
  audioFileId: string,
  title: string,
): Promise<void> {
  await executor.runStatement('UPDATE audio_files SET title = ? WHERE id = ?', [
    title,
    audioFileId,
  ]);
}

export async function updateLastOpenedAt(
  executor: SqlExecutor,
  audioFileId: string,
  openedAt: string,
): Promise<void> {
  await executor.runStatement('UPDATE audio_files SET last_opened_at = ? WHERE id = ?', [
    openedAt,
    audioFileId,
  ]);
}

export async function updateLastPosition(
  executor: SqlExecutor,
  audioFileId: string,
  positionMs: number,
): Promise<void> {
  await executor.runStatement('UPDATE audio_files SET last_position_ms = ? WHERE id = ?', [
    positionMs,
    audioFileId,
  ]);
}

/** Cascades to the file's bookmarks, memos and cached waveform. */
export async function deleteAudioFileRow(
  executor: SqlExecutor,
  audioFileId: string,
): Promise<void> {
  await executor.runStatement('DELETE FROM audio_files WHERE id = ?', [audioFileId]);
}
