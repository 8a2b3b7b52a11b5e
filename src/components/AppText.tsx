import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typography, usePalette, type ColorName, type TextVariantName } from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariantName;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit one width, so that a changing time does not shift. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={typography[variant].maxScale}
      style={[
        typography[variant].style,
        { color: colors[color], textAlign: isCentered ? 'center' : 'left' },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
