import type { AppDispatch, ThunkServices } from '../../store/types';
import { lifecycleStateChanged } from './slice';

export function attachLifecycleListeners(
  dispatch: AppDispatch,
  { appLifecycle }: ThunkServices,
): void {
  dispatch(lifecycleStateChanged(appLifecycle.getState()));
  appLifecycle.subscribe(lifecycleState => dispatch(lifecycleStateChanged(lifecycleState)));
}
