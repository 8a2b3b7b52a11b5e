import type { DirectoryEntry } from '../../services/FileStorage';
import type { ReceivedFile } from '../../services/ReceivedFile';
import type { AppThunk } from '../../store/types';
import { AUDIO_DIRECTORY_URI, MEMO_DIRECTORY_URI } from './paths';
import { queryReferencedFileUris } from './repository';
import { discardPaths } from './thunks';

// The app that received an export may read it long after the share sheet has closed.
const EXPORT_LIFETIME_MS = 24 * 60 * 60 * 1000;

export function deleteEarlierTemporaryFiles(): AppThunk {
  return (dispatch, _getState, { paths }) =>
    dispatch(
      discardDirectoryEntries(
        paths.temporaryRoot,
        entry => `${paths.temporaryRoot}/${entry.name}` !== paths.temporaryDirectory,
      ),
    );
}

export function deleteExpiredExports(): AppThunk {
  return (dispatch, _getState, { paths }) =>
    dispatch(
      discardDirectoryEntries(
        paths.exportDirectory,
        entry => Date.now() - entry.modifiedAtMs > EXPORT_LIFETIME_MS,
      ),
    );
}

export function listInboxEntries(): AppThunk<Promise<DirectoryEntry[]>> {
  return async (dispatch, _getState, { incomingFiles: { inboxDirectories } }) => {
    const listings = inboxDirectories.map(directory => dispatch(listDirectoryEntries(directory)));
    return (await Promise.all(listings)).flat();
  };
}

export function deleteAbandonedInboxEntries(
  inboxEntries: readonly DirectoryEntry[],
  queuedFiles: readonly ReceivedFile[],
): AppThunk {
  // Names are compared, not paths, because iOS spells one directory both /var and /private/var.
  const queuedNames = queuedFiles.flatMap(({ location }) =>
    location.kind === 'localCopy' ? location.path.normalize().split('/') : [],
  );
  const abandonedEntries = inboxEntries.filter(
    entry => !queuedNames.includes(entry.name.normalize()),
  );
  return discardPaths(abandonedEntries.map(entry => entry.path));
}

/** Must not overlap an import, a memo save or a restore, which write the file before its row. */
export function deleteOrphanedMediaFiles(): AppThunk {
  return async (dispatch, _getState, { database, logger, paths }) => {
    try {
      const referencedFileUris = await queryReferencedFileUris(database);
      for (const directoryUri of [AUDIO_DIRECTORY_URI, MEMO_DIRECTORY_URI]) {
        await dispatch(
          discardDirectoryEntries(
            paths.resolveFileUri(directoryUri),
            entry => !referencedFileUris.has(`${directoryUri}/${entry.name}`),
          ),
        );
      }
    } catch (error) {
      logger.logError('queryReferencedFileUris failed', error);
    }
  };
}

function discardDirectoryEntries(
  directory: string,
  isUnused: (entry: DirectoryEntry) => boolean,
): AppThunk {
  return async dispatch => {
    const entries = await dispatch(listDirectoryEntries(directory));
    await dispatch(discardPaths(entries.filter(isUnused).map(entry => entry.path)));
  };
}

/** Resolves to no entries after a failure, which only postpones their deletion. */
function listDirectoryEntries(directory: string): AppThunk<Promise<DirectoryEntry[]>> {
  return async (_dispatch, _getState, { fileStorage, logger }) => {
    try {
      return await fileStorage.listDirectory(directory);
    } catch (error) {
      logger.logError(`listDirectory failed for directory ${directory}`, error);
      return [];
    }
  };
}
