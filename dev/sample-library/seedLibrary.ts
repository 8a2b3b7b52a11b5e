import { subDays } from 'date-fns/subDays';
import { openDatabase } from '../../src/database/openDatabase';
import { createSerializedDatabase } from '../../src/database/serializedDatabase';
import { createRangeBounds } from '../../src/features/bookmarks/model';
import { insertBookmark } from '../../src/features/bookmarks/repository';
import { insertAudioFile } from '../../src/features/library/repository';
import { insertMemo } from '../../src/features/memos/repository';
import {
  AUDIO_DIRECTORY_URI,
  createStoragePaths,
  MEMO_DIRECTORY_URI,
} from '../../src/features/storage/paths';
import type { SqlExecutor } from '../../src/services/Database';
import type { Services } from '../../src/services/Services';
import type { SampleBookmark, SampleRecording } from './sampleRecordings';

/** Fills a new library with `recordings`, and leaves an existing one as it is. */
export async function seedLibrary(
  services: Services,
  recordings: readonly SampleRecording[],
): Promise<void> {
  const { fileStorage } = services;
  const paths = createStoragePaths(fileStorage, 'seed');
  const createdAt = subDays(Date.now(), 7).toISOString();

  async function insertRecording(
    transaction: SqlExecutor,
    recording: SampleRecording,
  ): Promise<void> {
    const { title, url, durationMs, lastPositionMs, daysSinceOpened, bookmarks } = recording;
    const id = crypto.randomUUID();
    const fileUri = `${AUDIO_DIRECTORY_URI}/${id}.mp3`;
    await fileStorage.copyExternalFile(url, paths.resolveFileUri(fileUri));
    await insertAudioFile(transaction, {
      id,
      title,
      fileUri,
      originalName: `${title}.mp3`,
      mimeType: 'audio/mpeg',
      durationMs,
      sizeBytes: await fileStorage.getFileSizeBytes(paths.resolveFileUri(fileUri)),
      importedAt: createdAt,
      lastOpenedAt:
        daysSinceOpened === null ? null : subDays(Date.now(), daysSinceOpened).toISOString(),
      lastPositionMs,
      source: 'files',
    });
    for (const bookmark of bookmarks) {
      await insertSampleBookmark(transaction, id, bookmark);
    }
  }

  async function insertSampleBookmark(
    transaction: SqlExecutor,
    audioFileId: string,
    { startMs, endMs = startMs, title = '', note = '', memos = [] }: SampleBookmark,
  ): Promise<void> {
    const bookmarkId = crypto.randomUUID();
    const bounds = createRangeBounds(startMs, endMs);
    await insertBookmark(transaction, {
      ...bounds,
      id: bookmarkId,
      audioFileId,
      title,
      note,
      createdAt,
      updatedAt: createdAt,
    });
    for (const { url, ...memo } of memos) {
      const id = crypto.randomUUID();
      const fileUri = `${MEMO_DIRECTORY_URI}/${id}.m4a`;
      await fileStorage.copyExternalFile(url, paths.resolveFileUri(fileUri));
      await insertMemo(transaction, { ...memo, id, bookmarkId, fileUri, createdAt });
    }
  }

  const database = createSerializedDatabase(services.database);
  const { isNew } = await openDatabase(database, paths.databaseDirectory);
  if (isNew) {
    await database.runTransaction(async transaction => {
      for (const recording of recordings) {
        await insertRecording(transaction, recording);
      }
    });
  }
}
