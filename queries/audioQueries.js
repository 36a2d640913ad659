import { keepPreviousData } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useIsScreenActive } from '../context/ScreenContext';
import { useServices } from '../context/ServicesContext';
import { TRACK_TABLES } from '../database/trackRepository';
import { loadTracks } from '../services/music/loadTracks';
import { listUpcomingEntries } from '../utils/playQueue';
import { useDatabaseQuery } from './useDatabaseQuery';

const INITIAL_POSITION = { positionSec: 0, durationSec: 0 };

/** Returns `select(state)` for the state of createAudioStores. */
export const usePlayback = (select) => useStore(useServices().audio.playbackStore, select);

/** The id of the loaded track, playing or paused. Null when a station or nothing is loaded. */
export const useCurrentTrackId = () =>
  usePlayback(({ track, station }) => (station ? null : (track?.id ?? null)));

/** Returns `{ positionSec, durationSec }` twice a second, so call it in a small component. */
export const useTrackPosition = () => {
  const isScreenActive = useIsScreenActive();
  return useStore(useServices().audio.positionStore, (position) =>
    isScreenActive ? position : INITIAL_POSITION,
  );
};

/** The data is at most `limit` of the entries after the current one, as `{ entryId, track }`. */
export const useUpcomingTracks = (limit) => {
  const queue = usePlayback((state) => state.queue);
  const entries = listUpcomingEntries(queue, limit);

  return useDatabaseQuery({
    key: ['upcomingTracks', entries],
    tables: TRACK_TABLES,
    load: async (database) => {
      const trackIds = entries.map(({ trackId }) => trackId);
      const tracks = await loadTracks(database, trackIds);
      const tracksById = new Map(tracks.map((track) => [track.id, track]));
      return entries
        .map(({ entryId, trackId }) => ({ entryId, track: tracksById.get(trackId) }))
        .filter(({ track }) => track);
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
};
