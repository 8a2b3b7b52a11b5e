import { useRef } from 'react';
import type { MarkPress } from '../../features/marking/model';
import { captureMarkPress } from '../../features/marking/thunks';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';

// onPress follows onPressOut at once. After a longer gap the finger slid off without a press.
const RELEASE_TIMEOUT_MS = 250;

interface MarkPressHandlers {
  onPressIn: () => void;
  onPressOut: () => void;
  onPress: () => void;
}

/** Reads the position when the finger lands, and dispatches `createMark` when it lifts. */
export function useMarkPress(
  createMark: (press: MarkPress) => AppThunk<Promise<unknown>>,
): MarkPressHandlers {
  const dispatch = useAppDispatch();
  const touchRef = useRef<{ press: Promise<MarkPress>; expiresAtMs: number } | null>(null);

  return {
    onPressIn: () => {
      touchRef.current = { press: dispatch(captureMarkPress()), expiresAtMs: Infinity };
    },
    onPressOut: () => {
      if (touchRef.current) {
        touchRef.current.expiresAtMs = Date.now() + RELEASE_TIMEOUT_MS;
      }
    },
    onPress: () => {
      const touch = touchRef.current;
      touchRef.current = null;
      // A screen reader activates the control without onPressIn.
      const press =
        touch && Date.now() < touch.expiresAtMs ? touch.press : dispatch(captureMarkPress());
      void press.then(capturedPress => dispatch(createMark(capturedPress)));
    },
  };
}
