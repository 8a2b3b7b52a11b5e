import type { SqlExecutor } from '../../services/Database';

export async function queryReferencedFileUris(executor: SqlExecutor): Promise<Set<string>> {
  const rows = await executor.queryRows<{ fileUri: string }>(
    'SELECT file_uri AS fileUri FROM audio_files UNION ALL SELECT file_uri FROM voice_memos',
  );
  return new Set(rows.map(row => row.fileUri));
}
