import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../store/types';
import type { LibraryEntry } from '../library/model';
import { selectLibraryEntries } from '../library/slice';
import { listTermPhrases, matchesTitle, parseSearchTerms } from './model';
import { normalizeSearchText } from './normalizeSearchText';

const selectSearchableEntries = createSelector([selectLibraryEntries], entries =>
  entries.map(entry => ({ entry, normalizedTitle: normalizeSearchText(entry.audioFile.title) })),
);

export const selectEntriesMatchingTitle = createSelector(
  [selectSearchableEntries, (_state: RootState, query: string) => query],
  (searchableEntries, query): LibraryEntry[] => {
    const termPhrases = parseSearchTerms(query).map(listTermPhrases);
    return searchableEntries
      .filter(({ normalizedTitle }) => matchesTitle(normalizedTitle, termPhrases))
      .map(({ entry }) => entry);
  },
);
