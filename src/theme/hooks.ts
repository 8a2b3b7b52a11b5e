import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Palette } from './colors';

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** `buildStyles` must be declared outside the component, or the styles are rebuilt on each render. */
export function useStyles<Styles>(buildStyles: (colors: Palette) => Styles): Styles {
  const colors = usePalette();
  return useMemo(() => buildStyles(colors), [buildStyles, colors]);
}
