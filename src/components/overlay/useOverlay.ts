import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useOverlayMutex } from './OverlayQueue';

export const OVERLAY_ANIMATION_MS = 180;

// The system removes a hidden modal within a few frames, and only iOS reports when it has.
const DISMISSAL_TIMEOUT_MS = 120;

type OverlayPhase = 'queued' | 'open' | 'closing' | 'dismissing';

interface OverlayState {
  phase: OverlayPhase;
  nextAction?: () => void;
}

export interface Overlay {
  phase: OverlayPhase;
  /** Runs `nextAction` once the overlay is gone, when a picker or a share sheet can open. */
  closeOverlay: (nextAction?: () => void) => void;
}

/** Controls a Sheet or a Dialog, which opens when it mounts. `onClosed` should unmount it. */
export function useOverlay(onClosed: () => void): Overlay {
  const mutex = useOverlayMutex();
  const [{ phase, nextAction }, setState] = useState<OverlayState>({ phase: 'queued' });

  useEffect(() => {
    const lock = mutex.acquire();
    void lock.then(() => setState(state => (state.phase === 'queued' ? { phase: 'open' } : state)));
    return () => void lock.then(releaseLock => releaseLock());
  }, [mutex]);

  const finishClosing = useEffectEvent(() => {
    nextAction?.();
    onClosed();
  });

  useEffect(() => {
    if (phase === 'queued' || phase === 'open') {
      return undefined;
    }
    const timer =
      phase === 'closing'
        ? setTimeout(
            () => setState(state => ({ ...state, phase: 'dismissing' })),
            OVERLAY_ANIMATION_MS,
          )
        : setTimeout(finishClosing, DISMISSAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  const closeOverlay = useCallback((action?: () => void) => {
    setState(state =>
      state.phase === 'queued' || state.phase === 'open'
        ? { phase: 'closing', nextAction: action }
        : state,
    );
  }, []);

  return { phase, closeOverlay };
}
