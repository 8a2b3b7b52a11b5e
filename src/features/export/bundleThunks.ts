import type { AppThunk, ThunkServices } from '../../store/types';
import { formatCount } from '../../utils/formatCount';
import type { AnnotatedBookmark } from '../bookmarks/annotatedBookmarks';
import { noticePosted } from '../notices/slice';
import { discardPaths } from '../storage/thunks';
import { verifyArchive } from '../storage/verifyArchive';
import { getMemoEntryPath } from './model';

const CSV_ENTRY_PATH = 'bookmarks.csv';

/** Writes the ZIP of `csvText` and the memos of `rows`. */
export function writeBundle(
  archivePath: string,
  csvText: string,
  rows: readonly AnnotatedBookmark[],
): AppThunk {
  return async (dispatch, _getState, services) => {
    const { archiver, fileStorage, paths, secureRandom } = services;
    const stagingDirectory = `${paths.temporaryDirectory}/${secureRandom.generateUuid()}`;
    try {
      const memoEntryPaths = await stageMemos(services, rows, stagingDirectory);
      await fileStorage.writeTextFile(`${stagingDirectory}/${CSV_ENTRY_PATH}`, csvText);
      await archiver.createArchive([stagingDirectory], archivePath);
      const entryPaths = [CSV_ENTRY_PATH, ...memoEntryPaths];
      const expectedSizes = await readStagedSizes(services, stagingDirectory, entryPaths);
      await verifyArchive(archiver, archivePath, expectedSizes);

      const missingCount = rows.flatMap(row => row.memos).length - memoEntryPaths.length;
      if (missingCount > 0) {
        const message = `The audio of ${formatCount(missingCount, 'voice memo')} is missing, so the ZIP leaves it out.`;
        dispatch(noticePosted({ kind: 'error', message }));
      }
    } finally {
      await dispatch(discardPaths([stagingDirectory]));
    }
  };
}

/** Resolves to the entry paths. A file that has gone missing must not block the rest. */
async function stageMemos(
  { fileStorage, paths }: ThunkServices,
  rows: readonly AnnotatedBookmark[],
  stagingDirectory: string,
): Promise<string[]> {
  await fileStorage.createDirectory(`${stagingDirectory}/memos`);
  const entryPaths: string[] = [];
  for (const { bookmark, memos } of rows) {
    for (const [memoIndex, memo] of memos.entries()) {
      const storedPath = paths.resolveFileUri(memo.fileUri);
      if (await fileStorage.hasFile(storedPath)) {
        const entryPath = getMemoEntryPath(bookmark.id, memoIndex);
        await fileStorage.copyFile(storedPath, `${stagingDirectory}/${entryPath}`);
        entryPaths.push(entryPath);
      }
    }
  }
  return entryPaths;
}

async function readStagedSizes(
  { fileStorage }: ThunkServices,
  stagingDirectory: string,
  entryPaths: readonly string[],
): Promise<Map<string, number>> {
  const sizeByEntryPath = new Map<string, number>();
  for (const entryPath of entryPaths) {
    const sizeBytes = await fileStorage.getFileSizeBytes(`${stagingDirectory}/${entryPath}`);
    sizeByEntryPath.set(entryPath, sizeBytes);
  }
  return sizeByEntryPath;
}
