/** The tables that a games scan writes, beside `source_files`. */
export const GAME_SCAN_TABLES = ['games'];

/** Records each file's `inspection`. A file whose content has changed leaves its game. */
export const saveInspections = async (transaction, files) => {
  const parameters = [
    JSON.stringify(
      files.map(({ id, inspection }) => [
        id,
        inspection.type,
        inspection.sizeBytes,
        JSON.stringify(inspection.details),
      ]),
    ),
  ];
  await transaction.run(
    `DELETE FROM game_copies WHERE file_id IN (
       SELECT file_id FROM json_each(?) CROSS JOIN game_files ON file_id = value ->> 0
       WHERE game_files.type <> value ->> 1 OR size_bytes <> value ->> 2 OR details <> value ->> 3
     )`,
    parameters,
  );
  await transaction.run(
    `INSERT INTO game_files (file_id, type, size_bytes, details)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET type = excluded.type, size_bytes = excluded.size_bytes,
       details = excluded.details`,
    parameters,
  );
};

/** Saves each `{ fileId, game, discFiles }`. A file that already has a game keeps that game's id. */
export const saveGameCopies = async (transaction, copies) => {
  const parameters = [JSON.stringify(copies)];
  await transaction.run(
    `INSERT INTO games (id, system, title, sort_title, edition)
     SELECT coalesce(game_id, value ->> '$.game.id'), value ->> '$.game.system',
       value ->> '$.game.title', value ->> '$.game.sortTitle', value ->> '$.game.edition'
     FROM json_each(?) LEFT JOIN game_copies ON file_id = value ->> 'fileId' WHERE true
     ON CONFLICT DO UPDATE SET title = excluded.title, sort_title = excluded.sort_title,
       edition = excluded.edition`,
    parameters,
  );
  await transaction.run(
    `INSERT INTO game_copies (file_id, game_id, disc_files)
     SELECT value ->> 'fileId', value ->> '$.game.id', value ->> 'discFiles'
     FROM json_each(?) WHERE true ON CONFLICT DO UPDATE SET disc_files = excluded.disc_files`,
    parameters,
  );
};

/** Drops the source's disc games whose launch file has become a part of another game. */
export const deleteDiscCopiesExcept = (database, sourceId, keptFileIds) =>
  database.writeStatement(
    GAME_SCAN_TABLES,
    `DELETE FROM game_copies WHERE disc_files IS NOT NULL
         AND file_id IN (SELECT id FROM source_files WHERE source_id = ? AND is_present)
         AND file_id NOT IN (SELECT value FROM json_each(?))`,
    [sourceId, JSON.stringify(keptFileIds)],
  );

/** `matches` holds `[launchFileId, imageFileId]` pairs. A null image removes the box art. */
export const saveBoxArt = (database, matches) =>
  database.writeStatement(
    GAME_SCAN_TABLES,
    `UPDATE game_copies SET box_art_file_id = value ->> 1
       FROM json_each(?) WHERE file_id = value ->> 0`,
    [JSON.stringify(matches)],
  );

// The scanner pairs files by size and time, which many ROMs of one set share, so compare content.
const GAME_MOVES = `
  WITH moves AS MATERIALIZED (
    SELECT new_file.file_id, old_copy.game_id AS old_game_id, new_copy.game_id AS new_game_id,
      iif(old_copy.disc_files IS NULL, NULL, '[]') AS disc_files
    FROM json_each(?)
    CROSS JOIN game_copies AS old_copy ON old_copy.file_id = value ->> 'fromFileId'
    CROSS JOIN game_files AS old_file ON old_file.file_id = old_copy.file_id
    CROSS JOIN game_files AS new_file ON new_file.file_id = value ->> 'toFileId'
      AND new_file.type = old_file.type AND new_file.details = old_file.details
    LEFT JOIN game_copies AS new_copy ON new_copy.file_id = new_file.file_id
  )
`;

/** Lets each renamed file keep its game, and therefore its saves, under its new title. */
export const transferGames = async (transaction, moves) => {
  const parameters = [JSON.stringify(moves)];
  await transaction.run(
    `${GAME_MOVES}
     UPDATE games SET title = renamed.title, sort_title = renamed.sort_title,
       edition = renamed.edition
     FROM moves CROSS JOIN games AS renamed ON renamed.id = new_game_id
     WHERE games.id = old_game_id`,
    parameters,
  );
  await transaction.run(
    `${GAME_MOVES}
     INSERT OR REPLACE INTO game_copies (file_id, game_id, disc_files)
     SELECT file_id, old_game_id, disc_files FROM moves`,
    parameters,
  );
};

/**
 * Returns a source's present files in path order, from the one `after` a file of an earlier call.
 * `system` is null unless the file launches a game, and `type` is null for an image.
 */
export const listScannedFiles = async (database, sourceId, { after, limit }) => {
  const rows = await database.getAll(
    `SELECT source_files.id, directory, name, type, game_files.size_bytes AS sizeBytes, details,
       games.system, box_art_file_id AS boxArtFileId
     FROM source_files LEFT JOIN game_files ON game_files.file_id = source_files.id
     LEFT JOIN game_copies ON game_copies.file_id = source_files.id
     LEFT JOIN games ON games.id = game_id
     WHERE source_id = ? AND (directory, name) > (?, ?) AND is_present
     ORDER BY directory, name LIMIT ?`,
    [sourceId, after?.directory ?? '', after?.name ?? '', limit],
  );
  return rows.map((row) => ({ ...row, details: JSON.parse(row.details) }));
};
