import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BUTTON_HEIGHT, radii, spacing, tones, usePalette, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type GlyphName } from './Icon';
import { PressTarget, type PressTargetProps } from './PressTarget';

interface ButtonProps extends PressTargetProps {
  label: string;
  icon?: GlyphName;
  tone?: Tone;
  size?: 'regular' | 'chip';
}

export function Button({
  label,
  icon,
  tone = 'primary',
  size = 'regular',
  style,
  ...targetProps
}: ButtonProps): ReactElement {
  const colors = usePalette();
  const { container, content } = tones[tone];
  const isChip = size === 'chip';
  return (
    <PressTarget
      aria-label={label}
      style={[styles.button, styles[size], { backgroundColor: colors[container] }, style]}
      {...targetProps}
    >
      {icon && <Icon name={icon} color={content} size={isChip || icon === 'stop' ? 16 : 20} />}
      <AppText
        variant={isChip ? 'controlSmall' : 'bodyStrong'}
        color={content}
        isCentered
        isTabular={isChip}
        numberOfLines={isChip ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
  },
  regular: {
    minHeight: BUTTON_HEIGHT,
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  chip: { gap: 6, paddingHorizontal: spacing.md, borderRadius: radii.control },
  label: { flexShrink: 1 },
});
