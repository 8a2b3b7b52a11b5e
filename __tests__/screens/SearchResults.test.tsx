import { fireEvent, screen } from '@testing-library/react-native';
import { parseCsv, readSharedFile } from '../../test/export/readers';
import {
  createAudioFileFixture,
  createBookmarkFixture,
  createMemoFixture,
} from '../../test/factories';
import { TRANSCRIPTION_DELAY_MS } from '../../test/fakes/FakeTranscriber';
import { advanceTime } from '../../test/launchApp';
import { pressButton, renderApp, runAndSettle } from '../../test/renderApp';
import type { LibraryFixture } from '../../test/storedLibrary';

const INTERVIEW = createAudioFileFixture();
const HEARING = createAudioFileFixture({ title: 'Hearing' });
const BRIEFING = createAudioFileFixture({ title: 'Budget briefing' });
const QUOTE = createBookmarkFixture(INTERVIEW, { startMs: 65_000, title: 'Budget quote' });
const VOTE = createBookmarkFixture(HEARING, { startMs: 120_000, title: 'Vote' });
const DRAFT = createBookmarkFixture(INTERVIEW, { startMs: 5000, note: 'Draft budget' });

async function typeQuery(query: string) {
  await fireEvent.changeText(screen.getByRole('searchbox', { name: 'Search' }), query);
  await runAndSettle();
}

async function renderSearch(query: string, library: LibraryFixture = {}) {
  const app = await renderApp({
    audioFiles: [INTERVIEW, HEARING, BRIEFING],
    bookmarks: [QUOTE, VOTE, DRAFT],
    memos: [createMemoFixture(VOTE, { transcript: 'The budget passes.' })],
    ...library,
  });
  await typeQuery(query);
  return app;
}

test('lists matching files first, then bookmarks grouped by file', async () => {
  await renderSearch('budg');

  expect(screen.root).toHaveTextContent(
    /Budget briefing.*3 bookmarks in 2 files.*Hearing02:00.*Interview00:05.*01:05/,
  );
});

test('highlights the matching word in a transcript', async () => {
  await renderSearch('pass');

  expect(screen.getByText('passes')).toHaveStyle({ backgroundColor: '#CBE8EC' });
});

test('narrows the results as the query grows', async () => {
  await renderSearch('budget');

  await typeQuery('budget q');

  expect(screen.getByText('1 bookmark in 1 file')).toBeVisible();
});

test('names the query when nothing matches', async () => {
  await renderSearch('100%');

  expect(screen.getByText(/^No title, note or memo matches “100%”/)).toBeVisible();
});

test('shows the whole library again after the search is cleared', async () => {
  await renderSearch('vote');

  await pressButton('Clear search');

  expect(screen.getAllByRole('button', { name: /Not opened yet/ })).toHaveLength(3);
});

test('opens Player at the bookmark of a result', async () => {
  const app = await renderSearch('vote');

  await pressButton(/Vote/);

  expect(screen.getByLabelText('Remaining 08:00')).toBeVisible();
  expect(app.playback.source).toMatchObject({ audioFileId: HEARING.id, positionMs: 120_000 });
});

test('drops a result that was deleted in Player', async () => {
  await renderSearch('vote');
  await pressButton(/Vote/);
  await pressButton(/^Edit Vote/);
  await pressButton('Delete Bookmark');

  await pressButton('Back');

  expect(screen.getByText('Nothing found')).toBeVisible();
});

test('adds a result when a matching transcript arrives', async () => {
  await renderSearch('council', {
    memos: [createMemoFixture(VOTE, { transcriptState: 'pending' })],
  });

  await runAndSettle(() => advanceTime(TRANSCRIPTION_DELAY_MS));

  expect(screen.getByText('1 bookmark in 1 file')).toBeVisible();
});

test('offers CSV, ZIP and Notes for the results, but no editor markers', async () => {
  await renderSearch('budget');

  await pressButton('Export these');

  expect(
    screen.getAllByRole('button', { name: /^(CSV|ZIP|Notes)$/, disabled: false }),
  ).toHaveLength(3);
  expect(screen.queryByRole('button', { name: 'Editor markers' })).toBeNull();
});

describe('with 60 matches', () => {
  const LIBRARY = {
    bookmarks: Array.from({ length: 60 }, (_, index) =>
      createBookmarkFixture(index % 2 === 0 ? INTERVIEW : HEARING, { title: 'Retake' }),
    ),
    memos: [],
  };

  test('shows the newest 50', async () => {
    await renderSearch('retake', LIBRARY);

    expect(screen.getByText('Newest 50 bookmarks')).toBeVisible();
  });

  test('shows the rest after Show more', async () => {
    await renderSearch('retake', LIBRARY);

    await pressButton('Show more');

    expect(screen.getByText('60 bookmarks in 2 files')).toBeVisible();
  });

  test('exports every match, not only those shown', async () => {
    const app = await renderSearch('retake', LIBRARY);
    await pressButton('Export these');

    await pressButton('CSV');

    expect(parseCsv(readSharedFile(app).content)).toHaveLength(60);
  });
});
