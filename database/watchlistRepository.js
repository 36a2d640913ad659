import { selectTitles } from './mediaQueries';

const ENTRIES_WITH_TITLES =
  'watchlist_entries CROSS JOIN titles ON titles.id = watchlist_entries.title_id';

// SQLite reads a negative LIMIT as no limit.
const NO_LIMIT = -1;

export const listWatchlist = (database, { limit = NO_LIMIT } = {}) =>
  selectTitles(database, {
    from: ENTRIES_WITH_TITLES,
    clauses: 'ORDER BY watchlist_entries.sort_order LIMIT ?',
    parameters: [limit],
  });

/** A new entry goes to the end. An existing entry keeps its index. */
export const setInWatchlist = (database, titleId, isInWatchlist) =>
  isInWatchlist
    ? database.writeStatement(
        ['watchlist_entries'],
        `INSERT INTO watchlist_entries (title_id, sort_order, added_at)
         VALUES (?, coalesce((SELECT max(sort_order) FROM watchlist_entries) + 1, 0), ?)
         ON CONFLICT DO NOTHING`,
        [titleId, Date.now()],
      )
    : database.writeStatement(
        ['watchlist_entries'],
        'DELETE FROM watchlist_entries WHERE title_id = ?',
        [titleId],
      );

/** `toIndex` counts the entries that `listWatchlist` returns, and is clamped to that list. */
export const moveWatchlistEntry = (database, titleId, toIndex) =>
  database.write(['watchlist_entries'], async (transaction) => {
    const entries = await transaction.getAll(
      `SELECT title_id AS titleId, sort_order AS sortOrder FROM ${ENTRIES_WITH_TITLES}
       WHERE titles.is_present ORDER BY sort_order`,
    );
    const titleIds = entries.map((entry) => entry.titleId).filter((id) => id !== titleId);
    if (titleIds.length === entries.length) {
      return;
    }
    titleIds.splice(Math.max(0, toIndex), 0, titleId);
    // Reusing the visible entries' values leaves each hidden entry where it was.
    const assignments = titleIds.map((id, index) => [id, entries[index].sortOrder]);
    await transaction.run(
      `UPDATE watchlist_entries SET sort_order = value ->> 1
       FROM json_each(?) WHERE title_id = value ->> 0`,
      [JSON.stringify(assignments)],
    );
  });
