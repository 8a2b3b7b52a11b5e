import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { selectPendingRange } from '../../features/marking/slice';
import { useAppSelector } from '../../store/hooks';
import { createStyleHook, radii, TOUCH_TARGET_SIZE } from '../../theme';
import { AnimatedSpan, type SpanEdges } from '../timeline/AnimatedSpan';
import { convertDistanceToTime, convertTimeToX } from '../timeline/geometry';
import type { Playhead } from '../timeline/usePlayhead';
import { BAND_TOP, MARKERS_HEIGHT, ScrubberMarkers } from './ScrubberMarkers';

const THUMB_SIZE = 20;
const TRACK_HEIGHT = 6;

interface ScrubberProps {
  durationMs: number;
  width: number;
  playhead: Playhead;
}

/** The whole file. The markers have their own lane above the track, clear of the thumb. */
export function Scrubber({ durationMs, width, playhead }: ScrubberProps): ReactElement {
  const styles = useStyles();
  const { positionMs, dragToPosition, finishDrag } = playhead;
  const axis = useMemo(() => ({ startMs: 0, endMs: durationMs, width }), [durationMs, width]);
  const markInMs = useAppSelector(selectPendingRange)?.startMs;

  const thumbX = useDerivedValue(() => convertTimeToX(axis, positionMs.get()));
  const playedEdges = useDerivedValue<SpanEdges>(() => [0, thumbX.get()]);
  const pendingEdges = useDerivedValue<SpanEdges>(() => [
    convertTimeToX(axis, markInMs ?? 0),
    thumbX.get(),
  ]);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbX.get() }] }));

  const dragGesture = usePanGesture({
    testID: 'scrubber-drag',
    minDistance: 0,
    onBegin: event => dragToPosition(convertDistanceToTime(axis, event.x)),
    onUpdate: event => dragToPosition(convertDistanceToTime(axis, event.x)),
    onFinalize: () => finishDrag('jump'),
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.scrubber}>
        <ScrubberMarkers axis={axis} />
        {markInMs !== undefined && (
          <AnimatedSpan
            testID="scrubber-pending-range"
            edges={pendingEdges}
            parentWidth={width}
            style={styles.pendingRange}
          />
        )}
        <View style={styles.track}>
          <AnimatedSpan edges={playedEdges} parentWidth={width} style={styles.played} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(colors => ({
  scrubber: { height: TOUCH_TARGET_SIZE },
  pendingRange: {
    top: BAND_TOP,
    height: MARKERS_HEIGHT - BAND_TOP,
    backgroundColor: colors.marker,
    opacity: 0.6,
  },
  track: {
    height: TRACK_HEIGHT,
    marginTop: (THUMB_SIZE - TRACK_HEIGHT) / 2,
    borderRadius: radii.full,
    backgroundColor: colors.outlineVariant,
    overflow: 'hidden',
  },
  played: { height: TRACK_HEIGHT, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    top: MARKERS_HEIGHT,
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
