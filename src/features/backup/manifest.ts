import * as z from 'zod';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../bookmarks/model';
import { PLAYBACK_RATES, REACTION_OFFSETS_SEC, SKIP_INTERVALS_SEC } from '../settings/model';
import { BACKUP_FORMAT } from './model';

const id = z.guid();
// One precision, so that timestamps compare correctly as text.
const timestamp = z.iso.datetime({ precision: 3 });
const positionMs = z.int().nonnegative();
const positiveInteger = z.int().positive();
const fileUri = z.string().regex(/^media\/(audio|memos)\/[\da-f-]{36}\.[a-z\d]+$/i);

function defineText(maxLength: number): z.ZodString {
  return z.string().refine(text => [...text].length <= maxLength);
}

const audioFile = z.object({
  id,
  title: z.string().min(1),
  fileUri,
  originalName: z.string(),
  mimeType: z.string(),
  durationMs: positiveInteger,
  sizeBytes: positiveInteger,
  importedAt: timestamp,
  lastOpenedAt: timestamp.nullable(),
  lastPositionMs: positionMs,
  source: z.enum(['files', 'share', 'wifi']),
});

const bookmarkFields = {
  id,
  audioFileId: id,
  startMs: positionMs,
  title: defineText(MAX_TITLE_LENGTH),
  note: defineText(MAX_NOTE_LENGTH),
  createdAt: timestamp,
  updatedAt: timestamp,
};

const bookmark = z.discriminatedUnion('kind', [
  z.object({ ...bookmarkFields, kind: z.literal('point'), endMs: z.null() }),
  z.object({ ...bookmarkFields, kind: z.literal('range'), endMs: positionMs }),
]);

const memo = z.object({
  id,
  bookmarkId: id,
  fileUri,
  durationMs: positiveInteger,
  createdAt: timestamp,
  transcript: z.string().nullable(),
  transcriptState: z.enum(['pending', 'running', 'done', 'failed', 'unavailable']),
  transcriptError: z.string().nullable(),
});

const settings = z.object({
  skipBackSec: z.literal(SKIP_INTERVALS_SEC),
  skipForwardSec: z.literal(SKIP_INTERVALS_SEC),
  defaultSpeed: z.literal(PLAYBACK_RATES),
  pauseOnBookmark: z.boolean(),
  reactionOffsetSec: z.literal(REACTION_OFFSETS_SEC),
  nextTrackAction: z.enum(['skipForward', 'bookmark']),
  transcriptLocale: z.string().min(1),
});

export const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: positiveInteger,
});

export const manifestSchema = headerSchema.extend({
  createdAt: timestamp,
  settings: settings.partial(),
  audioFiles: z.array(audioFile),
  bookmarks: z.array(bookmark),
  memos: z.array(memo),
  mediaFiles: z.array(z.object({ fileUri, sizeBytes: z.int().nonnegative() })),
});

export type Manifest = z.infer<typeof manifestSchema>;
