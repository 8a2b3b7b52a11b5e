import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bookmark } from '../../features/bookmarks/model';
import { findCurrentBookmark } from '../../features/bookmarks/ordering';
import { selectBookmarks } from '../../features/bookmarks/slice';
import { selectLatestMarkId } from '../../features/marking/slice';
import { useAppSelector, usePlaybackPosition } from '../../store/hooks';
import { useBottomPadding } from '../useBottomPadding';
import { useLayoutSize } from '../useLayoutSize';
import { BookmarkRow } from './BookmarkRow';
import { useScrollToItem } from './useScrollToItem';

export function BookmarkList({ onEdit }: { onEdit: (bookmarkId: string) => void }): ReactElement {
  const bookmarks = useAppSelector(selectBookmarks);
  const latestMarkId = useAppSelector(selectLatestMarkId);
  const currentId = usePlaybackPosition(
    positionMs => findCurrentBookmark(bookmarks, positionMs)?.id,
  );
  const listRef = useRef<FlashListRef<Bookmark>>(null);
  const scrollToBookmark = useScrollToItem(listRef);
  const [{ height }, onLayout] = useLayoutSize();
  const bottomPadding = useBottomPadding();

  // Also runs when the height changes, because the quick actions shorten the list as they appear.
  useEffect(() => {
    if (latestMarkId !== null && height > 0) {
      scrollToBookmark(latestMarkId);
    }
  }, [height, latestMarkId, scrollToBookmark]);

  return (
    <View style={styles.list} onLayout={onLayout}>
      <FlashList
        ref={listRef}
        data={bookmarks}
        keyExtractor={bookmark => bookmark.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={bottomPadding}
        onLoad={() => currentId !== undefined && scrollToBookmark(currentId)}
        renderItem={({ item }) => (
          <BookmarkRow
            bookmark={item}
            isCurrent={item.id === currentId}
            isNew={item.id === latestMarkId}
            onEdit={onEdit}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
