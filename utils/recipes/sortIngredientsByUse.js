import { normalizeFoodName } from './ingredientNames';

/**
 * Returns `[{ name, key }]` for `providerNames` and the ingredients of `recipes`, the most used
 * first. Spellings of one name, such as "Egg" and "Eggs", are one entry.
 */
export const sortIngredientsByUse = (providerNames, recipes) => {
  const entriesByKey = new Map();
  const getEntry = (name) => {
    const key = normalizeFoodName(name);
    if (!entriesByKey.has(key)) {
      entriesByKey.set(key, { name, key, useCount: 0 });
    }
    return entriesByKey.get(key);
  };

  providerNames.forEach(getEntry);
  for (const { ingredients } of recipes) {
    for (const entry of new Set(ingredients.map(({ name }) => getEntry(name)))) {
      entry.useCount += 1;
    }
  }
  return [...entriesByKey.values()].sort((first, second) => second.useCount - first.useCount);
};
