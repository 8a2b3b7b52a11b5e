import type { SqlExecutor } from '../services/Database';

export const REBUILD_SEARCH_INDEX =
  "INSERT INTO bookmark_search (bookmark_search) VALUES ('rebuild');";

// One script, so that no deletion lands between VACUUM and the removal of the request.
const COMPACTION_SCRIPT = `
  ${REBUILD_SEARCH_INDEX}
  VACUUM;
  DELETE FROM compaction_request;
`;

/**
 * Rewrites the file if text has been deleted since the last rewrite. Despite secure deletion,
 * SQLite 3.53 keeps copies of rows that it moved between pages, and terms that FTS5 uses as keys.
 */
export async function compactDatabase(executor: SqlExecutor): Promise<void> {
  const requests = await executor.queryRows('SELECT 1 FROM compaction_request');
  if (requests.length > 0) {
    await executor.executeScript(COMPACTION_SCRIPT);
  }
}
