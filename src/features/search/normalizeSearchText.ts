const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const HAN_AND_KANA = /[\u3040-\u30ff\u3400-\u9fff]/g;

/**
 * Prepares stored text and queries alike. Chinese and Japanese have no spaces between words, so
 * each of their characters becomes a token. Changing the result requires reindexing stored rows.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(HAN_AND_KANA, ' $& ');
}
