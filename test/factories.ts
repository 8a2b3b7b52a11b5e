import type { Bookmark } from '../src/features/bookmarks/model';
import type { AudioFile } from '../src/features/library/model';
import type { VoiceMemo } from '../src/features/memos/model';
import { createAudioContent } from './fakes/FakeAudioAnalyzer';

const CREATED_AT = '2026-01-05T09:00:00.000Z';

let fixtureCount = 0;

function createFixtureId() {
  fixtureCount += 1;
  return `00000000-0000-4000-8000-${String(fixtureCount).padStart(12, '0')}`;
}

/** A ten-minute file titled "Interview", never opened. */
export function createAudioFileFixture(overrides: Partial<AudioFile> = {}): AudioFile {
  const { id = createFixtureId(), title = 'Interview', durationMs = 600_000 } = overrides;
  return {
    id,
    title,
    fileUri: `media/audio/${id}.mp3`,
    originalName: `${title}.mp3`,
    mimeType: 'audio/mpeg',
    durationMs,
    sizeBytes: createAudioContent(durationMs, id).length,
    importedAt: CREATED_AT,
    lastOpenedAt: null,
    lastPositionMs: 0,
    source: 'files',
    ...overrides,
  };
}

/** An untitled point at 01:05, or a range if `endMs` is given. */
export function createBookmarkFixture(
  audioFile: AudioFile,
  overrides: Partial<Omit<Bookmark, 'kind'>> = {},
): Bookmark {
  const { endMs = null } = overrides;
  return {
    id: createFixtureId(),
    audioFileId: audioFile.id,
    startMs: 65_000,
    title: '',
    note: '',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
    ...(endMs === null ? { kind: 'point', endMs } : { kind: 'range', endMs }),
  };
}

/** A transcribed five-second memo. It has no transcript in any other `transcriptState`. */
export function createMemoFixture(
  bookmark: Bookmark,
  overrides: Partial<VoiceMemo> = {},
): VoiceMemo {
  const { id = createFixtureId(), transcriptState = 'done' } = overrides;
  return {
    id,
    bookmarkId: bookmark.id,
    fileUri: `media/memos/${id}.m4a`,
    durationMs: 5000,
    createdAt: CREATED_AT,
    transcript: transcriptState === 'done' ? 'Use this after the intro.' : null,
    transcriptState,
    transcriptError: null,
    ...overrides,
  };
}
