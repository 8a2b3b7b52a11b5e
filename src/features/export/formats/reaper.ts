import type { AnnotatedBookmark } from '../../bookmarks/annotatedBookmarks';
import { getMarkerName } from '../model';
import { quoteCsvField } from './csv';

const HEADER = '#,Name,Start,End,Length,Color\n';

function formatSeconds(timeMs: number): string {
  return (timeMs / 1000).toFixed(3);
}

/** Markers (M) and regions (R) are numbered separately. */
export function formatReaperMarkers(rows: readonly AnnotatedBookmark[]): string {
  const countByKind = { point: 0, range: 0 };
  const lines = rows.map((row, rowIndex) => {
    const { kind, startMs, endMs } = row.bookmark;
    countByKind[kind] += 1;
    const commonFields = `${countByKind[kind]},${quoteCsvField(getMarkerName(row, rowIndex))},${formatSeconds(startMs)}`;
    return kind === 'point'
      ? `M${commonFields},,,\n`
      : `R${commonFields},${formatSeconds(endMs)},${formatSeconds(endMs - startMs)},\n`;
  });
  return HEADER + lines.join('');
}
