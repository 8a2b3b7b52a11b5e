import { INITIAL_SCHEMA } from './initialSchema';
import type { SerializedDatabase } from './serializedDatabase';

// The script at index n upgrades user_version n to n + 1. Never edit one that has been released.
const MIGRATIONS = [INITIAL_SCHEMA];

/** Upgrades the schema, and resolves to the version that it had: 0 for a new database. */
export async function runMigrations(database: SerializedDatabase): Promise<number> {
  const [row] = await database.queryRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(`user_version ${storedVersion} exceeds supported version ${MIGRATIONS.length}`);
  }
  if (storedVersion < MIGRATIONS.length) {
    await database.runTransaction(async transaction => {
      for (const script of MIGRATIONS.slice(storedVersion)) {
        await transaction.executeScript(script);
      }
      await transaction.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  return storedVersion;
}
