import type { AppThunk } from '../../store/types';
import { openDatabase } from '../../database/openDatabase';
import { importAudioFiles, takeIncomingFiles } from '../import/thunks';
import { loadLibrary } from '../library/thunks';
import { loadSettings } from '../settings/thunks';
import {
  deleteAbandonedInboxEntries,
  deleteEarlierTemporaryFiles,
  deleteExpiredExports,
  deleteOrphanedMediaFiles,
  listInboxEntries,
} from '../storage/cleanupThunks';
import { createStorageDirectories } from '../storage/thunks';
import { startupStatusChanged } from './slice';

/** Opens the library. After a failure, no user data has been deleted and it can run again. */
export function startApp(): AppThunk {
  return async (dispatch, _getState, { database, logger, paths }) => {
    dispatch(startupStatusChanged('starting'));
    // First, because these files can fill the storage that opening the library needs.
    await dispatch(deleteEarlierTemporaryFiles());
    await dispatch(deleteExpiredExports());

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

    // A new database beside existing media means that rows were lost, not that files are unused.
    if (!isDatabaseNew) {
      await dispatch(deleteOrphanedMediaFiles());
    }
    // Listed before the queue is read, so that a file that arrives meanwhile is never deleted.
    const inboxEntries = await dispatch(listInboxEntries());
    const incomingFiles = await dispatch(takeIncomingFiles());
    await dispatch(deleteAbandonedInboxEntries(inboxEntries, incomingFiles));
    dispatch(startupStatusChanged('ready'));
    await dispatch(importAudioFiles(incomingFiles, 'share'));
  };
}
