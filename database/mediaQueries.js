/** The tables that reads of films, shows, positions and the watchlist depend on. */
export const MEDIA_TABLES = [
  'sources',
  'source_files',
  'titles',
  'media_items',
  'playback_states',
  'watchlist_entries',
];

/** The most cards in one row of Home. */
export const HOME_ROW_LIMIT = 20;

export const PLAY_ORDER =
  'media_items.season_order, media_items.episode, media_items.part, media_items.id';

// A film's one item has the film's id, which saves a lookup for each film of a filtered library.
export const HAS_UNWATCHED_ITEM = `iif(titles.type = 'film',
  NOT EXISTS (SELECT 1 FROM playback_states WHERE item_id = titles.id AND is_finished),
  EXISTS (
    SELECT 1 FROM media_items AS item LEFT JOIN playback_states AS state ON state.item_id = item.id
    WHERE item.title_id = titles.id AND item.is_present AND state.is_finished IS NOT 1
  )
)`;

// The suffix tells apart the parts of a split film, and a show from its remake in another country.
const DISPLAY_TITLE = `titles.title ||
  coalesce(' (' || coalesce(titles.part, titles.parsed_country) || ')', '')`;

/** Joins `source_files` and `sources` to the best present file among the items that match. */
const joinBestFile = (itemCondition) => `
  CROSS JOIN source_files ON source_files.id = (
    SELECT file.id FROM media_items AS item
    CROSS JOIN media_files ON media_files.item_id = item.id
    CROSS JOIN source_files AS file ON file.id = media_files.file_id
    CROSS JOIN sources AS source ON source.id = file.source_id
    WHERE ${itemCondition} AND file.is_present
    ORDER BY source.is_reachable DESC, media_files.height_px DESC, file.size_bytes DESC, file.id DESC
    LIMIT 1
  )
  CROSS JOIN sources ON sources.id = source_files.source_id
`;

const SHARED_COLUMNS = `
  ${DISPLAY_TITLE} AS title, titles.year, titles.genres,
  titles.poster_path AS posterPath, titles.backdrop_path AS backdropPath,
  coalesce(playback_states.position_sec, 0) AS positionSec,
  sources.is_reachable AS isReachable, sources.label AS sourceLabel, sources.status AS sourceStatus
`;

const toMediaRecord = (row) => ({
  ...row,
  genres: JSON.parse(row.genres),
  isWatched: Boolean(row.isWatched),
  isReachable: Boolean(row.isReachable),
});

/**
 * Returns the summaries of the present titles that `clauses` (WHERE, ORDER BY, LIMIT) select.
 * `from` must name `titles`. CROSS JOIN keeps its tables as SQLite's outer loops.
 */
export const selectTitles = async (database, { from = 'titles', clauses, parameters }) => {
  const rows = await database.getAll(
    `SELECT titles.id, titles.type, titles.overview, titles.match_status AS matchStatus,
       coalesce(playback_states.duration_sec, titles.runtime_sec) AS durationSec,
       NOT ${HAS_UNWATCHED_ITEM} AS isWatched, ${SHARED_COLUMNS}
     FROM ${from} ${joinBestFile('item.title_id = titles.id')}
     LEFT JOIN playback_states ON playback_states.item_id = titles.id
     ${clauses}`,
    parameters,
  );
  return rows.map(toMediaRecord);
};

/** Like `selectTitles`, for films and episodes. `from` must name `media_items`. */
export const selectItems = async (database, { from = 'media_items', clauses, parameters }) => {
  const rows = await database.getAll(
    `SELECT media_items.id, iif(titles.type = 'film', 'film', 'episode') AS kind,
       titles.id AS titleId,
       coalesce(nullif(media_items.overview, ''), iif(titles.type = 'film', titles.overview, ''))
         AS overview,
       media_items.episode_title AS episodeTitle, media_items.season, media_items.episode,
       media_items.last_episode AS lastEpisode, media_items.still_path AS stillPath,
       source_files.location, source_files.relative_path AS relativePath, sources.id AS sourceId,
       coalesce(playback_states.duration_sec, media_items.runtime_sec, titles.runtime_sec)
         AS durationSec,
       playback_states.is_finished AS isWatched, playback_states.updated_at AS playedAt,
       ${SHARED_COLUMNS}
     FROM ${from} CROSS JOIN titles ON titles.id = media_items.title_id
     ${joinBestFile('item.id = media_items.id')}
     LEFT JOIN playback_states ON playback_states.item_id = media_items.id
     ${clauses}`,
    parameters,
  );
  return rows.map(toMediaRecord);
};

/**
 * A subquery for the id of the first episode after the `media_items` row aliased `previous` that
 * meets `condition`, in which the episode is `later`. A finale does not lead into the specials.
 */
export const buildNextEpisodeQuery = (condition = 'true') => `
  SELECT later.id FROM media_items AS later
  WHERE later.title_id = previous.title_id AND later.is_present AND ${condition}
    AND (later.season_order, later.episode, later.part) >
      (previous.season_order, coalesce(previous.last_episode, previous.episode), previous.part)
    AND (later.season IS 0) = (previous.season IS 0)
  ORDER BY later.season_order, later.episode, later.part LIMIT 1
`;
