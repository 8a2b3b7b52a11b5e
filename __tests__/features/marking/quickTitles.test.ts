import { editBookmark } from '../../../src/features/bookmarks/thunks';
import { selectQuickTitles } from '../../../src/features/marking/slice';
import { createBookmarkFixture } from '../../../test/factories';
import { LECTURE, POINT, RANGE } from '../../../test/player/fixtures';
import { launchPlayer, tapBookmark } from '../../../test/player/storeActions';

test.each([
  { usedTitles: [], expectedTitles: ['Cut', 'Quote', 'Check'] },
  { usedTitles: ['Intro', '', '', ' ', ' '], expectedTitles: ['Cut', 'Quote', 'Check'] },
  { usedTitles: ['Check', 'Check'], expectedTitles: ['Check', 'Cut', 'Quote'] },
  { usedTitles: ['Cut ', 'Cut '], expectedTitles: ['Cut', 'Quote', 'Check'] },
  { usedTitles: ['Breath', 'Breath', 'Um', 'Um', 'Um'], expectedTitles: ['Um', 'Breath', 'Cut'] },
])(
  'offers $expectedTitles when the library has the titles $usedTitles',
  async ({ usedTitles, expectedTitles }) => {
    const bookmarks = usedTitles.map(title => createBookmarkFixture(LECTURE, { title }));

    const app = await launchPlayer({ bookmarks });

    expect(selectQuickTitles(app.getState())).toEqual(expectedTitles);
  },
);

test('does not reorder the titles while the file is open', async () => {
  const app = await launchPlayer({ bookmarks: [POINT, RANGE] });
  await app.dispatch(editBookmark(POINT.id, { title: RANGE.title }));

  await tapBookmark(app);

  expect(selectQuickTitles(app.getState())).toEqual(['Cut', 'Quote', 'Check']);
});
