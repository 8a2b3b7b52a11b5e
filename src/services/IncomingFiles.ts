import type { EventSource } from './EventSource';
import type { ReceivedFile } from './ReceivedFile';

/** Files that other apps share or open in this one. An event means that the queue has grown. */
export interface IncomingFiles extends EventSource<void> {
  /** Where the system leaves its copies of shared and picked files. Empty on Android. */
  readonly inboxDirectories: readonly string[];
  /** Empties the native queue, which also holds files that arrived before JavaScript started. */
  takeQueuedFiles(): Promise<ReceivedFile[]>;
}
