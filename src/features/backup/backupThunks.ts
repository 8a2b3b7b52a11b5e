import { format } from 'date-fns/format';
import type { AppThunk, ThunkServices } from '../../store/types';
import { finalizeBookmarkDeletion } from '../bookmarks/deletionThunks';
import { selectUnsavedBookmarks } from '../bookmarks/slice';
import { saveEditedBookmarks } from '../bookmarks/thunks';
import { ZIP_MIME_TYPE } from '../export/model';
import { shareExportedFile } from '../export/thunks';
import { noticePosted } from '../notices/slice';
import { reportFailure } from '../notices/thunks';
import { MEDIA_DIRECTORY_URI, type StoragePaths } from '../storage/paths';
import { discardPaths } from '../storage/thunks';
import { verifyArchive } from '../storage/verifyArchive';
import type { Manifest } from './manifest';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getEntryPath,
  getFailureReason,
  MANIFEST_FILE_NAME,
  type BackupArchive,
} from './model';
import { queryLibraryRows } from './repository';
import { requireFreeSpace } from './requireFreeSpace';
import { backupTaskChanged, isSavingChanged, selectBackupTask } from './slice';

// One fixed directory, so that at most one copy of the whole library is left in the cache.
function getBackupDirectory(paths: StoragePaths): string {
  return `${paths.exportDirectory}/backup`;
}

export function createBackup(): AppThunk {
  return async (dispatch, getState, services) => {
    if (selectBackupTask(getState())) {
      return;
    }
    dispatch(backupTaskChanged({ status: 'backingUp' }));
    await dispatch(discardBackup());
    await dispatch(saveEditedBookmarks());
    // The whole media directory is archived, so a deleted bookmark's memo files must be gone.
    await dispatch(finalizeBookmarkDeletion());
    try {
      const [unsavedBookmark] = selectUnsavedBookmarks(getState());
      if (unsavedBookmark) {
        throw new Error(`Bookmark ${unsavedBookmark.id} has an unsaved edit`);
      }
      const manifest = await buildManifest(services);
      await requireFreeSpace(services.fileStorage, manifest.mediaFiles);
      const archive = await writeArchive(services, manifest);
      dispatch(backupTaskChanged({ status: 'backupReady', archive }));
    } catch (error) {
      services.logger.logError('createBackup failed', error);
      await dispatch(discardBackup());
      dispatch(backupTaskChanged({ status: 'backupFailed', reason: getFailureReason(error) }));
    }
  };
}

async function buildManifest({ database, fileStorage, paths }: ThunkServices): Promise<Manifest> {
  const rows = await database.runTransaction(queryLibraryRows);
  const mediaFiles: Manifest['mediaFiles'] = [];
  for (const { fileUri } of [...rows.audioFiles, ...rows.memos]) {
    const path = paths.resolveFileUri(fileUri);
    // A file that has gone missing must not prevent a backup of its bookmarks and of the rest.
    if (await fileStorage.hasFile(path)) {
      mediaFiles.push({ fileUri, sizeBytes: await fileStorage.getFileSizeBytes(path) });
    }
  }
  const createdAt = new Date().toISOString();
  return { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, ...rows, mediaFiles };
}

async function writeArchive(
  { archiver, fileStorage, paths }: ThunkServices,
  manifest: Manifest,
): Promise<BackupArchive> {
  const outputDirectory = getBackupDirectory(paths);
  const manifestPath = `${outputDirectory}/${MANIFEST_FILE_NAME}`;
  const path = `${outputDirectory}/Hearmark backup ${format(manifest.createdAt, 'yyyy-MM-dd HH.mm')}.zip`;
  await fileStorage.createDirectory(outputDirectory);
  await fileStorage.writeTextFile(manifestPath, JSON.stringify(manifest));
  await archiver.createArchive([paths.resolveFileUri(MEDIA_DIRECTORY_URI), manifestPath], path);

  const expectedSizes = new Map(
    manifest.mediaFiles.map(file => [getEntryPath(file.fileUri), file.sizeBytes]),
  );
  expectedSizes.set(MANIFEST_FILE_NAME, await fileStorage.getFileSizeBytes(manifestPath));
  await verifyArchive(archiver, path, expectedSizes);
  await fileStorage.deletePath(manifestPath);
  return { path, sizeBytes: await fileStorage.getFileSizeBytes(path) };
}

export function discardBackup(): AppThunk {
  return (dispatch, _getState, { paths }) => dispatch(discardPaths([getBackupDirectory(paths)]));
}

export function shareBackup({ path }: BackupArchive): AppThunk {
  return shareExportedFile({ path, mimeType: ZIP_MIME_TYPE });
}

/** If the user cancels the picker or the copy fails, the backup is offered again. */
export function saveBackup(archive: BackupArchive): AppThunk {
  return async (dispatch, _getState, { documentPicker }) => {
    dispatch(isSavingChanged(true));
    try {
      if (await documentPicker.saveFileCopy(archive.path, ZIP_MIME_TYPE)) {
        dispatch(noticePosted({ kind: 'info', message: 'Backup saved' }));
        await dispatch(discardPaths([archive.path]));
        return;
      }
    } catch (error) {
      dispatch(reportFailure("The backup wasn't saved. Choose another place, or share it.", error));
    } finally {
      dispatch(isSavingChanged(false));
    }
    dispatch(backupTaskChanged({ status: 'backupReady', archive }));
  };
}
