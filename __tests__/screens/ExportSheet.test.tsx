import { screen } from '@testing-library/react-native';
import { parseCsv, readSharedFile, readZipEntries } from '../../test/export/readers';
import {
  createAudioFileFixture,
  createBookmarkFixture,
  createMemoFixture,
} from '../../test/factories';
import { advanceTime, createPhone, launchApp, type TestApp } from '../../test/launchApp';
import { mountApp, pressButton, runAndSettle } from '../../test/renderApp';
import type { LibraryFixture } from '../../test/storedLibrary';

const AUDIO_FILE = createAudioFileFixture();
const POINT = createBookmarkFixture(AUDIO_FILE, { startMs: 65_250 });
const RANGE = createBookmarkFixture(AUDIO_FILE, { id: 'range', startMs: 120_000, endMs: 150_500 });
const MEMO = createMemoFixture(RANGE, { transcript: 'Cut this answer.' });

// Longer than it takes to open the sheet.
const TRANSCRIPTION_DELAY_MS = 5000;

async function openExportSheet(library: LibraryFixture = {}) {
  const phone = await createPhone({
    audioFiles: [AUDIO_FILE],
    bookmarks: [POINT, RANGE],
    memos: [MEMO],
    ...library,
  });
  phone.transcriber.delayMs = TRANSCRIPTION_DELAY_MS;
  const app = await mountApp(await launchApp(phone));
  await pressButton(/^Interview/);
  await pressButton('Export');
  return app;
}

/** Returns the function that lets the write finish. */
function suspendNextWrite(app: TestApp) {
  let finishWrite = () => {};
  const write = new Promise<void>(resolve => (finishWrite = resolve));
  jest.spyOn(app.fileStorage, 'writeTextFile').mockReturnValueOnce(write);
  return finishWrite;
}

test('shares a CSV with a row per bookmark and the transcript in its column', async () => {
  const app = await openExportSheet();

  await pressButton('CSV');

  expect(parseCsv(readSharedFile(app).content)).toMatchObject([
    { start: '00:01:05.250', end: '', transcripts: '' },
    { start: '00:02:00.000', end: '00:02:30.500', transcripts: 'Cut this answer.' },
  ]);
});

test('shares a ZIP with bookmarks.csv and the memo at the path in memo_files', async () => {
  const app = await openExportSheet();

  await pressButton('ZIP');

  const entries = await readZipEntries(readSharedFile(app).content);
  expect(Object.keys(entries)).toEqual(['bookmarks.csv', 'memos/range_1.m4a']);
  expect(parseCsv(entries['bookmarks.csv'])).toMatchObject([
    { memo_files: '' },
    { memo_files: 'memos/range_1.m4a' },
  ]);
});

test('counts the bookmarks and voice memos', async () => {
  await openExportSheet({ memos: [MEMO, createMemoFixture(RANGE), createMemoFixture(RANGE)] });

  expect(screen.getByText('2 bookmarks · 3 voice memos')).toBeOnTheScreen();
});

test('disables every format when there are no bookmarks', async () => {
  await openExportSheet({ bookmarks: [], memos: [] });

  expect(screen.getByText('Nothing to export yet. Add a bookmark first.')).toBeOnTheScreen();
  expect(
    screen.getAllByRole('button', { name: /^(CSV|ZIP|Editor markers|Notes)$/, disabled: true }),
  ).toHaveLength(4);
});

test('disables ZIP alone, with a hint, when there are no memos', async () => {
  await openExportSheet({ memos: [] });

  expect(screen.getByRole('button', { name: 'ZIP', disabled: true })).toHaveTextContent(
    /Record a voice memo to use this/,
  );
  expect(screen.getByRole('button', { name: 'CSV' })).toBeEnabled();
});

test('counts the transcripts that are queued or running, but not failed', async () => {
  const states = ['pending', 'running', 'failed'] as const;

  await openExportSheet({
    memos: states.map(transcriptState => createMemoFixture(RANGE, { transcriptState })),
  });

  expect(screen.getByText(/^2 transcripts still pending/)).toBeOnTheScreen();
});

test('removes the pending notice when the last transcript arrives', async () => {
  await openExportSheet({ memos: [createMemoFixture(RANGE, { transcriptState: 'pending' })] });
  const notice = screen.getByText(/^1 transcript still pending/);

  await runAndSettle(() => advanceTime(TRANSCRIPTION_DELAY_MS));

  expect(notice).not.toBeOnTheScreen();
});

test('shows progress and disables the other formats while the file is prepared', async () => {
  suspendNextWrite(await openExportSheet());

  await pressButton('CSV');

  expect(screen.getByRole('progressbar', { name: 'Preparing the file' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'ZIP' })).toBeDisabled();
});

test('shares nothing after Cancel is pressed while the file is prepared', async () => {
  const app = await openExportSheet();
  const finishWrite = suspendNextWrite(app);
  await pressButton('CSV');
  await pressButton('Cancel');

  await runAndSettle(finishWrite);

  expect(app.shareSheet.sharedFiles).toEqual([]);
});

test('explains a failure and offers the format again', async () => {
  const app = await openExportSheet();
  jest.spyOn(app.fileStorage, 'writeTextFile').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton('CSV');

  expect(screen.getByText(/^The file couldn't be created/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'CSV' })).toBeEnabled();
});

test('says how to import each marker format', async () => {
  await openExportSheet();

  await pressButton('Editor markers');

  for (const name of ['Audacity', 'REAPER', 'Adobe Audition', 'WebVTT']) {
    expect(screen.getByRole('button', { name })).toHaveTextContent(/import/i);
  }
});

test('shares the markers for the chosen editor', async () => {
  const app = await openExportSheet();
  await pressButton('Editor markers');

  await pressButton('REAPER');

  expect(readSharedFile(app).name).toBe('Interview (REAPER).csv');
});
