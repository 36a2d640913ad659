import {
  findTechnicalTagIndex,
  isAmbiguousTag,
  isTechnicalTag,
} from '../../utils/mediaPath/releaseTags';
import { splitMediaPath } from '../../utils/mediaPath/splitMediaPath';
import { tokenizeName } from '../../utils/mediaPath/tokenizeName';
import { EDITION_TAGS, SCENE_TAGS } from '../../utils/mediaPath/vocabulary';
import { parseMediaPath } from '../../utils/parseMediaPath';
import { getVideoStem } from '../../utils/parseSidecarName';
import { getComparableTitle, getSortTitle } from '../../utils/titleKeys';

const HEIGHT_PATTERN = /(?:^|\D)(\d{3,4})[pi](?![a-z])/i;
// "Film.2019.1080p.BluRay-GROUP" is a release name, but "Holiday 2019 4K beach" is not.
const MINIMUM_RELEASE_TAG_COUNT = 2;

const buildKey = (...parts) => parts.map((part) => part ?? '').join('|');

const getComparableStem = (name) => getComparableTitle(splitMediaPath(name).stem);

/** Returns the words of a file name that describe the film rather than the copy. */
const listDescriptiveWords = (name, year) => {
  const tokens = tokenizeName(getComparableStem(name));
  const firstTagIndex = findTechnicalTagIndex(tokens, 1);
  const isTag = ({ word }, index) =>
    index < firstTagIndex
      ? SCENE_TAGS.has(word)
      : isTechnicalTag(tokens, index) || isAmbiguousTag(word);
  const isReleaseName = year !== null && tokens.filter(isTag).length >= MINIMUM_RELEASE_TAG_COUNT;
  return tokens
    .filter(
      (token, index) =>
        EDITION_TAGS.has(token.word) ||
        !((isReleaseName && index >= firstTagIndex) || isTag(token, index)),
    )
    .map(({ word }) => word);
};

/** Returns the descriptive words beyond the title and year: "morning", "extended". */
const getDistinguishingWords = (name, comparableTitle, year) => {
  const knownWords = new Set([...comparableTitle.split(' '), String(year)]);
  return listDescriptiveWords(name, year)
    .filter((word) => !knownWords.has(word))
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

const getEpisodeIds = (file, { title, year, country, season, episode, lastEpisode, part }) => {
  const titleId = buildKey('show', getComparableTitle(title), year, country);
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
    stem: getVideoStem(file.name),
    heightPx: height ? Number(height) : null,
  };
};
