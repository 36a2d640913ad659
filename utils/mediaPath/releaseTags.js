import {
  ARTICLES,
  CAPITALISED_TAGS,
  EDITION_NOUNS,
  EDITION_QUALIFIERS,
  EDITION_TAGS,
  SCENE_TAGS,
  TECHNICAL_TAG_PAIRS,
  TECHNICAL_TAGS,
} from './vocabulary';

const RESOLUTION = /\d{3,4}[pi]\d*|\d{3,4}[x×]\d{3,4}|[48]k(?:light)?|(?:bd|hd)\d{3,4}p?/;
const VIDEO_FORMAT = /[a-z]*[xh]26[2-6]|hevc10|av1|vp[89]|mpeg[24]|hdr10.*|hi10p?|\d+bits?|\d+fps/;
const AUDIO_FORMAT = /e?ac3d?|mp3|(?:aac|ddp?|dd\+|dts|flac)\d+|\dch/;
const DISC_OR_SIZE = /dvd[59]|bd[25][05]|r5|\d+[mg]b/;
const NUMBERED_TAG_PATTERN = new RegExp(
  `^(?:${[RESOLUTION, VIDEO_FORMAT, AUDIO_FORMAT, DISC_OR_SIZE].map(({ source }) => source).join('|')})$`,
);

/** Returns true if a resolution, source, codec or similar tag starts at `tokens[index]`. */
export const isTechnicalTag = (tokens, index) => {
  const { word, hasDigit, number } = tokens[index];
  if (hasDigit) {
    return number === null && NUMBERED_TAG_PATTERN.test(word);
  }
  return (
    TECHNICAL_TAGS.has(word) || TECHNICAL_TAG_PAIRS.get(word)?.has(tokens[index + 1]?.word) === true
  );
};

/** Returns the index of the first technical tag from `startIndex` on, or `tokens.length`. */
export const findTechnicalTagIndex = (tokens, startIndex) => {
  let index = startIndex;
  while (index < tokens.length && !isTechnicalTag(tokens, index)) {
    index += 1;
  }
  return Math.min(index, tokens.length);
};

/** Returns true if `word` is a tag in some names and part of the title in others. */
export const isAmbiguousTag = (word) =>
  SCENE_TAGS.has(word) || CAPITALISED_TAGS.has(word) || EDITION_TAGS.has(word);

const isCapitalised = ({ text, word }) =>
  // Scene names write "LiMiTED" for "LIMITED".
  text !== word && text.replace(/i/g, 'I') === text.toUpperCase();

const standsOutInCapitals = (token, tokens) =>
  isCapitalised(token) && tokens.some(({ text }) => text !== text.toUpperCase());

/** Returns true if the two words name an edition, in either order. */
export const isEditionPhrase = (first, second) =>
  EDITION_NOUNS.has(second)
    ? EDITION_QUALIFIERS.has(first) || EDITION_TAGS.has(first)
    : EDITION_NOUNS.has(first) && EDITION_QUALIFIERS.has(second);

const countTrailingTagTokens = (tokens, precedesTechnicalTag) => {
  const last = tokens[tokens.length - 1];
  if (isEditionPhrase(tokens[tokens.length - 2]?.word, last.word)) {
    return tokens[tokens.length - 3]?.word === 'the' ? 3 : 2;
  }
  const isTag =
    EDITION_TAGS.has(last.word) ||
    (precedesTechnicalTag && SCENE_TAGS.has(last.word)) ||
    (isAmbiguousTag(last.word) && standsOutInCapitals(last, tokens));
  return isTag ? 1 : 0;
};

/**
 * Removes language, edition and scene tags from the end of `tokens`. It leaves `minimumCount`
 * tokens, and never a lone article, so "The Final Cut" and "La French" stay whole.
 */
export const trimTrailingTags = (tokens, { precedesTechnicalTag, minimumCount }) => {
  let remaining = tokens;
  while (remaining.length > 0) {
    const count = remaining.length - countTrailingTagTokens(remaining, precedesTechnicalTag);
    const leavesArticle = count === 1 && ARTICLES.has(remaining[0].word);
    if (count === remaining.length || count < minimumCount || leavesArticle) {
      break;
    }
    remaining = remaining.slice(0, count);
  }
  return remaining;
};
