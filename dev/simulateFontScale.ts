import { Dimensions } from 'react-native';
import { typography } from '../src/theme';

/** Imitates the phone's text size setting, with each variant's limit. A browser has no such setting. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });

  const variants = Object.values(typography);
  for (const { style, maxScale } of variants) {
    const scale = Math.min(fontScale, maxScale);
    Object.assign(style, {
      fontSize: style.fontSize * scale,
      lineHeight: style.lineHeight * scale,
    });
  }
}
