import type { ReceivedFile } from '../../services/ReceivedFile';
import type { AppThunk } from '../../store/types';
import { openDatabase } from '../../database/openDatabase';
import { importAudioFiles, takeIncomingFiles } from '../import/thunks';
import { loadLibrary } from '../library/thunks';
import { loadSettings } from '../settings/thunks';
import {
  deleteAbandonedInboxFiles,
  deleteEarlierTemporaryFiles,
  deleteExpiredExports,
  deleteOrphanedMediaFiles,
} from '../storage/cleanupThunks';
import { createStorageDirectories } from '../storage/thunks';
import { startupStatusChanged } from './slice';

/** Opens the library. After a failure, nothing has been deleted and it can be dispatched again. */
export function startApp(): AppThunk {
  return async (dispatch, _getState, { database, logger, paths }) => {
    dispatch(startupStatusChanged('starting'));
    let isDatabaseNew: boolean;
    try {
      await dispatch(createStorageDirectories());
      isDatabaseNew = (await openDatabase(database, paths.databaseDirectory)).isNew;
      await dispatch(loadSettings());
      await dispatch(loadLibrary());
    } catch (error) {
      logger.logError('startApp failed to open the database', error);
      dispatch(startupStatusChanged('failed'));
      return;
    }

    const incomingFiles = await dispatch(takeIncomingFiles());
    await dispatch(deleteUnusedFiles(incomingFiles, isDatabaseNew));
    dispatch(startupStatusChanged('ready'));
    await dispatch(importAudioFiles(incomingFiles, 'share'));
  };
}

function deleteUnusedFiles(incomingFiles: ReceivedFile[], isDatabaseNew: boolean): AppThunk {
  return async (dispatch, _getState, { logger }) => {
    try {
      await dispatch(deleteEarlierTemporaryFiles());
      await dispatch(deleteExpiredExports());
      await dispatch(deleteAbandonedInboxFiles(incomingFiles));
      // A new database beside existing media means that rows were lost, not that files are unused.
      if (!isDatabaseNew) {
        await dispatch(deleteOrphanedMediaFiles());
      }
    } catch (error) {
      logger.logError('startApp failed to delete unused files', error);
    }
  };
}
