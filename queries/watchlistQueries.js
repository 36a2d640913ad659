import { MEDIA_TABLES } from '../database/titleRepository';
import { listWatchlist, moveWatchlistEntry, setInWatchlist } from '../database/watchlistRepository';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useWatchlist = () =>
  useDatabaseQuery({
    key: ['watchlist'],
    tables: MEDIA_TABLES,
    load: (database) => listWatchlist(database),
    gcTime: 0,
  });

export const useSetInWatchlist = () =>
  useDatabaseMutation((database, { titleId, isInWatchlist }) =>
    setInWatchlist(database, titleId, isInWatchlist),
  );

export const useMoveWatchlistEntry = () =>
  useDatabaseMutation((database, { titleId, toIndex }) =>
    moveWatchlistEntry(database, titleId, toIndex),
  );
