import type { Database as Connection, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { Database, SqlValue } from '../../src/services/Database';

export interface SqliteDatabase extends Database {
  /** The raw database file, free pages included. */
  exportBytes(): Uint8Array;
}

interface SqliteDatabaseOptions {
  initialBytes?: Uint8Array;
  /** Awaited by each call that commits a write. */
  onCommit?: () => Promise<void>;
}

/** SQLite on one file of the in-memory file system of `sqlite3`, which outlives a connection. */
export function createSqliteDatabase(
  sqlite3: Sqlite3Static,
  { initialBytes, onCommit }: SqliteDatabaseOptions,
): SqliteDatabase {
  const filePath = `/database-${crypto.randomUUID()}.sqlite`;
  let connection: Connection | null = null;
  let hasUnreportedCommit = false;

  if (initialBytes) {
    // sqlite-wasm rejects subclasses of Uint8Array, such as Node's Buffer.
    sqlite3.capi.sqlite3_js_posix_create_file(filePath, new Uint8Array(initialBytes));
  }

  function getConnection(): Connection {
    if (!connection) {
      throw new Error('openConnection has not been called');
    }
    return connection;
  }

  function recordCommit(): number {
    hasUnreportedCommit = true;
    return sqlite3.capi.SQLITE_OK;
  }

  // SQLite forbids using the connection inside its commit hook, so onCommit runs afterwards.
  async function reportCommit(): Promise<void> {
    if (hasUnreportedCommit) {
      hasUnreportedCommit = false;
      await onCommit?.();
    }
  }

  async function executeSql(sql: string, parameters?: readonly SqlValue[]): Promise<void> {
    getConnection().exec(sql, { bind: parameters });
    await reportCommit();
  }

  return {
    async openConnection() {
      connection?.close();
      connection = new sqlite3.oo1.DB(filePath, 'c');
      if (onCommit) {
        sqlite3.capi.sqlite3_commit_hook(connection, recordCommit, 0);
      }
    },
    executeScript: executeSql,
    runStatement: executeSql,
    async queryRows<Row>(sql: string, parameters?: readonly SqlValue[]) {
      const rows = getConnection().selectObjects(sql, parameters);
      await reportCommit();
      // sqlite-wasm's rows have no prototype, whereas the phone's are plain objects.
      return Array.from(rows, row => ({ ...row }) as Row);
    },
    exportBytes: () => sqlite3.capi.sqlite3_js_db_export(getConnection()),
  };
}
