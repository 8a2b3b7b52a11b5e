import type { Unsubscribe } from '../../services/EventSource';

/** The displayed position. It changes ten times a second, so it is kept out of Redux. */
export interface PositionTracker {
  getPositionMs: () => number;
  setPositionMs: (positionMs: number) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createPositionTracker(): PositionTracker {
  const listeners = new Set<() => void>();
  let currentPositionMs = 0;
  return {
    getPositionMs: () => currentPositionMs,
    setPositionMs: positionMs => {
      currentPositionMs = positionMs;
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
