import { getTitleKey, isSameTitle } from './compareTitles';
import { extractFilmTitle } from './extractTitle';
import { joinTokens } from './joinTokens';
import { LIBRARY_DIRECTORY_NAMES } from './vocabulary';

// What disc rippers and download tools call a file: "movie", "title_t00", "VTS_01_1", a hash.
const PLACEHOLDER_PATTERN =
  /^(?:|movie|film|video|main|feature|videots.*|vts\d+|title(?:t?\d+)?|[\da-f]{24,})$/;
// Release groups shorten the file's name to one lower-case word or to "group-title".
const SCENE_ABBREVIATION_PATTERN = /^[a-z\d]+(?:$|-)/;
const RANDOM_NAME_PATTERN = /^(?=.*\d)[a-z\d]{12,}$/i;

const isNamedByDirectory = (file, directory) => {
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
    (SCENE_ABBREVIATION_PATTERN.test(file.title) || RANDOM_NAME_PATTERN.test(file.title))
  );
};

const mergeTitles = (file, directory) => {
  if (directory === undefined) {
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
  const { title, year } = mergeTitles(file, directory.title === '' ? undefined : directory);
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
