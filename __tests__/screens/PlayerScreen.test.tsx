import { screen } from '@testing-library/react-native';
import * as bookmarkModel from '../../src/features/bookmarks/model';
import { createBookmarkFixture } from '../../test/factories';
import { INTERVIEW, POINT, RANGE } from '../../test/player/fixtures';
import { layOutTimeline, renderPlayer } from '../../test/player/screenActions';
import { pressButton, pressControl, renderApp, runAndSettle } from '../../test/renderApp';

describe('the transport controls', () => {
  test('skip from 00:10 to 00:55 when skip forward is 45 s', async () => {
    await renderPlayer(10_000, { settings: { skipForwardSec: 45 } });

    await pressButton('Skip forward 45 seconds');

    expect(screen.getByLabelText('Elapsed 00:55')).toBeVisible();
  });

  test('offer six speeds', async () => {
    await renderPlayer(0);

    await pressButton('Speed 1×');

    expect(screen.getAllByRole('radio', { name: /^(0.75|1|1.25|1.5|1.75|2)×$/ })).toHaveLength(6);
  });

  test('set the rate of the player to the chosen speed', async () => {
    const app = await renderPlayer(0);
    await pressButton('Speed 1×');

    await pressControl('radio', '2×');

    expect(app.playback.rate).toBe(2);
  });

  test('loop the range under the playhead', async () => {
    const app = await renderPlayer(130_000, { bookmarks: [RANGE] });

    await pressControl('switch', 'Loop range');

    expect(app.playback.loopRange).toEqual({
      startMs: 120_000,
      endMs: 150_000,
      endAction: 'repeat',
    });
  });

  test('disable the loop outside a range', async () => {
    await renderPlayer(0, { bookmarks: [RANGE] });

    expect(screen.getByRole('switch', { name: 'Loop range' })).toBeDisabled();
  });
});

describe('the bookmark list', () => {
  test('seeks to a tapped row', async () => {
    await renderPlayer(42_000, { bookmarks: [POINT] });

    await pressButton('Intro, 01:05');

    expect(screen.getByLabelText('Elapsed 01:05')).toBeVisible();
  });

  test('offers a way back after a tap on a row', async () => {
    await renderPlayer(42_000, { bookmarks: [POINT] });
    await pressButton('Intro, 01:05');

    await pressButton('Back to 00:42');

    expect(screen.getByLabelText('Elapsed 00:42')).toBeVisible();
  });

  test.each([
    ['no row on a progress event', 70_100, []],
    ['only the two affected rows when the highlight moves', 120_000, ['Intro', 'Answer']],
  ])('re-renders %s', async (_name, positionMs, expectedTitles) => {
    const lastPoint = createBookmarkFixture(INTERVIEW, { startMs: 500_000 });
    const app = await renderPlayer(70_000, { bookmarks: [POINT, RANGE, lastPoint] });
    // A row calls getSnippet once per render.
    const getSnippet = jest.spyOn(bookmarkModel, 'getSnippet').mockClear();

    await runAndSettle(() => app.playback.playToPosition(positionMs));

    expect(getSnippet.mock.calls.map(([{ title }]) => title)).toEqual(expectedTitles);
  });
});

test('draws a plain track when peaks cannot be extracted', async () => {
  const app = await renderPlayer(0);
  jest.spyOn(app.audioAnalyzer, 'extractPeaks').mockRejectedValue(new Error('Decoding failed'));

  await layOutTimeline();

  expect(screen.queryAllByTestId('plain-track', { hidden: true })).not.toHaveLength(0);
  expect(screen.queryAllByTestId('waveform-bars', { hidden: true })).toHaveLength(0);
});

test('keeps the bookmarks readable when the audio is missing', async () => {
  const app = await renderApp({ audioFiles: [INTERVIEW], bookmarks: [POINT] });
  await app.fileStorage.deletePath(`/storage/${INTERVIEW.fileUri}`);

  await pressButton(/^Interview/);

  expect(screen.getByText("This file can't be played")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Edit Intro, 01:05' })).toBeVisible();
});
