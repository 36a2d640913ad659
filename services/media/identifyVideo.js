import { parseMediaPath } from '../../utils/parseMediaPath';
import { getComparableTitle, getSortTitle } from '../../utils/titleKeys';

const HEIGHT_PATTERN = /(?:^|\D)(\d{3,4})[pi](?![a-z])/i;
// What follows the first of these words describes the copy, not the film.
const COPY_TAG_PATTERN =
  /\b(\d{3,4}[pi]|4k|uhd|hd|sd|hdr|blu ?ray|web|(web|bd|br|dvd|hd)rip|dvd|hdtv|remux|[xh] ?26[45]|hevc|xvid|divx|proper|repack|multi|imdb(id)?|tmdb(id)?|(cd|dvd|disc|disk|part|pt) ?\d+)\b/;

const buildKey = (...parts) => parts.map((part) => part ?? '').join('|');

const getComparableStem = (name) => getComparableTitle(name.slice(0, name.lastIndexOf('.')));

/** Returns the words of a file name beyond its title and year: "morning", "extended". */
const getDistinguishingWords = (name, comparableTitle, year) => {
  const stem = getComparableStem(name);
  const knownWords = new Set([...comparableTitle.split(' '), String(year)]);
  const rest = stem.startsWith(comparableTitle) ? stem.slice(comparableTitle.length) : stem;
  return rest
    .split(COPY_TAG_PATTERN, 1)[0]
    .split(' ')
    .filter((word) => word !== '' && !knownWords.has(word))
    .join(' ');
};

/** Returns the id of a film that is the same film only as other copies in its own directory. */
export const getLocalFilmId = (filmId, sourceId, directory) =>
  buildKey(filmId, sourceId, directory);

const getFilmIds = (file, parsed, sourceId) => {
  const comparableTitle = getComparableTitle(parsed.title);
  const words = getDistinguishingWords(file.name, comparableTitle, parsed.year);
  const filmId = buildKey('film', comparableTitle, parsed.year, words, parsed.part);
  // Without a year, a title such as "clip" does not identify a film.
  const id = parsed.year === null ? getLocalFilmId(filmId, sourceId, file.directory) : filmId;
  return { type: 'film', titleId: id, itemId: id };
};

const getEpisodeIds = (file, { title, year, season, episode, lastEpisode, part }) => {
  const titleId = buildKey('show', getComparableTitle(title), year);
  const episodeKey = episode ?? getComparableStem(file.name);
  return {
    type: 'show',
    titleId,
    itemId: buildKey(titleId, season, episodeKey, lastEpisode, part),
  };
};

/**
 * Describes the film or episode in `file`. Copies of one film or episode get the same `itemId`.
 * `pathPrefix` names the directories above `file.relativePath`, and is empty or ends in a slash.
 */
export const identifyVideo = (file, { sourceId, pathPrefix, currentYear }) => {
  const parsed = parseMediaPath(pathPrefix + file.relativePath, currentYear);
  const height = HEIGHT_PATTERN.exec(file.name)?.[1];
  return {
    ...parsed,
    ...(parsed.kind === 'episode'
      ? getEpisodeIds(file, parsed)
      : getFilmIds(file, parsed, sourceId)),
    sortTitle: getSortTitle(parsed.title),
    heightPx: height ? Number(height) : null,
  };
};
