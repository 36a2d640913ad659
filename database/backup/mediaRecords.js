import { clearProviderMetadata } from '../providerMetadataRepository';
import { LISTED_VALUES } from '../shownMetadata';

export const MEDIA_RECORD_TABLES = [
  'titles',
  'media_items',
  'playback_states',
  'watchlist_entries',
];

// A title that only a restore has created: no file was ever linked to it.
const HAS_NO_FILE = `NOT titles.is_present AND NOT EXISTS (
  SELECT 1 FROM media_items AS item CROSS JOIN media_files ON media_files.item_id = item.id
  WHERE item.title_id = titles.id
)`;

const readRecords = async (database, condition) => {
  const positions = await database.getAll(
    `SELECT item_id AS itemId, title_id AS titleId, season, episode, last_episode AS lastEpisode,
       media_items.part, parsed_episode_title AS episodeTitle, media_items.added_at AS addedAt,
       position_sec AS positionSec, duration_sec AS durationSec, is_finished AS isFinished,
       is_resumable AS isResumable, is_dismissed AS isDismissed, updated_at AS updatedAt
     FROM playback_states CROSS JOIN media_items ON media_items.id = item_id
     CROSS JOIN titles ON titles.id = title_id WHERE ${condition} ORDER BY item_id`,
  );
  const watchlist = await database.getAll(
    `SELECT title_id AS titleId, watchlist_entries.added_at AS addedAt
     FROM watchlist_entries CROSS JOIN titles ON titles.id = title_id
     WHERE ${condition} ORDER BY sort_order`,
  );
  const matches = await database.getAll(
    `SELECT id AS titleId, match_id AS matchId, match_type AS matchType, match_status AS status
     FROM titles WHERE match_status <> 'unmatched' AND ${condition} ORDER BY id`,
  );
  return {
    positions: positions.map((row) => ({
      ...row,
      isFinished: Boolean(row.isFinished),
      isResumable: Boolean(row.isResumable),
      isDismissed: Boolean(row.isDismissed),
    })),
    watchlist,
    matches,
  };
};

/** Returns `{ positions, watchlist, matches }`, including those of files that have gone. */
export const readMediaRecords = (database) => readRecords(database, 'TRUE');

/** Like `readMediaRecords`, for the restored titles whose files no scan has found. */
export const readWaitingMediaRecords = (database) => readRecords(database, HAS_NO_FILE);

/** Returns what file names say about `titleIds`, and nothing from TMDB. */
export const listParsedTitles = (database, titleIds) =>
  database.getAll(
    `SELECT id, type, parsed_title AS title, parsed_sort_title AS sortTitle, parsed_year AS year,
       parsed_country AS country, part, added_at AS addedAt
     FROM titles WHERE id IN ${LISTED_VALUES} ORDER BY id`,
    [JSON.stringify(titleIds)],
  );

export const listScannedFilmIds = async (database) => {
  const rows = await database.getAll(
    `SELECT id FROM titles WHERE type = 'film' AND NOT (${HAS_NO_FILE})`,
  );
  return rows.map(({ id }) => id);
};

/** An unknown title or item is inserted hidden, and a scan shows it when it finds its file. */
const insertHiddenEntries = async (transaction, { titles, positions }) => {
  await transaction.run(
    `INSERT INTO titles (id, type, parsed_title, title, parsed_sort_title, sort_title, parsed_year,
       year, parsed_country, part, added_at, is_present)
     SELECT value ->> 'id', value ->> 'type', value ->> 'title', value ->> 'title',
       value ->> 'sortTitle', value ->> 'sortTitle', value ->> 'year', value ->> 'year',
       value ->> 'country', value ->> 'part', value ->> 'addedAt', 0
     FROM json_each(?) WHERE TRUE ON CONFLICT DO NOTHING`,
    [JSON.stringify(titles)],
  );
  await transaction.run(
    `INSERT INTO media_items (id, title_id, season, episode, last_episode, part,
       parsed_episode_title, episode_title, added_at, is_present)
     SELECT value ->> 'itemId', value ->> 'titleId', value ->> 'season', value ->> 'episode',
       value ->> 'lastEpisode', value ->> 'part', value ->> 'episodeTitle',
       value ->> 'episodeTitle', value ->> 'addedAt', 0
     FROM json_each(?) WHERE TRUE ON CONFLICT DO NOTHING`,
    [JSON.stringify(positions)],
  );
  // A trigger marks the title of every inserted item as present.
  await transaction.run(
    `UPDATE titles SET is_present = 0 WHERE id IN ${LISTED_VALUES} AND is_present
       AND NOT EXISTS (SELECT 1 FROM media_items WHERE title_id = titles.id AND is_present)`,
    [JSON.stringify(positions.map(({ titleId }) => titleId))],
  );
};

/** Writes each record over the device's own. Watchlist entries go to the end. */
export const writeMediaRecords = async (transaction, { titles, positions, watchlist, matches }) => {
  await insertHiddenEntries(transaction, { titles, positions });
  await transaction.run(
    `INSERT OR REPLACE INTO playback_states
       (item_id, position_sec, duration_sec, is_finished, is_resumable, is_dismissed, updated_at)
     SELECT value ->> 'itemId', value ->> 'positionSec', value ->> 'durationSec',
       value ->> 'isFinished', value ->> 'isResumable', value ->> 'isDismissed',
       value ->> 'updatedAt'
     FROM json_each(?)`,
    [JSON.stringify(positions)],
  );
  await transaction.run(
    `INSERT INTO watchlist_entries (title_id, sort_order, added_at)
     SELECT value ->> 'titleId',
       key + coalesce((SELECT max(sort_order) FROM watchlist_entries) + 1, 0), value ->> 'addedAt'
     FROM json_each(?) WHERE TRUE ON CONFLICT DO NOTHING`,
    [JSON.stringify(watchlist)],
  );
  await transaction.run(
    `UPDATE titles SET match_id = value ->> 'matchId', match_type = value ->> 'matchType',
       match_status = value ->> 'status', needs_lookup = 0
     FROM json_each(?) WHERE titles.id = value ->> 'titleId'`,
    [JSON.stringify(matches)],
  );
  await clearProviderMetadata(
    transaction,
    matches.map(({ titleId }) => titleId),
  );
};

/** Points watchlist entries at other titles, and keeps their order. */
export const moveWatchlistEntries = (transaction, newIdsById) =>
  transaction.run(
    `UPDATE OR IGNORE watchlist_entries SET title_id = value ->> 1
     FROM json_each(?) WHERE title_id = value ->> 0`,
    [JSON.stringify([...newIdsById])],
  );

/** `filmIds` must have no files. A film's item has the same id as its title. */
export const deleteWaitingFilms = async (transaction, filmIds) => {
  for (const [table, column] of [
    ['playback_states', 'item_id'],
    ['watchlist_entries', 'title_id'],
    ['media_items', 'title_id'],
    ['titles', 'id'],
  ]) {
    await transaction.run(`DELETE FROM ${table} WHERE ${column} IN ${LISTED_VALUES}`, [
      JSON.stringify(filmIds),
    ]);
  }
};
