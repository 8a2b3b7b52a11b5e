import { fireEvent, screen } from '@testing-library/react-native';
import { selectPendingRange } from '../../src/features/marking/slice';
import { POINT } from '../../test/player/fixtures';
import { layOutTimeline, renderPlayer } from '../../test/player/screenActions';
import {
  listShownBookmarks,
  playToPosition,
  readStoredBookmarks,
} from '../../test/player/storeActions';
import { pressButton, runAndSettle } from '../../test/renderApp';

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

/** The x coordinates of the leftmost and rightmost points of an SVG path. */
function getPathExtent(testId: string) {
  const path: string = screen.getByTestId(testId).props.d;
  const xs = [...path.matchAll(/[MLQ]([\d.]+)/g)].map(([, x]) => Number(x));
  return [Math.min(...xs), Math.max(...xs)];
}

describe('Bookmark', () => {
  test('lists an untitled point at 01:05 and draws its tick', async () => {
    const app = await renderPlayer(0);
    await layOutTimeline();
    await runAndSettle(() => playToPosition(app, 65_000));

    await pressButton('Bookmark');

    expect(getButton('Untitled, 01:05')).toBeVisible();
    expect(getPathExtent('scrubber-ticks')).toEqual([65, 65]);
  });

  test('takes the position from when the finger lands', async () => {
    const app = await renderPlayer(65_000);
    await fireEvent(getButton('Bookmark'), 'pressIn');
    await runAndSettle(() => playToPosition(app, 65_400));

    await fireEvent.press(getButton('Bookmark'));

    expect(listShownBookmarks(app)).toMatchObject([{ startMs: 65_000 }]);
  });

  test('takes a new position for a screen reader after a cancelled touch', async () => {
    const app = await renderPlayer(65_000);
    await fireEvent(getButton('Bookmark'), 'pressIn');
    await fireEvent(getButton('Bookmark'), 'pressOut');
    await runAndSettle(() => playToPosition(app, 70_000));

    await fireEvent.press(getButton('Bookmark'));

    expect(listShownBookmarks(app)).toMatchObject([{ startMs: 70_000 }]);
  });

  test('in the mini player is confirmed by a notice', async () => {
    await renderPlayer(65_000);
    await pressButton('Back');

    await pressButton('Bookmark');

    expect(screen.getByText('Marked at 01:05')).toBeOnTheScreen();
  });
});

describe('after Mark In at 02:00', () => {
  async function renderPendingRange() {
    const app = await renderPlayer(120_000, { bookmarks: [POINT] });
    await pressButton('Mark In');
    return app;
  }

  test('Mark Out at 02:30 lists the range and draws its band', async () => {
    const app = await renderPendingRange();
    await layOutTimeline();
    await runAndSettle(() => playToPosition(app, 150_000));

    await pressButton('Mark Out');

    expect(getButton('Untitled, 02:00 to 02:30')).toBeVisible();
    expect(getPathExtent('scrubber-bands')).toEqual([120, 150]);
  });

  test('Cancel range restores Mark In', async () => {
    await renderPendingRange();

    await pressButton('Cancel range');

    expect(getButton('Mark In')).toBeVisible();
  });

  test('returning to Library shows a notice', async () => {
    await renderPendingRange();

    await pressButton('Back');

    expect(screen.getByText('Unfinished range from 02:00 discarded')).toBeOnTheScreen();
  });

  test.each(['Edit Intro, 01:05', 'Export'])('"%s" keeps the pending range', async buttonName => {
    const app = await renderPendingRange();

    await pressButton(buttonName);

    expect(selectPendingRange(app.getState())?.startMs).toBe(120_000);
  });

  test('unmounting App, as Android does in the background, keeps the pending range', async () => {
    const app = await renderPendingRange();

    await screen.unmount();

    expect(selectPendingRange(app.getState())?.startMs).toBe(120_000);
  });
});

describe('the quick actions', () => {
  async function renderQuickActions() {
    const app = await renderPlayer(65_000);
    await pressButton('Bookmark');
    return app;
  }

  test('give the latest mark a title in one tap', async () => {
    const app = await renderQuickActions();
    await runAndSettle(() => playToPosition(app, 70_000));
    await pressButton('Bookmark');

    await pressButton('Quote');

    expect(await readStoredBookmarks(app)).toMatchObject([{ title: '' }, { title: 'Quote' }]);
  });

  test('undo the mark', async () => {
    const app = await renderQuickActions();

    await pressButton('Undo');

    expect(await readStoredBookmarks(app)).toEqual([]);
  });

  test.each(['Edit bookmark', 'Edit Untitled, 01:05'])('close after "%s"', async buttonName => {
    await renderQuickActions();

    await pressButton(buttonName);

    expect(screen.queryByText('Quote', { includeHiddenElements: true })).toBeNull();
  });

  test('record a memo for the mark without leaving Player', async () => {
    const app = await renderQuickActions();
    await pressButton('Record Memo');
    await runAndSettle(() => app.memoRecorder.recordUntil(5000));

    await pressButton('Stop & Save');

    expect(getButton('Untitled, 01:05, has voice memo')).toBeVisible();
  });

  test('open the mark in Bookmark Detail', async () => {
    await renderQuickActions();

    await pressButton('Edit bookmark');

    expect(getButton('Start 01:05.000')).toBeVisible();
  });
});
