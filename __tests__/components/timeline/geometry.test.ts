import { layOutMarkers } from '../../../src/components/timeline/geometry';
import { createPointBounds, createRangeBounds } from '../../../src/features/bookmarks/model';

// One point is one second.
const AXIS = { startMs: 100_000, endMs: 400_000, width: 300 };
const MINIMUM_TICK_GAP = 4;

test.each([
  ['positions a tick by its time', [165_000], [65]],
  ['merges ticks that touch', [165_000, 166_000, 175_000], [65, 75]],
  ['omits ticks outside the axis', [50_000, 450_000], []],
])('%s', (_name, positionsMs, expectedTickXs) => {
  const { tickXs } = layOutMarkers(positionsMs.map(createPointBounds), AXIS, MINIMUM_TICK_GAP);

  expect(tickXs).toEqual(expectedTickXs);
});

test.each([
  ['positions a band by its times', [createRangeBounds(120_000, 150_000)], { left: 20, right: 50 }],
  ['keeps a short band visible', [createRangeBounds(120_000, 120_001)], { left: 20, right: 24 }],
  ['cuts a band just outside the axis', [createRangeBounds(0, 900_000)], { left: -8, right: 308 }],
  [
    'merges a band into one that contains it',
    [createRangeBounds(120_000, 150_000), createRangeBounds(130_000, 140_000)],
    { left: 20, right: 50 },
  ],
])('%s', (_name, ranges, expectedBand) => {
  expect(layOutMarkers(ranges, AXIS, MINIMUM_TICK_GAP).bands).toEqual([expectedBand]);
});

test('bounds the number of markers by the width, not by the number of bookmarks', () => {
  const bookmarks = Array.from({ length: 5000 }, (_, index) => {
    const startMs = AXIS.startMs + index * 60;
    return index % 2 === 0 ? createPointBounds(startMs) : createRangeBounds(startMs, startMs + 10);
  });

  const { tickXs, bands } = layOutMarkers(bookmarks, AXIS, MINIMUM_TICK_GAP);

  expect(tickXs).toHaveLength(74);
  expect(bands).toHaveLength(1);
});
