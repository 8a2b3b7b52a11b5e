import { editBookmark } from '../../../src/features/bookmarks/thunks';
import { prepareExport, shareExportedFile } from '../../../src/features/export/thunks';
import { renameAudioFile } from '../../../src/features/library/thunks';
import { selectPendingNotice } from '../../../src/features/notices/slice';
import { openAudioFile } from '../../../src/features/playback/loadThunks';
import { parseCsv } from '../../../test/export/readers';
import { shareExport } from '../../../test/export/storeActions';
import { createAudioFileFixture, createBookmarkFixture } from '../../../test/factories';
import { failWrites } from '../../../test/faultInjection';
import { launchWithLibrary } from '../../../test/launchApp';
import { readStoredLibrary } from '../../../test/storedLibrary';

const INTERVIEW = createAudioFileFixture();
const HEARING = createAudioFileFixture({ title: 'Hearing' });
const BOOKMARK = createBookmarkFixture(INTERVIEW, { note: '=1+1' });
const FILE_SCOPE = { kind: 'audioFile', audioFileId: INTERVIEW.id } as const;
const SEARCH_SCOPE = { kind: 'search', query: '"budget"' } as const;

function launchWithBookmarks(bookmarks = [BOOKMARK]) {
  return launchWithLibrary({ audioFiles: [INTERVIEW, HEARING], bookmarks });
}

describe('exporting a file', () => {
  test.each([
    ['csv', 'Interview.csv', 'text/csv'],
    ['zip', 'Interview.zip', 'application/zip'],
    ['notes', 'Interview.md', 'text/markdown'],
    ['audacity', 'Interview (Audacity).txt', 'text/plain'],
    ['reaper', 'Interview (REAPER).csv', 'text/csv'],
    ['audition', 'Interview (Audition).csv', 'text/csv'],
    ['webVtt', 'Interview.vtt', 'text/vtt'],
  ] as const)('shares %s as %s', async (formatName, name, mimeType) => {
    const app = await launchWithBookmarks();

    const file = await shareExport(app, FILE_SCOPE, formatName);

    expect(file).toMatchObject({ name, mimeType });
  });

  test('stays in the export directory when the title is a path', async () => {
    const app = await launchWithBookmarks();
    await app.dispatch(renameAudioFile(INTERVIEW.id, '../../AC/DC'));

    const file = await app.dispatch(prepareExport(FILE_SCOPE, 'csv'));

    expect(file?.path).toMatch(/^\/cache\/exports\/[\w-]+\/AC DC\.csv$/);
  });

  test('lists the bookmarks of that file alone, by start', async () => {
    const app = await launchWithBookmarks([
      createBookmarkFixture(INTERVIEW, { startMs: 10_000 }),
      createBookmarkFixture(HEARING, { startMs: 5000 }),
      createBookmarkFixture(INTERVIEW, { startMs: 9000 }),
    ]);

    const { content } = await shareExport(app, FILE_SCOPE, 'csv');

    expect(parseCsv(content).map(record => record.start_ms)).toEqual(['9000', '10000']);
  });

  test('leaves a stored note that looks like a formula unchanged', async () => {
    const app = await launchWithBookmarks();

    await shareExport(app, FILE_SCOPE, 'csv');

    expect((await readStoredLibrary(app)).bookmarks).toMatchObject([{ note: '=1+1' }]);
  });

  test('keeps an earlier export, which another app may still be reading', async () => {
    const app = await launchWithBookmarks();
    await shareExport(app, FILE_SCOPE, 'csv');

    await shareExport(app, FILE_SCOPE, 'csv');

    expect(app.fileStorage.listFilePaths('/cache/exports')).toHaveLength(2);
  });

  test('deletes a partly written file', async () => {
    const app = await launchWithBookmarks();
    jest.spyOn(app.fileStorage, 'writeTextFile').mockImplementation(async path => {
      app.fileStorage.addFile(path, 'file,book');
      throw new Error('ENOSPC');
    });

    await app.dispatch(prepareExport(FILE_SCOPE, 'csv'));

    expect(app.fileStorage.listFilePaths('/cache')).toEqual([]);
  });

  test('reports a share sheet that fails to open', async () => {
    const app = await launchWithBookmarks();
    jest.spyOn(app.shareSheet, 'shareFile').mockRejectedValue(new Error('No activity'));

    await app.dispatch(shareExportedFile({ path: '/cache/a.csv', mimeType: 'text/csv' }));

    expect(selectPendingNotice(app.getState())?.message).toBe("The file wasn't shared. Try again.");
  });
});

describe('exporting after an edit failed to save', () => {
  async function launchWithUnsavedEdit() {
    const app = await launchWithBookmarks();
    await app.dispatch(openAudioFile(INTERVIEW.id));
    const writeSpy = failWrites(app);
    await app.dispatch(editBookmark(BOOKMARK.id, { note: 'Edited' }));
    return { app, writeSpy };
  }

  test('includes the edit once it can be saved', async () => {
    const { app, writeSpy } = await launchWithUnsavedEdit();
    writeSpy.mockRestore();

    const { content } = await shareExport(app, FILE_SCOPE, 'csv');

    expect(parseCsv(content)).toMatchObject([{ note: 'Edited' }]);
  });

  test('fails instead of exporting the text from before the edit', async () => {
    const { app } = await launchWithUnsavedEdit();

    const file = await app.dispatch(prepareExport(FILE_SCOPE, 'csv'));

    expect(file).toBeNull();
  });
});

describe('exporting search results', () => {
  const BOOKMARKS = [
    createBookmarkFixture(INTERVIEW, { startMs: 3000, title: 'Budget vote' }),
    createBookmarkFixture(HEARING, { startMs: 2000, title: 'Budget cuts' }),
    createBookmarkFixture(INTERVIEW, { startMs: 1000, title: 'Budget draft' }),
    createBookmarkFixture(INTERVIEW, { title: 'Cough' }),
  ];

  test('groups the matches by file', async () => {
    const app = await launchWithBookmarks(BOOKMARKS);

    const { content } = await shareExport(app, SEARCH_SCOPE, 'notes');

    expect(content.toString()).toBe(
      '# Hearing\n\n## 00:02 · Budget cuts\n\n' +
        '# Interview\n\n## 00:01 · Budget draft\n\n## 00:03 · Budget vote\n',
    );
  });

  test('names the file after the query', async () => {
    const app = await launchWithBookmarks(BOOKMARKS);

    const { name } = await shareExport(app, SEARCH_SCOPE, 'csv');

    expect(name).toBe('Search - budget.csv');
  });
});
