import { createExcerpt, findMatchingPassage } from '../../../src/features/search/highlight';
import { parseSearchTerms } from '../../../src/features/search/model';
import { createRowFixture } from '../../../test/export/exportRows';

/** The excerpt, with each highlighted segment in brackets. */
function formatExcerpt(query: string, text: string) {
  return createExcerpt(text, parseSearchTerms(query))
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  ['bud', 'Budget, new budgets.', '[Budget], new [budgets].'],
  ['art', 'Start the art', 'Start the [art]'],
  ['vote budget', 'Budget\n\nvote', '[Budget] [vote]'],
  ['b bud', 'The budget', 'The [budget]'],
  ['cafe', 'Straße Cafe\u0301 ﬁn', 'Straße [Café] ﬁn'],
  ['"budget."', '🎙 The “budget”.', '🎙 The “[budget]”.'],
  ['follow-up', 'Follow up, follow me', '[Follow up], follow me'],
  ['dont', 'I don’t know', 'I [don’t] know'],
  ["don't", 'I don’t know', 'I [don’t] know'],
  ['mayor', 'The mayor’s office', 'The [mayor’s] office'],
  ['4000', 'About 4,000.', 'About [4,000].'],
  ['50%', '50 or 50%', '50 or [50%]'],
  ['?', 'Source?', 'Source[?]'],
  ['予算', '予定と予算案', '予定と[予算]案'],
  ['tax', 'The budget', 'The budget'],
])('highlights %j in %j', (query, text, expectedExcerpt) => {
  expect(formatExcerpt(query, text)).toBe(expectedExcerpt);
});

test('keeps the start of a text whose match is visible', () => {
  expect(formatExcerpt('budget', 'First mention of the harbour budget')).toBe(
    'First mention of the harbour [budget]',
  );
});

test('starts at a word shortly before a late match', () => {
  const text = 'Use this right after the intro, and ask the council for the original budget.';

  expect(formatExcerpt('budget', text)).toBe('…for the original [budget].');
});

test('shows the longest word of the query, not an earlier common one', () => {
  const text = 'Use this right after the intro, and ask the council for the original budget.';

  expect(formatExcerpt('the budget', text)).toBe('…for [the] original [budget].');
});

test('shows a late match that no word precedes', () => {
  expect(formatExcerpt('?', `${'.'.repeat(50)}? Next`)).toBe('…[?] Next');
});

test('ends a long text at a word', () => {
  expect(formatExcerpt('first', `first${' word'.repeat(1999)}`)).toBe(
    `[first] ${'word '.repeat(39)}`,
  );
});

describe('the passage under a result', () => {
  const MEMOS = [{ transcript: 'Harbour' }, { transcript: 'Budget vote' }];

  test.each([
    ['budget', { source: 'note', text: 'Budget draft' }],
    ['vote', { source: 'memo', text: 'Budget vote' }],
    ['budget vote', { source: 'memo', text: 'Budget vote' }],
    ['mayor', { source: 'note', text: 'Budget draft' }],
  ])('for %j is %j', (query, expectedPassage) => {
    const row = createRowFixture({ title: 'Mayor', note: 'Budget draft', memos: MEMOS });

    expect(findMatchingPassage(row, parseSearchTerms(query))).toEqual(expectedPassage);
  });

  test('is absent when the bookmark has only a title', () => {
    const row = createRowFixture({ title: 'Mayor', memos: [{ transcriptState: 'pending' }] });

    expect(findMatchingPassage(row, ['mayor'])).toBeUndefined();
  });
});
