import { screen } from '@testing-library/react-native';
import { createAudioFileFixture } from '../../test/factories';
import { createAudioContent } from '../../test/fakes/FakeAudioAnalyzer';
import { createExternalFile } from '../../test/receivedFiles';
import { pressButton, renderApp, runAndSettle } from '../../test/renderApp';

test('shows "No audio yet" and Import on a fresh install', async () => {
  await renderApp();

  expect(screen.getByText('No audio yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import' })).toBeVisible();
});

test('opens Player with the duration of a single picked file', async () => {
  const app = await renderApp();
  app.documentPicker.pickedFiles = [
    createExternalFile(app, 'Talk.mp3', createAudioContent(125_000)),
  ];
  await pressButton('Import');

  await pressButton('From Files');

  expect(screen.getByLabelText('Remaining 02:05')).toBeVisible();
});

test('counts a bookmark made in Player', async () => {
  const app = await renderApp({ audioFiles: [createAudioFileFixture()] });
  await pressButton(/^Interview/);
  await runAndSettle(() => app.playback.playToPosition(65_000));
  await pressButton('Bookmark');
  await pressButton('Edit Untitled, 01:05');
  await pressButton('Back');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Interview.*1 bookmark$/ })).toBeVisible();
});
