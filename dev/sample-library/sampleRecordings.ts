import type { VoiceMemo } from '../../src/features/memos/model';
import harbourUrl from './audio/harbour.mp3?url';
import hearingUrl from './audio/hearing.mp3?url';
import interviewUrl from './audio/interview.mp3?url';
import introMemoUrl from './audio/memo-1.m4a?url';
import voteMemoUrl from './audio/memo-2.m4a?url';
import rehearsalUrl from './audio/rehearsal.mp3?url';

export interface SampleMemo extends Pick<
  VoiceMemo,
  'durationMs' | 'transcript' | 'transcriptState' | 'transcriptError'
> {
  url: string;
}

export interface SampleBookmark {
  startMs: number;
  endMs?: number;
  title?: string;
  note?: string;
  memos?: SampleMemo[];
}

export interface SampleRecording {
  title: string;
  url: string;
  durationMs: number;
  lastPositionMs: number;
  /** Null if it has never been opened. */
  daysSinceOpened: number | null;
  bookmarks: SampleBookmark[];
}

export const INTRO_MEMO: SampleMemo = {
  url: introMemoUrl,
  durationMs: 5216,
  transcript: 'Use this right after the intro, and ask the council for the original budget.',
  transcriptState: 'done',
  transcriptError: null,
};

const VOTE_MEMO: SampleMemo = {
  ...INTRO_MEMO,
  url: voteMemoUrl,
  durationMs: 2790,
  transcript: 'The budget passes seven to two.',
};

export const INTERVIEW: SampleRecording = {
  title: 'Episode 42, raw interview',
  url: interviewUrl,
  durationMs: 230_676,
  lastPositionMs: 62_400,
  daysSinceOpened: 0,
  bookmarks: [
    { startMs: 26_061, title: 'Cold open', note: 'Start the episode with this line' },
    {
      startMs: 54_920,
      endMs: 64_145,
      title: 'The budget quote',
      note: 'Check the figure before we publish. The guest says twelve million; the report says eleven.',
      memos: [INTRO_MEMO],
    },
    { startMs: 95_452 },
    {
      startMs: 127_006,
      endMs: 149_700,
      title: 'Cut: bell story',
      note: 'Runs long, nothing we need',
    },
    { startMs: 166_163, title: 'Trailer line', note: '“A car park with a view”' },
    { startMs: 193_500, title: 'Ad break' },
    { startMs: 224_891, title: 'Follow-up', note: 'Comes back to the budget, for next week' },
  ],
};

export const SAMPLE_RECORDINGS: SampleRecording[] = [
  INTERVIEW,
  {
    title: 'Council hearing, day 2',
    url: hearingUrl,
    durationMs: 137_639,
    lastPositionMs: 96_000,
    daysSinceOpened: 1,
    bookmarks: [
      { startMs: 15_733, title: 'Opening statement', note: 'First mention of the harbour budget' },
      { startMs: 44_753, title: 'Admission', note: 'Should have published an estimate' },
      { startMs: 68_056, endMs: 79_800, title: 'Public comment' },
      { startMs: 127_246, title: 'Vote', memos: [VOTE_MEMO] },
    ],
  },
  {
    title: 'Rehearsal, second set',
    url: rehearsalUrl,
    durationMs: 62_000,
    lastPositionMs: 54_000,
    daysSinceOpened: 5,
    bookmarks: [
      { startMs: 10_300, title: 'Bass comes in early' },
      { startMs: 30_300, endMs: 40_300, title: 'Chorus', note: 'Loop this at 0.75×' },
    ],
  },
  {
    title: 'Harbour field recording',
    url: harbourUrl,
    durationMs: 40_000,
    lastPositionMs: 0,
    daysSinceOpened: null,
    bookmarks: [],
  },
];
