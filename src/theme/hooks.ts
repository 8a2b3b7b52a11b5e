import { StyleSheet, useColorScheme, type TextStyle, type ViewStyle } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './colors';

export function useIsDarkMode(): boolean {
  return useColorScheme() === 'dark';
}

export function usePalette(): Palette {
  return useIsDarkMode() ? darkPalette : lightPalette;
}

/** Builds a component's styles once per palette, and returns the hook that picks between them. */
export function createStyleHook<const Styles extends Record<string, TextStyle | ViewStyle>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightPalette));
  const darkStyles = StyleSheet.create(buildStyles(darkPalette));
  return function useStyles() {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
}
