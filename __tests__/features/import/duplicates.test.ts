import { importAudioFile } from '../../../src/features/import/importAudioFile';
import {
  duplicateAnswered,
  selectNextDuplicateQuestion,
  type DuplicateAnswer,
} from '../../../src/features/import/slice';
import { createAudioFileFixture, createBookmarkFixture } from '../../../test/factories';
import { createAudioContent } from '../../../test/fakes/FakeAudioAnalyzer';
import { advanceTime, launchWithLibrary, relaunchApp, type TestApp } from '../../../test/launchApp';
import { createExternalFile } from '../../../test/receivedFiles';
import { readStoredLibrary } from '../../../test/storedLibrary';

const FILE_NAME = 'Caf\u00e9.mp3';
const original = createAudioFileFixture({ title: 'Renamed', originalName: FILE_NAME });
const ORIGINAL_PATH = `/storage/${original.fileUri}`;
const ORIGINAL_CONTENT = createAudioContent(original.durationMs, original.id);
const LIBRARY = {
  audioFiles: [original],
  bookmarks: [1000, 2000, 3000].map(startMs => createBookmarkFixture(original, { startMs })),
};

function startImport(app: TestApp, name = FILE_NAME, content = ORIGINAL_CONTENT) {
  void app.dispatch(importAudioFile(createExternalFile(app, name, content), 'files'));
  return advanceTime();
}

function answerQuestion(app: TestApp, answer: DuplicateAnswer) {
  const audioFileId = selectNextDuplicateQuestion(app.getState())?.audioFileId ?? '';
  app.dispatch(duplicateAnswered({ audioFileId, answer }));
  return advanceTime();
}

async function launchWithQuestion() {
  const app = await launchWithLibrary(LIBRARY);
  await startImport(app);
  return app;
}

test.each([
  ['the same name and size', FILE_NAME],
  ['the same name with a decomposed accent', 'Cafe\u0301.mp3'],
])('asks about a file of %s', async (_description, name) => {
  const app = await launchWithLibrary(LIBRARY);

  await startImport(app, name);

  expect(selectNextDuplicateQuestion(app.getState())?.fileName).toBe('Café.mp3');
});

test.each([
  ['another name', 'Other.mp3', ORIGINAL_CONTENT],
  ['another size', FILE_NAME, createAudioContent(1000)],
])('imports a file of %s without asking', async (_description, name, content) => {
  const app = await launchWithLibrary(LIBRARY);

  await startImport(app, name, content);

  expect((await readStoredLibrary(app)).audioFiles).toHaveLength(2);
});

test('stores only one of two equal files that arrive together before asking', async () => {
  const app = await launchWithLibrary();

  await Promise.all([startImport(app), startImport(app)]);

  expect((await readStoredLibrary(app)).audioFiles).toHaveLength(1);
});

test('Skip keeps the one row and its three bookmarks', async () => {
  const app = await launchWithQuestion();

  await answerQuestion(app, 'skip');

  expect(await readStoredLibrary(app)).toMatchObject(LIBRARY);
});

test('Skip keeps the original audio and no second copy', async () => {
  const app = await launchWithQuestion();

  await answerQuestion(app, 'skip');

  expect(app.fileStorage.listFilePaths()).toEqual([ORIGINAL_PATH]);
  expect(app.fileStorage.readFile(ORIGINAL_PATH)).toEqual(ORIGINAL_CONTENT);
});

test('Keep both adds a row with its own audio', async () => {
  const app = await launchWithQuestion();

  await answerQuestion(app, 'keepBoth');

  expect((await readStoredLibrary(app)).audioFiles).toMatchObject([{ title: 'Café' }, original]);
  expect(app.fileStorage.listFilePaths()).toHaveLength(2);
});

test('applies an answer to only one of two duplicates', async () => {
  const app = await launchWithQuestion();
  await startImport(app);

  await answerQuestion(app, 'keepBoth');

  expect((await readStoredLibrary(app)).audioFiles).toHaveLength(2);
  expect(selectNextDuplicateQuestion(app.getState())?.fileName).toBe('Café.mp3');
});

test('keeps no second copy after a termination during the question', async () => {
  const app = await launchWithQuestion();

  await relaunchApp(app);

  expect(app.fileStorage.listFilePaths()).toEqual([ORIGINAL_PATH]);
});
