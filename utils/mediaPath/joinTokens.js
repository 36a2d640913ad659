const BRACKET_PATTERN = /[[\]{}【】]/g;

const isLetter = (token) => token !== undefined && token.text.length === 1 && !token.hasDigit;

// The dot of "S.W.A.T" or "2.0" belongs to the title, even where dots separate the words.
const isDotInsideWord = (tokens, index) => {
  const previous = tokens[index - 1];
  const token = tokens[index];
  const isAcronym =
    isLetter(previous) &&
    isLetter(token) &&
    (isLetter(tokens[index - 2]) || isLetter(tokens[index + 1]) || token.text !== token.word);
  const isDecimal = previous.number !== null && token.number !== null && token.text.length === 1;
  return isAcronym || isDecimal;
};

const endsAcronym = (tokens, index) =>
  isLetter(tokens[index]) &&
  index > 0 &&
  tokens[index].separator === '.' &&
  isDotInsideWord(tokens, index);

const formatSeparator = (tokens, index, hasSpaces) => {
  const { separator } = tokens[index];
  if (separator === ' ') {
    return separator;
  }
  if (separator === '.') {
    if (hasSpaces || isDotInsideWord(tokens, index)) {
      return '.';
    }
    return endsAcronym(tokens, index - 1) ? '. ' : ' ';
  }
  return separator
    .replace(BRACKET_PATTERN, ' ')
    .replace(hasSpaces ? /_/g : /[._]/g, ' ')
    .replace(/\s+/g, ' ');
};

/** Returns `tokens` as display text, with spaces for the dots and underscores between words. */
export const joinTokens = (tokens) => {
  if (tokens.length === 0) {
    return '';
  }
  const hasSpaces = tokens.some(({ separator }, index) => index > 0 && separator.includes(' '));
  let text = tokens[0].text;
  for (let index = 1; index < tokens.length; index += 1) {
    text += formatSeparator(tokens, index, hasSpaces) + tokens[index].text;
  }
  const lastIndex = tokens.length - 1;
  const opening = tokens[0].bracket === '(' ? '(' : '';
  const closing = tokens[lastIndex].bracket === '(' ? ')' : '';
  return `${opening}${text}${endsAcronym(tokens, lastIndex) ? '.' : ''}${closing}`;
};
