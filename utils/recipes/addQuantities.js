import { scaleMeasure } from '../scaleMeasure';
import { findNumbers, formatAmount } from './findNumbers';
import { normalizeFoodName } from './ingredientNames';
import { isOpenMeasure } from './servings';

const TERM_SEPARATOR = ' + ';
// "1 chopped" and "2 finely sliced" are three to buy.
const PREPARATION_PATTERN =
  /,? (?:and|beaten|chopped|coarsely|crushed|diced|finely|grated|melted|minced|peeled|roughly|sliced|softened|thinly)\b/gi;

// Each spelling is [dimension, size in the dimension's smallest unit].
const UNITS = new Map(
  [
    ['g gr gram gramme', 'mass', 1],
    ['kg kilo kilogram', 'mass', 1000],
    ['ml millilitre milliliter', 'volume', 1],
    ['l litre liter', 'volume', 1000],
    ['tsp teaspoon', 'teaspoon', 1],
    ['tb tbl tbsp tblsp tablespoon', 'tablespoon', 1],
    ['oz ounce', 'ounce', 1],
    ['lb pound', 'pound', 1],
  ].flatMap(([spellings, dimension, size]) =>
    spellings.split(' ').map((spelling) => [spelling, { dimension, size }]),
  ),
);

/** Returns the parts of a term such as "2 tbsp", or null when it is not one number and a unit. */
const parseTerm = (term) => {
  const numbers = findNumbers(term);
  if (numbers.length !== 1 || numbers[0].start > 0 || !scaleMeasure(term, 1).hasQuantity) {
    return null;
  }
  const suffix = term.slice(numbers[0].end);
  const unitText = suffix.replace(PREPARATION_PATTERN, '');
  // A single letter keeps its case, because "T" and "t" are different spoons.
  const unitName = /^ ?t$/i.test(unitText) ? unitText.trim() : normalizeFoodName(unitText);
  const { dimension, size } = UNITS.get(unitName) ?? { dimension: `other ${unitName}`, size: 1 };
  return { value: numbers[0].value, suffix, unitText, dimension, size };
};

/** Returns the one term that equals both, or null when there is none. */
const addTerms = (firstTerm, secondTerm) => {
  const first = parseTerm(firstTerm);
  const second = parseTerm(secondTerm);
  if (!first || !second) {
    const isRepeat = firstTerm.toLowerCase() === secondTerm.toLowerCase();
    const isOpen = isOpenMeasure(firstTerm) && !scaleMeasure(firstTerm, 1).hasQuantity;
    return isRepeat && isOpen ? firstTerm : null;
  }
  if (first.dimension !== second.dimension) {
    return null;
  }
  // The smaller unit loses nothing to rounding. Of equal units, the larger amount has the plural.
  const [{ size, unitText }] = [first, second].sort(
    (left, right) => left.size - right.size || right.value - left.value,
  );
  const total = (first.value * first.size + second.value * second.size) / size;
  return formatAmount(total) + (first.suffix === second.suffix ? first.suffix : unitText);
};

/** Only terms with the same key can be added, so a term is compared with one other at most. */
const getTermKey = (term) => parseTerm(term)?.dimension ?? `text ${term.toLowerCase()}`;

const splitTerms = (quantityText) => quantityText.split(TERM_SEPARATOR).filter(Boolean);

/** Adds amounts of one unit, and lists the others: "2 tbsp" and "50g" give "2 tbsp + 50g". */
export const addQuantities = (firstText, secondText) => {
  const terms = splitTerms(firstText);
  const indexesByKey = new Map(terms.map((term, index) => [getTermKey(term), index]).reverse());
  for (const newTerm of splitTerms(secondText)) {
    const key = getTermKey(newTerm);
    const index = indexesByKey.get(key);
    const sum = index === undefined ? null : addTerms(terms[index], newTerm);
    if (sum === null) {
      indexesByKey.set(key, terms.length);
      terms.push(newTerm);
    } else {
      terms[index] = sum;
    }
  }
  return terms.join(TERM_SEPARATOR);
};
