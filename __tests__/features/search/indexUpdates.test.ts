import { createBackup } from '../../../src/features/backup/backupThunks';
import { restorePickedBackup } from '../../../src/features/backup/restoreThunks';
import { selectBackupTask } from '../../../src/features/backup/slice';
import {
  deleteBookmark,
  undoBookmarkDeletion,
} from '../../../src/features/bookmarks/deletionThunks';
import { editBookmark } from '../../../src/features/bookmarks/thunks';
import { deleteAudioFile, renameAudioFile } from '../../../src/features/library/thunks';
import { deleteMemo } from '../../../src/features/memos/thunks';
import { openAudioFile } from '../../../src/features/playback/loadThunks';
import { findBookmarks, findFileTitles } from '../../../test/export/storeActions';
import {
  createAudioFileFixture,
  createBookmarkFixture,
  createMemoFixture,
} from '../../../test/factories';
import { TRANSCRIPTION_DELAY_MS } from '../../../test/fakes/FakeTranscriber';
import { advanceTime, launchWithLibrary, relaunchApp, type TestApp } from '../../../test/launchApp';
import { createExternalFile } from '../../../test/receivedFiles';

const AUDIO_FILE = createAudioFileFixture();
const BOOKMARK = createBookmarkFixture(AUDIO_FILE, { title: 'Title', note: 'Note' });
const MEMO = createMemoFixture(BOOKMARK, { transcript: 'Transcript' });

async function launchWithOpenFile(memos = [MEMO]) {
  const app = await launchWithLibrary({ audioFiles: [AUDIO_FILE], bookmarks: [BOOKMARK], memos });
  await app.dispatch(openAudioFile(AUDIO_FILE.id));
  return app;
}

/** Rejects if FTS5 finds a difference between the index and the bookmarks table. */
async function listIndexedWords(app: TestApp) {
  await app.database.executeScript(
    "INSERT INTO bookmark_search (bookmark_search, rank) VALUES ('integrity-check', 1)",
  );
  // "council" is in the transcript that FakeTranscriber returns.
  const words = ['title', 'note', 'transcript', 'edited', 'council'];
  const results = await Promise.all(words.map(word => findBookmarks(app, word)));
  return words.filter((_, wordIndex) => results[wordIndex].length > 0);
}

async function restoreFromApp(sourceApp: TestApp, app: TestApp) {
  await sourceApp.dispatch(createBackup());
  const { archive } = selectBackupTask(sourceApp.getState());
  const content = sourceApp.fileStorage.readFile(archive.path);
  app.documentPicker.pickedFiles = [createExternalFile(app, 'Backup.zip', content)];
  await app.dispatch(restorePickedBackup());
}

test.each([
  ['title', ['note', 'transcript', 'edited']],
  ['note', ['title', 'transcript', 'edited']],
])('replaces the words of an edited %s', async (fieldName, expectedWords) => {
  const app = await launchWithOpenFile();

  await app.dispatch(editBookmark(BOOKMARK.id, { [fieldName]: 'Edited' }));

  expect(await listIndexedWords(app)).toEqual(expectedWords);
});

test('keeps an edit after a restart', async () => {
  const earlierApp = await launchWithOpenFile();
  await earlierApp.dispatch(editBookmark(BOOKMARK.id, { note: 'Edited' }));

  const app = await relaunchApp(earlierApp);

  expect(await listIndexedWords(app)).toEqual(['title', 'transcript', 'edited']);
});

test.each([
  ['hearing', ['Hearing']],
  ['interview', []],
])('answers %j with %j after Interview is renamed to Hearing', async (query, expectedTitles) => {
  const app = await launchWithOpenFile();
  // Fills the selector's cache.
  findFileTitles(app, query);

  await app.dispatch(renameAudioFile(AUDIO_FILE.id, 'Hearing'));

  expect(findFileTitles(app, query)).toEqual(expectedTitles);
});

test('adds a transcript when its transcription finishes', async () => {
  const pendingMemo = createMemoFixture(BOOKMARK, { transcriptState: 'pending' });
  const app = await launchWithOpenFile([MEMO, pendingMemo]);

  await advanceTime(TRANSCRIPTION_DELAY_MS);

  expect(await listIndexedWords(app)).toEqual(['title', 'note', 'transcript', 'council']);
});

test('removes the transcript of a deleted memo alone', async () => {
  const otherMemo = createMemoFixture(BOOKMARK, { transcript: 'Council' });
  const app = await launchWithOpenFile([MEMO, otherMemo]);

  await app.dispatch(deleteMemo(MEMO));

  expect(await listIndexedWords(app)).toEqual(['title', 'note', 'council']);
});

test('removes a deleted bookmark and its transcripts', async () => {
  const app = await launchWithOpenFile();

  await app.dispatch(deleteBookmark(BOOKMARK.id));

  expect(await listIndexedWords(app)).toEqual([]);
});

test('adds a bookmark and its transcripts again on Undo', async () => {
  const app = await launchWithOpenFile();
  await app.dispatch(deleteBookmark(BOOKMARK.id));

  await app.dispatch(undoBookmarkDeletion());

  expect(await listIndexedWords(app)).toEqual(['title', 'note', 'transcript']);
});

test('removes the bookmarks of a deleted file', async () => {
  const app = await launchWithOpenFile();

  await app.dispatch(deleteAudioFile(AUDIO_FILE));

  expect(await listIndexedWords(app)).toEqual([]);
});

test('adds the text of a backup that is restored into an empty app', async () => {
  const app = await launchWithLibrary();

  await restoreFromApp(await launchWithOpenFile(), app);

  expect(await listIndexedWords(app)).toEqual(['title', 'note', 'transcript']);
});

test('replaces a note with the newer one from a restored backup', async () => {
  const app = await launchWithOpenFile();
  const sourceApp = await launchWithOpenFile();
  await sourceApp.dispatch(editBookmark(BOOKMARK.id, { note: 'Edited' }));

  await restoreFromApp(sourceApp, app);

  expect(await listIndexedWords(app)).toEqual(['title', 'transcript', 'edited']);
});
