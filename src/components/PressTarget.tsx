import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET_SIZE, usePalette } from '../theme';

export interface PressTargetProps extends Omit<PressableProps, 'style'> {
  isDimmedWhenDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target, and pressed and disabled states. */
export function PressTarget({
  isDimmedWhenDisabled = true,
  style,
  ...pressableProps
}: PressTargetProps): ReactElement {
  const colors = usePalette();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && isDimmedWhenDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, overflow: 'hidden' },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.4 },
});
