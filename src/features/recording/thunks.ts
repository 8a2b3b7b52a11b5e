import type { AppThunk } from '../../store/types';
import { selectIsInForeground } from '../lifecycle/slice';
import type { VoiceMemo } from '../memos/model';
import { insertMemo } from '../memos/repository';
import { memoAdded } from '../memos/slice';
import { stopMemo } from '../memos/thunks';
import { selectIsPlaying } from '../playback/slice';
import { pausePlayback } from '../playback/transportThunks';
import { hasFreeSpace } from '../storage/freeSpace';
import { MEMO_DIRECTORY_URI, type StoragePaths } from '../storage/paths';
import { discardPaths } from '../storage/thunks';
import type { RecordingSession, RecordingStatus, StopCause } from './model';
import {
  recordingProgressed,
  recordingSessionChanged,
  recordingStatusChanged,
  selectRecordingSession,
} from './slice';

function locateRecording(
  paths: StoragePaths,
  memoId: string,
): { fileUri: string; temporaryPath: string; storedPath: string } {
  const fileUri = `${MEMO_DIRECTORY_URI}/${memoId}.m4a`;
  return {
    fileUri,
    temporaryPath: `${paths.temporaryDirectory}/${memoId}.m4a`,
    storedPath: paths.resolveFileUri(fileUri),
  };
}

export function startRecording(bookmarkId: string): AppThunk {
  return async (dispatch, getState, { logger, secureRandom }) => {
    if (selectRecordingSession(getState())) {
      return;
    }
    const memoId = secureRandom.generateUuid();
    dispatch(recordingSessionChanged({ memoId, bookmarkId, status: 'requestingPermission' }));
    try {
      dispatch(recordingStatusChanged(await dispatch(startRecorder(memoId))));
    } catch (error) {
      logger.logError(`startRecording failed for bookmarkId ${bookmarkId}`, error);
      dispatch(recordingStatusChanged('startFailed'));
    }
  };
}

function startRecorder(memoId: string): AppThunk<Promise<RecordingStatus>> {
  return async (dispatch, getState, services) => {
    const { fileStorage, memoRecorder, paths, permissions, stateObserver } = services;
    if (!(await permissions.requestMicrophoneAccess())) {
      return 'permissionDenied';
    }
    // Android's permission prompt backgrounds the app, which would end the recording at once.
    await stateObserver.waitUntil(selectIsInForeground);
    if (!(await hasFreeSpace(fileStorage, 0))) {
      return 'lowStorage';
    }
    dispatch(recordingStatusChanged('starting'));
    await Promise.all([dispatch(pausePlayback()), dispatch(stopMemo())]);
    await memoRecorder.startRecording(locateRecording(paths, memoId).temporaryPath, progress =>
      dispatch(recordingProgressed(progress)),
    );
    // Headphones can resume playback while the recorder starts.
    if (selectIsPlaying(getState())) {
      await dispatch(pausePlayback());
    }
    return 'recording';
  };
}

/** Never rejects: after an interruption the recorder can fail although its file is complete. */
function stopRecorder(): AppThunk {
  return (_dispatch, _getState, { logger, memoRecorder }) =>
    memoRecorder.stopRecording().catch(error => logger.logError('stopRecording failed', error));
}

export function stopAndSaveRecording(cause: StopCause): AppThunk {
  return async (dispatch, getState) => {
    const session = selectRecordingSession(getState());
    if (session?.status === 'recording') {
      dispatch(recordingStatusChanged('saving'));
      await dispatch(stopRecorder());
      await dispatch(storeMemo(session, cause));
    }
  };
}

/** Retries a failed save. It does nothing in any other status, so a memo is stored only once. */
export function saveStoppedRecording(): AppThunk {
  return async (dispatch, getState) => {
    const session = selectRecordingSession(getState());
    if (session?.status === 'saveFailed') {
      dispatch(recordingStatusChanged('saving'));
      await dispatch(storeMemo(session, 'finished'));
    }
  };
}

function storeMemo(session: RecordingSession, cause: StopCause): AppThunk {
  return async (dispatch, _getState, { audioAnalyzer, database, fileStorage, logger, paths }) => {
    const { fileUri, temporaryPath, storedPath } = locateRecording(paths, session.memoId);
    try {
      if (await fileStorage.hasFile(temporaryPath)) {
        await fileStorage.moveFile(temporaryPath, storedPath);
      }
      const probe = await audioAnalyzer.probeAudioFile(storedPath);
      if (!probe.isPlayable) {
        await dispatch(discardPaths([storedPath]));
        dispatch(recordingStatusChanged('nothingRecorded'));
        return;
      }
      const memo: VoiceMemo = {
        id: session.memoId,
        bookmarkId: session.bookmarkId,
        fileUri,
        durationMs: probe.durationMs,
        createdAt: new Date().toISOString(),
        transcript: null,
        transcriptState: 'pending',
        transcriptError: null,
      };
      await insertMemo(database, memo);
      dispatch(memoAdded(memo));
      dispatch(recordingStatusChanged(cause));
    } catch (error) {
      logger.logError(`Saving the recording failed for memoId ${session.memoId}`, error);
      dispatch(recordingStatusChanged('saveFailed'));
    }
  };
}

export function discardRecording(): AppThunk {
  return async (dispatch, getState, { paths }) => {
    const session = selectRecordingSession(getState());
    // In any other status there is no recording, or it already belongs to a saved memo.
    if (session?.status !== 'recording' && session?.status !== 'saveFailed') {
      return;
    }
    dispatch(recordingStatusChanged('finished'));
    if (session.status === 'recording') {
      await dispatch(stopRecorder());
    }
    const { temporaryPath, storedPath } = locateRecording(paths, session.memoId);
    await dispatch(discardPaths([temporaryPath, storedPath]));
  };
}
