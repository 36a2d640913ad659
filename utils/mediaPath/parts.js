import { DISC_WORDS, PART_WORDS } from './vocabulary';

const JOINED_PART_PATTERN = /^(cd|dis[ck]|dvd(?![59])|part|pt)(\d\d?)(?:of\d+)?$/;

const matchJoinedPart = (tokens, index, yearIndex) => {
  const { word, number } = tokens[index];
  const match = number === null ? JOINED_PART_PATTERN.exec(word) : null;
  return match && (index > yearIndex || !PART_WORDS.has(match[1])) ? Number(match[2]) : null;
};

const matchSpacedPart = (tokens, index, yearIndex) => {
  const { word } = tokens[index];
  const followsYear = yearIndex !== -1 && index > yearIndex;
  const isLabel = DISC_WORDS.has(word) || (followsYear && PART_WORDS.has(word));
  return isLabel && tokens[index + 1]?.text.length <= 2 ? tokens[index + 1].number : null;
};

/**
 * Returns the `index` and `number` of "CD1", "Disc 2" or "part1", or null. "Part 2" is a part only
 * after the year at `yearIndex` (-1 if there is none); anywhere else it names a sequel.
 */
export const findPart = (tokens, yearIndex) => {
  for (let index = 0; index < tokens.length; index += 1) {
    const matchPart = tokens[index].hasDigit ? matchJoinedPart : matchSpacedPart;
    const number = matchPart(tokens, index, yearIndex);
    if (number !== null) {
      return { index, number };
    }
  }
  return null;
};
