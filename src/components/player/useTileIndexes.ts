import { useEffect, useState } from 'react';
import { usePlaybackPosition } from '../../store/hooks';

// In a long file each move of the scrubber reaches new tiles, which are too costly to draw per move.
const DEBOUNCE_MS = 60;

/** The tiles around the playhead, in the order to load them: the one under it first. */
export function useTileIndexes(tileDurationMs: number, durationMs: number): number[] {
  const currentIndex = usePlaybackPosition(positionMs => Math.floor(positionMs / tileDurationMs));
  const [centerIndex, setCenterIndex] = useState(currentIndex);

  useEffect(() => {
    const timer = setTimeout(() => setCenterIndex(currentIndex), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [currentIndex]);

  return [centerIndex, centerIndex + 1, centerIndex - 1].filter(
    index => index >= 0 && index * tileDurationMs < durationMs,
  );
}
