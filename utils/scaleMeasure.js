import { DASH, findNumbers, formatAmount } from './recipes/findNumbers';

const createPattern = (source) => new RegExp(source, 'i');

const UNIT = String.raw`(?:k?gs?|gr|(?:kilo)?gram(?:me)?s?|[mcd]?l|(?:milli)?lit(?:er|re)s?|fl\.? ?oz|oz|ounces?|lbs?|pounds?|cups?|pints?|quarts?|tsps?|tbl?sp?s?|(?:tea|table)spoons?)\b\.?`;
const LENGTH_UNIT = String.raw`(?:(?:[cm]m|(?:centi|milli)met(?:er|re)s?|inch(?:es)?|in)\b|["”″])`;
const CONTAINER = String.raw`\b(?:tin|can|jar|pack(?:et|age)?|pkg|bag|bottle|box|carton|tub|pot|block|bar|sachet|envelope|container)(?:e?s)?\b`;
const APPROXIMATION = String.raw`(?:about|approx(?:imately)?\.?|around|roughly|ca\.|or|total|~|≈)`;

// Percentages, temperatures, times, ordinals and grades describe an ingredient and never scale.
const DESCRIPTIVE_SUFFIX_PATTERN = createPattern(
  String.raw`^(?:${DASH}?\s?(?:[%°º˚℃℉]|per ?cent|deg(?:rees?)?\b|(?:sec(?:ond)?|min(?:ute)?|hour|hr|day|week|month|year)s?\b|spice\b)|(?:st|nd|rd|th)\b|[ -](?:and|&)[ -]half)`,
);
const DESCRIPTIVE_PREFIX_PATTERN = /(?:\b(?:gas|mark|type|tipo|size|grade|no\.)|#) ?$/i;
const TEMPERATURE_SUFFIX_PATTERN = /^\s?[cf]\b/i;
// Below this, "c" means cups.
const MINIMUM_TEMPERATURE = 30;

const SIZE_SUFFIX_PATTERN = createPattern(String.raw`^${DASH}?\s?${LENGTH_UNIT}`);
const CUT_PREFIX_PATTERN = /\b(?:into|(?:cut|sliced|diced|chopped|rolled|pounded)(?: in| to)?) $/i;
const WORD_AMOUNT_PREFIX_PATTERN = /^$|\b(?:of|about) $/i;
const RANGE_PREFIX_PATTERN = createPattern(String.raw`^ ?(?:${DASH}{1,2}|~|to|or) ?$`);
// A range with a unit on each side, a second unit, or an addition: "1 cup/240ml", "1 cup plus 2".
const CONTINUATION_PREFIX_PATTERN = createPattern(
  String.raw`^[a-z., ]{0,30}(?:${DASH}|[/|=+&~]|\b(?:to|or|plus|and|about|and [a-z]+ of)) ?$|\bdissolved in $`,
);
const UNIT_PREFIX_PATTERN = createPattern(`^ ?${UNIT},? ?$`);
const LEADING_UNIT_PATTERN = createPattern(`^ ?${UNIT}`);
const BRACKET_PREFIX_PATTERN = createPattern(String.raw`[([] ?(?:${APPROXIMATION} ?)?$`);
const BARE_BRACKET_PREFIX_PATTERN = /^ ?[([] ?$/;
const CONTAINER_PATTERN = createPattern(CONTAINER);
const CONTAINER_SUFFIX_PATTERN = createPattern(String.raw`^ ?${UNIT}[)\]]? ?${CONTAINER}`);
const HYPHENATED_UNIT_PATTERN = createPattern(`^${DASH}${UNIT}`);
const PER_ITEM_SUFFIX_PATTERN = /^[^()]*\b(?:each|per|apiece)\b/i;
const NOUN_AFTER_BRACKET_PATTERN = /^[^)\]]*[)\]] ?(?![a-z]+(?:ed|ly)\b)[a-z]/i;
// "2 - 400g tins" is a count and a size, where "400 - 500g pack" is a range.
const MINIMUM_SIZE_TO_COUNT_RATIO = 3;

const isDescriptive = (number, nextNumber) => {
  const isRangeStart = nextNumber && RANGE_PREFIX_PATTERN.test(nextNumber.prefix);
  const { value, suffix } = isRangeStart ? nextNumber : number;
  return (
    number.value === 0 ||
    DESCRIPTIVE_PREFIX_PATTERN.test(number.prefix) ||
    DESCRIPTIVE_SUFFIX_PATTERN.test(suffix) ||
    (value >= MINIMUM_TEMPERATURE && TEMPERATURE_SUFFIX_PATTERN.test(suffix))
  );
};

const isFirstAmount = ({ isWord, prefix }, previousNumber) => {
  const isRangeEnd = previousNumber !== undefined && RANGE_PREFIX_PATTERN.test(prefix);
  if (isRangeEnd || CUT_PREFIX_PATTERN.test(prefix)) {
    return false;
  }
  return !isWord || WORD_AMOUNT_PREFIX_PATTERN.test(prefix.trimStart());
};

/** Whether a number in brackets is the size of each item, as in "2 (400g) tins", or their total. */
const isItemSize = ({ prefix, suffix }, count) =>
  (CONTAINER_PATTERN.test(prefix) && !LEADING_UNIT_PATTERN.test(prefix)) ||
  (BARE_BRACKET_PREFIX_PATTERN.test(prefix) &&
    (count.value === 1 || NOUN_AFTER_BRACKET_PATTERN.test(suffix)));

const isPackSize = ({ value, suffix }, count) =>
  HYPHENATED_UNIT_PATTERN.test(suffix) ||
  (CONTAINER_SUFFIX_PATTERN.test(suffix) && value >= count.value * MINIMUM_SIZE_TO_COUNT_RATIO);

/** Whether `number` extends or restates `amount`, the scaled number directly before it. */
const isContinuation = (number, amount) => {
  const { prefix, suffix } = number;
  if (RANGE_PREFIX_PATTERN.test(prefix)) {
    return !isPackSize(number, amount);
  }
  // "1 lb 2 oz" is one amount, and "1 lb 80/20 mince" is not.
  if (UNIT_PREFIX_PATTERN.test(prefix)) {
    return LEADING_UNIT_PATTERN.test(suffix);
  }
  const isCutSize = SIZE_SUFFIX_PATTERN.test(suffix) && !SIZE_SUFFIX_PATTERN.test(amount.suffix);
  if (isCutSize || PER_ITEM_SUFFIX_PATTERN.test(suffix)) {
    return false;
  }
  return BRACKET_PREFIX_PATTERN.test(prefix)
    ? !isItemSize(number, amount)
    : CONTINUATION_PREFIX_PATTERN.test(prefix);
};

const findAmounts = (measure) => {
  const numbers = findNumbers(measure).map((number) => ({
    ...number,
    prefix: number.prefix.replace(/\s+/g, ' '),
  }));
  const amounts = [];
  numbers.forEach((number, index) => {
    const previousAmount = amounts.at(-1);
    const isAmount = previousAmount
      ? previousAmount === numbers[index - 1] && isContinuation(number, previousAmount)
      : isFirstAmount(number, numbers[index - 1]);
    if (isAmount && !isDescriptive(number, numbers[index + 1])) {
      amounts.push(number);
    }
  });
  return amounts;
};

/**
 * Multiplies the amounts in `measure` by `factor`, to two decimals, and keeps all other text,
 * including pack and cut sizes. Returns `{ text, hasQuantity }`. See docs/recipes.md.
 */
export const scaleMeasure = (measure, factor) => {
  const text = measure ?? '';
  const amounts = findAmounts(text);
  const hasQuantity = amounts.length > 0;
  if (factor === 1 || !hasQuantity) {
    return { text, hasQuantity };
  }
  const scaledParts = amounts.map(
    ({ start, value }, index) =>
      text.slice(amounts[index - 1]?.end ?? 0, start) + formatAmount(value * factor),
  );
  return { text: scaledParts.join('') + text.slice(amounts.at(-1).end), hasQuantity };
};
