import type {
  AudioAnalyzer,
  AudioProbeResult,
  PeakRequest,
} from '../../src/services/AudioAnalyzer';
import type { TimeRange } from '../../src/services/TimeRange';
import type { FakeFileStorage } from './FakeFileStorage';

/** The only content that the fakes can decode. `label` makes files of one duration differ. */
export function createAudioContent(durationMs: number, label = '') {
  return Buffer.from(`AUDIO ${durationMs} ${label}`);
}

export class FakeAudioAnalyzer implements AudioAnalyzer {
  /** Every file is silent except in this range, which is at full scale. */
  toneRange: TimeRange = { startMs: 10_000, endMs: 12_000 };
  readonly peakRequests: PeakRequest[] = [];
  private readonly fileStorage: FakeFileStorage;

  constructor(fileStorage: FakeFileStorage) {
    this.fileStorage = fileStorage;
  }

  async probeAudioFile(path: string): Promise<AudioProbeResult> {
    const content = (await this.fileStorage.hasFile(path)) ? this.fileStorage.readFile(path) : '';
    const durationMs = Number(/^AUDIO (\d+)/.exec(content.toString())?.[1]);
    return durationMs > 0 ? { isPlayable: true, durationMs } : { isPlayable: false };
  }

  async extractPeaks(request: PeakRequest, signal: AbortSignal) {
    if (signal.aborted) {
      throw new Error('signal is aborted');
    }
    this.peakRequests.push(request);
    return request.windows.map(({ startMs, endMs }) =>
      Uint8Array.from(
        { length: Math.ceil((endMs - startMs) / request.peakIntervalMs) },
        (_, index) => {
          const positionMs = startMs + index * request.peakIntervalMs;
          return positionMs >= this.toneRange.startMs && positionMs < this.toneRange.endMs
            ? 255
            : 0;
        },
      ),
    );
  }
}
