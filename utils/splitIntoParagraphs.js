// The end of a sentence, of a clause and of a word, in order of preference.
const SEPARATORS = ['. ', '; ', ', ', ' '];

const findSplitIndex = (text, maximumLength) => {
  const head = text.slice(0, maximumLength + 1);
  const separator = SEPARATORS.find((candidate) => head.includes(candidate));
  return separator ? head.lastIndexOf(separator) + separator.length - 1 : maximumLength;
};

/** Splits `text` at line breaks, then at SEPARATORS until no part exceeds `maximumLength`. */
export const splitIntoParagraphs = (text, maximumLength) =>
  text.split('\n').flatMap((line) => {
    const paragraphs = [];
    let remainder = line.trim();
    while (remainder.length > maximumLength) {
      const splitIndex = findSplitIndex(remainder, maximumLength);
      paragraphs.push(remainder.slice(0, splitIndex));
      remainder = remainder.slice(splitIndex).trimStart();
    }
    return remainder === '' ? paragraphs : [...paragraphs, remainder];
  });
