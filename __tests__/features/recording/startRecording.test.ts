import { playMemo } from '../../../src/features/memos/thunks';
import { convertToMeterLevel } from '../../../src/features/recording/model';
import { selectRecordingSession } from '../../../src/features/recording/slice';
import { startRecording, stopAndSaveRecording } from '../../../src/features/recording/thunks';
import { advanceTime, type TestApp } from '../../../test/launchApp';
import {
  BOOKMARK,
  createMemo,
  launchWithMemos,
  listMemoPaths,
  readStoredMemos,
} from '../../../test/memoActions';

function getStatus(app: TestApp) {
  return selectRecordingSession(app.getState())?.status;
}

test('does not request the microphone before the first Record', async () => {
  const app = await launchWithMemos();

  expect(app.permissions.microphoneRequestCount).toBe(0);
});

test('starts one recording after a double tap', async () => {
  const app = await launchWithMemos();

  await Promise.all([
    app.dispatch(startRecording(BOOKMARK.id)),
    app.dispatch(startRecording(BOOKMARK.id)),
  ]);

  expect(app.permissions.microphoneRequestCount).toBe(1);
  expect(listMemoPaths(app)).toHaveLength(1);
});

test('creates no memo if the microphone is denied', async () => {
  const app = await launchWithMemos();
  app.permissions.isMicrophoneGranted = false;

  await app.dispatch(startRecording(BOOKMARK.id));

  expect(getStatus(app)).toBe('permissionDenied');
  expect(listMemoPaths(app)).toEqual([]);
  expect(await readStoredMemos(app)).toEqual([]);
});

test('records if the permission is granted before the app returns to the foreground', async () => {
  const app = await launchWithMemos();
  jest.spyOn(app.permissions, 'requestMicrophoneAccess').mockImplementation(async () => {
    app.appLifecycle.changeState('background');
    return true;
  });
  void app.dispatch(startRecording(BOOKMARK.id));
  await advanceTime();

  app.appLifecycle.changeState('foreground');
  await advanceTime();

  expect(getStatus(app)).toBe('recording');
});

test('refuses to record with low storage', async () => {
  const app = await launchWithMemos();
  app.fileStorage.freeBytes = 1_000_000;

  await app.dispatch(startRecording(BOOKMARK.id));

  expect(getStatus(app)).toBe('lowStorage');
  expect(app.memoRecorder.recording).toBeNull();
});

test('reports a recorder that fails to start', async () => {
  const app = await launchWithMemos();
  jest.spyOn(app.memoRecorder, 'startRecording').mockRejectedValue(new Error('Microphone is busy'));

  await app.dispatch(startRecording(BOOKMARK.id));

  expect(getStatus(app)).toBe('startFailed');
});

test('pauses the main audio', async () => {
  const app = await launchWithMemos();
  await app.playback.startPlayback();

  await app.dispatch(startRecording(BOOKMARK.id));

  expect(app.playback.isPlaying).toBe(false);
  expect(getStatus(app)).toBe('recording');
});

test('pauses main audio that resumes while the recorder starts', async () => {
  const app = await launchWithMemos();
  jest
    .spyOn(app.memoRecorder, 'startRecording')
    .mockImplementation(() => app.playback.startPlayback());

  await app.dispatch(startRecording(BOOKMARK.id));

  expect(app.playback.isPlaying).toBe(false);
});

test('does not resume the main audio afterwards', async () => {
  const app = await launchWithMemos();
  await app.playback.startPlayback();
  await app.dispatch(startRecording(BOOKMARK.id));
  app.memoRecorder.recordUntil(5000);

  await app.dispatch(stopAndSaveRecording('finished'));

  expect(app.playback.isPlaying).toBe(false);
});

test('stops a memo that is playing', async () => {
  const memo = createMemo();
  const app = await launchWithMemos(memo);
  await app.dispatch(playMemo(memo));

  await app.dispatch(startRecording(BOOKMARK.id));

  expect(app.memoPlayer.playingPath).toBeNull();
});

test('keeps the screen on', async () => {
  const app = await launchWithMemos();

  await app.dispatch(startRecording(BOOKMARK.id));

  expect(app.keepAwake.isScreenKeptOn).toBe(true);
});

test.each([
  [-160, 0],
  [-60, 0],
  [-30, 64],
  [0, 255],
])('converts %d dB to meter level %d', (levelDb, expectedLevel) => {
  expect(convertToMeterLevel(levelDb)).toBe(expectedLevel);
});
