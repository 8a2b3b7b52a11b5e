import {
  leaveAudioFile,
  loadPlayer,
  openAudioFile,
} from '../../../src/features/playback/loadThunks';
import {
  previewPosition,
  seekToPosition,
  togglePlayback,
} from '../../../src/features/playback/transportThunks';
import { deferResults, failWrites } from '../../../test/faultInjection';
import { relaunchApp } from '../../../test/launchApp';
import { INTERVIEW, LECTURE } from '../../../test/player/fixtures';
import {
  launchPlayer,
  playToPosition,
  readStoredPositionMs,
} from '../../../test/player/storeActions';

describe('saving the position', () => {
  test.each([
    { rate: 1, positionMs: 4999, expectedMs: 0 },
    { rate: 1, positionMs: 5000, expectedMs: 5000 },
    { rate: 2, positionMs: 9999, expectedMs: 0 },
    { rate: 2, positionMs: 10_000, expectedMs: 10_000 },
    { rate: 0.75, positionMs: 3750, expectedMs: 3750 },
  ])(
    'has stored $expectedMs ms after playing to $positionMs ms at $rate×',
    async ({ rate, positionMs, expectedMs }) => {
      const app = await launchPlayer({ settings: { defaultSpeed: rate } });

      await playToPosition(app, positionMs);

      expect(await readStoredPositionMs(app)).toBe(expectedMs);
    },
  );

  test('saves every 5 s in the background, where no JavaScript timer runs', async () => {
    const app = await launchPlayer();
    app.appLifecycle.changeState('background');

    for (let positionMs = 1000; positionMs <= 12_000; positionMs += 1000) {
      app.playback.playToPosition(positionMs);
      jest.clearAllTimers();
    }

    expect(await readStoredPositionMs(app)).toBe(10_000);
  });

  test('saves on pause', async () => {
    const app = await launchPlayer();
    await playToPosition(app, 1234);

    await app.dispatch(togglePlayback());

    expect(await readStoredPositionMs(app)).toBe(1234);
  });

  test('saves when another file is opened', async () => {
    const app = await launchPlayer();
    await playToPosition(app, 1234);

    await app.dispatch(openAudioFile(LECTURE.id));

    expect(await readStoredPositionMs(app)).toBe(1234);
  });

  test('repeats a failed save when the app goes to the background', async () => {
    const app = await launchPlayer();
    const writeFailure = failWrites(app);
    await app.dispatch(seekToPosition(42_000));
    writeFailure.mockRestore();

    app.appLifecycle.changeState('background');

    expect(await readStoredPositionMs(app)).toBe(42_000);
  });

  test('clamps a position that overshoots the duration', async () => {
    const app = await launchPlayer();

    await playToPosition(app, 600_020);

    expect(await readStoredPositionMs(app)).toBe(600_000);
  });

  test('stores the duration when the player ends slightly before it', async () => {
    const app = await launchPlayer();

    app.playback.emitEvent({ type: 'ended', audioFileId: INTERVIEW.id, positionMs: 599_980 });

    expect(await readStoredPositionMs(app)).toBe(600_000);
  });

  test('ignores a late progress event of the previous file', async () => {
    const app = await launchPlayer();
    await playToPosition(app, 200_000);
    await app.dispatch(openAudioFile(LECTURE.id));

    app.playback.emitEvent({ type: 'progress', audioFileId: INTERVIEW.id, positionMs: 200_100 });

    expect(await readStoredPositionMs(app, INTERVIEW)).toBe(200_000);
    expect(await readStoredPositionMs(app, LECTURE)).toBe(30_000);
  });

  test('resumes paused at the stored position after a restart', async () => {
    const firstLaunch = await launchPlayer();
    await playToPosition(firstLaunch, 42_000);
    const app = await relaunchApp(firstLaunch);

    await app.dispatch(openAudioFile(INTERVIEW.id));

    expect(app.playback).toMatchObject({ positionMs: 42_000, isPlaying: false });
  });
});

describe('the displayed position', () => {
  test('stays at the target while a seek is in progress', async () => {
    const app = await launchPlayer();
    deferResults(app.playback, 'seekToPosition');
    void app.dispatch(seekToPosition(300_000));

    app.playback.emitEvent({ type: 'progress', audioFileId: INTERVIEW.id, positionMs: 100 });

    expect(app.store.positionTracker.getPositionMs()).toBe(300_000);
  });

  test('stays under the finger during a drag', async () => {
    const app = await launchPlayer();
    app.dispatch(previewPosition(300_000));

    await playToPosition(app, 100);

    expect(app.store.positionTracker.getPositionMs()).toBe(300_000);
  });

  test('follows the player after Player is left during a drag', async () => {
    const app = await launchPlayer();
    app.dispatch(previewPosition(300_000));
    await app.dispatch(leaveAudioFile());

    await playToPosition(app, 310_000);

    expect(app.store.positionTracker.getPositionMs()).toBe(310_000);
  });

  test('follows the player after playback fails during a drag and is retried', async () => {
    const app = await launchPlayer();
    app.dispatch(previewPosition(300_000));
    app.playback.failPlayback();
    await app.dispatch(loadPlayer());

    await playToPosition(app, 310_000);

    expect(app.store.positionTracker.getPositionMs()).toBe(310_000);
  });
});
