import type { AppThunk } from '../../store/types';
import { queryAudioFileMemos } from '../memos/repository';
import { reportFailure } from '../notices/thunks';
import { closeAudioFile } from '../playback/loadThunks';
import { runWithIndexRebuild } from '../search/repository';
import { discardMediaFiles } from '../storage/thunks';
import type { AudioFile } from './model';
import { deleteAudioFileRow, queryLibraryEntries, updateAudioFileTitle } from './repository';
import { audioFileChanged, audioFileRemoved, libraryLoaded } from './slice';

export function loadLibrary(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    dispatch(libraryLoaded(await queryLibraryEntries(database)));
  };
}

export function renameAudioFile(audioFileId: string, title: string): AppThunk {
  return async (dispatch, _getState, { database }) => {
    try {
      await updateAudioFileTitle(database, audioFileId, title);
      dispatch(audioFileChanged({ id: audioFileId, title }));
    } catch (error) {
      dispatch(
        reportFailure("The new title wasn't saved. Free up some storage and try again.", error),
      );
    }
  };
}

export function deleteAudioFile(audioFile: AudioFile): AppThunk {
  return async (dispatch, _getState, { database }) => {
    try {
      const deletedMemos = await database.runTransaction(async transaction => {
        const memos = await queryAudioFileMemos(transaction, audioFile.id);
        await runWithIndexRebuild(transaction, () => deleteAudioFileRow(transaction, audioFile.id));
        return memos;
      });
      dispatch(audioFileRemoved(audioFile.id));
      await dispatch(closeAudioFile(audioFile.id));
      await dispatch(discardMediaFiles([audioFile, ...deletedMemos]));
    } catch (error) {
      dispatch(reportFailure("The file wasn't deleted. Try again.", error));
    }
  };
}
