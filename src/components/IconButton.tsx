import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, tones, usePalette, type Tone } from '../theme';
import { Icon, type GlyphName } from './Icon';
import { PressTarget, type PressTargetProps } from './PressTarget';

interface IconButtonProps extends PressTargetProps {
  /** The accessible name. */
  label: string;
  icon: GlyphName;
  tone?: Tone;
  iconSize?: number;
}

export function IconButton({
  label,
  icon,
  tone = 'plain',
  iconSize = 22,
  style,
  ...targetProps
}: IconButtonProps): ReactElement {
  const colors = usePalette();
  const { container, content } = tones[tone];
  return (
    <PressTarget
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[container] }, style]}
      {...targetProps}
    >
      <Icon name={icon} color={content} size={iconSize} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
