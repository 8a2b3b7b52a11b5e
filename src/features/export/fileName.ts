import { collapseWhitespace } from '../../utils/truncateToLine';

// A UTF-16 code unit takes at most three bytes, which leaves 15 of a name's 255 for its suffix.
const MAX_BASE_NAME_LENGTH = 80;

// Cs is half of a surrogate pair. The two ranges reorder text, and so can disguise an extension.
const FORBIDDEN_CHARACTERS = /[/\\:*?"<>|\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d) ?(\.|$)/i;

/** Turns a title into a file name that every desktop system accepts and that names no directory. */
export function createBaseName(title: string): string {
  const allowedText = title.slice(0, MAX_BASE_NAME_LENGTH).replace(FORBIDDEN_CHARACTERS, ' ');
  const baseName = collapseWhitespace(allowedText).replace(OUTER_DOTS_AND_SPACES, '');
  return baseName.replace(WINDOWS_DEVICE_NAME, '_$&') || 'Bookmarks';
}
