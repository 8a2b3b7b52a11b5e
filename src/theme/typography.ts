// Android finds a font by its file name and iOS by its PostScript name. These match both.
const REGULAR = 'InstrumentSans-Regular';
const MEDIUM = 'InstrumentSans-Medium';
const SEMI_BOLD = 'InstrumentSans-SemiBold';

interface TextVariant {
  style: { fontFamily: string; fontSize: number; lineHeight: number };
  /** The limit on the system's text scale. Large text and text in fixed controls grow less. */
  maxScale: number;
}

function defineVariant(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  maxScale = 2,
): TextVariant {
  return { style: { fontFamily, fontSize, lineHeight }, maxScale };
}

export const typography = {
  timer: defineVariant(SEMI_BOLD, 56, 64, 1.15),
  display: defineVariant(SEMI_BOLD, 32, 40, 1),
  headline: defineVariant(SEMI_BOLD, 28, 34, 1.3),
  title: defineVariant(SEMI_BOLD, 20, 26, 1.6),
  body: defineVariant(REGULAR, 16, 22),
  bodyStrong: defineVariant(SEMI_BOLD, 16, 22),
  secondary: defineVariant(REGULAR, 14, 20),
  label: defineVariant(SEMI_BOLD, 14, 20),
  caption: defineVariant(REGULAR, 13, 18, 1.6),
  controlLarge: defineVariant(SEMI_BOLD, 18, 24, 1.2),
  control: defineVariant(SEMI_BOLD, 16, 20, 1.25),
  controlSmall: defineVariant(SEMI_BOLD, 14, 18, 1.3),
  controlCaption: defineVariant(MEDIUM, 13, 16, 1.25),
  badge: defineVariant(SEMI_BOLD, 13, 18, 1.5),
  glyph: defineVariant(SEMI_BOLD, 12, 14, 1),
};

/** Has no line height, because iOS would draw the text of a single-line input too low. */
export const inputTextStyle = { fontFamily: REGULAR, fontSize: typography.body.style.fontSize };

export type TextVariantName = keyof typeof typography;
