import type { AppThunk } from '../../store/types';
import { updateLastPosition } from '../library/repository';
import { audioFileChanged, selectOpenAudioFile } from '../library/slice';

/** Stores the displayed position as the one that the open file resumes from. */
export function savePosition(): AppThunk {
  return async (dispatch, getState, { database, logger, positionTracker }) => {
    const audioFile = selectOpenAudioFile(getState());
    if (!audioFile) {
      return;
    }
    const positionMs = positionTracker.getPositionMs();
    dispatch(audioFileChanged({ id: audioFile.id, lastPositionMs: positionMs }));
    try {
      await updateLastPosition(database, audioFile.id, positionMs);
    } catch (error) {
      // A notice would repeat every five seconds, and the next save replaces this one.
      logger.logError(`updateLastPosition failed for positionMs ${positionMs}`, error);
    }
  };
}
