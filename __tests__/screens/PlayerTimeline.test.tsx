import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { layOutTimeline, renderPlayer } from '../../test/player/screenActions';
import { playToPosition } from '../../test/player/storeActions';
import { pressButton, runAndSettle } from '../../test/renderApp';

async function renderTimeline() {
  const app = await renderPlayer(60_000);
  await layOutTimeline();
  return app;
}

function fireDrag(gestureTestId: string, startX: number, endX: number) {
  return runAndSettle(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN, x: startX, absoluteX: startX },
      { state: State.ACTIVE, x: startX, absoluteX: startX },
      { state: State.ACTIVE, x: endX, absoluteX: endX },
      { state: State.END, x: endX, absoluteX: endX },
    ]),
  );
}

describe('the scrubber', () => {
  test('seeks to where a drag ends', async () => {
    const app = await renderTimeline();

    await fireDrag('scrubber-drag', 60, 450);

    expect(app.playback.positionMs).toBe(450_000);
  });

  test.each([
    ['increment', 65_000],
    ['decrement', 55_000],
  ])("seeks on a screen reader's %s to %d ms", async (actionName, expectedPositionMs) => {
    const app = await renderTimeline();

    await fireEvent(screen.getByRole('adjustable', { name: 'Position' }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await runAndSettle();

    expect(app.playback.positionMs).toBe(expectedPositionMs);
  });
});

test.each([
  [[], 68_000],
  [['Zoom in'], 62_000],
  [['Zoom in', 'Zoom out'], 84_000],
])('after %j, a 100-point drag of the waveform seeks to %d ms', async (names, expectedMs) => {
  const app = await renderTimeline();
  for (const name of names) {
    await pressButton(name);
  }

  await fireDrag('waveform-drag', 300, 200);

  expect(app.playback.positionMs).toBe(expectedMs);
});

test.each([
  [120_000, [{ translateX: -210 }, { scaleX: 0.1 }]],
  [360_000, [{ translateX: -90 }, { scaleX: 0.5 }]],
])('draws the pending range from Mark In to %d ms', async (positionMs, expectedTransform) => {
  const app = await renderTimeline();
  await pressButton('Mark In');

  await runAndSettle(async () => {
    await playToPosition(app, positionMs);
    await app.playback.pausePlayback();
  });

  expect(getAnimatedStyle(screen.getByTestId('scrubber-pending-range'))).toMatchObject({
    transform: expectedTransform,
  });
});
