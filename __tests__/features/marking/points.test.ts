import { selectPendingNotice } from '../../../src/features/notices/slice';
import { seekToPosition } from '../../../src/features/playback/transportThunks';
import { deferResults, failWrites } from '../../../test/faultInjection';
import { advanceTime } from '../../../test/launchApp';
import { INTERVIEW, POINT, RANGE } from '../../../test/player/fixtures';
import {
  launchPlayer,
  listShownBookmarks,
  playToPosition,
  readStoredBookmarks,
  tapBookmark,
} from '../../../test/player/storeActions';

describe('Bookmark', () => {
  test("stores an untitled point at the player's position, rounded to the millisecond", async () => {
    const app = await launchPlayer();
    await playToPosition(app, 65_000);
    app.playback.positionMs = 65_080.6;

    await tapBookmark(app);

    expect(await readStoredBookmarks(app)).toMatchObject([
      { audioFileId: INTERVIEW.id, kind: 'point', startMs: 65_081, endMs: null, title: '' },
    ]);
  });

  test('uses the displayed position when the player cannot be read', async () => {
    const app = await launchPlayer();
    await playToPosition(app, 65_000);
    jest.spyOn(app.playback, 'getPositionMs').mockRejectedValue(new Error('Player is released'));

    await tapBookmark(app);

    expect(await readStoredBookmarks(app)).toMatchObject([{ startMs: 65_000 }]);
  });

  test('lists the point in order before the write completes', async () => {
    const app = await launchPlayer({ bookmarks: [POINT, RANGE] });
    await playToPosition(app, 90_000);
    deferResults(app.database, 'runStatement');

    void tapBookmark(app);
    await advanceTime();

    expect(listShownBookmarks(app).map(({ startMs }) => startMs)).toEqual([
      65_000, 90_000, 120_000,
    ]);
  });

  test('gives haptic feedback', async () => {
    const app = await launchPlayer();

    await tapBookmark(app);

    expect(app.haptics.impactCount).toBe(1);
  });

  test('removes the point and reports its time after a failed write', async () => {
    const app = await launchPlayer();
    await playToPosition(app, 65_000);
    failWrites(app);

    await tapBookmark(app);

    expect(listShownBookmarks(app)).toEqual([]);
    expect(selectPendingNotice(app.getState())).toEqual({
      kind: 'error',
      message: "The bookmark at 01:05 wasn't saved. Free up some storage and mark it again.",
    });
  });

  test('keeps playing by default', async () => {
    const app = await launchPlayer();
    await playToPosition(app, 65_000);

    await tapBookmark(app);

    expect(app.playback.isPlaying).toBe(true);
  });

  test('pauses when pauseOnBookmark is set', async () => {
    const app = await launchPlayer({ settings: { pauseOnBookmark: true } });
    await playToPosition(app, 65_000);

    await tapBookmark(app);

    expect(app.playback.isPlaying).toBe(false);
  });
});

describe('repeated taps', () => {
  test.each([
    { intervalMs: 299, expectedCount: 1 },
    { intervalMs: 300, expectedCount: 2 },
  ])(
    'create $expectedCount when $intervalMs ms apart during playback',
    async ({ intervalMs, expectedCount }) => {
      const app = await launchPlayer();
      await tapBookmark(app);
      await advanceTime(intervalMs);
      await playToPosition(app, intervalMs);

      await tapBookmark(app);

      expect(await readStoredBookmarks(app)).toHaveLength(expectedCount);
    },
  );

  test('create 2 when the app seeks between them', async () => {
    const app = await launchPlayer();
    await tapBookmark(app);
    await app.dispatch(seekToPosition(65_000));

    await tapBookmark(app);

    expect(await readStoredBookmarks(app)).toHaveLength(2);
  });

  test('create 2 when a remote command seeks between them', async () => {
    const app = await launchPlayer();
    await tapBookmark(app);
    await app.playback.pressRemoteSkip('forward');

    await tapBookmark(app);

    expect(await readStoredBookmarks(app)).toHaveLength(2);
  });

  test('create 1 when an earlier seek only completes between them', async () => {
    const app = await launchPlayer();
    const finishSeek = deferResults(app.playback, 'seekToPosition');
    void app.dispatch(seekToPosition(65_000));
    await tapBookmark(app);
    app.playback.emitPlaybackEvent('seeked');
    await finishSeek();

    await tapBookmark(app);

    expect(await readStoredBookmarks(app)).toHaveLength(1);
  });
});

describe('the reaction offset', () => {
  test.each([
    { reactionOffsetSec: 1, positionMs: 65_000, expectedMs: 64_000 },
    { reactionOffsetSec: 5, positionMs: 65_000, expectedMs: 60_000 },
    { reactionOffsetSec: 5, positionMs: 2000, expectedMs: 0 },
  ])(
    'of $reactionOffsetSec s moves a point from $positionMs ms to $expectedMs ms',
    async ({ reactionOffsetSec, positionMs, expectedMs }) => {
      const app = await launchPlayer({ settings: { reactionOffsetSec } });
      await playToPosition(app, positionMs);

      await tapBookmark(app);

      expect(await readStoredBookmarks(app)).toMatchObject([{ startMs: expectedMs }]);
    },
  );

  test('does not apply while paused', async () => {
    const app = await launchPlayer({ settings: { reactionOffsetSec: 5 } });
    await app.dispatch(seekToPosition(65_000));

    await tapBookmark(app);

    expect(await readStoredBookmarks(app)).toMatchObject([{ startMs: 65_000 }]);
  });
});
