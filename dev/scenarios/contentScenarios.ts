import {
  INTERVIEW,
  INTRO_MEMO,
  SAMPLE_RECORDINGS,
  type SampleBookmark,
  type SampleMemo,
} from '../sample-library/sampleRecordings';
import { waitForever, type Scenario } from './Scenario';

const REPEAT_COUNT = 33;
const LONG_DURATION_MS = REPEAT_COUNT * INTERVIEW.durationMs;
const INTERVIEW_COPY_PATH = '/scenario/interview.mp3';
const EDIT_TITLES = ['Cut', '', 'Quote', 'Cut', 'Breath', 'Check', 'Cut'];

const UNUSUAL_TITLES = [
  'Oral history project, session 14 of 31: the harbour pilots remember the winter of the great storm (unedited master)',
  'مقابلة حول تجديد الميناء، الحلقة ٤٢',
  '港の改修についてのインタビュー 🎙️',
  'ZOOM0042_Tr1_2027-01-09_take-final-FINAL_v3_with_room_tone',
];

function createEdit(index: number, editCount: number): SampleBookmark {
  // The sine spreads the edits unevenly, as real ones are.
  const startMs = Math.round(
    ((index + 2.5 + 2.4 * Math.sin(index / 2.5)) / (editCount + 6)) * LONG_DURATION_MS,
  );
  return {
    startMs,
    endMs: index % 5 === 3 ? startMs + Math.round(LONG_DURATION_MS / editCount / 2) : undefined,
    title: EDIT_TITLES[index % EDIT_TITLES.length],
    note: index % 3 === 0 ? 'Tighten the pause before the answer' : undefined,
  };
}

/** The interview repeated for two hours. Its peaks come from one copy, which a browser can decode. */
function createLongRecordingScenario(editCount: number): Scenario {
  return {
    async createRecordings() {
      const audio = await (await fetch(INTERVIEW.url)).blob();
      const url = URL.createObjectURL(new Blob(new Array<Blob>(REPEAT_COUNT).fill(audio)));
      const bookmarks = Array.from({ length: editCount }, (_, index) =>
        createEdit(index, editCount),
      );
      return [
        { ...INTERVIEW, url, durationMs: LONG_DURATION_MS, lastPositionMs: 4_987_400, bookmarks },
      ];
    },
    overrideServices(services) {
      const { audioAnalyzer, fileStorage } = services;
      const interviewCopy = fileStorage.copyExternalFile(INTERVIEW.url, INTERVIEW_COPY_PATH);
      services.audioAnalyzer = {
        ...audioAnalyzer,
        async extractPeaks(request, signal) {
          await interviewCopy;
          const windows = request.windows.map(({ startMs, endMs }) => {
            const offsetMs = startMs - (startMs % INTERVIEW.durationMs);
            return { startMs: startMs - offsetMs, endMs: endMs - offsetMs };
          });
          return audioAnalyzer.extractPeaks(
            { ...request, path: INTERVIEW_COPY_PATH, windows },
            signal,
          );
        },
      };
    },
  };
}

const UNTRANSCRIBED_MEMO = { ...INTRO_MEMO, transcript: null };

const MEMOS_IN_EVERY_STATE: SampleMemo[] = [
  INTRO_MEMO,
  { ...UNTRANSCRIBED_MEMO, transcriptState: 'running' },
  { ...UNTRANSCRIBED_MEMO, transcriptState: 'pending' },
  { ...INTRO_MEMO, transcript: '' },
  { ...UNTRANSCRIBED_MEMO, transcriptState: 'failed', transcriptError: 'recognizerFailed' },
  {
    ...UNTRANSCRIBED_MEMO,
    transcriptState: 'unavailable',
    transcriptError: 'languageNotInstalled',
  },
];

export const CONTENT_SCENARIOS = {
  sample: {},
  empty: { createRecordings: () => [] },
  'long-recording': createLongRecordingScenario(150),
  '5000-bookmarks': createLongRecordingScenario(5000),
  'unusual-titles': {
    createRecordings: () =>
      SAMPLE_RECORDINGS.map((recording, recordingIndex) => ({
        ...recording,
        title: UNUSUAL_TITLES[recordingIndex] ?? recording.title,
        bookmarks: recording.bookmarks.map((bookmark, index) => ({
          ...bookmark,
          title: UNUSUAL_TITLES[index],
        })),
      })),
  },
  'transcript-states': {
    createRecordings: () => [
      {
        ...INTERVIEW,
        bookmarks: INTERVIEW.bookmarks.map(bookmark => ({
          ...bookmark,
          memos: bookmark.memos && MEMOS_IN_EVERY_STATE,
        })),
      },
    ],
    overrideServices: ({ transcriber }) => (transcriber.transcribe = waitForever),
  },
} satisfies Record<string, Scenario>;
