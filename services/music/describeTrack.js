import { parseAlbumDirectory, parseTrackName, splitDiscSuffix } from '../../utils/parseTrackPath';
import { getComparableTitle, getSortTitle } from '../../utils/titleKeys';
import { getSourceDirectoryNames } from '../sources/sourcePaths';

/** Returns the album that the path of `directory` in `source` suggests. */
export const describePathAlbum = (source, directory) => {
  const names = [...getSourceDirectoryNames(source), ...directory.split('/').filter(Boolean)];
  const { albumNames, album, artist, year, discNumber } = parseAlbumDirectory(names);
  const title = album || source.label;
  return {
    id: [source.id, ...albumNames].join('/'),
    title,
    sortTitle: getSortTitle(title),
    artist,
    artistKey: getSortTitle(artist),
    year,
    discNumber,
  };
};

export const describePathTrack = (pathAlbum, fileName) => {
  const { title, artist, discNumber, trackNumber } = parseTrackName(fileName);
  return {
    title,
    artist: artist || pathAlbum.artist,
    discNumber: pathAlbum.discNumber ?? discNumber,
    trackNumber,
  };
};

/** Combines `tags` from readTags with what the path suggests for each one that is missing. */
export const describeTaggedTrack = ({ source, directory, name }, tags) => {
  const pathAlbum = describePathAlbum(source, directory);
  const pathTrack = describePathTrack(pathAlbum, name);
  const taggedAlbum = splitDiscSuffix(tags.album ?? '');
  const albumTitle = taggedAlbum.name || pathAlbum.title;
  return {
    title: tags.title ?? pathTrack.title,
    artist: tags.artist ?? tags.albumArtist ?? pathTrack.artist,
    albumTitle,
    albumKey: getComparableTitle(albumTitle),
    albumArtist: tags.albumArtist ?? null,
    year: tags.year ?? pathAlbum.year,
    // Discs that were ripped one by one are often all tagged as the first.
    discNumber:
      pathAlbum.discNumber ?? taggedAlbum.discNumber ?? tags.discNumber ?? pathTrack.discNumber,
    trackNumber: tags.trackNumber ?? pathTrack.trackNumber,
    durationSec: tags.durationSec ?? null,
  };
};
