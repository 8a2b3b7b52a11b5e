import { StyleSheet, useColorScheme, type TextStyle, type ViewStyle } from 'react-native';
import { darkColors, lightColors, type Palette } from './colors';

export function useIsDarkMode(): boolean {
  return useColorScheme() === 'dark';
}

export function usePalette(): Palette {
  return useIsDarkMode() ? darkColors : lightColors;
}

/** Builds a component's styles once per palette, and returns the hook that picks between them. */
export function createStyleHook<const Styles extends Record<string, TextStyle | ViewStyle>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
}
