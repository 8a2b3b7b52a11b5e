import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { selectBookmarks, selectBookmarksStatus } from '../../features/bookmarks/slice';
import { loadBookmarks } from '../../features/bookmarks/thunks';
import { latestMarkChanged, selectLatestMark } from '../../features/marking/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { ScrollBody } from '../ScrollBody';
import { useBottomPadding } from '../useBottomPadding';
import { BookmarkList } from './BookmarkList';
import { BookmarkListHeader } from './BookmarkListHeader';
import { MarkingGuide } from './MarkingGuide';
import { QuickActionBar } from './QuickActionBar';
import { RetryCard } from './RetryCard';
import { UndoBar } from './UndoBar';
import { useIsShortScreen } from '../useIsShortScreen';

const QUICK_ACTIONS_HEIGHT = 2 * TOUCH_TARGET_SIZE + spacing.xs;
const ROW_SPACING = 40;
const ROW_TEXT_HEIGHT = 42;

/** Everything below the marking buttons. It keeps room for one row above the quick actions. */
export const BookmarkPanel = memo(function BookmarkPanel(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const status = useAppSelector(selectBookmarksStatus);
  const bookmarkCount = useAppSelector(state => selectBookmarks(state).length);
  const latestMark = useAppSelector(selectLatestMark);
  const isShortScreen = useIsShortScreen();
  const bottomPadding = useBottomPadding();
  const rowHeight = ROW_SPACING + ROW_TEXT_HEIGHT * useWindowDimensions().fontScale;

  const showBookmarkDetail = useCallback(
    (bookmarkId: string) => {
      navigation.navigate('BookmarkDetail', { bookmarkId });
      // The quick actions close, so that a later tap on a chip cannot replace a typed title.
      dispatch(latestMarkChanged(null));
    },
    [dispatch, navigation],
  );

  return (
    <View
      style={[
        styles.panel,
        { flexBasis: rowHeight + QUICK_ACTIONS_HEIGHT + bottomPadding.paddingBottom },
      ]}
    >
      {status !== 'ready' || (latestMark && isShortScreen) ? (
        <View style={styles.headerGap} />
      ) : (
        <BookmarkListHeader bookmarkCount={bookmarkCount} />
      )}
      {bookmarkCount > 0 && status !== 'failed' ? (
        <BookmarkList onEdit={showBookmarkDetail} />
      ) : (
        <View style={styles.message}>
          <ScrollBody>
            {status === 'ready' && <MarkingGuide />}
            {status === 'failed' && (
              <RetryCard
                title="The bookmarks couldn't be loaded"
                message="Nothing has been deleted."
                onRetry={() => void dispatch(loadBookmarks())}
              />
            )}
          </ScrollBody>
        </View>
      )}
      {latestMark ? (
        <QuickActionBar bookmark={latestMark} onEdit={showBookmarkDetail} />
      ) : (
        <UndoBar />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
  headerGap: { height: spacing.sm },
  message: { flex: 1 },
});
