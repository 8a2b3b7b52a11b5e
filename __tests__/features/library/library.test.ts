import { formatLastOpened } from '../../../src/features/library/model';
import { selectLibraryEntries } from '../../../src/features/library/slice';
import { deleteAudioFile, renameAudioFile } from '../../../src/features/library/thunks';
import { selectPendingNotice } from '../../../src/features/notices/slice';
import { openAudioFile } from '../../../src/features/playback/loadThunks';
import { togglePlayback } from '../../../src/features/playback/transportThunks';
import { deleteBookmark } from '../../../src/features/bookmarks/deletionThunks';
import {
  createAudioFileFixture,
  createBookmarkFixture,
  createMemoFixture,
} from '../../../test/factories';
import { failWrites } from '../../../test/faultInjection';
import { launchWithLibrary, relaunchApp, type TestApp } from '../../../test/launchApp';
import { readStoredLibrary } from '../../../test/storedLibrary';

const interview = createAudioFileFixture({ importedAt: '2026-01-02T00:00:00.000Z' });
const lecture = createAudioFileFixture({
  title: 'Lecture',
  importedAt: '2026-01-01T00:00:00.000Z',
});
const interviewBookmark = createBookmarkFixture(interview);
const lectureBookmark = createBookmarkFixture(lecture);
const lectureMemo = createMemoFixture(lectureBookmark);
const LIBRARY = {
  audioFiles: [interview, lecture],
  bookmarks: [interviewBookmark, createBookmarkFixture(interview), lectureBookmark],
  memos: [createMemoFixture(interviewBookmark), lectureMemo],
};

function listTitles(app: TestApp) {
  return selectLibraryEntries(app.getState()).map(entry => entry.audioFile.title);
}

function listBookmarkCounts(app: TestApp) {
  return selectLibraryEntries(app.getState()).map(entry => entry.bookmarkCount);
}

async function launchPlayingInterview() {
  const app = await launchWithLibrary(LIBRARY);
  await app.dispatch(openAudioFile(interview.id));
  await app.dispatch(togglePlayback());
  return app;
}

async function launchWithFailingWrites() {
  const app = await launchWithLibrary(LIBRARY);
  failWrites(app);
  return app;
}

describe('the order', () => {
  test('is by last opening, or by import for a file that was never opened', async () => {
    const app = await launchWithLibrary({
      audioFiles: [
        createAudioFileFixture({ title: 'Second', importedAt: '2026-02-02T00:00:00.000Z' }),
        createAudioFileFixture({ title: 'First', lastOpenedAt: '2026-02-03T00:00:00.000Z' }),
        createAudioFileFixture({ title: 'Third', lastOpenedAt: '2026-02-01T00:00:00.000Z' }),
      ],
    });

    expect(listTitles(app)).toEqual(['First', 'Second', 'Third']);
  });

  test('starts with the file that has just been opened', async () => {
    const app = await launchWithLibrary(LIBRARY);

    await app.dispatch(openAudioFile(lecture.id));

    expect(listTitles(app)).toEqual(['Lecture', 'Interview']);
  });

  test('is kept after a restart', async () => {
    const app = await launchWithLibrary(LIBRARY);
    await app.dispatch(openAudioFile(lecture.id));

    expect(listTitles(await relaunchApp(app))).toEqual(['Lecture', 'Interview']);
  });
});

test('counts the bookmarks of each file', async () => {
  expect(listBookmarkCounts(await launchWithLibrary(LIBRARY))).toEqual([2, 1]);
});

test('does not count a deleted bookmark', async () => {
  const app = await launchPlayingInterview();

  await app.dispatch(deleteBookmark(interviewBookmark.id));

  expect(listBookmarkCounts(app)).toEqual([1, 1]);
});

test.each([
  [null, 'Not opened yet'],
  ['2026-03-10T00:00:00.000Z', 'Opened today'],
  ['2026-03-09T23:59:00.000Z', 'Opened yesterday'],
  ['2026-03-08T23:59:00.000Z', 'Opened 8 Mar'],
  ['2025-12-31T12:00:00.000Z', 'Opened 31 Dec 2025'],
])('describes lastOpenedAt %s as "%s"', (lastOpenedAt, expected) => {
  expect(formatLastOpened(lastOpenedAt, new Date('2026-03-10T12:00:00Z'))).toBe(expected);
});

describe('renaming a file', () => {
  test('is kept after a restart', async () => {
    const app = await launchWithLibrary(LIBRARY);

    await app.dispatch(renameAudioFile(interview.id, `The mayor's "plan"; part 1/2`));

    expect(listTitles(await relaunchApp(app))).toEqual([`The mayor's "plan"; part 1/2`, 'Lecture']);
  });

  test('updates the title on the lock screen', async () => {
    const app = await launchPlayingInterview();

    await app.dispatch(renameAudioFile(interview.id, 'Mayor'));

    expect(app.playback.source?.title).toBe('Mayor');
  });

  test('keeps the title if the write fails', async () => {
    const app = await launchWithFailingWrites();

    await app.dispatch(renameAudioFile(interview.id, 'Mayor'));

    expect(listTitles(app)).toEqual(['Interview', 'Lecture']);
  });
});

describe('deleting a file', () => {
  test('deletes its row, bookmarks and memos, and no others', async () => {
    const app = await launchWithLibrary(LIBRARY);

    await app.dispatch(deleteAudioFile(interview));

    expect(await readStoredLibrary(app)).toMatchObject({
      audioFiles: [lecture],
      bookmarks: [lectureBookmark],
      memos: [lectureMemo],
    });
  });

  test('deletes its audio and memo files, and no others', async () => {
    const app = await launchWithLibrary(LIBRARY);

    await app.dispatch(deleteAudioFile(interview));

    expect(app.fileStorage.listFilePaths()).toEqual([
      `/storage/${lecture.fileUri}`,
      `/storage/${lectureMemo.fileUri}`,
    ]);
  });

  test('stops its playback', async () => {
    const app = await launchPlayingInterview();

    await app.dispatch(deleteAudioFile(interview));

    expect(app.playback).toMatchObject({ isPlaying: false, source: null });
  });

  test('leaves another file playing', async () => {
    const app = await launchPlayingInterview();

    await app.dispatch(deleteAudioFile(lecture));

    expect(app.playback.isPlaying).toBe(true);
  });

  test('keeps the file listed if the write fails', async () => {
    const app = await launchWithFailingWrites();

    await app.dispatch(deleteAudioFile(interview));

    expect(listTitles(app)).toEqual(['Interview', 'Lecture']);
  });
});

test.each([
  [
    "The new title wasn't saved. Free up some storage and try again.",
    renameAudioFile(interview.id, 'Mayor'),
  ],
  ["The file wasn't deleted. Try again.", deleteAudioFile(interview)],
])('reports a failed write as "%s"', async (message, thunk) => {
  const app = await launchWithFailingWrites();

  await app.dispatch(thunk);

  expect(selectPendingNotice(app.getState())).toEqual({ kind: 'error', message });
});
