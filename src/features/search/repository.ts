import type { SqlExecutor } from '../../services/Database';
import type { BookmarkFilter } from '../bookmarks/annotatedBookmarks';
import { listTermPhrases, parseSearchTerms, type Phrase } from './model';

const SELECT_MATCHES = 'SELECT rowid AS rowId FROM bookmark_search WHERE bookmark_search MATCH ?';
const NO_MATCH_EXPRESSION = '""';

/** Quoted, so that FTS5 reads none of the user's text as an operator. */
function formatPhrase({ tokens, isPrefix }: Phrase): string {
  return `"${tokens.join(' ').replaceAll('"', '""')}"${isPrefix ? '*' : ''}`;
}

function buildMatchExpression(query: string): string {
  const conditions = parseSearchTerms(query).map(
    term => `(${listTermPhrases(term).map(formatPhrase).join(' OR ')})`,
  );
  return conditions.join(' AND ') || NO_MATCH_EXPRESSION;
}

/** Selects every match. */
export function createSearchFilter(query: string): BookmarkFilter {
  return {
    condition: `bookmarks.row_id IN (${SELECT_MATCHES})`,
    parameters: [buildMatchExpression(query)],
  };
}

/** Takes the newest matches. Ordering by rank would score every match of a one-letter query. */
export async function queryMatchingRowIds(
  executor: SqlExecutor,
  query: string,
  limit: number,
): Promise<number[]> {
  const rows = await executor.queryRows<{ rowId: number }>(
    `${SELECT_MATCHES} ORDER BY rowid DESC LIMIT ?`,
    [buildMatchExpression(query), limit],
  );
  return rows.map(row => row.rowId);
}

export function createRowIdFilter(rowIds: readonly number[]): BookmarkFilter {
  return {
    condition: 'bookmarks.row_id IN (SELECT value FROM json_each(?))',
    parameters: [JSON.stringify(rowIds)],
  };
}
