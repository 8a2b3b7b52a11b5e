import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { INITIAL_SCHEMA } from '../../src/database/initialSchema';
import { searchBookmarks } from '../../src/features/search/thunks';
import { queryChunk, queryOverview } from '../../src/features/waveform/repository';
import type { Database } from '../../src/services/Database';
import { collapseWhitespace } from '../../src/utils/truncateToLine';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { RELEASED_LIBRARY, RELEASED_WAVEFORM } from '../../test/fixtures/releasedLibrary';
import { launchApp } from '../../test/launchApp';
import { createTestDatabase } from '../../test/setup/createTestDatabase';
import { readStoredLibrary } from '../../test/storedLibrary';

const VERSION_1_BYTES = readFileSync(join(__dirname, '../../test/fixtures/database-v1.sqlite'));

function launchOnVersion1() {
  return launchApp(createFakeServices(createTestDatabase(VERSION_1_BYTES)));
}

async function openUnmigratedDatabase(initialBytes?: Uint8Array) {
  const database = createTestDatabase(initialBytes);
  await database.openConnection('/storage', 'hearmark.db');
  return database;
}

async function querySchema(database: Database) {
  const rows = await database.queryRows<{ sql: string }>(
    'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name',
  );
  return rows.map(row => collapseWhitespace(row.sql));
}

test('keeps the first schema as released, so that a change needs a migration', async () => {
  const releasedDatabase = await openUnmigratedDatabase(VERSION_1_BYTES);
  const newDatabase = await openUnmigratedDatabase();

  await newDatabase.executeScript(INITIAL_SCHEMA);

  expect(await querySchema(newDatabase)).toEqual(await querySchema(releasedDatabase));
});

describe('a database of version 1', () => {
  test('opens without an error', async () => {
    const app = await launchOnVersion1();

    expect(app.logger.errors).toEqual([]);
  });

  test('keeps its files, bookmarks, memos and settings', async () => {
    const app = await launchOnVersion1();

    expect(await readStoredLibrary(app)).toEqual(RELEASED_LIBRARY);
  });

  test('keeps its cached waveform', async () => {
    const { database } = await launchOnVersion1();

    const { audioFileId } = RELEASED_WAVEFORM;
    expect((await queryChunk(database, audioFileId, 0))?.join()).toBe('0,128,255');
    expect((await queryOverview(database, audioFileId))?.join()).toBe('0,128,255');
  });

  test.each(['opening', 'uberprufen', 'harbour'])('finds a bookmark by "%s"', async query => {
    const app = await launchOnVersion1();

    const result = await app.dispatch(searchBookmarks(query, 10));

    expect(result?.matches.map(match => match.bookmark.title)).toEqual(['Opening quote']);
  });
});
