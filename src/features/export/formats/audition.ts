import { formatShortTimestamp, padNumber } from '../../../utils/formatTime';
import { collapseWhitespace } from '../../../utils/truncateToLine';
import type { AnnotatedBookmark } from '../../bookmarks/annotatedBookmarks';
import { BYTE_ORDER_MARK, getMarkerName, listTranscripts } from '../model';

const COLUMN_NAMES = ['Name', 'Start', 'Duration', 'Time Format', 'Type', 'Description'];

function formatDecimalTime(timeMs: number): string {
  return `${formatShortTimestamp(timeMs)}.${padNumber(timeMs % 1000, 3)}`;
}

/** Tab-separated, although Audition names the file `.csv`. */
export function formatAuditionMarkers(rows: readonly AnnotatedBookmark[]): string {
  const records = rows.map((row, rowIndex) => {
    const { startMs, endMs, note } = row.bookmark;
    return [
      getMarkerName(row, rowIndex),
      formatDecimalTime(startMs),
      formatDecimalTime((endMs ?? startMs) - startMs),
      'decimal',
      'Cue',
      collapseWhitespace([note, ...listTranscripts(row)].join(' ')),
    ];
  });
  return (
    BYTE_ORDER_MARK + [COLUMN_NAMES, ...records].map(fields => `${fields.join('\t')}\n`).join('')
  );
}
