import { prepareExport } from '../../../src/features/export/thunks';
import { selectPendingNotice } from '../../../src/features/notices/slice';
import { readZipEntries } from '../../../test/export/readers';
import { shareExport } from '../../../test/export/storeActions';
import {
  createAudioFileFixture,
  createBookmarkFixture,
  createMemoFixture,
} from '../../../test/factories';
import { launchWithLibrary } from '../../../test/launchApp';

const INTERVIEW = createAudioFileFixture();
const HEARING = createAudioFileFixture({ title: 'Hearing' });
const QUOTE = createBookmarkFixture(INTERVIEW, { id: 'quote', title: 'Budget quote' });
const VOTE = createBookmarkFixture(HEARING, { id: 'vote', title: 'Budget vote' });
const LATER_MEMO = createMemoFixture(QUOTE, { createdAt: '2026-01-07T09:00:00.000Z' });
const EARLIER_MEMO = createMemoFixture(QUOTE, { createdAt: '2026-01-06T09:00:00.000Z' });
const SCOPE = { kind: 'audioFile', audioFileId: INTERVIEW.id } as const;

async function launchWithMemos() {
  const app = await launchWithLibrary({
    audioFiles: [INTERVIEW, HEARING],
    bookmarks: [QUOTE, VOTE],
    memos: [LATER_MEMO, EARLIER_MEMO, createMemoFixture(VOTE)],
  });
  app.fileStorage.addFile(`/storage/${EARLIER_MEMO.fileUri}`, 'earlier audio');
  app.fileStorage.addFile(`/storage/${LATER_MEMO.fileUri}`, 'later audio');
  return app;
}

async function exportEntries(app, scope) {
  return readZipEntries((await shareExport(app, scope, 'zip')).content);
}

test('numbers the memos of a bookmark from 1, the oldest first', async () => {
  const app = await launchWithMemos();

  const entries = await exportEntries(app, SCOPE);

  expect(entries).toEqual({
    'bookmarks.csv': expect.any(String),
    'memos/quote_1.m4a': 'earlier audio',
    'memos/quote_2.m4a': 'later audio',
  });
});

test('holds the same CSV as the CSV export', async () => {
  const app = await launchWithMemos();
  const csvFile = await shareExport(app, SCOPE, 'csv');

  const entries = await exportEntries(app, SCOPE);

  expect(entries['bookmarks.csv']).toBe(csvFile.content.toString());
});

test('holds the memos of search results from several files', async () => {
  const app = await launchWithMemos();

  const entries = await exportEntries(app, { kind: 'search', query: 'budget' });

  expect(Object.keys(entries)).toEqual([
    'bookmarks.csv',
    'memos/quote_1.m4a',
    'memos/quote_2.m4a',
    'memos/vote_1.m4a',
  ]);
});

test('leaves the storage directory as it was', async () => {
  const app = await launchWithMemos();
  const expectedPaths = app.fileStorage.listFilePaths('/storage');

  await shareExport(app, SCOPE, 'zip');

  expect(app.fileStorage.listFilePaths('/storage')).toEqual(expectedPaths);
});

test('keeps the other memos and their numbers when one memo file is missing', async () => {
  const app = await launchWithMemos();
  await app.fileStorage.deletePath(`/storage/${EARLIER_MEMO.fileUri}`);

  const entries = await exportEntries(app, SCOPE);

  expect(Object.keys(entries)).toEqual(['bookmarks.csv', 'memos/quote_2.m4a']);
});

test('reports a memo file that is missing', async () => {
  const app = await launchWithMemos();
  await app.fileStorage.deletePath(`/storage/${EARLIER_MEMO.fileUri}`);

  await shareExport(app, SCOPE, 'zip');

  expect(selectPendingNotice(app.getState())?.message).toBe(
    'The audio of 1 voice memo is missing, so the ZIP leaves it out.',
  );
});

test('fails when the archiver silently truncates an entry', async () => {
  const app = await launchWithMemos();
  const listEntries = app.archiver.listEntries.bind(app.archiver);
  jest.spyOn(app.archiver, 'listEntries').mockImplementation(async archivePath => {
    const entries = await listEntries(archivePath);
    return entries.with(-1, { path: 'memos/quote_2.m4a', sizeBytes: 1 });
  });

  const file = await app.dispatch(prepareExport(SCOPE, 'zip'));

  expect(file).toBeNull();
});

test.each([
  ['fileStorage', 'copyFile'],
  ['fileStorage', 'writeTextFile'],
  ['archiver', 'createArchive'],
  ['archiver', 'listEntries'],
])('leaves no file behind when %s.%s fails', async (serviceName, methodName) => {
  const app = await launchWithMemos();
  const expectedPaths = app.fileStorage.listFilePaths();
  jest.spyOn(app[serviceName], methodName).mockRejectedValue(new Error('ENOSPC'));

  await app.dispatch(prepareExport(SCOPE, 'zip'));

  expect(app.fileStorage.listFilePaths()).toEqual(expectedPaths);
});
