import { createSupplierIndex, getIngredientKeys } from './recipes/ingredientNames';

/** Returns `matchIngredient(name)`, which gives the name's key and the fridge keys that supply it. */
const createMatcher = (ingredientNames) => {
  const listSuppliers = createSupplierIndex(ingredientNames.filter((name) => name.trim()));
  // Recipes repeat the same few hundred names, so each is compared with the fridge once.
  const matchesByName = new Map();

  return (name) => {
    let match = matchesByName.get(name);
    if (!match) {
      const keys = getIngredientKeys(name);
      match = { key: keys[0], fridgeKeys: listSuppliers(keys) };
      matchesByName.set(name, match);
    }
    return match;
  };
};

const scoreRecipe = (recipe, matchIngredient) => {
  const matchedKeys = new Set();
  const missingKeys = new Set();
  for (const { name } of recipe.ingredients) {
    const { key, fridgeKeys } = matchIngredient(name);
    if (fridgeKeys.length > 0) {
      fridgeKeys.forEach((fridgeKey) => matchedKeys.add(fridgeKey));
    } else if (key !== '') {
      missingKeys.add(key);
    }
  }
  return { recipe, matchCount: matchedKeys.size, missingCount: missingKeys.size };
};

/**
 * Returns `[{ recipe, matchCount, missingCount }]` for the recipes that use any of
 * `ingredientNames`: most matches first, then fewest missing, then in the order of `recipes`.
 * A repeated ingredient counts once.
 */
export const rankRecipes = (ingredientNames, recipes) => {
  const matchIngredient = createMatcher(ingredientNames);
  return recipes
    .map((recipe) => scoreRecipe(recipe, matchIngredient))
    .filter(({ matchCount }) => matchCount > 0)
    .sort(
      (first, second) =>
        second.matchCount - first.matchCount || first.missingCount - second.missingCount,
    );
};

/** Returns the ingredients of `recipe` that `ingredientNames` do not supply, repeats included. */
export const listMissingIngredients = (ingredientNames, recipe) => {
  const matchIngredient = createMatcher(ingredientNames);
  return recipe.ingredients.filter(({ name }) => matchIngredient(name).fridgeKeys.length === 0);
};

/** Returns the first name of each distinct element of `ingredients`. */
export const listDistinctNames = (ingredients) => {
  const keys = ingredients.map(({ name }) => getIngredientKeys(name)[0]);
  return ingredients
    .filter((_, index) => keys.indexOf(keys[index]) === index)
    .map(({ name }) => name);
};
