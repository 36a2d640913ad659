const keepLatestFinished = (condition) => `
  INSERT INTO last_finished_episodes SELECT * FROM finished_episodes WHERE ${condition}
  ON CONFLICT DO UPDATE SET item_id = excluded.item_id, finished_at = excluded.finished_at,
    position = excluded.position
  WHERE (excluded.finished_at, excluded.position) > (finished_at, position);
`;

// A show's episodes are searched only when it has lost its row, so marking a long show is linear.
const updateLastFinished = (itemId) => `
  DELETE FROM last_finished_episodes WHERE item_id = ${itemId};
  ${keepLatestFinished(`title_id = (
    SELECT title_id FROM media_items WHERE id = ${itemId}
      AND title_id NOT IN (SELECT title_id FROM last_finished_episodes)
  )`)}
  ${keepLatestFinished(`item_id = ${itemId}`)}
`;

/** Films, shows, playback positions and the watchlist. See docs/storage.md. */
export const MEDIA_MIGRATION = `
  CREATE TABLE titles (
    -- VACUUM may renumber an implicit rowid, which a full-text index could not follow.
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL CHECK (type IN ('film', 'show')),
    parsed_title TEXT NOT NULL,
    parsed_sort_title TEXT,
    parsed_year INTEGER,
    parsed_country TEXT,
    part INTEGER,
    title TEXT NOT NULL,
    sort_title TEXT NOT NULL,
    year INTEGER,
    overview TEXT NOT NULL DEFAULT '',
    genres TEXT NOT NULL DEFAULT '[]',
    runtime_sec INTEGER,
    poster_path TEXT,
    backdrop_path TEXT,
    match_id TEXT,
    match_type TEXT CHECK (match_type IN ('film', 'show')),
    match_status TEXT NOT NULL DEFAULT 'unmatched'
      CHECK (match_status IN ('unmatched', 'matched', 'manual')),
    metadata_fetched_at INTEGER,
    metadata_language TEXT,
    needs_lookup INTEGER NOT NULL DEFAULT 1,
    needs_images INTEGER NOT NULL DEFAULT 0,
    added_at INTEGER NOT NULL,
    is_present INTEGER NOT NULL DEFAULT 1,
    local_metadata TEXT NOT NULL DEFAULT '{}',
    provider_metadata TEXT NOT NULL DEFAULT '{}'
  );
  CREATE INDEX titles_by_title ON titles (type, sort_title) WHERE is_present;
  CREATE INDEX titles_by_added_at ON titles (type, added_at DESC, sort_title) WHERE is_present;
  CREATE INDEX recently_added_titles ON titles (added_at DESC, sort_title) WHERE is_present;
  CREATE INDEX titles_by_year ON titles (type, year DESC, sort_title) WHERE is_present;
  CREATE INDEX unmatched_titles ON titles (match_id, sort_title)
    WHERE is_present AND match_id IS NULL;
  CREATE INDEX titles_by_fetch_time ON titles (metadata_fetched_at)
    WHERE metadata_fetched_at IS NOT NULL;

  CREATE TABLE title_genres (
    title_id TEXT NOT NULL REFERENCES titles (id),
    genre TEXT NOT NULL,
    PRIMARY KEY (title_id, genre)
  ) WITHOUT ROWID;
  CREATE INDEX title_genres_by_genre ON title_genres (genre);

  CREATE TABLE media_items (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title_id TEXT NOT NULL REFERENCES titles (id),
    season INTEGER,
    episode INTEGER,
    last_episode INTEGER,
    part INTEGER NOT NULL DEFAULT 0,
    -- Specials are season 0 and play after every numbered season.
    season_order INTEGER GENERATED ALWAYS AS (iif(season = 0, 1000000, coalesce(season, 1))),
    parsed_episode_title TEXT,
    episode_title TEXT,
    overview TEXT NOT NULL DEFAULT '',
    runtime_sec INTEGER,
    still_path TEXT,
    metadata_fetched_at INTEGER,
    added_at INTEGER NOT NULL,
    is_present INTEGER NOT NULL DEFAULT 1,
    local_metadata TEXT NOT NULL DEFAULT '{}',
    provider_metadata TEXT NOT NULL DEFAULT '{}'
  );
  CREATE INDEX media_items_in_play_order ON media_items (title_id, season_order, episode, part);
  CREATE INDEX media_items_by_fetch_time ON media_items (metadata_fetched_at)
    WHERE metadata_fetched_at IS NOT NULL;

  CREATE TABLE media_files (
    file_id INTEGER PRIMARY KEY REFERENCES source_files (id),
    item_id TEXT NOT NULL REFERENCES media_items (id),
    height_px INTEGER,
    stem TEXT
  );
  CREATE INDEX media_files_by_item ON media_files (item_id);

  CREATE TABLE media_sidecars (
    file_id INTEGER PRIMARY KEY REFERENCES source_files (id),
    kind TEXT NOT NULL CHECK (kind IN ('nfo', 'poster', 'backdrop', 'still')),
    -- A copy of source_files.directory. One directory can hold thousands of videos, and thousands
    -- of directories the same stem, such as "S01E01", so a search needs both in one index.
    directory TEXT NOT NULL,
    -- The media_files.stem of the video beside it; null when it describes its directory.
    video_stem TEXT,
    nfo TEXT
  );
  CREATE INDEX media_sidecars_by_video ON media_sidecars (directory, video_stem);

  CREATE TRIGGER update_sidecar_directory AFTER UPDATE OF directory ON source_files BEGIN
    UPDATE media_sidecars SET directory = new.directory WHERE file_id = new.id;
  END;

  CREATE TABLE playback_states (
    item_id TEXT PRIMARY KEY REFERENCES media_items (id),
    position_sec INTEGER NOT NULL DEFAULT 0,
    duration_sec INTEGER,
    is_finished INTEGER NOT NULL DEFAULT 0,
    is_resumable INTEGER NOT NULL DEFAULT 0,
    is_dismissed INTEGER NOT NULL DEFAULT 0,
    updated_at INTEGER
  );
  CREATE INDEX playback_states_by_time ON playback_states (updated_at);
  CREATE INDEX playback_states_by_progress ON playback_states (is_resumable, is_finished, updated_at);

  -- position orders the episodes that were marked together, with the specials first.
  CREATE VIEW finished_episodes AS
    SELECT title_id, item_id, updated_at AS finished_at,
      format('%010d %010d %03d', iif(season = 0, 0, season_order), episode, part) AS position
    FROM media_items JOIN playback_states ON item_id = media_items.id
    WHERE is_finished AND NOT is_resumable AND episode IS NOT NULL AND updated_at IS NOT NULL;

  -- The latest of each show's finished_episodes, so that Next Up does not read the whole history.
  CREATE TABLE last_finished_episodes (
    title_id TEXT PRIMARY KEY,
    item_id TEXT NOT NULL,
    finished_at INTEGER NOT NULL,
    position TEXT NOT NULL
  );
  CREATE INDEX last_finished_episodes_by_item ON last_finished_episodes (item_id);
  CREATE INDEX last_finished_episodes_by_time ON last_finished_episodes (finished_at);

  CREATE TRIGGER follow_inserted_playback_state AFTER INSERT ON playback_states BEGIN
    ${updateLastFinished('new.item_id')}
  END;

  CREATE TRIGGER follow_updated_playback_state AFTER UPDATE ON playback_states BEGIN
    ${updateLastFinished('new.item_id')}
  END;

  CREATE TRIGGER follow_deleted_playback_state AFTER DELETE ON playback_states BEGIN
    ${updateLastFinished('old.item_id')}
  END;

  CREATE TABLE watchlist_entries (
    title_id TEXT PRIMARY KEY REFERENCES titles (id),
    sort_order INTEGER NOT NULL,
    added_at INTEGER NOT NULL
  );
  CREATE INDEX watchlist_entries_in_order ON watchlist_entries (sort_order);

  CREATE TRIGGER update_item_presence AFTER UPDATE OF is_present ON source_files
  WHEN new.is_present <> old.is_present BEGIN
    UPDATE media_items SET is_present = EXISTS (
      SELECT 1 FROM media_files JOIN source_files ON source_files.id = media_files.file_id
      WHERE media_files.item_id = media_items.id AND source_files.is_present
    ) WHERE id = (SELECT item_id FROM media_files WHERE file_id = new.id);
  END;

  CREATE TRIGGER update_title_presence AFTER UPDATE OF is_present ON media_items
  WHEN new.is_present <> old.is_present BEGIN
    UPDATE titles SET is_present = EXISTS (
      SELECT 1 FROM media_items WHERE title_id = titles.id AND media_items.is_present
    ) WHERE id = new.title_id;
  END;

  CREATE TRIGGER update_title_added_at AFTER INSERT ON media_items BEGIN
    UPDATE titles SET added_at = max(added_at, new.added_at), is_present = 1
    WHERE id = new.title_id AND (added_at < new.added_at OR NOT is_present);
  END;

  CREATE TRIGGER update_title_genres AFTER UPDATE OF genres ON titles BEGIN
    DELETE FROM title_genres WHERE title_id = new.id;
    INSERT INTO title_genres SELECT DISTINCT new.id, value FROM json_each(new.genres);
  END
`;
