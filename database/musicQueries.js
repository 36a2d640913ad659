import { ALBUM_COVER, TRACK_SOURCE_JOIN } from './trackRepository';

const ALBUM_TRACKS = 'tracks.album_id = albums.id AND tracks.is_present = 1';
export const IS_ALBUM_PRESENT = `EXISTS (SELECT 1 FROM tracks WHERE ${ALBUM_TRACKS})`;

const ALBUM_COLUMNS = `albums.id, albums.title, albums.artist, albums.year, ${ALBUM_COVER} AS cover,
  EXISTS (SELECT 1 FROM tracks ${TRACK_SOURCE_JOIN} WHERE ${ALBUM_TRACKS} AND is_reachable)
    AS isReachable`;

// Grouped in the order of an index, so that a page ends the search and nothing is sorted.
const MUSIC_DIRECTORIES = `FROM source_files
  WHERE source_id IN (SELECT id FROM sources WHERE is_removed = 0 AND kind = 'music')
    AND is_present AND role = 'primary'
  GROUP BY source_id, directory`;

const getCount = async (database, sql) => (await database.getFirst(sql, [])).count;

export const countAlbums = (database) =>
  getCount(database, `SELECT count(*) AS count FROM albums WHERE ${IS_ALBUM_PRESENT}`);

export const listAlbums = (database, { offset, limit }) =>
  database.getAll(
    `SELECT ${ALBUM_COLUMNS} FROM albums WHERE ${IS_ALBUM_PRESENT}
     ORDER BY sort_title, id LIMIT ? OFFSET ?`,
    [limit, offset],
  );

export const listAlbumsByIds = (database, albumIds) =>
  database.getAll(
    `SELECT ${ALBUM_COLUMNS} FROM albums WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(albumIds)],
  );

/** An album that was listed from its path gets another id from its tags; both ids find it. */
export const getAlbum = async (database, albumId) => {
  const album = await database.getFirst(
    `SELECT ${ALBUM_COLUMNS},
       (SELECT json_group_array(CAST(file_id AS TEXT) ORDER BY play_order, sort_name)
        FROM tracks WHERE ${ALBUM_TRACKS}) AS trackIds
     FROM albums WHERE id = coalesce(
       (SELECT album_id FROM tracks WHERE album_id = ? AND is_present = 1),
       (SELECT album_id FROM tracks WHERE directory_id = ? AND is_present)
     )`,
    [albumId, albumId],
  );
  return album && { ...album, trackIds: JSON.parse(album.trackIds) };
};

export const listArtistAlbums = (database, artistKey) =>
  database.getAll(
    `SELECT ${ALBUM_COLUMNS} FROM albums
     WHERE id IN (SELECT album_id FROM tracks WHERE is_present = 1 AND listed_artist_key = ?)
     ORDER BY year NULLS LAST, sort_title, id`,
    [artistKey],
  );

export const getArtistName = async (database, artistKey) => {
  const row = await database.getFirst(
    'SELECT listed_artist AS name FROM tracks WHERE is_present = 1 AND listed_artist_key = ?',
    [artistKey],
  );
  return row?.name;
};

export const countArtists = (database) =>
  getCount(
    database,
    'SELECT count(DISTINCT listed_artist_key) AS count FROM tracks WHERE is_present = 1',
  );

/**
 * `albumId`, `cover` and `isReachable` describe one of the artist's tracks. The page is selected
 * first, so that the artists before `offset` are not counted.
 */
export const listArtists = (database, { offset, limit }) =>
  database.getAll(
    `SELECT artistKey, listed_artist AS name, albumCount, trackCount, album_id AS albumId,
       ${ALBUM_COVER} AS cover, is_reachable AS isReachable
     FROM (
       SELECT listed_artist_key AS artistKey, count(DISTINCT album_id) AS albumCount,
         count(*) AS trackCount, min(file_id) AS first_file_id
       FROM tracks WHERE is_present = 1 AND listed_artist_key IN (
         SELECT DISTINCT listed_artist_key FROM tracks WHERE is_present = 1
         ORDER BY listed_artist_key LIMIT ? OFFSET ?
       ) GROUP BY listed_artist_key
     ) CROSS JOIN tracks ON file_id = first_file_id ${TRACK_SOURCE_JOIN}
     CROSS JOIN albums ON albums.id = album_id ORDER BY artistKey`,
    [limit, offset],
  );

export const countDirectories = (database) =>
  getCount(database, `SELECT count(*) AS count FROM (SELECT 1 ${MUSIC_DIRECTORIES})`);

/** Lists the directories that hold tracks, source by source. */
export const listDirectories = (database, { offset, limit }) =>
  database.getAll(
    `SELECT source_id AS sourceId, directory, label AS sourceLabel, is_reachable AS isReachable,
       trackCount
     FROM (
       SELECT source_id, directory, count(*) AS trackCount ${MUSIC_DIRECTORIES}
       ORDER BY source_id, directory LIMIT ? OFFSET ?
     ) CROSS JOIN sources ON sources.id = source_id ORDER BY source_id, directory`,
    [limit, offset],
  );

/** `durationSec` is null unless the length of every track is known. */
export const summarizeTracks = (database, trackIds) =>
  database.getFirst(
    `SELECT iif(count(duration_sec) = count(*), sum(duration_sec), NULL) AS durationSec,
       count(DISTINCT coalesce(disc_number, 1)) AS discCount
     FROM tracks WHERE file_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(trackIds.map(Number))],
  );
