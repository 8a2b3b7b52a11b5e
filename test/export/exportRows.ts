import fc from 'fast-check';
import type { AnnotatedBookmark } from '../../src/features/bookmarks/annotatedBookmarks';
import type { Bookmark } from '../../src/features/bookmarks/model';
import type { VoiceMemo } from '../../src/features/memos/model';
import { createAudioFileFixture, createBookmarkFixture, createMemoFixture } from '../factories';

const AUDIO_FILE = createAudioFileFixture();

interface RowOverrides extends Partial<Omit<Bookmark, 'kind'>> {
  fileTitle?: string;
  memos?: Partial<VoiceMemo>[];
}

/** The input of a format: by default an untitled point at 01:05 in "Interview". */
export function createRowFixture({
  fileTitle = AUDIO_FILE.title,
  memos = [],
  ...overrides
}: RowOverrides = {}): AnnotatedBookmark {
  const bookmark = createBookmarkFixture(AUDIO_FILE, overrides);
  return { fileTitle, bookmark, memos: memos.map(memo => createMemoFixture(bookmark, memo)) };
}

/** Text that is dense in the syntax of CSV, WebVTT, Markdown and HTML. */
export const SYNTAX_TEXT = fc.string({
  unit: fc.constantFrom(
    ...'a1ü東🎙 \t\r\n,;"\'\\`*_[]()<>#~|&!=+-@:.',
    ...['\r\n', '\n\n', '    ', '-->', '&amp;', '&#35;', '<b>', '```', '---', '1. ', '](x)'],
  ),
});
