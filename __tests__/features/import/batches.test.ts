import {
  selectAudioFileIdToOpen,
  selectImportProgress,
  selectImportSummary,
} from '../../../src/features/import/slice';
import { importPickedFiles } from '../../../src/features/import/thunks';
import { selectLibraryEntries } from '../../../src/features/library/slice';
import { selectPendingNotice } from '../../../src/features/notices/slice';
import { launchWithLibrary, type TestApp } from '../../../test/launchApp';
import { createExternalFile } from '../../../test/receivedFiles';

/** A name that ends in `.txt` is unplayable. Resolves to the state after the import. */
async function pickFiles(app: TestApp, names: string[]) {
  app.documentPicker.pickedFiles = names.map(name =>
    createExternalFile(app, name, name.endsWith('.txt') ? 'Shopping list' : undefined),
  );
  await app.dispatch(importPickedFiles());
  return app.getState();
}

test('imports the files after one that fails', async () => {
  const state = await pickFiles(await launchWithLibrary(), ['A.mp3', 'B.txt', 'C.mp3']);

  expect(selectLibraryEntries(state).map(entry => entry.audioFile.title)).toEqual(['C', 'A']);
});

test('adds the failures of a later batch to a summary that is still open', async () => {
  const app = await launchWithLibrary();
  await pickFiles(app, ['A.mp3', 'B.txt']);

  const state = await pickFiles(app, ['C.mp3', 'D.txt']);

  expect(selectImportSummary(state)).toEqual({
    importedCount: 2,
    failures: [
      { fileName: 'B.txt', reason: 'unplayable' },
      { fileName: 'D.txt', reason: 'unplayable' },
    ],
  });
});

test('confirms a batch without failures with a notice', async () => {
  const state = await pickFiles(await launchWithLibrary(), ['A.mp3', 'B.mp3']);

  expect(selectPendingNotice(state)?.message).toBe('2 files added to your library');
});

test.each([[['A.txt']], [['A.mp3', 'B.mp3']], [['A.mp3', 'B.txt']]])(
  'opens no file after picking %j',
  async names => {
    const state = await pickFiles(await launchWithLibrary(), names);

    expect(selectAudioFileIdToOpen(state)).toBeNull();
  },
);

test('ends the progress after a failure', async () => {
  const state = await pickFiles(await launchWithLibrary(), ['A.txt']);

  expect(selectImportProgress(state)).toBeUndefined();
});

test('changes nothing when the picker is cancelled', async () => {
  const app = await launchWithLibrary();
  const previousState = app.getState();

  expect(await pickFiles(app, [])).toEqual(previousState);
});

test('reports a picker that fails', async () => {
  const app = await launchWithLibrary();
  jest.spyOn(app.documentPicker, 'pickAudioFiles').mockRejectedValue(new Error('No activity'));

  const state = await pickFiles(app, []);

  expect(selectPendingNotice(state)?.message).toBe("Your files couldn't be opened. Try again.");
});
