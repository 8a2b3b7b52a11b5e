import type { AnnotatedBookmark } from '../../bookmarks/annotatedBookmarks';
import type { VoiceMemo } from '../../memos/model';
import { BYTE_ORDER_MARK, formatTimecode, getMemoEntryPath } from '../model';

const HEADER = 'file,bookmark_id,kind,start,end,start_ms,end_ms,title,note,memo_files,transcripts';
const LINE_END = '\r\n';
const MEMO_SEPARATOR = ' | ';

// Semicolons and tabs are quoted too, because some spreadsheet settings split on them.
const NEEDS_QUOTES = /[",;\t\r\n]/;
const STARTS_FORMULA = /^[=+\-@\t\r]/;

export function quoteCsvField(text: string): string {
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** A leading apostrophe keeps a spreadsheet from evaluating the user's text. */
function formatTextField(text: string): string {
  return quoteCsvField(STARTS_FORMULA.test(text) ? `'${text}` : text);
}

function joinTranscripts(memos: readonly VoiceMemo[]): string {
  const hasTranscript = memos.some(memo => memo.transcriptState === 'done');
  return hasTranscript ? memos.map(memo => memo.transcript ?? '').join(MEMO_SEPARATOR) : '';
}

function formatRecord({ fileTitle, bookmark, memos }: AnnotatedBookmark): string {
  const { id, kind, startMs, endMs, title, note } = bookmark;
  return [
    formatTextField(fileTitle),
    id,
    kind,
    formatTimecode(startMs),
    endMs === null ? '' : formatTimecode(endMs),
    startMs,
    endMs ?? '',
    formatTextField(title),
    formatTextField(note),
    memos.map((_, memoIndex) => getMemoEntryPath(id, memoIndex)).join(MEMO_SEPARATOR),
    formatTextField(joinTranscripts(memos)),
  ].join(',');
}

export function formatCsv(rows: readonly AnnotatedBookmark[]): string {
  // The empty last item ends the last line, without a second copy of the whole text.
  return [BYTE_ORDER_MARK + HEADER, ...rows.map(formatRecord), ''].join(LINE_END);
}
