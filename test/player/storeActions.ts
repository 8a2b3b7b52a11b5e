import { selectBookmarks } from '../../src/features/bookmarks/slice';
import { captureMarkPress, markPoint, markRangeBound } from '../../src/features/marking/thunks';
import { openAudioFile } from '../../src/features/playback/loadThunks';
import { advanceTime, launchWithLibrary, type TestApp } from '../launchApp';
import { readStoredLibrary, type LibraryFixture } from '../storedLibrary';
import { INTERVIEW, LECTURE } from './fixtures';

/** Launches with INTERVIEW and LECTURE in the library, and opens INTERVIEW. */
export async function launchPlayer(library: LibraryFixture = {}) {
  const app = await launchWithLibrary({ audioFiles: [INTERVIEW, LECTURE], ...library });
  await app.dispatch(openAudioFile(INTERVIEW.id));
  return app;
}

export async function playToPosition({ playback }: TestApp, positionMs: number) {
  await playback.startPlayback();
  playback.playToPosition(positionMs);
  await advanceTime();
}

export async function tapBookmark({ dispatch }: TestApp) {
  return dispatch(markPoint(await dispatch(captureMarkPress())));
}

/** Mark In, or Mark Out if a range is pending. */
export async function tapRangeToggle({ dispatch }: TestApp) {
  await dispatch(markRangeBound(await dispatch(captureMarkPress())));
}

export function listShownBookmarks({ getState }: TestApp) {
  return selectBookmarks(getState());
}

export async function readStoredBookmarks(app: TestApp) {
  await advanceTime();
  return (await readStoredLibrary(app)).bookmarks;
}

export async function readStoredPositionMs(app: TestApp, audioFile = INTERVIEW) {
  await advanceTime();
  const { audioFiles } = await readStoredLibrary(app);
  return audioFiles.find(({ id }) => id === audioFile.id)?.lastPositionMs;
}
