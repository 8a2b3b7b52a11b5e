import { attachBookmarkListeners } from '../features/bookmarks/listeners';
import { attachImportListeners } from '../features/import/listeners';
import { attachLifecycleListeners } from '../features/lifecycle/listeners';
import { attachMemoListeners } from '../features/memos/listeners';
import { attachPlaybackListeners } from '../features/playback/listeners';
import { attachRecordingListeners } from '../features/recording/listeners';
import { attachTranscriptionListeners } from '../features/transcription/listeners';
import { attachTransferListeners } from '../features/transfer/listeners';
import type { AppDispatch, ThunkServices } from './types';

/** These live outside the React tree, because Android unmounts App while playback continues. */
export function attachListeners(dispatch: AppDispatch, services: ThunkServices): void {
  attachLifecycleListeners(dispatch, services);
  attachPlaybackListeners(dispatch, services);
  attachBookmarkListeners(dispatch, services);
  attachImportListeners(dispatch, services);
  attachMemoListeners(dispatch, services);
  attachRecordingListeners(dispatch, services);
  attachTranscriptionListeners(dispatch, services);
  attachTransferListeners(dispatch, services);
}
