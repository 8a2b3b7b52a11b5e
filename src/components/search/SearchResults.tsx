import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseSearchTerms } from '../../features/search/model';
import { selectEntriesMatchingTitle } from '../../features/search/selectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { AnnouncedText } from '../AnnouncedText';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ExportSheet } from '../export/ExportSheet';
import { IconTile } from '../IconTile';
import { LibraryRow, type FileAction } from '../library/LibraryRow';
import { SectionHeading } from '../SectionHeading';
import { useBottomPadding } from '../useBottomPadding';
import { buildSearchListItems, type SearchListItem } from './listItems';
import { SearchResultRow } from './SearchResultRow';
import { useBookmarkSearch } from './useBookmarkSearch';

interface SearchResultsProps {
  query: string;
  onAction: (action: FileAction) => void;
}

export function SearchResults({ query, onAction }: SearchResultsProps): ReactElement | null {
  const bottomPadding = useBottomPadding();
  const [isExporting, setIsExporting] = useState(false);
  const { result, showMoreMatches } = useBookmarkSearch(query);
  // Everything on screen follows the query that the result answers, so that it changes together.
  const shownQuery = result?.query ?? '';
  const entries = useAppSelector(state => selectEntriesMatchingTitle(state, shownQuery));
  const terms = useMemo(() => parseSearchTerms(shownQuery), [shownQuery]);

  if (!result) {
    return null;
  }
  const items = buildSearchListItems(entries, result);
  if (items.length === 0) {
    return (
      <EmptyState
        picture={<IconTile icon="search" tone="neutral" size={72} />}
        title="Nothing found"
        message={`No title, note or memo matches “${shownQuery}”. Check the spelling, or try the start of a word.`}
      />
    );
  }

  function renderItem({ item }: { item: SearchListItem }): ReactElement {
    switch (item.type) {
      case 'file':
        return <LibraryRow entry={item.entry} terms={terms} onAction={onAction} />;
      case 'bookmark':
        return <SearchResultRow match={item.match} terms={terms} />;
      case 'heading':
        return (
          <View style={styles.heading}>
            <SectionHeading title={item.text} />
          </View>
        );
      case 'summary':
        return (
          <View style={styles.summary}>
            <AnnouncedText text={item.text} variant="secondary" color="onSurfaceVariant" />
            <Button
              label="Export these"
              icon="export"
              size="chip"
              tone="link"
              onPress={() => setIsExporting(true)}
            />
          </View>
        );
    }
  }

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={bottomPadding}
        renderItem={renderItem}
        ListFooterComponent={
          result.isLimited ? (
            <Button
              label="Show more"
              tone="neutral"
              style={styles.moreButton}
              onPress={showMoreMatches}
            />
          ) : null
        }
      />
      {isExporting && (
        <ExportSheet
          scope={{ kind: 'search', query: shownQuery }}
          onClosed={() => setIsExporting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
  },
  heading: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  moreButton: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
