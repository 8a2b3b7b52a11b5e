import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  formatBounds,
  getDisplayTitle,
  getSnippet,
  type Bookmark,
} from '../../features/bookmarks/model';
import { selectBookmarkMemos } from '../../features/memos/slice';
import { jumpToPosition } from '../../features/playback/transportThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { createStyleHook, radii, spacing } from '../../theme';
import { formatTimestamp } from '../../utils/formatTime';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { PressTarget } from '../PressTarget';
import { useIsLargeText } from '../useIsLargeText';
import { RowFlash } from './RowFlash';

interface BookmarkRowProps {
  bookmark: Bookmark;
  isCurrent: boolean;
  isNew: boolean;
  onEdit: (bookmarkId: string) => void;
}

export const BookmarkRow = memo(function BookmarkRow({
  bookmark,
  isCurrent,
  isNew,
  onEdit,
}: BookmarkRowProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const memos = useAppSelector(state => selectBookmarkMemos(state, bookmark.id));
  const isStacked = useIsLargeText();
  const title = getDisplayTitle(bookmark);
  const snippet = getSnippet(bookmark, memos);
  const hasTitle = bookmark.title.trim() !== '';
  const hasMemos = memos.length > 0;
  const name = `${title}, ${formatBounds(bookmark)}`;

  return (
    <View style={[styles.row, isCurrent && styles.currentRow]}>
      {isNew && <RowFlash />}
      <PressTarget
        aria-label={hasMemos ? `${name}, has voice memo` : name}
        aria-selected={isCurrent}
        accessibilityHint={snippet}
        style={styles.seekTarget}
        onPress={() => void dispatch(jumpToPosition(bookmark.startMs))}
      >
        <View style={[styles.content, isStacked && styles.stackedContent]}>
          <View style={[styles.times, isStacked && styles.stackedTimes]}>
            <Badge
              label={formatTimestamp(bookmark.startMs)}
              tone={isCurrent ? 'accent' : 'accentTonal'}
            />
            {bookmark.kind === 'range' && (
              <AppText variant="controlCaption" color="onSurfaceVariant" isTabular>
                to {formatTimestamp(bookmark.endMs)}
              </AppText>
            )}
          </View>
          <View style={!isStacked && styles.text}>
            <AppText
              variant={hasTitle ? 'bodyStrong' : 'body'}
              color={hasTitle ? 'onSurface' : 'onSurfaceVariant'}
              numberOfLines={1}
            >
              {title}
            </AppText>
            {snippet !== '' && (
              <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
                {snippet}
              </AppText>
            )}
          </View>
        </View>
        {hasMemos && <Icon name="microphone" color="onSurfaceVariant" size={16} />}
      </PressTarget>
      <IconButton
        label={`Edit ${name}`}
        icon="edit"
        iconSize={20}
        tone="muted"
        onPress={() => onEdit(bookmark.id)}
      />
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: 3,
    borderRadius: radii.row,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  currentRow: { borderColor: colors.marker },
  seekTarget: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 62,
    paddingLeft: 14,
    paddingVertical: spacing.xs,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  stackedContent: { flexDirection: 'column', alignItems: 'stretch', paddingTop: spacing.xs },
  times: { alignItems: 'center', gap: 2 },
  stackedTimes: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
}));
