import { clearProviderMetadata } from './providerMetadataRepository';
import { serializeRows } from './serializeRows';

/** The tables that a video scan writes, beside `source_files`. */
export const MEDIA_SCAN_TABLES = ['titles', 'media_items', 'playback_states', 'watchlist_entries'];

/** Returns the present files of `itemIds` in one source. */
export const listItemFiles = (database, sourceId, itemIds) =>
  database.getAll(
    `SELECT item_id AS itemId, directory, name, size_bytes AS sizeBytes
     FROM media_files CROSS JOIN source_files ON source_files.id = file_id
     WHERE item_id IN (SELECT value FROM json_each(?)) AND source_id = ? AND is_present`,
    [JSON.stringify(itemIds), sourceId],
  );

const rejectLinkedVideos = async (transaction, videos) => {
  const rows = await transaction.getAll(
    'SELECT file_id AS id FROM media_files WHERE file_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(videos.map((video) => video.id))],
  );
  const linkedIds = new Set(rows.map((row) => row.id));
  return videos.filter((video) => !linkedIds.has(video.id));
};

/** The episodes of a show all describe the same title. */
const listFirstPerTitle = (items) => {
  const itemsByTitleId = new Map();
  for (const item of items) {
    if (!itemsByTitleId.has(item.titleId)) {
      itemsByTitleId.set(item.titleId, item);
    }
  }
  return [...itemsByTitleId.values()];
};

/**
 * Links each file of `videos` to the item that its `media` describes, and creates the items and
 * titles that are new. A file that already has an item keeps it, and no metadata is overwritten.
 */
export const saveVideos = async (transaction, videos) => {
  const newVideos = await rejectLinkedVideos(transaction, videos);
  const items = newVideos.map((video) => video.media);
  const addedAt = Date.now();
  await transaction.run(
    `INSERT INTO titles
       (id, type, parsed_title, title, parsed_sort_title, sort_title, parsed_year, year, part,
        parsed_country, added_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 2, value ->> 3, value ->> 3,
       value ->> 4, value ->> 4, iif(value ->> 1 = 'film', value ->> 5, NULL), value ->> 6, ?
     FROM json_each(?) WHERE true ON CONFLICT DO NOTHING`,
    [
      addedAt,
      serializeRows(listFirstPerTitle(items), [
        'titleId',
        'type',
        'title',
        'sortTitle',
        'year',
        'part',
        'country',
      ]),
    ],
  );
  await transaction.run(
    `INSERT INTO media_items
       (id, title_id, season, episode, last_episode, part, parsed_episode_title, episode_title, added_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
       coalesce(value ->> 5, 0), value ->> 6, value ->> 6, ?
     FROM json_each(?) WHERE true ON CONFLICT DO UPDATE SET is_present = 1`,
    [
      addedAt,
      serializeRows(items, [
        'itemId',
        'titleId',
        'season',
        'episode',
        'lastEpisode',
        'part',
        'episodeTitle',
      ]),
    ],
  );
  await transaction.run(
    `INSERT INTO media_files (file_id, item_id, height_px, stem)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?) WHERE true
     ON CONFLICT DO NOTHING`,
    [
      JSON.stringify(
        newVideos.map(({ id, media }) => [id, media.itemId, media.heightPx, media.stem]),
      ),
    ],
  );
};

const ITEM_MOVES = `
  WITH moves AS MATERIALIZED (
    SELECT old_item.id AS old_item_id, new_item.id AS new_item_id,
      old_title.id AS old_title_id, new_item.title_id AS new_title_id,
      old_title.is_present AS is_old_title_present, old_title.match_id AS old_match_id,
      old_title.match_type AS old_match_type, old_title.match_status AS old_match_status
    FROM json_each(?)
    CROSS JOIN media_files AS old_file ON old_file.file_id = value ->> 'fromFileId'
    CROSS JOIN media_files AS new_file ON new_file.file_id = value ->> 'toFileId'
    CROSS JOIN media_items AS old_item ON old_item.id = old_file.item_id
    CROSS JOIN media_items AS new_item ON new_item.id = new_file.item_id
    CROSS JOIN titles AS old_title ON old_title.id = old_item.title_id
    WHERE old_item.id <> new_item.id
  )
`;

/** Carries positions, watchlist entries and manual matches over to renamed or moved files. */
export const transferUserData = async (transaction, moves) => {
  const parameters = [JSON.stringify(moves)];
  await transaction.run(
    `${ITEM_MOVES}
     INSERT OR REPLACE INTO playback_states
       (item_id, position_sec, duration_sec, is_finished, is_resumable, is_dismissed, updated_at)
     SELECT new_item_id, position_sec, duration_sec, is_finished, is_resumable, is_dismissed,
       updated_at
     FROM moves CROSS JOIN playback_states AS old_state ON old_state.item_id = old_item_id
     WHERE NOT EXISTS (
       SELECT 1 FROM playback_states WHERE item_id = new_item_id AND updated_at > old_state.updated_at
     )`,
    parameters,
  );
  await transaction.run(
    `${ITEM_MOVES}
     UPDATE OR IGNORE watchlist_entries SET title_id = new_title_id
     FROM moves WHERE title_id = old_title_id AND NOT is_old_title_present`,
    parameters,
  );
  const rematchedTitles = await transaction.getAll(
    `${ITEM_MOVES}
     UPDATE titles SET match_id = old_match_id, match_type = old_match_type,
       match_status = 'manual', needs_lookup = 0
     FROM moves WHERE id = new_title_id AND old_match_status = 'manual'
       AND match_status <> 'manual' AND NOT is_old_title_present
     RETURNING id`,
    parameters,
  );
  await clearProviderMetadata(
    transaction,
    rematchedTitles.map((title) => title.id),
  );
};
