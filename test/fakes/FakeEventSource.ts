import type { EventSource } from '../../src/services/EventSource';

export class FakeEventSource<Event> implements EventSource<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  subscribe(listener: (event: Event) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitEvent(event: Event) {
    this.listeners.forEach(listener => listener(event));
  }
}
