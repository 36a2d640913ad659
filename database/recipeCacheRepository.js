/** Returns the resources that were fetched between `sinceMs` and now. */
export const listSyncedResources = async (database, sinceMs) => {
  // A time in the future means that the clock was wrong, as it often is on a TV box.
  const rows = await database.getAll(
    'SELECT resource FROM recipe_syncs WHERE synced_at BETWEEN ? AND ?',
    [sinceMs, Date.now()],
  );
  return rows.map(({ resource }) => resource);
};

export const recordSync = (database, resource) =>
  database.writeStatement(
    ['recipe_syncs'],
    'INSERT OR REPLACE INTO recipe_syncs (resource, synced_at) VALUES (?, ?)',
    [resource, Date.now()],
  );

export const listProviderIngredients = async (database) => {
  const rows = await database.getAll('SELECT name FROM provider_ingredients ORDER BY rowid', []);
  return rows.map(({ name }) => name);
};

export const saveProviderIngredients = (database, names) =>
  database.writeStatement(
    ['provider_ingredients'],
    'INSERT OR IGNORE INTO provider_ingredients (name) SELECT value FROM json_each(?)',
    [JSON.stringify(names)],
  );

/**
 * Empties the cache, except for recipes that are favourites, being cooked, or named by the grocery
 * list or a timer. Resolves to the image URLs of the deleted recipes.
 */
export const deleteUnusedRecipes = (database) =>
  database.write(['recipes', 'recipe_syncs', 'provider_ingredients'], async (transaction) => {
    const isUnused = `meal_id NOT IN (
      SELECT meal_id FROM recipe_states WHERE is_favourite OR step_index > 0
      UNION SELECT source_meal_id FROM grocery_items WHERE source_meal_id IS NOT NULL
      UNION SELECT meal_id FROM kitchen_timers WHERE meal_id IS NOT NULL)`;
    const rows = await transaction.getAll(
      `SELECT thumb_url AS thumbUrl FROM recipes WHERE thumb_url IS NOT NULL AND ${isUnused}`,
      [],
    );
    await transaction.execute(`
      DELETE FROM recipes WHERE ${isUnused};
      DELETE FROM recipe_syncs;
      DELETE FROM provider_ingredients;
    `);
    return rows.map(({ thumbUrl }) => thumbUrl);
  });
