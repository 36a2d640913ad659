import { EPISODE_ABBREVIATIONS, EPISODE_WORDS, SEASON_WORDS } from './vocabulary';

const VERSIONED_NUMBER_PATTERN = /^(\d{1,4})v\d$/;
const JOINED_LABEL_PATTERN = /^(\D+)(\d{1,4})(?:v\d)?$/;
const ORDINAL_PATTERN = /^(\d\d?)(?:st|nd|rd|th|[aeªº°]|ère|ème)$/;
const COUNT_PATTERN = /^(\d\d?)of\d\d?$/;
// Russian ordinals end in a hyphenated suffix: "5-й сезон".
const ORDINAL_SUFFIXES = new Set(['й', 'я', 'го', 'ый', 'ая']);
// These languages put the number first: "2. Sezon 7. Bölüm", "2 сезон 7 серия".
const POSTPOSED_LABELS = new Set([
  'sezon',
  'bolum',
  'bölüm',
  'évad',
  'rész',
  'сезон',
  'серия',
  'серія',
]);
const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(' ');

/** Returns the value of a token such as "05" or "05v2" (a second version), or null. */
export const getEpisodeNumber = (token) => {
  if (token === undefined || !token.hasDigit) {
    return null;
  }
  if (token.number !== null) {
    return token.text.length <= 4 ? token.number : null;
  }
  const match = VERSIONED_NUMBER_PATTERN.exec(token.word);
  return match && Number(match[1]);
};

const matchJoinedLabel = (tokens, index, isLabel) => {
  const match = JOINED_LABEL_PATTERN.exec(tokens[index].word);
  return match && isLabel(match[1])
    ? { index, endIndex: index + 1, number: Number(match[2]), label: match[1] }
    : null;
};

const matchNumberAfterLabel = (tokens, index) => {
  const next = tokens[index + 1];
  const spelledNumber = NUMBER_WORDS.indexOf(next?.word) + 1;
  const number = spelledNumber > 0 ? spelledNumber : getEpisodeNumber(next);
  // The bracketed year of "Open Season (2006)" is not a season number.
  const isAttached = number !== null && next.bracket === tokens[index].bracket;
  return isAttached ? { index, endIndex: index + 2, number, label: tokens[index].word } : null;
};

const matchNumberBeforeLabel = (tokens, labelIndex, minimumIndex) => {
  const index = labelIndex - (ORDINAL_SUFFIXES.has(tokens[labelIndex - 1]?.word) ? 2 : 1);
  if (index < minimumIndex) {
    return null;
  }
  const { word, text, number } = tokens[index];
  const label = tokens[labelIndex].word;
  // German writes an ordinal with a dot: "2. Staffel".
  const isOrdinal =
    POSTPOSED_LABELS.has(label) || (label === 'staffel' && tokens[labelIndex].separator === '. ');
  const digits =
    isOrdinal && number !== null && text.length <= 3 ? text : ORDINAL_PATTERN.exec(word)?.[1];
  return digits ? { index, endIndex: labelIndex + 1, number: Number(digits), label } : null;
};

const isSeasonLabel = (word) => word === 's' || SEASON_WORDS.has(word);
const isEpisodeLabel = (word) => EPISODE_ABBREVIATIONS.has(word) || EPISODE_WORDS.has(word);

const matchSeasonWord = (tokens, index) => {
  const before = matchNumberBeforeLabel(tokens, index, 0);
  const after = matchNumberAfterLabel(tokens, index);
  if (before === null || after === null) {
    return before ?? after;
  }
  // "The 100 Сезон 2 Серия 5": the number after the label is the season if a label follows it.
  const episodeToken = tokens[after.endIndex + 1];
  const precedesEpisode =
    isEpisodeLabel(tokens[after.endIndex]?.word) &&
    getEpisodeNumber(episodeToken) !== null &&
    episodeToken.text.length <= 3;
  return precedesEpisode ? after : before;
};

/**
 * Finds "Season 2", "S02", "2nd Season" or a translation. Returns its `number`, its `label` and
 * its tokens' `index` and exclusive `endIndex`, or null.
 */
export const findSeasonLabel = (tokens) => {
  for (let index = 0; index < tokens.length; index += 1) {
    const { word, hasDigit, number } = tokens[index];
    let match = null;
    if (hasDigit && number === null) {
      match = matchJoinedLabel(tokens, index, isSeasonLabel);
    } else if (SEASON_WORDS.has(word)) {
      match = matchSeasonWord(tokens, index);
    }
    if (match !== null) {
      return match;
    }
  }
  return null;
};

const matchCount = (tokens, index) => {
  const match = COUNT_PATTERN.exec(tokens[index].word);
  return match && { index, endIndex: index + 1, number: Number(match[1]), label: 'of' };
};

/** Finds "Episode 5", "E05", "5of8" or a translation from `startIndex` on, like findSeasonLabel. */
export const findEpisodeLabel = (tokens, startIndex) => {
  for (let index = startIndex; index < tokens.length; index += 1) {
    const { word, hasDigit, number } = tokens[index];
    let match = null;
    if (hasDigit && number === null) {
      match = matchJoinedLabel(tokens, index, isEpisodeLabel) ?? matchCount(tokens, index);
    } else if (word !== 'e' && isEpisodeLabel(word)) {
      match =
        matchNumberBeforeLabel(tokens, index, startIndex) ?? matchNumberAfterLabel(tokens, index);
    }
    if (match !== null) {
      return match;
    }
  }
  return null;
};
