import { screen } from '@testing-library/react-native';
import { createPhone, launchApp } from '../../test/launchApp';
import { mountApp, pressButton, pressControl, renderApp, runAndSettle } from '../../test/renderApp';
import { readStoredLibrary } from '../../test/storedLibrary';

async function openLanguageList() {
  await pressButton('Settings');
  await pressButton('Transcription language');
}

test("defaults to the device's language, even if it is not installed", async () => {
  const phone = await createPhone();
  phone.transcriber.deviceLocale = 'fr-FR';
  await mountApp(await launchApp(phone));

  await pressButton('Settings');

  expect(screen.getByText('French (France) · Not on this phone')).toBeVisible();
});

test('lists the languages that are ready first', async () => {
  await renderApp();

  await openLanguageList();

  const rows = screen.getAllByRole('radio');
  expect(rows.map(({ props }) => [props.accessibilityLabel, props.accessibilityHint])).toEqual([
    ['English (United States)', 'Ready on this phone'],
    ['German (Germany)', 'Ready on this phone'],
    ['French (France)', 'Not on this phone'],
  ]);
});

test('stores the chosen language', async () => {
  const app = await renderApp();
  await openLanguageList();

  await pressControl('radio', 'German (Germany)');

  expect(screen.getByRole('radio', { name: 'German (Germany)' })).toBeChecked();
  expect((await readStoredLibrary(app)).settings).toEqual({ transcriptLocale: 'de-DE' });
});

test('shows a language that was installed while the app was in the background', async () => {
  const app = await renderApp();
  await openLanguageList();
  await runAndSettle(() => app.appLifecycle.changeState('background'));
  app.transcriber.languages = [
    { locale: 'fr-FR', displayName: 'French (France)', isAvailable: true },
  ];

  await runAndSettle(() => app.appLifecycle.changeState('foreground'));

  expect(screen.getByRole('radio', { name: 'French (France)' })).toHaveTextContent(
    /Ready on this phone/,
  );
});

test('says so if the languages cannot be listed', async () => {
  const app = await renderApp();
  jest.spyOn(app.transcriber, 'listLanguages').mockRejectedValue(new Error('No recognizer'));

  await openLanguageList();

  expect(screen.getByText(/^The languages couldn't be listed/)).toBeVisible();
});
