// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel marks, and the emoji variation selector.
const IGNORED_MARKS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u0652]|\ufe0f/g;

// Variants that Unicode does not decompose, and the quotes that phone keyboards substitute.
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(Object.keys(REPLACEMENTS).join('|'), 'g');

// Thai, kana and Han are written without spaces, so each of their characters is a token.
const UNSPACED_CHARACTER = '[\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff\\u{20000}-\\u{3ffff}]';
const WORD = `(?:(?!${UNSPACED_CHARACTER})[\\p{L}\\p{N}\\p{M}])+`;
const SYMBOL = '[\\p{P}\\p{S}]';

export const TOKEN_PATTERN = new RegExp(`${UNSPACED_CHARACTER}|${WORD}|${SYMBOL}`, 'gu');

/**
 * Turns stored text and queries alike into lowercase, unaccented tokens separated by spaces.
 * Changing the result requires a migration that reindexes the stored rows.
 */
export function normalizeSearchText(text: string): string {
  const foldedText = text
    .normalize('NFKD')
    .replace(IGNORED_MARKS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character] ?? character);
  return foldedText.match(TOKEN_PATTERN)?.join(' ') ?? '';
}
