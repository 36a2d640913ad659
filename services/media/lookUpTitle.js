import { selectBestMatch } from '../../utils/selectBestMatch';

// File names say "UK" where TMDB has the ISO code.
const COUNTRY_CODES = { UK: 'GB' };
// "Birthday.mp4" is more likely a home video than a film that hardly anyone has rated.
const MINIMUM_VOTE_COUNT_WITHOUT_YEAR = 20;

const isPlausible = ({ type, year, country }, candidate) => {
  if (country) {
    return candidate.countries.includes(COUNTRY_CODES[country] ?? country);
  }
  return type === 'show' || year !== null || candidate.voteCount >= MINIMUM_VOTE_COUNT_WITHOUT_YEAR;
};

const selectId = (title, candidates) => {
  const plausibleCandidates = candidates.filter((candidate) => isPlausible(title, candidate));
  return selectBestMatch(title, plausibleCandidates)?.id;
};

const searchForId = async (tmdb, title, searchYear) => {
  const query = { title: title.title, year: searchYear };
  const candidates = await tmdb.searchTitles(title.type, query);
  const id = selectId(title, candidates);
  if (id || candidates.length === 0 || tmdb.isEnglish) {
    return id;
  }
  // TMDB searches every translation, but a result has only its translated and its original title.
  // Files often carry the English one.
  return selectId(title, await tmdb.searchTitlesInEnglish(title.type, query));
};

const findId = async (tmdb, title) =>
  (title.imdbId && (await tmdb.findIdByImdbId(title.type, title.imdbId))) ||
  (await searchForId(tmdb, title, title.year)) ||
  // TMDB's year filter is exact, but a file's year can be one off.
  (title.year && (await searchForId(tmdb, title, null)));

/** Returns TMDB's details of `title`, a result of getMatchState, or null if it has no clear match. */
export const lookUpTitle = async (tmdb, title) => {
  const record = title.tmdbId && (await tmdb.getTitle(title.tmdbType ?? title.type, title.tmdbId));
  if (record) {
    return record;
  }
  const id = await findId(tmdb, title);
  return id ? tmdb.getTitle(title.type, id) : null;
};
