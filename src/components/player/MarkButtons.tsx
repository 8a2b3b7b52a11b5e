import type { ReactElement } from 'react';
import { View } from 'react-native';
import { selectCanMark, selectPendingRange } from '../../features/marking/slice';
import { markPoint, markRangeBound } from '../../features/marking/thunks';
import { useAppSelector } from '../../store/hooks';
import { createStyleHook, radii, spacing } from '../../theme';
import { formatTimestamp } from '../../utils/formatTime';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressTarget } from '../PressTarget';
import { useIsShortScreen } from '../useIsShortScreen';
import { useMarkPress } from './useMarkPress';
import { useIsLargeText } from '../useIsLargeText';

export function MarkButtons(): ReactElement {
  const isLargeText = useIsLargeText();
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const canMark = useAppSelector(selectCanMark);
  const pendingRange = useAppSelector(selectPendingRange);
  const pointHandlers = useMarkPress(markPoint);
  const rangeHandlers = useMarkPress(markRangeBound);
  const rangeLabel = pendingRange ? 'Mark Out' : 'Mark In';
  const rangeHint = pendingRange ? `from ${formatTimestamp(pendingRange.startMs)}` : undefined;

  return (
    <View style={[styles.row, { height: isShortScreen ? 56 : 64 }]}>
      <PressTarget
        aria-label="Bookmark"
        disabled={!canMark}
        style={[styles.button, styles.pointButton]}
        {...pointHandlers}
      >
        {!isLargeText && <Icon name="bookmark" color="onAccent" size={22} />}
        <AppText variant="controlLarge" color="onAccent">
          Bookmark
        </AppText>
      </PressTarget>
      <PressTarget
        aria-label={rangeLabel}
        accessibilityHint={rangeHint}
        disabled={!canMark}
        style={[styles.button, styles.rangeButton, pendingRange && styles.pendingRangeButton]}
        {...rangeHandlers}
      >
        <Icon name={pendingRange ? 'markOut' : 'markIn'} color="onAccentContainer" size={18} />
        <View>
          <AppText variant="control" color="onAccentContainer">
            {rangeLabel}
          </AppText>
          {rangeHint !== undefined && (
            <AppText variant="controlCaption" color="onAccentContainer" isTabular>
              {rangeHint}
            </AppText>
          )}
        </View>
      </PressTarget>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.card,
  },
  pointButton: { flex: 1, backgroundColor: colors.accent },
  rangeButton: {
    width: '39%',
    minWidth: 132,
    borderWidth: 2,
    borderColor: colors.accentContainer,
    backgroundColor: colors.accentContainer,
  },
  pendingRangeButton: { borderColor: colors.marker },
}));
