import { collapseWhitespace } from '../../utils/truncateToLine';
import type { AnnotatedBookmark } from '../bookmarks/annotatedBookmarks';
import { matchesAllTerms } from './model';
import { normalizeSearchText, TOKEN_PATTERN } from './normalizeSearchText';

const CONTEXT_LENGTH = 24;
const EXCERPT_LENGTH = 200;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

interface Passage {
  source: 'note' | 'memo';
  text: string;
}

interface Span {
  startIndex: number;
  endIndex: number;
}

interface Token extends Span {
  value: string;
}

function listTokens(text: string): Token[] {
  return [...text.matchAll(TOKEN_PATTERN)].flatMap(({ 0: source, index }) =>
    normalizeSearchText(source)
      .split(' ')
      .map(value => ({ value, startIndex: index, endIndex: index + source.length })),
  );
}

function findTermSpans(tokens: readonly Token[], term: string): Span[] {
  const tokenCount = term.split(' ').length;
  return tokens.flatMap(({ startIndex }, tokenIndex) => {
    const sequence = tokens.slice(tokenIndex, tokenIndex + tokenCount);
    const isMatch = sequence
      .map(token => token.value)
      .join(' ')
      .startsWith(term);
    return isMatch ? [{ startIndex, endIndex: sequence.at(-1)?.endIndex ?? startIndex }] : [];
  });
}

function containsAnyTerm(text: string, terms: readonly string[]): boolean {
  const normalizedText = normalizeSearchText(text);
  return terms.some(term => matchesAllTerms(normalizedText, [term]));
}

/** The note or transcript that contains a term or, if only the title does, the first with text. */
export function findMatchingPassage(
  { bookmark, memos }: AnnotatedBookmark,
  terms: readonly string[],
): Passage | undefined {
  const passages: Passage[] = [
    { source: 'note', text: bookmark.note },
    ...memos.map((memo): Passage => ({ source: 'memo', text: memo.transcript ?? '' })),
  ];
  return (
    passages.find(passage => containsAnyTerm(passage.text, terms)) ??
    passages.find(passage => passage.text.trim() !== '')
  );
}

/** One line of `text` that starts shortly before its first match, split at the matching words. */
export function createExcerpt(text: string, terms: readonly string[]): TextSegment[] {
  const line = collapseWhitespace(text).normalize();
  const tokens = listTokens(line);
  const spans = terms
    .flatMap(term => findTermSpans(tokens, term))
    .sort((first, second) => first.startIndex - second.startIndex);

  const contextIndex = (spans[0]?.startIndex ?? 0) - CONTEXT_LENGTH;
  const excerptStart =
    contextIndex > 0
      ? (tokens.find(token => token.startIndex >= contextIndex)?.startIndex ?? 0)
      : 0;
  const excerptEnd =
    tokens.find(token => token.startIndex > excerptStart + EXCERPT_LENGTH)?.startIndex ??
    line.length;

  const segments = [{ text: excerptStart > 0 ? '…' : '', isMatch: false }];
  let index = excerptStart;
  for (const span of spans.filter(({ startIndex }) => startIndex < excerptEnd)) {
    const matchStart = Math.max(span.startIndex, index);
    segments.push(
      { text: line.slice(index, matchStart), isMatch: false },
      { text: line.slice(matchStart, span.endIndex), isMatch: true },
    );
    index = Math.max(span.endIndex, index);
  }
  segments.push({ text: line.slice(index, excerptEnd), isMatch: false });
  return segments.filter(segment => segment.text !== '');
}
