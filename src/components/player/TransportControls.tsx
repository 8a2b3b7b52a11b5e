import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { LoopButton } from './LoopButton';
import { PlayPauseButton } from './PlayPauseButton';
import { SkipButton } from './SkipButton';
import { SpeedButton } from './SpeedButton';
import { useIsShortScreen } from '../useIsShortScreen';

export function TransportControls(): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.row, { paddingVertical: isShortScreen ? spacing.sm : spacing.md }]}>
      <View style={styles.speedCell}>
        <SpeedButton />
      </View>
      <SkipButton direction="back" />
      <PlayPauseButton size={isShortScreen ? 52 : 68} />
      <SkipButton direction="forward" />
      <View style={styles.loopCell}>
        <LoopButton />
      </View>
    </View>
  );
}

// The outer cells are equally wide, so that Play is centred.
const OUTER_CELL_WIDTH = 62;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  speedCell: { width: OUTER_CELL_WIDTH },
  loopCell: { width: OUTER_CELL_WIDTH, alignItems: 'center' },
});
