import { keepPreviousData } from '@tanstack/react-query';

import {
  hasTimeFitCandidates,
  listFittingAlbums,
  listFittingEpisodes,
  listFittingFilms,
  TIME_FIT_TABLES,
} from '../database/timeFitRepository';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useHasTimeFitCandidates = () =>
  useDatabaseQuery({
    key: ['hasTimeFitCandidates'],
    tables: TIME_FIT_TABLES,
    load: hasTimeFitCandidates,
  }).data ?? false;

/** The data is `{ episodes, films, albums }`, each longest first, or null when nothing fits. */
export const useTimeFit = (availableSec) =>
  useDatabaseQuery({
    key: ['timeFit', availableSec],
    tables: TIME_FIT_TABLES,
    load: async (database) => {
      const lists = await Promise.all(
        [listFittingEpisodes, listFittingFilms, listFittingAlbums].map((list) =>
          list(database, availableSec),
        ),
      );
      const [episodes, films, albums] = lists;
      return lists.flat().length > 0 ? { episodes, films, albums } : null;
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
