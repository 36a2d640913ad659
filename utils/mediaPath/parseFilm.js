import { getTitleKey, isSameTitle } from './compareTitles';
import { extractFilmTitle } from './extractTitle';
import { joinTokens } from './joinTokens';
import { CAMERA_PREFIXES, LIBRARY_DIRECTORY_NAMES } from './vocabulary';
import { isYearNumber } from './years';

// What disc rippers and download tools call a file: "movie", "title_t00", "VTS_01_1", a hash.
const PLACEHOLDER_PATTERN =
  /^(?:|movie|film|video|main|feature|videots.*|vts\d+|title(?:t?\d+)?|[\da-f]{24,})$/;
// Release groups shorten the file's name to one lower-case word or to "group-title".
const SCENE_ABBREVIATION_PATTERN = /^[a-z\d]+(?:$|-)| [a-z]+-[a-z\d]+$/;
const COLLECTION_PATTERN = /\b(?:collection|trilogy|anthology|shorts|films|movies)\b/i;
const RANDOM_NAME_PATTERN = /^(?=.*\d)[a-z\d]{12,}$/i;

const JOINED_YEAR_PATTERN = /^(.*[^\d\s]{2})(\d{4})$/;

// "Title2019", which is usual in languages that are written without spaces.
const splitJoinedYear = (film, currentYear) => {
  const [, title, text] = (film.year === null && JOINED_YEAR_PATTERN.exec(film.title)) || [];
  const hasJoinedYear =
    title !== undefined &&
    isYearNumber({ number: Number(text), text }, currentYear) &&
    !CAMERA_PREFIXES.has(title.toLowerCase());
  return hasJoinedYear ? { title, year: Number(text) } : film;
};

const isNamedByDirectory = (file, directory) => {
  if (file.year !== null && file.year === directory.year) {
    // "Title.2016.720p-GRP/grp-title.2016": the file's name has a prefix.
    return (
      file.title.length > directory.title.length &&
      getTitleKey(file.title).endsWith(getTitleKey(directory.title))
    );
  }
  if (file.year !== null) {
    // "Wonder Woman 1984 (2020)/Wonder Woman 1984": the file's year is part of the title.
    return directory.year !== null && isSameTitle(`${file.title} ${file.year}`, directory.title);
  }
  const key = getTitleKey(file.title);
  if (PLACEHOLDER_PATTERN.test(key)) {
    return !LIBRARY_DIRECTORY_NAMES.has(getTitleKey(directory.title));
  }
  return (
    directory.hasTags &&
    !COLLECTION_PATTERN.test(directory.title) &&
    (SCENE_ABBREVIATION_PATTERN.test(file.title) || RANDOM_NAME_PATTERN.test(file.title))
  );
};

const mergeTitles = (file, directory) => {
  if (directory.title === '') {
    return file;
  }
  if (isNamedByDirectory(file, directory)) {
    return directory;
  }
  // A directory with another title is a collection, and its year is not this film's.
  const lendsYear = file.year === null && isSameTitle(file.title, directory.title);
  return lendsYear ? { title: file.title, year: directory.year } : file;
};

/** Returns the film fields of a file, given the same arguments as parseEpisode. */
export const parseFilm = (fileTokens, directoryTokens, currentYear) => {
  const file = extractFilmTitle(fileTokens, currentYear);
  const parent = extractFilmTitle(directoryTokens[0] ?? [], currentYear);
  // The film's directory is above a directory that only numbers a part: "Film/CD1/".
  const directory =
    parent.title === '' ? extractFilmTitle(directoryTokens[1] ?? [], currentYear) : parent;
  const { title, year } = splitJoinedYear(mergeTitles(file, directory), currentYear);
  return {
    kind: 'film',
    title: title || joinTokens(fileTokens),
    year,
    country: null,
    season: null,
    episode: null,
    lastEpisode: null,
    episodeTitle: null,
    part: file.part ?? parent.part,
  };
};
