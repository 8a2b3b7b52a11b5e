import { unzipSync } from 'fflate';
import { prepareExport } from '../../../src/features/export/thunks';
import { selectRecordingSession } from '../../../src/features/recording/slice';
import {
  discardRecording,
  saveStoppedRecording,
  startRecording,
  stopAndSaveRecording,
} from '../../../src/features/recording/thunks';
import { TRANSCRIPTION_DELAY_MS } from '../../../test/fakes/FakeTranscriber';
import { failNextWrite } from '../../../test/faultInjection';
import { advanceTime, relaunchApp, type TestApp } from '../../../test/launchApp';
import {
  AUDIO_FILE,
  BOOKMARK,
  launchWithMemos,
  listMemoPaths,
  readStoredMemos,
} from '../../../test/memoActions';

async function recordFiveSeconds() {
  const app = await launchWithMemos();
  await app.dispatch(startRecording(BOOKMARK.id));
  app.memoRecorder.recordUntil(5000);
  return app;
}

async function recordAndFailInsert() {
  const app = await recordFiveSeconds();
  failNextWrite(app);
  await app.dispatch(stopAndSaveRecording('finished'));
  return app;
}

async function readOutcome(app: TestApp) {
  return {
    status: selectRecordingSession(app.getState())?.status,
    durationsMs: (await readStoredMemos(app)).map(memo => memo.durationMs),
    fileCount: listMemoPaths(app).length,
  };
}

describe('Stop & Save', () => {
  test('stores a pending memo under its id', async () => {
    const app = await recordFiveSeconds();

    await app.dispatch(stopAndSaveRecording('finished'));

    const [memo] = await readStoredMemos(app);
    expect(memo).toEqual({
      id: expect.any(String),
      bookmarkId: BOOKMARK.id,
      fileUri: `media/memos/${memo.id}.m4a`,
      durationMs: 5000,
      createdAt: new Date().toISOString(),
      transcript: null,
      transcriptState: 'pending',
      transcriptError: null,
    });
    expect(listMemoPaths(app)).toEqual([`/storage/media/memos/${memo.id}.m4a`]);
  });

  test('lets the screen lock once the memo is transcribed', async () => {
    const app = await recordFiveSeconds();

    await app.dispatch(stopAndSaveRecording('finished'));
    await advanceTime(TRANSCRIPTION_DELAY_MS);

    expect(app.keepAwake.isScreenKeptOn).toBe(false);
  });

  test.each([
    ['Stop & Save', stopAndSaveRecording('finished')],
    ['Discard', discardRecording()],
  ])('ignores %s while saving', async (_label, secondThunk) => {
    const app = await recordFiveSeconds();

    await Promise.all([app.dispatch(stopAndSaveRecording('finished')), app.dispatch(secondThunk)]);

    expect(await readOutcome(app)).toEqual({
      status: 'finished',
      durationsMs: [5000],
      fileCount: 1,
    });
  });

  test('keeps nothing of an unplayable recording', async () => {
    const app = await launchWithMemos();
    await app.dispatch(startRecording(BOOKMARK.id));

    await app.dispatch(stopAndSaveRecording('finished'));

    expect(await readOutcome(app)).toEqual({
      status: 'nothingRecorded',
      durationsMs: [],
      fileCount: 0,
    });
  });

  test('saves a complete file although the recorder rejects', async () => {
    const app = await recordFiveSeconds();
    await app.memoRecorder.stopRecording();
    jest
      .spyOn(app.memoRecorder, 'stopRecording')
      .mockRejectedValue(new Error('Session is inactive'));

    await app.dispatch(stopAndSaveRecording('finished'));

    expect(await readOutcome(app)).toEqual({
      status: 'finished',
      durationsMs: [5000],
      fileCount: 1,
    });
  });
});

test('Discard stops the recorder and keeps nothing', async () => {
  const app = await recordFiveSeconds();

  await app.dispatch(discardRecording());

  expect(app.memoRecorder.recording).toBeNull();
  expect(await readOutcome(app)).toEqual({ status: 'finished', durationsMs: [], fileCount: 0 });
});

describe('stopping without a tap', () => {
  test.each<[string, (app: TestApp) => unknown]>([
    ['the app enters the background', app => app.appLifecycle.changeState('background')],
    ['headphones start the main audio', app => app.playback.startPlayback()],
    ['the recorder reports no progress for 3 s', () => advanceTime(3000)],
  ])('saves what was recorded when %s', async (_cause, interruptRecording) => {
    const app = await recordFiveSeconds();

    await interruptRecording(app);
    await advanceTime();

    expect(await readOutcome(app)).toEqual({
      status: 'interrupted',
      durationsMs: [5000],
      fileCount: 1,
    });
  });

  test('keeps recording while progress arrives', async () => {
    const app = await recordFiveSeconds();
    await advanceTime(2000);

    app.memoRecorder.recordUntil(7000);
    await advanceTime(2000);

    expect((await readOutcome(app)).status).toBe('recording');
  });

  test.each([
    [1_799_900, 'recording', []],
    [1_800_000, 'limitReached', [1_800_000]],
  ])('at %d ms the status is %s', async (elapsedMs, status, durationsMs) => {
    const app = await recordFiveSeconds();

    app.memoRecorder.recordUntil(elapsedMs);
    await advanceTime();

    expect(await readOutcome(app)).toEqual({ status, durationsMs, fileCount: 1 });
  });
});

describe('a failed save', () => {
  test('keeps the recording', async () => {
    const app = await recordAndFailInsert();

    expect(await readOutcome(app)).toEqual({ status: 'saveFailed', durationsMs: [], fileCount: 1 });
  });

  test('can be retried after a failed move', async () => {
    const app = await recordFiveSeconds();
    jest.spyOn(app.fileStorage, 'moveFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await app.dispatch(stopAndSaveRecording('finished'));

    await app.dispatch(saveStoppedRecording());

    expect(await readOutcome(app)).toEqual({
      status: 'finished',
      durationsMs: [5000],
      fileCount: 1,
    });
  });

  test('stores one memo after a double tap on Try again', async () => {
    const app = await recordAndFailInsert();

    await Promise.all([app.dispatch(saveStoppedRecording()), app.dispatch(saveStoppedRecording())]);

    expect(await readOutcome(app)).toEqual({
      status: 'finished',
      durationsMs: [5000],
      fileCount: 1,
    });
  });

  test('can be discarded', async () => {
    const app = await recordAndFailInsert();

    await app.dispatch(discardRecording());

    expect(await readOutcome(app)).toEqual({ status: 'finished', durationsMs: [], fileCount: 0 });
  });
});

describe('termination 5 s into a recording', () => {
  test('leaves no memo and no file', async () => {
    const app = await relaunchApp(await recordFiveSeconds());

    expect(await readOutcome(app)).toEqual({ status: undefined, durationsMs: [], fileCount: 0 });
  });

  test('adds no memo to the ZIP export', async () => {
    const app = await relaunchApp(await recordFiveSeconds());

    const file = await app.dispatch(
      prepareExport({ kind: 'audioFile', audioFileId: AUDIO_FILE.id }, 'zip'),
    );

    expect(Object.keys(unzipSync(app.fileStorage.readFile(file?.path ?? '')))).toEqual([
      'bookmarks.csv',
    ]);
  });
});
