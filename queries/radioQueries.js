import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import {
  addFavouriteStation,
  listFavouriteStations,
  removeFavouriteStation,
  STATION_TABLES,
} from '../database/stationRepository';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

// The directory changes slowly, and it is run by volunteers.
const DIRECTORY_STALE_TIME_MS = 60 * 60_000;

const useDirectory = () => useServices().audio.stationDirectory;

// Votes can change between two requests, so that a station is on both pages.
const joinPages = ({ pages }) => [
  ...new Map(
    pages.flatMap(({ stations }) => stations).map((station) => [station.uuid, station]),
  ).values(),
];

export const useRadioGenres = (isEnabled) =>
  useQuery({
    queryKey: ['radioGenres'],
    queryFn: useDirectory().listGenres,
    staleTime: DIRECTORY_STALE_TIME_MS,
    enabled: isEnabled,
  });

export const useRadioCountries = () =>
  useQuery({
    queryKey: ['radioCountries'],
    queryFn: useDirectory().listCountries,
    staleTime: DIRECTORY_STALE_TIME_MS,
  });

/** `filter` is `{ tag, name, countryCode }`, each optional. The data is all the loaded stations. */
export const useStations = (filter, isEnabled) => {
  const directory = useDirectory();
  return useInfiniteQuery({
    queryKey: ['stations', filter],
    queryFn: ({ pageParam }) => directory.listStations({ ...filter, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: joinPages,
    staleTime: DIRECTORY_STALE_TIME_MS,
    enabled: isEnabled,
  });
};

export const useFavouriteStations = () =>
  useDatabaseQuery({
    key: ['favouriteStations'],
    tables: STATION_TABLES,
    load: listFavouriteStations,
  });

export const useSetFavouriteStation = () =>
  useDatabaseMutation((database, { station, isFavourite }) =>
    isFavourite
      ? addFavouriteStation(database, station)
      : removeFavouriteStation(database, station.uuid),
  );
