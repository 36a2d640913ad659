import { removeAccents } from './normalizeName';
import { tokenizeName } from './tokenizeName';

/** Returns the words of `title` in lower case, without accents, spaces or punctuation. */
export const getTitleKey = (title) =>
  removeAccents(title)
    .toLowerCase()
    .replace(/[\s._,:;'’!?()-]+/g, '');

export const isSameTitle = (first, second) =>
  first === second || getTitleKey(first) === getTitleKey(second);

/** Returns true if `abbreviation` consists of the initials of `title`: "tbs", "The Big Show". */
export const isAbbreviationOf = (abbreviation, title) =>
  abbreviation.length < title.length &&
  !abbreviation.includes(' ') &&
  tokenizeName(title)
    .map(({ word }) => word[0])
    .join('') === abbreviation.toLowerCase();
