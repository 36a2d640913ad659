import { isSameTitle } from './compareTitles';
import { findExplicitMarker } from './explicitMarkers';
import { findSeasonLabel } from './labelledNumbers';
import { findTechnicalTagIndex, isTechnicalTag } from './releaseTags';
import { followsDash, tokenizeName } from './tokenizeName';
import { ARTICLES } from './vocabulary';
import { findYearIndex } from './years';

// These rules ask only whether a number looks like a year, so they need no clock.
export const LATEST_YEAR = 2099;
// A sample or trailer runs for a minute or two, and is rarely larger than this.
const MAXIMUM_PREVIEW_BYTES = 200 * 1024 * 1024;

const PREVIEW_WORDS = [
  'sample',
  'trailer',
  'teaser',
  'featurette',
  'behindthescenes',
  'deletedscene',
  'deletedscenes',
];
// Plex and Jellyfin read these after a hyphen. They are also ordinary words.
const EXTRA_SUFFIXES = ['clip', 'deleted', 'extra', 'interview', 'other', 'scene', 'short'];
const EXTRA_PHRASES = [
  'behind the scenes',
  'deleted scenes',
  'deleted scene',
  'making of',
  'bloopers',
];
const KEYWORDS = [...PREVIEW_WORDS, ...EXTRA_SUFFIXES, 'making', 'bloopers'];

const EXTRAS_DIRECTORY_NAMES = new Set([
  'behind the scenes',
  'bonus features',
  'deleted scenes',
  'extras',
  'featurettes',
  'sample',
  'samples',
  'special features',
  'trailer',
  'trailers',
]);
// At the top of a library these are the user's own categories, such as short films.
const AMBIGUOUS_DIRECTORY_NAMES = new Set([
  'bonus',
  'clips',
  'extra',
  'interviews',
  'other',
  'scenes',
  'shorts',
]);

const hasYear = (tokens, startIndex, endIndex) =>
  findYearIndex(tokens, startIndex, endIndex, LATEST_YEAR) !== -1;

const isTitleDirectory = (name = '') => {
  const tokens = tokenizeName(name);
  return (
    tokens.some(({ bracket }, index) => bracket !== null && hasYear(tokens, index, index + 1)) ||
    findTechnicalTagIndex(tokens, 1) < tokens.length ||
    findSeasonLabel(tokens) !== null
  );
};

/**
 * Returns true if one of `directoryNames` holds extras. `getShowTitle` returns the title of the
 * file's show or null, because the directory of a show called "Extras" holds episodes.
 */
export const isInExtrasDirectory = (directoryNames, getShowTitle) =>
  directoryNames.some((name, index) => {
    const lowerCaseName = name.toLowerCase();
    if (EXTRAS_DIRECTORY_NAMES.has(lowerCaseName)) {
      return (
        isTitleDirectory(directoryNames[index - 1]) || !isSameTitle(getShowTitle() ?? '', name)
      );
    }
    return (
      AMBIGUOUS_DIRECTORY_NAMES.has(lowerCaseName) && isTitleDirectory(directoryNames[index - 1])
    );
  });

// "Making It-interview", but not "the-big-short" or the release group of "x264-scene".
const hasExtraSuffix = (tokens) => {
  const last = tokens[tokens.length - 1];
  return (
    last.separator.endsWith('-') &&
    EXTRA_SUFFIXES.includes(last.text) &&
    tokens.slice(1, -1).some(({ separator }) => separator !== '-') &&
    findTechnicalTagIndex(tokens, 1) === tokens.length &&
    findExplicitMarker(tokens, LATEST_YEAR) === null
  );
};

// "Film (2019) - Behind the Scenes"
const hasExtraPhrase = (tokens) => {
  const yearIndex = findYearIndex(tokens, 1, tokens.length, LATEST_YEAR);
  const words = tokens.slice(yearIndex + 1, findTechnicalTagIndex(tokens, yearIndex + 1));
  return yearIndex !== -1 && EXTRA_PHRASES.includes(words.map(({ word }) => word).join(' '));
};

const isPreviewWord = ({ word }) => PREVIEW_WORDS.includes(word.replace(/\d$/, ''));

const isPreviewAt = (tokens, index, sizeBytes) => {
  const token = tokens[index];
  const next = tokens[index + 1];
  const isSmall = sizeBytes !== null && sizeBytes <= MAXIMUM_PREVIEW_BYTES;
  const isLarge = sizeBytes !== null && !isSmall;
  const endsPhrase =
    next === undefined ||
    next.bracket !== null ||
    next.number !== null ||
    isTechnicalTag(tokens, index + 1);
  const marker = findExplicitMarker(tokens, LATEST_YEAR);

  if (findTechnicalTagIndex(tokens, 1) < index) {
    // "Film.720p-sample" is one whatever its size, but a "SAMPLE.FiX" release is the film.
    return next === undefined || !isLarge;
  }
  if (index === 0 && next?.separator === '-' && token.word === 'sample') {
    return !isLarge;
  }
  if (!endsPhrase || hasYear(tokens, index + 1, tokens.length) || marker?.start > token.start) {
    // The word is inside a title: "Trailer Park Boys", "The Sample (2019)".
    return false;
  }
  if (index === 0) {
    return true;
  }
  if (ARTICLES.has(tokens[index - 1].word)) {
    return false;
  }
  if (token.separator.endsWith('-') || token.bracket !== null) {
    return marker === null || !isLarge;
  }
  if (marker !== null) {
    // After other words it ends an episode title: "S01E02 - Free Sample".
    return marker.endIndex === index && (followsDash(token) ? isSmall : !isLarge);
  }
  const isSetApart = followsDash(token) || tokens[index - 1].word === 'official';
  return hasYear(tokens, 1, index) || isSmall || (isSetApart && !isLarge);
};

/** Returns true if the file name `stem` marks a sample, trailer or extra. `sizeBytes` may be null. */
export const isExtraName = (stem, sizeBytes) => {
  // Few names contain a keyword, and this check is much cheaper than tokenising.
  const lowerCaseStem = stem.toLowerCase();
  if (!KEYWORDS.some((keyword) => lowerCaseStem.includes(keyword))) {
    return false;
  }
  const tokens = tokenizeName(stem);
  const previewIndex = tokens.map(isPreviewWord).lastIndexOf(true);
  return (
    (previewIndex !== -1 && isPreviewAt(tokens, previewIndex, sizeBytes)) ||
    hasExtraSuffix(tokens) ||
    hasExtraPhrase(tokens)
  );
};
