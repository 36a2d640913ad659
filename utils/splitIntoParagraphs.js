const findSplitIndex = (text, maximumLength) => {
  const sentenceEnd = text.lastIndexOf('. ', maximumLength - 1) + 1;
  if (sentenceEnd > 0) {
    return sentenceEnd;
  }
  const wordEnd = text.lastIndexOf(' ', maximumLength);
  return wordEnd > 0 ? wordEnd : maximumLength;
};

/** Splits `text` at line breaks, then at sentences or words until no part exceeds `maximumLength`. */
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
