// Accents, Hebrew and Arabic vowel marks, the soft hyphen and the emoji variation selector.
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u0652]|\u00ad|\ufe0f/g;

// Variants that Unicode does not decompose, and the punctuation that phone keyboards substitute.
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  ʼ: "'",
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
};
const REPLACED_CHARACTERS = new RegExp(Object.keys(REPLACEMENTS).join('|'), 'g');
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

// Thai, kana and Han are written without spaces, so each of their characters is a word.
const UNSPACED_CHARACTER = '[\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff\\u{20000}-\\u{3ffff}]';
const LETTERS_AND_DIGITS = `(?:(?!${UNSPACED_CHARACTER})[\\p{L}\\p{N}\\p{M}])+`;
// Unlike punctuation, a symbol changes the meaning: "50%", "$4", "Q&A", "C#".
const SYMBOL = '[\\p{S}%*#&@§]';
const JOINER = "['’.,-]";

/** A word or a symbol. */
export const WORD_PATTERN = new RegExp(
  `${UNSPACED_CHARACTER}|${LETTERS_AND_DIGITS}|${SYMBOL}`,
  'gu',
);
/** A word with the parts that punctuation attaches to it: "e-mail", "O'Brien", "4,000". */
export const COMPOUND_PATTERN = new RegExp(
  `${LETTERS_AND_DIGITS}(?:${JOINER}${LETTERS_AND_DIGITS})*`,
  'gu',
);
/** One punctuation mark, or a run of the same mark: "???". */
export const PUNCTUATION_PATTERN = new RegExp(`(?!${SYMBOL})(\\p{P})\\1*`, 'gu');

const JOINER_PATTERN = new RegExp(JOINER);
// "3.5" and "2-1" are not 35 and 21. Only a group of three digits continues a number.
const SEPARATE_NUMBERS = new RegExp(`\\d-\\d|\\d${JOINER}(?!\\d{3}(?!\\d))\\d`);

/** Removes case and accents. */
export function foldText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character] ?? character);
}

export function listWords(foldedText: string): string[] {
  return foldedText.match(WORD_PATTERN) ?? [];
}

/** Each compound without its punctuation: "email", "obrien", "4000". */
export function listJoinedCompounds(foldedText: string): string[] {
  return (foldedText.match(COMPOUND_PATTERN) ?? [])
    .filter(compound => JOINER_PATTERN.test(compound) && !SEPARATE_NUMBERS.test(compound))
    .map(compound => compound.split(JOINER_PATTERN).join(''));
}

export function listPunctuation(foldedText: string): string[] {
  return foldedText.match(PUNCTUATION_PATTERN) ?? [];
}

/**
 * The tokens by which `text` is found, separated by spaces: its words in order, its punctuation
 * and its joined compounds. Changing the result requires a migration that reindexes the rows.
 */
export function normalizeSearchText(text: string): string {
  const foldedText = foldText(text);
  // Punctuation is in between, so that the last word and a compound never form a phrase.
  const otherTokens = new Set([...listPunctuation(foldedText), ...listJoinedCompounds(foldedText)]);
  return [...listWords(foldedText), ...otherTokens].join(' ');
}
