/** The screen stays on while at least one tag is held. */
export interface KeepAwake {
  acquireLock(tag: string): void;
  /** Does nothing if `tag` is not held. */
  releaseLock(tag: string): void;
}
