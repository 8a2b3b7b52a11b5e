import { selectStartupStatus } from '../../../src/features/lifecycle/slice';
import {
  createAudioFileFixture,
  createBookmarkFixture,
  createMemoFixture,
} from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { advanceTime, createPhone, launchApp } from '../../../test/launchApp';
import { createTestDatabase } from '../../../test/setup/createTestDatabase';
import { readStoredLibrary } from '../../../test/storedLibrary';

const HOUR_MS = 3_600_000;
const UNREFERENCED_PATH = '/storage/media/audio/unreferenced.mp3';

const audioFile = createAudioFileFixture();
const bookmark = createBookmarkFixture(audioFile);
const memo = createMemoFixture(bookmark);
const LIBRARY = { audioFiles: [audioFile], bookmarks: [bookmark], memos: [memo] };

test.each([
  UNREFERENCED_PATH,
  '/storage/media/memos/unreferenced.m4a',
  '/storage/temporary/earlier-launch/partial.mp3',
])('deletes %s and no referenced file', async path => {
  const phone = await createPhone(LIBRARY);
  phone.fileStorage.addFile(path, 'content');

  await launchApp(phone);

  expect(phone.fileStorage.listFilePaths()).toEqual([
    `/storage/${audioFile.fileUri}`,
    `/storage/${memo.fileUri}`,
  ]);
});

test.each([
  ['keeps', 23, true],
  ['deletes', 25, false],
])('%s an export that is %i hours old', async (_action, ageHours, isKept) => {
  const phone = await createPhone();
  phone.fileStorage.addFile('/cache/exports/1/Interview.csv', 'content');
  await advanceTime(ageHours * HOUR_MS);

  await launchApp(phone);

  expect(await phone.fileStorage.hasFile('/cache/exports/1/Interview.csv')).toBe(isKept);
});

test.each([
  ['new', undefined],
  ['corrupt', Buffer.alloc(4096, 'not a database')],
])('deletes no media when the database is %s', async (_state, databaseBytes) => {
  const phone = createFakeServices(createTestDatabase(databaseBytes));
  phone.fileStorage.addFile(UNREFERENCED_PATH, 'content');

  await launchApp(phone);

  expect(phone.fileStorage.listFilePaths()).toEqual([UNREFERENCED_PATH]);
});

test('deletes no media when the referenced files cannot be queried', async () => {
  const phone = await createPhone(LIBRARY);
  await phone.database.executeScript('ALTER TABLE voice_memos RENAME file_uri TO unreadable');

  await launchApp(phone);

  expect(phone.fileStorage.listFilePaths()).toHaveLength(2);
});

test('keeps the bookmarks and memos of a file whose audio is missing', async () => {
  const phone = await createPhone(LIBRARY);
  await phone.fileStorage.deletePath(`/storage/${audioFile.fileUri}`);

  await launchApp(phone);

  expect(await readStoredLibrary(phone)).toMatchObject(LIBRARY);
});

test.each(['listDirectory', 'deletePath'] as const)('starts although %s fails', async method => {
  const phone = await createPhone();
  phone.fileStorage.addFile(UNREFERENCED_PATH, 'content');
  jest.spyOn(phone.fileStorage, method).mockRejectedValue(new Error('EIO'));

  const app = await launchApp(phone);

  expect(selectStartupStatus(app.getState())).toBe('ready');
});

test('continues the clean-up after a directory that cannot be listed', async () => {
  const phone = await createPhone();
  phone.fileStorage.addFile(UNREFERENCED_PATH, 'content');
  jest.spyOn(phone.fileStorage, 'listDirectory').mockRejectedValueOnce(new Error('EIO'));

  await launchApp(phone);

  expect(phone.fileStorage.listFilePaths()).toEqual([]);
});

test('starts when a partial copy of an earlier launch has filled the storage', async () => {
  const phone = await createPhone();
  const partialPath = '/storage/temporary/earlier-launch/partial.m4b';
  phone.fileStorage.addFile(partialPath, 'content');
  jest.spyOn(phone.fileStorage, 'createDirectory').mockImplementation(async () => {
    if (await phone.fileStorage.hasFile(partialPath)) {
      throw new Error('ENOSPC');
    }
  });

  const app = await launchApp(phone);

  expect(selectStartupStatus(app.getState())).toBe('ready');
});
