import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii } from '../theme';

interface ProgressBarProps {
  label: string;
  percentage: number;
}

export function ProgressBar({ label, percentage }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percentage)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.surfaceContainer },
  fill: { height: 6, borderRadius: radii.full, backgroundColor: colors.primary },
}));
