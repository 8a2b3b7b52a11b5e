import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { lastOpenedAtChanged } from '../../src/features/library/slice';
import { reportFailure } from '../../src/features/notices/thunks';
import { createAudioFileFixture, createBookmarkFixture } from '../../test/factories';
import { createPhone, launchApp } from '../../test/launchApp';
import { mountApp, pressButton, renderApp, runAndSettle } from '../../test/renderApp';

const audioFile = createAudioFileFixture();
const LIBRARY = { audioFiles: [audioFile], bookmarks: [createBookmarkFixture(audioFile)] };

test('shows progress while the library opens', async () => {
  const phone = await createPhone();
  jest.spyOn(phone.database, 'openConnection').mockReturnValue(new Promise(() => {}));

  await mountApp(await launchApp(phone));

  expect(screen.getByRole('progressbar', { name: 'Opening your library' })).toBeVisible();
});

describe('a database that cannot be opened', () => {
  async function renderAfterFailedStart() {
    const phone = await createPhone(LIBRARY);
    jest.spyOn(phone.database, 'openConnection').mockRejectedValue(new Error('SQLITE_IOERR'));
    return mountApp(await launchApp(phone));
  }

  test('is explained without its error code', async () => {
    await renderAfterFailedStart();

    expect(screen.getByText("Your library couldn't be opened")).toBeVisible();
    expect(screen.queryByText(/SQLITE/)).toBeNull();
  });

  test('loses no file when the retry fails too', async () => {
    const app = await renderAfterFailedStart();

    await pressButton('Try again');

    expect(app.fileStorage.listFilePaths()).toEqual([`/storage/${audioFile.fileUri}`]);
  });

  test('shows its files and bookmarks when the retry succeeds', async () => {
    const app = await renderAfterFailedStart();
    jest.mocked(app.database.openConnection).mockRestore();

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: /^Interview.*1 bookmark$/ })).toBeVisible();
  });
});

describe('a render error', () => {
  function renderUnformattableRow() {
    jest.spyOn(console, 'error').mockImplementation();
    return renderApp({ audioFiles: [{ ...audioFile, lastOpenedAt: 'not a date' }] });
  }

  test('is explained', async () => {
    await renderUnformattableRow();

    expect(screen.getByText("This screen couldn't be shown")).toBeVisible();
  });

  test('is replaced by Library when the retry succeeds', async () => {
    const app = await renderUnformattableRow();
    app.dispatch(lastOpenedAtChanged({ id: audioFile.id, lastOpenedAt: null }));

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: /^Interview/ })).toBeVisible();
  });
});

describe('a failure in the background', () => {
  async function failInBackground() {
    const app = await renderApp();
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await runAndSettle(() => {
      app.appLifecycle.changeState('background');
      app.dispatch(reportFailure('Not saved.', new Error('SQLITE_FULL')));
    });
    return app;
  }

  test('is not shown while the user is away', async () => {
    await failInBackground();

    expect(screen.queryByText('Not saved.')).toBeNull();
  });

  test('is shown and announced when the user returns', async () => {
    const app = await failInBackground();

    await runAndSettle(() => app.appLifecycle.changeState('foreground'));

    expect(screen.getByText('Not saved.')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved.');
  });
});
