import { isAscii } from '../isAscii';

const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;
// Chinese, Japanese and Korean join a counter to the number, with no space before or after.
const SEASON_COUNTER_PATTERN = /第 ?(\d{1,2}|[一二三四五六七八九十]) ?[季期]/g;
const EPISODE_COUNTER_PATTERN = /第 ?(\d{1,4}) ?[話话集]|(\d{1,4})[화회](?![가-힣])/g;
const HAN_NUMERALS = '一二三四五六七八九十';

export const removeAccents = (text) =>
  isAscii(text) ? text : text.normalize('NFD').replace(COMBINING_ACCENT_PATTERN, '');

/** Restores the spaces of a downloaded name such as "Film+Name+2019" or "Film%20Name". */
export const decodeSpaces = (name) =>
  name.includes(' ') || name.includes('.') ? name : name.replace(/%20|\+(?=\w)/g, ' ');

/**
 * Composes accents, which macOS stores decomposed, and rewrites "第2季第5集" and "5화" as the
 * "S2" and "EP5" labels that the other rules read.
 */
export const normalizeName = (name) => {
  if (isAscii(name)) {
    return name;
  }
  return name
    .normalize('NFC')
    .replace(
      SEASON_COUNTER_PATTERN,
      (_, number) => ` S${HAN_NUMERALS.indexOf(number) + 1 || number} `,
    )
    .replace(EPISODE_COUNTER_PATTERN, (_, number, koreanNumber) => ` EP${number ?? koreanNumber} `);
};
