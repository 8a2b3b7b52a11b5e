import { createRecordingProgress } from '../../src/device/recordingProgress';

test('rounds elapsedMs to a whole millisecond', () => {
  expect(createRecordingProgress(1_023.6, -20).elapsedMs).toBe(1_024);
});

test.each([
  ['keeps a level below full scale', -23.5, -23.5],
  ['clamps a clipped level to full scale', 2.4, 0],
  ['reports a missing level as silence', undefined, -160],
])('%s', (_description, meteringDb, expectedLevelDb) => {
  expect(createRecordingProgress(100, meteringDb).levelDb).toBe(expectedLevelDb);
});
