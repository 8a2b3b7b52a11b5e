import { strToU8, unzipSync, zipSync } from 'fflate';
import {
  deleteBookmark,
  finalizeBookmarkDeletion,
} from '../../../src/features/bookmarks/deletionThunks';
import { selectBookmarks } from '../../../src/features/bookmarks/slice';
import { selectSettings } from '../../../src/features/settings/slice';
import { createBackupBytes, readLibraryContents, restoreBytes } from '../../../test/backupActions';
import { createAudioFileFixture, createBookmarkFixture } from '../../../test/factories';
import { CANNED_TRANSCRIPT, TRANSCRIPTION_DELAY_MS } from '../../../test/fakes/FakeTranscriber';
import { advanceTime, launchWithLibrary } from '../../../test/launchApp';
import {
  AUDIO_FILE,
  BOOKMARK,
  createMemo,
  getShownMemos,
  launchWithMemos,
  listMemoPaths,
  readStoredMemos,
} from '../../../test/memoActions';
import { createInboxFile } from '../../../test/receivedFiles';
import { readStoredLibrary } from '../../../test/storedLibrary';

const memo = createMemo();
const library = { audioFiles: [AUDIO_FILE], bookmarks: [BOOKMARK], memos: [memo] };
const NO_COUNTS = { audioFileCount: 0, bookmarkCount: 0, memoCount: 0 };

test('adds what is missing by id, and deletes nothing', async () => {
  const otherFile = createAudioFileFixture({ title: 'Talk' });
  const otherBookmark = createBookmarkFixture(AUDIO_FILE, { startMs: 90_000 });
  const app = await launchWithLibrary({
    audioFiles: [AUDIO_FILE, otherFile],
    bookmarks: [otherBookmark],
  });

  const task = await restoreBytes(app, await createBackupBytes(library));

  expect(task).toEqual({
    status: 'restored',
    counts: { audioFileCount: 0, bookmarkCount: 1, memoCount: 1 },
  });
  expect(await readStoredLibrary(app)).toMatchObject({
    audioFiles: expect.arrayContaining([AUDIO_FILE, otherFile]),
    bookmarks: [BOOKMARK, otherBookmark],
    memos: [memo],
  });
});

test('changes nothing when repeated', async () => {
  const archiveBytes = await createBackupBytes({ ...library, settings: { skipBackSec: 5 } });
  const app = await launchWithLibrary();
  await restoreBytes(app, archiveBytes);
  const expectedContents = await readLibraryContents(app);

  const task = await restoreBytes(app, archiveBytes);

  expect(task).toEqual({ status: 'restored', counts: NO_COUNTS });
  expect(await readLibraryContents(app)).toEqual(expectedContents);
});

test.each([
  ['2026-02-01T00:00:00.001Z', 'On the phone'],
  ['2026-02-01T00:00:00.000Z', 'On the phone'],
  ['2026-01-31T23:59:59.999Z', 'In the backup'],
])('a bookmark edited on the phone at %s gets the title "%s"', async (updatedAt, title) => {
  const backedUp = { ...BOOKMARK, title: 'In the backup', updatedAt: '2026-02-01T00:00:00.000Z' };
  const archiveBytes = await createBackupBytes({ ...library, bookmarks: [backedUp] });
  const app = await launchWithLibrary({
    ...library,
    bookmarks: [{ ...BOOKMARK, title: 'On the phone', updatedAt }],
  });

  await restoreBytes(app, archiveBytes);

  expect((await readStoredLibrary(app)).bookmarks).toMatchObject([{ title }]);
  expect(await readStoredMemos(app)).toEqual([memo]);
});

test("keeps a file's title and position", async () => {
  const renamedFile = { ...AUDIO_FILE, title: 'Renamed', lastPositionMs: 42_000 };
  const app = await launchWithLibrary({ audioFiles: [renamedFile] });

  await restoreBytes(app, await createBackupBytes(library));

  expect((await readStoredLibrary(app)).audioFiles).toEqual([renamedFile]);
});

test('applies only the settings that were not changed on the phone', async () => {
  const archiveBytes = await createBackupBytes({ settings: { skipBackSec: 5, defaultSpeed: 2 } });
  const app = await launchWithLibrary({ settings: { skipBackSec: 60 } });

  await restoreBytes(app, archiveBytes);

  expect(selectSettings(app.getState())).toMatchObject({ skipBackSec: 60, defaultSpeed: 2 });
});

test('restores and counts audio that has gone missing', async () => {
  const app = await launchWithLibrary(library);
  const expectedContents = await readLibraryContents(app);
  await app.fileStorage.deletePath(`/storage/${AUDIO_FILE.fileUri}`);

  const task = await restoreBytes(app, await createBackupBytes(library));

  expect(task).toEqual({ status: 'restored', counts: { ...NO_COUNTS, audioFileCount: 1 } });
  expect(await readLibraryContents(app)).toEqual(expectedContents);
});

test("shows the open file's restored bookmarks and memos", async () => {
  const laterBookmark = createBookmarkFixture(AUDIO_FILE, { startMs: 90_000 });
  const archiveBytes = await createBackupBytes({
    ...library,
    bookmarks: [BOOKMARK, laterBookmark],
  });
  const app = await launchWithMemos();

  await restoreBytes(app, archiveBytes);

  expect(selectBookmarks(app.getState())).toEqual([BOOKMARK, laterBookmark]);
  expect(getShownMemos(app)).toEqual([memo]);
});

test("keeps a restored memo's file when its bookmark's undo period ends", async () => {
  const app = await launchWithMemos(memo);
  await app.dispatch(deleteBookmark(BOOKMARK.id));
  await restoreBytes(app, await createBackupBytes(library));

  await app.dispatch(finalizeBookmarkDeletion());

  expect(listMemoPaths(app)).toEqual([`/storage/${memo.fileUri}`]);
});

describe('transcripts', () => {
  test('a memo that was running during the backup is transcribed', async () => {
    const archiveBytes = await createBackupBytes({
      ...library,
      memos: [createMemo({ transcriptState: 'running' })],
    });
    const app = await launchWithLibrary();

    await restoreBytes(app, archiveBytes);
    await advanceTime(TRANSCRIPTION_DELAY_MS);

    expect(await readStoredMemos(app)).toMatchObject([{ transcript: CANNED_TRANSCRIPT }]);
  });

  test("a memo that the phone could not transcribe takes the backup's transcript", async () => {
    const app = await launchWithMemos(
      createMemo({
        id: memo.id,
        transcriptState: 'unavailable',
        transcriptError: 'unsupportedDevice',
      }),
    );

    await restoreBytes(app, await createBackupBytes(library));

    expect(await readStoredMemos(app)).toEqual([memo]);
  });

  test("the phone's own transcript is kept", async () => {
    const app = await launchWithMemos({ ...memo, transcript: 'On the phone' });

    await restoreBytes(app, await createBackupBytes(library));

    expect(await readStoredMemos(app)).toMatchObject([{ transcript: 'On the phone' }]);
  });
});

test('restores only the library from a backup that was extracted and compressed again', async () => {
  const entries = unzipSync(new Uint8Array(await createBackupBytes(library)));
  const archiveBytes = zipSync({
    __MACOSX: { 'My backup': { '._manifest.json': strToU8('attributes') } },
    'My backup': { ...entries, 'audio/.DS_Store': strToU8('view options') },
  });
  const app = await launchWithLibrary();

  await restoreBytes(app, archiveBytes, createInboxFile);

  expect(await readStoredLibrary(app)).toMatchObject(library);
  expect(app.fileStorage.listFilePaths()).toEqual([
    `/storage/${AUDIO_FILE.fileUri}`,
    `/storage/${memo.fileUri}`,
  ]);
});
