import { getTitleKey, isAbbreviationOf, isSameTitle } from './compareTitles';
import { findContextualMarker } from './contextualMarkers';
import { findExplicitMarker } from './explicitMarkers';
import { extractEpisodeTitle, extractShowTitle } from './extractTitle';
import { joinTokens } from './joinTokens';
import { findSeasonLabel } from './labelledNumbers';
import { findPart } from './parts';
import { isInTagBrackets, tokenizeName } from './tokenizeName';
import { LIBRARY_DIRECTORY_NAMES, SPECIALS_DIRECTORY_NAMES } from './vocabulary';
import { isYearNumber } from './years';

const SPECIALS_SEASON = 0;

const getTokensBefore = (tokens, offset) => {
  const before = tokens.filter(({ start }) => start < offset);
  const last = before[before.length - 1];
  // The marker of "ShowS01E02" starts inside the last token.
  return last !== undefined && last.start + last.text.length > offset
    ? [
        ...before.slice(0, -1),
        { ...tokenizeName(last.text.slice(0, offset - last.start))[0], separator: last.separator },
      ]
    : before;
};

// In "Open Season 2006" the number is a year; a year is a season only in "Season 2006" alone.
const findDirectorySeasonLabel = (tokens, currentYear) => {
  const label = findSeasonLabel(tokens);
  const isTitle = label?.index > 0 && isYearNumber(tokens[label.endIndex - 1], currentYear);
  return isTitle ? null : label;
};

const parseShowDirectory = (tokens, currentYear) => {
  if (tokens.length === 1 && SPECIALS_DIRECTORY_NAMES.has(tokens[0].word)) {
    return { tokens, marker: null, season: SPECIALS_SEASON, titleTokens: [] };
  }
  const marker = findExplicitMarker(tokens, currentYear);
  if (marker !== null) {
    // A directory that holds a range of episodes is a season pack.
    const season = marker.lastEpisode === null ? null : marker.season;
    return { tokens, marker, season, titleTokens: getTokensBefore(tokens, marker.start) };
  }
  const label = findDirectorySeasonLabel(tokens, currentYear);
  const titleEndIndex = label?.index ?? findPart(tokens, tokens.length)?.index;
  return {
    tokens,
    marker,
    season: label?.number ?? null,
    titleTokens: tokens.slice(0, titleEndIndex),
  };
};

const mergeShows = (fileShow, directoryShow) => {
  if (directoryShow === null) {
    return fileShow;
  }
  const { title, year, country } = fileShow;
  const isListNumber = /^0\d+$/.test(title);
  // "Space 1999 (1975)/Space 1999 S01E01": the directory shows that the year is part of the title.
  const hasYearInTitle = year !== null && isSameTitle(`${title} ${year}`, directoryShow.title);
  if (
    title === '' ||
    isListNumber ||
    hasYearInTitle ||
    isAbbreviationOf(title, directoryShow.title)
  ) {
    return directoryShow;
  }
  return isSameTitle(title, directoryShow.title)
    ? { title, year: year ?? directoryShow.year, country: country ?? directoryShow.country }
    : fileShow;
};

// The nearest directory that has a title names the show, unless it is a library such as "TV".
const findDirectoryShow = (directories, currentYear) => {
  const [nearest, parent] = directories.filter(({ titleTokens }) => titleTokens.length > 0);
  if (nearest === undefined) {
    return null;
  }
  const show = extractShowTitle(nearest.titleTokens, currentYear);
  if (LIBRARY_DIRECTORY_NAMES.has(getTitleKey(show.title))) {
    return null;
  }
  // "Show (2005)/Show.S01.720p/" has its year in the outer directory.
  const isInsideShow = parent !== undefined && (nearest.season !== null || nearest.marker !== null);
  return isInsideShow ? mergeShows(show, extractShowTitle(parent.titleTokens, currentYear)) : show;
};

// "Season 1/Disc 2" is still in season 1.
const findDirectorySeason = (directories) =>
  directories.find(({ season, titleTokens }) => season !== null || titleTokens.length > 0)
    ?.season ?? null;

const countShowWords = (tokens, show) => {
  const words = tokenizeName(show?.title ?? '');
  const repeatsTitle =
    words.length < tokens.length && words.every(({ word }, index) => word === tokens[index].word);
  return repeatsTitle ? words.length : 0;
};

const extractFileShow = (tokens, marker, currentYear) => {
  let titleTokens = getTokensBefore(tokens, marker.start);
  // "Show Season 2 S02E05" states its season twice.
  const label = findSeasonLabel(titleTokens);
  if (label?.number === marker.season) {
    titleTokens = titleTokens.slice(0, label.index);
  }
  // "[Group] S01E02" has no title, but "[Group][Show S01E02]" has one.
  const hasOnlyGroup =
    titleTokens.every(
      (token, index) => isInTagBrackets(token) && (index === 0 || !token.separator.includes('[')),
    ) && !isInTagBrackets(tokens[marker.endIndex - 1]);
  return extractShowTitle(hasOnlyGroup ? [] : titleTokens, currentYear);
};

/**
 * Returns the episode fields of the file with `fileTokens`, or null if it is not an episode.
 * `directoryTokens` holds the tokens of its directories, nearest first.
 */
export const parseEpisode = (fileTokens, directoryTokens, currentYear) => {
  const directories = directoryTokens.map((tokens) => parseShowDirectory(tokens, currentYear));
  const directorySeason = findDirectorySeason(directories);
  const fileMarker =
    findExplicitMarker(fileTokens, currentYear) ??
    findContextualMarker(fileTokens, {
      directorySeason,
      showWordCount:
        directorySeason === null
          ? 0
          : countShowWords(fileTokens, findDirectoryShow(directories, currentYear)),
      currentYear,
    });
  // Usenet releases name the episode in the directory and give the file a random name, which can
  // contain a marker by chance.
  const [parent] = directories;
  const isRandomName = fileTokens.length === 1 && fileMarker?.start > 0 && directorySeason === null;
  const isNamedByDirectory = Boolean(parent?.marker) && (fileMarker === null || isRandomName);
  const marker = isNamedByDirectory ? parent.marker : fileMarker;
  if (marker === null) {
    return null;
  }
  const tokens = isNamedByDirectory ? parent.tokens : fileTokens;
  const show = mergeShows(
    extractFileShow(tokens, marker, currentYear),
    findDirectoryShow(directories, currentYear),
  );
  const episodeTitle = extractEpisodeTitle(tokens, marker.endIndex);
  return {
    kind: 'episode',
    // Without a show's name, the directory's name at least keeps its episodes together.
    title: show.title || joinTokens(directoryTokens[0] ?? []) || episodeTitle || joinTokens(tokens),
    year: show.year,
    country: show.country,
    season: marker.season,
    episode: marker.episode,
    lastEpisode: marker.lastEpisode,
    episodeTitle,
    part: null,
  };
};
