import { isAmbiguousTag, isEditionPhrase } from './releaseTags';
import { CAMERA_PREFIXES, IDENTIFIER_LABELS } from './vocabulary';

const EARLIEST_YEAR = 1900;

/** Returns true if `token` is four digits from 1900 to `currentYear`. */
export const isYearNumber = ({ number, text }, currentYear) =>
  number >= EARLIEST_YEAR && number <= currentYear && text.length === 4;

const isTwoDigitNumber = (token, maximum) =>
  token !== undefined && token.text.length === 2 && token.number >= 1 && token.number <= maximum;

/** Returns true if the year at `tokens[index]` starts a date such as 2019-07-04. */
export const startsDate = (tokens, index) =>
  isTwoDigitNumber(tokens[index + 1], 12) && isTwoDigitNumber(tokens[index + 2], 31);

/** Returns true if `tokens[index]` is a year: not a date, an identifier, a counter or BT.2020. */
export const isYear = (tokens, index, currentYear) => {
  if (!isYearNumber(tokens[index], currentYear)) {
    return false;
  }
  const previousWord = tokens[index - 1]?.word;
  const isLabelled =
    IDENTIFIER_LABELS.has(previousWord) ||
    previousWord === 'bt' ||
    (index === 1 && CAMERA_PREFIXES.has(previousWord) && tokens[index].separator === '_');
  return !isLabelled && !startsDate(tokens, index);
};

const precedesTag = (tokens, index) =>
  isAmbiguousTag(tokens[index + 1]?.word) ||
  isEditionPhrase(tokens[index + 1]?.word, tokens[index + 2]?.word);

/**
 * Returns the index of the release year from `startIndex` up to `endIndex`, or -1. A year in
 * brackets or before a tag wins. Otherwise the last one does, since a title can contain a year.
 */
export const findYearIndex = (tokens, startIndex, endIndex, currentYear) => {
  let yearIndex = -1;
  for (let index = startIndex; index < endIndex; index += 1) {
    if (isYear(tokens, index, currentYear)) {
      yearIndex = index;
      if (tokens[index].bracket !== null || precedesTag(tokens, index)) {
        break;
      }
    }
  }
  return yearIndex;
};
