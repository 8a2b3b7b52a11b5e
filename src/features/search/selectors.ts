import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../../store/types';
import type { LibraryEntry } from '../library/model';
import { selectLibraryEntries } from '../library/slice';
import { listTermPhrases, matchesTitle, parseSearchTerms } from './model';
import { normalizeSearchText } from './normalizeSearchText';

// Memoized per entry, because saving a position replaces the list but only one of its entries.
const getNormalizedTitle = weakMapMemoize((entry: LibraryEntry) =>
  normalizeSearchText(entry.audioFile.title),
);

export const selectEntriesMatchingTitle = createSelector(
  [selectLibraryEntries, (_state: RootState, query: string) => query],
  (entries, query): LibraryEntry[] => {
    const termPhrases = parseSearchTerms(query).map(listTermPhrases);
    return entries.filter(entry => matchesTitle(getNormalizedTitle(entry), termPhrases));
  },
);
