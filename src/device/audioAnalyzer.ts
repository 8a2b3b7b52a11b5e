import { audioAnalyzerModule } from '../../modules/audio-analyzer';
import type { AudioAnalyzer, PeakRequest } from '../services/AudioAnalyzer';

let nextRequestId = 0;

function extractPeaks(request: PeakRequest, signal: AbortSignal): Promise<Uint8Array[]> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const requestId = nextRequestId++;

    // Native code cannot interrupt the parsing of a container, so its rejection is not awaited.
    function cancelRequest(): void {
      reject(new Error(`Peak extraction of ${request.path} was aborted`));
      void audioAnalyzerModule.cancelPeakExtraction(requestId);
    }

    signal.addEventListener('abort', cancelRequest);
    audioAnalyzerModule
      .extractPeaks(requestId, request)
      .finally(() => {
        signal.removeEventListener('abort', cancelRequest);
      })
      .then(resolve, reject);
  });
}

export const audioAnalyzer: AudioAnalyzer = {
  probeAudioFile: path => audioAnalyzerModule.probeAudioFile(path),
  extractPeaks,
};
