import {
  deleteBookmark,
  undoBookmarkDeletion,
} from '../../../src/features/bookmarks/deletionThunks';
import { deleteAudioFile } from '../../../src/features/library/thunks';
import { deleteMemo } from '../../../src/features/memos/thunks';
import { startRecording } from '../../../src/features/recording/thunks';
import {
  createAudioFileFixture,
  createBookmarkFixture,
  createMemoFixture,
} from '../../../test/factories';
import { TRANSCRIPTION_DELAY_MS } from '../../../test/fakes/FakeTranscriber';
import { advanceTime, createPhone, relaunchApp, type TestApp } from '../../../test/launchApp';
import {
  AUDIO_FILE,
  BOOKMARK,
  createMemo,
  createPhoneWithMemos,
  launchAndOpenFile,
  launchWithMemos,
  readStoredMemos,
} from '../../../test/memoActions';

const olderMemo = createMemo({ transcriptState: 'pending', createdAt: '2026-01-01T09:00:00.000Z' });
const newerMemo = createMemo({ transcriptState: 'pending', createdAt: '2026-01-02T09:00:00.000Z' });

/** The oldest memo's state first. */
async function readStates(app: TestApp) {
  return (await readStoredMemos(app)).map(memo => memo.transcriptState);
}

describe('order', () => {
  test.each([
    [0, ['running', 'pending']],
    [1, ['done', 'running']],
    [2, ['done', 'done']],
  ])('after %d results the states, oldest first, are %j', async (resultCount, expectedStates) => {
    const app = await launchWithMemos(newerMemo, olderMemo);

    await advanceTime(resultCount * TRANSCRIPTION_DELAY_MS);

    expect(await readStates(app)).toEqual(expectedStates);
  });

  test('continues after a failure', async () => {
    const app = await launchWithMemos(olderMemo, newerMemo);
    app.transcriber.result = { status: 'error', code: 'recognizerFailed' };

    await advanceTime(TRANSCRIPTION_DELAY_MS);

    expect(await readStates(app)).toEqual(['failed', 'running']);
  });

  test('continues after a timeout', async () => {
    const phone = await createPhoneWithMemos(olderMemo, newerMemo);
    phone.transcriber.delayMs = 86_400_000;
    const app = await launchAndOpenFile(phone);

    await advanceTime(70_000);

    expect(await readStates(app)).toEqual(['failed', 'running']);
  });
});

describe('the screen', () => {
  test('stays on while a memo is running', async () => {
    const app = await launchWithMemos(olderMemo);

    expect(app.keepAwake.isScreenKeptOn).toBe(true);
  });

  test('can lock once the queue is empty', async () => {
    const app = await launchWithMemos(olderMemo);

    await advanceTime(TRANSCRIPTION_DELAY_MS);

    expect(app.keepAwake.isScreenKeptOn).toBe(false);
  });
});

test('compacts the database after backgrounding has cancelled a run', async () => {
  const app = await launchWithMemos(olderMemo, newerMemo);
  await advanceTime(TRANSCRIPTION_DELAY_MS);
  await app.dispatch(deleteMemo(olderMemo));
  const executeScript = jest.spyOn(app.database, 'executeScript');

  app.appLifecycle.changeState('background');
  await advanceTime();

  expect(executeScript).toHaveBeenCalledWith(expect.stringContaining('VACUUM'));
});

describe('after a restart', () => {
  test('finishes the running and the pending memo', async () => {
    const app = await relaunchApp(await launchWithMemos(olderMemo, newerMemo));

    await advanceTime(2 * TRANSCRIPTION_DELAY_MS);

    expect(await readStates(app)).toEqual(['done', 'done']);
  });

  test('has one running memo if an older one had been retried', async () => {
    const app = await launchWithMemos(olderMemo, { ...newerMemo, transcriptState: 'running' });

    expect(await readStates(app)).toEqual(['pending', 'running']);
  });

  test('does not run a done, failed or unavailable memo', async () => {
    const app = await launchWithMemos(
      createMemo({ transcriptState: 'done' }),
      createMemo({ transcriptState: 'failed', transcriptError: 'timedOut' }),
      createMemo({ transcriptState: 'unavailable', transcriptError: 'unsupportedDevice' }),
    );

    expect(app.transcriber.requests).toEqual([]);
  });
});

describe('deletion during a run', () => {
  const otherFile = createAudioFileFixture({ title: 'Hearing' });
  const otherBookmark = createBookmarkFixture(otherFile);
  const otherMemo = createMemoFixture(otherBookmark, { transcriptState: 'pending' });
  const library = {
    audioFiles: [AUDIO_FILE, otherFile],
    bookmarks: [BOOKMARK, otherBookmark],
    memos: [olderMemo, otherMemo],
  };

  test.each([
    ['the running memo', deleteMemo(olderMemo)],
    ['its bookmark', deleteBookmark(BOOKMARK.id)],
    ['its audio file', deleteAudioFile(AUDIO_FILE)],
  ])('deleting %s starts the next memo at once', async (_row, deletionThunk) => {
    const app = await launchAndOpenFile(await createPhone(library));

    await app.dispatch(deletionThunk);
    await advanceTime();

    expect(await readStoredMemos(app)).toEqual([{ ...otherMemo, transcriptState: 'running' }]);
  });

  test('deleting another file does not restart the running memo', async () => {
    const app = await launchAndOpenFile(await createPhone(library));

    await app.dispatch(deleteAudioFile(otherFile));
    await advanceTime(2 * TRANSCRIPTION_DELAY_MS);

    expect(app.transcriber.requests).toHaveLength(1);
  });

  test("Undo queues the deleted bookmark's memo again", async () => {
    const app = await launchWithMemos(olderMemo);
    await app.dispatch(deleteBookmark(BOOKMARK.id));

    await app.dispatch(undoBookmarkDeletion());
    await advanceTime(TRANSCRIPTION_DELAY_MS);

    expect(await readStates(app)).toEqual(['done']);
  });
});

describe('while the recognizer cannot run', () => {
  test.each<[string, (app: TestApp) => unknown]>([
    ['the app enters the background', app => app.appLifecycle.changeState('background')],
    ['a recording starts', app => app.dispatch(startRecording(BOOKMARK.id))],
  ])('a running memo returns to pending when %s', async (_cause, suspendQueue) => {
    const app = await launchWithMemos(olderMemo);

    await suspendQueue(app);
    await advanceTime(TRANSCRIPTION_DELAY_MS);

    expect(await readStates(app)).toEqual(['pending']);
  });

  test('an error that precedes the cancellation leaves the memo pending', async () => {
    const app = await launchWithMemos(olderMemo);
    jest.spyOn(app.transcriber, 'cancelTranscription').mockResolvedValue();
    app.transcriber.result = { status: 'error', code: 'permissionDenied' };

    app.appLifecycle.changeState('background');
    await advanceTime(TRANSCRIPTION_DELAY_MS);

    expect(await readStates(app)).toEqual(['pending']);
  });

  test('returning to the foreground finishes the memo', async () => {
    const app = await launchWithMemos(olderMemo);
    app.appLifecycle.changeState('background');
    await advanceTime(600_000);

    app.appLifecycle.changeState('foreground');
    await advanceTime(TRANSCRIPTION_DELAY_MS);

    expect(await readStates(app)).toEqual(['done']);
  });
});
