import { AUDIO_DIRECTORY_URI, MEMO_DIRECTORY_URI } from '../storage/paths';
import type { Manifest } from './manifest';

/** Checks the rules that span fields or rows. Returns the first violation, or null. */
export function findContradiction(manifest: Manifest): string | null {
  return (
    findDuplicateId(manifest) ??
    findInvalidAudioFile(manifest) ??
    findInvalidBookmark(manifest) ??
    findInvalidMemo(manifest) ??
    findUnreferencedFile(manifest)
  );
}

function findDuplicateId({ audioFiles, bookmarks, memos }: Manifest): string | null {
  const seenIds = new Set<string>();
  for (const { id } of [...audioFiles, ...bookmarks, ...memos]) {
    if (seenIds.has(id)) {
      return `id ${id} occurs twice`;
    }
    seenIds.add(id);
  }
  return null;
}

// If a row could name another row's file, deleting it would delete that file.
function hasOwnFile(
  { id, fileUri }: { id: string; fileUri: string },
  directoryUri: string,
): boolean {
  return fileUri.startsWith(`${directoryUri}/${id}.`);
}

function findInvalidAudioFile({ audioFiles }: Manifest): string | null {
  for (const audioFile of audioFiles) {
    const { id, fileUri, lastPositionMs, durationMs } = audioFile;
    if (!hasOwnFile(audioFile, AUDIO_DIRECTORY_URI)) {
      return `fileUri ${fileUri} does not belong to audio file ${id}`;
    }
    if (lastPositionMs > durationMs) {
      return `lastPositionMs ${lastPositionMs} exceeds durationMs ${durationMs}`;
    }
  }
  return null;
}

function findInvalidBookmark({ audioFiles, bookmarks }: Manifest): string | null {
  const durationMsById = new Map(audioFiles.map(({ id, durationMs }) => [id, durationMs]));
  for (const { audioFileId, startMs, endMs } of bookmarks) {
    const durationMs = durationMsById.get(audioFileId);
    if (durationMs === undefined) {
      return `audioFileId ${audioFileId} refers to no audio file`;
    }
    const upperBoundMs = endMs ?? startMs;
    if (startMs > upperBoundMs || upperBoundMs > durationMs) {
      return `startMs ${startMs} and endMs ${endMs} are not ordered within durationMs ${durationMs}`;
    }
  }
  return null;
}

function findInvalidMemo({ bookmarks, memos }: Manifest): string | null {
  const bookmarkIds = new Set(bookmarks.map(bookmark => bookmark.id));
  for (const memo of memos) {
    const { id, bookmarkId, fileUri, transcript, transcriptState, transcriptError } = memo;
    if (!bookmarkIds.has(bookmarkId)) {
      return `bookmarkId ${bookmarkId} refers to no bookmark`;
    }
    if (!hasOwnFile(memo, MEMO_DIRECTORY_URI)) {
      return `fileUri ${fileUri} does not belong to memo ${id}`;
    }
    const needsTranscript = transcriptState === 'done';
    const needsError = transcriptState === 'failed' || transcriptState === 'unavailable';
    if (needsTranscript !== (transcript !== null) || needsError !== (transcriptError !== null)) {
      return `transcript or transcriptError of memo ${id} contradicts transcriptState ${transcriptState}`;
    }
  }
  return null;
}

function findUnreferencedFile({ audioFiles, memos, mediaFiles }: Manifest): string | null {
  const referencedFileUris = new Set([...audioFiles, ...memos].map(row => row.fileUri));
  const file = mediaFiles.find(({ fileUri }) => !referencedFileUris.has(fileUri));
  return file ? `fileUri ${file.fileUri} belongs to no row` : null;
}
