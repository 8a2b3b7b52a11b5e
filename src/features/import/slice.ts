import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../../store/types';
import type { ImportFailureReason } from './model';

export interface ImportProgress {
  batchId: string;
  fileName: string;
  fileIndex: number;
  fileCount: number;
}

export interface ImportSummary {
  importedCount: number;
  failures: { fileName: string; reason: ImportFailureReason }[];
}

export type DuplicateAnswer = 'keepBoth' | 'skip';

export interface DuplicateQuestion {
  audioFileId: string;
  fileName: string;
  answer: DuplicateAnswer | null;
}

interface ImportState {
  progressByBatchId: Record<string, ImportProgress>;
  duplicateQuestions: DuplicateQuestion[];
  /** Set only when a file failed. */
  summary: ImportSummary | null;
  audioFileIdToOpen: string | null;
}

const initialState: ImportState = {
  progressByBatchId: {},
  duplicateQuestions: [],
  summary: null,
  audioFileIdToOpen: null,
};

export const importSlice = createSlice({
  name: 'import',
  initialState,
  reducers: {
    batchProgressed(state, action: PayloadAction<ImportProgress>) {
      state.progressByBatchId[action.payload.batchId] = action.payload;
    },
    batchFinished(state, action: PayloadAction<string>) {
      delete state.progressByBatchId[action.payload];
    },
    summaryAdded(state, action: PayloadAction<ImportSummary>) {
      state.summary ??= { importedCount: 0, failures: [] };
      state.summary.importedCount += action.payload.importedCount;
      state.summary.failures.push(...action.payload.failures);
    },
    summaryDismissed(state) {
      state.summary = null;
    },
    audioFileToOpenChanged(state, action: PayloadAction<string | null>) {
      state.audioFileIdToOpen = action.payload;
    },
    duplicateFound(state, action: PayloadAction<Omit<DuplicateQuestion, 'answer'>>) {
      state.duplicateQuestions.push({ ...action.payload, answer: null });
    },
    duplicateAnswered(state, action: PayloadAction<Omit<DuplicateQuestion, 'fileName'>>) {
      const question = findQuestion(state, action.payload.audioFileId);
      if (question) {
        question.answer = action.payload.answer;
      }
    },
    duplicateResolved(state, action: PayloadAction<string>) {
      state.duplicateQuestions = state.duplicateQuestions.filter(
        question => question.audioFileId !== action.payload,
      );
    },
  },
});

export const {
  batchProgressed,
  batchFinished,
  summaryAdded,
  summaryDismissed,
  audioFileToOpenChanged,
  duplicateFound,
  duplicateAnswered,
  duplicateResolved,
} = importSlice.actions;

function findQuestion(state: ImportState, audioFileId: string): DuplicateQuestion | undefined {
  return state.duplicateQuestions.find(question => question.audioFileId === audioFileId);
}

export function selectImportProgress(state: RootState): ImportProgress | undefined {
  return Object.values(state.import.progressByBatchId)[0];
}

export function selectImportSummary(state: RootState): ImportSummary | null {
  return state.import.summary;
}

export function selectAudioFileIdToOpen(state: RootState): string | null {
  return state.import.audioFileIdToOpen;
}

export function selectNextDuplicateQuestion(state: RootState): DuplicateQuestion | undefined {
  return state.import.duplicateQuestions.find(question => question.answer === null);
}

export function selectDuplicateAnswer(
  state: RootState,
  audioFileId: string,
): DuplicateAnswer | null {
  return findQuestion(state.import, audioFileId)?.answer ?? null;
}
