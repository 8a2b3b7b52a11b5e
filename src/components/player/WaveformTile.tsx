import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { BAR_PITCH, RangeWaveform } from '../timeline/RangeWaveform';
import { useVisibleBookmarks } from './useVisibleBookmarks';

/** More than half of the widest viewport, so one tile on each side always fills it. */
export const TILE_WIDTH = 75 * BAR_PITCH;

interface WaveformTileProps {
  audioFileId: string;
  durationMs: number;
  msPerPoint: number;
  /** The viewport's size. */
  size: { width: number; height: number };
  tileIndex: number;
  playheadMs: DerivedValue<number>;
}

/** A fixed part of the file. It is drawn once, and scrolling only translates it. */
export const WaveformTile = memo(function WaveformTile({
  audioFileId,
  durationMs,
  msPerPoint,
  size,
  tileIndex,
  playheadMs,
}: WaveformTileProps): ReactElement {
  const bookmarks = useVisibleBookmarks();
  const startMs = tileIndex * TILE_WIDTH * msPerPoint;
  const axis = useMemo(
    () => ({ startMs, endMs: startMs + TILE_WIDTH * msPerPoint, width: TILE_WIDTH }),
    [startMs, msPerPoint],
  );
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: size.width / 2 + (startMs - playheadMs.get()) / msPerPoint }],
  }));

  return (
    <Animated.View style={[styles.tile, scrollStyle]}>
      <RangeWaveform
        audioFileId={audioFileId}
        axis={axis}
        height={size.height}
        durationMs={durationMs}
        bookmarks={bookmarks}
        playheadMs={playheadMs}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  tile: { position: 'absolute', left: 0, top: 0 },
});
