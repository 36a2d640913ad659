import { useDatabaseQuery } from './useDatabaseQuery';

// A multiple of every column count, and more than two screens of cards.
const PAGE_SIZE = 60;
// A page that has scrolled out of view is dropped, so memory does not grow with the list.
const UNUSED_PAGE_LIFETIME_MS = 5000;

/**
 * Returns the row at `index` of a long list, or undefined while it loads. Cells on one page share
 * one call of `loadPage(database, { offset, limit })`.
 */
export const usePagedRow = ({ key, tables, loadPage, index }) => {
  const offset = index - (index % PAGE_SIZE);
  return useDatabaseQuery({
    key: [...key, offset],
    tables,
    load: (database) => loadPage(database, { offset, limit: PAGE_SIZE }),
    select: (rows) => rows[index - offset],
    gcTime: UNUSED_PAGE_LIFETIME_MS,
    throwOnError: true,
  }).data;
};
