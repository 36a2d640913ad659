import { listInitials } from './listInitials';
import { HOME_ROW_LIMIT } from './mediaQueries';

/** The tables that reads of games depend on. */
export const GAME_TABLES = ['sources', 'source_files', 'games', 'save_states'];

const PRESENT_COPIES = `
  game_copies AS copy CROSS JOIN source_files AS file ON file.id = copy.file_id AND file.is_present
`;
const HAS_COPY = `EXISTS (SELECT 1 FROM ${PRESENT_COPIES} WHERE copy.game_id = games.id)`;
export const IS_GAME_PRESENT = `(games.original_game_id IS NOT NULL OR ${HAS_COPY})`;

export const BEST_COPY_ID = `(
  SELECT copy.file_id FROM ${PRESENT_COPIES}
  CROSS JOIN sources AS source ON source.id = file.source_id
  WHERE copy.game_id = games.id
  ORDER BY source.is_reachable DESC, json_array_length(copy.disc_files) DESC,
    copy.box_art_file_id IS NULL, copy.file_id
  LIMIT 1
)`;

// An original game's title and box art are not stored; queries/gameQueries.js adds them.
const toGame = (row) => ({
  ...row,
  isOriginal: row.originalGameId !== null,
  isReachable: row.originalGameId !== null || Boolean(row.isReachable),
});

// The joins run on the selected page only, not on every row that OFFSET skips.
const selectGames = async (database, { where, order = 'row_id', limit = '-1', parameters }) => {
  const rows = await database.getAll(
    `SELECT games.id, games.system, games.title, games.edition,
       games.original_game_id AS originalGameId, games.last_played_at AS lastPlayedAt,
       iif(sources.is_reachable AND box_art.is_present, box_art.location, NULL) AS boxArt,
       (SELECT thumb_path FROM save_states WHERE game_id = games.id AND thumb_path IS NOT NULL
        ORDER BY created_at DESC LIMIT 1) AS thumbnailPath,
       sources.is_reachable AS isReachable, sources.label AS sourceLabel,
       sources.id AS sourceId, sources.status AS sourceStatus
     FROM (SELECT * FROM games WHERE ${where} ORDER BY games.${order} LIMIT ${limit}) AS games
     LEFT JOIN game_copies ON game_copies.file_id = ${BEST_COPY_ID}
     LEFT JOIN source_files ON source_files.id = game_copies.file_id
     LEFT JOIN sources ON sources.id = source_files.source_id
     LEFT JOIN source_files AS box_art ON box_art.id = game_copies.box_art_file_id
     ORDER BY games.${order}`,
    parameters,
  );
  return rows.map(toGame);
};

/** Returns null for an unknown game, or one that has no file any more. `id` is not a file name. */
export const getGame = async (database, id) => {
  const [game] = await selectGames(database, {
    where: `id = ? AND ${IS_GAME_PRESENT}`,
    parameters: [id],
  });
  return game ?? null;
};

export const listGamesByIds = (database, ids) =>
  selectGames(database, {
    where: 'id IN (SELECT value FROM json_each(?))',
    parameters: [JSON.stringify(ids)],
  });

export const listOriginalGames = (database) =>
  selectGames(database, { where: 'system IS NULL', parameters: [] });

// A null `system` means every system.
const buildFilter = (system) => ({
  where: system ? `system = ? AND ${HAS_COPY}` : HAS_COPY,
  parameters: system ? [system] : [],
});

/** Returns a page of the user's own games in title order. */
export const listGames = (database, system, { offset, limit }) => {
  const { where, parameters } = buildFilter(system);
  return selectGames(database, {
    where,
    order: 'sort_title, games.id',
    limit: '? OFFSET ?',
    parameters: [...parameters, limit, offset],
  });
};

/** Returns each `{ initial, offset }` in the order of `listGames`. */
export const listGameInitials = (database, system) => {
  const { where, parameters } = buildFilter(system);
  return listInitials(database, { from: `games WHERE ${where}`, parameters });
};

export const listRecentGames = (database) =>
  selectGames(database, {
    where: `last_played_at IS NOT NULL AND ${IS_GAME_PRESENT}`,
    order: 'last_played_at DESC',
    limit: '?',
    parameters: [HOME_ROW_LIMIT],
  });

/** Returns `{ [system]: count }` for the systems that have a game. */
export const countGamesBySystem = async (database) => {
  const rows = await database.getAll(
    `SELECT system, count(*) AS gameCount FROM games WHERE ${HAS_COPY} GROUP BY system`,
  );
  return Object.fromEntries(rows.map((row) => [row.system, row.gameCount]));
};

export const recordGamePlayed = (database, id) =>
  database.writeStatement(['games'], 'UPDATE games SET last_played_at = ? WHERE id = ?', [
    Date.now(),
    id,
  ]);
