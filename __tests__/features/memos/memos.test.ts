import { selectMemoPlayback } from '../../../src/features/memos/slice';
import { deleteMemo, playMemo, stopMemo } from '../../../src/features/memos/thunks';
import { selectPendingNotice } from '../../../src/features/notices/slice';
import { failWrites } from '../../../test/faultInjection';
import {
  createMemo,
  getShownMemos,
  launchWithMemos,
  listMemoPaths,
  readStoredMemos,
} from '../../../test/memoActions';

const firstMemo = createMemo();
const secondMemo = createMemo();
const firstPath = `/storage/${firstMemo.fileUri}`;
const secondPath = `/storage/${secondMemo.fileUri}`;

async function launchPlayingFirstMemo() {
  const app = await launchWithMemos(firstMemo, secondMemo);
  await app.dispatch(playMemo(firstMemo));
  return app;
}

describe('playing a memo', () => {
  test('follows its position', async () => {
    const app = await launchPlayingFirstMemo();

    app.memoPlayer.emitEvent({ type: 'progress', positionMs: 1500 });

    expect(selectMemoPlayback(app.getState())).toEqual({ memoId: firstMemo.id, positionMs: 1500 });
  });

  test('clears the position at its end', async () => {
    const app = await launchPlayingFirstMemo();

    app.memoPlayer.emitEvent({ type: 'ended' });

    expect(selectMemoPlayback(app.getState())).toBeNull();
  });

  test('pauses the main audio', async () => {
    const app = await launchWithMemos(firstMemo);
    await app.playback.startPlayback();

    await app.dispatch(playMemo(firstMemo));

    expect(app.playback.isPlaying).toBe(false);
    expect(app.memoPlayer.playingPath).toBe(firstPath);
  });

  test('does not start if the main audio fails to pause', async () => {
    const app = await launchWithMemos(firstMemo);
    await app.playback.startPlayback();
    jest.spyOn(app.playback, 'pausePlayback').mockRejectedValue(new Error('No controller'));

    await app.dispatch(playMemo(firstMemo));

    expect(app.memoPlayer.playingPath).toBeNull();
  });

  test('stops when the main audio starts', async () => {
    const app = await launchPlayingFirstMemo();

    await app.playback.startPlayback();

    expect(app.memoPlayer.playingPath).toBeNull();
  });

  test('stops when the app enters the background', async () => {
    const app = await launchPlayingFirstMemo();

    app.appLifecycle.changeState('background');

    expect(app.memoPlayer.playingPath).toBeNull();
  });

  test('does not start after an immediate Stop', async () => {
    const app = await launchWithMemos(firstMemo);

    await Promise.all([app.dispatch(playMemo(firstMemo)), app.dispatch(stopMemo())]);

    expect(app.memoPlayer.playingPath).toBeNull();
  });

  test("ignores the previous memo's late event", async () => {
    const app = await launchPlayingFirstMemo();
    const emitFirstMemoEvent = app.memoPlayer.emitEvent;
    await app.dispatch(playMemo(secondMemo));

    emitFirstMemoEvent({ type: 'ended' });

    expect(selectMemoPlayback(app.getState())).toEqual({ memoId: secondMemo.id, positionMs: 0 });
  });

  test('reports a player that fails to start', async () => {
    const app = await launchWithMemos(firstMemo);
    jest.spyOn(app.memoPlayer, 'startPlayback').mockRejectedValue(new Error('ENOENT'));

    await app.dispatch(playMemo(firstMemo));

    expect(selectMemoPlayback(app.getState())).toBeNull();
    expect(selectPendingNotice(app.getState())?.message).toBe(
      "This memo couldn't be played. Try again.",
    );
  });
});

describe('deleting a memo', () => {
  test('removes only its own row and file', async () => {
    const app = await launchWithMemos(firstMemo, secondMemo);

    await app.dispatch(deleteMemo(firstMemo));

    expect(getShownMemos(app)).toEqual([secondMemo]);
    expect(await readStoredMemos(app)).toEqual([secondMemo]);
    expect(listMemoPaths(app)).toEqual([secondPath]);
  });

  test('stops its playback', async () => {
    const app = await launchPlayingFirstMemo();

    await app.dispatch(deleteMemo(firstMemo));

    expect(app.memoPlayer.playingPath).toBeNull();
  });

  test('leaves another memo playing', async () => {
    const app = await launchPlayingFirstMemo();

    await app.dispatch(deleteMemo(secondMemo));

    expect(app.memoPlayer.playingPath).toBe(firstPath);
  });

  test('keeps the memo and its file if the row cannot be deleted', async () => {
    const app = await launchWithMemos(firstMemo);
    failWrites(app);

    await app.dispatch(deleteMemo(firstMemo));

    expect(getShownMemos(app)).toEqual([firstMemo]);
    expect(listMemoPaths(app)).toEqual([firstPath]);
    expect(selectPendingNotice(app.getState())?.message).toBe(
      "The memo wasn't deleted. Try again.",
    );
  });
});
