import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext';
import { searchLibrary } from '../database/searchRepository';
import { loadTrackList } from '../services/music/loadTrackList';
import { ORIGINAL_TRACKS } from '../services/music/loadTracks';
import { ORIGINAL_ALBUM } from '../services/music/originalAlbum';
import { createSearchEntry } from '../utils/searchTerms';
import { useOriginalGames } from './gameQueries';
import { useDatabaseQuery } from './useDatabaseQuery';

const createBundledEntry = (kind, record) => ({
  kind,
  record,
  ...createSearchEntry(record.title, record.artist),
});

const listBundledEntries = (originalGames = []) => [
  ...originalGames.map((game) => createBundledEntry('game', game)),
  createBundledEntry('album', { ...ORIGINAL_ALBUM, isReachable: true }),
  ...ORIGINAL_TRACKS.map((track) => createBundledEntry('track', track)),
];

/** The data is `{ text, groups }`, and stays that of the previous text until the new one answers. */
export const useSearchResults = (text) => {
  const { searchIndexer } = useServices();
  const { data: originalGames, isPending } = useOriginalGames();
  const bundledEntries = useMemo(() => listBundledEntries(originalGames), [originalGames]);

  return useDatabaseQuery({
    key: ['search', text],
    // Following every write of tag reading or matching would move results under the focus, and
    // cancel a slow query again and again. Results follow drives, and refresh on returning here.
    tables: ['sources'],
    staleTime: 0,
    load: async (database) => {
      await searchIndexer.updateIndex();
      return { text, groups: await searchLibrary(database, text, bundledEntries) };
    },
    enabled: !isPending,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
};

/** Returns `playFromTrack(track)`, which plays `track` and then the rest of its album. */
export const usePlayFromTrack = () => {
  const { audio, database } = useServices();
  return useMutation({
    mutationFn: async ({ id, albumId }) => {
      const trackIds = (await loadTrackList(database, { albumId }))?.trackIds ?? [id];
      await audio.playTracks(trackIds, { startIndex: trackIds.indexOf(id) });
    },
  }).mutate;
};
