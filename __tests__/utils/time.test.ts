import * as fc from 'fast-check';
import {
  formatDuration,
  formatPreciseTimestamp,
  formatShortTimestamp,
  formatTimestamp,
} from '../../src/utils/formatTime';
import { parseTimestamp } from '../../src/utils/parseTimestamp';

test.each([
  [0, '00:00'],
  [59_999, '00:59'],
  [65_000, '01:05'],
  [3_599_999, '59:59'],
  [3_600_000, '1:00:00'],
  [102_600_000, '28:30:00'],
])('formats the timestamp %i ms as %s', (positionMs, expected) => {
  expect(formatTimestamp(positionMs)).toBe(expected);
});

test.each([
  [7000, '0:07'],
  [600_000, '10:00'],
  [4_360_000, '1:12:40'],
])('formats the short timestamp %i ms as %s', (positionMs, expected) => {
  expect(formatShortTimestamp(positionMs)).toBe(expected);
});

test.each([
  [0, '00:00.000'],
  [59_999.9, '00:59.999'],
  [90_061_007, '25:01:01.007'],
])('formats the precise timestamp %d ms as %s', (positionMs, expected) => {
  expect(formatPreciseTimestamp(positionMs)).toBe(expected);
});

test.each([
  [400, '1 s'],
  [40_000, '40 s'],
  [60_000, '1 min'],
  [200_000, '3 min 20 s'],
  [2_890_000, '48 min'],
  [3_600_000, '1 h'],
  [102_600_000, '28 h 30 min'],
])('formats the duration %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

describe('a typed time', () => {
  test.each([
    ['0', 0],
    ['65', 65_000],
    ['1:05', 65_000],
    [' 1:05 ', 65_000],
    ['01:05.25', 65_250],
    ['1:05,250', 65_250],
    ['1.005', 1005],
    ['90:00', 5_400_000],
    ['1:02:03', 3_723_000],
    ['25:01:01.007', 90_061_007],
  ])('"%s" is %i ms', (text, expectedMs) => {
    expect(parseTimestamp(text)).toBe(expectedMs);
  });

  test.each([
    '',
    'soon',
    '-5',
    '1e3',
    '0x10',
    '1:60',
    '1:5',
    '1:',
    ':05',
    '1:02:03:04',
    '1.2345',
    '1 05',
  ])('"%s" is refused', text => {
    expect(parseTimestamp(text)).toBeNull();
  });

  test('is the position that was formatted', () => {
    fc.assert(
      fc.property(fc.nat(400_000_000), positionMs => {
        expect(parseTimestamp(formatPreciseTimestamp(positionMs))).toBe(positionMs);
      }),
      { seed: 1 },
    );
  });
});
