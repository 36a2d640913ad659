import { splitIntoParagraphs } from '../splitIntoParagraphs';

// A step of this length fits a TV screen in cook mode's type.
const MAXIMUM_STEP_LENGTH = 300;
const MAXIMUM_HEADING_LENGTH = 40;
const MAXIMUM_HEADING_COUNT = 2;

// Zero-width characters, and Markdown's bold.
const MARKUP_PATTERN = /[\u200b-\u200d\ufeff]|\*\*/g;
const MARK_PATTERN = /^[▢□☐•·*.\s–-]+/;
const STEP_LABEL_PATTERN = /^(?:step ?\d+\b[ .:)–-]*|\d{1,2}(?:[.)](?!\d) ?|$))/i;
// "3 Sift the flour" is numbered, but "1 Cup cashews" and "2 eggs" are amounts.
const BARE_NUMBER_PATTERN = /^\d{1,2} (?!Cups?\b|Tb|Tsp|T\b|Tablespoon|Teaspoon)(?=[A-Z][a-z])/;
const SECTION_TITLE_PATTERN = /^(?:instructions|directions|method):?$/i;
const SENTENCE_END_PATTERN = /[.!?][)"”]?$/;

const cleanLine = (line) =>
  line
    .replace(MARKUP_PATTERN, '')
    .replace(/\s+/g, ' ')
    .replace(MARK_PATTERN, '')
    .trim()
    .replace(STEP_LABEL_PATTERN, '')
    .replace(BARE_NUMBER_PATTERN, '');

const isHeading = (line) =>
  line.length <= MAXIMUM_HEADING_LENGTH && !SENTENCE_END_PATTERN.test(line);

/** Rejoins sentences that were wrapped onto a second line. */
const joinWrappedLines = (lines) => {
  const paragraphs = [];
  lines.forEach((line, index) => {
    const previousLine = lines[index - 1] ?? '';
    const isWrapped = !isHeading(previousLine) && !SENTENCE_END_PATTERN.test(previousLine);
    paragraphs.push(isWrapped && /^[a-z]/.test(line) ? `${paragraphs.pop()} ${line}` : line);
  });
  return paragraphs;
};

/**
 * Returns the steps of `instructions`, without their own numbering and marks. A heading such as
 * "Make the sauce" becomes the first line of the step after it.
 */
export const splitIntoSteps = (instructions) => {
  const lines = instructions
    .split(/[\r\n\u2028]+/)
    .map(cleanLine)
    .filter((line) => line !== '' && !SECTION_TITLE_PATTERN.test(line));

  const steps = [];
  let headings = [];
  for (const paragraph of joinWrappedLines(lines)) {
    if (isHeading(paragraph) && headings.length < MAXIMUM_HEADING_COUNT) {
      headings.push(paragraph);
    } else {
      const [firstPart, ...otherParts] = splitIntoParagraphs(paragraph, MAXIMUM_STEP_LENGTH);
      steps.push([...headings, firstPart].join('\n'), ...otherParts);
      headings = [];
    }
  }
  return [...steps, ...headings];
};
