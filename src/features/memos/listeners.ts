import type { AppDispatch, ThunkServices } from '../../store/types';
import { selectIsInForeground } from '../lifecycle/slice';
import { selectIsPlaying } from '../playback/slice';
import { stopMemo } from './thunks';

export function attachMemoListeners(dispatch: AppDispatch, { stateObserver }: ThunkServices): void {
  // A memo never plays over the main audio, and its player has no background support.
  stateObserver.watchCondition(
    state => selectIsPlaying(state) || !selectIsInForeground(state),
    () => void dispatch(stopMemo()),
  );
}
