import { selectPendingNotice } from '../../../src/features/notices/slice';
import { selectSettings } from '../../../src/features/settings/slice';
import { changeSetting, openSystemSettings } from '../../../src/features/settings/thunks';
import { failWrites } from '../../../test/faultInjection';
import { createPhone, launchApp, launchWithLibrary, relaunchApp } from '../../../test/launchApp';

test("starts with the defaults and the device's language", async () => {
  const phone = await createPhone();
  phone.transcriber.deviceLocale = 'de-DE';

  const app = await launchApp(phone);

  expect(selectSettings(app.getState())).toEqual({
    skipBackSec: 15,
    skipForwardSec: 30,
    defaultSpeed: 1,
    pauseOnBookmark: false,
    reactionOffsetSec: 0,
    nextTrackAction: 'skipForward',
    transcriptLocale: 'de-DE',
  });
});

test.each([
  ['skipForwardSec', 45],
  ['defaultSpeed', 0.75],
  ['pauseOnBookmark', true],
  ['transcriptLocale', 'fr-FR'],
] as const)('keeps %s %s after a restart', async (name, value) => {
  const app = await launchWithLibrary({ settings: { skipForwardSec: 60 } });
  await app.dispatch(changeSetting(name, value));

  const restartedApp = await relaunchApp(app);

  expect(selectSettings(restartedApp.getState())[name]).toBe(value);
});

describe('a setting that cannot be written', () => {
  async function failToChangeSetting() {
    const app = await launchWithLibrary();
    failWrites(app);
    await app.dispatch(changeSetting('skipBackSec', 60));
    return app.getState();
  }

  test('keeps its value', async () => {
    expect(selectSettings(await failToChangeSetting()).skipBackSec).toBe(15);
  });

  test('is reported', async () => {
    expect(selectPendingNotice(await failToChangeSetting())).toEqual({
      kind: 'error',
      message: "The setting wasn't saved. Free up some storage and try again.",
    });
  });
});

test('reports system settings that do not open', async () => {
  const app = await launchWithLibrary();
  jest.spyOn(app.permissions, 'openSystemSettings').mockRejectedValue(new Error('No activity'));

  await app.dispatch(openSystemSettings());

  expect(selectPendingNotice(app.getState())?.message).toBe(
    "Settings didn't open. Open it from your home screen.",
  );
});
