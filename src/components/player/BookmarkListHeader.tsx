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
import { useIsLargeText } from '../useIsLargeText';

export function BookmarkListHeader({ bookmarkCount }: { bookmarkCount: number }): ReactElement {
  const dispatch = useAppDispatch();
  const hasPendingRange = useAppSelector(selectPendingRange) !== null;
  const jumpOriginMs = useAppSelector(selectJumpOriginMs);
  const isCrowded = hasPendingRange && jumpOriginMs !== null;
  const isLargeText = useIsLargeText();
  const hasIcons = !isCrowded || !isLargeText;

  return (
    <View style={styles.header}>
      {!isCrowded && (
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
          icon={hasIcons ? 'return' : undefined}
          size="chip"
          tone="link"
          style={styles.chip}
          onPress={() => void dispatch(returnFromJump())}
        />
      )}
      {hasPendingRange && (
        <Button
          label="Cancel range"
          icon={hasIcons ? 'close' : undefined}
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
