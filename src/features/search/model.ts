import { foldText, listJoinedCompounds, listPunctuation, listWords } from './normalizeSearchText';

/** Tokens that must occur in sequence. */
export interface Phrase {
  tokens: string[];
  /** True if the last token also matches the start of a longer one. */
  isPrefix: boolean;
}

/**
 * A term is one typed word, and a match contains every term. Punctuation is looked for only in a
 * query that has nothing else, so that `"the budget."` finds those words however they were written.
 */
export function parseSearchTerms(query: string): string[] {
  const foldedQuery = foldText(query);
  const terms = foldedQuery.split(/\s+/).filter(term => listWords(term).length > 0);
  return [...new Set(terms.length > 0 ? terms : listPunctuation(foldedQuery))];
}

/** The spellings that satisfy `term`: "e-mail" gives "e mail" and "email". */
export function listTermPhrases(term: string): Phrase[] {
  const words = listWords(term);
  const phrases = [{ tokens: words.length > 0 ? words : [term], isPrefix: true }];
  const joinedWords = words.join('');
  if (listJoinedCompounds(term).includes(joinedWords)) {
    // Not a prefix, or "U.S." would find "usually".
    phrases.push({ tokens: [joinedWords], isPrefix: false });
  }
  return phrases;
}

/** A term may start inside a word, because titles come from names such as "0312MayorInterview". */
export function matchesTitle(normalizedTitle: string, termPhrases: readonly Phrase[][]): boolean {
  return (
    termPhrases.length > 0 &&
    termPhrases.every(phrases =>
      phrases.some(({ tokens, isPrefix }) =>
        isPrefix
          ? normalizedTitle.includes(tokens.join(' '))
          : ` ${normalizedTitle} `.includes(` ${tokens.join(' ')} `),
      ),
    )
  );
}
