import type {
  TranscriptionErrorCode,
  TranscriptionResult,
  TranscriptSegment,
} from '../../services/Transcriber';
import type { VoiceMemo } from '../memos/model';

/** What `VoiceMemo.transcriptError` stores. */
export type TranscriptError = Exclude<TranscriptionErrorCode, 'cancelled'> | 'timedOut';

export type TranscriptionOutcome = TranscriptionResult | { status: 'error'; code: 'timedOut' };

const UNAVAILABLE_ERRORS: readonly TranscriptError[] = [
  'unsupportedDevice',
  'languageNotInstalled',
  'dictationDisabled',
];

export function getTranscriptionTimeoutMs(memoDurationMs: number): number {
  return 60_000 + 2 * memoDurationMs;
}

/** Joins the last report of each segment, in the order they were spoken. */
export function joinSegments(segments: readonly TranscriptSegment[]): string {
  const textByOrderKey = new Map(
    segments
      .filter(({ text }) => text.trim() !== '')
      .map(({ orderKey, text }) => [orderKey, text.trim()]),
  );
  return [...textByOrderKey]
    .sort(([firstKey], [secondKey]) => firstKey - secondKey)
    .map(([, text]) => text)
    .join(' ');
}

export function resetTranscript(memo: VoiceMemo): VoiceMemo {
  return { ...memo, transcriptState: 'pending', transcript: null, transcriptError: null };
}

export function applyOutcome(memo: VoiceMemo, outcome: TranscriptionOutcome): VoiceMemo {
  const pendingMemo = resetTranscript(memo);
  if (outcome.status === 'done') {
    return { ...pendingMemo, transcriptState: 'done', transcript: joinSegments(outcome.segments) };
  }
  if (outcome.code === 'cancelled') {
    return pendingMemo;
  }
  const transcriptState = UNAVAILABLE_ERRORS.includes(outcome.code) ? 'unavailable' : 'failed';
  return { ...pendingMemo, transcriptState, transcriptError: outcome.code };
}
