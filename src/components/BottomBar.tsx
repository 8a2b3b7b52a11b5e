import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook, radii, spacing } from '../theme';
import { useBottomPadding } from './useBottomPadding';

/** Takes its own space below the screen's content, so it covers none of it. */
export function BottomBar({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.bar, useBottomPadding(), style]} {...viewProps} />;
}

const useStyles = createStyleHook(colors => ({
  bar: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceContainer,
  },
}));
