import { normalizeFoodName } from '../utils/recipes/ingredientNames';
import { getComparableTitle, getSortTitle } from '../utils/titleKeys';
import { LISTED_VALUES } from './shownMetadata';

export const RECIPE_TABLES = ['recipes', 'recipe_states'];

const RECIPES_WITH_STATES = 'recipes LEFT JOIN recipe_states USING (meal_id)';
const SUMMARY_COLUMNS = `meal_id AS mealId, name, category, area, thumb_url AS thumbUrl,
  is_favourite AS isFavourite`;
const SCALING_COLUMNS = `ingredients, base_servings AS baseServings,
  coalesce(servings, base_servings) AS servings`;

const readSummary = (row) => ({ ...row, isFavourite: Boolean(row.isFavourite) });

const readRecipe = (row) => ({ ...readSummary(row), ingredients: JSON.parse(row.ingredients) });

// Both forms are stored, so that a half-typed "tomatoe" and a finished "eggplant" each match.
const getSearchText = ({ name, category, area, ingredients }) =>
  [name, category, area, ...ingredients.map((ingredient) => ingredient.name)]
    .flatMap((text) => [getComparableTitle(text), normalizeFoodName(text)])
    .flatMap((text) => text.split(' '))
    .filter((word, index, words) => words.indexOf(word) === index)
    .map((word) => ` ${word}`)
    .join('');

const listSearchWords = (searchText) =>
  getComparableTitle(searchText.trim()).split(' ').filter(Boolean);

/** `filter` is { searchText, category, area, isFavouriteOnly }, each optional. */
const buildCondition = ({ searchText = '', category, area, isFavouriteOnly }) => {
  const terms = [
    ['TRUE'],
    isFavouriteOnly && ['is_favourite'],
    category && ['category = ?', category],
    area && ['area = ?', area],
    ...listSearchWords(searchText).map((word) => [
      '(instr(search_text, ?) OR instr(search_text, ?))',
      ` ${word}`,
      ` ${normalizeFoodName(word)}`,
    ]),
  ].filter(Boolean);
  return {
    sql: terms.map(([sql]) => sql).join(' AND '),
    parameters: terms.flatMap(([, ...parameters]) => parameters),
  };
};

export const countRecipes = async (database, filter = {}) => {
  const { sql, parameters } = buildCondition(filter);
  const { recipeCount } = await database.getFirst(
    `SELECT count(*) AS recipeCount FROM ${RECIPES_WITH_STATES} WHERE ${sql}`,
    parameters,
  );
  return recipeCount;
};

/** Alphabetical, but recipes whose name holds the search text come first. */
export const listRecipes = async (database, filter, { offset, limit }) => {
  const { sql, parameters } = buildCondition(filter);
  const searchText = listSearchWords(filter.searchText ?? '').join(' ');
  // Without a search, an index gives the order and only the page is read.
  const nameMatchOrder = searchText ? 'instr(sort_name, ?) = 0,' : '';
  const rows = await database.getAll(
    `SELECT ${SUMMARY_COLUMNS} FROM ${RECIPES_WITH_STATES} WHERE ${sql}
     ORDER BY ${nameMatchOrder} sort_name, meal_id LIMIT ? OFFSET ?`,
    [...parameters, ...(searchText ? [searchText] : []), limit, offset],
  );
  return rows.map(readSummary);
};

export const listRecipesByIds = async (database, mealIds) => {
  const rows = await database.getAll(
    `SELECT ${SUMMARY_COLUMNS} FROM ${RECIPES_WITH_STATES}
     WHERE meal_id IN ${LISTED_VALUES}`,
    [JSON.stringify(mealIds)],
  );
  return rows.map(readSummary);
};

export const listRecipesWithIngredients = async (database) => {
  const rows = await database.getAll(
    `SELECT ${SUMMARY_COLUMNS}, ${SCALING_COLUMNS} FROM ${RECIPES_WITH_STATES}
     ORDER BY sort_name, meal_id`,
    [],
  );
  return rows.map(readRecipe);
};

export const getRecipe = async (database, mealId) => {
  const row = await database.getFirst(
    `SELECT ${SUMMARY_COLUMNS}, ${SCALING_COLUMNS}, instructions,
       coalesce(step_index, 0) AS stepIndex
     FROM ${RECIPES_WITH_STATES} WHERE meal_id = ?`,
    [mealId],
  );
  return row && readRecipe(row);
};

const listDistinctValues = async (database, column) => {
  const rows = await database.getAll(
    `SELECT DISTINCT ${column} AS value FROM recipes WHERE ${column} <> '' ORDER BY 1`,
    [],
  );
  return rows.map(({ value }) => value);
};

export const listCategories = (database) => listDistinctValues(database, 'category');

export const listAreas = (database) => listDistinctValues(database, 'area');

export const listUncachedMealIds = async (database, mealIds) => {
  const rows = await database.getAll(
    'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT meal_id FROM recipes)',
    [JSON.stringify(mealIds)],
  );
  return rows.map(({ value }) => value);
};

/** Adds or updates `recipes`. A recipe that the provider no longer lists stays. */
export const saveRecipes = (database, recipes) => {
  const rows = recipes.map((recipe) => [
    recipe.mealId,
    recipe.name,
    getSortTitle(recipe.name),
    getSearchText(recipe),
    recipe.category,
    recipe.area,
    recipe.thumbUrl,
    recipe.baseServings,
    JSON.stringify(recipe.ingredients),
    recipe.instructions,
  ]);
  return database.writeStatement(
    ['recipes'],
    `INSERT INTO recipes (meal_id, name, sort_name, search_text, category, area, thumb_url,
         base_servings, ingredients, instructions, cached_at)
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
         value ->> 6, value ->> 7, value ->> 8, value ->> 9, ?
       FROM json_each(?) WHERE TRUE
       ON CONFLICT DO UPDATE SET name = excluded.name, sort_name = excluded.sort_name,
         search_text = excluded.search_text, category = excluded.category, area = excluded.area,
         thumb_url = excluded.thumb_url, base_servings = excluded.base_servings,
         ingredients = excluded.ingredients, instructions = excluded.instructions,
         cached_at = excluded.cached_at`,
    [Date.now(), JSON.stringify(rows)],
  );
};

const saveStateColumn = (database, mealId, column, value) =>
  database.writeStatement(
    ['recipe_states'],
    `INSERT INTO recipe_states (meal_id, ${column}) VALUES (?, ?)
       ON CONFLICT DO UPDATE SET ${column} = excluded.${column}`,
    [mealId, value],
  );

export const saveFavourite = (database, { mealId, isFavourite }) =>
  saveStateColumn(database, mealId, 'is_favourite', Number(isFavourite));

export const saveServings = (database, { mealId, servings }) =>
  saveStateColumn(database, mealId, 'servings', servings);

export const saveStepIndex = (database, { mealId, stepIndex }) =>
  saveStateColumn(database, mealId, 'step_index', stepIndex);
