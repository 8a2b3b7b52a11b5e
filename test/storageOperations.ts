import { restorePickedBackup } from '../src/features/backup/restoreThunks';
import { selectBackupTask } from '../src/features/backup/slice';
import { deleteBookmark, finalizeBookmarkDeletion } from '../src/features/bookmarks/deletionThunks';
import { selectBookmark } from '../src/features/bookmarks/slice';
import { importPickedFiles } from '../src/features/import/thunks';
import { selectLibraryEntries } from '../src/features/library/slice';
import { deleteAudioFile } from '../src/features/library/thunks';
import { selectBookmarkMemos } from '../src/features/memos/slice';
import { deleteMemo } from '../src/features/memos/thunks';
import { openAudioFile } from '../src/features/playback/loadThunks';
import { startRecording, stopAndSaveRecording } from '../src/features/recording/thunks';
import type { RootState } from '../src/store/types';
import { createBackupBytes } from './backupActions';
import { createAudioFileFixture, createBookmarkFixture, createMemoFixture } from './factories';
import type { FakeServices } from './fakes/createFakeServices';
import { launchApp, type TestApp } from './launchApp';
import { createExternalFile, createInboxFile } from './receivedFiles';
import { readStoredLibrary } from './storedLibrary';

export interface StorageOperation {
  name: string;
  prepareApp?: (app: TestApp) => unknown;
  startOperation: (app: TestApp) => unknown;
  /** Whether the app shows the operation as done. */
  isAcknowledged: (state: RootState) => boolean;
  /** How the completed operation differs from `INITIAL_SUMMARY`. */
  expectedChanges: Partial<typeof INITIAL_SUMMARY>;
}

function createAnnotatedFile(title: string, note: string, memoDurationMs: number) {
  const audioFile = createAudioFileFixture({ title });
  const bookmark = createBookmarkFixture(audioFile, { note });
  return { audioFile, bookmark, memo: createMemoFixture(bookmark, { durationMs: memoDurationMs }) };
}

function createLibrary(...files: ReturnType<typeof createAnnotatedFile>[]) {
  return {
    audioFiles: files.map(file => file.audioFile),
    bookmarks: files.map(file => file.bookmark),
    memos: files.map(file => file.memo),
  };
}

const interview = createAnnotatedFile('Interview', 'Good quote', 1000);
const lecture = createAnnotatedFile('Lecture', 'Key idea', 2000);
const rehearsal = createAnnotatedFile('Rehearsal', 'Late entry', 3000);

export const INITIAL_LIBRARY = createLibrary(interview, lecture);

export const INITIAL_SUMMARY = {
  titles: ['Interview', 'Lecture'],
  notes: ['Good quote', 'Key idea'],
  memoDurationsMs: [1000, 2000],
};

export async function summarizeStoredLibrary(services: FakeServices) {
  const { audioFiles, bookmarks, memos } = await readStoredLibrary(services);
  return {
    titles: audioFiles.map(audioFile => audioFile.title).sort(),
    notes: bookmarks.map(bookmark => bookmark.note).sort(),
    memoDurationsMs: memos.map(memo => memo.durationMs).sort((first, second) => first - second),
  };
}

/** `services` must hold `INITIAL_LIBRARY`. */
export async function launchForOperation(services: FakeServices, operation: StorageOperation) {
  const app = await launchApp(services);
  await app.dispatch(openAudioFile(interview.audioFile.id));
  await operation.prepareApp?.(app);
  return app;
}

let backupBytes: Buffer | undefined;

export const STORAGE_OPERATIONS: StorageOperation[] = [
  {
    name: 'importing a picked file',
    prepareApp: app => app.documentPicker.pickedFiles.push(createExternalFile(app, 'Talk.mp3')),
    startOperation: app => app.dispatch(importPickedFiles()),
    isAcknowledged: state => selectLibraryEntries(state).length === 3,
    expectedChanges: { titles: ['Interview', 'Lecture', 'Talk'] },
  },
  {
    name: 'importing an inbox copy',
    startOperation: app => app.incomingFiles.shareFiles(createInboxFile(app, 'Talk.mp3')),
    isAcknowledged: state => selectLibraryEntries(state).length === 3,
    expectedChanges: { titles: ['Interview', 'Lecture', 'Talk'] },
  },
  {
    name: 'saving a memo',
    prepareApp: async app => {
      await app.dispatch(startRecording(interview.bookmark.id));
      app.memoRecorder.recordUntil(7000);
    },
    startOperation: app => app.dispatch(stopAndSaveRecording('finished')),
    isAcknowledged: state => selectBookmarkMemos(state, interview.bookmark.id).length === 2,
    expectedChanges: { memoDurationsMs: [1000, 2000, 7000] },
  },
  {
    name: 'deleting a file',
    startOperation: app => app.dispatch(deleteAudioFile(interview.audioFile)),
    isAcknowledged: state => selectLibraryEntries(state).length === 1,
    expectedChanges: { titles: ['Lecture'], notes: ['Key idea'], memoDurationsMs: [2000] },
  },
  {
    name: 'deleting a bookmark',
    startOperation: async app => {
      await app.dispatch(deleteBookmark(interview.bookmark.id));
      await app.dispatch(finalizeBookmarkDeletion());
    },
    isAcknowledged: state => selectBookmark(state, interview.bookmark.id) === undefined,
    expectedChanges: { notes: ['Key idea'], memoDurationsMs: [2000] },
  },
  {
    name: 'deleting a memo',
    startOperation: app => app.dispatch(deleteMemo(interview.memo)),
    isAcknowledged: state => selectBookmarkMemos(state, interview.bookmark.id).length === 0,
    expectedChanges: { memoDurationsMs: [2000] },
  },
  {
    name: 'restoring a backup',
    prepareApp: async app => {
      backupBytes ??= await createBackupBytes(createLibrary(interview, rehearsal));
      app.documentPicker.pickedFiles.push(createExternalFile(app, 'Backup.zip', backupBytes));
    },
    startOperation: app => app.dispatch(restorePickedBackup()),
    isAcknowledged: state => selectBackupTask(state)?.status === 'restored',
    expectedChanges: {
      titles: ['Interview', 'Lecture', 'Rehearsal'],
      notes: ['Good quote', 'Key idea', 'Late entry'],
      memoDurationsMs: [1000, 2000, 3000],
    },
  },
];
