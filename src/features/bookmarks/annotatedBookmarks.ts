import type { SqlExecutor, SqlValue } from '../../services/Database';
import { groupByKey } from '../../utils/groupByKey';
import type { VoiceMemo } from '../memos/model';
import { MEMO_COLUMNS, MEMO_ORDER } from '../memos/repository';
import type { Bookmark } from './model';
import { BOOKMARK_COLUMNS } from './repository';

/** A bookmark with all that search results and exports show of it. */
export interface AnnotatedBookmark {
  fileTitle: string;
  bookmark: Bookmark;
  memos: VoiceMemo[];
}

/** An SQL condition on the `bookmarks` table. The user's text goes only in `parameters`. */
export interface BookmarkFilter {
  condition: string;
  parameters: SqlValue[];
}

/** Resolves to the bookmarks file by file, each file's in the order of their start. */
export async function queryAnnotatedBookmarks(
  executor: SqlExecutor,
  { condition, parameters }: BookmarkFilter,
): Promise<AnnotatedBookmark[]> {
  const rows = await executor.queryRows<Bookmark & { fileTitle: string }>(
    `SELECT ${BOOKMARK_COLUMNS}, audio_files.title AS fileTitle
     FROM bookmarks JOIN audio_files ON audio_files.id = bookmarks.audio_file_id
     WHERE ${condition}
     ORDER BY audio_files.title COLLATE NOCASE, audio_files.id,
       bookmarks.start_ms, bookmarks.created_at, bookmarks.row_id`,
    parameters,
  );
  const memos = await executor.queryRows<VoiceMemo>(
    `SELECT ${MEMO_COLUMNS}
     FROM bookmarks JOIN voice_memos ON voice_memos.bookmark_id = bookmarks.id
     WHERE ${condition} ORDER BY ${MEMO_ORDER}`,
    parameters,
  );
  const memosByBookmarkId = groupByKey(memos, memo => memo.bookmarkId);
  return rows.map(({ fileTitle, ...bookmark }) => ({
    fileTitle,
    bookmark,
    memos: memosByBookmarkId.get(bookmark.id) ?? [],
  }));
}
