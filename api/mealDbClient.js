import { UserFacingError } from '../utils/UserFacingError';

const ORIGIN = 'https://www.themealdb.com';
const TIMEOUT_MS = 8000;
const INGREDIENT_SLOT_COUNT = 20;
// TheMealDB gives no serving count.
const DEFAULT_BASE_SERVINGS = 4;

const readText = (value) => (typeof value === 'string' ? value.trim() : '');

const readIngredients = (meal) =>
  Array.from({ length: INGREDIENT_SLOT_COUNT }, (_, index) => ({
    name: readText(meal[`strIngredient${index + 1}`]),
    measure: readText(meal[`strMeasure${index + 1}`]),
  })).filter(({ name }) => name !== '');

const readRecipe = (meal) => ({
  mealId: readText(meal.idMeal),
  name: readText(meal.strMeal),
  category: readText(meal.strCategory),
  // strArea is often null, and mixes "British" with "France".
  area: readText(meal.strCountry) || readText(meal.strArea),
  instructions: readText(meal.strInstructions),
  // Snug contacts no other host for recipes.
  thumbUrl: readText(meal.strMealThumb).startsWith(`${ORIGIN}/`)
    ? readText(meal.strMealThumb)
    : null,
  ingredients: readIngredients(meal),
  baseServings: DEFAULT_BASE_SERVINGS,
});

// The key is part of the URL, so the error has no cause and quotes nothing from the request.
const createRequestError = (endpoint, reason) =>
  new UserFacingError(`TheMealDB ${endpoint} failed: ${reason}`, {
    messageKey: 'recipes.providerFailed',
  });

/** Every function rejects with a UserFacingError on failure, or once `signal` is aborted. */
export const createMealDbClient = ({ http, apiKey, signal }) => {
  const getMeals = async (endpoint, params) => {
    if (!apiKey) {
      throw createRequestError(endpoint, 'the build has no SNUG_MEALDB_API_KEY');
    }
    // The one-digit test key belongs to version 1 of the API, and supporters' keys to version 2.
    const version = apiKey.length === 1 ? 'v1' : 'v2';
    const url = `${ORIGIN}/api/json/${version}/${encodeURIComponent(apiKey)}/${endpoint}`;
    const { data } = await http.get(url, { params, signal, timeout: TIMEOUT_MS }).catch((error) => {
      throw createRequestError(endpoint, error.response?.status ?? error.code);
    });
    if (data?.meals === undefined) {
      throw createRequestError(endpoint, 'the reply has no "meals" field');
    }
    // "No result" is null or a sentence.
    return Array.isArray(data.meals) ? data.meals.filter(Boolean) : [];
  };

  const getRecipes = async (endpoint, params) =>
    (await getMeals(endpoint, params)).map(readRecipe).filter(({ mealId, name }) => mealId && name);

  const getValues = async (endpoint, params, field) =>
    (await getMeals(endpoint, params)).map((meal) => readText(meal[field])).filter(Boolean);

  return {
    listRecipesByLetter: (letter) => getRecipes('search.php', { f: letter }),
    searchRecipes: (name) => getRecipes('search.php', { s: name }),
    /** Resolves to an array of one recipe, or of none. */
    lookUpRecipe: (mealId) => getRecipes('lookup.php', { i: mealId }),
    listMealIdsByCategory: (category) => getValues('filter.php', { c: category }, 'idMeal'),
    listMealIdsByArea: (area) => getValues('filter.php', { a: area }, 'idMeal'),
    listIngredientNames: () => getValues('list.php', { i: 'list' }, 'strIngredient'),
  };
};
