import type { FlashListRef } from '@shopify/flash-list';
import { Mutex } from 'async-mutex';
import { useCallback, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

// Further rows have only estimated heights, so an animated scroll would stop beside its target.
const MAX_ANIMATED_ROW_COUNT = 3;

/** Returns a function that centres the row with the given id. */
export function useScrollToItem<Item extends { id: string }>(
  listRef: RefObject<FlashListRef<Item> | null>,
): (itemId: string) => void {
  const isMotionReduced = useReducedMotion();
  // FlashList scrolls in several steps, and overlapping calls would interleave them.
  const [mutex] = useState(() => new Mutex());

  return useCallback(
    itemId =>
      void mutex.runExclusive(async () => {
        const list = listRef.current;
        const index = list?.props.data?.findIndex(item => item.id === itemId) ?? -1;
        if (list && index >= 0) {
          const { startIndex, endIndex } = list.computeVisibleIndices();
          const isNear = Math.max(startIndex - index, index - endIndex) <= MAX_ANIMATED_ROW_COUNT;
          await list.scrollToIndex({
            index,
            viewPosition: 0.5,
            animated: isNear && !isMotionReduced,
          });
        }
      }),
    [isMotionReduced, listRef, mutex],
  );
}
