import type { AudioFile } from '../library/model';

export type ImportFailureReason = 'unplayable' | 'lowStorage' | 'copyFailed';

export type ImportOutcome =
  | { status: 'imported'; audioFile: AudioFile }
  | { status: 'skipped' }
  | { status: 'failed'; reason: ImportFailureReason };

export const IMPORT_FAILURE_MESSAGES: Record<ImportFailureReason, string> = {
  unplayable: "This file can't be played",
  lowStorage: 'Not enough storage on this phone. Free up some space and try again.',
  copyFailed: "This file couldn't be copied. Check that it has finished downloading and try again.",
};

const FALLBACK_TITLE = 'Untitled recording';

// An extension has a letter in it, so "Take 2.5" and "Hearing 09.01.2027" keep their last part.
const EXTENSION_PATTERN = /\.\d?[a-z][a-z\d]{1,3}$/i;

/** macOS and iOS decompose accents in file names, so one name can arrive in two spellings. */
export function normalizeFileName(fileName: string | null): string {
  return (fileName ?? '').normalize().trim();
}

export function getDisplayName(fileName: string | null): string {
  return normalizeFileName(fileName) || FALLBACK_TITLE;
}

export function createTitle(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '').trim() || FALLBACK_TITLE;
}
