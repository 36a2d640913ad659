import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';
import {
  countAlbums,
  countArtists,
  countDirectories,
  getArtistName,
  listAlbums,
  listArtistAlbums,
  listArtists,
  listDirectories,
} from '../database/musicQueries';
import {
  listArtistTrackIds,
  listReachableTrackIds,
  TRACK_TABLES,
} from '../database/trackRepository';
import { loadTrackList, ORIGINAL_TRACK_LIST } from '../services/music/loadTrackList';
import { loadTracks } from '../services/music/loadTracks';
import { hashText } from '../utils/hashText';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePagedRow } from './usePagedRow';

const CATEGORIES = {
  albums: { count: countAlbums, loadPage: listAlbums, tables: TRACK_TABLES },
  artists: { count: countArtists, loadPage: listArtists, tables: TRACK_TABLES },
  directories: {
    count: countDirectories,
    loadPage: listDirectories,
    tables: ['source_files', 'sources'],
  },
};

/** `category` is 'albums', 'artists' or 'directories'. */
export const useMusicCount = (category) => {
  const { count, tables } = CATEGORIES[category];
  return useDatabaseQuery({ key: ['musicCount', category], tables, load: count });
};

export const useMusicRowAtIndex = (category, index) => {
  const { loadPage, tables } = CATEGORIES[category];
  return usePagedRow({ key: ['musicPage', category], tables, loadPage, index });
};

/** The data is `{ name, albums, trackIds }`, or null when none of the artist's tracks is left. */
export const useArtist = (artistKey) =>
  useDatabaseQuery({
    key: ['artist', artistKey],
    tables: TRACK_TABLES,
    load: async (database) => {
      const [name, albums, trackIds] = await Promise.all(
        [getArtistName, listArtistAlbums, listArtistTrackIds].map((load) =>
          load(database, artistKey),
        ),
      );
      return albums.length > 0 ? { name, albums, trackIds } : null;
    },
  });

export const useTrackList = (listId) =>
  useDatabaseQuery({
    key: ['trackList', listId],
    tables: TRACK_TABLES,
    load: async (database) => {
      const trackList = await loadTrackList(database, listId);
      // Identifies the list's pages, without the cost of hashing every id in each row.
      return trackList && { ...trackList, pageKey: hashText(trackList.trackIds.join()) };
    },
  });

export const useTrackAtIndex = ({ pageKey, trackIds }, index) =>
  usePagedRow({
    key: ['trackPage', pageKey],
    tables: TRACK_TABLES,
    loadPage: (database, { offset, limit }) =>
      loadTracks(database, trackIds.slice(offset, offset + limit)),
    index,
  });

/** Shuffles every reachable track, or the original album when there is none. */
export const useShuffleAll = () => {
  const { audio, database } = useServices();
  return useMutation({
    mutationFn: async () => {
      const trackIds = await listReachableTrackIds(database);
      await audio.playTracks(trackIds.length > 0 ? trackIds : ORIGINAL_TRACK_LIST.trackIds, {
        isShuffled: true,
      });
    },
  }).mutate;
};

/** Returns `{ readCount, totalCount }` while tags are being read, and otherwise null. */
export const useTagProgress = () =>
  useStore(useServices().music.tagStore, (state) => state.progress);
