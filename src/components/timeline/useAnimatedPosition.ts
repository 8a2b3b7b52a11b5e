import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { selectIsInForeground } from '../../features/lifecycle/slice';
import {
  selectIsPlaying,
  selectIsPositionOverridden,
  selectPlaybackRate,
} from '../../features/playback/slice';
import { useAppSelector, useAppStore } from '../../store/hooks';
import type { RootState } from '../../store/types';

// Ten progress intervals, so that motion continues while the JavaScript thread is busy.
const EXTRAPOLATION_MS = 1000;

function selectDisplayedRate(state: RootState): number {
  const isAdvancing =
    selectIsPlaying(state) && selectIsInForeground(state) && !selectIsPositionOverridden(state);
  return isAdvancing ? selectPlaybackRate(state) : 0;
}

/** The playback position on the UI thread, advancing every frame between progress events. */
export function useAnimatedPosition(durationMs: number): SharedValue<number> {
  const { positionTracker } = useAppStore();
  const isFocused = useIsFocused();
  const rate = useAppSelector(state => (isFocused ? selectDisplayedRate(state) : 0));
  const animatedPositionMs = useSharedValue(positionTracker.getPositionMs());

  useEffect(() => {
    function restartAnimation(): void {
      const positionMs = positionTracker.getPositionMs();
      animatedPositionMs.set(positionMs);
      if (rate > 0) {
        const targetMs = Math.min(positionMs + rate * EXTRAPOLATION_MS, durationMs);
        animatedPositionMs.set(
          withTiming(targetMs, {
            duration: (targetMs - positionMs) / rate,
            easing: Easing.linear,
            // Skipping this animation would show a position that has not been reached.
            reduceMotion: ReduceMotion.Never,
          }),
        );
      }
    }
    restartAnimation();
    return positionTracker.subscribe(restartAnimation);
  }, [animatedPositionMs, durationMs, positionTracker, rate]);

  return animatedPositionMs;
}
