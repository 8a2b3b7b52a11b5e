import type { AppThunk } from '../../store/types';
import { queryAnnotatedBookmarks, type AnnotatedBookmark } from '../bookmarks/annotatedBookmarks';
import { reportFailure } from '../notices/thunks';
import { createSearchFilter } from './repository';

export interface SearchResult {
  query: string;
  matches: AnnotatedBookmark[];
  /** True if the limit was reached, so that more bookmarks may match. */
  isLimited: boolean;
}

/** Searches titles, notes and transcripts. Resolves to null after a failure, which it reports. */
export function searchBookmarks(
  query: string,
  limit: number,
): AppThunk<Promise<SearchResult | null>> {
  return async (dispatch, _getState, { database }) => {
    try {
      const matches = await queryAnnotatedBookmarks(database, createSearchFilter(query, limit));
      return { query, matches, isLimited: matches.length === limit };
    } catch (error) {
      dispatch(reportFailure("Your bookmarks couldn't be searched. Try again.", error));
      return null;
    }
  };
}
