import { useSyncExternalStore } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, AppStore, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Derives a value from the playback position, and re-renders only when that value changes. */
export function usePlaybackPosition<Value>(deriveValue: (positionMs: number) => Value): Value {
  const { positionTracker } = useAppStore();
  return useSyncExternalStore(positionTracker.subscribe, () =>
    deriveValue(positionTracker.getPositionMs()),
  );
}
