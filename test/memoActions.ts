import type { VoiceMemo } from '../src/features/memos/model';
import { selectBookmarkMemos } from '../src/features/memos/slice';
import { openAudioFile } from '../src/features/playback/loadThunks';
import { createAudioFileFixture, createBookmarkFixture, createMemoFixture } from './factories';
import type { FakeServices } from './fakes/createFakeServices';
import { createPhone, launchApp, type TestApp } from './launchApp';
import { readStoredLibrary } from './storedLibrary';

export const AUDIO_FILE = createAudioFileFixture();
export const BOOKMARK = createBookmarkFixture(AUDIO_FILE);

/** A memo of `BOOKMARK`. */
export function createMemo(overrides: Partial<VoiceMemo> = {}) {
  return createMemoFixture(BOOKMARK, overrides);
}

export function createPhoneWithMemos(...memos: VoiceMemo[]) {
  return createPhone({ audioFiles: [AUDIO_FILE], bookmarks: [BOOKMARK], memos });
}

export async function launchAndOpenFile(phone: FakeServices) {
  const app = await launchApp(phone);
  await app.dispatch(openAudioFile(AUDIO_FILE.id));
  return app;
}

/** Starts the store with `AUDIO_FILE` open. */
export async function launchWithMemos(...memos: VoiceMemo[]) {
  return launchAndOpenFile(await createPhoneWithMemos(...memos));
}

export function getShownMemos(app: TestApp) {
  return selectBookmarkMemos(app.getState(), BOOKMARK.id);
}

export async function readStoredMemos(app: TestApp) {
  return (await readStoredLibrary(app)).memos;
}

/** Stored and temporary recordings. */
export function listMemoPaths({ fileStorage }: TestApp) {
  return fileStorage.listFilePaths().filter(path => path.endsWith('.m4a'));
}
