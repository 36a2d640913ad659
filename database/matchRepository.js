export { METADATA_TABLES } from './shownMetadata';

const IS_UNFETCHED_EPISODE = `media_items.is_present AND episode IS NOT NULL
  AND media_items.metadata_fetched_at IS NULL`;

/**
 * Returns the ids of the titles that need anything from TMDB, manual matches first. Details are
 * stale if they were fetched before `staleBefore`, or not in `language`.
 */
export const listPendingTitleIds = async (database, { staleBefore, language }) => {
  const rows = await database.getAll(
    `SELECT id FROM titles WHERE is_present AND (
       (needs_lookup AND match_status <> 'manual') OR (match_id IS NOT NULL AND (
         needs_images OR coalesce(metadata_fetched_at, 0) < ? OR metadata_language IS NOT ?
         OR (match_type = 'show' AND EXISTS (
           SELECT 1 FROM media_items WHERE title_id = titles.id AND ${IS_UNFETCHED_EPISODE}
         ))
       ))
     ) ORDER BY match_status <> 'manual', sort_title`,
    [staleBefore, language],
  );
  return rows.map((row) => row.id);
};

/** Returns a title's match, and what its files say about it, or null for an unknown `titleId`. */
export const getMatchState = async (database, titleId) => {
  const row = await database.getFirst(
    `SELECT id, row_id AS rowId, type, parsed_country AS country,
       coalesce(local_metadata ->> 'title', parsed_title) AS title,
       coalesce(local_metadata ->> 'year', parsed_year) AS year,
       local_metadata ->> 'tmdbId' AS tmdbId, local_metadata ->> 'tmdbType' AS tmdbType,
       local_metadata ->> 'imdbId' AS imdbId, match_id AS matchId, match_type AS matchType,
       match_status = 'manual' AS isManual, needs_lookup AND match_status <> 'manual' AS needsLookup,
       metadata_fetched_at AS fetchedAt, metadata_language AS language,
       (SELECT name FROM media_items CROSS JOIN media_files ON item_id = media_items.id
        CROSS JOIN source_files ON source_files.id = file_id
        WHERE title_id = titles.id AND source_files.is_present LIMIT 1) AS fileName
     FROM titles WHERE id = ?`,
    [titleId],
  );
  return row && { ...row, isManual: Boolean(row.isManual), needsLookup: Boolean(row.needsLookup) };
};

/** An episode without a season is numbered from the show's start, which is TMDB's first season. */
export const listUnfetchedEpisodes = (database, titleId) =>
  database.getAll(
    `SELECT id AS itemId, coalesce(season, 1) AS season, episode FROM media_items
     WHERE title_id = ? AND ${IS_UNFETCHED_EPISODE}`,
    [titleId],
  );

/** Includes titles whose files have gone. */
export const listTitlesFetchedBefore = (database, time) =>
  database.getAll('SELECT id, row_id AS rowId FROM titles WHERE metadata_fetched_at < ?', [time]);

/** Queues another lookup for the titles of a source that TMDB had no result for. */
export const requeueUnmatchedTitles = (database, sourceId) =>
  database.writeStatement(
    [],
    `UPDATE titles SET needs_lookup = 1
     WHERE is_present AND match_id IS NULL AND match_status = 'unmatched' AND NOT needs_lookup
       AND EXISTS (
         SELECT 1 FROM media_items CROSS JOIN media_files ON item_id = media_items.id
         CROSS JOIN source_files ON source_files.id = file_id
         WHERE title_id = titles.id AND source_id = ?
       )`,
    [sourceId],
  );
