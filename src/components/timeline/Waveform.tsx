import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { BookmarkBounds } from '../../features/bookmarks/model';
import { usePalette } from '../../theme';
import { clampNumber } from '../../utils/clampNumber';
import type { Size } from '../useLayoutSize';
import { convertTimeToX, layOutMarkers, type TimeAxis } from './geometry';
import { buildBandsPath, buildBarsPath, buildVerticalLinesPath } from './svgPaths';

/** The strip above the bars that holds the heads of pins and the edges of bands. */
export const MARKER_LANE_HEIGHT = 7;
export const BAND_EDGE_HEIGHT = 4;

// Above this density whole pins would hide the audio, so they become short ticks.
const MINIMUM_WIDTH_PER_PIN = 20;

interface WaveformProps {
  axis: TimeAxis;
  height: number;
  /** Null while peaks are missing, which draws a plain track. */
  levels: Uint8Array | null;
  /** Nothing is drawn after it, where `axis` extends past the file. */
  durationMs: number;
  bookmarks: readonly BookmarkBounds[];
  playheadMs: DerivedValue<number>;
}

/** Draws bands, bars and pins. The played part changes by transforms alone, on the UI thread. */
export function Waveform({
  axis,
  height,
  levels,
  durationMs,
  bookmarks,
  playheadMs,
}: WaveformProps): ReactElement {
  const colors = usePalette();
  const { width } = axis;
  const audioWidth = Math.min(convertTimeToX(axis, durationMs), width);
  const track = useMemo(
    () => buildTrack(levels, width, audioWidth, height),
    [levels, width, audioWidth, height],
  );
  const { tickXs, bands } = layOutMarkers(bookmarks, axis, MARKER_LANE_HEIGHT + 1);

  const unplayedWidth = useDerivedValue(
    () => width - clampNumber(convertTimeToX(axis, playheadMs.get()), 0, width),
  );
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -unplayedWidth.get() }] }));
  const clippedContentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: unplayedWidth.get() }],
  }));

  // One point wider than the axis, so that no seam shows between neighbouring tiles.
  function renderLayer(paths: ReactNode): ReactElement {
    return (
      <Svg width={width + 1} height={height} style={styles.layer}>
        {paths}
      </Svg>
    );
  }

  return (
    <View aria-hidden style={[styles.waveform, { width, height }]}>
      {renderLayer(
        <>
          <Path
            d={buildBandsPath(bands, MARKER_LANE_HEIGHT, height)}
            fill={colors.accentContainer}
          />
          <Path d={buildBandsPath(bands, 0, BAND_EDGE_HEIGHT)} fill={colors.marker} />
          <Path
            testID={levels ? 'waveform-bars' : 'plain-track'}
            {...track}
            stroke={colors.outline}
            strokeLinecap="round"
          />
        </>,
      )}
      <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, clippedContentStyle]}>
          {renderLayer(<Path {...track} stroke={colors.primary} strokeLinecap="round" />)}
        </Animated.View>
      </Animated.View>
      <Pins xs={tickXs} width={width} height={height} />
    </View>
  );
}

function Pins({ xs, width, height }: Size & { xs: number[] }): ReactElement {
  const { marker } = usePalette();
  const isCrowded = xs.length * MINIMUM_WIDTH_PER_PIN > width;
  const headY = MARKER_LANE_HEIGHT / 2;
  // Extends past both ends, so that the head of a pin at either end is whole.
  const margin = MARKER_LANE_HEIGHT;
  const pinXs = xs.map(x => x + margin);
  return (
    <Svg width={width + 2 * margin} height={height} style={[styles.layer, { left: -margin }]}>
      <Path
        d={buildVerticalLinesPath(pinXs, 0, isCrowded ? BAND_EDGE_HEIGHT : height)}
        stroke={marker}
        strokeWidth={2}
      />
      <Path
        d={buildVerticalLinesPath(isCrowded ? [] : pinXs, headY, headY)}
        stroke={marker}
        strokeWidth={MARKER_LANE_HEIGHT}
        strokeLinecap="round"
      />
    </Svg>
  );
}

function buildTrack(
  levels: Uint8Array | null,
  width: number,
  audioWidth: number,
  height: number,
): { d: string; strokeWidth: number } {
  const centerY = (MARKER_LANE_HEIGHT + height) / 2;
  if (levels === null) {
    return { d: `M1 ${centerY}H${audioWidth}`, strokeWidth: 2 };
  }
  const pitch = width / levels.length;
  const strokeWidth = Math.min(pitch * 0.58, 4);
  const levelsInFile = levels.subarray(0, Math.round(audioWidth / pitch));
  const maxLength = height - MARKER_LANE_HEIGHT - strokeWidth;
  return { d: buildBarsPath(levelsInFile, pitch, centerY, maxLength), strokeWidth };
}

const styles = StyleSheet.create({
  waveform: { pointerEvents: 'none' },
  layer: { position: 'absolute', left: 0, top: 0 },
  clip: { overflow: 'hidden' },
});
