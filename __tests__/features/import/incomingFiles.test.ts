import { selectImportSummary } from '../../../src/features/import/slice';
import { startApp } from '../../../src/features/lifecycle/thunks';
import { selectPendingNotice } from '../../../src/features/notices/slice';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { createAudioContent } from '../../../test/fakes/FakeAudioAnalyzer';
import { advanceTime, createPhone, launchApp, launchWithLibrary } from '../../../test/launchApp';
import { createExternalFile, createInboxFile } from '../../../test/receivedFiles';
import { readStoredLibrary } from '../../../test/storedLibrary';

async function listStoredTitles(services: FakeServices) {
  return (await readStoredLibrary(services)).audioFiles.map(audioFile => audioFile.title).sort();
}

describe.each([
  ['a content URI', createExternalFile],
  ['an inbox copy', createInboxFile],
])('a file shared as %s', (_name, createFile) => {
  test('is imported once when the app was closed', async () => {
    const phone = await createPhone();
    phone.incomingFiles.shareFiles(createFile(phone, 'Talk.mp3'));

    await launchApp(phone);

    expect((await readStoredLibrary(phone)).audioFiles).toMatchObject([
      { title: 'Talk', source: 'share' },
    ]);
  });

  test('is imported once when the app is running in the background', async () => {
    const app = await launchWithLibrary();
    app.appLifecycle.changeState('background');

    app.incomingFiles.shareFiles(createFile(app, 'Talk.mp3'));
    await advanceTime();

    expect((await readStoredLibrary(app)).audioFiles).toMatchObject([
      { title: 'Talk', source: 'share' },
    ]);
  });

  test('leaves one copy when the event is repeated', async () => {
    const app = await launchWithLibrary();

    app.incomingFiles.shareFiles(createFile(app, 'Talk.mp3'));
    app.incomingFiles.emitEvent();
    await advanceTime();

    expect(app.fileStorage.listFilePaths()).toEqual([expect.stringContaining('/media/audio/')]);
  });

  test('is imported by the retry after a failed start', async () => {
    const phone = await createPhone();
    jest.spyOn(phone.database, 'openConnection').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    const app = await launchApp(phone);
    app.incomingFiles.shareFiles(createFile(app, 'Talk.mp3'));
    await advanceTime();

    await app.dispatch(startApp());

    expect(await listStoredTitles(app)).toEqual(['Talk']);
  });
});

test('imports every file of two overlapping shares', async () => {
  const app = await launchWithLibrary();

  app.incomingFiles.shareFiles(createInboxFile(app, 'A.mp3'), createInboxFile(app, 'B.mp3'));
  app.incomingFiles.shareFiles(createInboxFile(app, 'C.mp3'));
  await advanceTime();

  expect(await listStoredTitles(app)).toEqual(['A', 'B', 'C']);
});

test('does not copy a file before start-up has finished', async () => {
  const phone = await createPhone();
  jest.spyOn(phone.database, 'openConnection').mockReturnValue(new Promise(() => {}));
  await launchApp(phone);

  phone.incomingFiles.shareFiles(createExternalFile(phone, 'Talk.mp3'));
  await advanceTime();

  expect(phone.fileStorage.listFilePaths()).toEqual([]);
});

test.each([
  ['a playable', createAudioContent(1000)],
  ['an unplayable', 'Shopping list'],
])("neither moves nor deletes the sender's original of %s file", async (_name, content) => {
  const app = await launchWithLibrary();
  const moveFile = jest.spyOn(app.fileStorage, 'moveFile');
  const deletePath = jest.spyOn(app.fileStorage, 'deletePath');

  app.incomingFiles.shareFiles(createExternalFile(app, 'Talk.mp3', content));
  await advanceTime();

  const changedPaths = [...moveFile.mock.calls, ...deletePath.mock.calls].flat();
  expect(changedPaths.filter(path => !path.startsWith('/storage/'))).toEqual([]);
});

test('reports a URI that file storage refuses and imports the other file', async () => {
  const app = await launchWithLibrary();
  jest
    .spyOn(app.fileStorage, 'copyExternalFile')
    .mockRejectedValueOnce(new Error('uri points into private storage'));

  app.incomingFiles.shareFiles(createExternalFile(app, 'A.mp3'), createExternalFile(app, 'B.mp3'));
  await advanceTime();

  expect(selectImportSummary(app.getState())).toEqual({
    importedCount: 1,
    failures: [{ fileName: 'A.mp3', reason: 'copyFailed' }],
  });
});

test('reports a queue that cannot be read', async () => {
  const phone = await createPhone();
  jest.spyOn(phone.incomingFiles, 'takeQueuedFiles').mockRejectedValue(new Error('No context'));

  const app = await launchApp(phone);

  expect(selectPendingNotice(app.getState())?.message).toBe(
    "The shared file didn't arrive. Share it again.",
  );
});

describe('the inbox clean-up at start-up', () => {
  test('deletes a copy that is not queued', async () => {
    const phone = await createPhone();
    phone.fileStorage.addFile('/inbox/Abandoned.mp3', createAudioContent(1000));

    await launchApp(phone);

    expect(phone.fileStorage.listFilePaths()).toEqual([]);
  });

  test('spares a queued copy whose name the file system decomposes', async () => {
    const phone = await createPhone();
    const path = '/inbox/Caf\u00e9.mp3';
    phone.incomingFiles.shareFiles(createInboxFile(phone, 'Caf\u00e9.mp3'));
    jest
      .spyOn(phone.fileStorage, 'listDirectory')
      .mockImplementation(async directory =>
        directory === '/inbox' ? [{ name: 'Cafe\u0301.mp3', path, modifiedAtMs: 0 }] : [],
      );

    await launchApp(phone);

    expect(await listStoredTitles(phone)).toEqual(['Café']);
  });

  test('spares a copy that arrives just after the queue was read', async () => {
    const phone = await createPhone();
    jest.spyOn(phone.incomingFiles, 'takeQueuedFiles').mockImplementationOnce(async () => {
      phone.incomingFiles.shareFiles(createInboxFile(phone, 'Talk.mp3'));
      return [];
    });

    await launchApp(phone);

    expect(await listStoredTitles(phone)).toEqual(['Talk']);
  });
});
