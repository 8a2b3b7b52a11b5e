import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { usePalette } from '../../theme';

const FLASH_DURATION_MS = 1200;

/** Fills its parent with the bookmark colour, and fades once. */
export function RowFlash(): ReactElement {
  const colors = usePalette();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(0, { duration: FLASH_DURATION_MS }));
  }, [opacity]);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.accentContainer }, fadeStyle]}
    />
  );
}
