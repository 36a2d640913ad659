import { getComparableTitle } from '../titleKeys';
import {
  CHEESE_NAMES,
  FAMILY_WORDS,
  GENERAL_NAMES,
  IRREDUCIBLE_NAMES,
  NAME_ALIASES,
  NEUTRAL_WORDS,
  PIECE_WORDS,
  SOURCE_NAMES,
  VARIETY_WORDS,
  WORD_ALIASES,
} from './ingredientVocabulary';

// The provider has about 1,200 spellings, so this holds them all and still bounds memory.
const MAXIMUM_CACHE_SIZE = 10_000;
// No real name is longer, and the work grows with the square of the word count.
const MAXIMUM_NAME_WORD_COUNT = 12;
// What follows a comma or stands in brackets is a note: "eggs, beaten".
const NOTE_PATTERN = /,.*|\([^()]*\)/g;

const memoize = (compute) => {
  const cache = new Map();
  return (text) => {
    if (!cache.has(text)) {
      if (cache.size === MAXIMUM_CACHE_SIZE) {
        cache.clear();
      }
      cache.set(text, compute(text));
    }
    return cache.get(text);
  };
};

const normalizeWord = memoize((word) => {
  // pluralize compiles its rules when it loads, so it stays off the startup path.
  const singular = word.endsWith('s') ? require('pluralize').singular(word) : word;
  return WORD_ALIASES.get(singular) ?? singular;
});

/** Returns `text` without differences of case, accents, punctuation, plurals or spelling. */
export const normalizeFoodName = memoize((text) =>
  getComparableTitle(text).split(' ').map(normalizeWord).join(' '),
);

const resolveAlias = (name) =>
  CHEESE_NAMES.has(name) ? `${name} cheese` : (NAME_ALIASES.get(name) ?? name);

/** Returns the name one step more general than `key`, or null. */
const generalizeKey = (key) => {
  if (GENERAL_NAMES.has(key)) {
    return GENERAL_NAMES.get(key);
  }
  const words = key.split(' ');
  if (words.length === 1 || IRREDUCIBLE_NAMES.has(key)) {
    return null;
  }
  if (VARIETY_WORDS.has(words[0]) || FAMILY_WORDS.has(words.at(-1))) {
    return words.slice(1).join(' ');
  }
  return PIECE_WORDS.has(words.at(-1)) ? words.slice(0, -1).join(' ') : null;
};

/**
 * Returns the keys of the ingredient `name`, from the most specific to the most general:
 * "Smoked haddock fillets" gives "smoked haddock fillet", "haddock fillet" and "haddock".
 */
export const getIngredientKeys = memoize((name) => {
  const fullName = normalizeFoodName(name.replace(NOTE_PATTERN, '').trim() || name.trim());
  const essentialWords = fullName.split(' ').filter((word) => !NEUTRAL_WORDS.has(word));
  const keys = [resolveAlias(essentialWords.slice(-MAXIMUM_NAME_WORD_COUNT).join(' ') || fullName)];
  for (let key = generalizeKey(keys[0]); key !== null; key = generalizeKey(keys.at(-1))) {
    keys.push(resolveAlias(key));
  }
  return keys;
});

/**
 * Returns `listSuppliers(requiredKeys)`: the keys of the `availableNames` that serve for that
 * ingredient, because they are the same, more general, more specific, or what it is made from.
 */
export const createSupplierIndex = (availableNames) => {
  const availableKeys = new Set();
  const specificKeysByKey = new Map();
  for (const [key, ...generalKeys] of availableNames.map(getIngredientKeys)) {
    availableKeys.add(key);
    for (const generalKey of generalKeys) {
      specificKeysByKey.set(generalKey, [...(specificKeysByKey.get(generalKey) ?? []), key]);
    }
  }
  return (requiredKeys) =>
    requiredKeys
      .concat(SOURCE_NAMES.get(requiredKeys[0]))
      .filter((key) => availableKeys.has(key))
      .concat(specificKeysByKey.get(requiredKeys[0]) ?? []);
};

/** Returns the elements of `ingredients` that the text of `step` names. */
export const listMentionedIngredients = (step, ingredients) => {
  const words = ` ${normalizeFoodName(step)} `;
  return ingredients.filter(({ name }) =>
    [normalizeFoodName(name), ...getIngredientKeys(name)].some((key) => words.includes(` ${key} `)),
  );
};
