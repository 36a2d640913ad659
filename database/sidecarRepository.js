import { serializeRows } from './serializeRows';
import {
  LISTED_VALUES,
  METADATA_TABLES,
  serializeMetadata,
  updateShownMetadata,
} from './shownMetadata';

const JOIN_VIDEO_FILES = `
  CROSS JOIN media_files ON media_files.item_id = media_items.id
  CROSS JOIN source_files AS video ON video.id = media_files.file_id AND video.is_present
`;

const toSidecar = (row) => ({ ...row, nfo: JSON.parse(row.nfo) });

/** Saves the `sidecar` of each of `files`. */
export const saveSidecars = async (transaction, files) => {
  const rows = files.map(({ id, directory, sidecar }) => [
    id,
    directory,
    sidecar.kind,
    sidecar.videoStem,
    sidecar.nfo,
  ]);
  if (rows.length > 0) {
    await transaction.run(
      `INSERT OR REPLACE INTO media_sidecars (file_id, directory, kind, video_stem, nfo)
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
      [JSON.stringify(rows)],
    );
  }
};

/** Returns the titles with a file, present or not, in a source whose files have changed. */
export const listChangedTitleIds = async (database, sourceId) => {
  const rows = await database.getAll(
    `SELECT DISTINCT title_id AS id FROM changed_sources AS changed
     CROSS JOIN source_files ON source_files.source_id = changed.source_id
     CROSS JOIN media_files ON file_id = source_files.id
     CROSS JOIN media_items ON media_items.id = item_id
     WHERE changed.source_id = ?`,
    [sourceId],
  );
  return rows.map((row) => row.id);
};

/** Returns one present video of `titleIds` for each title and directory. */
export const listVideoDirectories = (database, titleIds) =>
  database.getAll(
    `SELECT titles.id AS titleId, type, source_id AS sourceId, directory, max(name) AS name
     FROM titles CROSS JOIN media_items ON title_id = titles.id ${JOIN_VIDEO_FILES}
     WHERE titles.id IN ${LISTED_VALUES} GROUP BY titles.id, source_id, directory`,
    [JSON.stringify(titleIds)],
  );

/** Returns the sidecars that are named after a video of `titleIds`, the longest name first. */
export const listVideoSidecars = async (database, titleIds) => {
  const rows = await database.getAll(
    `SELECT title_id AS titleId, item_id AS itemId, kind, nfo, file.location
     FROM media_items ${JOIN_VIDEO_FILES}
     CROSS JOIN media_sidecars ON media_sidecars.directory = video.directory
       AND video_stem = media_files.stem
     CROSS JOIN source_files AS file ON file.id = media_sidecars.file_id
     WHERE title_id IN ${LISTED_VALUES} AND file.is_present AND file.source_id = video.source_id
     ORDER BY length(file.name) DESC, file.id`,
    [JSON.stringify(titleIds)],
  );
  return rows.map(toSidecar);
};

const serializeDirectories = (directories) => serializeRows(directories, ['sourceId', 'directory']);

/**
 * Returns the sidecars that describe one of `directories`, with its `directoryIndex`. Within a
 * directory, "poster" comes before "folder" and "cover", and "fanart" before "backdrop".
 */
export const listDirectorySidecars = async (database, directories) => {
  const rows = await database.getAll(
    `SELECT listed.key AS directoryIndex, kind, nfo, location FROM json_each(?) AS listed
     CROSS JOIN media_sidecars ON media_sidecars.directory = value ->> 1 AND video_stem IS NULL
     CROSS JOIN source_files ON source_files.id = file_id
     WHERE is_present AND source_id = value ->> 0 ORDER BY listed.key, lower(name) DESC`,
    [serializeDirectories(directories)],
  );
  return rows.map(toSidecar);
};

/**
 * Returns, for each of `directories`, how many differently named films and shows, and how many
 * episodes, it holds at any depth. The parts and editions of a film count as one.
 */
export const countDirectoryContents = (database, directories) =>
  database.getAll(
    `SELECT count(*) FILTER (WHERE titles.type = 'show') AS episodeCount,
       count(DISTINCT parsed_sort_title) FILTER (WHERE titles.type = 'show') AS showCount,
       count(DISTINCT json_array(parsed_sort_title, parsed_year))
         FILTER (WHERE titles.type = 'film') AS filmCount
     FROM json_each(?) AS listed
     LEFT JOIN source_files ON source_id = value ->> 0 AND source_files.is_present
       AND directory BETWEEN value ->> 1 AND (value ->> 1) || char(0x10ffff)
     LEFT JOIN media_files ON file_id = source_files.id
     LEFT JOIN media_items ON media_items.id = item_id
     LEFT JOIN titles ON titles.id = title_id
     GROUP BY listed.key ORDER BY listed.key`,
    [serializeDirectories(directories)],
  );

const buildLookupKey = (json) =>
  `json_extract(${json}, '$.title', '$.year', '$.tmdbId', '$.imdbId')`;

const serializeRecords = (records) =>
  JSON.stringify(records.map(({ id, fields }) => [id, serializeMetadata(fields)]));

/**
 * Replaces the local metadata of `titles` and of all their episodes, which are `{ id, fields }`. A
 * title whose name, year or id changes is looked up again.
 */
export const saveLocalMetadata = (database, { titles, episodes }) =>
  database.write(METADATA_TABLES, async (transaction) => {
    const changedTitles = await transaction.getAll(
      `UPDATE titles SET local_metadata = value ->> 1, needs_images = 1,
         needs_lookup = needs_lookup
           OR ${buildLookupKey('local_metadata')} <> ${buildLookupKey('value ->> 1')}
       FROM json_each(?) WHERE titles.id = value ->> 0 AND local_metadata <> value ->> 1
       RETURNING titles.id`,
      [serializeRecords(titles)],
    );
    const changedShows = await transaction.getAll(
      `WITH listed AS MATERIALIZED (SELECT value ->> 0 AS id, value ->> 1 AS fields FROM json_each(?)),
       expected AS MATERIALIZED (
         SELECT row_id, fields FROM listed CROSS JOIN media_items USING (id)
         UNION ALL
         SELECT row_id, '{}' FROM media_items
         WHERE title_id IN ${LISTED_VALUES} AND local_metadata <> '{}'
           AND id NOT IN (SELECT id FROM listed)
       )
       UPDATE media_items SET local_metadata = fields
       FROM expected WHERE media_items.row_id = expected.row_id AND local_metadata <> fields
       RETURNING title_id AS id`,
      [serializeRecords(episodes), JSON.stringify(titles.map(({ id }) => id))],
    );
    const changedIds = new Set([...changedTitles, ...changedShows].map(({ id }) => id));
    await updateShownMetadata(transaction, [...changedIds]);
  });
