import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Bookmark } from '../../features/bookmarks/model';
import { findCurrentBookmark } from '../../features/bookmarks/ordering';
import { selectBookmarks } from '../../features/bookmarks/slice';
import { selectLatestMarkId } from '../../features/marking/slice';
import { useAppSelector, usePlaybackPosition } from '../../store/hooks';
import { useBottomPadding } from '../useBottomPadding';
import { useLayoutSize } from '../useLayoutSize';
import { BookmarkRow } from './BookmarkRow';

export function BookmarkList({ onEdit }: { onEdit: (bookmarkId: string) => void }): ReactElement {
  const bookmarks = useAppSelector(selectBookmarks);
  const latestMarkId = useAppSelector(selectLatestMarkId);
  const currentId = usePlaybackPosition(
    positionMs => findCurrentBookmark(bookmarks, positionMs)?.id,
  );
  const listRef = useRef<FlashListRef<Bookmark>>(null);
  const [{ height }, onLayout] = useLayoutSize();
  const isMotionReduced = useReducedMotion();
  const bottomPadding = useBottomPadding();
  const latestMarkIndex = useMemo(
    () => bookmarks.findIndex(bookmark => bookmark.id === latestMarkId),
    [bookmarks, latestMarkId],
  );

  // Also runs when the height changes, because the quick actions shorten the list as they appear.
  useEffect(() => {
    if (latestMarkIndex >= 0 && height > 0) {
      void listRef.current?.scrollToIndex({
        index: latestMarkIndex,
        viewPosition: 0.5,
        animated: !isMotionReduced,
      });
    }
  }, [height, isMotionReduced, latestMarkId, latestMarkIndex]);

  return (
    <View style={styles.list} onLayout={onLayout}>
      <FlashList
        ref={listRef}
        data={bookmarks}
        keyExtractor={bookmark => bookmark.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={bottomPadding}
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
