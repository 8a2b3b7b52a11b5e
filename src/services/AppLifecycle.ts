import type { EventSource } from './EventSource';

/** An iOS system alert or Control Centre over the app counts as `foreground`. */
export type LifecycleState = 'foreground' | 'background';

export interface AppLifecycle extends EventSource<LifecycleState> {
  getState(): LifecycleState;
}
