import { fireEvent, screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';
import { createBackupBytes } from '../../test/backupActions';
import { deferResults } from '../../test/faultInjection';
import { advanceTime } from '../../test/launchApp';
import { AUDIO_FILE, BOOKMARK, createMemo } from '../../test/memoActions';
import { createExternalFile } from '../../test/receivedFiles';
import { pressButton, renderApp, runAndSettle } from '../../test/renderApp';

const library = { audioFiles: [AUDIO_FILE], bookmarks: [BOOKMARK], memos: [createMemo()] };
const backupPath = expect.stringMatching(/\/Hearmark backup .+\.zip$/);

describe('Back up', () => {
  async function renderReadyBackup() {
    const app = await renderApp(library);
    await pressButton('Settings');
    await pressButton('Back up');
    return app;
  }

  test('says that the backup is not encrypted', async () => {
    await renderReadyBackup();

    expect(screen.getByText(/is not encrypted/)).toBeOnTheScreen();
  });

  test('saves the ZIP through the picker', async () => {
    const app = await renderReadyBackup();

    await pressButton('Save to Files');

    expect(app.documentPicker.savedPaths).toEqual([backupPath]);
    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  test('asks to keep the app open during the copy', async () => {
    const app = await renderReadyBackup();
    deferResults(app.documentPicker, 'saveFileCopy');

    await pressButton('Save to Files');

    expect(screen.getByText('Saving the backup… Keep Hearmark open.')).toBeOnTheScreen();
  });

  test.each(['Back up', 'Restore'])('disables "%s" during the copy', async name => {
    const app = await renderReadyBackup();
    deferResults(app.documentPicker, 'saveFileCopy');

    await pressButton('Save to Files');

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('reopens after the picker is cancelled', async () => {
    const app = await renderReadyBackup();
    jest
      .spyOn(app.documentPicker, 'saveFileCopy')
      .mockImplementation(() => new Promise(resolve => setTimeout(resolve, 1000, false)));
    await pressButton('Save to Files');

    await runAndSettle(() => advanceTime(1000));

    expect(screen.getByText('Backup ready')).toBeOnTheScreen();
  });

  test('shares the ZIP, and keeps it for the receiving app', async () => {
    const app = await renderReadyBackup();

    await pressButton('Share');

    expect(app.shareSheet.sharedFiles).toEqual([{ path: backupPath, mimeType: 'application/zip' }]);
    expect(app.fileStorage.listFilePaths('/cache')).toEqual([backupPath]);
  });

  test('deletes the ZIP on Discard', async () => {
    const app = await renderReadyBackup();

    await pressButton('Discard');

    expect(app.fileStorage.listFilePaths('/cache')).toEqual([]);
  });

  test('ignores a tap on the scrim', async () => {
    await renderReadyBackup();

    await fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));
    await runAndSettle();

    expect(screen.getByText('Backup ready')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  async function restoreFile(content: string | Uint8Array) {
    const app = await renderApp();
    app.documentPicker.pickedFiles = [createExternalFile(app, 'backup.zip', content)];
    await pressButton('Settings');
    await pressButton('Restore');
  }

  test('counts what it restored', async () => {
    await restoreFile(await createBackupBytes(library));

    expect(screen.getByText('1 file, 1 bookmark and 1 voice memo restored.')).toBeOnTheScreen();
  });

  test('adds the files to Library', async () => {
    await restoreFile(await createBackupBytes(library));
    await pressButton('Close');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Interview.*1 bookmark$/ })).toBeVisible();
  });

  test.each([
    ['This file is incomplete, damaged or not a ZIP', 'plain text'],
    ["This isn't a Hearmark backup", zipSync({ 'photo.jpg': strToU8('') })],
    ['This file would write outside its own folder', zipSync({ '../notes.txt': strToU8('') })],
    [
      'A newer version of Hearmark made this backup',
      zipSync({ 'manifest.json': strToU8('{"format":"hearmark-backup","version":2}') }),
    ],
  ])('names the cause "%s"', async (cause, content) => {
    await restoreFile(content);

    expect(screen.getByText(new RegExp(`^${cause}.*Your library is unchanged`))).toBeOnTheScreen();
  });
});
