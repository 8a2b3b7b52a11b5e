import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderApp, runAndSettle } from '../renderApp';
import type { LibraryFixture } from '../storedLibrary';
import { INTERVIEW } from './fixtures';

/** Shows INTERVIEW in Player, paused at `positionMs`. */
export async function renderPlayer(positionMs: number, library: LibraryFixture = {}) {
  const audioFiles = [{ ...INTERVIEW, lastPositionMs: positionMs }];
  const app = await renderApp({ audioFiles, ...library });
  await pressButton(/^Interview/);
  return app;
}

/** Makes the waveform and the scrubber 600 points wide: one point of the scrubber is one second. */
export async function layOutTimeline() {
  await fireEvent(screen.getByTestId('waveform-area'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 600, height: 84 } },
  });
  await runAndSettle();
}
