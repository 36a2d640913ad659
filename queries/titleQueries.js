import { listTitleItems } from '../database/mediaItemRepository';
import {
  countTitles,
  getTitle,
  listGenres,
  listTitleInitials,
  listTitles,
  MEDIA_TABLES,
} from '../database/titleRepository';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePagedRow } from './usePagedRow';

// `libraryQuery` is { category, sort, genre, isUnwatchedOnly }.

/** The key leaves out `sort`, so that another order neither counts again nor loses the count. */
export const useTitleCount = ({ category, genre = null, isUnwatchedOnly = false }) =>
  useDatabaseQuery({
    key: ['titleCount', category, genre, isUnwatchedOnly],
    tables: MEDIA_TABLES,
    load: (database) => countTitles(database, { category, genre, isUnwatchedOnly }),
  });

export const useTitleAtIndex = (libraryQuery, index) =>
  usePagedRow({
    key: ['titles', libraryQuery],
    tables: MEDIA_TABLES,
    loadPage: (database, page) => listTitles(database, libraryQuery, page),
    index,
  });

export const useTitleInitials = (libraryQuery) =>
  useDatabaseQuery({
    key: ['titleInitials', libraryQuery],
    tables: MEDIA_TABLES,
    load: (database) => listTitleInitials(database, libraryQuery),
    gcTime: 0,
  });

export const useGenres = (category) =>
  useDatabaseQuery({
    key: ['genres', category],
    tables: MEDIA_TABLES,
    load: (database) => listGenres(database, category),
  });

/** The data is `{ title, items }`, or null when the title has no file any more. */
export const useTitleWithItems = (titleId) =>
  useDatabaseQuery({
    key: ['titleWithItems', titleId],
    tables: MEDIA_TABLES,
    load: async (database) => {
      const [title, items] = await Promise.all([
        getTitle(database, titleId),
        listTitleItems(database, titleId),
      ]);
      return title && items.length > 0 ? { title, items } : null;
    },
    gcTime: 0,
  });
