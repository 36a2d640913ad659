import { getAlbum, summarizeTracks } from '../../database/musicQueries';
import { listDirectoryTrackIds } from '../../database/trackRepository';
import { describeDirectory, formatArtist } from '../../utils/describeMusic';
import { loadTracks } from './loadTracks';
import { ORIGINAL_ALBUM } from './originalAlbum';

export const ORIGINAL_TRACK_LIST = {
  title: ORIGINAL_ALBUM.title,
  subtitle: ORIGINAL_ALBUM.artist,
  year: ORIGINAL_ALBUM.year,
  cover: ORIGINAL_ALBUM.cover,
  albumId: ORIGINAL_ALBUM.id,
  trackIds: ORIGINAL_ALBUM.tracks.map((track) => track.id),
  durationSec: ORIGINAL_ALBUM.tracks.reduce((total, track) => total + track.durationSec, 0),
  discCount: 1,
  isAlbum: true,
  isReachable: true,
};

const describeTracks = async (database, trackIds) => {
  const [firstTrack] = await loadTracks(database, trackIds.slice(0, 1));
  if (!firstTrack) {
    return null;
  }
  const { cover, albumId, isReachable, sourceLabel, sourceStatus } = firstTrack;
  const summary = await summarizeTracks(database, trackIds);
  return { ...summary, trackIds, cover, albumId, isReachable, sourceLabel, sourceStatus };
};

const loadAlbum = async (database, albumId) => {
  const album = await getAlbum(database, albumId);
  const tracks = album && (await describeTracks(database, album.trackIds));
  return (
    tracks && {
      ...tracks,
      title: album.title,
      subtitle: formatArtist(album.artist),
      year: album.year,
      isAlbum: true,
      isReachable: Boolean(album.isReachable),
    }
  );
};

const loadDirectory = async (database, { sourceId, directory }) => {
  const trackIds = await listDirectoryTrackIds(database, { sourceId, directory });
  const tracks = await describeTracks(database, trackIds);
  if (!tracks) {
    return null;
  }
  const { title, parentPath } = describeDirectory({ sourceLabel: tracks.sourceLabel, directory });
  return { ...tracks, title, subtitle: parentPath, isAlbum: false };
};

/** `listId` is `{ albumId }` or `{ sourceId, directory }`. Returns null if no track is left. */
export const loadTrackList = async (database, listId) => {
  if (listId.albumId === ORIGINAL_ALBUM.id) {
    return ORIGINAL_TRACK_LIST;
  }
  return listId.albumId ? loadAlbum(database, listId.albumId) : loadDirectory(database, listId);
};
