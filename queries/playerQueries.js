import { getItem, getNextEpisode } from '../database/mediaItemRepository';
import { listSubtitleCandidates } from '../database/subtitleRepository';
import { findSidecarTracks } from '../services/playback/findSidecarTracks';
import { useDatabaseQuery } from './useDatabaseQuery';

const loadPlayable = async (database, itemId) => {
  const item = await getItem(database, itemId);
  if (!item) {
    return null;
  }
  const nameIndex = item.relativePath.lastIndexOf('/') + 1;
  const directory = item.relativePath.slice(0, nameIndex);
  const name = item.relativePath.slice(nameIndex);
  const [nextEpisode, files] = await Promise.all([
    item.kind === 'episode' ? getNextEpisode(database, itemId) : null,
    listSubtitleCandidates(database, { sourceId: item.sourceId, directory, name }),
  ]);
  return {
    item,
    nextEpisode: nextEpisode?.isReachable ? nextEpisode : null,
    sidecarTracks: findSidecarTracks(name, files),
  };
};

/**
 * The data is `{ item, nextEpisode, sidecarTracks }`, or null when the item has no file. It follows
 * no table, so that neither a saved position nor a scan disturbs the player.
 */
export const usePlayable = (itemId) =>
  useDatabaseQuery({
    key: ['playable', itemId],
    tables: [],
    load: (database) => loadPlayable(database, itemId),
    gcTime: 0,
  });
