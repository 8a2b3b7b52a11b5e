import { padNumber, splitTime } from '../../utils/formatTime';
import { collapseWhitespace, truncateToLine } from '../../utils/truncateToLine';
import type { AnnotatedBookmark } from '../bookmarks/annotatedBookmarks';
import { getSnippet } from '../bookmarks/model';

export const BYTE_ORDER_MARK = '\uFEFF';

// Four bytes per character and a suffix stay under the file systems' limit of 255 bytes.
const MAX_BASE_NAME_LENGTH = 56;

export type ExportScope =
  { kind: 'audioFile'; audioFileId: string } | { kind: 'search'; query: string };

export interface ExportSummary {
  bookmarkCount: number;
  memoCount: number;
  pendingTranscriptCount: number;
}

export interface ExportedFile {
  path: string;
  mimeType: string;
}

/** Turns a title into a file name that every desktop system accepts and that names no directory. */
export function createBaseName(title: string): string {
  const safeTitle = title.replace(/[/\\:*?"<>|\p{Cc}]/gu, ' ').replace(/^[.\s]+|[.\s]+$/g, '');
  return truncateToLine(safeTitle, MAX_BASE_NAME_LENGTH) || 'Bookmarks';
}

/** The path of a memo inside the ZIP bundle, which the `memo_files` column refers to. */
export function getMemoEntryPath(bookmarkId: string, memoIndex: number): string {
  return `memos/${bookmarkId}_${memoIndex + 1}.m4a`;
}

/** HH:MM:SS.mmm */
export function formatTimecode(positionMs: number): string {
  const { hours, minutes, seconds, milliseconds } = splitTime(positionMs);
  return `${padNumber(hours, 2)}:${padNumber(minutes, 2)}:${padNumber(seconds, 2)}.${padNumber(milliseconds, 3)}`;
}

/** One line without tabs, because no marker format can escape them. */
export function getMarkerName({ bookmark, memos }: AnnotatedBookmark, rowIndex: number): string {
  return (
    collapseWhitespace(bookmark.title) || getSnippet(bookmark, memos) || `Bookmark ${rowIndex + 1}`
  );
}

/** The transcripts that have text, in the order of their memos. */
export function listTranscripts({ memos }: AnnotatedBookmark): string[] {
  return memos.map(memo => memo.transcript ?? '').filter(transcript => transcript !== '');
}
