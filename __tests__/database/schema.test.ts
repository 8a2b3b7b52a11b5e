import type { SqlExecutor } from '../../src/services/Database';
import {
  createAudioFileFixture,
  createBookmarkFixture,
  createMemoFixture,
} from '../../test/factories';
import { createPhone } from '../../test/launchApp';

/** One row in each table: a ten-minute file with a range from 60,000 to 90,000 ms. */
async function createDatabase() {
  const audioFile = createAudioFileFixture();
  const bookmark = createBookmarkFixture(audioFile, {
    startMs: 60_000,
    endMs: 90_000,
    title: 'Intro',
  });
  const { database } = await createPhone({
    audioFiles: [audioFile],
    bookmarks: [bookmark],
    memos: [createMemoFixture(bookmark, { transcript: 'Budget' })],
    settings: { skipBackSec: 5 },
  });
  await database.executeScript(`
    INSERT INTO waveform_chunks (audio_file_id, chunk_index, peaks)
      SELECT id, 0, x'FF' FROM audio_files;
    INSERT INTO waveform_overviews (audio_file_id, peaks) SELECT id, x'FF' FROM audio_files`);
  return database;
}

async function queryIndexedTerms(database: SqlExecutor) {
  await database.executeScript(
    'CREATE VIRTUAL TABLE temp.terms USING fts5vocab (main, bookmark_search, row)',
  );
  const rows = await database.queryRows<{ term: string }>('SELECT term FROM terms');
  return rows.map(row => row.term);
}

describe('constraints', () => {
  test.each([
    ['audio_files', "title = ''"],
    ['audio_files', 'duration_ms = 0'],
    ['audio_files', 'duration_ms = 1.5'],
    ['audio_files', 'size_bytes = 0'],
    ['audio_files', 'last_position_ms = -1'],
    ['audio_files', 'last_position_ms = 600001'],
    ['audio_files', "source = 'cloud'"],
    ['bookmarks', "audio_file_id = 'missing'"],
    ['bookmarks', "kind = 'chapter'"],
    ['bookmarks', "kind = 'point'"],
    ['bookmarks', 'end_ms = NULL'],
    ['bookmarks', 'start_ms = -1'],
    ['bookmarks', 'start_ms = 90001'],
    ['bookmarks', 'end_ms = 600001'],
    ['bookmarks', "title = format('%.121c', 'x')"],
    ['bookmarks', "note = format('%.10001c', 'x')"],
    ['voice_memos', "bookmark_id = 'missing'"],
    ['voice_memos', 'duration_ms = 0'],
    ['voice_memos', 'transcript = NULL'],
    ['voice_memos', "transcript_state = 'pending'"],
    ['voice_memos', "transcript_state = 'queued', transcript = NULL"],
    ['settings', "value = 'not JSON'"],
  ])('%s rejects %s', async (table, assignments) => {
    const database = await createDatabase();

    const update = database.runStatement(`UPDATE ${table} SET ${assignments}`);

    await expect(update).rejects.toThrow('SQLITE_CONSTRAINT');
  });

  test.each([
    ['audio_files', 'last_position_ms = 600000'],
    ['audio_files', 'size_bytes = 5000000000'],
    ['bookmarks', 'start_ms = 0, end_ms = 600000'],
    ['bookmarks', 'start_ms = 90000'],
    ['bookmarks', "title = format('%.120c', '🎧')"],
    ['bookmarks', "note = format('%.10000c', 'x')"],
  ])('%s accepts %s', async (table, assignments) => {
    const database = await createDatabase();

    await database.runStatement(`UPDATE ${table} SET ${assignments}`);

    expect(await database.queryRows('SELECT changes() AS rowCount')).toEqual([{ rowCount: 1 }]);
  });

  test('bookmarks rejects a new point past the end of its file', async () => {
    const audioFile = createAudioFileFixture();
    const bookmark = createBookmarkFixture(audioFile, { startMs: 600_001 });

    const insertion = createPhone({ audioFiles: [audioFile], bookmarks: [bookmark] });

    await expect(insertion).rejects.toThrow('start_ms or end_ms exceeds duration_ms');
  });
});

test.each([
  ['audio_files', 'bookmarks'],
  ['audio_files', 'voice_memos'],
  ['audio_files', 'waveform_chunks'],
  ['audio_files', 'waveform_overviews'],
  ['bookmarks', 'voice_memos'],
])('cascades a deletion from %s to %s', async (parentTable, childTable) => {
  const database = await createDatabase();

  await database.runStatement(`DELETE FROM ${parentTable}`);

  expect(await database.queryRows(`SELECT * FROM ${childTable}`)).toEqual([]);
});

test.each([
  ["UPDATE bookmarks SET search_text = 'outro'", ['budget', 'outro']],
  ["UPDATE voice_memos SET search_text = 'tax'", ['intro', 'tax']],
  ['DELETE FROM voice_memos', ['intro']],
  ['DELETE FROM bookmarks', []],
  ['DELETE FROM audio_files', []],
])('updates the search index after %s', async (sql, expectedTerms) => {
  const database = await createDatabase();

  await database.runStatement(sql);

  expect(await queryIndexedTerms(database)).toEqual(expectedTerms);
});
