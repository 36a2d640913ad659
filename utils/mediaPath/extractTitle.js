import { joinTokens } from './joinTokens';
import { findPart } from './parts';
import { findTechnicalTagIndex, trimTrailingTags } from './releaseTags';
import { findTitleStartIndex, startsWithReleaseYear } from './titlePrefixes';
import { followsDash, isInTagBrackets } from './tokenizeName';
import { COUNTRY_CODES, PRONOUN_PREFIXES } from './vocabulary';
import { findYearIndex } from './years';

// No show is older, so an earlier year without brackets is part of its title: "Paris Police 1900".
const EARLIEST_SHOW_YEAR = 1940;

// Brackets joined to a word, as in "Friend(s)", are part of the title.
const isAside = ({ bracket, separator }) => bracket !== null && separator !== '(';

// Removes "[tags]" and everything after them, and an "(aside)" that no title word follows.
const trimBrackets = (tokens) => {
  const opensInBrackets = tokens.length > 0 && tokens[0].bracket !== null;
  let count = tokens.findIndex(
    (token, index) =>
      index > 0 && isInTagBrackets(token) && (!opensInBrackets || token.separator.includes('[')),
  );
  count = count === -1 ? tokens.length : count;
  while (!opensInBrackets && count > 1 && isAside(tokens[count - 1])) {
    count -= 1;
  }
  return tokens.slice(0, count);
};

const locateTitle = (tokens, currentYear) => {
  const startIndex = findTitleStartIndex(tokens, currentYear);
  const tagIndex = findTechnicalTagIndex(tokens, startIndex + 1);
  const yearIndex = findYearIndex(tokens, startIndex + 1, tagIndex, currentYear);
  if (yearIndex !== -1) {
    return { startIndex, endIndex: yearIndex, yearIndex, tagIndex };
  }
  if (startIndex + 1 < tagIndex && startsWithReleaseYear(tokens, startIndex, currentYear)) {
    return { startIndex: startIndex + 1, endIndex: tagIndex, yearIndex: startIndex, tagIndex };
  }
  const lateYearIndex = findYearIndex(tokens, tagIndex, tokens.length, currentYear);
  const earlyYearIndex = findYearIndex(tokens, 0, startIndex, currentYear);
  return {
    startIndex,
    endIndex: tagIndex,
    yearIndex: Math.max(lateYearIndex, earlyYearIndex),
    tagIndex,
  };
};

const getTitleTokens = (tokens, { startIndex, endIndex, tagIndex }) =>
  trimBrackets(
    trimTrailingTags(trimBrackets(tokens.slice(startIndex, endIndex)), {
      precedesTechnicalTag: endIndex === tagIndex && tagIndex < tokens.length,
      minimumCount: 1,
    }),
  );

/** Returns the `title` (possibly empty), `year` and `part` of a film, and whether it `hasTags`. */
export const extractFilmTitle = (tokens, currentYear) => {
  if (tokens.length === 0) {
    return { title: '', year: null, part: null, hasTags: false };
  }
  const location = locateTitle(tokens, currentYear);
  const part = findPart(tokens, location.yearIndex);
  if (part !== null && part.index < location.endIndex) {
    location.endIndex = part.index;
  }
  return {
    title: joinTokens(getTitleTokens(tokens, location)),
    year: tokens[location.yearIndex]?.number ?? null,
    part: part?.number ?? null,
    hasTags: location.tagIndex < tokens.length,
  };
};

const isCountryCode = (tokens, index) => {
  const { word, text, bracket } = tokens[index];
  if (!COUNTRY_CODES.has(word)) {
    return false;
  }
  const isPronoun =
    word === 'us' && (text === 'Us' || PRONOUN_PREFIXES.has(tokens[index - 1].word));
  return bracket !== null || !isPronoun;
};

/** Returns the `title` (possibly empty), `year` and `country` in the tokens before a marker. */
export const extractShowTitle = (tokens, currentYear) => {
  if (tokens.length === 0) {
    return { title: '', year: null, country: null };
  }
  const location = locateTitle(tokens, currentYear);
  const yearToken = tokens[location.yearIndex];
  const isYearInTitle = yearToken?.bracket === null && yearToken.number < EARLIEST_SHOW_YEAR;
  if (isYearInTitle) {
    location.startIndex = Math.min(location.startIndex, location.yearIndex);
    location.endIndex = location.tagIndex;
  }
  // Shows are not kept in numbered lists, so the number of "24 - Legacy" is part of the title.
  if (
    location.startIndex === 1 &&
    /^[1-9]\d{0,2}$/.test(tokens[0].text) &&
    followsDash(tokens[1])
  ) {
    location.startIndex = 0;
  }
  const lastIndex = location.endIndex - 1;
  const hasCountry = lastIndex > location.startIndex && isCountryCode(tokens, lastIndex);
  if (hasCountry) {
    location.endIndex = lastIndex;
  }
  return {
    title: joinTokens(getTitleTokens(tokens, location)),
    year: isYearInTitle ? null : (yearToken?.number ?? null),
    country: hasCountry ? tokens[lastIndex].word.toUpperCase() : null,
  };
};

/** Returns the episode title that starts at `tokens[startIndex]`, or null. */
export const extractEpisodeTitle = (tokens, startIndex) => {
  const tagIndex = findTechnicalTagIndex(tokens, startIndex);
  const candidates = tokens.slice(startIndex, tagIndex);
  if (candidates.length === 0 || candidates[0].bracket !== null) {
    return null;
  }
  const last = candidates[candidates.length - 1];
  const endsWithPartNumber = last.bracket === '(' && last.number !== null && last.text.length === 1;
  const titleTokens = trimTrailingTags(endsWithPartNumber ? candidates : trimBrackets(candidates), {
    precedesTechnicalTag: tagIndex < tokens.length,
    minimumCount: 0,
  });
  return joinTokens(titleTokens) || null;
};
