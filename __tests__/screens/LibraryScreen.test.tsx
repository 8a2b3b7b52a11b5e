import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  createAudioFileFixture,
  createBookmarkFixture,
  createMemoFixture,
} from '../../test/factories';
import { createInboxFile } from '../../test/receivedFiles';
import { pressButton, renderApp, runAndSettle } from '../../test/renderApp';
import { readStoredLibrary } from '../../test/storedLibrary';

const audioFile = createAudioFileFixture({ lastOpenedAt: '2026-02-01T10:00:00.000Z' });
const bookmark = createBookmarkFixture(audioFile);
const LIBRARY = {
  audioFiles: [audioFile],
  bookmarks: [bookmark, createBookmarkFixture(audioFile)],
  memos: [createMemoFixture(bookmark)],
};

function getInterviewRow() {
  return screen.getByRole('button', { name: /^Interview/ });
}

function listRowNames() {
  return screen
    .getAllByRole('button', { name: /bookmarks?$/ })
    .map(row => row.props.accessibilityLabel);
}

async function runScreenReaderAction(actionName: string) {
  await fireEvent(getInterviewRow(), 'accessibilityAction', { nativeEvent: { actionName } });
  await runAndSettle();
}

test('shows "No audio yet" and Import on a fresh install', async () => {
  await renderApp();

  expect(screen.getByText('No audio yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import' })).toBeVisible();
});

test('updates "Opened today" when the app returns on the next day', async () => {
  const lastOpenedAt = new Date().toISOString();
  const app = await renderApp({ audioFiles: [{ ...audioFile, lastOpenedAt }] });
  await runAndSettle(() => app.appLifecycle.changeState('background'));
  jest.setSystemTime(Date.now() + 86_400_000);

  await runAndSettle(() => app.appLifecycle.changeState('foreground'));

  expect(getInterviewRow()).toHaveAccessibleName(/Opened yesterday/);
});

test('clears the query when the last file is deleted from search results', async () => {
  const app = await renderApp({ audioFiles: [audioFile] });
  await fireEvent.changeText(screen.getByRole('searchbox'), 'Interview');
  await runAndSettle();
  await runScreenReaderAction('delete');
  await pressButton('Delete');

  await runAndSettle(() => app.incomingFiles.shareFiles(createInboxFile(app, 'Talk.mp3')));

  expect(screen.getByLabelText('Search', { includeHiddenElements: true })).toHaveDisplayValue('');
});

test('lists title, duration, last opening and bookmark count, the latest file first', async () => {
  const audiobook = createAudioFileFixture({
    title: 'Audiobook',
    durationMs: 102_600_000,
    importedAt: '2026-03-01T10:00:00.000Z',
  });

  await renderApp({ ...LIBRARY, audioFiles: [audioFile, audiobook] });

  expect(listRowNames()).toEqual([
    'Audiobook, 28 h 30 min, Not opened yet, 0 bookmarks',
    'Interview, 10 min, Opened 1 Feb, 2 bookmarks',
  ]);
});

test('lists only the files whose title matches the search', async () => {
  await renderApp({ audioFiles: [audioFile, createAudioFileFixture({ title: 'Lecture' })] });

  await fireEvent.changeText(screen.getByRole('searchbox'), 'lect');
  await runAndSettle();

  expect(listRowNames()).toEqual(['Lecture, 10 min, Not opened yet, 0 bookmarks']);
});

describe('deleting a file', () => {
  test('states the bookmark count first', async () => {
    await renderApp(LIBRARY);

    await runScreenReaderAction('delete');

    expect(screen.getByText(/“Interview” and its 2 bookmarks will be deleted/)).toBeOnTheScreen();
  });

  test('states that a file has no bookmarks', async () => {
    await renderApp({ audioFiles: [audioFile] });

    await runScreenReaderAction('delete');

    expect(screen.getByText(/It has 0 bookmarks/)).toBeOnTheScreen();
  });

  test('removes the file, its bookmarks and its memo files when confirmed', async () => {
    const app = await renderApp(LIBRARY);
    await runScreenReaderAction('delete');

    await pressButton('Delete');

    expect(screen.getByText('No audio yet')).toBeVisible();
    expect(await readStoredLibrary(app)).toMatchObject({
      audioFiles: [],
      bookmarks: [],
      memos: [],
    });
    expect(app.fileStorage.listFilePaths()).toEqual([]);
  });

  test('keeps everything when cancelled', async () => {
    const app = await renderApp(LIBRARY);
    await runScreenReaderAction('delete');

    await pressButton('Cancel');

    expect(await readStoredLibrary(app)).toMatchObject(LIBRARY);
  });
});

describe('renaming a file', () => {
  test('shows the trimmed title that was typed after a long press', async () => {
    await renderApp(LIBRARY);
    await userEvent.longPress(getInterviewRow());
    await runAndSettle();
    await fireEvent.changeText(screen.getByDisplayValue('Interview'), ' Mayor ');

    await pressButton('Save');

    expect(listRowNames()).toEqual(['Mayor, 10 min, Opened 1 Feb, 2 bookmarks']);
  });

  test('refuses a blank title', async () => {
    await renderApp(LIBRARY);
    await runScreenReaderAction('rename');
    await fireEvent.changeText(screen.getByDisplayValue('Interview'), '  ');

    await pressButton('Save');

    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  });
});

describe('the mini player', () => {
  async function returnFromPlayback() {
    const app = await renderApp({
      audioFiles: [createAudioFileFixture({ durationMs: 102_600_000 })],
    });
    await pressButton(/^Interview/);
    await pressButton('Play');
    await pressButton('Back');
    return app;
  }

  test('is absent until a file has been opened', async () => {
    await renderApp(LIBRARY);

    expect(screen.queryByRole('button', { name: /^Open player/ })).toBeNull();
  });

  test('shows a position and a duration of more than 24 hours', async () => {
    const app = await returnFromPlayback();

    await runAndSettle(() => app.playback.playToPosition(90_061_007));

    expect(screen.getByText('25:01:01 / 28:30:00')).toBeVisible();
  });

  test('pauses the playback that continued', async () => {
    const app = await returnFromPlayback();

    await pressButton('Pause');

    expect(app.playback.isPlaying).toBe(false);
  });

  test('adds a bookmark that the row counts', async () => {
    await returnFromPlayback();

    await pressButton('Bookmark');

    expect(listRowNames()).toEqual(['Interview, 28 h 30 min, Opened today, 1 bookmark']);
  });

  test('opens Player', async () => {
    await returnFromPlayback();

    await pressButton('Open player: Interview');

    expect(screen.getByRole('button', { name: 'Mark In' })).toBeVisible();
  });

  test('closes when its file is deleted', async () => {
    await returnFromPlayback();
    await runScreenReaderAction('delete');

    await pressButton('Delete');

    expect(screen.queryByRole('button', { name: /^Open player/ })).toBeNull();
  });
});
