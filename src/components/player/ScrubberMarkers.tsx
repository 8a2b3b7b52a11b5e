import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme';
import { clampNumber } from '../../utils/clampNumber';
import { layOutMarkers, type TimeAxis } from '../timeline/geometry';
import { buildBandsPath, buildVerticalLinesPath } from '../timeline/svgPaths';
import { useVisibleBookmarks } from './useVisibleBookmarks';

export const MARKERS_HEIGHT = 19;
export const BAND_TOP = 15;

// Ticks end above the bands, so that the two stay distinct where they are dense.
const TICK_TOP = 7;
const TICK_BOTTOM = 12;
const TICK_WIDTH = 2;

export const ScrubberMarkers = memo(function ScrubberMarkers({
  axis,
}: {
  axis: TimeAxis;
}): ReactElement {
  const colors = usePalette();
  const { tickXs, bands } = layOutMarkers(useVisibleBookmarks(), axis, 2 * TICK_WIDTH);
  const visibleTickXs = tickXs.map(x =>
    clampNumber(x, TICK_WIDTH / 2, axis.width - TICK_WIDTH / 2),
  );
  return (
    <Svg width={axis.width} height={MARKERS_HEIGHT}>
      <Path
        testID="scrubber-bands"
        d={buildBandsPath(bands, BAND_TOP, MARKERS_HEIGHT)}
        fill={colors.marker}
      />
      <Path
        testID="scrubber-ticks"
        d={buildVerticalLinesPath(visibleTickXs, TICK_TOP, TICK_BOTTOM)}
        stroke={colors.marker}
        strokeWidth={TICK_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
});
