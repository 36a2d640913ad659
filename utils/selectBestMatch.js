import { getComparableTitle, LEADING_ARTICLE_PATTERN } from './titleKeys';

// A film's festival, home and foreign releases can fall in adjacent years.
const MAXIMUM_YEAR_DIFFERENCE = 1;
// Of equally good candidates, the first needs this many times the votes of the second. Without a
// year they may be a film and its remake, which only an obscure namesake can be told from.
const MINIMUM_VOTE_RATIO_WITH_YEAR = 2;
const MINIMUM_VOTE_RATIO_WITHOUT_YEAR = 5;

const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv'.split(' ');
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const SYNONYMS = new Map([
  ...ROMAN_NUMERALS.map((numeral, index) => [numeral, String(index + 1)]),
  ...NUMBER_WORDS.map((word, index) => [word, String(index + 1)]),
  ['volume', 'vol'],
  ['versus', 'vs'],
]);
const TRAILING_ARTICLE_PATTERN = /^(.+), (the|an|a)$/i;
const NUMBERED_PART_PATTERN = / part (?=\d)/g;
// Full-width and CJK punctuation, which getComparableTitle keeps.
const WIDE_PUNCTUATION_PATTERN = /[\u3001-\u3003\u3008-\u3011\u30fb]/g;

const EXACT_TITLE_DISTANCE = 0;
const SIMILAR_TITLE_DISTANCE = 1;

const getExactKey = (title) =>
  getComparableTitle(
    title
      .replace(TRAILING_ARTICLE_PATTERN, '$2 $1')
      .replace(/&/g, ' and ')
      .replace(WIDE_PUNCTUATION_PATTERN, ' ')
      .normalize('NFKC'),
  );

/** Ignores a leading article, the spelling of numbers, and spaces: "Spiderman II", "Spider-Man 2". */
const getSimilarKey = (title) =>
  getExactKey(title)
    .replace(LEADING_ARTICLE_PATTERN, '')
    .split(' ')
    .map((word) => SYNONYMS.get(word) ?? word)
    .join(' ')
    .replace(NUMBERED_PART_PATTERN, ' ')
    .replace(/ /g, '');

const getTitleDistance = (title, candidate) => {
  const names = [candidate.title, candidate.originalTitle].filter(Boolean);
  const hasSameKey = (getKey) => names.map(getKey).includes(getKey(title));
  if (hasSameKey(getExactKey)) {
    return EXACT_TITLE_DISTANCE;
  }
  return hasSameKey(getSimilarKey) ? SIMILAR_TITLE_DISTANCE : Infinity;
};

const getYearDistance = (year, candidate) => {
  if (!year) {
    return 0;
  }
  return candidate.year ? Math.abs(candidate.year - year) : Infinity;
};

const compareDistances = (first, second) =>
  first.yearDistance - second.yearDistance || first.titleDistance - second.titleDistance;

/**
 * Returns the one of `candidates` ({ id, title, originalTitle, year, voteCount }) that `title` and
 * `year` name, or null if none does or the choice is a guess.
 */
export const selectBestMatch = ({ title, year }, candidates) => {
  const [best, ...others] = candidates
    .map((candidate) => ({
      candidate,
      titleDistance: getTitleDistance(title, candidate),
      yearDistance: getYearDistance(year, candidate),
      voteCount: candidate.voteCount ?? 0,
    }))
    .filter(
      ({ titleDistance, yearDistance }) =>
        titleDistance <= SIMILAR_TITLE_DISTANCE && yearDistance <= MAXIMUM_YEAR_DIFFERENCE,
    )
    .sort((first, second) => compareDistances(first, second) || second.voteCount - first.voteCount);
  if (!best) {
    return null;
  }

  const minVoteRatio = year ? MINIMUM_VOTE_RATIO_WITH_YEAR : MINIMUM_VOTE_RATIO_WITHOUT_YEAR;
  const isAmbiguous = others.some(
    (other) =>
      other.candidate.id !== best.candidate.id &&
      compareDistances(best, other) === 0 &&
      best.voteCount < minVoteRatio * Math.max(other.voteCount, 1),
  );
  return isAmbiguous ? null : best.candidate;
};
