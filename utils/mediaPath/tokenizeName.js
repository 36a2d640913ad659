const ORDINARY = 0;
const SEPARATOR = 1;
const OPENING_BRACKET = 2;
const CLOSING_BRACKET = 3;
const DIGIT = 4;

// Indexed by UTF-16 code unit, because this look-up runs for every character of a scan.
const CHARACTER_TYPES = new Uint8Array(0x10000);

const classifyCharacters = (characters, type) =>
  [...characters].forEach((character) => {
    CHARACTER_TYPES[character.charCodeAt(0)] = type;
  });

classifyCharacters(' ._-,:;–—\u00a0\u3000', SEPARATOR);
classifyCharacters('([{（【', OPENING_BRACKET);
classifyCharacters(')]}）】', CLOSING_BRACKET);
classifyCharacters('0123456789', DIGIT);

/**
 * Splits a file or directory name into tokens in one pass. A token has:
 * - `text`, and `word`, its lower-case form
 * - `start`, its offset in `name`
 * - `separator`, the characters between it and the previous token
 * - `bracket`, the outermost bracket that is open around it, or null
 * - `hasDigit`, and `number`, which is null unless every character is a digit
 */
export const tokenizeName = (name) => {
  const tokens = [];
  let previousEnd = 0;
  let start = 0;
  let digitCount = 0;
  let bracket = null;
  let bracketDepth = 0;

  const { length } = name;
  for (let offset = 0; offset <= length; offset += 1) {
    const type = offset < length ? CHARACTER_TYPES[name.charCodeAt(offset)] : SEPARATOR;
    if (type === ORDINARY) {
      continue;
    }
    if (type === DIGIT) {
      digitCount += 1;
      continue;
    }
    if (offset > start) {
      const text = name.slice(start, offset);
      tokens.push({
        text,
        word: text.toLowerCase(),
        start,
        separator: name.slice(previousEnd, start),
        bracket,
        hasDigit: digitCount > 0,
        number: digitCount === text.length ? Number(text) : null,
      });
      previousEnd = offset;
      digitCount = 0;
    }
    start = offset + 1;
    if (type === OPENING_BRACKET) {
      bracket ??= name[offset];
      bracketDepth += 1;
    } else if (type === CLOSING_BRACKET && bracketDepth > 0) {
      bracketDepth -= 1;
      bracket = bracketDepth > 0 ? bracket : null;
    }
  }
  return tokens;
};

const SPACED_DASH_PATTERN = /[ ._][-–—]|[-–—][ ._]/;

/** Returns true if a dash that is not a hyphen precedes `token`, as in "Show - 05". */
export const followsDash = (token) =>
  token.separator.length > 1 && SPACED_DASH_PATTERN.test(token.separator);

/** Returns true if `token` is inside square or curly brackets, which hold tags and not prose. */
export const isInTagBrackets = ({ bracket }) =>
  bracket !== null && bracket !== '(' && bracket !== '（';
