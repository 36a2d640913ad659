import { decodeSpaces, normalizeName } from './mediaPath/normalizeName';
import { parseEpisode } from './mediaPath/parseEpisode';
import { parseFilm } from './mediaPath/parseFilm';
import { splitMediaPath } from './mediaPath/splitMediaPath';
import { tokenizeName } from './mediaPath/tokenizeName';

// "Show/Season 1/Disc 1/" is the deepest layout in which a directory describes the file.
const MAXIMUM_DIRECTORY_COUNT = 3;

/**
 * Returns what `relativePath` says about a video, with null for an absent value:
 * - `kind`: 'film' or 'episode'
 * - `title` and `year`: the film's or the show's; `title` is empty only if the file name is
 * - `country`: the code that tells a remake from its original, as in "The Office (US)"
 * - `season`, `episode`, `episodeTitle`, and `lastEpisode` for a multi-episode file
 * - `part`: the number of a film's part, as in "CD2"
 */
export const parseMediaPath = (relativePath, currentYear) => {
  const { directoryNames, fileName, stem } = splitMediaPath(normalizeName(relativePath));
  const fileTokens = tokenizeName(decodeSpaces(stem));
  const directoryTokens = directoryNames
    .slice(-MAXIMUM_DIRECTORY_COUNT)
    .reverse()
    .map(tokenizeName);
  const media =
    parseEpisode(fileTokens, directoryTokens, currentYear) ??
    parseFilm(fileTokens, directoryTokens, currentYear);
  return media.title === '' ? { ...media, title: fileName } : media;
};
