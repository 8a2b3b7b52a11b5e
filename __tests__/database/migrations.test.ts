import { openDatabase } from '../../src/database/openDatabase';
import { createSerializedDatabase } from '../../src/database/serializedDatabase';
import { createTestDatabase } from '../../test/setup/createTestDatabase';

async function createDatabase(script = 'SELECT 1') {
  const database = createSerializedDatabase(createTestDatabase());
  await database.openConnection('/storage', 'hearmark.db');
  await database.executeScript(script);
  return database;
}

test('reports an empty file as a new database', async () => {
  const database = await createDatabase();

  expect(await openDatabase(database, '/storage')).toEqual({ isNew: true });
});

test('reports a migrated file as an existing database', async () => {
  const database = await createDatabase();
  await openDatabase(database, '/storage');

  expect(await openDatabase(database, '/storage')).toEqual({ isNew: false });
});

test('refuses a database written by a later release', async () => {
  const database = await createDatabase('PRAGMA user_version = 99');

  await expect(openDatabase(database, '/storage')).rejects.toThrow('user_version 99 exceeds');
});

test('applies no part of a migration that fails', async () => {
  const database = await createDatabase('CREATE TABLE settings (conflicting_column)');

  await expect(openDatabase(database, '/storage')).rejects.toThrow('settings already exists');

  expect(await database.queryRows('SELECT name FROM sqlite_schema')).toEqual([
    { name: 'settings' },
  ]);
  expect(await database.queryRows('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
});
