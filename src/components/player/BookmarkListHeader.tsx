import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { pendingRangeChanged, selectPendingRange } from '../../features/marking/slice';
import { selectJumpOriginMs } from '../../features/playback/slice';
import { returnFromJump } from '../../features/playback/transportThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { formatTimestamp } from '../../utils/formatTime';
import { AppText } from '../AppText';
import { Button } from '../Button';

export function BookmarkListHeader({ bookmarkCount }: { bookmarkCount: number }): ReactElement {
  const dispatch = useAppDispatch();
  const hasPendingRange = useAppSelector(selectPendingRange) !== null;
  const jumpOriginMs = useAppSelector(selectJumpOriginMs);
  const hasRoomForCount = !hasPendingRange || jumpOriginMs === null;

  return (
    <View style={styles.header}>
      {hasRoomForCount && (
        <AppText
          role="heading"
          variant="controlSmall"
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.count}
        >
          {formatCount(bookmarkCount, 'bookmark')}
        </AppText>
      )}
      {jumpOriginMs !== null && (
        <Button
          label={`Back to ${formatTimestamp(jumpOriginMs)}`}
          icon="return"
          size="chip"
          tone="link"
          style={styles.chip}
          onPress={() => void dispatch(returnFromJump())}
        />
      )}
      {hasPendingRange && (
        <Button
          label="Cancel range"
          icon="close"
          size="chip"
          tone="link"
          style={styles.chip}
          onPress={() => dispatch(pendingRangeChanged(null))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
  },
  count: { flex: 1, paddingLeft: spacing.sm },
  chip: { flexShrink: 1, paddingHorizontal: spacing.sm },
});
