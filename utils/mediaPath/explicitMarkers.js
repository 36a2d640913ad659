import { createEpisodeMarker } from './episodeMarker';
import { findYearIndex } from './years';

// "S01E02", "S01xE02" and the Spanish "T01E02". A title may be joined to the front of the "S".
const STANDARD_PATTERN = /(?:s|^t)(\d{1,4})x?ep?(\d{1,4})/i;
// "1x02" and "2009x02", but not the resolution "1920x800". The last x is Cyrillic.
const CROSS_PATTERN = /^s?(\d\d?|(?:19|20)\d\d(?=.\d\d?(?!\d)))[x×х](\d{1,3})(?=$|[xev]\d|[a-d]$)/;
// Aspect ratios, and dimensions that occur in titles.
const DIMENSIONS = new Set(['16x9', '4x3', '2x2', '2x4', '3x3', '4x4', '6x6', '8x8', '24x7']);

// The end of "DD5.1x264" is a codec.
const CODEC_NUMBERS = new Set(['264', '265']);

const createJoinedMarker = (tokens, index, match) =>
  createEpisodeMarker(tokens, {
    start: tokens[index].start + match.index,
    endIndex: index + 1,
    season: Number(match[1]),
    episode: Number(match[2]),
    suffix: tokens[index].word.slice(match.index + match[0].length),
  });

const matchStandardMarker = (tokens, index) => {
  const match = STANDARD_PATTERN.exec(tokens[index].text);
  return match && createJoinedMarker(tokens, index, match);
};

const matchCrossMarker = (tokens, index, currentYear) => {
  const match = CROSS_PATTERN.exec(tokens[index].word);
  if (match === null || DIMENSIONS.has(tokens[index].word) || CODEC_NUMBERS.has(match[2])) {
    return null;
  }
  // "10x10 (2018)" and "8x10 Tasveer 2009" are films.
  const isFilmTitle =
    index === 0 &&
    match[2][0] !== '0' &&
    findYearIndex(tokens, 1, Math.min(tokens.length, 3), currentYear) !== -1;
  return isFilmTitle ? null : createJoinedMarker(tokens, index, match);
};

// "1 x 02"
const matchSpacedCrossMarker = (tokens, index) => {
  const { number, text, start } = tokens[index];
  const episodeToken = tokens[index + 2];
  const isMarker =
    tokens[index + 1]?.word === 'x' &&
    text.length <= 2 &&
    episodeToken?.text.length === 2 &&
    episodeToken.number !== null;
  return isMarker
    ? createEpisodeMarker(tokens, {
        start,
        endIndex: index + 3,
        season: number,
        episode: episodeToken.number,
      })
    : null;
};

/** Finds a marker that is an episode in any context. "S01E02" wins over an earlier "1x02". */
export const findExplicitMarker = (tokens, currentYear) => {
  let crossMarker = null;
  for (let index = 0; index < tokens.length; index += 1) {
    if (tokens[index].number !== null) {
      crossMarker ??= matchSpacedCrossMarker(tokens, index);
    } else if (tokens[index].hasDigit) {
      const standardMarker = matchStandardMarker(tokens, index);
      if (standardMarker !== null) {
        return standardMarker;
      }
      crossMarker ??= matchCrossMarker(tokens, index, currentYear);
    }
  }
  return crossMarker;
};
