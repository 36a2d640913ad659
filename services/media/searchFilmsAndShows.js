import { getComparableTitle } from '../../utils/titleKeys';

const TRAILING_YEAR_PATTERN = /^(.+) \(?((?:19|20)\d\d)\)?$/;

const searchBothTypes = async (tmdb, query) => {
  const results = await Promise.all(['film', 'show'].map((type) => tmdb.searchTitles(type, query)));
  const hasExactTitle = ({ title }) =>
    getComparableTitle(title) === getComparableTitle(query.title);
  return results
    .flat()
    .sort(
      (first, second) =>
        hasExactTitle(second) - hasExactTitle(first) || second.voteCount - first.voteCount,
    );
};

/** Returns TMDB's films and shows for typed `text`, which may end in a year. Exact titles lead. */
export const searchFilmsAndShows = async (tmdb, text) => {
  const candidates = await searchBothTypes(tmdb, { title: text });
  const [, title, year] = TRAILING_YEAR_PATTERN.exec(text) ?? [];
  return candidates.length === 0 && year ? searchBothTypes(tmdb, { title, year }) : candidates;
};
