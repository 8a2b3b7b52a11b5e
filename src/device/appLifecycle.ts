import { AppState } from 'react-native';

import type { AppLifecycle, LifecycleState } from '../services/AppLifecycle';
import type { Unsubscribe } from '../services/EventSource';

function convertAppState(appState: typeof AppState.currentState): LifecycleState {
  return appState === 'background' ? 'background' : 'foreground';
}

export const appLifecycle: AppLifecycle = {
  getState(): LifecycleState {
    return convertAppState(AppState.currentState);
  },

  subscribe(listener): Unsubscribe {
    let previousState = convertAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', appState => {
      const state = convertAppState(appState);
      // iOS also reports changes between `active` and `inactive`, which are both `foreground`.
      if (state !== previousState) {
        previousState = state;
        listener(state);
      }
    });
    return () => subscription.remove();
  },
};
