import { normalizeSearchText } from './normalizeSearchText';

/** A term is the tokens of one typed word. They match in sequence, the last one as a prefix. */
export function parseSearchTerms(query: string): string[] {
  return query
    .split(/\s+/)
    .map(normalizeSearchText)
    .filter(term => term !== '');
}

/** Quotes each term, so that FTS5 reads none of it as an operator. */
export function buildMatchExpression(terms: readonly string[]): string {
  return terms.map(term => `"${term.replaceAll('"', '""')}"*`).join(' ') || '""';
}

export function matchesAllTerms(normalizedText: string, terms: readonly string[]): boolean {
  return terms.length > 0 && terms.every(term => ` ${normalizedText}`.includes(` ${term}`));
}
