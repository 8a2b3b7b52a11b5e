import type { AppDispatch, ThunkServices } from '../../store/types';
import { saveEditedBookmarks } from './thunks';

export function attachBookmarkListeners(
  dispatch: AppDispatch,
  { appLifecycle }: ThunkServices,
): void {
  // Retries failed saves before the app can be terminated, and after the user has freed storage.
  appLifecycle.subscribe(() => void dispatch(saveEditedBookmarks()));
}
