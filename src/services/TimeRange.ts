/** An interval of media time, which the playback rate never scales. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}
