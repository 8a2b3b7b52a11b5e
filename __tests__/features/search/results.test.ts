import { selectPendingNotice } from '../../../src/features/notices/slice';
import { searchBookmarks } from '../../../src/features/search/thunks';
import { findBookmarks, findFileTitles } from '../../../test/export/storeActions';
import {
  createAudioFileFixture,
  createBookmarkFixture,
  createMemoFixture,
} from '../../../test/factories';
import { launchWithLibrary } from '../../../test/launchApp';

const AUDIO_FILE = createAudioFileFixture();

function launchWithTitles(...titles: string[]) {
  const bookmarks = titles.map(title => createBookmarkFixture(AUDIO_FILE, { title }));
  return launchWithLibrary({ audioFiles: [AUDIO_FILE], bookmarks });
}

test('finds a bookmark whose title, note and transcripts each hold one of the words', async () => {
  const bookmark = createBookmarkFixture(AUDIO_FILE, { title: 'Mayor', note: 'Budget' });
  const memos = ['Harbour', 'Vote'].map(transcript => createMemoFixture(bookmark, { transcript }));
  const app = await launchWithLibrary({ audioFiles: [AUDIO_FILE], bookmarks: [bookmark], memos });

  expect(await findBookmarks(app, 'vote harbour budget mayor')).toEqual([bookmark]);
});

test('keeps the newest matches when there are more than the limit', async () => {
  const app = await launchWithTitles('Take 1', 'Take 2', 'Take 3');

  const result = await app.dispatch(searchBookmarks('take', 2));

  expect(result).toMatchObject({
    matches: [{ bookmark: { title: 'Take 2' } }, { bookmark: { title: 'Take 3' } }],
    isLimited: true,
  });
});

test('is not limited when the matches exactly fill the limit', async () => {
  const app = await launchWithTitles('Take 1', 'Take 2');

  const result = await app.dispatch(searchBookmarks('take', 2));

  expect(result?.isLimited).toBe(false);
});

test('reports a failed search', async () => {
  const app = await launchWithTitles('Take 1');
  jest.spyOn(app.database, 'queryRows').mockRejectedValue(new Error('SQLITE_IOERR'));

  await app.dispatch(searchBookmarks('take', 50));

  expect(selectPendingNotice(app.getState())?.message).toBe(
    "Your bookmarks couldn't be searched. Try again.",
  );
});

test.each([
  ['RAW epi', 'Episode 42, raw'],
  ['"cafe"', 'Café'],
  ['interview', '0312MayorInterview'],
  ['42', 'REC0042'],
  ['2024-03-12', '2024_03_12 hearing'],
  ['obrien', 'O’Brien'],
  ['会議', '予算会議の録音'],
])('%j finds the file titled %j', async (query, title) => {
  const app = await launchWithLibrary({ audioFiles: [createAudioFileFixture({ title })] });

  expect(findFileTitles(app, query)).toEqual([title]);
});

test.each(['music budget', 'U.S.', '%', '*', ''])(
  '%j does not find the file "Music"',
  async query => {
    const app = await launchWithLibrary({
      audioFiles: [createAudioFileFixture({ title: 'Music' })],
    });

    expect(findFileTitles(app, query)).toEqual([]);
  },
);
