import {
  deleteBookmark,
  undoBookmarkDeletion,
} from '../../../src/features/bookmarks/deletionThunks';
import { selectLastDeleted } from '../../../src/features/bookmarks/slice';
import { deleteAudioFile } from '../../../src/features/library/thunks';
import { selectPendingNotice } from '../../../src/features/notices/slice';
import { leaveAudioFile, openAudioFile } from '../../../src/features/playback/loadThunks';
import { createMemoFixture } from '../../../test/factories';
import { deferResults, failWrites } from '../../../test/faultInjection';
import { advanceTime, relaunchApp, type TestApp } from '../../../test/launchApp';
import { INTERVIEW, LECTURE, POINT, RANGE } from '../../../test/player/fixtures';
import {
  launchPlayer,
  listShownBookmarks,
  readStoredBookmarks,
} from '../../../test/player/storeActions';
import { readStoredLibrary } from '../../../test/storedLibrary';

const MEMO = createMemoFixture(POINT);

function launchWithMemo() {
  return launchPlayer({ bookmarks: [POINT, RANGE], memos: [MEMO] });
}

async function launchInUndoPeriod() {
  const app = await launchWithMemo();
  await app.dispatch(deleteBookmark(POINT.id));
  return app;
}

function countMemoFiles({ fileStorage }: TestApp) {
  return fileStorage.listFilePaths('/storage/media/memos').length;
}

describe('deleting a bookmark', () => {
  test('deletes its row and its memo rows at once', async () => {
    const app = await launchWithMemo();

    await app.dispatch(deleteBookmark(POINT.id));

    expect(await readStoredLibrary(app)).toMatchObject({ bookmarks: [RANGE], memos: [] });
  });

  test('keeps it and reports a failed write', async () => {
    const app = await launchWithMemo();
    failWrites(app);

    await app.dispatch(deleteBookmark(POINT.id));

    expect(listShownBookmarks(app)).toEqual([POINT, RANGE]);
    expect(selectPendingNotice(app.getState())?.message).toBe(
      "The bookmark wasn't deleted. Try again.",
    );
  });

  test('keeps its memos restorable after a double tap', async () => {
    const app = await launchWithMemo();

    await Promise.all([
      app.dispatch(deleteBookmark(POINT.id)),
      app.dispatch(deleteBookmark(POINT.id)),
    ]);

    expect(selectLastDeleted(app.getState())).toEqual({ bookmark: POINT, memos: [MEMO] });
  });
});

describe('Undo', () => {
  test('restores the bookmark, its memo and the memo file', async () => {
    const app = await launchInUndoPeriod();
    await advanceTime(14_999);

    await app.dispatch(undoBookmarkDeletion());

    expect(await readStoredLibrary(app)).toMatchObject({
      bookmarks: [POINT, RANGE],
      memos: [MEMO],
    });
    expect(countMemoFiles(app)).toBe(1);
  });

  test('keeps the memo file when the undo period ends during the write', async () => {
    const app = await launchInUndoPeriod();
    const finishWrite = deferResults(app.database, 'runStatement');
    void app.dispatch(undoBookmarkDeletion());

    await advanceTime(15_000);
    await finishWrite();

    expect(countMemoFiles(app)).toBe(1);
  });

  test('can be repeated after a failed write', async () => {
    const app = await launchInUndoPeriod();
    const writeFailure = failWrites(app);
    await app.dispatch(undoBookmarkDeletion());
    writeFailure.mockRestore();

    await app.dispatch(undoBookmarkDeletion());

    expect(await readStoredBookmarks(app)).toEqual([POINT, RANGE]);
  });

  test('has a full period for a second deletion', async () => {
    const app = await launchInUndoPeriod();
    await advanceTime(10_000);
    await app.dispatch(deleteBookmark(RANGE.id));
    await advanceTime(10_000);

    await app.dispatch(undoBookmarkDeletion());

    expect(await readStoredBookmarks(app)).toEqual([RANGE]);
  });
});

test.each<[string, (app: TestApp) => Promise<unknown>]>([
  ['15 s pass', () => advanceTime(15_000)],
  ['Player is left', app => app.dispatch(leaveAudioFile())],
  ['another file is opened', app => app.dispatch(openAudioFile(LECTURE.id))],
  ['another bookmark is deleted', app => app.dispatch(deleteBookmark(RANGE.id))],
  ['the audio file is deleted', app => app.dispatch(deleteAudioFile(INTERVIEW))],
  ['the app is terminated and restarted', relaunchApp],
])('leaves no memo file when, in the undo period, %s', async (_name, endUndoPeriod) => {
  const app = await launchInUndoPeriod();

  await endUndoPeriod(app);

  expect(countMemoFiles(app)).toBe(0);
});
