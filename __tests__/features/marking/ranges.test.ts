import type { Settings } from '../../../src/features/settings/model';
import { selectPendingRange } from '../../../src/features/marking/slice';
import { selectPendingNotice } from '../../../src/features/notices/slice';
import { leaveAudioFile, openAudioFile } from '../../../src/features/playback/loadThunks';
import { seekToPosition } from '../../../src/features/playback/transportThunks';
import { deferResults, failWrites } from '../../../test/faultInjection';
import { LECTURE } from '../../../test/player/fixtures';
import {
  launchPlayer,
  playToPosition,
  readStoredBookmarks,
  tapRangeToggle,
} from '../../../test/player/storeActions';

/** Plays to 02:00 and taps Mark In. */
async function launchWithMarkIn(settings: Partial<Settings> = {}) {
  const app = await launchPlayer({ settings });
  await playToPosition(app, 120_000);
  await tapRangeToggle(app);
  return app;
}

test('stores nothing on Mark In', async () => {
  const app = await launchWithMarkIn();

  expect(await readStoredBookmarks(app)).toEqual([]);
});

test('keeps playing on Mark In when pauseOnBookmark is set', async () => {
  const app = await launchWithMarkIn({ pauseOnBookmark: true });

  expect(app.playback.isPlaying).toBe(true);
});

test.each([
  [
    'stores a range when Mark Out follows',
    150_000,
    { kind: 'range', startMs: 120_000, endMs: 150_000 },
  ],
  [
    'swaps the bounds when Mark Out precedes',
    90_000,
    { kind: 'range', startMs: 90_000, endMs: 120_000 },
  ],
  [
    'stores a point when Mark Out equals',
    120_000,
    { kind: 'point', startMs: 120_000, endMs: null },
  ],
])('%s Mark In', async (_name, markOutMs, expectedBounds) => {
  const app = await launchWithMarkIn();
  await app.dispatch(seekToPosition(markOutMs));

  await tapRangeToggle(app);

  expect(await readStoredBookmarks(app)).toMatchObject([expectedBounds]);
});

test('applies the reaction offset to Mark In only', async () => {
  const app = await launchWithMarkIn({ reactionOffsetSec: 3 });
  await playToPosition(app, 150_000);

  await tapRangeToggle(app);

  expect(await readStoredBookmarks(app)).toMatchObject([{ startMs: 117_000, endMs: 150_000 }]);
});

test('keeps the pending range when the write of Mark Out fails', async () => {
  const app = await launchWithMarkIn();
  failWrites(app);

  await tapRangeToggle(app);

  expect(selectPendingRange(app.getState())?.startMs).toBe(120_000);
});

test('keeps a newer Mark In when the write of the previous range fails', async () => {
  const app = await launchWithMarkIn();
  await playToPosition(app, 150_000);
  failWrites(app);
  const finishWrite = deferResults(app.database, 'runStatement');
  void tapRangeToggle(app);
  await playToPosition(app, 151_000);
  await tapRangeToggle(app);

  await finishWrite();

  expect(selectPendingRange(app.getState())?.startMs).toBe(151_000);
});

test.each([
  ['Player is left', leaveAudioFile()],
  ['another file is opened', openAudioFile(LECTURE.id)],
])('discards the pending range with a notice when %s', async (_name, thunk) => {
  const app = await launchWithMarkIn();

  await app.dispatch(thunk);

  expect(selectPendingRange(app.getState())).toBeNull();
  expect(selectPendingNotice(app.getState())?.message).toBe(
    'Unfinished range from 02:00 discarded',
  );
});

test('posts no notice when Player is left without a pending range', async () => {
  const app = await launchWithMarkIn();
  await tapRangeToggle(app);

  await app.dispatch(leaveAudioFile());

  expect(selectPendingNotice(app.getState())).toBeNull();
});
