/**
 * The first three tables cache TheMealDB. The others are the user's own, and refer to a recipe by
 * its provider id with no foreign key, so that they outlive the cache. See docs/recipes.md.
 */
export const RECIPES_MIGRATION = `
  CREATE TABLE recipes (
    meal_id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    sort_name TEXT NOT NULL,
    -- The normalised words of the name, category, area and ingredients, each after a space.
    search_text TEXT NOT NULL,
    category TEXT NOT NULL,
    area TEXT NOT NULL,
    thumb_url TEXT,
    base_servings INTEGER NOT NULL,
    cached_at INTEGER NOT NULL,
    -- A JSON array of { name, measure }.
    ingredients TEXT NOT NULL,
    instructions TEXT NOT NULL
  );
  -- Holds all that a list shows or searches, so that neither reads the long instructions.
  CREATE INDEX recipes_by_name
    ON recipes (sort_name, meal_id, name, category, area, thumb_url, search_text);
  CREATE INDEX recipes_by_category ON recipes (category, sort_name, meal_id);
  CREATE INDEX recipes_by_area ON recipes (area, sort_name, meal_id);

  CREATE TABLE provider_ingredients (name TEXT PRIMARY KEY);

  CREATE TABLE recipe_syncs (
    -- A first letter, or 'ingredients'.
    resource TEXT PRIMARY KEY,
    synced_at INTEGER NOT NULL
  );
  CREATE INDEX recipe_syncs_by_time ON recipe_syncs (synced_at);

  CREATE TABLE recipe_states (
    meal_id TEXT PRIMARY KEY,
    is_favourite INTEGER NOT NULL DEFAULT 0,
    servings INTEGER,
    step_index INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX recipe_states_in_use ON recipe_states (meal_id) WHERE is_favourite OR step_index > 0;

  CREATE TABLE grocery_items (
    id TEXT PRIMARY KEY,
    sort_order INTEGER NOT NULL,
    name TEXT NOT NULL,
    quantity_text TEXT NOT NULL,
    source_meal_id TEXT,
    source_name TEXT,
    is_checked INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  );
  CREATE INDEX grocery_items_in_order ON grocery_items (sort_order);
  CREATE INDEX grocery_items_by_recipe ON grocery_items (source_meal_id);

  CREATE TABLE fridge_ingredients (name TEXT PRIMARY KEY, added_at INTEGER NOT NULL);

  CREATE TABLE kitchen_timers (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL,
    meal_id TEXT,
    step_index INTEGER,
    duration_sec INTEGER NOT NULL,
    deadline_ms INTEGER NOT NULL
  );
  CREATE INDEX kitchen_timers_by_recipe ON kitchen_timers (meal_id);
  CREATE INDEX kitchen_timers_by_deadline ON kitchen_timers (deadline_ms)
`;
