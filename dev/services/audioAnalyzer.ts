import type { AudioAnalyzer } from '../../src/services/AudioAnalyzer';
import type { TimeRange } from '../../src/services/TimeRange';
import type { PreviewFileStorage } from './fileStorage';

// A browser decodes a whole file at once. At this rate, an hour takes 115 MB per channel.
const SAMPLE_RATE_HZ = 8000;
const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
const FULL_SCALE_PEAK = 255;

/** Decodes `blob` to one peak per millisecond. */
async function decodePeaks(blob: Blob): Promise<Uint8ClampedArray> {
  const context = new OfflineAudioContext({ length: 1, sampleRate: SAMPLE_RATE_HZ });
  const audioBuffer = await context.decodeAudioData(await blob.arrayBuffer());
  const peaks = new Uint8ClampedArray(Math.round(audioBuffer.duration * 1000));
  for (let channelIndex = 0; channelIndex < audioBuffer.numberOfChannels; channelIndex += 1) {
    const samples = audioBuffer.getChannelData(channelIndex);
    for (let sampleIndex = 0; sampleIndex < samples.length; sampleIndex += 1) {
      const positionMs = Math.floor(sampleIndex / SAMPLES_PER_MS);
      const peak = Math.abs(samples[sampleIndex] ?? 0) * FULL_SCALE_PEAK;
      peaks[positionMs] = Math.max(peaks[positionMs] ?? 0, peak);
    }
  }
  return peaks;
}

function downsamplePeaks(
  peaks: Uint8ClampedArray,
  range: TimeRange,
  intervalMs: number,
): Uint8Array {
  const length = Math.ceil((range.endMs - range.startMs) / intervalMs);
  const rangePeaks = peaks.subarray(range.startMs, range.endMs);
  return Uint8Array.from({ length }, (_, index) =>
    rangePeaks
      .subarray(index * intervalMs, (index + 1) * intervalMs)
      .reduce((maximum, peak) => Math.max(maximum, peak), 0),
  );
}

export function createAudioAnalyzer(fileStorage: PreviewFileStorage): AudioAnalyzer {
  // A waveform is requested in many parts, which share one decoding pass.
  const peaksByPath = new Map<string, Uint8ClampedArray>();

  return {
    async probeAudioFile(path) {
      try {
        const peaks = await decodePeaks(await fileStorage.readBlob(path));
        return { isPlayable: true, durationMs: peaks.length };
      } catch {
        return { isPlayable: false };
      }
    },
    async extractPeaks({ path, windows, peakIntervalMs }, signal) {
      signal.throwIfAborted();
      const peaks = peaksByPath.get(path) ?? (await decodePeaks(await fileStorage.readBlob(path)));
      peaksByPath.set(path, peaks);
      return windows.map(range => downsamplePeaks(peaks, range, peakIntervalMs));
    },
  };
}
