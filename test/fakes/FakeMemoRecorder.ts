import type { MemoRecorder, RecordingProgress } from '../../src/services/MemoRecorder';
import { createAudioContent } from './FakeAudioAnalyzer';
import type { FakeFileStorage } from './FakeFileStorage';

interface Recording {
  path: string;
  elapsedMs: number;
  onProgress: (progress: RecordingProgress) => void;
}

export class FakeMemoRecorder implements MemoRecorder {
  recording: Recording | null = null;
  private readonly fileStorage: FakeFileStorage;

  constructor(fileStorage: FakeFileStorage) {
    this.fileStorage = fileStorage;
  }

  recordUntil(elapsedMs: number, levelDb = -20) {
    const recording = this.getRecording();
    recording.elapsedMs = elapsedMs;
    recording.onProgress({ elapsedMs, levelDb });
  }

  async startRecording(path: string, onProgress: Recording['onProgress']) {
    this.fileStorage.addNewFile(path, 'samples without a header');
    this.recording = { path, elapsedMs: 0, onProgress };
  }

  async stopRecording() {
    const { path, elapsedMs } = this.getRecording();
    this.recording = null;
    this.fileStorage.addFile(path, createAudioContent(elapsedMs));
  }

  private getRecording() {
    if (!this.recording) {
      throw new Error('No recording is in progress');
    }
    return this.recording;
  }
}
