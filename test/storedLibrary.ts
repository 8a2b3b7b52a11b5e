import { openDatabase } from '../src/database/openDatabase';
import { createSerializedDatabase } from '../src/database/serializedDatabase';
import { queryLibraryRows } from '../src/features/backup/repository';
import type { Bookmark } from '../src/features/bookmarks/model';
import { insertBookmarks } from '../src/features/bookmarks/repository';
import type { AudioFile } from '../src/features/library/model';
import { insertAudioFile } from '../src/features/library/repository';
import type { VoiceMemo } from '../src/features/memos/model';
import { insertMemo } from '../src/features/memos/repository';
import type { Settings } from '../src/features/settings/model';
import { insertMissingSettings } from '../src/features/settings/repository';
import type { FakeServices } from './fakes/createFakeServices';
import { createAudioContent } from './fakes/FakeAudioAnalyzer';

export interface LibraryFixture {
  audioFiles?: AudioFile[];
  bookmarks?: Bookmark[];
  memos?: VoiceMemo[];
  settings?: Partial<Settings>;
}

/** Writes the rows and their files, as an earlier launch would have. */
export async function writeStoredLibrary(
  { database: connection, fileStorage }: FakeServices,
  { audioFiles = [], bookmarks = [], memos = [], settings = {} }: LibraryFixture,
) {
  const database = createSerializedDatabase(connection);
  await openDatabase(database, fileStorage.storageDirectory);
  await database.runTransaction(async transaction => {
    for (const audioFile of audioFiles) {
      await insertAudioFile(transaction, audioFile);
    }
    await insertBookmarks(transaction, bookmarks);
    for (const memo of memos) {
      await insertMemo(transaction, memo);
    }
    await insertMissingSettings(transaction, settings);
  });
  for (const { id, fileUri, durationMs } of [...audioFiles, ...memos]) {
    fileStorage.addFile(
      `${fileStorage.storageDirectory}/${fileUri}`,
      createAudioContent(durationMs, id),
    );
  }
}

/** Reads the database itself, not the store. */
export function readStoredLibrary({ database }: FakeServices) {
  return queryLibraryRows(database);
}
