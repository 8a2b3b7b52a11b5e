import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { deleteBookmark } from '../../src/features/bookmarks/deletionThunks';
import { editBookmark } from '../../src/features/bookmarks/thunks';
import { deleteAudioFile, renameAudioFile } from '../../src/features/library/thunks';
import { deleteMemo } from '../../src/features/memos/thunks';
import { openAudioFile } from '../../src/features/playback/loadThunks';
import { togglePlayback } from '../../src/features/playback/transportThunks';
import { startRecording } from '../../src/features/recording/thunks';
import { searchBookmarks } from '../../src/features/search/thunks';
import {
  createAudioFileFixture,
  createBookmarkFixture,
  createMemoFixture,
} from '../../test/factories';
import { advanceTime, launchWithLibrary, relaunchApp, type TestApp } from '../../test/launchApp';

// Defined by SqliteEnvironment.
declare const sqlite3: Sqlite3Static;

const FRAGMENT_LENGTH = 4;

// No fragment of one of these words occurs in another, in the schema or in any other row.
const WORDS = {
  fileTitle: 'jackdaws',
  title: 'whizzbang',
  note: 'quixotry',
  transcript: 'zugzwoof',
};

const audioFile = createAudioFileFixture({ title: WORDS.fileTitle, originalName: 'Take 1.mp3' });
// The note is longer than a database page, so that it also fills overflow pages.
const bookmark = createBookmarkFixture(audioFile, {
  title: WORDS.title,
  note: `${WORDS.note} `.repeat(1100),
});
const memo = createMemoFixture(bookmark, { transcript: WORDS.transcript });

async function launchWithWords() {
  const otherFile = createAudioFileFixture();
  // FTS5 stores only the part of a term that differs from the previous term, so these prefixes
  // keep a whole word from appearing in the index.
  const otherBookmarks = Array.from({ length: 40 }, (_, index) =>
    createBookmarkFixture(otherFile, { note: `whi qui zug ${index} `.repeat(20) }),
  );
  const app = await launchWithLibrary({
    audioFiles: [audioFile, otherFile],
    bookmarks: [...otherBookmarks.slice(0, 20), bookmark, ...otherBookmarks.slice(20)],
    memos: [memo],
  });
  await app.dispatch(openAudioFile(audioFile.id));
  return app;
}

/** Imitates the remnants that the phone's SQLite 3.53 leaves, and that this later version does not. */
async function launchWithoutSecureDeletion() {
  const app = await launchWithWords();
  await app.database.executeScript(`
    PRAGMA secure_delete = OFF;
    INSERT INTO bookmark_search (bookmark_search, rank) VALUES ('secure-delete', 0)`);
  return app;
}

function enterBackground(app: TestApp) {
  app.appLifecycle.changeState('background');
  return advanceTime();
}

function listFragments(word: string) {
  return Array.from({ length: word.length - FRAGMENT_LENGTH + 1 }, (_, index) =>
    word.slice(index, index + FRAGMENT_LENGTH),
  );
}

/** The keys of `WORDS` of which a fragment is in the database file, search index included. */
function listRecoverableFields({ database }: TestApp) {
  const bytes = Buffer.from(database.exportBytes());
  return Object.entries(WORDS)
    .filter(([, word]) => listFragments(word).some(fragment => bytes.includes(fragment)))
    .map(([field]) => field);
}

/** The suffixes of the journal and write-ahead log files that exist beside the database. */
async function listLogSuffixes({ database }: TestApp) {
  const [row] = await database.queryRows<{ file: string }>('PRAGMA database_list');
  return ['-journal', '-wal'].filter(suffix => {
    // sqlite-wasm cannot list its file system, but opening a missing file read-only throws.
    try {
      new sqlite3.oo1.DB(`${row?.file}${suffix}`, 'r').close();
      return true;
    } catch {
      return false;
    }
  });
}

test('finds text that has not been deleted in the database file', async () => {
  const app = await launchWithWords();

  expect(listRecoverableFields(app)).toEqual(['fileTitle', 'title', 'note', 'transcript']);
});

test('finds the journal during a transaction', async () => {
  const app = await launchWithWords();

  await app.database.executeScript('BEGIN; DELETE FROM voice_memos');

  expect(await listLogSuffixes(app)).toEqual(['-journal']);
});

describe.each([
  ['a deleted file', deleteAudioFile(audioFile), []],
  ['a deleted bookmark', deleteBookmark(bookmark.id), ['fileTitle']],
  ['a deleted memo', deleteMemo(memo), ['fileTitle', 'title', 'note']],
  ['a replaced file title', renameAudioFile(audioFile.id, 'A'), ['title', 'note', 'transcript']],
  [
    'a replaced bookmark title',
    editBookmark(bookmark.id, { title: 'A' }),
    ['fileTitle', 'note', 'transcript'],
  ],
  [
    'a replaced note',
    editBookmark(bookmark.id, { note: 'A' }),
    ['fileTitle', 'title', 'transcript'],
  ],
])('%s', (_name, thunk, expectedFields) => {
  test('leaves no fragment in the database file', async () => {
    const app = await launchWithWords();

    await app.dispatch(thunk);

    expect(listRecoverableFields(app)).toEqual(expectedFields);
  });

  test('is removed by compaction if secure deletion misses it', async () => {
    const app = await launchWithoutSecureDeletion();
    await app.dispatch(thunk);

    await enterBackground(app);

    expect(listRecoverableFields(app)).toEqual(expectedFields);
  });
});

test('leaves no fragment of a note that was saved letter by letter and then cleared', async () => {
  const app = await launchWithWords();
  for (let length = 1; length <= WORDS.note.length; length += 1) {
    await app.dispatch(editBookmark(bookmark.id, { note: WORDS.note.slice(0, length) }));
  }

  await app.dispatch(editBookmark(bookmark.id, { note: '' }));

  expect(listRecoverableFields(app)).toEqual(['fileTitle', 'title', 'transcript']);
});

test('leaves no journal or write-ahead log after a deletion', async () => {
  const app = await launchWithWords();

  await app.dispatch(deleteAudioFile(audioFile));

  expect(await listLogSuffixes(app)).toEqual([]);
});

describe('compaction', () => {
  test('runs in the next launch after a termination', async () => {
    const app = await launchWithoutSecureDeletion();
    await app.dispatch(deleteAudioFile(audioFile));

    await enterBackground(await relaunchApp(app));

    expect(listRecoverableFields(app)).toEqual([]);
  });

  test('keeps the remaining bookmarks searchable', async () => {
    const app = await launchWithWords();
    await app.dispatch(deleteAudioFile(audioFile));

    await enterBackground(app);

    expect((await app.dispatch(searchBookmarks('zug', 100)))?.matches).toHaveLength(40);
  });

  test('does not run again after text has only been added', async () => {
    const app = await launchWithWords();
    await app.dispatch(deleteMemo(memo));
    await enterBackground(app);
    app.appLifecycle.changeState('foreground');
    await app.dispatch(editBookmark(bookmark.id, { title: `${WORDS.title} 2` }));
    const executeScript = jest.spyOn(app.database, 'executeScript');

    await enterBackground(app);

    expect(executeScript).not.toHaveBeenCalled();
  });

  test.each([
    ['playback', togglePlayback()],
    ['a recording', startRecording(bookmark.id)],
  ])('is postponed by %s', async (_name, thunk) => {
    const app = await launchWithoutSecureDeletion();
    await app.dispatch(deleteMemo(memo));
    await app.dispatch(thunk);

    await enterBackground(app);

    expect(listRecoverableFields(app)).toContain('transcript');
  });
});
