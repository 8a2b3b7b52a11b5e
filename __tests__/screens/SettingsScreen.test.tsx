import { screen, userEvent, within } from '@testing-library/react-native';
import type { Settings } from '../../src/features/settings/model';
import { pressButton, pressControl, renderApp, runAndSettle } from '../../test/renderApp';
import { readStoredLibrary } from '../../test/storedLibrary';

async function openSettings(settings: Partial<Settings> = {}) {
  const app = await renderApp({ settings });
  await pressButton('Settings');
  return app;
}

function listChoices(groupName: string, filter: { checked?: boolean } = {}) {
  const choices = within(screen.getByLabelText(groupName)).getAllByRole('radio', filter);
  return choices.map(choice => choice.props.accessibilityLabel);
}

test('offers the six skip intervals and the six speeds', async () => {
  await openSettings();

  expect(listChoices('Skip back')).toEqual(['5 s', '10 s', '15 s', '30 s', '45 s', '60 s']);
  expect(listChoices('Skip forward')).toEqual(['5 s', '10 s', '15 s', '30 s', '45 s', '60 s']);
  expect(listChoices('Default speed')).toEqual(['0.75×', '1×', '1.25×', '1.5×', '1.75×', '2×']);
});

test('selects the stored choice', async () => {
  await openSettings({ skipBackSec: 60 });

  expect(listChoices('Skip back', { checked: true })).toEqual(['60 s']);
});

test.each([
  ['Skip back', '5 s', { skipBackSec: 5 }],
  ['Skip forward', '45 s', { skipForwardSec: 45 }],
  ['Default speed', '1.25×', { defaultSpeed: 1.25 }],
  ['Reaction offset', '2 s', { reactionOffsetSec: 2 }],
])('stores "%s" as %s', async (groupName, name, expectedSettings) => {
  const app = await openSettings();

  await userEvent.press(within(screen.getByLabelText(groupName)).getByRole('radio', { name }));
  await runAndSettle();

  expect((await readStoredLibrary(app)).settings).toEqual(expectedSettings);
});

test('turns on "Pause when I bookmark"', async () => {
  await openSettings();

  await pressControl('switch', 'Pause when I bookmark');

  expect(screen.getByRole('switch', { name: 'Pause when I bookmark' })).toBeChecked();
});

test('makes a headphone double press add a bookmark', async () => {
  const app = await openSettings();
  await pressButton('Headphone double press');

  await pressControl('radio', 'Bookmark');

  expect(app.playback.nextTrackAction).toBe('bookmark');
});

test('says that everything stays on the phone and is removed with the app', async () => {
  await openSettings();

  expect(
    screen.getByText(/^Everything stays on this phone.*Removing the app removes/),
  ).toBeVisible();
});
