import type { ExportFormatName } from '../../features/export/formats';
import type { Tone } from '../../theme';
import type { GlyphName } from '../Icon';

interface ExportOption {
  title: string;
  description: string;
  icon: GlyphName;
  tone: Tone;
}

function defineMarkerOption(title: string, description: string): ExportOption {
  return { title, description, icon: 'audio', tone: 'neutral' };
}

export const EXPORT_OPTIONS: Record<ExportFormatName, ExportOption> = {
  csv: {
    title: 'CSV',
    description: 'Times, notes and transcripts',
    icon: 'table',
    tone: 'primaryTonal',
  },
  zip: {
    title: 'ZIP',
    description: 'The CSV with your voice memos',
    icon: 'archive',
    tone: 'primaryTonal',
  },
  notes: {
    title: 'Notes',
    description: 'Text with timestamps',
    icon: 'notesFile',
    tone: 'neutral',
  },
  audacity: defineMarkerOption('Audacity', 'File › Import › Labels'),
  reaper: defineMarkerOption(
    'REAPER',
    'Set the ruler to Seconds, then import in View › Region/Marker Manager',
  ),
  audition: defineMarkerOption('Adobe Audition', 'File › Import › Markers from File'),
  webVtt: defineMarkerOption('WebVTT', 'Import as captions in a video editor'),
};

export const MARKER_FORMAT_NAMES = ['audacity', 'reaper', 'audition', 'webVtt'] as const;
