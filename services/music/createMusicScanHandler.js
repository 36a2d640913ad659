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

const describeListedTrack = (album, fileName) => ({
  ...describePathTrack(album, fileName),
  albumId: album.id,
  listedArtist: album.artist,
  listedArtistKey: album.artistKey,
  sortName: getSortTitle(fileName),
});

/** Gives each file the `album` of its directory, and each audio file its `track`. */
const prepareBatch = async (files, { source }) => {
  const directories = [...new Set(files.map((file) => file.directory))];
  const albumsByDirectory = new Map(
    directories.map((directory) => [directory, describePathAlbum(source, directory)]),
  );
  return files.map((file) => {
    const album = albumsByDirectory.get(file.directory);
    return {
      ...file,
      album,
      track: file.role === 'primary' && describeListedTrack(album, file.name),
    };
  });
};

const writeBatch = async (transaction, files) => {
  const trackFiles = files.filter((file) => file.track);
  await savePathTracks(
    transaction,
    [...new Set(trackFiles.map((file) => file.album))],
    trackFiles.map(({ id, track }) => ({ ...track, fileId: id })),
  );

  const imageFiles = files.filter((file) => !file.track);
  if (imageFiles.length > 0) {
    await markCoversPending(
      transaction,
      imageFiles.map((file) => file.album.id),
    );
  }
};

/** Lists tracks from their paths alone, and reads no file. See docs/scanning.md. */
export const createMusicScanHandler = ({ onScanCompleted } = {}) => ({
  tables: MUSIC_SCAN_TABLES,
  getFileRole,
  prepareBatch,
  writeBatch,
  onScanCompleted,
});
