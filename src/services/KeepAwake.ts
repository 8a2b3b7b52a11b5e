export interface KeepAwake {
  /** While `isKeptOn` is true, the screen does not lock by itself. */
  setScreenKeptOn(isKeptOn: boolean): void;
}
