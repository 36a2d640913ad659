import { isAscii } from './isAscii';

// Marks on other scripts make different letters, such as й and が.
const LATIN_OR_GREEK_MARKS_PATTERN = /([a-zα-ω])[\u0300-\u036f]+/g;
const BASE_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };
const APOSTROPHE_PATTERN = /['’`]/g;
const PUNCTUATION_PATTERN = /[\s!-/:-@[-_{-~¡«·»¿\u2010-\u2027]+/g;
// English only: other languages' articles start English titles too ("Die Hard", "La La Land").
export const LEADING_ARTICLE_PATTERN = /^(the|an|a) /;
const LETTER_PATTERN = /^\p{L}/u;
// Enough digits for "2" to sort before "10" and "20000".
const SORTED_NUMBER_WIDTH = 6;

/** Returns `text` with decomposed accents, which macOS writes in file names, composed. */
export const composeAccents = (text) => (isAscii(text) ? text : text.normalize('NFC'));

const toBaseLetters = (text) =>
  isAscii(text)
    ? text
    : text
        .normalize('NFD')
        .replace(LATIN_OR_GREEK_MARKS_PATTERN, '$1')
        .normalize('NFC')
        .replace(/[ßæœøłđı]/g, (letter) => BASE_LETTERS[letter]);

/** Returns the words of `title` without case, accents or punctuation, joined by spaces. */
export const getComparableTitle = (title) =>
  toBaseLetters(title.toLowerCase())
    .replace(APOSTROPHE_PATTERN, '')
    .replace(PUNCTUATION_PATTERN, ' ')
    .trim() || title;

/** Returns a key whose binary order is alphabetical. It starts with the title's initial, or '#'. */
export const getSortTitle = (title) => {
  const key = getComparableTitle(title)
    .replace(LEADING_ARTICLE_PATTERN, '')
    .replace(/\d+/g, (digits) => digits.padStart(SORTED_NUMBER_WIDTH, '0'));
  return LETTER_PATTERN.test(key) ? key : `#${key}`;
};
