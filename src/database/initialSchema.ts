const AUDIO_FILES = `
  CREATE TABLE audio_files (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (title <> ''),
    file_uri TEXT NOT NULL UNIQUE,
    original_name TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    duration_ms INTEGER NOT NULL CHECK (duration_ms > 0),
    size_bytes INTEGER NOT NULL CHECK (size_bytes > 0),
    imported_at TEXT NOT NULL,
    last_opened_at TEXT,
    last_position_ms INTEGER NOT NULL CHECK (last_position_ms BETWEEN 0 AND duration_ms),
    source TEXT NOT NULL CHECK (source IN ('files', 'share', 'wifi'))
  ) STRICT;

  CREATE INDEX audio_files_by_origin ON audio_files (original_name, size_bytes);
`;

// A CHECK constraint cannot read another table, so triggers enforce the upper bound.
const REJECT_BOUND_PAST_DURATION = `
  WHEN coalesce(new.end_ms, new.start_ms) >
    (SELECT duration_ms FROM audio_files WHERE id = new.audio_file_id)
  BEGIN
    SELECT RAISE(ABORT, 'start_ms or end_ms exceeds duration_ms');
  END;
`;

// row_id keys the search index. It is declared because VACUUM may renumber an implicit rowid.
const BOOKMARKS = `
  CREATE TABLE bookmarks (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    audio_file_id TEXT NOT NULL REFERENCES audio_files (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('point', 'range')),
    start_ms INTEGER NOT NULL CHECK (start_ms >= 0),
    end_ms INTEGER CHECK (end_ms >= start_ms),
    title TEXT NOT NULL CHECK (length(title) <= 120),
    note TEXT NOT NULL CHECK (length(note) <= 10000),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    search_text TEXT NOT NULL,
    memo_search_text TEXT NOT NULL DEFAULT '',
    CHECK ((kind = 'point') = (end_ms IS NULL))
  ) STRICT;

  CREATE INDEX bookmarks_by_position ON bookmarks (audio_file_id, start_ms, created_at);
  CREATE INDEX bookmarks_by_title ON bookmarks (title) WHERE title <> '';

  CREATE TRIGGER bookmarks_check_insert BEFORE INSERT ON bookmarks
  ${REJECT_BOUND_PAST_DURATION}

  CREATE TRIGGER bookmarks_check_update BEFORE UPDATE OF start_ms, end_ms ON bookmarks
  ${REJECT_BOUND_PAST_DURATION}
`;

const VOICE_MEMOS = `
  CREATE TABLE voice_memos (
    id TEXT PRIMARY KEY,
    bookmark_id TEXT NOT NULL REFERENCES bookmarks (id) ON DELETE CASCADE,
    file_uri TEXT NOT NULL UNIQUE,
    duration_ms INTEGER NOT NULL CHECK (duration_ms > 0),
    created_at TEXT NOT NULL,
    transcript TEXT,
    transcript_state TEXT NOT NULL
      CHECK (transcript_state IN ('pending', 'running', 'done', 'failed', 'unavailable')),
    transcript_error TEXT,
    search_text TEXT NOT NULL,
    CHECK ((transcript_state = 'done') = (transcript IS NOT NULL))
  ) STRICT;

  CREATE INDEX voice_memos_by_bookmark ON voice_memos (bookmark_id, created_at);
  CREATE INDEX voice_memos_by_state ON voice_memos (transcript_state, created_at);
`;

// A setting has a row only once the user has changed it. value is JSON.
const SETTINGS = `
  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL CHECK (json_valid(value))
  ) STRICT;
`;

const WAVEFORM_CACHE = `
  CREATE TABLE waveform_chunks (
    row_id INTEGER PRIMARY KEY,
    audio_file_id TEXT NOT NULL REFERENCES audio_files (id) ON DELETE CASCADE,
    chunk_index INTEGER NOT NULL CHECK (chunk_index >= 0),
    peaks BLOB NOT NULL,
    UNIQUE (audio_file_id, chunk_index)
  ) STRICT;

  CREATE TABLE waveform_overviews (
    audio_file_id TEXT PRIMARY KEY REFERENCES audio_files (id) ON DELETE CASCADE,
    peaks BLOB NOT NULL
  ) STRICT;
`;

const INDEX_NEW_BOOKMARK = `
  INSERT INTO bookmark_search (rowid, search_text, memo_search_text)
  VALUES (new.row_id, new.search_text, new.memo_search_text);
`;

const UNINDEX_OLD_BOOKMARK = `
  INSERT INTO bookmark_search (bookmark_search, rowid, search_text, memo_search_text)
  VALUES ('delete', old.row_id, old.search_text, old.memo_search_text);
`;

function buildMemoTextUpdate(bookmarkIdExpression: string): string {
  return `
    UPDATE bookmarks SET memo_search_text = (
      SELECT coalesce(group_concat(search_text, ' '), '') FROM voice_memos
      WHERE bookmark_id = ${bookmarkIdExpression}
    ) WHERE id = ${bookmarkIdExpression};
  `;
}

// The search_text columns hold tokens from normalizeSearchText, symbols included.
// secure-delete removes a deleted row's terms from the index, where FTS5 would only mark them.
const SEARCH_INDEX = `
  CREATE VIRTUAL TABLE bookmark_search USING fts5 (
    search_text, memo_search_text,
    content = 'bookmarks', content_rowid = 'row_id',
    tokenize = "unicode61 categories 'L* N* M* P* S*'", prefix = '1 2'
  );
  INSERT INTO bookmark_search (bookmark_search, rank) VALUES ('secure-delete', 1);

  CREATE TRIGGER bookmarks_index_insert AFTER INSERT ON bookmarks
  BEGIN ${INDEX_NEW_BOOKMARK} END;

  CREATE TRIGGER bookmarks_index_delete AFTER DELETE ON bookmarks
  BEGIN ${UNINDEX_OLD_BOOKMARK} END;

  CREATE TRIGGER bookmarks_index_update AFTER UPDATE OF search_text, memo_search_text ON bookmarks
  WHEN old.search_text <> new.search_text OR old.memo_search_text <> new.memo_search_text
  BEGIN ${UNINDEX_OLD_BOOKMARK} ${INDEX_NEW_BOOKMARK} END;

  CREATE TRIGGER voice_memos_index_insert AFTER INSERT ON voice_memos
  BEGIN ${buildMemoTextUpdate('new.bookmark_id')} END;

  CREATE TRIGGER voice_memos_index_update AFTER UPDATE OF search_text ON voice_memos
  BEGIN ${buildMemoTextUpdate('new.bookmark_id')} END;

  CREATE TRIGGER voice_memos_index_delete AFTER DELETE ON voice_memos
  BEGIN ${buildMemoTextUpdate('old.bookmark_id')} END;
`;

const REQUEST_COMPACTION =
  'BEGIN INSERT INTO compaction_request VALUES (1) ON CONFLICT DO NOTHING; END;';

// Has one row from a deletion of text until compactDatabase runs, which can be in a later launch.
const COMPACTION_REQUEST = `
  CREATE TABLE compaction_request (id INTEGER PRIMARY KEY CHECK (id = 1)) STRICT;

  CREATE TRIGGER audio_files_compact_delete AFTER DELETE ON audio_files ${REQUEST_COMPACTION}
  CREATE TRIGGER bookmarks_compact_delete AFTER DELETE ON bookmarks ${REQUEST_COMPACTION}
  CREATE TRIGGER voice_memos_compact_delete AFTER DELETE ON voice_memos ${REQUEST_COMPACTION}

  CREATE TRIGGER audio_files_compact_update AFTER UPDATE OF title ON audio_files
  ${REQUEST_COMPACTION}

  CREATE TRIGGER bookmarks_compact_update AFTER UPDATE OF title, note ON bookmarks
  WHEN instr(new.title, old.title) = 0 OR instr(new.note, old.note) = 0
  ${REQUEST_COMPACTION}
`;

export const INITIAL_SCHEMA =
  AUDIO_FILES +
  BOOKMARKS +
  VOICE_MEMOS +
  SETTINGS +
  WAVEFORM_CACHE +
  SEARCH_INDEX +
  COMPACTION_REQUEST;
