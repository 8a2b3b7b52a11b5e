import { duplicateAnswered, selectNextDuplicateQuestion } from '../../../src/features/import/slice';
import { estimateRemainingMs } from '../../../src/features/transfer/model';
import { startTransfer, stopTransfer } from '../../../src/features/transfer/serverThunks';
import { selectUploads } from '../../../src/features/transfer/slice';
import { createAudioFileFixture } from '../../../test/factories';
import { createAudioContent } from '../../../test/fakes/FakeAudioAnalyzer';
import { advanceTime, launchWithLibrary, type TestApp } from '../../../test/launchApp';
import { readStoredLibrary, type LibraryFixture } from '../../../test/storedLibrary';
import { finishUpload, reportUploadProgress } from '../../../test/transferActions';

const PROBE_DELAY_MS = 1000;

async function launchServer(library?: LibraryFixture) {
  const app = await launchWithLibrary(library);
  await app.dispatch(startTransfer());
  return app;
}

function delayProbe({ audioAnalyzer }: TestApp) {
  jest
    .spyOn(audioAnalyzer, 'probeAudioFile')
    .mockImplementation(
      () =>
        new Promise(resolve =>
          setTimeout(resolve, PROBE_DELAY_MS, { isPlayable: true, durationMs: 600_000 }),
        ),
    );
}

function getResponses({ transferServer }: TestApp) {
  return Object.fromEntries(transferServer.errorMessageByUploadId);
}

describe('a finished upload', () => {
  test('is imported with the source wifi', async () => {
    const app = await launchServer();

    finishUpload(app, '第1章 "Über".M4B');
    await advanceTime();

    expect((await readStoredLibrary(app)).audioFiles).toMatchObject([
      { title: '第1章 "Über"', durationMs: 600_000, source: 'wifi' },
    ]);
  });

  test('is moved, not copied', async () => {
    const app = await launchServer();
    const copyFile = jest.spyOn(app.fileStorage, 'copyFile');

    finishUpload(app, 'Book.m4b');
    await advanceTime();

    expect(copyFile).not.toHaveBeenCalled();
    expect(app.fileStorage.listFilePaths()).toEqual([
      expect.stringMatching(/^\/storage\/media\/audio\/[\da-f-]{36}\.m4b$/),
    ]);
  });

  test.each([
    ['no response before', PROBE_DELAY_MS - 1, 'importing', {}],
    ['a success response after', PROBE_DELAY_MS, 'done', { 'Book.m4b': null }],
  ])('gets %s the probe ends', async (_label, elapsedMs, state, expectedResponses) => {
    const app = await launchServer();
    delayProbe(app);

    finishUpload(app, 'Book.m4b');
    await advanceTime(elapsedMs);

    expect(selectUploads(app.getState())).toMatchObject([{ state }]);
    expect(getResponses(app)).toEqual(expectedResponses);
  });

  test('is refused and deleted if it cannot be played', async () => {
    const app = await launchServer();

    finishUpload(app, 'notes.mp3', 'plain text');
    await advanceTime();

    const message = "This file can't be played";
    expect(selectUploads(app.getState())).toMatchObject([{ state: 'failed', message }]);
    expect(getResponses(app)).toEqual({ 'notes.mp3': message });
    expect(app.fileStorage.listFilePaths()).toEqual([]);
  });

  test('is still imported if the server stops during the probe', async () => {
    const app = await launchServer();
    delayProbe(app);
    finishUpload(app, 'Book.m4b');

    await app.dispatch(stopTransfer());
    await advanceTime(PROBE_DELAY_MS);

    expect((await readStoredLibrary(app)).audioFiles).toMatchObject([{ title: 'Book' }]);
  });
});

describe('a duplicate upload', () => {
  const audioFile = createAudioFileFixture();

  async function uploadDuplicate() {
    const app = await launchServer({ audioFiles: [audioFile] });
    finishUpload(app, 'Interview.mp3', createAudioContent(audioFile.durationMs, audioFile.id));
    await advanceTime();
    return app;
  }

  test('blocks no other upload while its question is open', async () => {
    const app = await uploadDuplicate();

    finishUpload(app, 'Book.m4b');
    await advanceTime();

    expect(getResponses(app)).toEqual({ 'Book.m4b': null });
  });

  test.each([
    ['keepBoth', null, 2],
    ['skip', 'Skipped, already in your library', 1],
  ] as const)('answered with %s gets the response %j', async (answer, errorMessage, fileCount) => {
    const app = await uploadDuplicate();
    const audioFileId = selectNextDuplicateQuestion(app.getState())?.audioFileId ?? '';

    app.dispatch(duplicateAnswered({ audioFileId, answer }));
    await advanceTime();

    expect(getResponses(app)).toEqual({ 'Interview.mp3': errorMessage });
    expect(app.fileStorage.listFilePaths()).toHaveLength(fileCount);
  });
});

test.each([
  ['notAudio', "This isn't an audio file"],
  ['insufficientStorage', 'Not enough storage on this phone'],
  ['interrupted', 'The transfer was interrupted. Send the file again.'],
  ['malformedRequest', "The file didn't arrive whole. Send it again."],
  ['writeFailed', "The file couldn't be saved. Free up some storage and send it again."],
] as const)('the failure %s puts its reason on the row', async (reason, message) => {
  const app = await launchServer();

  app.transferServer.emitEvent({ type: 'uploadFailed', uploadId: '1', name: 'Book.m4b', reason });

  expect(selectUploads(app.getState())).toEqual([
    { uploadId: '1', name: 'Book.m4b', state: 'failed', message },
  ]);
});

test('progress updates a row without reordering the list', async () => {
  const app = await launchServer();
  reportUploadProgress(app, 'First.mp3', 10);
  reportUploadProgress(app, 'Second.mp3', 20);

  reportUploadProgress(app, 'First.mp3', 30);

  expect(selectUploads(app.getState())).toMatchObject([
    { name: 'Second.mp3', bytesReceived: 20 },
    { name: 'First.mp3', bytesReceived: 30 },
  ]);
});

test("starting again clears the previous session's rows", async () => {
  const app = await launchServer();
  reportUploadProgress(app, 'Book.m4b');
  await app.dispatch(stopTransfer());

  await app.dispatch(startTransfer());

  expect(selectUploads(app.getState())).toEqual([]);
});

test.each([
  [25, 10_000, 30_000],
  [25, 999, null],
  [0, 10_000, null],
])('%d of 100 bytes in %d ms gives the estimate %j', (bytesReceived, updatedAtMs, expectedMs) => {
  const upload = { bytesReceived, bytesTotal: 100, startedAtMs: 0, updatedAtMs };

  expect(estimateRemainingMs({ state: 'receiving', ...upload })).toBe(expectedMs);
});
