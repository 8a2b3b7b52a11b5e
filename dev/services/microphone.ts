import type { MemoRecorder } from '../../src/services/MemoRecorder';
import type { Permissions } from '../../src/services/Permissions';
import { PROGRESS_INTERVAL_MS } from './audioElement';
import type { PreviewFileStorage } from './fileStorage';

const SILENCE_DB = -160;

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

function measureLevelDb(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const peak = Math.min(1, Math.max(...samples.map(Math.abs)));
  return Math.max(SILENCE_DB, 20 * Math.log10(peak));
}

export const permissions: Permissions = {
  async requestMicrophoneAccess() {
    try {
      stopStream(await navigator.mediaDevices.getUserMedia({ audio: true }));
      return true;
    } catch {
      return false;
    }
  },
  async openSystemSettings() {
    alert("In the preview, allow the microphone in the browser's site settings.");
  },
};

export function createMemoRecorder(fileStorage: PreviewFileStorage): MemoRecorder {
  let recording: { recorder: MediaRecorder; fileWritten: Promise<void> } | null = null;

  return {
    async startRecording(path, onProgress) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const recorder = new MediaRecorder(stream, { mimeType: 'audio/mp4' });
      const context = new AudioContext();
      const analyser = new AnalyserNode(context, { fftSize: 4096 });
      context.createMediaStreamSource(stream).connect(analyser);

      recorder.start();
      const startedAtMs = Date.now();
      const progressTimer = setInterval(() => {
        onProgress({ elapsedMs: Date.now() - startedAtMs, levelDb: measureLevelDb(analyser) });
      }, PROGRESS_INTERVAL_MS);

      recorder.onstop = () => {
        clearInterval(progressTimer);
        stopStream(stream);
        void context.close();
      };
      const fileWritten = new Promise<void>(resolve => {
        recorder.ondataavailable = event => resolve(fileStorage.writeBlob(path, event.data));
      });
      recording = { recorder, fileWritten };
    },
    async stopRecording() {
      recording?.recorder.stop();
      await recording?.fileWritten;
    },
  };
}
