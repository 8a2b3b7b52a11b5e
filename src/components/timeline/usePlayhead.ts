import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  jumpToPosition,
  previewPosition,
  seekToPosition,
} from '../../features/playback/transportThunks';
import { useAppDispatch } from '../../store/hooks';
import { clampNumber } from '../../utils/clampNumber';
import { useAnimatedPosition } from './useAnimatedPosition';

/** A `jump` offers a way back to where the drag began; a `seek` does not. */
type DragKind = 'seek' | 'jump';

export interface Playhead {
  positionMs: DerivedValue<number>;
  /** A worklet. */
  dragToPosition: (positionMs: number) => void;
  /** A worklet that moves the player to the dragged position, if there is one. */
  finishDrag: (dragKind: DragKind) => void;
}

/** The displayed position: under the finger during a drag, otherwise the player's. */
export function usePlayhead(durationMs: number): Playhead {
  const dispatch = useAppDispatch();
  const playerPositionMs = useAnimatedPosition(durationMs);
  const draggedPositionMs = useSharedValue<number | null>(null);
  const positionMs = useDerivedValue(() => draggedPositionMs.get() ?? playerPositionMs.get());

  function showPosition(targetMs: number): void {
    dispatch(previewPosition(targetMs));
  }

  function commitPosition(targetMs: number, dragKind: DragKind): void {
    void dispatch(dragKind === 'jump' ? jumpToPosition(targetMs) : seekToPosition(targetMs));
    draggedPositionMs.set(null);
  }

  return {
    positionMs,
    dragToPosition: targetMs => {
      'worklet';
      const clampedMs = clampNumber(targetMs, 0, durationMs);
      draggedPositionMs.set(clampedMs);
      scheduleOnRN(showPosition, clampedMs);
    },
    finishDrag: dragKind => {
      'worklet';
      const targetMs = draggedPositionMs.get();
      if (targetMs !== null) {
        scheduleOnRN(commitPosition, targetMs, dragKind);
      }
    },
  };
}
