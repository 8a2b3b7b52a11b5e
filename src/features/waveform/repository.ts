import type { SqlExecutor } from '../../services/Database';
import { PEAKS_PER_CHUNK } from './model';

interface PeaksRow {
  peaks: Uint8Array;
}

export async function queryChunk(
  executor: SqlExecutor,
  audioFileId: string,
  chunkIndex: number,
): Promise<Uint8Array | undefined> {
  const [row] = await executor.queryRows<PeaksRow>(
    'SELECT peaks FROM waveform_chunks WHERE audio_file_id = ? AND chunk_index = ?',
    [audioFileId, chunkIndex],
  );
  return row?.peaks;
}

export async function insertChunk(
  executor: SqlExecutor,
  audioFileId: string,
  chunkIndex: number,
  peaks: Uint8Array,
): Promise<void> {
  await executor.runStatement(
    'INSERT INTO waveform_chunks (audio_file_id, chunk_index, peaks) VALUES (?, ?, ?)',
    [audioFileId, chunkIndex, peaks],
  );
}

/** Keeps the newest chunks. A new row_id exceeds all others, so this needs no count. */
export async function evictChunks(executor: SqlExecutor, limitBytes: number): Promise<void> {
  await executor.runStatement(
    'DELETE FROM waveform_chunks WHERE row_id <= (SELECT max(row_id) FROM waveform_chunks) - ?',
    [Math.floor(limitBytes / PEAKS_PER_CHUNK)],
  );
}

export async function queryOverview(
  executor: SqlExecutor,
  audioFileId: string,
): Promise<Uint8Array | undefined> {
  const [row] = await executor.queryRows<PeaksRow>(
    'SELECT peaks FROM waveform_overviews WHERE audio_file_id = ?',
    [audioFileId],
  );
  return row?.peaks;
}

export async function insertOverview(
  executor: SqlExecutor,
  audioFileId: string,
  peaks: Uint8Array,
): Promise<void> {
  await executor.runStatement(
    'INSERT INTO waveform_overviews (audio_file_id, peaks) VALUES (?, ?) ON CONFLICT DO NOTHING',
    [audioFileId, peaks],
  );
}
