export type { ColorName, Palette } from './colors';
export { usePalette, useStyles } from './hooks';
export { MAX_CONTENT_WIDTH, radii, spacing, TOUCH_TARGET_SIZE } from './metrics';
export { tones, type Tone } from './tones';
export { typography, type TextVariantName } from './typography';
