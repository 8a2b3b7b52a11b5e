import { findCurrentBookmark, findRangeAtPosition } from '../../../src/features/bookmarks/ordering';
import { createBookmarkFixture } from '../../../test/factories';
import { INTERVIEW, POINT, RANGE } from '../../../test/player/fixtures';

const NESTED_RANGE = createBookmarkFixture(INTERVIEW, {
  title: 'Cough',
  startMs: 130_000,
  endMs: 135_000,
});
const BOOKMARKS = [POINT, RANGE, NESTED_RANGE];

test.each([
  [64_999, undefined],
  [65_000, 'Intro'],
  [119_999, 'Intro'],
  [600_000, 'Cough'],
])('the current bookmark at %d ms is %s', (positionMs, expectedTitle) => {
  expect(findCurrentBookmark(BOOKMARKS, positionMs)?.title).toBe(expectedTitle);
});

test.each([
  [65_000, undefined],
  [120_000, 'Answer'],
  [132_000, 'Cough'],
  [140_000, 'Answer'],
  [150_001, undefined],
])('the range to loop at %d ms is %s', (positionMs, expectedTitle) => {
  expect(findRangeAtPosition(BOOKMARKS, positionMs)?.title).toBe(expectedTitle);
});
