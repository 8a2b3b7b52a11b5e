import { formatCount } from '../../src/utils/formatCount';
import { formatByteCount } from '../../src/utils/formatByteCount';
import { truncateToLine } from '../../src/utils/truncateToLine';

test.each([
  [0, '0 bookmarks'],
  [1, '1 bookmark'],
  [2, '2 bookmarks'],
])('formats the count %i as %s', (count, expected) => {
  expect(formatCount(count, 'bookmark')).toBe(expected);
});

test.each([
  [0, '0 KB'],
  [812_000, '812 KB'],
  [999_500, '1 MB'],
  [956_000_000, '956 MB'],
  [999_500_000, '1.0 GB'],
  [5_400_000_000, '5.4 GB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatByteCount(sizeBytes)).toBe(expected);
});

test.each([
  ['abcde', 'abcde'],
  ['abcdef', 'abcd…'],
  ['abc def', 'abc…'],
  [' a\r\n\tb ', 'a b'],
  ['🎧🎧🎧🎧🎧', '🎧🎧🎧🎧🎧'],
  ['🎧🎧🎧🎧🎧🎧', '🎧🎧🎧🎧…'],
])('truncates %j to the five-character line %j', (text, expected) => {
  expect(truncateToLine(text, 5)).toBe(expected);
});
