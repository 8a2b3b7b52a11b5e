import {
  deleteBookmark,
  undoBookmarkDeletion,
} from '../../../src/features/bookmarks/deletionThunks';
import { moveBookmarkBound } from '../../../src/features/bookmarks/thunks';
import { openAudioFile } from '../../../src/features/playback/loadThunks';
import { loopChanged, selectIsPlaying, selectLoop } from '../../../src/features/playback/slice';
import {
  playBookmark,
  releasePlayedRange,
  seekToPosition,
} from '../../../src/features/playback/transportThunks';
import { deferResults } from '../../../test/faultInjection';
import { LECTURE, POINT, RANGE } from '../../../test/player/fixtures';
import { launchPlayer, playToPosition } from '../../../test/player/storeActions';

describe('looping a range', () => {
  async function launchLooping() {
    const app = await launchPlayer({ bookmarks: [RANGE] });
    await playToPosition(app, 130_000);
    app.dispatch(loopChanged({ bookmarkId: RANGE.id, endAction: 'repeat' }));
    return app;
  }

  test('returns to the start at the end of the range', async () => {
    const app = await launchLooping();

    await playToPosition(app, 150_000);

    expect(app.store.positionTracker.getPositionMs()).toBe(120_000);
  });

  test('continues after a seek inside the range', async () => {
    const app = await launchLooping();

    await app.dispatch(seekToPosition(140_000));

    expect(selectLoop(app.getState())?.endAction).toBe('repeat');
  });

  test('ends after a seek outside the range', async () => {
    const app = await launchLooping();

    await app.dispatch(seekToPosition(150_001));

    expect(selectLoop(app.getState())).toBeNull();
  });

  test('follows a trimmed bound', async () => {
    const app = await launchLooping();

    await app.dispatch(moveBookmarkBound(RANGE.id, 'end', 140_000));

    expect(app.playback.loopRange).toEqual({
      startMs: 120_000,
      endMs: 140_000,
      endAction: 'repeat',
    });
  });

  test('does not restart when the deleted range is restored', async () => {
    const app = await launchLooping();
    await app.dispatch(deleteBookmark(RANGE.id));

    await app.dispatch(undoBookmarkDeletion());

    expect(app.playback.loopRange).toBeNull();
  });

  test('continues when Bookmark Detail is left', async () => {
    const app = await launchLooping();

    app.dispatch(releasePlayedRange());

    expect(app.playback.loopRange?.endAction).toBe('repeat');
  });
});

describe('playing a bookmark', () => {
  test('plays a point from its time, with no end', async () => {
    const app = await launchPlayer({ bookmarks: [POINT] });

    await app.dispatch(playBookmark(POINT));

    expect(app.playback).toMatchObject({ positionMs: 65_000, isPlaying: true, loopRange: null });
  });

  test('pauses at the end of a range', async () => {
    const app = await launchPlayer({ bookmarks: [RANGE] });
    await app.dispatch(playBookmark(RANGE));

    app.playback.playToPosition(150_040);

    expect(selectIsPlaying(app.getState())).toBe(false);
    expect(app.store.positionTracker.getPositionMs()).toBe(150_000);
  });

  test('pauses at the end again when the range is played twice', async () => {
    const app = await launchPlayer({ bookmarks: [RANGE] });
    await app.dispatch(playBookmark(RANGE));
    app.playback.playToPosition(150_000);

    await app.dispatch(playBookmark(RANGE));

    expect(app.playback.loopRange).toEqual({
      startMs: 120_000,
      endMs: 150_000,
      endAction: 'pause',
    });
  });

  test('does not start a file that was opened during the seek', async () => {
    const app = await launchPlayer({ bookmarks: [RANGE] });
    const finishSeek = deferResults(app.playback, 'seekToPosition');
    void app.dispatch(playBookmark(RANGE));
    await app.dispatch(openAudioFile(LECTURE.id));

    await finishSeek();

    expect(app.playback.isPlaying).toBe(false);
  });
});
