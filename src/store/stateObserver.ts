import type { Store } from '@reduxjs/toolkit';

/** Lets code outside the React tree follow the state. */
export interface StateObserver<State> {
  /** Calls `onChange` with the current value, and again each time the value's identity changes. */
  watchValue<Value>(selectValue: (state: State) => Value, onChange: (value: Value) => void): void;
  /** Calls `onSatisfied` each time the condition becomes true. */
  watchCondition(isSatisfied: (state: State) => boolean, onSatisfied: () => void): void;
  waitUntil(isSatisfied: (state: State) => boolean): Promise<void>;
}

/** Takes a getter because thunks receive the observer, so it is created before the store. */
export function createStateObserver<State>(getStore: () => Store<State>): StateObserver<State> {
  function watchValue<Value>(
    selectValue: (state: State) => Value,
    onChange: (value: Value) => void,
  ): void {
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
  }

  function watchCondition(isSatisfied: (state: State) => boolean, onSatisfied: () => void): void {
    watchValue(isSatisfied, isNowSatisfied => {
      if (isNowSatisfied) {
        onSatisfied();
      }
    });
  }

  function waitUntil(isSatisfied: (state: State) => boolean): Promise<void> {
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
  }

  return { watchValue, watchCondition, waitUntil };
}
