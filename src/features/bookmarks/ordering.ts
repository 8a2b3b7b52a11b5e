import type { Bookmark } from './model';

// Every function here takes bookmarks that are sorted by startMs, then by createdAt.

/** A binary search for the number of leading bookmarks that satisfy `isLeading`. */
function countLeadingBookmarks(
  bookmarks: readonly Bookmark[],
  isLeading: (bookmark: Bookmark) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = bookmarks.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleBookmark = bookmarks[middleIndex];
    if (middleBookmark && isLeading(middleBookmark)) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

export function insertInOrder(bookmarks: readonly Bookmark[], bookmark: Bookmark): Bookmark[] {
  const index = countLeadingBookmarks(bookmarks, other =>
    other.startMs === bookmark.startMs
      ? other.createdAt <= bookmark.createdAt
      : other.startMs < bookmark.startMs,
  );
  const result = [...bookmarks];
  result.splice(index, 0, bookmark);
  return result;
}

/** The last bookmark that starts at or before `positionMs`. */
export function findCurrentBookmark(
  bookmarks: readonly Bookmark[],
  positionMs: number,
): Bookmark | undefined {
  return bookmarks[countLeadingBookmarks(bookmarks, other => other.startMs <= positionMs) - 1];
}

/** Of the ranges that contain `positionMs`, the one that starts last. */
export function findRangeAtPosition(
  bookmarks: readonly Bookmark[],
  positionMs: number,
): Bookmark | undefined {
  return bookmarks.findLast(
    ({ kind, startMs, endMs }) => kind === 'range' && startMs <= positionMs && positionMs < endMs,
  );
}
