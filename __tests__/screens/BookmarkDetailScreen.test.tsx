import { fireEvent, screen } from '@testing-library/react-native';
import { createMemoFixture } from '../../test/factories';
import { failWrites } from '../../test/faultInjection';
import { type TestApp } from '../../test/launchApp';
import { POINT, RANGE } from '../../test/player/fixtures';
import { renderPlayer } from '../../test/player/screenActions';
import { readStoredBookmarks } from '../../test/player/storeActions';
import { pressButton, runAndSettle } from '../../test/renderApp';

/** Shows RANGE, the second of two bookmarks, with the playhead at 02:10. */
async function renderRangeDetail() {
  const app = await renderPlayer(130_000, {
    bookmarks: [POINT, RANGE],
    memos: [createMemoFixture(RANGE)],
  });
  await pressButton(/^Edit Answer/);
  return app;
}

async function readStoredRange(app: TestApp) {
  return (await readStoredBookmarks(app)).find(({ id }) => id === RANGE.id);
}

async function fillField(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await runAndSettle();
}

describe('times', () => {
  test.each([
    ['Start 1 second earlier', { startMs: 119_000, endMs: 150_000 }],
    ['End 1 second later', { startMs: 120_000, endMs: 151_000 }],
    ['Set end to the playhead', { startMs: 120_000, endMs: 130_000 }],
  ])('"%s" stores %j', async (buttonName, expectedBounds) => {
    const app = await renderRangeDetail();

    await pressButton(buttonName);

    expect(await readStoredRange(app)).toMatchObject(expectedBounds);
  });

  test('a typed time is stored', async () => {
    const app = await renderRangeDetail();
    await pressButton('Start 02:00.000');
    await fillField('Time', '1:05,250');

    await pressButton('Save');

    expect(await readStoredRange(app)).toMatchObject({ startMs: 65_250 });
  });

  test('a malformed time gets a message and changes nothing', async () => {
    const app = await renderRangeDetail();
    await pressButton('Start 02:00.000');
    await fillField('Time', '1:75');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a time such as 1:05/);
    expect(await readStoredRange(app)).toEqual(RANGE);
  });
});

test('a note is stored while it is typed', async () => {
  const app = await renderRangeDetail();

  await fillField('Note', 'Remove the cough');

  expect(await readStoredRange(app)).toMatchObject({ note: 'Remove the cough' });
});

test('leaving stores a title whose write had failed', async () => {
  const app = await renderRangeDetail();
  const writeFailure = failWrites(app);
  await fillField('Title', 'Best answer');
  writeFailure.mockRestore();

  await pressButton('Back');

  expect(await readStoredRange(app)).toMatchObject({ title: 'Best answer' });
});

test('a title at its length limit shows a counter', async () => {
  await renderRangeDetail();

  await fillField('Title', 'a'.repeat(120));

  expect(screen.getByText('120 / 120')).toBeVisible();
});

test('leaving lets a played range continue past its end', async () => {
  const app = await renderRangeDetail();
  await pressButton('Play range');

  await pressButton('Back');

  expect(app.playback).toMatchObject({ isPlaying: true, positionMs: 120_000, loopRange: null });
});

test('the stepper shows the previous bookmark and its index', async () => {
  await renderRangeDetail();

  await pressButton('Previous bookmark');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Intro');
  expect(screen.getByText('1 of 2')).toBeVisible();
});

test('Undo in Player restores a deleted bookmark with its memo', async () => {
  await renderRangeDetail();
  await pressButton('Delete Bookmark');

  await pressButton('Undo');

  expect(
    screen.getByRole('button', { name: 'Answer, 02:00 to 02:30, has voice memo' }),
  ).toBeVisible();
});
