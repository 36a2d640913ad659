/** Games, the files that they are made of, and the user's cores. See docs/games.md. */
export const GAMES_MIGRATION = `
  CREATE TABLE games (
    -- VACUUM may renumber an implicit rowid, which a full-text index could not follow.
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    -- An original game has no system, and its title is a translation.
    original_game_id TEXT,
    system TEXT,
    title TEXT,
    sort_title TEXT,
    -- The tags of the file name, such as "USA, Rev 1".
    edition TEXT NOT NULL DEFAULT '',
    last_played_at INTEGER
  );
  CREATE INDEX games_by_title ON games (sort_title, id);
  CREATE INDEX games_by_system ON games (system, sort_title, id);
  CREATE INDEX games_by_last_play ON games (last_played_at) WHERE last_played_at IS NOT NULL;

  INSERT INTO games (id, original_game_id) VALUES
    ('original:quilt-quarrel', 'quilt-quarrel'),
    ('original:ember-watch', 'ember-watch'),
    ('original:tuck-in', 'tuck-in');

  -- What a scan read from each file.
  CREATE TABLE game_files (
    file_id INTEGER PRIMARY KEY REFERENCES source_files (id),
    type TEXT NOT NULL,
    -- Set under a picked directory too, where source_files has no size.
    size_bytes INTEGER NOT NULL,
    details TEXT NOT NULL
  );

  -- One row for each copy of a game, keyed by the file that launches it.
  CREATE TABLE game_copies (
    file_id INTEGER PRIMARY KEY REFERENCES game_files (file_id),
    game_id TEXT NOT NULL REFERENCES games (id),
    box_art_file_id INTEGER REFERENCES source_files (id),
    -- A disc's [{ fileId, name, discNumber }], the launch file first. Null for a cartridge.
    disc_files TEXT
  );
  CREATE INDEX game_copies_by_game ON game_copies (game_id);
  CREATE INDEX game_copies_by_box_art ON game_copies (box_art_file_id);

  CREATE TABLE cores (
    system TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    version TEXT NOT NULL,
    sha256 TEXT NOT NULL,
    script_path TEXT NOT NULL,
    wasm_path TEXT NOT NULL
  );

  CREATE TABLE bios_files (system TEXT PRIMARY KEY, name TEXT NOT NULL, path TEXT NOT NULL)
`;
