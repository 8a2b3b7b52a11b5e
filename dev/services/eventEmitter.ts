import type { EventSource } from '../../src/services/EventSource';

interface EventEmitter<Event> {
  subscribe: EventSource<Event>['subscribe'];
  emitEvent: (event: Event) => void;
}

export function createEventEmitter<Event>(): EventEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: event => listeners.forEach(listener => listener(event)),
  };
}
