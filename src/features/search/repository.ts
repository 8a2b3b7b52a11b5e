import { REBUILD_SEARCH_INDEX } from '../../database/compactDatabase';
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

/**
 * Runs a write that changes many bookmarks. FTS5 takes milliseconds to erase one row securely, so
 * this suspends the erasure and rebuilds the index instead, which also leaves no deleted text.
 */
export async function runWithIndexRebuild<Result>(
  transaction: SqlExecutor,
  writeRows: () => Promise<Result>,
): Promise<Result> {
  await transaction.executeScript(
    "INSERT INTO bookmark_search (bookmark_search, rank) VALUES ('secure-delete', 0)",
  );
  const result = await writeRows();
  await transaction.executeScript(`
    ${REBUILD_SEARCH_INDEX}
    INSERT INTO bookmark_search (bookmark_search, rank) VALUES ('secure-delete', 1);
  `);
  return result;
}
