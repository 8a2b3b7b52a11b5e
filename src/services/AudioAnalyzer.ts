import type { TimeRange } from './TimeRange';

export type AudioProbeResult = { isPlayable: true; durationMs: number } | { isPlayable: false };

export interface PeakRequest {
  path: string;
  /** In ascending order. Only these parts of the file are decoded. */
  windows: readonly TimeRange[];
  peakIntervalMs: number;
}

export interface AudioAnalyzer {
  /** Decides by decoding, not by extension. A missing or empty file is not playable. */
  probeAudioFile(path: string): Promise<AudioProbeResult>;
  /**
   * Resolves to one array per window, of `ceil(window length / peakIntervalMs)` bytes. A byte is
   * the largest absolute sample of its interval over all channels, linear, 255 at full scale, and
   * 0 past the end of the file. Rejects if decoding fails or `signal` aborts.
   */
  extractPeaks(request: PeakRequest, signal: AbortSignal): Promise<Uint8Array[]>;
}
