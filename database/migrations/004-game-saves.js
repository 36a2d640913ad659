// No table refers to `games`: saves and settings outlive a game's files and its source.
export const GAME_SAVES_MIGRATION = `
  -- Slot 0 is the automatic state. Paths are relative to the app's files.
  CREATE TABLE save_states (
    game_id TEXT NOT NULL,
    slot INTEGER NOT NULL CHECK (slot BETWEEN 0 AND 8),
    file_path TEXT NOT NULL,
    thumb_path TEXT,
    core_name TEXT NOT NULL,
    core_version TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    -- A flag, because many TV boxes have no clock battery and their timestamps can go backwards.
    is_older_than_battery_save INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (game_id, slot)
  );

  CREATE TABLE battery_saves (
    game_id TEXT PRIMARY KEY,
    file_path TEXT NOT NULL,
    saved_at INTEGER NOT NULL
  );

  -- Taken before a state is loaded. The newest copy has the highest id.
  CREATE TABLE battery_save_copies (
    id INTEGER PRIMARY KEY,
    game_id TEXT NOT NULL,
    file_path TEXT NOT NULL,
    saved_at INTEGER NOT NULL,
    UNIQUE (game_id, file_path)
  );

  CREATE TABLE game_settings (
    game_id TEXT PRIMARY KEY,
    scaling TEXT NOT NULL,
    has_four_player_adapter INTEGER NOT NULL,
    has_analog_controller INTEGER NOT NULL
  );

  CREATE TABLE controller_bindings (
    port INTEGER PRIMARY KEY CHECK (port BETWEEN 1 AND 4),
    device_id TEXT,
    device_name TEXT
  );
  CREATE INDEX controller_bindings_by_device ON controller_bindings (device_id);

  -- "mapping" is JSON: the game page's binding for each control that the user changed.
  CREATE TABLE button_mappings (
    device_id TEXT PRIMARY KEY,
    mapping TEXT NOT NULL
  );
`;
