import type { AppThunk } from '../../store/types';
import { noticePosted } from './slice';

/** Shows `message` to the user. `error` goes only to the developer console. */
export function reportFailure(message: string, error: unknown): AppThunk<void> {
  return (dispatch, _getState, { logger }) => {
    logger.logError(message, error);
    dispatch(noticePosted({ kind: 'error', message }));
  };
}
