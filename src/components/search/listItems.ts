import type { AnnotatedBookmark } from '../../features/bookmarks/annotatedBookmarks';
import type { LibraryEntry } from '../../features/library/model';
import type { SearchResult } from '../../features/search/thunks';
import { formatCount } from '../../utils/formatCount';
import { groupByKey } from '../../utils/groupByKey';

export type SearchListItem = { key: string } & (
  | { type: 'file'; entry: LibraryEntry }
  | { type: 'summary' | 'heading'; text: string }
  | { type: 'bookmark'; match: AnnotatedBookmark }
);

/** Files whose title matches come first, then the matching bookmarks, grouped by file. */
export function buildSearchListItems(
  entries: readonly LibraryEntry[],
  { matches, isLimited }: SearchResult,
): SearchListItem[] {
  const items = entries.map((entry): SearchListItem => ({
    key: entry.audioFile.id,
    type: 'file',
    entry,
  }));
  const matchesByFileId = groupByKey(matches, match => match.bookmark.audioFileId);

  if (matches.length > 0) {
    const text = isLimited
      ? `Newest ${matches.length} bookmarks`
      : `${formatCount(matches.length, 'bookmark')} in ${formatCount(matchesByFileId.size, 'file')}`;
    items.push({ key: 'summary', type: 'summary', text });
  }
  for (const [audioFileId, fileMatches] of matchesByFileId) {
    items.push({
      key: `heading ${audioFileId}`,
      type: 'heading',
      text: fileMatches[0]?.fileTitle ?? '',
    });
    fileMatches.forEach(match => items.push({ key: match.bookmark.id, type: 'bookmark', match }));
  }
  return items;
}
