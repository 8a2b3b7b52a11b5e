import type { AnnotatedBookmark } from '../../bookmarks/annotatedBookmarks';
import { formatBounds } from '../../bookmarks/model';
import { listTranscripts } from '../model';

export function formatClipboardText(row: AnnotatedBookmark): string {
  const { fileTitle, bookmark } = row;
  return [
    `${fileTitle}, ${formatBounds(bookmark)}`,
    bookmark.title.trim(),
    bookmark.note.trim(),
    ...listTranscripts(row).map(transcript => `Voice memo: ${transcript}`),
  ]
    .filter(line => line !== '')
    .join('\n');
}
