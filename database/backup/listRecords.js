import { addFridgeIngredient, listFridgeNames } from '../fridgeRepository';
import { listGroceryItems, restoreGroceryItems } from '../groceryRepository';
import { listUncachedMealIds, saveRecipes } from '../recipeRepository';
import { addFavouriteStation, listFavouriteStations } from '../stationRepository';

export const LIST_RECORD_TABLES = [
  'favourite_stations',
  'fridge_ingredients',
  'grocery_items',
  'recipes',
  'recipe_states',
];

const listFavouriteRecipes = async (database) => {
  const rows = await database.getAll(
    `SELECT meal_id AS mealId, name, category, area, thumb_url AS thumbUrl,
       base_servings AS baseServings, servings, ingredients, instructions
     FROM recipe_states CROSS JOIN recipes USING (meal_id) WHERE is_favourite ORDER BY meal_id`,
  );
  return rows.map((row) => ({ ...row, ingredients: JSON.parse(row.ingredients) }));
};

export const readListRecords = async (database) => ({
  groceries: await listGroceryItems(database),
  fridge: await listFridgeNames(database),
  recipes: await listFavouriteRecipes(database),
  stations: await listFavouriteStations(database),
});

/** Adds each record after the device's own. `database` comes from `writeAtomically`. */
export const writeListRecords = async (database, { groceries, fridge, recipes, stations }) => {
  await restoreGroceryItems(database, [...(await listGroceryItems(database)), ...groceries]);
  for (const name of fridge) {
    await addFridgeIngredient(database, name);
  }
  for (const station of stations) {
    await addFavouriteStation(database, station);
  }

  const uncachedIds = await listUncachedMealIds(
    database,
    recipes.map(({ mealId }) => mealId),
  );
  await saveRecipes(
    database,
    recipes.filter(({ mealId }) => uncachedIds.includes(mealId)),
  );
  await database.run(
    `INSERT INTO recipe_states (meal_id, is_favourite, servings)
     SELECT value ->> 'mealId', 1, value ->> 'servings' FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET is_favourite = 1, servings = coalesce(servings, excluded.servings)`,
    [JSON.stringify(recipes)],
  );
};
