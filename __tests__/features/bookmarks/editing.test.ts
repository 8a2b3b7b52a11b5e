import { editBookmark, moveBookmarkBound } from '../../../src/features/bookmarks/thunks';
import { selectPendingNotice } from '../../../src/features/notices/slice';
import { openAudioFile } from '../../../src/features/playback/loadThunks';
import { deferResults, failWrites } from '../../../test/faultInjection';
import { advanceTime } from '../../../test/launchApp';
import { INTERVIEW, LECTURE, POINT, RANGE } from '../../../test/player/fixtures';
import {
  launchPlayer,
  listShownBookmarks,
  readStoredBookmarks,
} from '../../../test/player/storeActions';

describe('times', () => {
  test.each([
    ['a point to 0', POINT, 'start', -1000, { startMs: 0, endMs: null }],
    ['a point to the duration', POINT, 'start', 601_000, { startMs: 600_000, endMs: null }],
    ['a start to 0', RANGE, 'start', -1, { startMs: 0, endMs: 150_000 }],
    ['a start to the end', RANGE, 'start', 160_000, { startMs: 150_000, endMs: 150_000 }],
    ['an end to the start', RANGE, 'end', 100_000, { startMs: 120_000, endMs: 120_000 }],
    ['an end to the duration', RANGE, 'end', 1e21, { startMs: 120_000, endMs: 600_000 }],
  ] as const)('clamps %s', async (_name, bookmark, boundName, positionMs, expectedBounds) => {
    const app = await launchPlayer({ bookmarks: [bookmark] });

    await app.dispatch(moveBookmarkBound(bookmark.id, boundName, positionMs));

    expect(await readStoredBookmarks(app)).toMatchObject([expectedBounds]);
  });

  test('rounds a dragged bound to the millisecond', async () => {
    const app = await launchPlayer({ bookmarks: [POINT] });

    await app.dispatch(moveBookmarkBound(POINT.id, 'start', 1234.56));

    expect(await readStoredBookmarks(app)).toMatchObject([{ startMs: 1235 }]);
  });

  test('reorders the list when a start passes another', async () => {
    const app = await launchPlayer({ bookmarks: [POINT, RANGE] });

    await app.dispatch(moveBookmarkBound(POINT.id, 'start', 130_000));

    expect(listShownBookmarks(app).map(({ title }) => title)).toEqual(['Answer', 'Intro']);
  });
});

describe('text', () => {
  test('records the time of an edit', async () => {
    const app = await launchPlayer({ bookmarks: [POINT] });
    jest.setSystemTime(Date.parse('2026-04-01T08:00:00Z'));

    await app.dispatch(editBookmark(POINT.id, { note: 'Louder' }));

    expect(await readStoredBookmarks(app)).toEqual([
      { ...POINT, note: 'Louder', updatedAt: '2026-04-01T08:00:00.000Z' },
    ]);
  });

  test('stores a keystroke that is made during the previous write', async () => {
    const app = await launchPlayer({ bookmarks: [POINT] });
    const finishWrite = deferResults(app.database, 'runStatement');
    void app.dispatch(editBookmark(POINT.id, { note: 'Loud' }));
    await advanceTime();

    void app.dispatch(editBookmark(POINT.id, { note: 'Louder' }));
    await finishWrite();

    expect(await readStoredBookmarks(app)).toMatchObject([{ note: 'Louder' }]);
  });

  test.each([
    { field: 'title', character: 'a', maxLength: 120 },
    { field: 'title', character: '🎧', maxLength: 120 },
    { field: 'note', character: 'a', maxLength: 10_000 },
  ])('limits a $field to $maxLength × $character', async ({ field, character, maxLength }) => {
    const app = await launchPlayer({ bookmarks: [POINT] });

    await app.dispatch(editBookmark(POINT.id, { [field]: character.repeat(maxLength + 1) }));

    expect(await readStoredBookmarks(app)).toMatchObject([
      { [field]: character.repeat(maxLength) },
    ]);
  });
});

describe('after a failed write', () => {
  async function launchWithUnsavedNote() {
    const app = await launchPlayer({ bookmarks: [POINT] });
    const writeFailure = failWrites(app);
    await app.dispatch(editBookmark(POINT.id, { note: 'Louder' }));
    writeFailure.mockRestore();
    return app;
  }

  test('reports that the note is not saved', async () => {
    const app = await launchWithUnsavedNote();

    expect(selectPendingNotice(app.getState())).toEqual({
      kind: 'error',
      message: "Your changes aren't saved yet. Free up some storage, then come back.",
    });
  });

  test('stores the note with the next edit', async () => {
    const app = await launchWithUnsavedNote();

    await app.dispatch(editBookmark(POINT.id, { title: 'Cut' }));

    expect(await readStoredBookmarks(app)).toMatchObject([{ title: 'Cut', note: 'Louder' }]);
  });

  test('stores the note when the app goes to the background', async () => {
    const app = await launchWithUnsavedNote();

    app.appLifecycle.changeState('background');

    expect(await readStoredBookmarks(app)).toMatchObject([{ note: 'Louder' }]);
  });

  test('does not list the bookmark in another file', async () => {
    const app = await launchWithUnsavedNote();

    await app.dispatch(openAudioFile(LECTURE.id));

    expect(listShownBookmarks(app)).toEqual([]);
  });

  test('still shows the note when its file is opened again', async () => {
    const app = await launchWithUnsavedNote();
    await app.dispatch(openAudioFile(LECTURE.id));

    await app.dispatch(openAudioFile(INTERVIEW.id));

    expect(listShownBookmarks(app)).toMatchObject([{ note: 'Louder' }]);
  });
});
