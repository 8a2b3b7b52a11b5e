import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { OVERLAY_ANIMATION_MS, type Overlay } from './useOverlay';

/** Animates from 0 (hidden) to 1 (open), or jumps if the user prefers reduced motion. */
export function useOverlayProgress({ phase }: Overlay): SharedValue<number> {
  const progress = useSharedValue(0);
  const isOpen = phase === 'open';

  useEffect(() => {
    progress.set(
      withTiming(isOpen ? 1 : 0, {
        duration: OVERLAY_ANIMATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [isOpen, progress]);

  return progress;
}
