import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { selectLibraryEntries } from '../../features/library/slice';
import { searchBookmarks, type SearchResult } from '../../features/search/thunks';
import { selectFinishedRunCount } from '../../features/transcription/slice';
import { useAppSelector } from '../../store/hooks';
import { createSelector } from '@reduxjs/toolkit';
import { useThunkResult } from '../useThunkResult';

const INITIAL_LIMIT = 50;

// Changes with a rename, a deletion or a new transcript, but not with each saved position.
const selectContentRevision = createSelector(
  [selectLibraryEntries, selectFinishedRunCount],
  (entries, finishedRunCount) =>
    JSON.stringify([entries.map(entry => entry.audioFile.title), finishedRunCount]),
);

interface BookmarkSearch {
  /** The previous query's result until the new one arrives, so that typing does not flicker. */
  result: SearchResult | null;
  showMoreMatches: () => void;
}

export function useBookmarkSearch(query: string): BookmarkSearch {
  const isFocused = useIsFocused();
  const contentRevision = useAppSelector(selectContentRevision);
  const [expansion, setExpansion] = useState({ query, limit: INITIAL_LIMIT });
  const limit = expansion.query === query ? expansion.limit : INITIAL_LIMIT;
  const runSearch = useCallback(() => searchBookmarks(query, limit), [query, limit]);

  return {
    result: useThunkResult(runSearch, { isEnabled: isFocused, revision: contentRevision }),
    showMoreMatches: () => setExpansion({ query, limit: limit * 4 }),
  };
}
