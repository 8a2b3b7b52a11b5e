export type TranscriptState = 'pending' | 'running' | 'done' | 'failed' | 'unavailable';

export interface VoiceMemo {
  id: string;
  bookmarkId: string;
  /** Relative to the storage directory. */
  fileUri: string;
  durationMs: number;
  createdAt: string;
  /** Null unless `transcriptState` is `done`. Empty if no speech was heard. */
  transcript: string | null;
  transcriptState: TranscriptState;
  transcriptError: string | null;
}

/** For a memo that is inserted again: the transcription that it was in no longer exists. */
export function requeueIfRunning(memo: VoiceMemo): VoiceMemo {
  return memo.transcriptState === 'running' ? { ...memo, transcriptState: 'pending' } : memo;
}
