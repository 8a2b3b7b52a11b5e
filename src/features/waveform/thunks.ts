import type { TimeRange } from '../../services/TimeRange';
import type { AppThunk } from '../../store/types';
import type { AudioFile } from '../library/model';
import { selectAudioFile } from '../library/slice';
import { selectLoadingAudioFileId } from '../playback/slice';
import {
  CHUNK_DURATION_MS,
  getChunkWindow,
  listChunkIndexes,
  listSampleWindows,
  OVERVIEW_BAR_COUNT,
  PEAK_INTERVAL_MS,
  reducePeaksToBars,
} from './model';
import { evictChunks, insertChunk, insertOverview, queryChunk, queryOverview } from './repository';

/** A longer range is sampled, not decoded whole. */
const MAX_DECODED_RANGE_MS = 8 * CHUNK_DURATION_MS;

/** One level (0 to 255) per bar, or null if extraction failed or `signal` aborted. */
type BarsThunk = AppThunk<Promise<Uint8Array | null>>;

export function loadRangeBars(
  audioFileId: string,
  range: TimeRange,
  barCount: number,
  signal: AbortSignal,
): BarsThunk {
  return dispatch =>
    dispatch(
      loadBarsOrNull(audioFileId, signal, async audioFile => {
        if (range.endMs - range.startMs > MAX_DECODED_RANGE_MS) {
          return dispatch(sampleBars(audioFile, range, barCount, signal));
        }
        const chunkLoads = listChunkIndexes(range, audioFile.durationMs).map(
          async index => [index, await dispatch(loadChunk(audioFile, index, signal))] as const,
        );
        return reducePeaksToBars(new Map(await Promise.all(chunkLoads)), range, barCount);
      }),
    );
}

export function loadOverviewBars(audioFileId: string, signal: AbortSignal): BarsThunk {
  return (dispatch, _getState, { database, logger }) =>
    dispatch(
      loadBarsOrNull(audioFileId, signal, async audioFile => {
        const cachedBars = await queryOverview(database, audioFileId);
        if (cachedBars) {
          return cachedBars;
        }
        const wholeFile = { startMs: 0, endMs: audioFile.durationMs };
        const bars = await dispatch(sampleBars(audioFile, wholeFile, OVERVIEW_BAR_COUNT, signal));
        await insertOverview(database, audioFileId, bars).catch(error =>
          logger.logError(`insertOverview failed for audioFileId ${audioFileId}`, error),
        );
        return bars;
      }),
    );
}

function loadBarsOrNull(
  audioFileId: string,
  signal: AbortSignal,
  loadBars: (audioFile: AudioFile) => Promise<Uint8Array>,
): BarsThunk {
  return async (_dispatch, getState, { logger }) => {
    const audioFile = selectAudioFile(getState(), audioFileId);
    try {
      return audioFile ? await loadBars(audioFile) : null;
    } catch (error) {
      if (!signal.aborted) {
        logger.logError(`Loading peaks failed for audioFileId ${audioFileId}`, error);
      }
      return null;
    }
  };
}

function loadChunk(
  audioFile: AudioFile,
  chunkIndex: number,
  signal: AbortSignal,
): AppThunk<Promise<Uint8Array>> {
  return async (dispatch, _getState, { database, logger, waveformCacheLimitBytes }) => {
    async function extractChunk(): Promise<Uint8Array> {
      // Read again under the lock, so that neighbouring tiles decode a shared chunk once.
      const cachedPeaks = await queryChunk(database, audioFile.id, chunkIndex);
      if (cachedPeaks) {
        return cachedPeaks;
      }
      const [peaks = new Uint8Array()] = await dispatch(
        extractPeaks(audioFile, [getChunkWindow(chunkIndex)], signal),
      );
      await database
        .runTransaction(async transaction => {
          await insertChunk(transaction, audioFile.id, chunkIndex, peaks);
          await evictChunks(transaction, waveformCacheLimitBytes);
        })
        .catch(error => logger.logError(`insertChunk failed for chunkIndex ${chunkIndex}`, error));
      return peaks;
    }

    return (
      (await queryChunk(database, audioFile.id, chunkIndex)) ??
      dispatch(runExtraction(audioFile.id, extractChunk))
    );
  };
}

function sampleBars(
  audioFile: AudioFile,
  range: TimeRange,
  barCount: number,
  signal: AbortSignal,
): AppThunk<Promise<Uint8Array>> {
  return async dispatch => {
    const windows = listSampleWindows(range, barCount);
    const peaksByWindow = await dispatch(
      runExtraction(audioFile.id, () => dispatch(extractPeaks(audioFile, windows, signal))),
    );
    return Uint8Array.from(peaksByWindow, peaks => Math.max(0, ...peaks));
  };
}

/** Runs one extraction at a time, and none while the player is parsing the same file. */
function runExtraction<Peaks>(
  audioFileId: string,
  decodePeaks: () => Promise<Peaks>,
): AppThunk<Promise<Peaks>> {
  return async (_dispatch, _getState, { peakExtractionMutex, stateObserver }) => {
    await stateObserver.waitUntil(state => selectLoadingAudioFileId(state) !== audioFileId);
    return peakExtractionMutex.runExclusive(decodePeaks);
  };
}

function extractPeaks(
  audioFile: AudioFile,
  windows: TimeRange[],
  signal: AbortSignal,
): AppThunk<Promise<Uint8Array[]>> {
  return (_dispatch, _getState, { audioAnalyzer, paths }) =>
    audioAnalyzer.extractPeaks(
      { path: paths.resolveFileUri(audioFile.fileUri), windows, peakIntervalMs: PEAK_INTERVAL_MS },
      signal,
    );
}
