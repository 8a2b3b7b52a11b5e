import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { createStyleHook, radii, spacing } from '../../theme';
import { selectPlayableAudioFile } from '../../features/library/slice';
import { Button } from '../Button';
import { useBottomPadding } from '../useBottomPadding';

/** Floats over the list, above the mini player or the home bar. */
export function ImportButton({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { paddingBottom } = useBottomPadding();
  const hasMiniPlayer = useAppSelector(state => selectPlayableAudioFile(state) !== undefined);
  const bottom = hasMiniPlayer ? spacing.lg : Math.max(paddingBottom, spacing.lg);
  return <Button label="Import" icon="add" style={[styles.button, { bottom }]} onPress={onPress} />;
}

const useStyles = createStyleHook(colors => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    minHeight: 56,
    borderRadius: radii.row,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
