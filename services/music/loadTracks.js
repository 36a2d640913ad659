import { listAbsentTrackIds, listTracks } from '../../database/trackRepository';
import { formatArtist } from '../../utils/describeMusic';
import { ORIGINAL_ALBUM } from './originalAlbum';

export const ORIGINAL_TRACKS = ORIGINAL_ALBUM.tracks.map((track) => ({
  ...track,
  artist: ORIGINAL_ALBUM.artist,
  album: ORIGINAL_ALBUM.title,
  albumId: ORIGINAL_ALBUM.id,
  discNumber: null,
  cover: ORIGINAL_ALBUM.cover,
  location: null,
  isOriginal: true,
  isReachable: true,
  sourceLabel: null,
}));

/** Returns the tracks of `trackIds` that still exist, in that order, original ones included. */
export const loadTracks = async (database, trackIds) => {
  const libraryTracks = (await listTracks(database, trackIds)).map((track) => ({
    ...track,
    artist: formatArtist(track.artist),
    asset: null,
    isOriginal: false,
  }));
  const tracksById = new Map(
    ORIGINAL_TRACKS.concat(libraryTracks).map((track) => [track.id, track]),
  );
  return trackIds.map((trackId) => tracksById.get(trackId)).filter(Boolean);
};

/** Returns the set of `trackIds` that no longer exist, without loading the other tracks. */
export const findDeletedTrackIds = async (database, trackIds) => {
  const deletedIds = new Set(await listAbsentTrackIds(database, trackIds));
  ORIGINAL_TRACKS.forEach(({ id }) => deletedIds.delete(id));
  return deletedIds;
};
