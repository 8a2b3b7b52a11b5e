import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export type ImportSource = 'files' | 'share' | 'wifi';

export interface AudioFile {
  id: string;
  title: string;
  /** Relative to the storage directory. */
  fileUri: string;
  originalName: string;
  mimeType: string;
  durationMs: number;
  sizeBytes: number;
  importedAt: string;
  lastOpenedAt: string | null;
  lastPositionMs: number;
  source: ImportSource;
}

export interface LibraryEntry {
  audioFile: AudioFile;
  bookmarkCount: number;
}

export function formatLastOpened(lastOpenedAt: string | null, now: Date = new Date()): string {
  if (lastOpenedAt === null) {
    return 'Not opened yet';
  }
  const dayCount = differenceInCalendarDays(now, lastOpenedAt);
  if (dayCount === 0) {
    return 'Opened today';
  }
  if (dayCount === 1) {
    return 'Opened yesterday';
  }
  return `Opened ${format(lastOpenedAt, isSameYear(now, lastOpenedAt) ? 'd MMM' : 'd MMM yyyy')}`;
}
