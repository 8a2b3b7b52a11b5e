import type { TranscriptionLanguage } from '../../services/Transcriber';
import type { AppThunk } from '../../store/types';
import type { VoiceMemo } from '../memos/model';
import { queryNextQueuedMemo, updateMemoTranscript } from '../memos/repository';
import { memoChanged } from '../memos/slice';
import { reportFailure } from '../notices/thunks';
import { selectSettings } from '../settings/slice';
import {
  applyOutcome,
  getTranscriptionTimeoutMs,
  resetTranscript,
  type TranscriptionOutcome,
} from './model';
import {
  memoDequeued,
  queueChanged,
  runFinished,
  runStarted,
  selectShouldCancelRun,
} from './slice';

const CANCELLATION: TranscriptionOutcome = { status: 'error', code: 'cancelled' };
const RECOGNIZER_FAILURE: TranscriptionOutcome = { status: 'error', code: 'recognizerFailed' };

export function transcribeNextMemo(): AppThunk {
  return async (dispatch, _getState, { database, logger }) => {
    dispatch(runStarted());
    let memo: VoiceMemo | undefined;
    try {
      const queued = await queryNextQueuedMemo(database);
      if (queued) {
        memo = queued.memo;
        dispatch(memoDequeued({ rowIds: [memo.id, memo.bookmarkId, queued.audioFileId] }));
        await dispatch(saveTranscript({ ...memo, transcriptState: 'running' }));
        const outcome = await dispatch(runRecognizer(memo));
        await dispatch(saveTranscript(applyOutcome(memo, outcome)));
        dispatch(queueChanged());
      }
    } catch (error) {
      // The row is still queued. Showing it as failed offers Retry, where looping would spin.
      logger.logError('The transcription queue failed to access the database', error);
      if (memo) {
        dispatch(memoChanged(applyOutcome(memo, RECOGNIZER_FAILURE)));
      }
    }
    dispatch(runFinished());
  };
}

function saveTranscript(memo: VoiceMemo): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await updateMemoTranscript(database, memo);
    dispatch(memoChanged(memo));
  };
}

function runRecognizer(memo: VoiceMemo): AppThunk<Promise<TranscriptionOutcome>> {
  return async (dispatch, getState, { logger, paths, transcriber }) => {
    if (selectShouldCancelRun(getState())) {
      return CANCELLATION;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<TranscriptionOutcome>(resolve => {
      timer = setTimeout(() => {
        resolve({ status: 'error', code: 'timedOut' });
        void dispatch(cancelTranscription());
      }, getTranscriptionTimeoutMs(memo.durationMs));
    });
    try {
      const { transcriptLocale } = selectSettings(getState());
      const transcription = transcriber.transcribe(
        paths.resolveFileUri(memo.fileUri),
        transcriptLocale,
      );
      const outcome = await Promise.race([timeout, transcription]);
      // Backgrounding or recording can make the recognizer fail before the cancellation reaches it.
      return outcome.status === 'error' && selectShouldCancelRun(getState())
        ? CANCELLATION
        : outcome;
    } catch (error) {
      logger.logError(`transcribe failed for memoId ${memo.id}`, error);
      return RECOGNIZER_FAILURE;
    } finally {
      clearTimeout(timer);
    }
  };
}

/** The memo in progress returns to the queue. */
export function cancelTranscription(): AppThunk {
  return (_dispatch, _getState, { logger, transcriber }) =>
    transcriber
      .cancelTranscription()
      .catch(error => logger.logError('cancelTranscription failed', error));
}

export function retryTranscription(memo: VoiceMemo): AppThunk {
  return async dispatch => {
    try {
      await dispatch(saveTranscript(resetTranscript(memo)));
      dispatch(queueChanged());
    } catch (error) {
      dispatch(
        reportFailure("Transcription didn't start. Free up some storage and try again.", error),
      );
    }
  };
}

/** Resolves to the languages that are ready first, or to an empty list after a failure. */
export function loadLanguages(): AppThunk<Promise<TranscriptionLanguage[]>> {
  return async (_dispatch, _getState, { logger, transcriber }) => {
    try {
      return [...(await transcriber.listLanguages())].sort(
        (first, second) =>
          Number(second.isAvailable) - Number(first.isAvailable) ||
          first.displayName.localeCompare(second.displayName),
      );
    } catch (error) {
      logger.logError('listLanguages failed', error);
      return [];
    }
  };
}

export function checkTranscriptionAvailability(): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { logger, transcriber }) => {
    const { transcriptLocale } = selectSettings(getState());
    try {
      return await transcriber.isAvailable(transcriptLocale);
    } catch (error) {
      logger.logError(`isAvailable failed for locale ${transcriptLocale}`, error);
      return false;
    }
  };
}
