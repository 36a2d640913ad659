/** The tables that reads of tracks, albums and artists depend on. */
export const TRACK_TABLES = ['tracks', 'albums', 'source_files', 'sources'];

/** Follows `tracks` in a FROM clause. */
export const TRACK_SOURCE_JOIN = `CROSS JOIN source_files ON source_files.id = tracks.file_id
  CROSS JOIN sources ON sources.id = source_files.source_id`;

/** The image of the row of `albums` that is in scope. */
export const ALBUM_COVER = `coalesce(albums.cover_path,
  (SELECT location FROM source_files WHERE id = albums.cover_file_id))`;

/**
 * Returns the `file_id` column of `sql` as track ids, in its order. They are read as one row,
 * because expo-sqlite builds an object in JavaScript for each row.
 */
const listIds = async (database, sql, parameters) => {
  const { trackIds } = await database.getFirst(
    `SELECT json_group_array(CAST(file_id AS TEXT)) AS trackIds FROM (${sql})`,
    parameters,
  );
  return JSON.parse(trackIds);
};

/** Returns the present tracks among `trackIds`, in any order. */
export const listTracks = async (database, trackIds) => {
  const rows = await database.getAll(
    `SELECT CAST(file_id AS TEXT) AS id, tracks.title, tracks.artist, albums.title AS album,
       album_id AS albumId, disc_number AS discNumber, track_number AS trackNumber,
       duration_sec AS durationSec, ${ALBUM_COVER} AS cover, location, is_reachable AS isReachable,
       label AS sourceLabel, sources.id AS sourceId, sources.status AS sourceStatus
     FROM tracks NOT INDEXED ${TRACK_SOURCE_JOIN} CROSS JOIN albums ON albums.id = album_id
     WHERE file_id IN (SELECT value FROM json_each(?)) AND tracks.is_present`,
    [JSON.stringify(trackIds.map(Number).filter(Number.isInteger))],
  );
  return rows.map((row) => ({ ...row, isReachable: Boolean(row.isReachable) }));
};

/** Returns those of `trackIds` that no present track has. */
export const listAbsentTrackIds = (database, trackIds) =>
  listIds(
    database,
    `SELECT value AS file_id FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM tracks WHERE tracks.file_id = value AND is_present)`,
    [JSON.stringify(trackIds)],
  );

/** A directory with one album plays in its order, and any other in the order of its file names. */
export const listDirectoryTrackIds = (database, { sourceId, directory }) =>
  listIds(
    database,
    `WITH listed AS MATERIALIZED (
       SELECT file_id, album_id, play_order, sort_name
       FROM source_files CROSS JOIN tracks ON file_id = source_files.id
       WHERE source_id = ? AND directory = ? AND source_files.is_present
     )
     SELECT file_id FROM listed
     ORDER BY iif((SELECT count(DISTINCT album_id) FROM listed) = 1, play_order, 0), sort_name`,
    [sourceId, directory],
  );

export const listArtistTrackIds = (database, artistKey) =>
  listIds(
    database,
    `SELECT file_id FROM tracks CROSS JOIN albums ON albums.id = album_id
     WHERE is_present = 1 AND listed_artist_key = ?
     ORDER BY albums.year NULLS LAST, sort_title, album_id, play_order, sort_name`,
    [artistKey],
  );

export const listReachableTrackIds = (database) =>
  listIds(
    database,
    `SELECT file_id FROM tracks WHERE is_present AND file_id NOT IN (
       SELECT source_files.id FROM sources CROSS JOIN source_files ON source_id = sources.id
       WHERE is_removed = 0 AND kind = 'music' AND NOT is_reachable
     ) ORDER BY album_id, play_order, sort_name`,
    [],
  );

/** Stores the length that the player measured, for a file whose tags give none. */
export const saveTrackDuration = (database, trackId, durationSec) =>
  database.writeStatement(['tracks'], 'UPDATE tracks SET duration_sec = ? WHERE file_id = ?', [
    durationSec,
    trackId,
  ]);
