import { renameAudioFile } from '../../../src/features/library/thunks';
import { selectPendingRange } from '../../../src/features/marking/slice';
import { openAudioFile } from '../../../src/features/playback/loadThunks';
import { selectIsPlaying } from '../../../src/features/playback/slice';
import { changeSetting } from '../../../src/features/settings/thunks';
import { deferResults, failWrites } from '../../../test/faultInjection';
import { advanceTime, relaunchApp } from '../../../test/launchApp';
import { INTERVIEW, LECTURE } from '../../../test/player/fixtures';
import {
  launchPlayer,
  listShownBookmarks,
  playToPosition,
  readStoredBookmarks,
  readStoredPositionMs,
  tapRangeToggle,
} from '../../../test/player/storeActions';

describe('remote commands', () => {
  test('shows a pause from the lock screen and stores its position', async () => {
    const app = await launchPlayer();
    await playToPosition(app, 1234);
    app.appLifecycle.changeState('background');

    await app.playback.pausePlayback();

    expect(selectIsPlaying(app.getState())).toBe(false);
    expect(await readStoredPositionMs(app)).toBe(1234);
  });

  test.each([
    { direction: 'back', expectedMs: 45_000 },
    { direction: 'forward', expectedMs: 90_000 },
  ] as const)(
    'stores $expectedMs ms after the default skip $direction from 01:00',
    async ({ direction, expectedMs }) => {
      const app = await launchPlayer();
      await playToPosition(app, 60_000);

      await app.playback.pressRemoteSkip(direction);

      expect(await readStoredPositionMs(app)).toBe(expectedMs);
    },
  );

  test('plays from the stored position when the command arrives during loading', async () => {
    const app = await launchPlayer();
    const finishLoading = deferResults(app.playback, 'loadAudioFile');
    void app.dispatch(openAudioFile(LECTURE.id));

    await app.playback.startPlayback();
    await finishLoading();

    expect(selectIsPlaying(app.getState())).toBe(true);
    expect(app.playback.positionMs).toBe(30_000);
  });

  test('skips forward on a headphone double press by default', async () => {
    const app = await launchPlayer();

    expect(app.playback.nextTrackAction).toBe('skipForward');
  });
});

describe('the media session', () => {
  test('follows a changed skip interval', async () => {
    const app = await launchPlayer({ settings: { skipBackSec: 10 } });

    await app.dispatch(changeSetting('skipForwardSec', 45));

    expect(app.playback).toMatchObject({ skipBackSec: 10, skipForwardSec: 45 });
  });

  test('shows the new title of the open file', async () => {
    const app = await launchPlayer();

    await app.dispatch(renameAudioFile(INTERVIEW.id, 'Episode 42'));

    expect(app.playback.source?.title).toBe('Episode 42');
  });

  test('keeps its title when another file is renamed', async () => {
    const app = await launchPlayer();

    await app.dispatch(renameAudioFile(LECTURE.id, 'Episode 42'));

    expect(app.playback.source?.title).toBe('Interview');
  });
});

describe('a phone call at 00:42, after Mark In at 00:10', () => {
  async function launchInterrupted() {
    const app = await launchPlayer();
    await playToPosition(app, 10_000);
    await tapRangeToggle(app);
    await playToPosition(app, 40_000);
    await playToPosition(app, 42_000);
    await app.playback.pausePlayback();
    await advanceTime();
    return app;
  }

  test('resumes at 00:42 after a restart', async () => {
    const app = await relaunchApp(await launchInterrupted());

    await app.dispatch(openAudioFile(INTERVIEW.id));

    expect(app.playback.positionMs).toBe(42_000);
  });

  test('keeps the pending range', async () => {
    const app = await launchInterrupted();

    app.appLifecycle.changeState('background');

    expect(selectPendingRange(app.getState())?.startMs).toBe(10_000);
  });

  test('does not resume when the app returns to the foreground', async () => {
    const app = await launchInterrupted();
    app.appLifecycle.changeState('background');

    app.appLifecycle.changeState('foreground');
    await advanceTime();

    expect(app.playback.isPlaying).toBe(false);
  });
});

describe('a bookmark from the headphones', () => {
  async function launchLocked(reactionOffsetSec = 0) {
    const app = await launchPlayer({
      settings: { nextTrackAction: 'bookmark', reactionOffsetSec },
    });
    app.appLifecycle.changeState('background');
    await playToPosition(app, 65_000);
    return app;
  }

  test('is stored at the position of the press', async () => {
    const app = await launchLocked();

    app.playback.emitEvent({
      type: 'bookmarkRequested',
      audioFileId: INTERVIEW.id,
      positionMs: 64_200,
    });

    expect(await readStoredBookmarks(app)).toMatchObject([{ kind: 'point', startMs: 64_200 }]);
  });

  test('applies the reaction offset', async () => {
    const app = await launchLocked(2);

    await app.playback.pressNextTrack();

    expect(await readStoredBookmarks(app)).toMatchObject([{ startMs: 63_000 }]);
  });

  test('is stored and confirmed once for two presses within 300 ms', async () => {
    const app = await launchLocked();
    await app.playback.pressNextTrack();
    await advanceTime(299);

    await app.playback.pressNextTrack();

    expect(await readStoredBookmarks(app)).toHaveLength(1);
    expect(app.playback.confirmationSoundCount).toBe(1);
  });

  test('is not confirmed before the write completes', async () => {
    const app = await launchLocked();
    deferResults(app.database, 'runStatement');

    await app.playback.pressNextTrack();
    await advanceTime();

    expect(app.playback.confirmationSoundCount).toBe(0);
  });

  test('is not confirmed after a failed write', async () => {
    const app = await launchLocked();
    failWrites(app);

    await app.playback.pressNextTrack();
    await advanceTime();

    expect(app.playback.confirmationSoundCount).toBe(0);
  });

  test('stays listed when it is made while the list is loading', async () => {
    const app = await launchLocked();
    const opening = app.dispatch(openAudioFile(LECTURE.id));

    await app.playback.pressNextTrack();
    await opening;

    expect(listShownBookmarks(app)).toMatchObject([{ startMs: 30_000 }]);
  });
});
