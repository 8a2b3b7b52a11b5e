import { selectPendingNotice } from '../../../src/features/notices/slice';
import { openAudioFile } from '../../../src/features/playback/loadThunks';
import { selectIsPlaying, selectJumpOriginMs } from '../../../src/features/playback/slice';
import {
  jumpToPosition,
  returnFromJump,
  skipBySeconds,
  togglePlayback,
} from '../../../src/features/playback/transportThunks';
import { LECTURE } from '../../../test/player/fixtures';
import { launchPlayer, playToPosition } from '../../../test/player/storeActions';

describe('playing and seeking', () => {
  test('plays from 0 at the end of the file', async () => {
    const app = await launchPlayer();
    await playToPosition(app, 599_000);
    app.playback.playToEnd();

    await app.dispatch(togglePlayback());

    expect(selectIsPlaying(app.getState())).toBe(true);
    expect(app.store.positionTracker.getPositionMs()).toBe(0);
  });

  test('stays paused and reports it when the player refuses to start', async () => {
    const app = await launchPlayer();
    jest.spyOn(app.playback, 'startPlayback').mockRejectedValue(new Error('Session is inactive'));

    await app.dispatch(togglePlayback());

    expect(selectIsPlaying(app.getState())).toBe(false);
    expect(selectPendingNotice(app.getState())?.message).toBe(
      "The player didn't respond. Try again.",
    );
  });

  test.each([
    { positionMs: 60_000, offsetSec: -15, expectedMs: 45_000 },
    { positionMs: 10_000, offsetSec: -15, expectedMs: 0 },
    { positionMs: 590_000, offsetSec: 30, expectedMs: 600_000 },
  ])(
    'skips $offsetSec s from $positionMs ms to $expectedMs ms',
    async ({ positionMs, offsetSec, expectedMs }) => {
      const app = await launchPlayer();
      await playToPosition(app, positionMs);

      await app.dispatch(skipBySeconds(offsetSec));

      expect(app.playback.positionMs).toBe(expectedMs);
    },
  );

  test('skips in media time at any speed', async () => {
    const app = await launchPlayer({ settings: { defaultSpeed: 2 } });

    await app.dispatch(skipBySeconds(30));

    expect(app.playback.positionMs).toBe(30_000);
  });

  test('adds up two skips that are made before the player answers', async () => {
    const app = await launchPlayer();

    await Promise.all([app.dispatch(skipBySeconds(30)), app.dispatch(skipBySeconds(30))]);

    expect(app.playback.positionMs).toBe(60_000);
  });
});

describe('jumping', () => {
  test('returns to the position before the jump', async () => {
    const app = await launchPlayer();
    await playToPosition(app, 42_000);
    await app.dispatch(jumpToPosition(300_000));

    await app.dispatch(returnFromJump());

    expect(app.playback.positionMs).toBe(42_000);
    expect(selectJumpOriginMs(app.getState())).toBeNull();
  });

  test('keeps the origin after a double tap on a bookmark', async () => {
    const app = await launchPlayer();
    await playToPosition(app, 42_000);
    await app.dispatch(jumpToPosition(300_000));
    await playToPosition(app, 300_200);

    await app.dispatch(jumpToPosition(300_000));

    expect(selectJumpOriginMs(app.getState())).toBe(42_000);
  });

  test('records no origin in an unplayable file', async () => {
    const app = await launchPlayer();
    app.playback.failPlayback();

    await app.dispatch(jumpToPosition(300_000));

    expect(selectJumpOriginMs(app.getState())).toBeNull();
  });

  test('clears the origin when another file is opened', async () => {
    const app = await launchPlayer();
    await app.dispatch(jumpToPosition(300_000));

    await app.dispatch(openAudioFile(LECTURE.id));

    expect(selectJumpOriginMs(app.getState())).toBeNull();
  });
});
