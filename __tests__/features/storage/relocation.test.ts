import { prepareExport } from '../../../src/features/export/thunks';
import { playMemo } from '../../../src/features/memos/thunks';
import { openAudioFile } from '../../../src/features/playback/loadThunks';
import { togglePlayback } from '../../../src/features/playback/transportThunks';
import {
  createAudioFileFixture,
  createBookmarkFixture,
  createMemoFixture,
} from '../../../test/factories';
import { launchWithLibrary, relaunchApp } from '../../../test/launchApp';

const audioFile = createAudioFileFixture({ id: 'file' });
const bookmark = createBookmarkFixture(audioFile, { id: 'bookmark' });
const memo = createMemoFixture(bookmark, { id: 'memo' });

async function relaunchInMovedDirectory() {
  const app = await launchWithLibrary({
    audioFiles: [audioFile],
    bookmarks: [bookmark],
    memos: [memo],
  });
  app.fileStorage.relocateStorage('/moved');
  return relaunchApp(app);
}

describe('after the storage directory has moved', () => {
  test('plays a file', async () => {
    const app = await relaunchInMovedDirectory();
    await app.dispatch(openAudioFile(audioFile.id));

    await app.dispatch(togglePlayback());

    expect(app.playback).toMatchObject({
      isPlaying: true,
      source: { path: '/moved/media/audio/file.mp3' },
    });
  });

  test('plays a memo', async () => {
    const app = await relaunchInMovedDirectory();

    await app.dispatch(playMemo(memo));

    expect(app.memoPlayer.playingPath).toBe('/moved/media/memos/memo.m4a');
  });

  test('exports a ZIP with its memo', async () => {
    const app = await relaunchInMovedDirectory();

    const exportedFile = await app.dispatch(
      prepareExport({ kind: 'audioFile', audioFileId: audioFile.id }, 'zip'),
    );

    const entries = await app.archiver.listEntries(exportedFile?.path ?? '');
    expect(entries.map(entry => entry.path)).toEqual(['bookmarks.csv', 'memos/bookmark_1.m4a']);
  });
});
