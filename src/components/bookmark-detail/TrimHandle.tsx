import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyleHook, radii, TOUCH_TARGET_SIZE } from '../../theme';
import { convertDistanceToTime, convertTimeToX, type TimeAxis } from '../timeline/geometry';
import { MARKER_LANE_HEIGHT } from '../timeline/Waveform';

const GRIP_WIDTH = 10;

// Each target extends away from the range, so that both can be grabbed when they are close.
const TARGET_WIDTH_BEFORE_GRIP = {
  start: TOUCH_TARGET_SIZE - 12,
  point: TOUCH_TARGET_SIZE / 2,
  end: 12,
};

interface TrimHandleProps {
  edge: keyof typeof TARGET_WIDTH_BEFORE_GRIP;
  axis: TimeAxis;
  positionMs: number;
  onDrag: (positionMs: number) => void;
  onRelease: (positionMs: number) => void;
}

/** Hidden from screen readers, which use the buttons below the waveform for the same edit. */
export function TrimHandle({
  edge,
  axis,
  positionMs,
  onDrag,
  onRelease,
}: TrimHandleProps): ReactElement {
  const styles = useStyles();
  const gripOffset = TARGET_WIDTH_BEFORE_GRIP[edge];
  const dragOrigin = useSharedValue({ x: 0, positionMs: 0 });

  function getDraggedPositionMs(x: number): number {
    'worklet';
    return dragOrigin.get().positionMs + convertDistanceToTime(axis, x - dragOrigin.get().x);
  }

  const dragGesture = usePanGesture({
    activeOffsetX: [-2, 2],
    onBegin: event => dragOrigin.set({ x: event.absoluteX, positionMs }),
    onUpdate: event => scheduleOnRN(onDrag, getDraggedPositionMs(event.absoluteX)),
    onDeactivate: event => scheduleOnRN(onRelease, getDraggedPositionMs(event.absoluteX)),
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        aria-hidden
        testID={`trim-handle-${edge}`}
        collapsable={false}
        style={[styles.target, { left: convertTimeToX(axis, positionMs) - gripOffset }]}
      >
        <View style={[styles.grip, { marginLeft: gripOffset - GRIP_WIDTH / 2 }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(colors => ({
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TOUCH_TARGET_SIZE,
    paddingTop: MARKER_LANE_HEIGHT,
    justifyContent: 'center',
  },
  grip: {
    width: GRIP_WIDTH,
    height: 32,
    borderRadius: radii.full,
    backgroundColor: colors.marker,
  },
}));
