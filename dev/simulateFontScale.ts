import { Dimensions } from 'react-native';
import { inputTextStyle, typography } from '../src/theme';

/** Imitates the phone's text size setting, with each variant's limit. A browser has no such setting. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });

  inputTextStyle.fontSize *= fontScale;
  for (const { style, maxScale } of Object.values(typography)) {
    const scale = Math.min(fontScale, maxScale);
    Object.assign(style, {
      fontSize: style.fontSize * scale,
      lineHeight: style.lineHeight * scale,
    });
  }
}
