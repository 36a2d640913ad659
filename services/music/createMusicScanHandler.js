import { markCoversPending } from '../../database/albumCoverRepository';
import { MUSIC_SCAN_TABLES, savePathTracks } from '../../database/musicScanRepository';
import { isHiddenName } from '../../utils/isIgnoredDirectory';
import { getSortTitle } from '../../utils/titleKeys';
import { getAudioMimeType } from './audioFormats';
import { describePathAlbum, describePathTrack } from './describeTrack';

const IMAGE_PATTERN = /\.(jpe?g|png|webp)$/i;

const getFileRole = ({ name }) => {
  if (isHiddenName(name)) {
    return null;
  }
  if (getAudioMimeType(name)) {
    return 'primary';
  }
  return IMAGE_PATTERN.test(name) ? 'companion' : null;
};

const writeBatch = async (transaction, files, { source }) => {
  const albumsByDirectory = new Map();
  const getAlbum = ({ directory }) => {
    if (!albumsByDirectory.has(directory)) {
      albumsByDirectory.set(directory, describePathAlbum(source, directory));
    }
    return albumsByDirectory.get(directory);
  };

  const trackFiles = files.filter((file) => file.role === 'primary');
  const tracks = trackFiles.map((file) => {
    const album = getAlbum(file);
    return {
      ...describePathTrack(album, file.name),
      fileId: file.id,
      albumId: album.id,
      listedArtist: album.artist,
      listedArtistKey: album.artistKey,
      sortName: getSortTitle(file.name),
    };
  });
  await savePathTracks(transaction, [...new Set(trackFiles.map(getAlbum))], tracks);

  const imageFiles = files.filter((file) => file.role === 'companion');
  if (imageFiles.length > 0) {
    await markCoversPending(
      transaction,
      imageFiles.map((file) => getAlbum(file).id),
    );
  }
};

/** Lists tracks from their paths alone, and reads no file. See docs/scanning.md. */
export const createMusicScanHandler = ({ onScanCompleted } = {}) => ({
  tables: MUSIC_SCAN_TABLES,
  getFileRole,
  writeBatch,
  onScanCompleted,
});
