/** Tracks and albums. See docs/music.md. */
export const MUSIC_MIGRATION = `
  CREATE TABLE albums (
    -- VACUUM may renumber an implicit rowid, which a full-text index could not follow.
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    sort_title TEXT NOT NULL,
    -- Null for a compilation, and empty when unknown.
    artist TEXT,
    year INTEGER,
    -- An image beside the tracks, or else the app file that holds the picture from the tags.
    cover_file_id INTEGER REFERENCES source_files (id),
    cover_path TEXT,
    is_cover_pending INTEGER NOT NULL DEFAULT 1
  );
  CREATE INDEX albums_by_title ON albums (sort_title, id);
  CREATE INDEX albums_with_pending_cover ON albums (sort_title) WHERE is_cover_pending;
  CREATE INDEX albums_by_cover_file ON albums (cover_file_id) WHERE cover_file_id IS NOT NULL;
  CREATE INDEX albums_by_cover_path ON albums (cover_path) WHERE cover_path IS NOT NULL;

  CREATE TABLE tracks (
    file_id INTEGER PRIMARY KEY REFERENCES source_files (id),
    album_id TEXT NOT NULL REFERENCES albums (id),
    -- Shared by the disc directories of one album. Until its tags are read, it is the album's id.
    directory_id TEXT NOT NULL,
    title TEXT NOT NULL,
    artist TEXT NOT NULL,
    -- album_title in comparable form; empty until the tags are read.
    album_key TEXT NOT NULL DEFAULT '',
    album_title TEXT,
    album_artist TEXT,
    -- The name under Artists: the album's artist, or the track's own on a compilation.
    listed_artist TEXT NOT NULL,
    listed_artist_key TEXT NOT NULL,
    year INTEGER,
    disc_number INTEGER,
    track_number INTEGER,
    play_order INTEGER GENERATED ALWAYS AS
      (coalesce(disc_number, 1) * 100000 + coalesce(track_number, 99999)),
    sort_name TEXT NOT NULL,
    duration_sec REAL,
    are_tags_pending INTEGER NOT NULL DEFAULT 1,
    -- A copy of source_files.is_present, so that the indexes below can answer a list alone.
    is_present INTEGER NOT NULL DEFAULT 1
  );
  CREATE INDEX tracks_by_album ON tracks (album_id, is_present);
  CREATE INDEX tracks_by_artist ON tracks (is_present, listed_artist_key, album_id);
  CREATE INDEX tracks_by_directory ON tracks (directory_id, album_key);
  CREATE INDEX tracks_with_pending_tags ON tracks (file_id) WHERE are_tags_pending;

  CREATE TRIGGER update_track_presence AFTER UPDATE OF is_present ON source_files
  WHEN new.is_present <> old.is_present BEGIN
    UPDATE tracks SET is_present = new.is_present WHERE file_id = new.id;
    UPDATE albums SET cover_file_id = NULL, is_cover_pending = 1 WHERE cover_file_id = new.id;
  END
`;
