export type { ColorName } from './colors';
export { createStyleHook, useIsDarkMode, usePalette } from './hooks';
export { BUTTON_HEIGHT, MAX_CONTENT_WIDTH, radii, spacing, TOUCH_TARGET_SIZE } from './metrics';
export { tones, type Tone } from './tones';
export { inputTextStyle, typography, type TextVariantName } from './typography';
