import type { ReceivedFile } from '../../services/ReceivedFile';
import type { AppThunk } from '../../store/types';
import { finalizeBookmarkDeletion } from '../bookmarks/deletionThunks';
import { loadBookmarks, saveEditedBookmarks } from '../bookmarks/thunks';
import { loadLibrary } from '../library/thunks';
import { reportFailure } from '../notices/thunks';
import { runWithIndexRebuild } from '../search/repository';
import { loadSettings } from '../settings/thunks';
import { discardPaths, stageReceivedFile } from '../storage/thunks';
import { queueChanged } from '../transcription/slice';
import { extractBackup, type ExtractedBackup } from './extractBackup';
import { getEntryPath, getFailureReason, type RestoreCounts } from './model';
import { mergeLibraryRows } from './repository';
import { requireFreeSpace } from './requireFreeSpace';
import { backupTaskChanged, type BackupTask } from './slice';

export function restorePickedBackup(): AppThunk {
  return async (dispatch, _getState, { documentPicker }) => {
    try {
      const file = await documentPicker.pickZipFile();
      if (file) {
        dispatch(backupTaskChanged({ status: 'restoring' }));
        dispatch(backupTaskChanged(await dispatch(restoreBackup(file))));
      }
    } catch (error) {
      dispatch(reportFailure("Your files couldn't be opened. Try again.", error));
    }
  };
}

function restoreBackup(file: ReceivedFile): AppThunk<Promise<BackupTask>> {
  return async (dispatch, _getState, services) => {
    const { fileStorage, logger, paths, secureRandom } = services;
    const extractedDirectory = `${paths.temporaryDirectory}/${secureRandom.generateUuid()}`;
    const archivePath = `${extractedDirectory}.zip`;
    try {
      if (file.location.kind === 'external') {
        // Once for the copy of the archive, and once for its extracted contents.
        await requireFreeSpace(fileStorage, [file, file]);
      }
      await dispatch(stageReceivedFile(file, archivePath));
      const backup = await extractBackup(services, archivePath, extractedDirectory);
      await dispatch(saveEditedBookmarks());
      // Otherwise the end of the undo period would delete the files of restored memos.
      await dispatch(finalizeBookmarkDeletion());
      const counts = await dispatch(mergeIntoLibrary(backup));
      await dispatch(reloadRestoredRows());
      return { status: 'restored', counts };
    } catch (error) {
      logger.logError('restoreBackup failed', error);
      return { status: 'restoreFailed', reason: getFailureReason(error) };
    } finally {
      const receivedPaths = file.location.kind === 'localCopy' ? [file.location.path] : [];
      await dispatch(discardPaths([...receivedPaths, archivePath, extractedDirectory]));
    }
  };
}

/** Moves the files first and writes the rows last, in one transaction. It replaces no file. */
function mergeIntoLibrary({
  manifest,
  pathPrefix,
}: ExtractedBackup): AppThunk<Promise<RestoreCounts>> {
  return async (dispatch, _getState, { database, fileStorage, paths }) => {
    const addedFileUris = new Set<string>();
    try {
      for (const { fileUri } of manifest.mediaFiles) {
        const storedPath = paths.resolveFileUri(fileUri);
        if (!(await fileStorage.hasFile(storedPath))) {
          addedFileUris.add(fileUri);
          await fileStorage.moveFile(`${pathPrefix}${getEntryPath(fileUri)}`, storedPath);
        }
      }
      const writtenIds = await database.runTransaction(transaction =>
        runWithIndexRebuild(transaction, () => mergeLibraryRows(transaction, manifest)),
      );
      const isRestored = (row: { id: string; fileUri: string }): boolean =>
        writtenIds.has(row.id) || addedFileUris.has(row.fileUri);
      return {
        audioFileCount: manifest.audioFiles.filter(isRestored).length,
        bookmarkCount: manifest.bookmarks.filter(({ id }) => writtenIds.has(id)).length,
        memoCount: manifest.memos.filter(isRestored).length,
      };
    } catch (error) {
      await dispatch(
        discardPaths([...addedFileUris].map(fileUri => paths.resolveFileUri(fileUri))),
      );
      throw error;
    }
  };
}

/** Never rejects, because the restore has been committed by now. */
function reloadRestoredRows(): AppThunk {
  return async dispatch => {
    try {
      await Promise.all([
        dispatch(loadSettings()),
        dispatch(loadLibrary()),
        dispatch(loadBookmarks()),
      ]);
      dispatch(queueChanged());
    } catch (error) {
      dispatch(reportFailure('Close Hearmark and open it again to see what was restored.', error));
    }
  };
}
