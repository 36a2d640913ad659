import {
  dismissFromContinueWatching,
  listContinueWatching,
  listNextUp,
  MEDIA_TABLES,
  setWatched,
} from '../database/playbackRepository';
import { listRecentlyAdded } from '../database/titleRepository';
import { listWatchlist } from '../database/watchlistRepository';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

const HOME_WATCHLIST_LIMIT = 20;

/** The media rows of Home, in one result so that they appear together. */
export const useHomeMedia = () =>
  useDatabaseQuery({
    key: ['homeMedia'],
    tables: MEDIA_TABLES,
    load: async (database) => {
      const [continueWatching, nextUp, watchlist, recentlyAdded] = await Promise.all([
        listContinueWatching(database),
        listNextUp(database),
        listWatchlist(database, { limit: HOME_WATCHLIST_LIMIT }),
        listRecentlyAdded(database),
      ]);
      return { continueWatching, nextUp, watchlist, recentlyAdded };
    },
  });

export const useSetWatched = () =>
  useDatabaseMutation((database, { items, isWatched }) =>
    setWatched(
      database,
      items.map(({ id }) => id),
      isWatched,
    ),
  );

export const useDismissItem = () => useDatabaseMutation(dismissFromContinueWatching);
