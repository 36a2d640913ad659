import { serializeRows } from './serializeRows';
import { TRACK_SOURCE_JOIN } from './trackRepository';

export const MUSIC_SCAN_TABLES = ['tracks', 'albums'];

const PENDING_TRACKS = `FROM tracks INDEXED BY tracks_with_pending_tags ${TRACK_SOURCE_JOIN}
  WHERE are_tags_pending AND file_id > ? AND tracks.is_present AND is_reachable`;

/**
 * Lists `tracks` under the `albums` that their paths suggest, until their tags are read. A changed
 * file keeps its old tags meanwhile.
 */
export const savePathTracks = async (transaction, albums, tracks) => {
  await transaction.run(
    `INSERT INTO albums (id, title, sort_title, artist, year, is_cover_pending)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, 0 FROM json_each(?)
     WHERE true ON CONFLICT DO NOTHING`,
    [serializeRows(albums, ['id', 'title', 'sortTitle', 'artist', 'year'])],
  );
  await transaction.run(
    `INSERT INTO tracks (file_id, album_id, directory_id, title, artist, listed_artist,
       listed_artist_key, disc_number, track_number, sort_name)
     SELECT value ->> 0, value ->> 1, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
       value ->> 5, value ->> 6, value ->> 7, value ->> 8 FROM json_each(?)
     WHERE true ON CONFLICT DO UPDATE SET are_tags_pending = 1`,
    [
      serializeRows(tracks, [
        'fileId',
        'albumId',
        'title',
        'artist',
        'listedArtist',
        'listedArtistKey',
        'discNumber',
        'trackNumber',
        'sortName',
      ]),
    ],
  );
};

export const countPendingTracks = async (database, afterFileId) =>
  (await database.getFirst(`SELECT count(*) AS count ${PENDING_TRACKS}`, [afterFileId])).count;

/** Lists reachable tracks whose tags have not been read, by ascending `fileId`. */
export const listPendingTracks = async (database, afterFileId, limit) => {
  const rows = await database.getAll(
    `SELECT file_id AS fileId, directory_id AS directoryId, album_id AS albumId, directory, name,
       location, size_bytes AS sizeBytes, source_id AS id, path, label
     ${PENDING_TRACKS} ORDER BY file_id LIMIT ?`,
    [afterFileId, limit],
  );
  return rows.map(({ id, path, label, ...file }) => ({ ...file, source: { id, path, label } }));
};

export const saveTags = (transaction, tracks) =>
  transaction.run(
    `UPDATE tracks SET title = value ->> 1, artist = value ->> 2, album_title = value ->> 3,
       album_key = value ->> 4, album_artist = value ->> 5, year = value ->> 6,
       disc_number = value ->> 7, track_number = value ->> 8,
       duration_sec = coalesce(value ->> 9, duration_sec),
       are_tags_pending = 0
     FROM json_each(?) WHERE file_id = value ->> 0`,
    [
      serializeRows(tracks, [
        'fileId',
        'title',
        'artist',
        'albumTitle',
        'albumKey',
        'albumArtist',
        'year',
        'discNumber',
        'trackNumber',
        'durationSec',
      ]),
    ],
  );

/**
 * Lists `tracks` and, for each directory and album title among them, the first `groupLimit` tracks
 * that share both. Only present tracks are listed.
 */
export const listAlbumCandidates = (transaction, tracks, groupLimit) =>
  transaction.getAll(
    `WITH batch AS (
       SELECT value ->> 0 AS id, value ->> 1 AS directory, value ->> 2 AS album FROM json_each(?)
     )
     SELECT file_id AS fileId, directory_id AS directoryId, album_id AS albumId, artist, year,
       album_key AS albumKey, album_title AS albumTitle, album_artist AS albumArtist,
       track_number AS trackNumber, play_order AS playOrder
     FROM tracks NOT INDEXED WHERE is_present AND file_id IN (
       SELECT id FROM batch UNION
       SELECT file_id FROM (SELECT DISTINCT directory, album FROM batch) CROSS JOIN tracks
       ON file_id IN (
         SELECT file_id FROM tracks INDEXED BY tracks_by_directory
         WHERE directory_id = directory AND album_key = album AND is_present LIMIT ?
       )
     ) ORDER BY play_order, file_id`,
    [serializeRows(tracks, ['fileId', 'directoryId', 'albumKey']), groupLimit],
  );

/** Saves `albums` from groupAlbums, and deletes each of `previousAlbumIds` that is left empty. */
export const saveAlbums = async (transaction, albums, previousAlbumIds) => {
  await transaction.run(
    `INSERT INTO albums (id, title, sort_title, artist, year)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)
     WHERE true ON CONFLICT DO UPDATE SET title = excluded.title, sort_title = excluded.sort_title,
       artist = excluded.artist, year = excluded.year, is_cover_pending = 1`,
    [serializeRows(albums, ['id', 'title', 'sortTitle', 'artist', 'year'])],
  );
  const tracks = albums.flatMap((album) =>
    album.tracks.map((track) => ({ ...track, id: album.id })),
  );
  await transaction.run(
    `UPDATE tracks SET album_id = value ->> 1, listed_artist = value ->> 2,
       listed_artist_key = value ->> 3
     FROM json_each(?) WHERE file_id = value ->> 0`,
    [serializeRows(tracks, ['fileId', 'id', 'listedArtist', 'listedArtistKey'])],
  );
  await transaction.run(
    `DELETE FROM albums WHERE id IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (SELECT 1 FROM tracks WHERE album_id = albums.id)`,
    [JSON.stringify(previousAlbumIds)],
  );
};
