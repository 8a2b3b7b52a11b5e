import { padNumber, splitTime } from '../../utils/formatTime';
import { collapseWhitespace } from '../../utils/truncateToLine';
import type { AnnotatedBookmark } from '../bookmarks/annotatedBookmarks';
import { getSnippet } from '../bookmarks/model';

export const BYTE_ORDER_MARK = '\uFEFF';
export const ZIP_MIME_TYPE = 'application/zip';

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
