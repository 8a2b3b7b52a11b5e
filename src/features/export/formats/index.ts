import { ZIP_MIME_TYPE } from '../model';
import { formatAudacityLabels } from './audacity';
import { formatAuditionMarkers } from './audition';
import { formatCsv } from './csv';
import { formatNotes } from './notes';
import { formatReaperMarkers } from './reaper';
import { formatWebVtt } from './webVtt';

/** `formatText` produces the whole file, or for `zip` the CSV inside it. */
export const EXPORT_FORMATS = {
  csv: { nameSuffix: '.csv', mimeType: 'text/csv', formatText: formatCsv },
  zip: { nameSuffix: '.zip', mimeType: ZIP_MIME_TYPE, formatText: formatCsv },
  notes: { nameSuffix: '.md', mimeType: 'text/markdown', formatText: formatNotes },
  audacity: {
    nameSuffix: ' (Audacity).txt',
    mimeType: 'text/plain',
    formatText: formatAudacityLabels,
  },
  reaper: { nameSuffix: ' (REAPER).csv', mimeType: 'text/csv', formatText: formatReaperMarkers },
  audition: {
    nameSuffix: ' (Audition).csv',
    mimeType: 'text/csv',
    formatText: formatAuditionMarkers,
  },
  webVtt: { nameSuffix: '.vtt', mimeType: 'text/vtt', formatText: formatWebVtt },
};

export type ExportFormatName = keyof typeof EXPORT_FORMATS;
