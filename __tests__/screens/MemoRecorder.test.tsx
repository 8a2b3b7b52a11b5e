import { fireEvent, screen } from '@testing-library/react-native';
import { CANNED_TRANSCRIPT, TRANSCRIPTION_DELAY_MS } from '../../test/fakes/FakeTranscriber';
import { advanceTime } from '../../test/launchApp';
import { createPhoneWithMemos, getShownMemos, listMemoPaths } from '../../test/memoActions';
import { pressButton, runAndSettle } from '../../test/renderApp';
import { renderMemoList } from '../../test/renderMemos';

async function recordTenSeconds() {
  const app = await renderMemoList(await createPhoneWithMemos());
  await pressButton('Record Memo');
  await runAndSettle(() => app.memoRecorder.recordUntil(10_000));
  return app;
}

function getHiddenElement(testId: string) {
  return screen.getByTestId(testId, { includeHiddenElements: true });
}

function pressAndroidBack() {
  const [modal] = screen.container.queryAll(element => element.type === 'Modal');
  return fireEvent(modal, 'requestClose');
}

test('saves a 10 s memo without a network, and takes it from pending to its transcript', async () => {
  const app = await recordTenSeconds();
  app.localNetwork.interfaces = [];
  const seenStates = new Set<string>();
  app.store.subscribe(() =>
    getShownMemos(app).forEach(memo => seenStates.add(memo.transcriptState)),
  );

  await pressButton('Stop & Save');
  await runAndSettle(() => advanceTime(TRANSCRIPTION_DELAY_MS));

  expect([...seenStates]).toEqual(['pending', 'running', 'done']);
  expect(screen.getByText('0:10')).toBeVisible();
  expect(screen.getByText(CANNED_TRANSCRIPT)).toBeVisible();
});

test('shows the elapsed time and the limit', async () => {
  await recordTenSeconds();

  expect(screen.getByRole('timer')).toHaveTextContent('0:10');
  expect(screen.getByText('Stops and saves at 30 minutes')).toBeOnTheScreen();
});

test('redraws the level meter for a louder sound', async () => {
  const app = await recordTenSeconds();
  const previousPath = getHiddenElement('level-meter').props.d;

  await runAndSettle(() => app.memoRecorder.recordUntil(10_100, 0));

  expect(getHiddenElement('level-meter').props.d).not.toBe(previousPath);
});

test.each([
  ['a tap on the scrim', () => fireEvent.press(getHiddenElement('scrim'))],
  ['the back button', pressAndroidBack],
])('%s leaves the recording running', async (_gesture, requestClose) => {
  const app = await recordTenSeconds();

  await requestClose();
  await runAndSettle();

  expect(screen.getByRole('heading', { name: 'Recording' })).toBeOnTheScreen();
  expect(app.memoRecorder.recording?.elapsedMs).toBe(10_000);
});

test('a confirmed Discard closes the recorder and keeps nothing', async () => {
  const app = await recordTenSeconds();
  await pressButton('Discard');

  await pressButton('Discard');

  expect(screen.queryByRole('timer')).toBeNull();
  expect(screen.getByText(/^No memos yet/)).toBeVisible();
  expect(listMemoPaths(app)).toEqual([]);
});

test('says that an interrupted recording is saved', async () => {
  const app = await recordTenSeconds();

  await runAndSettle(() => app.appLifecycle.changeState('background'));

  expect(screen.getByText(/^What you said before the interruption is saved/)).toBeOnTheScreen();
});

test('says that the memo was saved at 30 minutes', async () => {
  const app = await recordTenSeconds();

  await runAndSettle(() => app.memoRecorder.recordUntil(1_800_000));

  expect(screen.getByText('Saved at 30 minutes')).toBeOnTheScreen();
});

test('Try again saves the memo after a failed write', async () => {
  const app = await recordTenSeconds();
  jest.spyOn(app.fileStorage, 'moveFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Stop & Save');

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Play memo 1' })).toBeVisible();
});

describe('with the microphone denied', () => {
  async function pressRecordWithoutPermission() {
    const app = await renderMemoList(await createPhoneWithMemos());
    app.permissions.isMicrophoneGranted = false;
    await pressButton('Record Memo');
    return app;
  }

  test('explains why it is needed', async () => {
    await pressRecordWithoutPermission();

    expect(screen.getByText(/^Hearmark needs the microphone to record/)).toBeOnTheScreen();
  });

  test('links to the system settings', async () => {
    const app = await pressRecordWithoutPermission();

    await pressButton('Open Settings');

    expect(app.permissions.hasOpenedSystemSettings).toBe(true);
  });
});
