import type { AppDispatch, ThunkServices } from '../../store/types';
import { finalizeBookmarkDeletion } from './deletionThunks';
import { selectLastDeleted } from './slice';
import { saveEditedBookmarks } from './thunks';

const UNDO_PERIOD_MS = 15_000;

export function attachBookmarkListeners(
  dispatch: AppDispatch,
  { appLifecycle, stateObserver }: ThunkServices,
): void {
  // Retries failed saves before the app can be terminated, and after the user has freed storage.
  appLifecycle.subscribe(() => void dispatch(saveEditedBookmarks()));

  let undoTimer: ReturnType<typeof setTimeout> | undefined;
  stateObserver.watchValue(selectLastDeleted, lastDeleted => {
    clearTimeout(undoTimer);
    if (lastDeleted) {
      undoTimer = setTimeout(() => void dispatch(finalizeBookmarkDeletion()), UNDO_PERIOD_MS);
    }
  });
}
