import { createSerializedDatabase } from '../../src/database/serializedDatabase';
import type { SqlExecutor } from '../../src/services/Database';
import { createTestDatabase } from '../../test/setup/createTestDatabase';

async function createDatabase() {
  const database = createSerializedDatabase(createTestDatabase());
  await database.openConnection('/storage', 'hearmark.db');
  await database.executeScript('CREATE TABLE items (name TEXT)');
  return database;
}

function insertItem(executor: SqlExecutor, name: string) {
  return executor.runStatement('INSERT INTO items VALUES (?)', [name]);
}

async function queryItemNames(executor: SqlExecutor) {
  const rows = await executor.queryRows<{ name: string }>('SELECT name FROM items ORDER BY rowid');
  return rows.map(row => row.name);
}

async function insertThenThrow(transaction: SqlExecutor) {
  await insertItem(transaction, 'rolled back');
  throw new Error('runStatements failed');
}

test('resolves to the result of a transaction', async () => {
  const database = await createDatabase();

  expect(await database.runTransaction(async () => 'result')).toBe('result');
});

test('rolls back a transaction that throws', async () => {
  const database = await createDatabase();

  await expect(database.runTransaction(insertThenThrow)).rejects.toThrow('runStatements failed');

  expect(await queryItemNames(database)).toEqual([]);
});

test('runs overlapping transactions one after another', async () => {
  const database = await createDatabase();

  await Promise.all(
    ['a', 'b'].map(prefix =>
      database.runTransaction(async transaction => {
        await insertItem(transaction, `${prefix}1`);
        await insertItem(transaction, `${prefix}2`);
      }),
    ),
  );

  expect(await queryItemNames(database)).toEqual(['a1', 'a2', 'b1', 'b2']);
});

test('keeps a write that overlaps a transaction that rolls back', async () => {
  const database = await createDatabase();

  await Promise.allSettled([
    database.runTransaction(insertThenThrow),
    insertItem(database, 'kept'),
  ]);

  expect(await queryItemNames(database)).toEqual(['kept']);
});

test('rolls back a transaction whose commit fails', async () => {
  const database = await createDatabase();
  await database.executeScript(`
    PRAGMA foreign_keys = ON;
    CREATE TABLE nodes (id PRIMARY KEY, parent_id REFERENCES nodes DEFERRABLE INITIALLY DEFERRED)`);

  const result = database.runTransaction(transaction =>
    transaction.runStatement('INSERT INTO nodes VALUES (1, 2)'),
  );

  await expect(result).rejects.toThrow('FOREIGN KEY');
  expect(await database.queryRows('SELECT * FROM nodes')).toEqual([]);
});

test('rejects with the cause when a full disk has already ended the transaction', async () => {
  const database = await createDatabase();
  await database.executeScript('PRAGMA max_page_count = 2');

  const result = database.runTransaction(transaction =>
    insertItem(transaction, 'x'.repeat(50_000)),
  );

  await expect(result).rejects.toThrow('database or disk is full');
});
