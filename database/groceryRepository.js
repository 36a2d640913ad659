import uuid from 'react-native-uuid';

import { mergeItems } from '../utils/recipes/groceryList';

export const GROCERY_TABLES = ['grocery_items'];

export const listGroceryItems = async (database) => {
  const rows = await database.getAll(
    `SELECT id, name, quantity_text AS quantityText, source_meal_id AS sourceMealId,
       source_name AS sourceName, is_checked AS isChecked, created_at AS createdAt
     FROM grocery_items ORDER BY sort_order`,
    [],
  );
  return rows.map((row) => ({ ...row, isChecked: Boolean(row.isChecked) }));
};

/**
 * Replaces the list with `change(items)`, merged, and resolves to the previous items for
 * `restoreGroceryItems`. A list is short, so every change rewrites it.
 */
const changeItems = (database, change) =>
  database.write(GROCERY_TABLES, async (transaction) => {
    const previousItems = await listGroceryItems(transaction);
    await transaction.run('DELETE FROM grocery_items', []);
    await transaction.run(
      `INSERT INTO grocery_items (sort_order, id, name, quantity_text, source_meal_id, source_name,
         is_checked, created_at)
       SELECT key, value ->> 'id', value ->> 'name', value ->> 'quantityText',
         value ->> 'sourceMealId', value ->> 'sourceName', value ->> 'isChecked',
         value ->> 'createdAt'
       FROM json_each(?)`,
      [JSON.stringify(mergeItems(change(previousItems)))],
    );
    return previousItems;
  });

/** `entries` are `[{ name, quantityText }]`. Without a `recipe` they are manual entries. */
export const addGroceryItems = (database, { entries, recipe }) =>
  changeItems(database, (items) => [
    ...items,
    ...entries.map(({ name, quantityText }) => ({
      id: uuid.v4(),
      name,
      quantityText,
      sourceMealId: recipe?.mealId ?? null,
      sourceName: recipe?.name ?? null,
      isChecked: false,
      createdAt: Date.now(),
    })),
  ]);

/** `changes` holds any of `name`, `quantityText` and `isChecked`. */
export const updateGroceryItems = (database, { ids, changes }) =>
  changeItems(database, (items) =>
    items.map((item) => (ids.includes(item.id) ? { ...item, ...changes } : item)),
  );

export const deleteGroceryItems = (database, ids) =>
  changeItems(database, (items) => items.filter(({ id }) => !ids.includes(id)));

export const deleteCheckedGroceryItems = (database) =>
  changeItems(database, (items) => items.filter(({ isChecked }) => !isChecked));

export const restoreGroceryItems = (database, items) => changeItems(database, () => items);
