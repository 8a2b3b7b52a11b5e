import { selectPendingNotice } from '../../../src/features/notices/slice';
import { changeSetting } from '../../../src/features/settings/thunks';
import { joinSegments } from '../../../src/features/transcription/model';
import { retryTranscription } from '../../../src/features/transcription/thunks';
import { CANNED_TRANSCRIPT, TRANSCRIPTION_DELAY_MS } from '../../../test/fakes/FakeTranscriber';
import { failNextWrite, failWrites } from '../../../test/faultInjection';
import { advanceTime } from '../../../test/launchApp';
import {
  createMemo,
  createPhoneWithMemos,
  getShownMemos,
  launchAndOpenFile,
  launchWithMemos,
  readStoredMemos,
} from '../../../test/memoActions';

const pendingMemo = createMemo({ transcriptState: 'pending' });
const failedMemo = createMemo({ transcriptState: 'failed', transcriptError: 'timedOut' });
const unavailableMemo = createMemo({
  transcriptState: 'unavailable',
  transcriptError: 'languageNotInstalled',
});

test('a pending memo becomes running', async () => {
  const app = await launchWithMemos(pendingMemo);

  expect(await readStoredMemos(app)).toMatchObject([{ transcriptState: 'running' }]);
  expect(app.transcriber.requests).toEqual([
    { fileUri: `/storage/${pendingMemo.fileUri}`, locale: 'en-US' },
  ]);
});

describe('a running memo', () => {
  test('becomes done with its transcript', async () => {
    const app = await launchWithMemos(pendingMemo);

    await advanceTime(TRANSCRIPTION_DELAY_MS);

    const expectedMemo = { ...pendingMemo, transcriptState: 'done', transcript: CANNED_TRANSCRIPT };
    expect(await readStoredMemos(app)).toEqual([expectedMemo]);
    expect(getShownMemos(app)).toEqual([expectedMemo]);
  });

  test('becomes done with an empty transcript after silence', async () => {
    const app = await launchWithMemos(pendingMemo);
    app.transcriber.result = { status: 'done', segments: [] };

    await advanceTime(TRANSCRIPTION_DELAY_MS);

    expect(await readStoredMemos(app)).toMatchObject([{ transcriptState: 'done', transcript: '' }]);
  });

  test('keeps the segments on both sides of a pause, once each and in order', async () => {
    const app = await launchWithMemos(pendingMemo);
    app.transcriber.result = {
      status: 'done',
      segments: [
        { orderKey: 0, text: 'Cut this.' },
        { orderKey: 5000, text: 'Keep the laugh.' },
        { orderKey: 5000, text: 'Keep the laugh.' },
      ],
    };

    await advanceTime(TRANSCRIPTION_DELAY_MS);

    expect(await readStoredMemos(app)).toMatchObject([{ transcript: 'Cut this. Keep the laugh.' }]);
  });

  test.each([
    ['unavailable', 'unsupportedDevice'],
    ['unavailable', 'languageNotInstalled'],
    ['unavailable', 'dictationDisabled'],
    ['failed', 'permissionDenied'],
    ['failed', 'unreadableAudio'],
    ['failed', 'recognizerFailed'],
  ] as const)('becomes %s after the error %s', async (transcriptState, code) => {
    const app = await launchWithMemos(pendingMemo);
    app.transcriber.result = { status: 'error', code };

    await advanceTime(TRANSCRIPTION_DELAY_MS);

    expect(await readStoredMemos(app)).toEqual([
      { ...pendingMemo, transcriptState, transcriptError: code },
    ]);
  });

  test('becomes failed if the recognizer rejects', async () => {
    const phone = await createPhoneWithMemos(pendingMemo);
    jest.spyOn(phone.transcriber, 'transcribe').mockRejectedValue(new Error('No React context'));

    const app = await launchAndOpenFile(phone);

    expect(await readStoredMemos(app)).toMatchObject([
      { transcriptState: 'failed', transcriptError: 'recognizerFailed' },
    ]);
  });

  test.each([
    [5000, 69_999, 'running', null],
    [5000, 70_000, 'failed', 'timedOut'],
    [1_800_000, 3_659_999, 'running', null],
  ])(
    'of %d ms with no result after %d ms is %s',
    async (durationMs, elapsedMs, transcriptState, transcriptError) => {
      const phone = await createPhoneWithMemos({ ...pendingMemo, durationMs });
      phone.transcriber.delayMs = 86_400_000;
      const app = await launchAndOpenFile(phone);

      await advanceTime(elapsedMs);

      expect(await readStoredMemos(app)).toMatchObject([{ transcriptState, transcriptError }]);
    },
  );

  test('is shown as failed, and not run again, if its result cannot be stored', async () => {
    const app = await launchWithMemos(pendingMemo);
    failNextWrite(app);

    await advanceTime(3 * TRANSCRIPTION_DELAY_MS);

    expect(getShownMemos(app)).toMatchObject([{ transcriptState: 'failed' }]);
    expect(app.transcriber.requests).toHaveLength(1);
  });
});

describe('Retry', () => {
  test.each([failedMemo, unavailableMemo])(
    'takes a memo from $transcriptState to done',
    async memo => {
      const app = await launchWithMemos(memo);

      await app.dispatch(retryTranscription(memo));
      await advanceTime(TRANSCRIPTION_DELAY_MS);

      expect(await readStoredMemos(app)).toMatchObject([
        { transcriptState: 'done', transcriptError: null },
      ]);
    },
  );

  test('leaves the memo pending while another is running', async () => {
    const app = await launchWithMemos(failedMemo, pendingMemo);

    await app.dispatch(retryTranscription(failedMemo));
    await advanceTime();

    expect(getShownMemos(app).map(memo => memo.transcriptState)).toEqual(['pending', 'running']);
  });

  test('uses the language that is now chosen', async () => {
    const app = await launchWithMemos(unavailableMemo);
    await app.dispatch(changeSetting('transcriptLocale', 'de-DE'));

    await app.dispatch(retryTranscription(unavailableMemo));
    await advanceTime();

    expect(app.transcriber.requests).toMatchObject([{ locale: 'de-DE' }]);
  });

  test('reports a failed write and leaves the memo failed', async () => {
    const app = await launchWithMemos(failedMemo);
    failWrites(app);

    await app.dispatch(retryTranscription(failedMemo));

    expect(getShownMemos(app)).toEqual([failedMemo]);
    expect(selectPendingNotice(app.getState())?.message).toMatch(/^Transcription didn't start/);
  });
});

test.each<[string, [number, string][], string]>([
  [
    'sorts by orderKey as a number',
    [
      [10_000, 'two'],
      [9000, 'one'],
    ],
    'one two',
  ],
  [
    'keeps the last revision',
    [
      [0, 'cut'],
      [0, 'Cut it.'],
    ],
    'Cut it.',
  ],
  [
    'ignores an empty final report',
    [
      [0, 'one'],
      [0, ' '],
    ],
    'one',
  ],
  [
    'keeps a word that is said twice',
    [
      [0, 'no '],
      [1, ' no'],
    ],
    'no no',
  ],
])('joinSegments %s', (_rule, reports, expectedText) => {
  const segments = reports.map(([orderKey, text]) => ({ orderKey, text }));

  expect(joinSegments(segments)).toBe(expectedText);
});
