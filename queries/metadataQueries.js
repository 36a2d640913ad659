import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';
import { getMatchState, METADATA_TABLES } from '../database/matchRepository';
import { useDatabaseQuery } from './useDatabaseQuery';

const KEY_SUFFIX_QUERY_KEY = ['tmdbKeySuffix'];

/** The data is the last characters of the saved TMDB key, or null without a key. */
export const useKeySuffix = () => {
  const { keys } = useServices().media;
  return useQuery({ queryKey: KEY_SUFFIX_QUERY_KEY, queryFn: keys.getKeySuffix });
};

const useKeyMutation = (options) => {
  const queryClient = useQueryClient();
  return useMutation({
    onSuccess: () => queryClient.invalidateQueries({ queryKey: KEY_SUFFIX_QUERY_KEY }),
    ...options,
  });
};

/** Tests the key in `{ text }` or `{ file }`, or else the saved one, and saves it if it is valid. */
export const useKeyTest = () => {
  const { keys } = useServices().media;
  return useKeyMutation({
    mutationFn: ({ text, file }) => {
      if (file) {
        return keys.importKeyFile(file);
      }
      return text ? keys.saveKey(text) : keys.testSavedKey();
    },
    meta: { isErrorHandled: true },
  });
};

export const useClearKey = () =>
  useKeyMutation({ mutationFn: useServices().media.keys.clearKey }).mutate;

/** The number of titles that background matching has yet to update; 0 when it is idle. */
export const useRemainingMatchCount = () =>
  useStore(useServices().media.progressStore, (progress) => progress.remainingCount);

/** Unlike useRemainingMatchCount, renders its component only when matching starts or ends. */
export const useIsMatching = () =>
  useStore(useServices().media.progressStore, (progress) => progress.remainingCount > 0);

export const useMatchState = (titleId) =>
  useDatabaseQuery({
    key: ['matchState', titleId],
    tables: METADATA_TABLES,
    load: (database) => getMatchState(database, titleId),
    gcTime: 0,
  });

export const useTitleSearch = (text) => {
  const { media } = useServices();
  const { i18n } = useTranslation();
  return useQuery({
    queryKey: ['tmdbSearch', i18n.resolvedLanguage, text],
    queryFn: ({ signal }) => media.searchTitles(text, signal),
    staleTime: Infinity,
    gcTime: 0,
  });
};

/** The app file with the poster of a search result, once it has been downloaded. */
export const useCandidateThumbnail = ({ posterSource }) => {
  const { media } = useServices();
  return useQuery({
    queryKey: ['tmdbThumbnail', posterSource],
    queryFn: ({ signal }) => media.downloadThumbnail(posterSource, signal),
    enabled: posterSource !== null,
    staleTime: Infinity,
    gcTime: 0,
  }).data;
};

/** The mutation takes a search result, or null to clear the match. */
export const useManualMatch = (titleId) => {
  const { media } = useServices();
  return useMutation({
    mutationFn: (candidate) =>
      candidate ? media.setMatch(titleId, candidate) : media.clearMatch(titleId),
  });
};
