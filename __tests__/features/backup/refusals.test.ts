import { strToU8, zipSync } from 'fflate';
import { restorePickedBackup } from '../../../src/features/backup/restoreThunks';
import { RESERVED_BYTES } from '../../../src/features/storage/freeSpace';
import {
  createBackupBytes,
  readLibraryContents,
  readManifest,
  replaceEntry,
  restoreBytes,
  takeBackupTask,
} from '../../../test/backupActions';
import { createAudioFileFixture, createBookmarkFixture } from '../../../test/factories';
import { advanceTime, launchWithLibrary, relaunchApp, type TestApp } from '../../../test/launchApp';
import { AUDIO_FILE, BOOKMARK, createMemo } from '../../../test/memoActions';
import { createInboxFile } from '../../../test/receivedFiles';

const memo = createMemo();
const storedFile = createAudioFileFixture({ title: 'Talk' });
const UNKNOWN_ID = 'ffffffff-ffff-4fff-8fff-ffffffffffff';

let backupBytes: Uint8Array;
let app: TestApp;
let initialState: Awaited<ReturnType<typeof readPhoneState>>;

beforeAll(async () => {
  backupBytes = await createBackupBytes({
    audioFiles: [AUDIO_FILE],
    bookmarks: [BOOKMARK],
    memos: [memo],
  });
});

beforeEach(async () => {
  app = await launchWithLibrary({
    audioFiles: [storedFile],
    bookmarks: [createBookmarkFixture(storedFile)],
  });
  initialState = await readPhoneState();
});

async function readPhoneState() {
  return { library: await readLibraryContents(app), paths: app.fileStorage.listFilePaths() };
}

function changeManifest(changes: object) {
  return replaceEntry(
    backupBytes,
    'manifest.json',
    JSON.stringify({ ...readManifest(backupBytes), ...changes }),
  );
}

test.each<[string, string, () => Uint8Array]>([
  ['a truncated archive', 'damaged', () => backupBytes.subarray(0, backupBytes.length / 2)],
  ['an empty file', 'damaged', () => new Uint8Array()],
  ['a truncated manifest', 'damaged', () => replaceEntry(backupBytes, 'manifest.json', '{"for')],
  [
    'a short audio entry',
    'damaged',
    () => replaceEntry(backupBytes, `audio/${AUDIO_FILE.id}.mp3`, 'AUD'),
  ],
  ['a ZIP export', 'foreign', () => zipSync({ 'bookmarks.csv': strToU8('file,bookmark_id') })],
  [
    "another program's manifest",
    'foreign',
    () => replaceEntry(backupBytes, 'manifest.json', '{"version":1}'),
  ],
  [
    'a later version with other fields',
    'newerVersion',
    () => changeManifest({ version: 2, memos: {} }),
  ],
])('refuses %s as %s and changes nothing', async (_input, reason, createBytes) => {
  const task = await restoreBytes(app, createBytes());

  expect(task).toEqual({ status: 'restoreFailed', reason });
  expect(await readPhoneState()).toEqual(initialState);
});

test.each([
  '../notes.txt',
  'audio/../../notes.txt',
  '..\\notes.txt',
  '/notes.txt',
  'C:\\notes.txt',
])('refuses the entry path %s before extracting', async entryPath => {
  const extractArchive = jest.spyOn(app.archiver, 'extractArchive');

  const task = await restoreBytes(app, replaceEntry(backupBytes, entryPath, 'text'));

  expect(task).toEqual({ status: 'restoreFailed', reason: 'unsafePaths' });
  expect(extractArchive).not.toHaveBeenCalled();
  expect(await readPhoneState()).toEqual(initialState);
});

test.each([
  ['a repeated id', { bookmarks: [BOOKMARK, BOOKMARK] }],
  ['a bookmark of no file', { bookmarks: [{ ...BOOKMARK, audioFileId: UNKNOWN_ID }] }],
  ['a memo of no bookmark', { memos: [{ ...memo, bookmarkId: UNKNOWN_ID }] }],
  ['a media file of no row', { memos: [] }],
  ['a point past the duration', { bookmarks: [{ ...BOOKMARK, startMs: 600_001 }] }],
  ['a range past the duration', { bookmarks: [{ ...BOOKMARK, kind: 'range', endMs: 600_001 }] }],
  ['a range that ends before its start', { bookmarks: [{ ...BOOKMARK, kind: 'range', endMs: 1 }] }],
  ['a point with an end', { bookmarks: [{ ...BOOKMARK, endMs: 70_000 }] }],
  ['a title of 121 characters', { bookmarks: [{ ...BOOKMARK, title: 'a'.repeat(121) }] }],
  ['a position past the duration', { audioFiles: [{ ...AUDIO_FILE, lastPositionMs: 600_001 }] }],
  ['a done memo with no transcript', { memos: [{ ...memo, transcript: null }] }],
  [
    'a failed memo with no error',
    { memos: [{ ...memo, transcriptState: 'failed', transcript: null }] },
  ],
  [
    "a memo that names the phone's audio file",
    { memos: [{ ...memo, fileUri: storedFile.fileUri }], mediaFiles: [] },
  ],
  [
    "a file that names the phone's audio file",
    { audioFiles: [{ ...AUDIO_FILE, fileUri: storedFile.fileUri }], mediaFiles: [] },
  ],
  [
    'a fileUri outside the media directory',
    { memos: [{ ...memo, fileUri: `${memo.fileUri}/../../../database` }], mediaFiles: [] },
  ],
  ['a speed that is not offered', { settings: { defaultSpeed: 3 } }],
])('refuses a manifest with %s as damaged and changes nothing', async (_fault, changes) => {
  const task = await restoreBytes(app, changeManifest(changes));

  expect(task).toEqual({ status: 'restoreFailed', reason: 'damaged' });
  expect(await readPhoneState()).toEqual(initialState);
});

describe('low storage', () => {
  test('refuses before copying unless the archive fits twice', async () => {
    app.fileStorage.freeBytes = RESERVED_BYTES + 2 * backupBytes.length - 1;
    const copyExternalFile = jest.spyOn(app.fileStorage, 'copyExternalFile');

    const task = await restoreBytes(app, backupBytes);

    expect(task).toEqual({ status: 'restoreFailed', reason: 'lowStorage' });
    expect(copyExternalFile).not.toHaveBeenCalled();
  });

  test("refuses the picker's own copy if its contents do not fit", async () => {
    app.fileStorage.freeBytes = RESERVED_BYTES + 1;

    const task = await restoreBytes(app, backupBytes, createInboxFile);

    expect(task).toEqual({ status: 'restoreFailed', reason: 'lowStorage' });
    expect(await readPhoneState()).toEqual(initialState);
  });

  test('is the cause if the disk fills during extraction', async () => {
    jest.spyOn(app.archiver, 'extractArchive').mockImplementation(async () => {
      app.fileStorage.freeBytes = 0;
      throw new Error('failed to write extracted file');
    });

    const task = await restoreBytes(app, backupBytes);

    expect(task).toEqual({ status: 'restoreFailed', reason: 'lowStorage' });
  });
});

describe('a failure part-way', () => {
  test('rolls back the rows and files if the last insert fails', async () => {
    await app.database.executeScript(
      "CREATE TRIGGER fail_insert BEFORE INSERT ON voice_memos BEGIN SELECT RAISE(ABORT, 'I/O'); END",
    );

    const task = await restoreBytes(app, backupBytes);

    expect(task).toEqual({ status: 'restoreFailed', reason: 'storageError' });
    expect(await readPhoneState()).toEqual(initialState);
  });

  test("deletes the picker's copy if it cannot be moved", async () => {
    jest.spyOn(app.fileStorage, 'moveFile').mockRejectedValue(new Error('EIO'));

    await restoreBytes(app, backupBytes, createInboxFile);

    expect(await readPhoneState()).toEqual(initialState);
  });

  test('leaves nothing if the app is terminated before the rows are written', async () => {
    jest.spyOn(app.database, 'executeScript').mockReturnValueOnce(new Promise(() => {}));
    void restoreBytes(app, backupBytes);
    await advanceTime();

    app = await relaunchApp(app);

    expect(await readPhoneState()).toEqual(initialState);
  });
});

test('cancelling the picker starts no restore', async () => {
  await app.dispatch(restorePickedBackup());

  expect(takeBackupTask(app)).toBeNull();
});
