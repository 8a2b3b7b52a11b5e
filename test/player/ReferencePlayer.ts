import { INTERVIEW } from './fixtures';

interface ReferenceBookmark {
  startMs: number;
  endMs: number | null;
  note: string;
  createdAt: string;
}

function clampValue(value: number, minimum = 0, maximum = INTERVIEW.durationMs) {
  return Math.min(Math.max(value, minimum), maximum);
}

/** The rules of Player for INTERVIEW, written without any of the app's code. */
export class ReferencePlayer {
  positionMs = 0;
  markInMs: number | null = null;
  private readonly bookmarks = new Set<ReferenceBookmark>();
  private previousTapAtMs = -Infinity;
  private deletion: { bookmark: ReferenceBookmark; deletedAtMs: number } | null = null;

  listBookmarks() {
    return [...this.bookmarks].sort(
      (first, second) =>
        first.startMs - second.startMs ||
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    );
  }

  seekToPosition(positionMs: number) {
    this.positionMs = clampValue(positionMs);
    this.previousTapAtMs = -Infinity;
  }

  tapBookmark() {
    if (Date.now() - this.previousTapAtMs >= 300) {
      this.addBookmark(this.positionMs, this.positionMs);
    }
    this.previousTapAtMs = Date.now();
  }

  tapRangeToggle() {
    if (this.markInMs === null) {
      this.markInMs = this.positionMs;
    } else {
      this.addBookmark(this.markInMs, this.positionMs);
      this.markInMs = null;
    }
  }

  editNote(index: number, note: string) {
    this.getBookmark(index).note = note;
  }

  moveBound(index: number, boundName: 'start' | 'end', positionMs: number) {
    const bookmark = this.getBookmark(index);
    if (bookmark.endMs === null) {
      bookmark.startMs = clampValue(positionMs);
    } else if (boundName === 'start') {
      bookmark.startMs = clampValue(positionMs, 0, bookmark.endMs);
    } else {
      bookmark.endMs = clampValue(positionMs, bookmark.startMs);
    }
  }

  deleteBookmark(index: number) {
    this.deletion = { bookmark: this.getBookmark(index), deletedAtMs: Date.now() };
    this.bookmarks.delete(this.deletion.bookmark);
  }

  undoDeletion() {
    if (this.deletion && Date.now() - this.deletion.deletedAtMs < 15_000) {
      this.bookmarks.add(this.deletion.bookmark);
    }
    this.deletion = null;
  }

  /** Only the bookmarks and the position outlast a restart or a visit to another file. */
  reopenFile() {
    this.markInMs = null;
    this.previousTapAtMs = -Infinity;
    this.deletion = null;
  }

  private addBookmark(firstMs: number, secondMs: number) {
    this.bookmarks.add({
      startMs: Math.min(firstMs, secondMs),
      endMs: firstMs === secondMs ? null : Math.max(firstMs, secondMs),
      note: '',
      createdAt: new Date().toISOString(),
    });
  }

  private getBookmark(index: number) {
    const bookmark = this.listBookmarks()[index];
    if (!bookmark) {
      throw new Error(`No bookmark at index ${index}`);
    }
    return bookmark;
  }
}
