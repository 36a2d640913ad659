const DISC_SUFFIX_PATTERN =
  /(?:^|[ ([_-])(?:cd|dis[ck]|disque|диск)[ ._-]?(\d{1,2})(?: of \d+)?[)\]]?$/i;
const TITLED_DISC_PATTERN = /^(?:cd|dis[ck]) ?(\d{1,2}) ?[-(]/i;
const LEADING_YEAR_PATTERN = /^(?:[([]((?:19|20)\d\d)[)\]] (?:- )?|((?:19|20)\d\d) - )(?=.)/;
const TRAILING_YEAR_PATTERN = / [([]((?:19|20)\d\d)[)\]]$/;
// "07 Title", "07. Title", "07 - Title" and, with a disc, "2-07 Title".
const NUMBERED_NAME_PATTERN = /^(?:(\d{1,2})[-.](?=\d\d\b))?(\d{1,3})(?:[ .)-]+|$)/;
const NUMBER_PATTERN = /^\d{1,3}$/;
// Directories that hold a collection, and so name no artist.
const COLLECTION_NAME_PATTERN =
  /^((my )?music|musik|musique|m[uú]sica|музыка|audio|albums|media|mp3s?|flac|downloads?)$/i;
const NAME_SEPARATOR = ' - ';

const toNumber = (digits) => Number(digits) || null;

const restoreSpaces = (name) => (name.includes(' ') ? name : name.replaceAll('_', ' '));

/** Splits "Title (Disc 2)" into `{ name, discNumber }`. `name` is empty for "CD2". */
export const splitDiscSuffix = (text) => {
  const match = DISC_SUFFIX_PATTERN.exec(text);
  return match
    ? { name: text.slice(0, match.index).replace(/[ ,-]{1,3}$/, ''), discNumber: Number(match[1]) }
    : { name: text, discNumber: null };
};

const splitYear = (name) => {
  const match = LEADING_YEAR_PATTERN.exec(name) ?? TRAILING_YEAR_PATTERN.exec(name);
  return match
    ? { name: name.replace(match[0], ''), year: Number(match[1] ?? match[2]) }
    : { name, year: null };
};

/**
 * Reads "Artist/Album (1999)/CD2" or "Artist - Album" from `directoryNames`. `albumNames` is the
 * path without its disc part. `album` and `artist` are empty where the path names none.
 */
export const parseAlbumDirectory = (directoryNames) => {
  const lastName = directoryNames.at(-1) ?? '';
  const titledDisc = TITLED_DISC_PATTERN.exec(lastName);
  const disc = titledDisc
    ? { name: '', discNumber: Number(titledDisc[1]) }
    : splitDiscSuffix(lastName);
  const albumNames = [...directoryNames.slice(0, -1), disc.name].filter(Boolean);

  const { name, year } = splitYear(restoreSpaces(albumNames.at(-1) ?? ''));
  const parentName = restoreSpaces(albumNames.at(-2) ?? '');
  const parentArtist = COLLECTION_NAME_PATTERN.test(parentName) ? '' : parentName;
  const [firstPart, ...otherParts] = name.split(NAME_SEPARATOR);
  const hasArtistPrefix = otherParts.length > 0 && (!parentArtist || parentArtist === firstPart);
  return {
    albumNames,
    album: hasArtistPrefix ? otherParts.join(NAME_SEPARATOR) : name,
    artist: hasArtistPrefix ? firstPart : parentArtist,
    year,
    discNumber: disc.discNumber,
  };
};

/** Reads "2-07 Title.mp3", "07 - Artist - Title.mp3" or "Artist - Album - 07 - Title.mp3". */
export const parseTrackName = (fileName) => {
  const stem = restoreSpaces(fileName.slice(0, fileName.lastIndexOf('.')));
  const prefix = NUMBERED_NAME_PATTERN.exec(stem);
  const parts = stem.slice(prefix?.[0].length).split(NAME_SEPARATOR);
  const numberIndex = prefix
    ? -1
    : parts.slice(0, -1).findIndex((part) => NUMBER_PATTERN.test(part));
  const hasArtist = parts.length > 1;
  const titleIndex = Math.max(numberIndex + 1, hasArtist ? 1 : 0);
  return {
    title: parts.slice(titleIndex).join(NAME_SEPARATOR).trim() || stem,
    artist: hasArtist ? parts[0].trim() : '',
    discNumber: toNumber(prefix?.[1]),
    trackNumber: toNumber(prefix?.[2] ?? parts[numberIndex]),
  };
};
