import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createBackup } from '../src/features/backup/backupThunks';
import type { Manifest } from '../src/features/backup/manifest';
import { restorePickedBackup } from '../src/features/backup/restoreThunks';
import { backupTaskChanged, selectBackupTask } from '../src/features/backup/slice';
import { launchWithLibrary, type TestApp } from './launchApp';
import { createExternalFile } from './receivedFiles';
import { readStoredLibrary, type LibraryFixture } from './storedLibrary';

/** Returns the finished task, and dismisses it as closing the sheet does. */
export function takeBackupTask(app: TestApp) {
  const task = selectBackupTask(app.getState());
  app.dispatch(backupTaskChanged(null));
  return task;
}

export async function backUpApp(app: TestApp) {
  await app.dispatch(createBackup());
  const task = takeBackupTask(app);
  if (task?.status !== 'backupReady') {
    throw new Error(`The backup task is ${JSON.stringify(task)}`);
  }
  return task.archive;
}

/** The ZIP that another phone with `library` makes. */
export async function createBackupBytes(library: LibraryFixture) {
  const app = await launchWithLibrary(library);
  return app.fileStorage.readFile((await backUpApp(app)).path);
}

export async function restoreBytes(
  app: TestApp,
  archiveBytes: Uint8Array,
  createPickedFile = createExternalFile,
) {
  app.documentPicker.pickedFiles = [createPickedFile(app, 'backup.zip', archiveBytes)];
  await app.dispatch(restorePickedBackup());
  return takeBackupTask(app);
}

export function readManifest(archiveBytes: Uint8Array): Manifest {
  return JSON.parse(strFromU8(unzipSync(archiveBytes)['manifest.json']));
}

export function replaceEntry(archiveBytes: Uint8Array, entryPath: string, text: string) {
  return zipSync({ ...unzipSync(new Uint8Array(archiveBytes)), [entryPath]: strToU8(text) });
}

/** Every row, and the content of every media file. */
export async function readLibraryContents(app: TestApp) {
  const { fileStorage } = app;
  const mediaPaths = fileStorage.listFilePaths('/storage/media');
  return {
    ...(await readStoredLibrary(app)),
    files: Object.fromEntries(
      mediaPaths.map(path => [path, fileStorage.readFile(path).toString('latin1')]),
    ),
  };
}
