import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import { createSqliteDatabase, type SqliteDatabase } from '../../dev/services/sqliteDatabase';

// Defined by SqliteEnvironment.
declare const sqlite3: Sqlite3Static;

/** Creates an isolated database file, empty or holding `initialBytes`. No connection is open. */
export function createTestDatabase(initialBytes?: Uint8Array): SqliteDatabase {
  return createSqliteDatabase(sqlite3, { initialBytes });
}
