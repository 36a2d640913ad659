import { useFavouriteStationRows } from './useFavouriteStationRows';
import { useMediaRows } from './useMediaRows';
import { useRecentGamesRows } from './useRecentGamesRows';

/**
 * Returns Home's non-empty rows as one query result, so that focus starts on the row that ends up
 * first. Each area's hook returns `{ query, rows }`:
 *
 * - A row is `{ title, shape, entries, link }`, as in CardRow.
 * - An entry is `{ card, hero }`. `card` holds Card props. `hero` describes it at the top of Home:
 *   `{ artwork, title, details, getHighlight(nowMs), overview, action: { label, icon } }`.
 */
export const useHomeRows = (onOpenItemMenu) => {
  const areas = [useMediaRows(onOpenItemMenu), useRecentGamesRows(), useFavouriteStationRows()];

  const unfinishedArea = areas.find(({ query }) => query.data === undefined);
  if (unfinishedArea) {
    return unfinishedArea.query;
  }
  return { data: areas.flatMap(({ rows }) => rows).filter(({ entries }) => entries.length > 0) };
};
