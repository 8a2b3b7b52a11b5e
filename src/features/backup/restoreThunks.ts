import type { ReceivedFile } from '../../services/ReceivedFile';
import type { AppThunk } from '../../store/types';
import { loadBookmarks, saveEditedBookmarks } from '../bookmarks/thunks';
import { loadLibrary } from '../library/thunks';
import { reportFailure } from '../notices/thunks';
import { loadSettings } from '../settings/thunks';
import { discardPaths, stageReceivedFile } from '../storage/thunks';
import { queueChanged } from '../transcription/slice';
import { extractBackup } from './extractBackup';
import type { Manifest } from './manifest';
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
        await requireFreeSpace(fileStorage, [file]);
      }
      await dispatch(stageReceivedFile(file, archivePath));
      const manifest = await extractBackup(services, archivePath, extractedDirectory);
      await dispatch(saveEditedBookmarks());
      const counts = await dispatch(mergeIntoLibrary(manifest, extractedDirectory));
      await dispatch(reloadRestoredRows());
      return { status: 'restored', counts };
    } catch (error) {
      logger.logError('restoreBackup failed', error);
      return { status: 'restoreFailed', reason: getFailureReason(error) };
    } finally {
      await dispatch(discardPaths([archivePath, extractedDirectory]));
    }
  };
}

/** Moves the files first and writes the rows last, in one transaction. It replaces no file. */
function mergeIntoLibrary(
  manifest: Manifest,
  extractedDirectory: string,
): AppThunk<Promise<RestoreCounts>> {
  return async (dispatch, _getState, { database, fileStorage, paths }) => {
    const addedPaths: string[] = [];
    try {
      for (const { fileUri } of manifest.mediaFiles) {
        const storedPath = paths.resolveFileUri(fileUri);
        if (!(await fileStorage.hasFile(storedPath))) {
          addedPaths.push(storedPath);
          await fileStorage.moveFile(`${extractedDirectory}/${getEntryPath(fileUri)}`, storedPath);
        }
      }
      return await database.runTransaction(transaction => mergeLibraryRows(transaction, manifest));
    } catch (error) {
      await dispatch(discardPaths(addedPaths));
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
