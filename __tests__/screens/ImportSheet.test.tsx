import { screen } from '@testing-library/react-native';
import { createAudioFileFixture } from '../../test/factories';
import { createAudioContent } from '../../test/fakes/FakeAudioAnalyzer';
import { createPhone, launchApp, type TestApp } from '../../test/launchApp';
import { createExternalFile } from '../../test/receivedFiles';
import { mountApp, pressButton, renderApp, runAndSettle } from '../../test/renderApp';

const AUDIO_CONTENT = createAudioContent(125_000);

async function pickFiles(app: TestApp, contentByName: Record<string, string | Buffer>) {
  app.documentPicker.pickedFiles = Object.entries(contentByName).map(([name, content]) =>
    createExternalFile(app, name, content),
  );
  await pressButton('Import');
  await pressButton('From Files');
  await runAndSettle();
}

test('closes on Cancel', async () => {
  await renderApp();
  await pressButton('Import');

  await pressButton('Cancel');

  expect(screen.queryByRole('button', { name: 'From Files' })).toBeNull();
});

test('opens Wi-Fi Transfer', async () => {
  await renderApp();
  await pressButton('Import');

  await pressButton('Transfer over Wi-Fi');

  expect(screen.getByRole('heading', { name: 'Wi-Fi Transfer' })).toBeVisible();
});

describe('From Files', () => {
  test('opens Player with the duration of a single picked file', async () => {
    await pickFiles(await renderApp(), { 'Talk.mp3': AUDIO_CONTENT });

    expect(screen.getByLabelText('Remaining 02:05')).toBeVisible();
  });

  test('lists a picked file with 0 bookmarks', async () => {
    await pickFiles(await renderApp(), { 'Talk.mp3': AUDIO_CONTENT });

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Talk, 2 min 5 s.*0 bookmarks$/ })).toBeVisible();
  });

  test('stays on Library after several files', async () => {
    await pickFiles(await renderApp(), { 'A.mp3': AUDIO_CONTENT, 'B.mp3': AUDIO_CONTENT });

    expect(screen.getAllByRole('button', { name: /Not opened yet/ })).toHaveLength(2);
  });

  test('shows which file of a batch is being imported', async () => {
    const app = await renderApp();
    jest
      .spyOn(app.audioAnalyzer, 'probeAudioFile')
      .mockResolvedValueOnce({ isPlayable: true, durationMs: 125_000 })
      .mockReturnValueOnce(new Promise(() => {}));

    await pickFiles(app, { 'A.mp3': AUDIO_CONTENT, 'B.mp3': AUDIO_CONTENT });

    expect(screen.getByText('Importing 2 of 2')).toBeVisible();
    expect(screen.getByText('B.mp3')).toBeVisible();
  });

  test('names a file that cannot be played', async () => {
    await pickFiles(await renderApp(), { 'notes.mp3': 'Shopping list', 'B.mp3': AUDIO_CONTENT });

    expect(screen.getByText('notes.mp3')).toBeOnTheScreen();
    expect(screen.getByText("This file can't be played")).toBeOnTheScreen();
  });

  test('explains that storage is low', async () => {
    const app = await renderApp();
    app.fileStorage.freeBytes = 0;

    await pickFiles(app, { 'Talk.mp3': AUDIO_CONTENT });

    expect(screen.getByText(/^Not enough storage on this phone/)).toBeOnTheScreen();
  });

  test.each([
    ['Skip', 1],
    ['Keep both', 2],
  ])('after "%s" for a duplicate, lists the file %i time(s)', async (label, expectedCount) => {
    const original = createAudioFileFixture({ title: 'Talk', sizeBytes: AUDIO_CONTENT.length });
    const app = await renderApp({ audioFiles: [original] });
    await pickFiles(app, { 'Talk.mp3': AUDIO_CONTENT, 'Other.mp3': AUDIO_CONTENT });

    await pressButton(label);
    await runAndSettle();

    expect(screen.getAllByRole('button', { name: /^Talk,/ })).toHaveLength(expectedCount);
  });
});

describe('a shared file', () => {
  test('opens in Player when it was imported before a screen was mounted', async () => {
    const phone = await createPhone();
    phone.incomingFiles.shareFiles(createExternalFile(phone, 'Talk.mp3', AUDIO_CONTENT));

    await mountApp(await launchApp(phone));

    expect(screen.getByLabelText('Remaining 02:05')).toBeVisible();
  });

  test.each([
    ['Settings', 'Settings'],
    ["another file's Player", /^Interview/],
  ])('opens in Player when it arrives over %s', async (_screenName, buttonName) => {
    const app = await renderApp({ audioFiles: [createAudioFileFixture()] });
    await pressButton(buttonName);
    const file = createExternalFile(app, 'Talk.mp3', AUDIO_CONTENT);

    await runAndSettle(() => app.incomingFiles.shareFiles(file));

    expect(screen.getByLabelText('Remaining 02:05')).toBeVisible();
  });
});
