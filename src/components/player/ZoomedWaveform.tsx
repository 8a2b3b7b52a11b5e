import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { selectPendingRange } from '../../features/marking/slice';
import { useAppSelector } from '../../store/hooks';
import { createStyleHook } from '../../theme';
import { AnimatedSpan, type SpanEdges } from '../timeline/AnimatedSpan';
import { PlayheadLine } from '../timeline/PlayheadLine';
import type { Playhead } from '../timeline/usePlayhead';
import { BAND_EDGE_HEIGHT, MARKER_LANE_HEIGHT } from '../timeline/Waveform';
import type { Size } from '../useLayoutSize';
import { useTileIndexes } from './useTileIndexes';
import { TILE_WIDTH, WaveformTile } from './WaveformTile';

interface ZoomedWaveformProps {
  audioFileId: string;
  durationMs: number;
  msPerPoint: number;
  size: Size;
  playhead: Playhead;
}

/** Scrolls under a fixed playhead. At most three tiles exist, whatever the file's duration. */
export function ZoomedWaveform({ playhead, ...tileProps }: ZoomedWaveformProps): ReactElement {
  const styles = useStyles();
  const { durationMs, msPerPoint, size } = tileProps;
  const { positionMs, dragToPosition, finishDrag } = playhead;
  const centerX = size.width / 2;

  const tileIndexes = useTileIndexes(TILE_WIDTH * msPerPoint, durationMs);

  const markInMs = useAppSelector(selectPendingRange)?.startMs;
  const pendingEdges = useDerivedValue<SpanEdges>(() => [
    centerX + ((markInMs ?? 0) - positionMs.get()) / msPerPoint,
    centerX,
  ]);

  const dragOrigin = useSharedValue({ x: 0, positionMs: 0 });
  const dragGesture = usePanGesture({
    testID: 'waveform-drag',
    minDistance: 2,
    onBegin: event => dragOrigin.set({ x: event.absoluteX, positionMs: positionMs.get() }),
    onUpdate: event => {
      const origin = dragOrigin.get();
      dragToPosition(origin.positionMs - (event.absoluteX - origin.x) * msPerPoint);
    },
    onFinalize: () => finishDrag('seek'),
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View testID="zoomed-waveform" collapsable={false} style={[styles.viewport, size]}>
        {markInMs !== undefined && (
          <AnimatedSpan edges={pendingEdges} parentWidth={size.width} style={styles.pendingRange}>
            <View style={styles.pendingEdge} />
            <View style={styles.pendingFill} />
          </AnimatedSpan>
        )}
        {tileIndexes.map(index => (
          <WaveformTile
            key={`${msPerPoint} ${index}`}
            {...tileProps}
            tileIndex={index}
            playheadMs={positionMs}
          />
        ))}
        <PlayheadLine x={centerX} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(colors => ({
  viewport: { overflow: 'hidden' },
  pendingRange: { top: 0, bottom: 0, gap: MARKER_LANE_HEIGHT - BAND_EDGE_HEIGHT },
  pendingEdge: { height: BAND_EDGE_HEIGHT, backgroundColor: colors.marker },
  pendingFill: { flex: 1, backgroundColor: colors.accentContainer },
}));
