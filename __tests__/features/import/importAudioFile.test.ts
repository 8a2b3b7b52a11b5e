import { importAudioFile } from '../../../src/features/import/importAudioFile';
import { createTitle } from '../../../src/features/import/model';
import { RESERVED_BYTES } from '../../../src/features/storage/freeSpace';
import type { ReceivedFile } from '../../../src/services/ReceivedFile';
import { createAudioContent } from '../../../test/fakes/FakeAudioAnalyzer';
import { advanceTime, launchWithLibrary, relaunchApp } from '../../../test/launchApp';
import { createExternalFile, createInboxFile } from '../../../test/receivedFiles';
import { readStoredLibrary } from '../../../test/storedLibrary';

/** Imports 13 bytes that hold ten minutes of audio, and resolves to the stored row. */
async function importWithMetadata(metadata: Partial<ReceivedFile>) {
  const app = await launchWithLibrary();
  jest.spyOn(app.secureRandom, 'generateUuid').mockReturnValue('id');
  const file = { ...createExternalFile(app, 'Talk.mp3'), ...metadata };
  await app.dispatch(importAudioFile(file, 'files'));
  return (await readStoredLibrary(app)).audioFiles[0];
}

test('stores every field of an imported file', async () => {
  expect(await importWithMetadata({ name: 'Talk.mp3' })).toEqual({
    id: 'id',
    title: 'Talk',
    fileUri: 'media/audio/id.mp3',
    originalName: 'Talk.mp3',
    mimeType: 'audio/mpeg',
    durationMs: 600_000,
    sizeBytes: 13,
    importedAt: new Date().toISOString(),
    lastOpenedAt: null,
    lastPositionMs: 0,
    source: 'files',
  });
});

test.each([null, '', 'application/octet-stream', 'video/mp4'])(
  'accepts an M4B whose type is %j',
  async mimeType => {
    const audioFile = await importWithMetadata({ name: 'Book.m4b', mimeType });

    expect(audioFile).toMatchObject({ fileUri: 'media/audio/id.m4b', mimeType: 'audio/mp4' });
  },
);

test('imports a file without a name or size under a fallback title and its measured size', async () => {
  const audioFile = await importWithMetadata({ name: null, sizeBytes: null });

  expect(audioFile).toMatchObject({ title: 'Untitled recording', sizeBytes: 13 });
});

test.each([
  ['TAKE 1.WAV', null, 'media/audio/id.wav'],
  ['../100% #1?.mp3', null, 'media/audio/id.mp3'],
  ['Voice note', 'audio/x-m4a', 'media/audio/id.m4a'],
  ['Side A.1/2', null, 'media/audio/id.audio'],
])('stores "%s" of type %s as %s', async (name, mimeType, expectedFileUri) => {
  expect((await importWithMetadata({ name, mimeType }))?.fileUri).toBe(expectedFileUri);
});

test.each([
  ['Talk.MP3', 'Talk'],
  ['Call.3gp', 'Call'],
  ['Ep. 12.final.flac', 'Ep. 12.final'],
  ['Take 2.5', 'Take 2.5'],
  ['Hearing 09.01.2027', 'Hearing 09.01.2027'],
  ['مقابلة 🎧.m4a', 'مقابلة 🎧'],
  ['.mp3', 'Untitled recording'],
])('titles "%s" as "%s"', (fileName, expectedTitle) => {
  expect(createTitle(fileName)).toBe(expectedTitle);
});

describe.each([
  ['a text file named notes.mp3', createExternalFile, 'Shopping list'],
  ['a zero-byte file', createExternalFile, ''],
  ['a text file in the inbox', createInboxFile, 'Shopping list'],
])('%s', (_name, createFile, content) => {
  test('is rejected as unplayable', async () => {
    const app = await launchWithLibrary();
    const file = createFile(app, 'notes.mp3', content);

    const outcome = await app.dispatch(importAudioFile(file, 'files'));

    expect(outcome).toEqual({ status: 'failed', reason: 'unplayable' });
  });

  test('leaves no row and no file', async () => {
    const app = await launchWithLibrary();

    await app.dispatch(importAudioFile(createFile(app, 'notes.mp3', content), 'files'));

    expect((await readStoredLibrary(app)).audioFiles).toEqual([]);
    expect(app.fileStorage.listFilePaths()).toEqual([]);
  });
});

describe('with little storage', () => {
  test.each([
    [13, { status: 'imported' }],
    [12, { status: 'failed', reason: 'lowStorage' }],
  ])('a 13-byte file with %i bytes above the reserve is %j', async (spareBytes, expected) => {
    const app = await launchWithLibrary();
    app.fileStorage.freeBytes = RESERVED_BYTES + spareBytes;
    const file = createExternalFile(app, 'Talk.mp3');

    expect(await app.dispatch(importAudioFile(file, 'files'))).toMatchObject(expected);
  });

  test('imports an inbox copy, which takes no more space', async () => {
    const app = await launchWithLibrary();
    app.fileStorage.freeBytes = 1_000_000;

    const outcome = await app.dispatch(importAudioFile(createInboxFile(app, 'Talk.mp3'), 'share'));

    expect(outcome.status).toBe('imported');
  });

  test('rejects a file of unknown size whose copy uses the reserve', async () => {
    const app = await launchWithLibrary();
    const file = { ...createExternalFile(app, 'Book.m4b'), sizeBytes: null };
    jest.spyOn(app.fileStorage, 'copyExternalFile').mockImplementation(async (_uri, path) => {
      app.fileStorage.addFile(path, createAudioContent(600_000));
      app.fileStorage.freeBytes = RESERVED_BYTES - 1;
    });

    const outcome = await app.dispatch(importAudioFile(file, 'files'));

    expect(outcome).toEqual({ status: 'failed', reason: 'lowStorage' });
  });
});

describe('an incomplete copy', () => {
  async function launchWithPartialCopy(endCopy: () => Promise<void>, freeBytes = 10e9) {
    const app = await launchWithLibrary();
    jest.spyOn(app.fileStorage, 'copyExternalFile').mockImplementation((_uri, path) => {
      app.fileStorage.addFile(path, createAudioContent(1000));
      app.fileStorage.freeBytes = freeBytes;
      return endCopy();
    });
    return { app, file: createExternalFile(app, 'Talk.mp3') };
  }

  function failCopy() {
    return Promise.reject(new Error('Write failed'));
  }

  test.each([
    [0, 'lowStorage'],
    [10e9, 'copyFailed'],
  ])('that fails with %i bytes free is reported as %s', async (freeBytes, reason) => {
    const { app, file } = await launchWithPartialCopy(failCopy, freeBytes);

    const outcome = await app.dispatch(importAudioFile(file, 'files'));

    expect(outcome).toEqual({ status: 'failed', reason });
  });

  test('is deleted when it fails', async () => {
    const { app, file } = await launchWithPartialCopy(failCopy);

    await app.dispatch(importAudioFile(file, 'files'));

    expect(app.fileStorage.listFilePaths()).toEqual([]);
  });

  test('leaves no row and no file after a termination', async () => {
    const { app, file } = await launchWithPartialCopy(() => new Promise(() => {}));
    void app.dispatch(importAudioFile(file, 'files'));
    await advanceTime();

    await relaunchApp(app);

    expect((await readStoredLibrary(app)).audioFiles).toEqual([]);
    expect(app.fileStorage.listFilePaths()).toEqual([]);
  });
});
