import { TRACK_SOURCE_JOIN } from './trackRepository';

// A track has an album_key once its tags are read. Unlike "<>", ">" can use the index.
const DIRECTORY_ALBUM_IDS = `SELECT album_id FROM tracks
  WHERE directory_id IN (SELECT value FROM json_each(?)) AND album_key > ''`;

/** Has the albums in the directories of `directoryIds` look for their covers again. */
export const markCoversPending = (transaction, directoryIds) =>
  transaction.run(`UPDATE albums SET is_cover_pending = 1 WHERE id IN (${DIRECTORY_ALBUM_IDS})`, [
    JSON.stringify(directoryIds),
  ]);

/** Forgets every cover that was saved from tags. */
export const resetSavedCovers = (database) =>
  database.writeStatement(
    ['albums'],
    'UPDATE albums SET cover_path = NULL, is_cover_pending = 1 WHERE cover_path IS NOT NULL',
    [],
  );

export const hasSavedCovers = async (database) =>
  (await database.getFirst('SELECT 1 FROM albums WHERE cover_path IS NOT NULL', [])) !== null;

const COVER_TRACK_COLUMNS = `albums.id AS albumId, source_id AS sourceId, directory, name, location,
  size_bytes AS sizeBytes,
  EXISTS (SELECT 1 FROM tracks AS other WHERE other.directory_id = tracks.directory_id
    AND other.album_id <> albums.id AND other.is_present) AS isDirectoryShared`;

const COVER_TRACK_JOIN = `CROSS JOIN tracks ON file_id = (
    SELECT file_id FROM tracks ${TRACK_SOURCE_JOIN}
    WHERE album_id = albums.id AND tracks.is_present = 1 AND is_reachable ORDER BY play_order
  ) CROSS JOIN source_files ON source_files.id = file_id`;

/** Lists the first reachable track of each album that needs a cover. */
export const listPendingCovers = (database) =>
  database.getAll(
    `SELECT ${COVER_TRACK_COLUMNS}
     FROM albums INDEXED BY albums_with_pending_cover ${COVER_TRACK_JOIN}
     WHERE is_cover_pending ORDER BY sort_title`,
    [],
  );

/** As listPendingCovers, for the albums with a track in one of `directoryIds`. */
export const listDirectoryPendingCovers = (database, directoryIds) =>
  database.getAll(
    `SELECT ${COVER_TRACK_COLUMNS} FROM albums ${COVER_TRACK_JOIN}
     WHERE is_cover_pending AND albums.id IN (${DIRECTORY_ALBUM_IDS})`,
    [JSON.stringify(directoryIds)],
  );

export const listImageFiles = (database, sourceId, directories) =>
  database.getAll(
    `SELECT id, name FROM source_files
     WHERE source_id = ? AND directory IN (SELECT value FROM json_each(?))
       AND role = 'companion' AND is_present ORDER BY directory DESC, name`,
    [sourceId, JSON.stringify(directories)],
  );

export const saveCover = (database, albumId, { fileId = null, path = null }) =>
  database.writeStatement(
    ['albums'],
    'UPDATE albums SET cover_file_id = ?, cover_path = ?, is_cover_pending = 0 WHERE id = ?',
    [fileId, path, albumId],
  );
