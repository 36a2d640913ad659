import { getComparableTitle, LEADING_ARTICLE_PATTERN } from './titleKeys';

// Thai, kana, Han and Hangul do not put spaces between all words, so each character is a word.
const UNSPACED_CHARACTER_PATTERN = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g;
// A run of letters and digits, or one symbol such as an emoji. No FTS5 syntax can match.
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|\p{So}/gu;
// Spellings that people type differently: Spider-Man and AC/DC, L'Avventura, Tom & Jerry.
const JOINING_PUNCTUATION_PATTERN = /[-./·]/g;
const ELISION_PATTERN = /(^|\s)(\S)['’]/g;
const AMPERSAND_PATTERN = /&/g;
// Marks a whole title written as one term, so that a prefix query finds how the title starts.
const TITLE_MARKER = '^';

const listWords = (text) =>
  getComparableTitle(text).replace(UNSPACED_CHARACTER_PATTERN, ' $& ').match(WORD_PATTERN) ?? [];

const listWordVariants = (text) => {
  const variant = text
    .replace(JOINING_PUNCTUATION_PATTERN, '')
    .replace(ELISION_PATTERN, '$1$2 ')
    .replace(AMPERSAND_PATTERN, ' and ');
  return variant === text ? [] : listWords(variant);
};

const joinWithoutArticle = (words) =>
  words.join(' ').replace(LEADING_ARTICLE_PATTERN, '').replaceAll(' ', '');

/**
 * Returns the `terms` that find an item by its `title` or by `otherTexts`, which may be null.
 * `titleLength` leaves out spaces, punctuation and a leading article.
 */
export const createSearchEntry = (title, ...otherTexts) => {
  const titleWords = listWords(title);
  const shortTitle = joinWithoutArticle(titleWords);
  const presentTexts = otherTexts.filter((text) => text && text !== title);
  const terms = new Set([
    TITLE_MARKER + titleWords.join(''),
    TITLE_MARKER + shortTitle,
    ...titleWords,
    ...presentTexts.flatMap(listWords),
    ...[title, ...presentTexts].flatMap(listWordVariants),
  ]);
  return { terms: [...terms], titleLength: shortTitle.length };
};

/**
 * Returns null if `text` has no word. An entry matches when each prefix of one list in
 * `prefixLists` starts one of its terms. The first list matches the start of a title, and the
 * second matches words anywhere.
 */
export const parseSearchText = (text) => {
  const words = listWords(text);
  if (words.length === 0) {
    return null;
  }
  return {
    prefixLists: [[TITLE_MARKER + words.join('')], words],
    titleLength: joinWithoutArticle(words).length,
  };
};

export const hasAllPrefixes = (terms, prefixes) =>
  prefixes.every((prefix) => terms.some((term) => term.startsWith(prefix)));
