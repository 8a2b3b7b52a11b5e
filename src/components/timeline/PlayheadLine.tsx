import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii } from '../../theme';
import { MARKER_LANE_HEIGHT } from './Waveform';

const LINE_WIDTH = 3;

/** A line as tall as its parent, centred on `x`. */
export function PlayheadLine({ x }: { x: number }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, { left: x - LINE_WIDTH / 2 }]} />;
}

const useStyles = createStyleHook(colors => ({
  line: {
    position: 'absolute',
    // Starts below the marker lane, so that a pin under the playhead still shows.
    top: MARKER_LANE_HEIGHT + 2,
    bottom: 0,
    width: LINE_WIDTH,
    borderRadius: radii.full,
    backgroundColor: colors.onSurface,
    boxShadow: `0 0 0 2px ${colors.surface}`,
    pointerEvents: 'none',
  },
}));
