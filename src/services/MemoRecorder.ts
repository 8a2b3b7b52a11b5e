export interface RecordingProgress {
  elapsedMs: number;
  /** From -160 (silence) to 0 (full scale). */
  levelDb: number;
}

export interface MemoRecorder {
  /**
   * Records MPEG-4 audio to `path`, whose directory must exist, and reports progress every 100 ms.
   * An interruption raises no error: iOS stops reporting, and Android records silence.
   */
  startRecording(path: string, onProgress: (progress: RecordingProgress) => void): Promise<void>;
  /** Finalizes the file, which is unplayable until then. */
  stopRecording(): Promise<void>;
}
