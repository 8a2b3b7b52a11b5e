import type { AnnotatedBookmark } from '../../bookmarks/annotatedBookmarks';
import { getMarkerName } from '../model';

export function formatAudacityLabels(rows: readonly AnnotatedBookmark[]): string {
  return rows
    .map((row, rowIndex) => {
      const { startMs, endMs } = row.bookmark;
      const seconds = [startMs, endMs ?? startMs].map(timeMs => (timeMs / 1000).toFixed(6));
      return `${seconds.join('\t')}\t${getMarkerName(row, rowIndex)}\n`;
    })
    .join('');
}
