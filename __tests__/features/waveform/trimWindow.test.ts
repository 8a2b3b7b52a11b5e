import { createPointBounds, createRangeBounds } from '../../../src/features/bookmarks/model';
import { createTrimWindow, refitTrimWindow } from '../../../src/features/waveform/trimWindow';

const DURATION_MS = 600_000;

test.each([
  ['3 s around a point', createPointBounds(65_000), { startMs: 62_000, endMs: 68_000 }],
  [
    'a quarter of a range on each side',
    createRangeBounds(120_000, 160_000),
    { startMs: 110_000, endMs: 170_000 },
  ],
  ['nothing outside the file', createRangeBounds(1000, 599_000), { startMs: 0, endMs: 600_000 }],
])('shows %s', (_name, bounds, expectedWindow) => {
  expect(createTrimWindow(bounds, DURATION_MS)).toEqual(expectedWindow);
});

test.each([
  ['stays still after a small trim', 161_000, { startMs: 110_000, endMs: 170_000 }],
  ['widens when a bound reaches its edge', 170_000, { startMs: 107_500, endMs: 182_500 }],
  ['narrows around a much shorter range', 122_000, { startMs: 117_000, endMs: 125_000 }],
])('the window %s', (_name, endMs, expectedWindow) => {
  const window = { startMs: 110_000, endMs: 170_000 };

  expect(refitTrimWindow(window, createRangeBounds(120_000, endMs), DURATION_MS)).toEqual(
    expectedWindow,
  );
});
