import { ORIGINAL_ALBUM } from '../music/originalAlbum';

// The original album only. services/music/loadTracks and database/trackRepository replace this file.

export const TRACK_TABLES = [];

export const saveTrackDuration = async () => {};

export const loadTracks = async (_database, trackIds) =>
  trackIds
    .map((trackId) => ORIGINAL_ALBUM.tracks.find(({ id }) => id === trackId))
    .filter(Boolean)
    .map((track) => ({
      ...track,
      artist: ORIGINAL_ALBUM.artist,
      album: ORIGINAL_ALBUM.title,
      albumId: ORIGINAL_ALBUM.id,
      cover: ORIGINAL_ALBUM.cover,
      isOriginal: true,
      isReachable: true,
    }));
