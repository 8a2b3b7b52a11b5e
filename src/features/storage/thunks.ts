import type { ReceivedFile } from '../../services/ReceivedFile';
import type { AppThunk } from '../../store/types';
import { AUDIO_DIRECTORY_URI, MEMO_DIRECTORY_URI } from './paths';

export function createStorageDirectories(): AppThunk {
  return async (_dispatch, _getState, { fileStorage, paths }) => {
    await fileStorage.createDirectory(fileStorage.storageDirectory);
    const subdirectories = [
      paths.databaseDirectory,
      paths.temporaryDirectory,
      paths.resolveFileUri(AUDIO_DIRECTORY_URI),
      paths.resolveFileUri(MEMO_DIRECTORY_URI),
    ];
    for (const directory of subdirectories) {
      await fileStorage.createDirectory(directory);
    }
  };
}

/** Moves the app's own copy of `file` to `destinationPath`, or copies another app's original. */
export function stageReceivedFile({ location }: ReceivedFile, destinationPath: string): AppThunk {
  return (_dispatch, _getState, { fileStorage }) =>
    location.kind === 'localCopy'
      ? fileStorage.moveFile(location.path, destinationPath)
      : fileStorage.copyExternalFile(location.uri, destinationPath);
}

/** Never rejects: no row refers to `unusedPaths`, so the next launch deletes what remains. */
export function discardPaths(unusedPaths: readonly string[]): AppThunk {
  return async (_dispatch, _getState, { fileStorage, logger }) => {
    for (const path of unusedPaths) {
      try {
        await fileStorage.deletePath(path);
      } catch (error) {
        logger.logError('deletePath failed for an unused path', error);
      }
    }
  };
}

/** Deletes the media files of rows that have been deleted. */
export function discardMediaFiles(deletedRows: readonly { fileUri: string }[]): AppThunk {
  return (dispatch, _getState, { paths }) =>
    dispatch(discardPaths(deletedRows.map(row => paths.resolveFileUri(row.fileUri))));
}
