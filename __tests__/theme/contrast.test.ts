import { darkPalette, lightPalette, type ColorName } from '../../src/theme/colors';
import { tones } from '../../src/theme/tones';

const SURFACES: ColorName[] = ['background', 'surface', 'surfaceContainer'];
const HIGHLIGHTS: ColorName[] = ['primaryContainer', 'accentContainer', 'errorContainer'];

function listPairs(contents: ColorName[], containers: ColorName[]) {
  return contents.flatMap(content => containers.map(container => [content, container] as const));
}

const TONE_PAIRS = Object.values(tones).flatMap(({ content, container }) =>
  listPairs([content], container === 'transparent' ? SURFACES : [container]),
);
const TEXT_PAIRS = listPairs(
  ['onSurface', 'onSurfaceVariant', 'primary', 'error', 'onAccentContainer'],
  [...SURFACES, ...HIGHLIGHTS],
);
const WAVEFORM_PAIRS = listPairs(['primary', 'outline', 'marker'], ['surface']);

/** As WCAG 2 defines it. */
function getRelativeLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map(byte => byte / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
  ['#0000FF', 8.59],
])('measures %s on white as %d', (color, expectedRatio) => {
  expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expectedRatio);
});

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, colors) => {
  test.each(TONE_PAIRS)('gives the tone %s on %s a contrast of 4.5', (content, container) => {
    expect(getContrastRatio(colors[content], colors[container])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(TEXT_PAIRS)('gives %s text on %s a contrast of 4.5', (content, container) => {
    expect(getContrastRatio(colors[content], colors[container])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(WAVEFORM_PAIRS)('gives %s graphics on %s a contrast of 3', (content, container) => {
    expect(getContrastRatio(colors[content], colors[container])).toBeGreaterThanOrEqual(3);
  });
});
