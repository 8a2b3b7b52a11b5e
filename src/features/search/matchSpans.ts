import { listTermPhrases, type Phrase } from './model';
import {
  COMPOUND_PATTERN,
  foldText,
  listJoinedCompounds,
  listPunctuation,
  listWords,
  PUNCTUATION_PATTERN,
  WORD_PATTERN,
} from './normalizeSearchText';

interface Span {
  startIndex: number;
  endIndex: number;
}

interface Token extends Span {
  value: string;
}

interface MatchSpan extends Span {
  term: string;
}

// Folding changes the length of text, so each piece is located first and folded afterwards.
function locateTokens(
  text: string,
  pattern: RegExp,
  listValues: (foldedText: string) => string[],
): Token[] {
  return [...text.matchAll(pattern)].flatMap(({ 0: source, index }) =>
    listValues(foldText(source)).map(value => ({
      value,
      startIndex: index,
      endIndex: index + source.length,
    })),
  );
}

function findPhraseSpans(tokens: readonly Token[], phrase: Phrase): Span[] {
  const phraseText = phrase.tokens.join(' ');
  return tokens.flatMap(({ startIndex }, tokenIndex) => {
    const sequence = tokens.slice(tokenIndex, tokenIndex + phrase.tokens.length);
    const text = sequence.map(token => token.value).join(' ');
    const isMatch = phrase.isPrefix ? text.startsWith(phraseText) : text === phraseText;
    return isMatch ? [{ startIndex, endIndex: sequence.at(-1)?.endIndex ?? startIndex }] : [];
  });
}

function findTermSpans(tokens: readonly Token[], term: string): MatchSpan[] {
  return listTermPhrases(term)
    .flatMap(phrase => findPhraseSpans(tokens, phrase))
    .map(span => ({ ...span, term }));
}

/** Where `terms` match in `text` by the rules of the index, in order. Spans may overlap. */
export function findMatchSpans(text: string, terms: readonly string[]): MatchSpan[] {
  const tokenLists = [
    locateTokens(text, WORD_PATTERN, listWords),
    locateTokens(text, COMPOUND_PATTERN, listJoinedCompounds),
    locateTokens(text, PUNCTUATION_PATTERN, listPunctuation),
  ];
  return terms
    .flatMap(term => tokenLists.flatMap(tokens => findTermSpans(tokens, term)))
    .sort(
      (first, second) => first.startIndex - second.startIndex || second.endIndex - first.endIndex,
    );
}
