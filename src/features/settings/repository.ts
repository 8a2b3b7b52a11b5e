import type { SqlExecutor } from '../../services/Database';
import type { Settings } from './model';

/** Resolves to only the settings that the user has changed. */
export async function queryStoredSettings(executor: SqlExecutor): Promise<Partial<Settings>> {
  const rows = await executor.queryRows<{ name: string; value: string }>(
    'SELECT name, value FROM settings',
  );
  return Object.fromEntries(rows.map(row => [row.name, JSON.parse(row.value)]));
}

export async function upsertSetting<Name extends keyof Settings>(
  executor: SqlExecutor,
  name: Name,
  value: Settings[Name],
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO settings (name, value) VALUES (?, ?)
     ON CONFLICT (name) DO UPDATE SET value = excluded.value`,
    [name, JSON.stringify(value)],
  );
}

/** Leaves the settings that the user has already changed as they are. */
export async function insertMissingSettings(
  executor: SqlExecutor,
  settings: Partial<Settings>,
): Promise<void> {
  for (const [name, value] of Object.entries(settings)) {
    await executor.runStatement(
      'INSERT INTO settings (name, value) VALUES (?, ?) ON CONFLICT DO NOTHING',
      [name, JSON.stringify(value)],
    );
  }
}
