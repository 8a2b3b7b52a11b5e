import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { createStore, get, set } from 'idb-keyval';

import type { Database } from '../../src/services/Database';
import { createSqliteDatabase } from './sqliteDatabase';

/** Copies the whole database file to IndexedDB before each write resolves. */
export async function createPersistentDatabase(storageName: string): Promise<Database> {
  const store = createStore(`hearmark-${storageName}-database`, 'database');
  const database = createSqliteDatabase(await initializeSqlite(), {
    initialBytes: await get<Uint8Array>('bytes', store),
    onCommit: () => set('bytes', database.exportBytes(), store),
  });
  return database;
}
