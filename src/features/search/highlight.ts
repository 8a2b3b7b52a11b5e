import { collapseWhitespace } from '../../utils/truncateToLine';
import type { AnnotatedBookmark } from '../bookmarks/annotatedBookmarks';
import { findMatchSpans } from './matchSpans';
import { WORD_PATTERN } from './normalizeSearchText';

// A match that starts within this many characters is visible in two lines without an ellipsis.
const VISIBLE_LENGTH = 40;
const CONTEXT_LENGTH = 24;
const EXCERPT_LENGTH = 200;

interface TextSegment {
  text: string;
  isMatch: boolean;
}

interface Passage {
  source: 'note' | 'memo';
  text: string;
}

/** The first of the items with the highest score. */
function findHighestScoring<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** The note or transcript that contains the most terms. Undefined if none has text. */
export function findMatchingPassage(
  { bookmark, memos }: AnnotatedBookmark,
  terms: readonly string[],
): Passage | undefined {
  const passages: Passage[] = [
    { source: 'note', text: bookmark.note },
    ...memos.map((memo): Passage => ({ source: 'memo', text: memo.transcript ?? '' })),
  ];
  return findHighestScoring(
    passages.filter(passage => passage.text.trim() !== ''),
    passage => new Set(findMatchSpans(passage.text, terms).map(span => span.term)).size,
  );
}

/** One line of `text` that starts shortly before a match, split at the matching words. */
export function createExcerpt(text: string, terms: readonly string[]): TextSegment[] {
  const line = collapseWhitespace(text).normalize();
  const spans = findMatchSpans(line, terms);
  const wordIndexes = [...line.matchAll(WORD_PATTERN)].map(word => word.index);

  // The longest term is usually the most specific: "budget" in "the budget".
  const matchIndex = findHighestScoring(spans, span => span.term.length)?.startIndex ?? 0;
  const contextIndex = wordIndexes.find(index => index >= matchIndex - CONTEXT_LENGTH);
  const excerptStart =
    matchIndex > VISIBLE_LENGTH ? Math.min(contextIndex ?? Infinity, matchIndex) : 0;
  const excerptEnd =
    wordIndexes.find(index => index > excerptStart + EXCERPT_LENGTH) ?? line.length;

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
