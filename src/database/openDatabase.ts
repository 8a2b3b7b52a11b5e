import { runMigrations } from './migrations';
import type { SerializedDatabase } from './serializedDatabase';

const DATABASE_FILE_NAME = 'hearmark.db';

// A write-ahead log would keep deleted text until a checkpoint. A rollback journal ends at commit.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = DELETE;
`;

export async function openDatabase(
  database: SerializedDatabase,
  directory: string,
): Promise<{ isNew: boolean }> {
  await database.openConnection(directory, DATABASE_FILE_NAME);
  await database.executeScript(CONNECTION_PRAGMAS);
  const previousVersion = await runMigrations(database);
  return { isNew: previousVersion === 0 };
}
