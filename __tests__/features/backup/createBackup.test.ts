import { unzipSync } from 'fflate';
import { createBackup, saveBackup } from '../../../src/features/backup/backupThunks';
import { deleteBookmark } from '../../../src/features/bookmarks/deletionThunks';
import { editBookmark } from '../../../src/features/bookmarks/thunks';
import { selectPendingNotice } from '../../../src/features/notices/slice';
import { RESERVED_BYTES } from '../../../src/features/storage/freeSpace';
import { backUpApp, readManifest, takeBackupTask } from '../../../test/backupActions';
import { deferResults, failNextWrite, failWrites } from '../../../test/faultInjection';
import { advanceTime, type TestApp } from '../../../test/launchApp';
import { AUDIO_FILE, BOOKMARK, createMemo, launchWithMemos } from '../../../test/memoActions';

const memo = createMemo();
const audioEntryPath = `audio/${AUDIO_FILE.id}.mp3`;
const memoEntryPath = `memos/${memo.id}.m4a`;

async function readNewBackup(app: TestApp) {
  return app.fileStorage.readFile((await backUpApp(app)).path);
}

describe('the archive', () => {
  test('holds the audio, the memos and the manifest', async () => {
    const app = await launchWithMemos(memo);

    const archiveBytes = await readNewBackup(app);

    expect(Object.keys(unzipSync(archiveBytes))).toEqual([
      audioEntryPath,
      memoEntryPath,
      'manifest.json',
    ]);
    expect(readManifest(archiveBytes)).toMatchObject({
      format: 'hearmark-backup',
      version: 1,
      bookmarks: [BOOKMARK],
      memos: [memo],
    });
  });

  test('is named after the time', async () => {
    const app = await launchWithMemos(memo);
    jest.setSystemTime(new Date('2026-04-02T08:05:00Z'));

    const archive = await backUpApp(app);

    expect(archive.path).toBe('/cache/exports/backup/Hearmark backup 2026-04-02 08.05.zip');
  });

  test('replaces the previous one', async () => {
    const app = await launchWithMemos(memo);
    await backUpApp(app);
    await advanceTime(60_000);

    const archive = await backUpApp(app);

    expect(app.fileStorage.listFilePaths('/cache')).toEqual([archive.path]);
  });

  test('omits the memo file of a bookmark that was just deleted', async () => {
    const app = await launchWithMemos(memo);
    await app.dispatch(deleteBookmark(BOOKMARK.id));

    const archiveBytes = await readNewBackup(app);

    expect(Object.keys(unzipSync(archiveBytes))).toEqual([audioEntryPath, 'manifest.json']);
  });

  test('includes an edit whose first save failed', async () => {
    const app = await launchWithMemos(memo);
    failNextWrite(app);
    await app.dispatch(editBookmark(BOOKMARK.id, { title: 'Edited' }));

    const archiveBytes = await readNewBackup(app);

    expect(readManifest(archiveBytes).bookmarks).toMatchObject([{ title: 'Edited' }]);
  });

  test('includes the bookmarks of a file whose audio is missing', async () => {
    const app = await launchWithMemos();
    await app.fileStorage.deletePath(`/storage/${AUDIO_FILE.fileUri}`);

    const archiveBytes = await readNewBackup(app);

    expect(readManifest(archiveBytes)).toMatchObject({ bookmarks: [BOOKMARK], mediaFiles: [] });
  });
});

describe('backing up', () => {
  test('keeps the screen on until it ends', async () => {
    const app = await launchWithMemos();
    jest.spyOn(app.archiver, 'createArchive').mockReturnValue(new Promise(() => {}));

    void app.dispatch(createBackup());
    await advanceTime();

    expect(app.keepAwake.isScreenKeptOn).toBe(true);
  });

  test('writes one archive after a double tap', async () => {
    const app = await launchWithMemos();
    const createArchive = jest.spyOn(app.archiver, 'createArchive');

    await Promise.all([app.dispatch(createBackup()), app.dispatch(createBackup())]);

    expect(createArchive).toHaveBeenCalledTimes(1);
  });

  test('fails instead of omitting an edit that still cannot be saved', async () => {
    const app = await launchWithMemos();
    failWrites(app);
    await app.dispatch(editBookmark(BOOKMARK.id, { title: 'Edited' }));

    await app.dispatch(createBackup());

    expect(takeBackupTask(app)).toEqual({ status: 'backupFailed', reason: 'storageError' });
  });

  test('is refused before writing if one byte of free space is lacking', async () => {
    const app = await launchWithMemos();
    app.fileStorage.freeBytes = RESERVED_BYTES + AUDIO_FILE.sizeBytes - 1;
    const createArchive = jest.spyOn(app.archiver, 'createArchive');

    await app.dispatch(createBackup());

    expect(takeBackupTask(app)).toEqual({ status: 'backupFailed', reason: 'lowStorage' });
    expect(createArchive).not.toHaveBeenCalled();
  });

  test.each([
    ['audio', audioEntryPath],
    ['memo', memoEntryPath],
    ['manifest', 'manifest.json'],
  ])('fails and deletes the archive if the %s entry is short', async (_kind, entryPath) => {
    const app = await launchWithMemos(memo);
    const listEntries = app.archiver.listEntries.bind(app.archiver);
    jest
      .spyOn(app.archiver, 'listEntries')
      .mockImplementation(async archivePath =>
        (await listEntries(archivePath)).map(entry =>
          entry.path === entryPath ? { ...entry, sizeBytes: 1 } : entry,
        ),
      );

    await app.dispatch(createBackup());

    expect(takeBackupTask(app)).toEqual({ status: 'backupFailed', reason: 'storageError' });
    expect(app.fileStorage.listFilePaths('/cache')).toEqual([]);
  });
});

describe('saving', () => {
  test('keeps the screen on during the copy', async () => {
    const app = await launchWithMemos();
    const archive = await backUpApp(app);
    deferResults(app.documentPicker, 'saveFileCopy');

    void app.dispatch(saveBackup(archive));

    expect(app.keepAwake.isScreenKeptOn).toBe(true);
  });

  test('lets the screen lock afterwards', async () => {
    const app = await launchWithMemos();
    const archive = await backUpApp(app);

    await app.dispatch(saveBackup(archive));

    expect(app.keepAwake.isScreenKeptOn).toBe(false);
  });

  test("deletes the app's own copy afterwards", async () => {
    const app = await launchWithMemos();
    const archive = await backUpApp(app);

    await app.dispatch(saveBackup(archive));

    expect(app.documentPicker.savedPaths).toEqual([archive.path]);
    expect(app.fileStorage.listFilePaths('/cache')).toEqual([]);
  });

  test('offers the backup again if the picker is cancelled', async () => {
    const app = await launchWithMemos();
    const archive = await backUpApp(app);
    jest.spyOn(app.documentPicker, 'saveFileCopy').mockResolvedValue(false);

    await app.dispatch(saveBackup(archive));

    expect(takeBackupTask(app)).toEqual({ status: 'backupReady', archive });
    expect(app.fileStorage.listFilePaths('/cache')).toEqual([archive.path]);
  });

  test('reports a failed copy and offers the backup again', async () => {
    const app = await launchWithMemos();
    const archive = await backUpApp(app);
    jest.spyOn(app.documentPicker, 'saveFileCopy').mockRejectedValue(new Error('ENOSPC'));

    await app.dispatch(saveBackup(archive));

    expect(selectPendingNotice(app.getState())?.message).toMatch(/^The backup wasn't saved/);
    expect(takeBackupTask(app)).toEqual({ status: 'backupReady', archive });
    expect(app.fileStorage.listFilePaths('/cache')).toEqual([archive.path]);
  });
});
