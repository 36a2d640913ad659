const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const WORD_VALUES = new Map([
  ...NUMBER_WORDS.map((word, index) => [word, index + 1]),
  ['fifteen', 15],
  ['twenty', 20],
  ['thirty', 30],
  ['forty', 40],
]);
const FRACTION_WORD_VALUES = new Map([
  ['half', 1 / 2],
  ['third', 1 / 3],
  ['quarter', 1 / 4],
]);

export const DASH = '[-\u2010-\u2015\u2212]';

const WHOLE_WORD = `(?:${[...WORD_VALUES.keys()].join('|')})`;
const FRACTION = String.raw`[¼-¾⅐-⅞]|[¹²³⁴-⁹]{1,2}[/⁄][₀-₉]{1,2}|\d{1,2} ?[/⁄∕] ?[1-9]\d?(?![.,]?\d)`;
const MIXED_NUMBER_JOINER = String.raw`\s{0,3}(?:${DASH}|and|&|\+)\s{0,3}|\s{1,3}|(?!\d)`;
const SMALL_METRIC_UNIT = String.raw`\s?(?:g|gr|grams?|ml)\b`;
const LARGE_METRIC_UNIT = String.raw`\s?(?:kg|kilo|l\b|lit)`;
// Three digits after a separator are ambiguous, so the unit decides: "1,250 g" but "1,250 kg".
const GROUPED_NUMBER = [
  String.raw`[1-9]\d{0,2}(?:,\d{3}){1,4}(?:\.\d+)?(?!\d|${LARGE_METRIC_UNIT})`,
  String.raw`[1-9]\d{0,2}\.\d\d0(?=${SMALL_METRIC_UNIT})`,
  String.raw`[1-9]\d{0,2}(?:[\u2009\u202f]\d{3}|\s0\d\d)(?!\d)`,
].join('|');

const parseFraction = (text) => {
  // NFKD spells "½" and "¹⁄₂" with plain digits.
  const [numerator, denominator] = text.normalize('NFKD').split(/[/⁄∕]/).map(Number);
  return numerator / denominator;
};

const parseWholeNumber = (text) => WORD_VALUES.get(text.toLowerCase()) ?? Number(text);

const parseGroupedNumber = (text) => Number(text.replace(text.includes(',') ? /,/g : /\D/g, ''));

// The first notation that matches at an index is used. `parse` receives the capture groups.
const NOTATIONS = [
  {
    source: String.raw`(\d{1,3})(?:${MIXED_NUMBER_JOINER})(${FRACTION})`,
    parse: (whole, fraction) => Number(whole) + parseFraction(fraction),
  },
  {
    source: String.raw`(\d{1,3}|${WHOLE_WORD}) and a half\b`,
    parse: (whole) => parseWholeNumber(whole) + 1 / 2,
  },
  { source: `(${FRACTION})`, parse: parseFraction },
  { source: `(${GROUPED_NUMBER})`, parse: parseGroupedNumber },
  { source: String.raw`(\d+(?:[.,]\d+)?|\.\d+)`, parse: (text) => Number(text.replace(',', '.')) },
  {
    source: String.raw`(?:(?:a|(${WHOLE_WORD}))[ -])?(half|third|quarter)s?\b(?: of)?(?: an?\b)?`,
    parse: (count = '1', word) =>
      parseWholeNumber(count) * FRACTION_WORD_VALUES.get(word.toLowerCase()),
  },
  {
    source: String.raw`(twenty|thirty|forty)[ -]five\b`,
    parse: (tens) => parseWholeNumber(tens) + 5,
  },
  { source: String.raw`(${WHOLE_WORD})\b`, parse: parseWholeNumber },
].map(({ source, parse }) => ({ pattern: new RegExp(source, 'iy'), parse }));

// Enough text after a number to hold its unit and what the unit describes.
const SUFFIX_LENGTH = 40;

const readNumberAt = (text, start) => {
  for (const { pattern, parse } of NOTATIONS) {
    pattern.lastIndex = start;
    const match = pattern.exec(text);
    if (match) {
      return { value: parse(...match.slice(1)), end: pattern.lastIndex };
    }
  }
  return null;
};

/**
 * Returns `[{ value, start, end, isWord, prefix, suffix }]` for the numbers in `text`. A fraction
 * or a mixed number is one value. `prefix` is the text since the previous number.
 */
export const findNumbers = (text) => {
  // The dot of an abbreviation is consumed with its word, so "approx.5" is not read as 0.5.
  const candidatePattern = /([a-zà-ÿ]+\.?)|\.?\d|[¼-¾⅐-⅞¹²³⁴-⁹]/gi;
  const numbers = [];
  for (let match = candidatePattern.exec(text); match; match = candidatePattern.exec(text)) {
    const number = readNumberAt(text, match.index);
    if (number) {
      numbers.push({
        ...number,
        start: match.index,
        isWord: match[1] !== undefined,
        prefix: text.slice(numbers.at(-1)?.end ?? 0, match.index),
        suffix: text.slice(number.end, number.end + SUFFIX_LENGTH),
      });
      candidatePattern.lastIndex = number.end;
    }
  }
  return numbers;
};

/** Rounds half up to two decimals. `toPrecision` removes binary error, so 1.005 becomes 1.01. */
export const formatAmount = (value) =>
  String(Math.round(Number((value * 100).toPrecision(12))) / 100);
