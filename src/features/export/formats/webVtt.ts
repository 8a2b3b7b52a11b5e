import type { AnnotatedBookmark } from '../../bookmarks/annotatedBookmarks';
import { formatTimecode, getMarkerName } from '../model';

// A cue must end after it starts, so a bookmark of no length gets this duration.
const POINT_CUE_DURATION_MS = 1000;

function escapeCueText(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

export function formatWebVtt(rows: readonly AnnotatedBookmark[]): string {
  const cues = rows.map((row, rowIndex) => {
    const { startMs, endMs } = row.bookmark;
    const cueEndMs = endMs !== null && endMs > startMs ? endMs : startMs + POINT_CUE_DURATION_MS;
    const timing = `${formatTimecode(startMs)} --> ${formatTimecode(cueEndMs)}`;
    return `${rowIndex + 1}\n${timing}\n${escapeCueText(getMarkerName(row, rowIndex))}\n`;
  });
  return `WEBVTT\n\n${cues.join('\n')}`;
}
