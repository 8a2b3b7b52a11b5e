import { describeStatus } from '../../transfer-page/src/describeStatus';
import { createRemainingTimeEstimator } from '../../transfer-page/src/remainingTime';

test.each([
  [80_000, null, '40 KB of 80 KB'],
  [956_000_000, 9_000, '478 MB of 956 MB · 9 s left'],
  [5_400_000_000, 3_900_000, '2.7 GB of 5.4 GB · 1 h 5 min left'],
])('describes half of %i bytes with %p ms left', (sizeBytes, remainingMs, expectedText) => {
  const text = describeStatus({ kind: 'uploading', sentFraction: 0.5, remainingMs }, sizeBytes);

  expect(text).toBe(expectedText);
});

test('gives no estimate during the first second', () => {
  const estimateRemainingMs = createRemainingTimeEstimator();
  estimateRemainingMs({ timeMs: 0, sentFraction: 0 });

  expect(estimateRemainingMs({ timeMs: 999, sentFraction: 0.25 })).toBeNull();
});

test('estimates from the rate of the last ten seconds', () => {
  const estimateRemainingMs = createRemainingTimeEstimator();
  estimateRemainingMs({ timeMs: 0, sentFraction: 0 });
  estimateRemainingMs({ timeMs: 60_000, sentFraction: 0.25 });

  expect(estimateRemainingMs({ timeMs: 65_000, sentFraction: 0.5 })).toBe(10_000);
});
