import { collapseWhitespace } from '../../../utils/truncateToLine';
import type { AnnotatedBookmark } from '../../bookmarks/annotatedBookmarks';
import { formatBounds } from '../../bookmarks/model';
import { listTranscripts } from '../model';

const INLINE_SYNTAX = /[\\`*_[\]<>#~|]|&(?=#?\w+;)/g;
const LEADING_BLOCK_SYNTAX = /^[-+=:]/;
const LEADING_LIST_NUMBER = /^(\d+)([.)])(?=\s|$)/;
const LINE_BREAK = /\r\n|[\r\u0085\u2028\u2029]/g;
const HARD_LINE_BREAK = '  \n';

/** Keeps the user's text from being read as Markdown or HTML. */
function escapeLine(text: string): string {
  return collapseWhitespace(text)
    .replace(INLINE_SYNTAX, '\\$&')
    .replace(LEADING_BLOCK_SYNTAX, '\\$&')
    .replace(LEADING_LIST_NUMBER, '$1\\$2');
}

function formatParagraphs(text: string): string[] {
  return text
    .replace(LINE_BREAK, '\n')
    .trim()
    .split(/\n\s*\n/)
    .filter(paragraph => paragraph !== '')
    .map(paragraph => paragraph.split('\n').map(escapeLine).join(HARD_LINE_BREAK));
}

export function formatNotes(rows: readonly AnnotatedBookmark[]): string {
  const blocks = rows.flatMap((row, rowIndex) => {
    const { fileTitle, bookmark } = row;
    const startsFile = bookmark.audioFileId !== rows[rowIndex - 1]?.bookmark.audioFileId;
    const title = escapeLine(bookmark.title);
    return [
      ...(startsFile ? [`# ${escapeLine(fileTitle)}`] : []),
      title === '' ? `## ${formatBounds(bookmark)}` : `## ${formatBounds(bookmark)} · ${title}`,
      ...formatParagraphs(bookmark.note),
      ...listTranscripts(row).map(transcript => `> Voice memo: ${escapeLine(transcript)}`),
    ];
  });
  return `${blocks.join('\n\n')}\n`;
}
