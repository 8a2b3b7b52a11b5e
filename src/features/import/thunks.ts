import type { ReceivedFile } from '../../services/ReceivedFile';
import type { AppThunk } from '../../store/types';
import { formatCount } from '../../utils/formatCount';
import type { ImportSource } from '../library/model';
import { selectIsAppReady } from '../lifecycle/slice';
import { noticePosted } from '../notices/slice';
import { reportFailure } from '../notices/thunks';
import { AUDIO_EXTENSIONS } from './audioFormats';
import { importAudioFile } from './importAudioFile';
import { getDisplayName } from './model';
import {
  audioFileToOpenChanged,
  batchFinished,
  batchProgressed,
  summaryAdded,
  type ImportSummary,
} from './slice';

export function importPickedFiles(): AppThunk {
  return async (dispatch, _getState, { documentPicker }) => {
    try {
      const files = await documentPicker.pickAudioFiles(AUDIO_EXTENSIONS);
      await dispatch(importAudioFiles(files, 'files'));
    } catch (error) {
      dispatch(reportFailure("Your files couldn't be opened. Try again.", error));
    }
  };
}

export function importIncomingFiles(): AppThunk {
  return async (dispatch, _getState, { stateObserver }) => {
    await stateObserver.waitUntil(selectIsAppReady);
    const files = await dispatch(takeIncomingFiles());
    await dispatch(importAudioFiles(files, 'share'));
  };
}

export function takeIncomingFiles(): AppThunk<Promise<ReceivedFile[]>> {
  return async (dispatch, _getState, { incomingFiles }) => {
    try {
      return await incomingFiles.takeQueuedFiles();
    } catch (error) {
      dispatch(reportFailure("The shared file didn't arrive. Share it again.", error));
      return [];
    }
  };
}

/** Imports `files` one after another. A file that fails does not stop the others. */
export function importAudioFiles(files: readonly ReceivedFile[], source: ImportSource): AppThunk {
  return async (dispatch, _getState, { secureRandom }) => {
    const batchId = secureRandom.generateUuid();
    const fileCount = files.length;
    const summary: ImportSummary = { importedCount: 0, failures: [] };

    for (const [fileIndex, file] of files.entries()) {
      const fileName = getDisplayName(file.name);
      dispatch(batchProgressed({ batchId, fileName, fileIndex, fileCount }));
      const outcome = await dispatch(importAudioFile(file, source));
      if (outcome.status === 'failed') {
        summary.failures.push({ fileName, reason: outcome.reason });
      } else if (outcome.status === 'imported') {
        summary.importedCount += 1;
        if (fileCount === 1) {
          dispatch(audioFileToOpenChanged(outcome.audioFile.id));
        }
      }
    }
    dispatch(batchFinished(batchId));

    if (summary.failures.length > 0) {
      dispatch(summaryAdded(summary));
    } else if (fileCount > 1 && summary.importedCount > 0) {
      const message = `${formatCount(summary.importedCount, 'file')} added to your library`;
      dispatch(noticePosted({ kind: 'info', message }));
    }
  };
}
