import type { SqlExecutor } from '../../services/Database';
import { normalizeSearchText } from '../search/normalizeSearchText';
import type { Bookmark, BookmarkBounds } from './model';

export const BOOKMARK_COLUMNS = `
  bookmarks.id, bookmarks.audio_file_id AS audioFileId, bookmarks.kind,
  bookmarks.start_ms AS startMs, bookmarks.end_ms AS endMs, bookmarks.title, bookmarks.note,
  bookmarks.created_at AS createdAt, bookmarks.updated_at AS updatedAt`;

const INSERT_BATCH_SIZE = 200;

function buildSearchText({ title, note }: Bookmark): string {
  return normalizeSearchText(`${title}\n${note}`);
}

export function queryBookmarks(executor: SqlExecutor, audioFileId: string): Promise<Bookmark[]> {
  return executor.queryRows<Bookmark>(
    `SELECT ${BOOKMARK_COLUMNS} FROM bookmarks
     WHERE audio_file_id = ? ORDER BY start_ms, created_at, row_id`,
    [audioFileId],
  );
}

export function queryBookmarkBounds(
  executor: SqlExecutor,
  audioFileId: string,
): Promise<BookmarkBounds[]> {
  return executor.queryRows<BookmarkBounds>(
    `SELECT kind, start_ms AS startMs, end_ms AS endMs FROM bookmarks
     WHERE audio_file_id = ? ORDER BY start_ms`,
    [audioFileId],
  );
}

/** Resolves to the titles that are used more than once, the most used first. */
export async function queryRepeatedTitles(executor: SqlExecutor, limit: number): Promise<string[]> {
  const rows = await executor.queryRows<{ title: string }>(
    `SELECT title FROM bookmarks WHERE title <> ''
     GROUP BY title HAVING count(*) > 1 AND trim(title) <> ''
     ORDER BY count(*) DESC, title LIMIT ?`,
    [limit],
  );
  return rows.map(row => row.title);
}

/** In batches, because each statement compiles the triggers and flushes the search index. */
export async function insertBookmarks(
  executor: SqlExecutor,
  bookmarks: readonly Bookmark[],
): Promise<void> {
  for (let startIndex = 0; startIndex < bookmarks.length; startIndex += INSERT_BATCH_SIZE) {
    const batch = bookmarks.slice(startIndex, startIndex + INSERT_BATCH_SIZE);
    await executor.runStatement(
      `INSERT INTO bookmarks (id, audio_file_id, kind, start_ms, end_ms, title, note, created_at,
         updated_at, search_text)
       VALUES ${batch.map(() => '(?, ?, ?, ?, ?, ?, ?, ?, ?, ?)').join(', ')}`,
      batch.flatMap(bookmark => [
        bookmark.id,
        bookmark.audioFileId,
        bookmark.kind,
        bookmark.startMs,
        bookmark.endMs,
        bookmark.title,
        bookmark.note,
        bookmark.createdAt,
        bookmark.updatedAt,
        buildSearchText(bookmark),
      ]),
    );
  }
}

export function insertBookmark(executor: SqlExecutor, bookmark: Bookmark): Promise<void> {
  return insertBookmarks(executor, [bookmark]);
}

export async function updateBookmark(executor: SqlExecutor, bookmark: Bookmark): Promise<void> {
  const { id, startMs, endMs, title, note, updatedAt } = bookmark;
  await executor.runStatement(
    `UPDATE bookmarks
     SET start_ms = ?, end_ms = ?, title = ?, note = ?, updated_at = ?, search_text = ?
     WHERE id = ?`,
    [startMs, endMs, title, note, updatedAt, buildSearchText(bookmark), id],
  );
}

/** Cascades to the bookmark's memos. */
export async function deleteBookmarkRow(executor: SqlExecutor, bookmarkId: string): Promise<void> {
  await executor.runStatement('DELETE FROM bookmarks WHERE id = ?', [bookmarkId]);
}
