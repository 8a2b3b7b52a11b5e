import {
  leaveAudioFile,
  loadPlayer,
  openAudioFile,
} from '../../../src/features/playback/loadThunks';
import {
  rateChanged,
  selectIsPlaying,
  selectJumpOriginMs,
  selectLoadStatus,
} from '../../../src/features/playback/slice';
import { advanceTime, launchWithLibrary } from '../../../test/launchApp';
import { INTERVIEW, LECTURE, POINT } from '../../../test/player/fixtures';
import {
  launchPlayer,
  listShownBookmarks,
  playToPosition,
} from '../../../test/player/storeActions';

test('opens a file at a requested position', async () => {
  const app = await launchPlayer();

  await app.dispatch(openAudioFile(LECTURE.id, 65_000));

  expect(app.playback.source).toMatchObject({ audioFileId: LECTURE.id, positionMs: 65_000 });
});

test('offers a jump back to the stored position after opening at another one', async () => {
  const app = await launchPlayer();

  await app.dispatch(openAudioFile(LECTURE.id, 65_000));

  expect(selectJumpOriginMs(app.getState())).toBe(30_000);
});

test('offers no jump back after opening at the stored position', async () => {
  const app = await launchPlayer();

  await app.dispatch(openAudioFile(LECTURE.id));

  expect(selectJumpOriginMs(app.getState())).toBeNull();
});

test('keeps playing when Player is left and the same file is opened again', async () => {
  const app = await launchPlayer();
  await playToPosition(app, 1234);
  await app.dispatch(leaveAudioFile());

  await app.dispatch(openAudioFile(INTERVIEW.id));

  expect(app.playback).toMatchObject({ isPlaying: true, positionMs: 1234 });
});

test('opens each file at the default speed', async () => {
  const app = await launchPlayer({ settings: { defaultSpeed: 1.25 } });
  app.dispatch(rateChanged(2));

  await app.dispatch(openAudioFile(LECTURE.id));

  expect(app.playback.rate).toBe(1.25);
});

test('lists only the bookmarks of the last file when two are opened in quick succession', async () => {
  const app = await launchWithLibrary({ audioFiles: [INTERVIEW, LECTURE], bookmarks: [POINT] });

  await Promise.all([INTERVIEW, LECTURE].map(({ id }) => app.dispatch(openAudioFile(id))));

  expect(listShownBookmarks(app)).toEqual([]);
});

test('ignores the late load failure of the previous file', async () => {
  const app = await launchPlayer();
  jest
    .spyOn(app.playback, 'loadAudioFile')
    .mockReturnValueOnce(
      new Promise((_resolve, reject) => setTimeout(reject, 1000, new Error('Decoding failed'))),
    );
  void app.dispatch(openAudioFile(LECTURE.id));
  await app.dispatch(openAudioFile(INTERVIEW.id));

  await advanceTime(1000);

  expect(selectLoadStatus(app.getState())).toBe('ready');
});

test('shows the file as unplayable and paused after a playback error', async () => {
  const app = await launchPlayer();
  await playToPosition(app, 1234);

  app.playback.failPlayback();

  expect(selectLoadStatus(app.getState())).toBe('unplayable');
  expect(selectIsPlaying(app.getState())).toBe(false);
});

test('retries at the position where playback failed', async () => {
  const app = await launchPlayer();
  await playToPosition(app, 1234);
  app.playback.failPlayback();

  await app.dispatch(loadPlayer());

  expect(app.playback.source?.positionMs).toBe(1234);
});
