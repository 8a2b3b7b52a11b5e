import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { deleteBookmark } from '../../features/bookmarks/deletionThunks';
import type { Bookmark } from '../../features/bookmarks/model';
import { editBookmark } from '../../features/bookmarks/thunks';
import { latestMarkChanged, selectQuickTitles } from '../../features/marking/slice';
import { startRecording } from '../../features/recording/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { formatTimestamp } from '../../utils/formatTime';
import { AnnouncedText } from '../AnnouncedText';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { useIsLargeText } from '../useIsLargeText';

interface QuickActionBarProps {
  bookmark: Bookmark;
  onEdit: (bookmarkId: string) => void;
}

export function QuickActionBar({ bookmark, onEdit }: QuickActionBarProps): ReactElement {
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const quickTitles = useAppSelector(selectQuickTitles);

  function toggleTitle(title: string): void {
    void dispatch(editBookmark(bookmark.id, { title: title === bookmark.title ? '' : title }));
  }

  return (
    <BottomBar style={styles.bar}>
      <View style={styles.actions}>
        <AnnouncedText
          text={`Marked at ${formatTimestamp(bookmark.startMs)}`}
          variant={isLargeText ? 'controlSmall' : 'control'}
          isTabular
          numberOfLines={2}
          style={styles.status}
        />
        <Button
          label="Undo"
          size="chip"
          tone="link"
          style={styles.undo}
          onPress={() => void dispatch(deleteBookmark(bookmark.id))}
        />
        <IconButton
          label="Edit bookmark"
          icon="edit"
          iconSize={20}
          onPress={() => onEdit(bookmark.id)}
        />
        <IconButton
          label="Record Memo"
          icon="microphone"
          iconSize={20}
          onPress={() => void dispatch(startRecording(bookmark.id))}
        />
        <IconButton
          label="Close quick actions"
          icon="close"
          iconSize={20}
          onPress={() => dispatch(latestMarkChanged(null))}
        />
      </View>
      <View style={styles.titles}>
        {quickTitles.map(title => (
          <Button
            key={title}
            label={title}
            aria-selected={title === bookmark.title}
            size="chip"
            tone={title === bookmark.title ? 'primary' : 'surface'}
            style={styles.title}
            onPress={() => toggleTitle(title)}
          />
        ))}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  status: { flex: 1, paddingHorizontal: spacing.xs },
  undo: { paddingHorizontal: spacing.xs },
  titles: { flexDirection: 'row', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1, minWidth: 72 },
});
