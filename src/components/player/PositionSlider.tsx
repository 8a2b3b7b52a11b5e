import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { skipBySeconds } from '../../features/playback/transportThunks';
import { useAppDispatch, usePlaybackPosition } from '../../store/hooks';
import { formatTimestamp } from '../../utils/formatTime';

const STEP_SEC = 5;
const ACTIONS = [
  { name: 'increment', label: `Forward ${STEP_SEC} seconds` },
  { name: 'decrement', label: `Back ${STEP_SEC} seconds` },
];

/** Presents `children` to a screen reader as one adjustable control for the position. */
export function PositionSlider({
  durationMs,
  children,
}: {
  durationMs: number;
  children: ReactNode;
}): ReactElement {
  const dispatch = useAppDispatch();
  const timestamp = usePlaybackPosition(formatTimestamp);

  function adjustPosition({ nativeEvent }: AccessibilityActionEvent): void {
    void dispatch(skipBySeconds(nativeEvent.actionName === 'increment' ? STEP_SEC : -STEP_SEC));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Position"
      aria-valuetext={`${timestamp} of ${formatTimestamp(durationMs)}`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={adjustPosition}
    >
      {children}
    </View>
  );
}
