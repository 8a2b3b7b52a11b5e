import type { ColorName } from './colors';

/** The container and content colours that go together, each pair with a contrast of 4.5 or more. */
export const tones = {
  primary: { container: 'primary', content: 'onPrimary' },
  primaryTonal: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  accent: { container: 'accent', content: 'onAccent' },
  accentTonal: { container: 'accentContainer', content: 'onAccentContainer' },
  neutral: { container: 'surfaceContainer', content: 'onSurface' },
  surface: { container: 'surface', content: 'onSurface' },
  error: { container: 'errorContainer', content: 'error' },
  link: { container: 'transparent', content: 'primary' },
  plain: { container: 'transparent', content: 'onSurface' },
  muted: { container: 'transparent', content: 'onSurfaceVariant' },
} satisfies Record<string, { container: ColorName; content: ColorName }>;

export type Tone = keyof typeof tones;
