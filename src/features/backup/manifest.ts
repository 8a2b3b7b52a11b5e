import * as z from 'zod';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../bookmarks/model';
import { PLAYBACK_RATES, REACTION_OFFSETS_SEC, SKIP_INTERVALS_SEC } from '../settings/model';
import { BACKUP_FORMAT, BACKUP_VERSION, BackupError } from './model';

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

const header = z.object({ format: z.literal(BACKUP_FORMAT), version: positiveInteger });

// Rules that span rows (references, bounds within the duration) are the database's constraints.
const manifest = header.extend({
  createdAt: timestamp,
  settings: settings.partial(),
  audioFiles: z.array(audioFile),
  bookmarks: z.array(bookmark),
  memos: z.array(memo),
  mediaFiles: z.array(z.object({ fileUri, sizeBytes: z.int().nonnegative() })),
});

export type Manifest = z.infer<typeof manifest>;

export function parseManifest(text: string): Manifest {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new BackupError('damaged', 'The manifest is not JSON', { cause: error });
  }
  const version = header.safeParse(json).data?.version;
  if (version === undefined) {
    throw new BackupError('foreign', `The manifest's format is not ${BACKUP_FORMAT}`);
  }
  if (version > BACKUP_VERSION) {
    throw new BackupError('newerVersion', `version ${version} exceeds ${BACKUP_VERSION}`);
  }
  const result = manifest.safeParse(json);
  if (!result.success) {
    throw new BackupError('damaged', 'The manifest does not match its schema', {
      cause: result.error,
    });
  }
  return result.data;
}
