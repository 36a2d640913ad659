import { groupBy } from '../../utils/groupBy';
import { getComparableTitle, getSortTitle } from '../../utils/titleKeys';

const GUEST_PATTERN = / [([]?(feat\.?|ft\.|featuring) .*/i;
const VARIOUS_ARTISTS_PATTERN = /^(various( artists)?|va|v\.a\.?)$/i;
// A few guest tracks do not make an album a compilation.
const MINIMUM_MAIN_ARTIST_SHARE = 0.75;

/** More tracks with one title in one directory are a collection, such as 5,000 untagged files. */
export const MAXIMUM_ALBUM_TRACK_COUNT = 200;

const findLargestGroup = (groups) =>
  groups.reduce((largest, group) => (group.length > largest.length ? group : largest), []);

const getMainArtist = (track) => track.artist.replace(GUEST_PATTERN, '');

const groupByArtist = (tracks) =>
  groupBy(tracks, (track) => getSortTitle(track.albumArtist ?? getMainArtist(track)));

/** Albums that only share a title each have their own first track, their own second, and so on. */
const areSeparateAlbums = (tracks) => {
  const numberedTracks = tracks.filter((track) => track.trackNumber !== null);
  const positions = groupBy(numberedTracks, (track) => track.playOrder);
  return (
    groupByArtist(tracks.filter((track) => track.albumArtist)).length > 1 ||
    groupByArtist(tracks).length <= findLargestGroup(positions).length
  );
};

/** Returns null when no artist has most of the tracks. */
const findMainArtist = (tracks) => {
  const creditedTracks = tracks.filter((track) => track.artist);
  if (creditedTracks.length === 0) {
    return '';
  }
  const group = findLargestGroup(groupByArtist(creditedTracks));
  const isMain = group.length >= creditedTracks.length * MINIMUM_MAIN_ARTIST_SHARE;
  return isMain ? getMainArtist(group[0]) : null;
};

const describeAlbum = (tracks, { isSplit = false, isCollection = false }) => {
  const [{ directoryId, albumKey, albumTitle }] = tracks;
  const taggedArtist = tracks.find((track) => track.albumArtist)?.albumArtist;
  const namedArtist = taggedArtist ?? findMainArtist(tracks);
  const artist = VARIOUS_ARTISTS_PATTERN.test(namedArtist ?? '') ? null : namedArtist;
  // An album-artist tag identifies an album wherever its files are.
  const idParts = taggedArtist
    ? [getComparableTitle(taggedArtist), albumKey]
    : [directoryId, albumKey, isSplit ? getSortTitle(namedArtist) : ''];
  const sharedArtist = isCollection && !taggedArtist ? null : artist;
  return {
    id: JSON.stringify(idParts),
    title: albumTitle,
    sortTitle: getSortTitle(albumTitle),
    artist,
    year: tracks.reduce((year, track) => Math.max(year, track.year ?? 0), 0) || null,
    tracks: tracks.map((track) => {
      const listedArtist = sharedArtist ?? getMainArtist(track);
      return { fileId: track.fileId, listedArtist, listedArtistKey: getSortTitle(listedArtist) };
    }),
  };
};

/** Each track's album and artist follow from its own tags, so any part of a collection will do. */
const describeCollection = (tracks) =>
  groupBy(tracks, (track) => getComparableTitle(track.albumArtist ?? '')).map((part) =>
    describeAlbum(part, { isCollection: true }),
  );

const describeAlbums = (tracks) => {
  const parts = areSeparateAlbums(tracks) ? groupByArtist(tracks) : [tracks];
  return parts.map((part) => describeAlbum(part, { isSplit: parts.length > 1 }));
};

/** Returns the albums that `tracks` form, each with its `tracks`. See docs/music.md. */
export const groupAlbums = (tracks) =>
  groupBy(tracks, (track) => `${track.directoryId}\n${track.albumKey}`).flatMap((group) =>
    group.length > MAXIMUM_ALBUM_TRACK_COUNT ? describeCollection(group) : describeAlbums(group),
  );
