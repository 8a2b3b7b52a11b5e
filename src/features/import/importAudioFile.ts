import type { ReceivedFile } from '../../services/ReceivedFile';
import type { AppThunk } from '../../store/types';
import type { AudioFile, ImportSource } from '../library/model';
import { hasDuplicateAudioFile, insertAudioFile } from '../library/repository';
import { audioFileAdded } from '../library/slice';
import { hasFreeSpace } from '../storage/freeSpace';
import { AUDIO_DIRECTORY_URI } from '../storage/paths';
import { discardPaths, stageReceivedFile } from '../storage/thunks';
import { identifyAudioFormat } from './audioFormats';
import { createTitle, getDisplayName, normalizeFileName, type ImportOutcome } from './model';
import {
  duplicateFound,
  duplicateResolved,
  selectDuplicateAnswer,
  type DuplicateAnswer,
} from './slice';

/**
 * The one import path for picked, shared and uploaded files. It never rejects, and unless the
 * outcome is `imported` it leaves no row and no copy of the file.
 */
export function importAudioFile(
  file: ReceivedFile,
  source: ImportSource,
): AppThunk<Promise<ImportOutcome>> {
  return async (dispatch, _getState, services) => {
    const { audioAnalyzer, fileStorage, logger, paths, secureRandom } = services;
    const id = secureRandom.generateUuid();
    const originalName = normalizeFileName(file.name);
    const { extension, mimeType } = identifyAudioFormat(originalName, file.mimeType);
    const fileUri = `${AUDIO_DIRECTORY_URI}/${id}.${extension}`;
    const stagedPath = `${paths.temporaryDirectory}/${id}.${extension}`;
    const storedPath = paths.resolveFileUri(fileUri);

    async function storeFile(): Promise<ImportOutcome> {
      // A local copy already occupies its space, and moving it takes no more.
      const needsCopy = file.location.kind === 'external';
      if (needsCopy && !(await hasFreeSpace(fileStorage, file.sizeBytes ?? 0))) {
        return { status: 'failed', reason: 'lowStorage' };
      }
      await dispatch(stageReceivedFile(file, stagedPath));
      // The sender can omit or understate sizeBytes, so the copy may have used the reserve.
      if (needsCopy && !(await hasFreeSpace(fileStorage, 0))) {
        return { status: 'failed', reason: 'lowStorage' };
      }
      const probe = await audioAnalyzer.probeAudioFile(stagedPath);
      if (!probe.isPlayable) {
        return { status: 'failed', reason: 'unplayable' };
      }
      const audioFile: AudioFile = {
        id,
        title: createTitle(originalName),
        fileUri,
        originalName,
        mimeType,
        durationMs: probe.durationMs,
        sizeBytes: await fileStorage.getFileSizeBytes(stagedPath),
        importedAt: new Date().toISOString(),
        lastOpenedAt: null,
        lastPositionMs: 0,
        source,
      };
      await fileStorage.moveFile(stagedPath, storedPath);
      return dispatch(addToLibrary(audioFile));
    }

    let outcome: ImportOutcome;
    try {
      outcome = await storeFile();
    } catch (error) {
      logger.logError(`importAudioFile failed for source ${source}`, error);
      // Measured before the partial copy is deleted, which would free the space again.
      const hasSpace = await hasFreeSpace(fileStorage, 0).catch(() => true);
      outcome = { status: 'failed', reason: hasSpace ? 'copyFailed' : 'lowStorage' };
    }
    if (outcome.status !== 'imported') {
      const receivedPaths = file.location.kind === 'localCopy' ? [file.location.path] : [];
      await dispatch(discardPaths([...receivedPaths, stagedPath, storedPath]));
    }
    return outcome;
  };
}

function addToLibrary(audioFile: AudioFile): AppThunk<Promise<ImportOutcome>> {
  return async (dispatch, _getState, { database }) => {
    // One transaction, so that the second of two simultaneous uploads sees the first.
    const isDuplicate = await database.runTransaction(async transaction => {
      if (await hasDuplicateAudioFile(transaction, audioFile)) {
        return true;
      }
      await insertAudioFile(transaction, audioFile);
      return false;
    });
    if (isDuplicate) {
      if ((await dispatch(askAboutDuplicate(audioFile))) === 'skip') {
        return { status: 'skipped' };
      }
      await insertAudioFile(database, audioFile);
    }
    dispatch(audioFileAdded(audioFile));
    return { status: 'imported', audioFile };
  };
}

function askAboutDuplicate({
  id,
  originalName,
}: AudioFile): AppThunk<Promise<DuplicateAnswer | null>> {
  return async (dispatch, getState, { stateObserver }) => {
    dispatch(duplicateFound({ audioFileId: id, fileName: getDisplayName(originalName) }));
    await stateObserver.waitUntil(state => selectDuplicateAnswer(state, id) !== null);
    const answer = selectDuplicateAnswer(getState(), id);
    dispatch(duplicateResolved(id));
    return answer;
  };
}
