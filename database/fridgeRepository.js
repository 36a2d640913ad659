export const FRIDGE_TABLES = ['fridge_ingredients'];

export const listFridgeNames = async (database) => {
  const rows = await database.getAll('SELECT name FROM fridge_ingredients ORDER BY rowid', []);
  return rows.map(({ name }) => name);
};

export const addFridgeIngredient = (database, name) =>
  database.writeStatement(
    FRIDGE_TABLES,
    'INSERT OR IGNORE INTO fridge_ingredients (name, added_at) VALUES (?, ?)',
    [name, Date.now()],
  );

export const removeFridgeIngredient = (database, name) =>
  database.writeStatement(FRIDGE_TABLES, 'DELETE FROM fridge_ingredients WHERE name = ?', [name]);
