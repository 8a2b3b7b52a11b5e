import type { AppThunk } from '../../store/types';
import { queryAnnotatedBookmarks, type AnnotatedBookmark } from '../bookmarks/annotatedBookmarks';
import { reportFailure } from '../notices/thunks';
import { createRowIdFilter, queryMatchingRowIds } from './repository';

export interface SearchResult {
  query: string;
  matches: AnnotatedBookmark[];
  /** True if more bookmarks match than the limit allowed. */
  isLimited: boolean;
}

/** Searches titles, notes and transcripts. Resolves to null after a failure, which it reports. */
export function searchBookmarks(
  query: string,
  limit: number,
): AppThunk<Promise<SearchResult | null>> {
  return async (dispatch, _getState, { database }) => {
    try {
      const rowIds = await queryMatchingRowIds(database, query, limit + 1);
      const filter = createRowIdFilter(rowIds.slice(0, limit));
      const matches = await queryAnnotatedBookmarks(database, filter);
      return { query, matches, isLimited: rowIds.length > limit };
    } catch (error) {
      dispatch(reportFailure("Your bookmarks couldn't be searched. Try again.", error));
      return null;
    }
  };
}
