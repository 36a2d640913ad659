import { buildNextEpisodeQuery, HOME_ROW_LIMIT, MEDIA_TABLES, selectItems } from './mediaQueries';
import { ALBUM_COVER, TRACK_SOURCE_JOIN, TRACK_TABLES } from './trackRepository';

export const TIME_FIT_TABLES = [...new Set([...MEDIA_TABLES, ...TRACK_TABLES])];

// An unknown length is null or zero, and fits no time.
const REMAINING_SEC = `durationSec -
  iif(playback_states.is_resumable, playback_states.position_sec, 0)`;
const FIT_CLAUSES = `sources.is_reachable AND ${REMAINING_SEC} BETWEEN 1 AND ?
  ORDER BY ${REMAINING_SEC} DESC, titles.sort_title LIMIT ${HOME_ROW_LIMIT}`;

const buildUnwatchedCondition = (alias) =>
  `NOT EXISTS (SELECT 1 FROM playback_states WHERE item_id = ${alias}.id AND is_finished)`;

// SQLite takes item_id from the row that has the maximum.
const LAST_UNFINISHED_ITEMS = `
  SELECT title_id, item_id, max(updated_at) AS played_at
  FROM playback_states CROSS JOIN media_items ON media_items.id = item_id
  WHERE is_resumable = 1 AND is_finished = 0 AND is_present GROUP BY title_id
`;

const EPISODE_AFTER_LAST_FINISHED = `
  SELECT (${buildNextEpisodeQuery(buildUnwatchedCondition('later'))})
  FROM media_items AS previous WHERE previous.id = finished.item_id
`;

const FIRST_UNWATCHED_EPISODE = `
  SELECT item.id FROM media_items AS item
  WHERE item.title_id = show.id AND item.is_present AND ${buildUnwatchedCondition('item')}
  ORDER BY item.season_order, item.episode, item.part LIMIT 1
`;

/** Each show offers only the episode that comes next for the viewer. */
export const listFittingEpisodes = (database, availableSec) =>
  selectItems(database, {
    from: `titles AS show
      LEFT JOIN last_finished_episodes AS finished ON finished.title_id = show.id
      LEFT JOIN (${LAST_UNFINISHED_ITEMS}) AS unfinished
        ON unfinished.title_id = show.id AND played_at > coalesce(finished_at, 0)
      CROSS JOIN media_items ON media_items.id = coalesce(
        unfinished.item_id, (${EPISODE_AFTER_LAST_FINISHED}), (${FIRST_UNWATCHED_EPISODE})
      )`,
    clauses: `WHERE show.type = 'show' AND show.is_present AND ${FIT_CLAUSES}`,
    parameters: [availableSec],
  });

export const listFittingFilms = (database, availableSec) =>
  selectItems(database, {
    from: 'playback_states AS progress CROSS JOIN media_items ON media_items.id = progress.item_id',
    clauses: `WHERE progress.is_resumable = 1 AND progress.is_finished = 0
      AND NOT progress.is_dismissed AND titles.type = 'film' AND ${FIT_CLAUSES}`,
    parameters: [availableSec],
  });

// Sorted before the drives are checked, so that only the first albums need that join. Without a
// LIMIT, SQLite may drop the order of a subquery.
const FITTING_ALBUM_LENGTHS = `
  SELECT album_id, sum(duration_sec) AS durationSec FROM tracks INDEXED BY tracks_by_album
  WHERE is_present = 1 GROUP BY album_id
  HAVING count(duration_sec) = count(*) AND durationSec <= ? ORDER BY durationSec DESC LIMIT -1
`;

/** An album fits only if all of its tracks are reachable and have a known length. */
export const listFittingAlbums = (database, availableSec) =>
  database.getAll(
    `SELECT albums.id, albums.title, albums.artist, ${ALBUM_COVER} AS cover, durationSec,
       true AS isReachable
     FROM (
       SELECT * FROM (${FITTING_ALBUM_LENGTHS}) AS fitting WHERE NOT EXISTS (
         SELECT 1 FROM tracks ${TRACK_SOURCE_JOIN}
         WHERE tracks.album_id = fitting.album_id AND tracks.is_present = 1 AND NOT is_reachable
       ) LIMIT ${HOME_ROW_LIMIT}
     ) CROSS JOIN albums ON albums.id = album_id ORDER BY durationSec DESC, sort_title`,
    [availableSec],
  );

/** Whether the library holds a show, an unfinished item or a track, of whatever length. */
export const hasTimeFitCandidates = async (database) => {
  const { hasCandidates } = await database.getFirst(
    `SELECT EXISTS (SELECT 1 FROM titles WHERE type = 'show' AND is_present)
       OR EXISTS (SELECT 1 FROM tracks WHERE is_present = 1)
       OR EXISTS (
         SELECT 1 FROM playback_states CROSS JOIN media_items ON media_items.id = item_id
         WHERE is_resumable = 1 AND is_finished = 0 AND NOT is_dismissed AND is_present
       ) AS hasCandidates`,
    [],
  );
  return Boolean(hasCandidates);
};
