import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../App';
import { advanceTime, launchWithLibrary, type TestApp } from './launchApp';
import type { LibraryFixture } from './storedLibrary';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// Long enough for a sheet to finish closing and run its action.
const SETTLE_STEPS_MS = [0, 200, 150];

/** Runs `action`, such as an event from a fake, and lets the screen catch up with it. */
export async function runAndSettle(action: () => unknown = () => {}) {
  await act(async () => {
    await action();
  });
  for (const stepMs of SETTLE_STEPS_MS) {
    await act(() => advanceTime(stepMs));
  }
}

export async function mountApp(app: TestApp) {
  await render(<App store={app.store} initialMetrics={SAFE_AREA_METRICS} />);
  await runAndSettle();
  return app;
}

/** Renders the real App, store, navigator and SQLite over the fakes. It opens on Library. */
export async function renderApp(library: LibraryFixture = {}) {
  return mountApp(await launchWithLibrary(library));
}

export async function pressControl(role: 'button' | 'radio' | 'switch', name: string | RegExp) {
  await userEvent.press(screen.getByRole(role, { name }));
  await runAndSettle();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}
