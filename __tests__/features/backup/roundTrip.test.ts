import fc from 'fast-check';
import { AUDIO_EXTENSIONS } from '../../../src/features/import/audioFormats';
import {
  PLAYBACK_RATES,
  REACTION_OFFSETS_SEC,
  SKIP_INTERVALS_SEC,
} from '../../../src/features/settings/model';
import { backUpApp, readLibraryContents, restoreBytes } from '../../../test/backupActions';
import {
  createAudioFileFixture,
  createBookmarkFixture,
  createMemoFixture,
} from '../../../test/factories';
import { createPhone, launchApp, type TestApp } from '../../../test/launchApp';
import type { LibraryFixture } from '../../../test/storedLibrary';

const DURATION_MS = 102_600_000;

function generateText(minLength = 0) {
  return fc.string({ unit: 'binary', minLength, maxLength: 120, size: 'max' });
}

const positionMs = fc.nat(DURATION_MS);
const timestamp = fc
  .date({ min: new Date('1970-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());

const memoFields = fc.oneof(
  fc.record({ createdAt: timestamp, transcript: generateText() }),
  fc.constantFrom(
    { transcriptState: 'pending' },
    { transcriptState: 'failed', transcriptError: 'timedOut' },
    { transcriptState: 'unavailable', transcriptError: 'languageNotInstalled' },
  ),
);

const bookmarkFields = fc.record({
  boundsMs: fc.array(positionMs, { minLength: 1, maxLength: 2 }),
  title: generateText(),
  note: generateText(),
  createdAt: timestamp,
  updatedAt: timestamp,
  memos: fc.array(memoFields, { maxLength: 3 }),
});

const audioFileFields = fc.record({
  title: generateText(1),
  originalName: generateText(),
  extension: fc.constantFrom(...AUDIO_EXTENSIONS, 'audio'),
  sizeBytes: fc.integer({ min: 1, max: 6e9 }),
  importedAt: timestamp,
  lastOpenedAt: fc.option(timestamp),
  lastPositionMs: positionMs,
  source: fc.constantFrom('files', 'share', 'wifi'),
  bookmarks: fc.array(bookmarkFields, { maxLength: 4 }),
});

const settingFields = fc.record(
  {
    skipBackSec: fc.constantFrom(...SKIP_INTERVALS_SEC),
    skipForwardSec: fc.constantFrom(...SKIP_INTERVALS_SEC),
    defaultSpeed: fc.constantFrom(...PLAYBACK_RATES),
    pauseOnBookmark: fc.boolean(),
    reactionOffsetSec: fc.constantFrom(...REACTION_OFFSETS_SEC),
    nextTrackAction: fc.constantFrom('skipForward', 'bookmark'),
    transcriptLocale: fc.constantFrom('de-DE', 'zh-Hant-TW'),
  },
  { requiredKeys: [] },
);

const libraries = fc
  .tuple(fc.array(audioFileFields, { maxLength: 4 }), settingFields)
  .map(([generatedFiles, settings]) => {
    const library: Required<LibraryFixture> = {
      audioFiles: [],
      bookmarks: [],
      memos: [],
      settings,
    };
    for (const { bookmarks, extension, ...fileOverrides } of generatedFiles) {
      const audioFile = createAudioFileFixture({ ...fileOverrides, durationMs: DURATION_MS });
      library.audioFiles.push({
        ...audioFile,
        fileUri: `media/audio/${audioFile.id}.${extension}`,
      });
      for (const { boundsMs, memos, ...overrides } of bookmarks) {
        const [startMs, endMs = null] = [...boundsMs].sort((first, second) => first - second);
        const bookmark = createBookmarkFixture(audioFile, { ...overrides, startMs, endMs });
        library.bookmarks.push(bookmark);
        library.memos.push(...memos.map(memo => createMemoFixture(bookmark, memo)));
      }
    }
    return library;
  });

/** In the background, the transcription queue leaves pending memos as they are. */
async function launchInBackground(library?: LibraryFixture) {
  const phone = await createPhone(library);
  phone.appLifecycle.changeState('background');
  return launchApp(phone);
}

async function restoreIntoEmptyApp(sourceApp: TestApp) {
  const targetApp = await launchInBackground();
  const archive = await backUpApp(sourceApp);
  await restoreBytes(targetApp, sourceApp.fileStorage.readFile(archive.path));
  return targetApp;
}

test('a backup restored into an empty app reproduces every row and file', async () => {
  const property = fc.asyncProperty(libraries, async library => {
    const sourceApp = await launchInBackground(library);

    const targetApp = await restoreIntoEmptyApp(sourceApp);

    expect(await readLibraryContents(targetApp)).toEqual(await readLibraryContents(sourceApp));
  });

  await fc.assert(property, { seed: 7, numRuns: 30 });
});

test('files imported in the same millisecond keep their order', async () => {
  const sourceApp = await launchInBackground({
    audioFiles: ['First', 'Second'].map(title => createAudioFileFixture({ title })),
  });

  const targetApp = await restoreIntoEmptyApp(sourceApp);

  const { audioFiles } = await readLibraryContents(targetApp);
  expect(audioFiles.map(({ title }) => title)).toEqual(['Second', 'First']);
});
