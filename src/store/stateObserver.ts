import type { Store } from '@reduxjs/toolkit';

/** Lets code outside the React tree follow the state. */
export interface StateObserver<State> {
  /** Calls `onChange` with the current value, and again each time the value's identity changes. */
  watchValue<Value>(selectValue: (state: State) => Value, onChange: (value: Value) => void): void;
  waitUntil(isSatisfied: (state: State) => boolean): Promise<void>;
}

/** Takes a getter because thunks receive the observer, so it is created before the store. */
export function createStateObserver<State>(getStore: () => Store<State>): StateObserver<State> {
  return {
    watchValue(selectValue, onChange) {
      const store = getStore();
      let currentValue = selectValue(store.getState());
      store.subscribe(() => {
        const nextValue = selectValue(store.getState());
        if (nextValue !== currentValue) {
          currentValue = nextValue;
          onChange(nextValue);
        }
      });
      onChange(currentValue);
    },

    waitUntil(isSatisfied) {
      const store = getStore();
      return new Promise(resolve => {
        function checkState(): void {
          if (isSatisfied(store.getState())) {
            unsubscribe();
            resolve();
          }
        }
        const unsubscribe = store.subscribe(checkState);
        checkState();
      });
    },
  };
}
