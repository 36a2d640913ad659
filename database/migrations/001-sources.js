/** Sources and the files found in them. See docs/storage.md. */
export const SOURCES_MIGRATION = `
  CREATE TABLE sources (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('video', 'games', 'music')),
    path TEXT NOT NULL,
    -- The end of path, after the mount point; null for a picked directory.
    path_in_volume TEXT,
    label TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'idle'
      CHECK (status IN ('idle', 'scanning', 'unreachable', 'accessNeeded')),
    is_reachable INTEGER GENERATED ALWAYS AS (status IN ('idle', 'scanning')),
    is_removed INTEGER NOT NULL DEFAULT 0,
    file_count INTEGER NOT NULL DEFAULT 0,
    completed_scan_count INTEGER NOT NULL DEFAULT 0,
    last_scan_at INTEGER
  );
  CREATE INDEX sources_by_removal ON sources (is_removed);

  CREATE TABLE source_files (
    id INTEGER PRIMARY KEY,
    source_id TEXT NOT NULL REFERENCES sources (id),
    -- Empty for the source's root, otherwise ending in a slash.
    directory TEXT NOT NULL,
    name TEXT NOT NULL,
    relative_path TEXT GENERATED ALWAYS AS (directory || name),
    location TEXT NOT NULL,
    role TEXT NOT NULL CHECK (role IN ('primary', 'companion')),
    size_bytes INTEGER,
    modified_ms INTEGER,
    is_present INTEGER NOT NULL DEFAULT 1,
    -- The source's completed_scan_count when the file last appeared.
    arrival_scan_count INTEGER NOT NULL,
    UNIQUE (source_id, directory, name)
  );

  -- Sources whose files have changed since their scan handler last ran its work on a whole source.
  CREATE TABLE changed_sources (source_id TEXT PRIMARY KEY REFERENCES sources (id));

  CREATE TRIGGER mark_source_changed AFTER UPDATE OF source_id, location, is_present ON source_files
  BEGIN
    INSERT INTO changed_sources VALUES (new.source_id) ON CONFLICT DO NOTHING;
  END
`;
