import { createEpisodeMarker } from './episodeMarker';
import { findEpisodeLabel, findSeasonLabel, getEpisodeNumber } from './labelledNumbers';
import { findTechnicalTagIndex } from './releaseTags';
import { followsDash, isInTagBrackets } from './tokenizeName';
import { DISC_WORDS, EPISODE_WORDS, PART_WORDS } from './vocabulary';
import { findYearIndex, isYearNumber, startsDate } from './years';

// A show that is numbered without seasons is listed as one season, as in Plex and Kodi.
const DEFAULT_SEASON = 1;
const BROADCAST_TAGS = new Set(['hdtv', 'pdtv']);
// The usual upper bound of a broadcast season; it keeps "Fahrenheit.451.HDTV" a film.
const MAXIMUM_BROADCAST_EPISODE = 26;
const BARE_RESOLUTIONS = new Set([480, 576, 720, 1080, 2160]);

// Each rule takes { tokens, tagIndex, seasonLabel, directorySeason, showWordCount, currentYear }.

const createMarkerAt = (tokens, index, season, episode, startIndex = index) =>
  createEpisodeMarker(tokens, {
    start: tokens[startIndex].start,
    endIndex: index + 1,
    season,
    episode,
  });

const hasYearAfter = ({ tokens, tagIndex, currentYear }, index) =>
  findYearIndex(tokens, index + 1, tagIndex, currentYear) !== -1;

const getBareNumber = ({ tokens, currentYear }, index) => {
  const number = getEpisodeNumber(tokens[index]);
  const previousWord = tokens[index - 1]?.word;
  const isOtherNumber =
    number === null ||
    isYearNumber(tokens[index], Math.max(currentYear, 2099)) ||
    DISC_WORDS.has(previousWord) ||
    PART_WORDS.has(previousWord) ||
    (BARE_RESOLUTIONS.has(number) && !followsDash(tokens[index]));
  return isOtherNumber ? null : number;
};

// "205" in season 2 is episode 5.
const removeSeasonDigits = (number, season) =>
  season > 0 && Math.floor(number / 100) === season && number % 100 > 0 ? number % 100 : number;

// "Show Season 2 Episode 5", "Show.S02.E05", "Show 2nd Season - 05"
const matchLabelledSeason = (context) => {
  const { tokens, seasonLabel, tagIndex, currentYear } = context;
  if (seasonLabel === null) {
    return null;
  }
  const { index, endIndex, number: season } = seasonLabel;
  const episodeLabel = findEpisodeLabel(tokens, endIndex);
  if (episodeLabel !== null) {
    const { number, label } = episodeLabel;
    const episode = label === 'cap' ? removeSeasonDigits(number, season) : number;
    return createMarkerAt(tokens, episodeLabel.endIndex - 1, season, episode, index);
  }
  // "Open Season 2006 1" has a year where a season would be.
  const isYearLabel = isYearNumber(tokens[endIndex - 1], currentYear);
  const episode = endIndex < tagIndex && !isYearLabel ? getBareNumber(context, endIndex) : null;
  return episode === null ? null : createMarkerAt(tokens, endIndex, season, episode, index);
};

// "Show.2020.03.15.Guest.720p" is episode 315 of season 2020, which sorts by air date.
const matchAirDate = ({ tokens, tagIndex, directorySeason, currentYear }) => {
  const index = tokens.findIndex(
    (token, tokenIndex) => isYearNumber(token, currentYear) && startsDate(tokens, tokenIndex),
  );
  if (index === -1 || index >= tagIndex) {
    return null;
  }
  const [year, month, day, next] = tokens.slice(index);
  const isBetweenDashes = followsDash(year) && next !== undefined && followsDash(next);
  // Without one of these signs the date belongs to a home video.
  const isBroadcast = index > 0 && (tagIndex < tokens.length || isBetweenDashes);
  return isBroadcast || directorySeason !== null
    ? createMarkerAt(tokens, index + 2, year.number, month.number * 100 + day.number, index)
    : null;
};

// "Episode 5", "Show.E05", "Show Ep 5"
const matchLabelledEpisode = (context) => {
  const { tokens, tagIndex, directorySeason, seasonLabel, currentYear } = context;
  const episodeLabel = findEpisodeLabel(tokens, 0);
  if (episodeLabel === null || episodeLabel.index >= tagIndex) {
    return null;
  }
  const { index, endIndex, number, label } = episodeLabel;
  // In "Season 2/03 - The Lost Episode 9" the label is part of the episode's title.
  if (directorySeason !== null && index > 1 && tokens[0].text[0] === '0') {
    return null;
  }
  const season = seasonLabel?.number ?? directorySeason;
  const lastToken = tokens[endIndex - 1];
  // "Star Wars Episode 4 A New Hope" and "Film.1of2" are films.
  const isChapterOfSaga =
    index > 0 &&
    EPISODE_WORDS.has(label) &&
    lastToken.number < 10 &&
    lastToken.text[0] !== '0' &&
    endIndex < tagIndex;
  // "E3" can be part of a title and "[E1234]" a checksum, so a bare "E" needs two unbracketed digits.
  const isAmbiguousLetter =
    label === 'e' && (lastToken.text.length < 3 || isInTagBrackets(lastToken));
  const isFilm =
    isChapterOfSaga || isAmbiguousLetter || label === 'of' || hasYearAfter(context, endIndex - 1);
  if (isYearNumber(lastToken, currentYear) || (season === null && isFilm)) {
    return null;
  }
  return createMarkerAt(tokens, endIndex - 1, season ?? DEFAULT_SEASON, number, index);
};

// "Season 2/05 - Title", "Season 2/Show - 05", "Season 2/205", "Season 2/2-05"
const matchNumberInSeasonDirectory = (context) => {
  const { tokens, tagIndex, directorySeason, seasonLabel, showWordCount } = context;
  if (directorySeason === null || (directorySeason === 0 && hasYearAfter(context, 0))) {
    return null;
  }
  const indexes = [];
  for (let index = seasonLabel?.endIndex ?? showWordCount; index < tagIndex; index += 1) {
    if (getBareNumber(context, index) !== null) {
      indexes.push(index);
    }
  }
  const index =
    indexes.find((candidate) => candidate === 0 || followsDash(tokens[candidate])) ?? indexes[0];
  if (index === undefined) {
    return null;
  }
  const number = getEpisodeNumber(tokens[index]);
  const next = tokens[index + 1];
  const startsWithSeason =
    tokens[index].text === String(directorySeason) &&
    next?.text.length === 2 &&
    next.number !== null &&
    (next.separator === '-' || next.separator === '.');
  if (startsWithSeason) {
    return createMarkerAt(tokens, index + 1, directorySeason, next.number, index);
  }
  // A number after a dash counts from the show's first episode, so it may pass 100.
  const episode = followsDash(tokens[index]) ? number : removeSeasonDigits(number, directorySeason);
  return createMarkerAt(tokens, index, directorySeason, episode);
};

// "[Group] Show - 05 [1080p]", "[Group] Show 05", "[Group][Show][05]", "Show - 05 - Title"
const matchAbsoluteNumber = (context) => {
  const { tokens, tagIndex } = context;
  const hasReleaseGroup = isInTagBrackets(tokens[0]);
  for (let index = 1; index < tagIndex; index += 1) {
    const token = tokens[index];
    if (token.hasDigit && token.text.length >= 2) {
      const episode = getBareNumber(context, index);
      const next = tokens[index + 1];
      const isSetApart =
        followsDash(token) ||
        (hasReleaseGroup && (token.text[0] === '0' || token.separator === ']['));
      const endsPhrase =
        index + 1 === tagIndex || next.bracket !== null || followsDash(next) || hasReleaseGroup;
      if (episode !== null && isSetApart && endsPhrase && !hasYearAfter(context, index)) {
        return createMarkerAt(tokens, index, DEFAULT_SEASON, episode);
      }
    }
  }
  return null;
};

// "show.205.hdtv"
const matchBroadcastNumber = ({ tokens, tagIndex }) => {
  if (tagIndex < 2 || !BROADCAST_TAGS.has(tokens[tagIndex]?.word)) {
    return null;
  }
  const { number } = tokens[tagIndex - 1];
  const episode = number % 100;
  const isMarker =
    number > 100 && number < 1000 && episode > 0 && episode <= MAXIMUM_BROADCAST_EPISODE;
  return isMarker && !BARE_RESOLUTIONS.has(number)
    ? createMarkerAt(tokens, tagIndex - 1, Math.floor(number / 100), episode)
    : null;
};

/**
 * Finds an episode marker that depends on the words or directories around it. `directorySeason` is
 * the season of the file's directory or null, and `showWordCount` the number of leading tokens
 * that repeat the show's title.
 */
export const findContextualMarker = (tokens, { directorySeason, showWordCount, currentYear }) => {
  const titleIndex = tokens.findIndex((token) => !isInTagBrackets(token));
  const tagIndex = findTechnicalTagIndex(tokens, titleIndex + 1);
  // Most films have no number before their tags except the year, and skip the rules here.
  const hasNumber = tokens.some(
    (token, index) => token.hasDigit && index < tagIndex && !isYearNumber(token, currentYear),
  );
  if (tokens.length === 0 || (!hasNumber && directorySeason === null)) {
    return null;
  }
  const context = {
    tokens,
    tagIndex,
    seasonLabel: findSeasonLabel(tokens),
    directorySeason,
    showWordCount,
    currentYear,
  };
  return (
    matchLabelledSeason(context) ??
    matchAirDate(context) ??
    matchLabelledEpisode(context) ??
    matchNumberInSeasonDirectory(context) ??
    matchAbsoluteNumber(context) ??
    matchBroadcastNumber(context)
  );
};
