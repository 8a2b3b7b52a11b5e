import { useEffect, useState } from 'react';
import { useAppDispatch } from '../store/hooks';
import type { AppThunk } from '../store/types';

interface ThunkResultOptions {
  /** While false, the thunk does not run and the last result stays. */
  isEnabled?: boolean;
  /** A change runs the thunk again. */
  revision?: unknown;
  /** What the result describes. A change drops the last result at once. */
  subjectKey?: string;
}

/**
 * Loads data that only one component needs, and so does not belong in the store. It returns null
 * until the first result, and runs again when `createThunk` changes. The thunk must not reject.
 */
export function useThunkResult<Result>(
  createThunk: (signal: AbortSignal) => AppThunk<Promise<Result>>,
  { isEnabled = true, revision, subjectKey }: ThunkResultOptions,
): Result | null {
  const dispatch = useAppDispatch();
  const [loaded, setLoaded] = useState<{ subjectKey?: string; result: Result } | null>(null);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const controller = new AbortController();
    void dispatch(createThunk(controller.signal)).then(result => {
      if (!controller.signal.aborted) {
        setLoaded({ subjectKey, result });
      }
    });
    return () => controller.abort();
  }, [createThunk, dispatch, isEnabled, revision, subjectKey]);

  return loaded && loaded.subjectKey === subjectKey ? loaded.result : null;
}
