import { deleteAudioFile } from '../../../src/features/library/thunks';
import { selectPendingNotice } from '../../../src/features/notices/slice';
import { openAudioFile } from '../../../src/features/playback/loadThunks';
import { insertChunk } from '../../../src/features/waveform/repository';
import { loadOverviewBars, loadRangeBars } from '../../../src/features/waveform/thunks';
import { deferResults, failWrites } from '../../../test/faultInjection';
import {
  advanceTime,
  createPhone,
  launchApp,
  launchWithLibrary,
  relaunchApp,
  type TestApp,
} from '../../../test/launchApp';
import { INTERVIEW, LECTURE } from '../../../test/player/fixtures';
import {
  launchPlayer,
  playToPosition,
  readStoredBookmarks,
  tapBookmark,
} from '../../../test/player/storeActions';

/** Loads four bars of INTERVIEW, which is silent except from 10 s to 12 s. */
async function loadBars(
  app: TestApp,
  startMs: number,
  endMs: number,
  signal = new AbortController().signal,
) {
  const bars = await app.dispatch(loadRangeBars(INTERVIEW.id, { startMs, endMs }, 4, signal));
  return bars && [...bars];
}

function loadOverview(app: TestApp, audioFile = INTERVIEW) {
  return app.dispatch(loadOverviewBars(audioFile.id, new AbortController().signal));
}

function listDecodedWindows({ audioAnalyzer }: TestApp) {
  return audioAnalyzer.peakRequests.flatMap(request => request.windows);
}

function readCachedChunks({ database }: TestApp) {
  return database.queryRows(
    'SELECT chunk_index AS chunkIndex, length(peaks) AS sizeBytes FROM waveform_chunks ORDER BY 1',
  );
}

describe('a range', () => {
  test('shows a tone where it is in the file', async () => {
    const app = await launchPlayer();

    expect(await loadBars(app, 8000, 16_000)).toEqual([0, 255, 0, 0]);
  });

  test('joins the peaks of two chunks', async () => {
    const app = await launchPlayer();
    app.audioAnalyzer.toneRange = { startMs: 29_980, endMs: 30_020 };

    expect(await loadBars(app, 28_000, 32_000)).toEqual([0, 255, 255, 0]);
  });

  test('decodes only its own 30 s chunk of a 30-hour file', async () => {
    const app = await launchPlayer({ audioFiles: [{ ...INTERVIEW, durationMs: 108_000_000 }] });

    await loadBars(app, 90_001_000, 90_009_000);

    expect(listDecodedWindows(app)).toEqual([{ startMs: 90_000_000, endMs: 90_030_000 }]);
  });

  test('decodes no chunk past the end of the file', async () => {
    const app = await launchPlayer();

    await loadBars(app, 590_000, 680_000);

    expect(listDecodedWindows(app)).toEqual([{ startMs: 570_000, endMs: 600_000 }]);
  });

  test('is sampled, one short window per bar, when it is long', async () => {
    const app = await launchPlayer();

    await loadBars(app, 0, 400_000);

    expect(listDecodedWindows(app).map(({ endMs }) => endMs)).toEqual([
      200, 100_200, 200_200, 300_200,
    ]);
  });

  test('has no bars when extraction fails', async () => {
    const app = await launchPlayer();
    jest.spyOn(app.audioAnalyzer, 'extractPeaks').mockRejectedValue(new Error('Decoding failed'));

    expect(await loadBars(app, 8000, 16_000)).toBeNull();
  });

  test('is cancelled without a logged error', async () => {
    const app = await launchPlayer();
    const controller = new AbortController();
    const loading = loadBars(app, 8000, 16_000, controller.signal);

    controller.abort();

    expect(await loading).toBeNull();
    expect(app.logger.errors).toEqual([]);
  });
});

describe('the cache', () => {
  test('serves a chunk after a restart', async () => {
    const firstLaunch = await launchPlayer();
    await loadBars(firstLaunch, 0, 8000);
    const app = await relaunchApp(firstLaunch);

    expect(await loadBars(app, 8000, 16_000)).toEqual([0, 255, 0, 0]);
    expect(listDecodedWindows(app)).toEqual([]);
  });

  test('lets concurrent ranges decode a shared chunk once', async () => {
    const app = await launchPlayer();

    await Promise.all([loadBars(app, 0, 8000), loadBars(app, 8000, 16_000)]);

    expect(listDecodedWindows(app)).toHaveLength(1);
  });

  test('keeps the newest chunks that fit in its size limit', async () => {
    const phone = await createPhone({ audioFiles: [INTERVIEW] });
    const app = await launchApp({ ...phone, waveformCacheLimitBytes: 3000 });

    await loadBars(app, 0, 120_000);

    expect(await readCachedChunks(app)).toEqual([
      { chunkIndex: 2, sizeBytes: 1500 },
      { chunkIndex: 3, sizeBytes: 1500 },
    ]);
  });

  test('is deleted with its audio file', async () => {
    const app = await launchPlayer();
    await Promise.all([loadBars(app, 0, 8000), loadOverview(app)]);

    await app.dispatch(deleteAudioFile(INTERVIEW));

    expect(await readCachedChunks(app)).toEqual([]);
    expect(await app.database.queryRows('SELECT 1 FROM waveform_overviews')).toEqual([]);
  });

  test('still yields the bars, with no notice, when its write fails', async () => {
    const app = await launchPlayer();
    failWrites(app);

    expect(await loadBars(app, 8000, 16_000)).toEqual([0, 255, 0, 0]);
    expect(selectPendingNotice(app.getState())).toBeNull();
  });
});

describe('an overview', () => {
  test('decodes 64 windows of 200 ms', async () => {
    const app = await launchPlayer();

    await loadOverview(app);

    const windowLengthsMs = listDecodedWindows(app).map(({ startMs, endMs }) => endMs - startMs);
    expect(windowLengthsMs).toEqual(new Array(64).fill(200));
  });

  test('shows a tone in the middle of the file at its middle bar', async () => {
    const app = await launchPlayer();
    app.audioAnalyzer.toneRange = { startMs: 300_000, endMs: 301_000 };

    expect((await loadOverview(app))?.indexOf(255)).toBe(32);
  });

  test('is decoded once', async () => {
    const app = await launchPlayer();
    await loadOverview(app);

    await loadOverview(app);

    expect(app.audioAnalyzer.peakRequests).toHaveLength(1);
  });

  test('is still drawn when its cache write fails', async () => {
    const app = await launchPlayer();
    failWrites(app);

    expect(await loadOverview(app)).toHaveLength(64);
  });
});

describe('while the player is loading a file', () => {
  /** The first 30 s of INTERVIEW are cached. */
  async function launchLoading() {
    const app = await launchWithLibrary({ audioFiles: [INTERVIEW, LECTURE] });
    await insertChunk(app.database, INTERVIEW.id, 0, new Uint8Array(1500).fill(7));
    const finishLoading = deferResults(app.playback, 'loadAudioFile');
    void app.dispatch(openAudioFile(INTERVIEW.id));
    return { app, finishLoading };
  }

  test('none of its peaks are requested', async () => {
    const { app } = await launchLoading();

    void Promise.all([loadBars(app, 30_000, 38_000), loadOverview(app)]);
    await advanceTime();

    expect(listDecodedWindows(app)).toEqual([]);
  });

  test('a waiting request runs once loading has finished', async () => {
    const { app, finishLoading } = await launchLoading();
    void loadBars(app, 30_000, 38_000);
    await advanceTime();

    await finishLoading();

    expect(listDecodedWindows(app)).toEqual([{ startMs: 30_000, endMs: 60_000 }]);
  });

  test('its cached peaks are available', async () => {
    const { app } = await launchLoading();

    expect(await loadBars(app, 0, 8000)).toEqual([7, 7, 7, 7]);
  });

  test('a waiting request does not block the peaks of another file', async () => {
    const { app } = await launchLoading();
    void loadBars(app, 30_000, 38_000);

    expect(await loadOverview(app, LECTURE)).toHaveLength(64);
  });
});

test('playback and marking do not wait for an extraction', async () => {
  const app = await launchWithLibrary({ audioFiles: [INTERVIEW] });
  deferResults(app.audioAnalyzer, 'extractPeaks');
  void loadBars(app, 0, 8000);
  await advanceTime();
  await app.dispatch(openAudioFile(INTERVIEW.id));
  await playToPosition(app, 65_000);

  await tapBookmark(app);

  expect(await readStoredBookmarks(app)).toMatchObject([{ startMs: 65_000 }]);
});
