import { findTechnicalTagIndex } from './releaseTags';
import { followsDash, isInTagBrackets } from './tokenizeName';
import { CAPITALISED_TAGS, DISC_WORDS, LANGUAGE_CODES } from './vocabulary';
import { isYear, isYearNumber } from './years';

// "www.example.co.uk" has four tokens, and a subdomain adds one.
const MAXIMUM_WEBSITE_TOKEN_COUNT = 5;
const CLOSING_TAG_BRACKET_PATTERN = /[\]}】]/;

const skipWebsite = (tokens, index) => {
  if (tokens[index]?.word !== 'www') {
    return index;
  }
  const tokenCount = tokens
    .slice(index + 1, index + 1 + MAXIMUM_WEBSITE_TOKEN_COUNT)
    .findIndex(({ separator }) => separator !== '.');
  return tokenCount === -1 ? index : index + 1 + tokenCount;
};

// "[Group] Title" and "[Group][Title][1080p]", but not "[REC] (2007)" or "[REC] 2".
const skipReleaseGroup = (tokens, index, currentYear) => {
  if (!isInTagBrackets(tokens[index])) {
    return index;
  }
  const unbracketedIndex = tokens.findIndex((token) => !isInTagBrackets(token));
  const nextIndex =
    unbracketedIndex === -1
      ? tokens.findIndex(({ separator }) => CLOSING_TAG_BRACKET_PATTERN.test(separator))
      : unbracketedIndex;
  if (nextIndex <= index) {
    return index;
  }
  const remaining = tokens.slice(nextIndex, findTechnicalTagIndex(tokens, nextIndex));
  const [first, second] = remaining;
  const startsWithYear = first !== undefined && isYearNumber(first, currentYear);
  const hasTitle =
    remaining.some(({ number, word }) => number === null && !DISC_WORDS.has(word)) ||
    (startsWithYear ? second !== undefined : first?.number >= 10);
  return hasTitle ? nextIndex : index;
};

// "ITA - Title" and "Rus.Eng.Title". A code that is also a word needs a dash or a second code.
const skipLanguageCodes = (tokens, startIndex) => {
  let index = startIndex;
  while (LANGUAGE_CODES.has(tokens[index].word) && tokens[index + 1]?.hasDigit === false) {
    const next = tokens[index + 1];
    if (
      index === startIndex &&
      CAPITALISED_TAGS.has(tokens[index].word) &&
      !followsDash(next) &&
      !LANGUAGE_CODES.has(next.word)
    ) {
      break;
    }
    index += 1;
  }
  return index;
};

// "grp-the.title.1999.720p". Before any word but "the", the hyphen may be the title's: "ant-man".
const skipSceneGroup = (tokens, index) => {
  const next = tokens[index + 1];
  const isGroup =
    next?.text === 'the' && next.separator === '-' && tokens[index + 2]?.separator === '.';
  return isGroup ? index + 1 : index;
};

// "03 - Title", "3. Title", "(3) Title" and "03 Title", but not "12 Angry Men" or "12.Monkeys".
const skipListNumber = (tokens, index) => {
  const { number, text, bracket } = tokens[index];
  const next = tokens[index + 1];
  if (number === null || text.length > 3 || next === undefined) {
    return index;
  }
  const isZeroPadded = text.length === 2 && text[0] === '0';
  const precedesWord = next.number === null && next.bracket === null;
  const precedesSpacedTitle = next.separator === '-' && tokens[index + 2]?.separator === ' ';
  const isBracketedIndex = bracket !== null && (text.length === 1 || next.separator === ')');
  const isShortListNumber =
    text.length < 3 &&
    (isZeroPadded || isBracketedIndex || followsDash(next) || precedesSpacedTitle);
  const isListNumber =
    next.separator === '. ' ||
    (isShortListNumber && precedesWord) ||
    (isZeroPadded && followsDash(next));
  return isListNumber ? index + 1 : index;
};

const PREFIX_RULES = [
  skipReleaseGroup,
  skipWebsite,
  skipSceneGroup,
  skipLanguageCodes,
  skipListNumber,
];

/** Returns the index of the title's first token in the non-empty `tokens`. */
export const findTitleStartIndex = (tokens, currentYear) =>
  PREFIX_RULES.reduce((index, skipPrefix) => skipPrefix(tokens, index, currentYear), 0);

/**
 * Returns true if the title at `tokens[index]` starts with its release year: "1961 Title",
 * "2010 - Title". Titles often start with a year after 1999, so such a year needs a dash or brackets.
 */
export const startsWithReleaseYear = (tokens, index, currentYear) => {
  const next = tokens[index + 1];
  return (
    isYear(tokens, index, currentYear) &&
    next?.bracket === null &&
    !isYearNumber(next, currentYear) &&
    (tokens[index].number < 2000 || tokens[index].bracket !== null || followsDash(next))
  );
};
