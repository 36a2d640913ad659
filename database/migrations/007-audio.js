/** The play queue and the favourite stations. See docs/audio.md. */
export const AUDIO_MIGRATION = `
  -- One row, written only when the queue is edited. The columns are JSON arrays.
  CREATE TABLE play_queue (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    track_ids TEXT NOT NULL,
    play_order TEXT NOT NULL,
    unshuffled_order TEXT
  );

  -- One row, written during playback. SQLite rewrites a whole row, so it is apart from the queue.
  CREATE TABLE play_queue_position (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    queue_index INTEGER NOT NULL,
    position_sec REAL NOT NULL,
    repeat_mode TEXT NOT NULL CHECK (repeat_mode IN ('off', 'all', 'one'))
  );

  CREATE TABLE favourite_stations (
    uuid TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    stream_url TEXT NOT NULL,
    is_hls INTEGER NOT NULL,
    -- A JSON array.
    tags TEXT NOT NULL,
    codec TEXT,
    bitrate INTEGER,
    country TEXT,
    added_at INTEGER NOT NULL
  );
  CREATE INDEX favourite_stations_by_added_at ON favourite_stations (added_at)
`;
