import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  finalizeBookmarkDeletion,
  undoBookmarkDeletion,
} from '../../features/bookmarks/deletionThunks';
import { selectLastDeleted } from '../../features/bookmarks/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { AnnouncedText } from '../AnnouncedText';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

export function UndoBar(): ReactElement | null {
  const dispatch = useAppDispatch();
  const lastDeleted = useAppSelector(selectLastDeleted);

  if (!lastDeleted) {
    return null;
  }
  const memoCount = lastDeleted.memos.length;
  return (
    <BottomBar style={styles.bar}>
      <AnnouncedText
        text={
          memoCount > 0
            ? `Bookmark and ${formatCount(memoCount, 'memo')} deleted`
            : 'Bookmark deleted'
        }
        variant="control"
        style={styles.status}
      />
      <Button
        label="Undo"
        size="chip"
        tone="link"
        onPress={() => void dispatch(undoBookmarkDeletion())}
      />
      <IconButton
        label="Dismiss"
        icon="close"
        iconSize={20}
        onPress={() => void dispatch(finalizeBookmarkDeletion())}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  status: { flex: 1, paddingLeft: spacing.xs },
});
