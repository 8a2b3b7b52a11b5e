import type { BookmarkFilter } from '../bookmarks/annotatedBookmarks';
import { buildMatchExpression, parseSearchTerms } from './model';

const NO_LIMIT = -1;

/** Takes the newest matches. Ordering by rank would score every match of a one-letter query. */
export function createSearchFilter(query: string, limit: number = NO_LIMIT): BookmarkFilter {
  return {
    condition: `bookmarks.row_id IN (
      SELECT rowid FROM bookmark_search WHERE bookmark_search MATCH ? ORDER BY rowid DESC LIMIT ?)`,
    parameters: [buildMatchExpression(parseSearchTerms(query)), limit],
  };
}
