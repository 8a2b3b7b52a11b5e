import { createSerializedDatabase } from '../../../src/database/serializedDatabase';
import { deleteBookmarkRow } from '../../../src/features/bookmarks/repository';
import { runWithIndexRebuild } from '../../../src/features/search/repository';
import { createAudioFileFixture, createBookmarkFixture } from '../../../test/factories';
import { createPhone } from '../../../test/launchApp';

const AUDIO_FILE = createAudioFileFixture();
const BOOKMARK = createBookmarkFixture(AUDIO_FILE, { note: 'whistleblower' });

async function createDatabase() {
  const { database } = await createPhone({ audioFiles: [AUDIO_FILE], bookmarks: [BOOKMARK] });
  return database;
}

function runBulkWrite(database, writeRows) {
  return createSerializedDatabase(database).runTransaction(transaction =>
    runWithIndexRebuild(transaction, () => writeRows(transaction)),
  );
}

function containsNote(database) {
  return Buffer.from(database.exportBytes()).includes(BOOKMARK.note);
}

test('leaves no trace of text that the write deleted', async () => {
  const database = await createDatabase();

  await runBulkWrite(database, transaction => deleteBookmarkRow(transaction, BOOKMARK.id));

  expect(containsNote(database)).toBe(false);
});

test.each([
  ['succeeds', () => Promise.resolve()],
  ['fails', () => Promise.reject(new Error('SQLITE_FULL'))],
])('resumes secure erasure after a write that %s', async (_outcome, writeRows) => {
  const database = await createDatabase();
  await Promise.allSettled([runBulkWrite(database, writeRows)]);

  await deleteBookmarkRow(database, BOOKMARK.id);

  expect(containsNote(database)).toBe(false);
});
