import type { SqlExecutor } from '../../services/Database';
import { normalizeSearchText } from '../search/normalizeSearchText';
import type { VoiceMemo } from './model';

export const MEMO_COLUMNS = `
  voice_memos.id, voice_memos.bookmark_id AS bookmarkId, voice_memos.file_uri AS fileUri,
  voice_memos.duration_ms AS durationMs, voice_memos.created_at AS createdAt,
  voice_memos.transcript, voice_memos.transcript_state AS transcriptState,
  voice_memos.transcript_error AS transcriptError`;

export const MEMO_ORDER = 'voice_memos.created_at, voice_memos.rowid';

export function queryAudioFileMemos(
  executor: SqlExecutor,
  audioFileId: string,
): Promise<VoiceMemo[]> {
  return executor.queryRows<VoiceMemo>(
    `SELECT ${MEMO_COLUMNS} FROM voice_memos
     JOIN bookmarks ON bookmarks.id = voice_memos.bookmark_id
     WHERE bookmarks.audio_file_id = ? ORDER BY ${MEMO_ORDER}`,
    [audioFileId],
  );
}

export function queryBookmarkMemos(
  executor: SqlExecutor,
  bookmarkId: string,
): Promise<VoiceMemo[]> {
  return executor.queryRows<VoiceMemo>(
    `SELECT ${MEMO_COLUMNS} FROM voice_memos WHERE bookmark_id = ? ORDER BY ${MEMO_ORDER}`,
    [bookmarkId],
  );
}

export async function insertMemo(executor: SqlExecutor, memo: VoiceMemo): Promise<void> {
  await executor.runStatement(
    `INSERT INTO voice_memos (id, bookmark_id, file_uri, duration_ms, created_at, transcript,
       transcript_state, transcript_error, search_text)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      memo.id,
      memo.bookmarkId,
      memo.fileUri,
      memo.durationMs,
      memo.createdAt,
      memo.transcript,
      memo.transcriptState,
      memo.transcriptError,
      normalizeSearchText(memo.transcript ?? ''),
    ],
  );
}

/** A memo that is still `running` was interrupted by the end of an earlier launch, and is first. */
export async function queryNextQueuedMemo(
  executor: SqlExecutor,
): Promise<{ memo: VoiceMemo; audioFileId: string } | null> {
  const [row] = await executor.queryRows<VoiceMemo & { audioFileId: string }>(
    `SELECT ${MEMO_COLUMNS}, bookmarks.audio_file_id AS audioFileId FROM voice_memos
     JOIN bookmarks ON bookmarks.id = voice_memos.bookmark_id
     WHERE transcript_state IN ('pending', 'running')
     ORDER BY transcript_state = 'running' DESC, ${MEMO_ORDER} LIMIT 1`,
  );
  if (!row) {
    return null;
  }
  const { audioFileId, ...memo } = row;
  return { memo, audioFileId };
}

/** Does nothing if the memo has been deleted. */
export async function updateMemoTranscript(executor: SqlExecutor, memo: VoiceMemo): Promise<void> {
  const { id, transcript, transcriptState, transcriptError } = memo;
  await executor.runStatement(
    `UPDATE voice_memos
     SET transcript = ?, transcript_state = ?, transcript_error = ?, search_text = ?
     WHERE id = ?`,
    [transcript, transcriptState, transcriptError, normalizeSearchText(transcript ?? ''), id],
  );
}

export async function deleteMemoRow(executor: SqlExecutor, memoId: string): Promise<void> {
  await executor.runStatement('DELETE FROM voice_memos WHERE id = ?', [memoId]);
}
