import type { SqlExecutor } from '../../services/Database';
import {
  queryAnnotatedBookmarks,
  type AnnotatedBookmark,
  type BookmarkFilter,
} from '../bookmarks/annotatedBookmarks';
import { createSearchFilter } from '../search/repository';
import type { ExportScope, ExportSummary } from './model';

function createScopeFilter(scope: ExportScope): BookmarkFilter {
  return scope.kind === 'search'
    ? createSearchFilter(scope.query)
    : { condition: 'bookmarks.audio_file_id = ?', parameters: [scope.audioFileId] };
}

export function queryExportRows(
  executor: SqlExecutor,
  scope: ExportScope,
): Promise<AnnotatedBookmark[]> {
  return queryAnnotatedBookmarks(executor, createScopeFilter(scope));
}

export async function queryExportSummary(
  executor: SqlExecutor,
  scope: ExportScope,
): Promise<ExportSummary> {
  const { condition, parameters } = createScopeFilter(scope);
  const [summary] = await executor.queryRows<ExportSummary>(
    `SELECT count(DISTINCT bookmarks.row_id) AS bookmarkCount, count(voice_memos.id) AS memoCount,
       count(*) FILTER (WHERE transcript_state IN ('pending', 'running')) AS pendingTranscriptCount
     FROM bookmarks LEFT JOIN voice_memos ON voice_memos.bookmark_id = bookmarks.id
     WHERE ${condition}`,
    parameters,
  );
  return summary ?? { bookmarkCount: 0, memoCount: 0, pendingTranscriptCount: 0 };
}
