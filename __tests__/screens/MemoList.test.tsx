import { screen } from '@testing-library/react-native';
import type { VoiceMemo } from '../../src/features/memos/model';
import {
  AUDIO_FILE,
  BOOKMARK,
  createMemo,
  createPhoneWithMemos,
  listMemoPaths,
} from '../../test/memoActions';
import { pressButton, renderApp, runAndSettle } from '../../test/renderApp';
import { renderMemoList } from '../../test/renderMemos';

const FAILED = { transcriptState: 'failed', transcriptError: 'timedOut' } as const;
const UNAVAILABLE = {
  transcriptState: 'unavailable',
  transcriptError: 'languageNotInstalled',
} as const;

async function renderMemo(overrides: Partial<VoiceMemo> = {}) {
  return renderMemoList(await createPhoneWithMemos(createMemo(overrides)));
}

test('shows a badge for each transcript state', async () => {
  const phone = await createPhoneWithMemos(
    createMemo({ transcriptState: 'running' }),
    createMemo({ transcriptState: 'pending' }),
    createMemo(),
    createMemo(FAILED),
    createMemo(UNAVAILABLE),
  );
  phone.transcriber.delayMs = 60_000;

  await renderMemoList(phone);

  const badges = screen.getAllByText(/^(Transcribing|Pending|Transcribed|Failed|Unavailable)$/);
  expect(badges.map(badge => badge.props.children)).toEqual([
    'Transcribing',
    'Pending',
    'Transcribed',
    'Failed',
    'Unavailable',
  ]);
});

test('shows a selectable transcript', async () => {
  await renderMemo({ transcript: 'Check the date.' });

  expect(screen.getByText('Check the date.')).toHaveProp('selectable', true);
});

test.each([
  ['silent', { transcript: '' }, /^No speech heard$/],
  ['failed', FAILED, /Retry, and keep Hearmark open/],
  ['unavailable', UNAVAILABLE, /Add it or choose another, then retry/],
])('explains a memo that is %s', async (_state, overrides, expectedText) => {
  await renderMemo(overrides);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test.each([FAILED, UNAVAILABLE])('Retry runs a memo that is $transcriptState', async overrides => {
  await renderMemo(overrides);

  await pressButton('Retry');

  expect(screen.getByText('Transcribing')).toBeVisible();
});

test('a missing language links to the language list', async () => {
  await renderMemo(UNAVAILABLE);

  await pressButton('Choose language');

  expect(screen.getByRole('radio', { name: 'German (Germany)' })).toBeVisible();
});

test('shows the progress of a playing memo', async () => {
  const app = await renderMemo({ durationMs: 8000 });
  await pressButton('Play memo 1');

  await runAndSettle(() => app.memoPlayer.emitEvent({ type: 'progress', positionMs: 2000 }));

  expect(screen.getByRole('progressbar', { name: 'Memo position' })).toHaveAccessibilityValue({
    now: 25,
  });
  expect(screen.getByRole('button', { name: 'Stop memo 1' })).toBeVisible();
});

test('leaving Bookmark Detail stops the memo', async () => {
  const app = await renderMemo();
  await pressButton('Play memo 1');

  await pressButton('Back');

  expect(app.memoPlayer.playingPath).toBeNull();
});

test.each([
  ['Delete', 0],
  ['Cancel', 1],
])('answering the delete question with %s leaves %d memos', async (answer, expectedCount) => {
  const app = await renderMemo();
  await pressButton('Delete memo 1');

  await pressButton(answer);

  expect(screen.queryAllByRole('button', { name: /^Play memo/ })).toHaveLength(expectedCount);
  expect(listMemoPaths(app)).toHaveLength(expectedCount);
});

test.each([
  ['', 'First thought'],
  ['Typed note', 'Typed note'],
])('a bookmark row with memos and the note "%s" has the snippet "%s"', async (note, snippet) => {
  await renderApp({
    audioFiles: [AUDIO_FILE],
    bookmarks: [{ ...BOOKMARK, note }],
    memos: [
      createMemo({ transcript: 'First thought' }),
      createMemo({ transcript: 'Second thought' }),
    ],
  });

  await pressButton(/^Interview/);

  expect(screen.getByRole('button', { name: 'Untitled, 01:05, has voice memo' })).toHaveTextContent(
    new RegExp(snippet),
  );
});
