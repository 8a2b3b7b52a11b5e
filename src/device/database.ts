import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database, SqlValue } from '../services/Database';

export function createDatabase(): Database {
  let connection: SQLiteDatabase | null = null;

  function getConnection(): SQLiteDatabase {
    if (connection === null) {
      throw new Error('The database has no connection: openConnection has not succeeded');
    }
    return connection;
  }

  return {
    async openConnection(directory, fileName): Promise<void> {
      const previousConnection = connection;
      connection = null;
      await previousConnection?.closeAsync();
      connection = await openDatabaseAsync(fileName, { useNewConnection: true }, directory);
    },

    async executeScript(sql): Promise<void> {
      await getConnection().execAsync(sql);
    },

    async runStatement(sql, parameters = []): Promise<void> {
      await getConnection().runAsync(sql, [...parameters]);
    },

    async queryRows<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
      return getConnection().getAllAsync<Row>(sql, [...parameters]);
    },
  };
}
