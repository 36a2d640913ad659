import Database from 'better-sqlite3';

/** The `database` adapter on better-sqlite3. `filePath` may be ':memory:'. */
export const createNodeDatabase = (filePath) => ({
  open: async () => {
    const sqlite = new Database(filePath);
    return {
      execute: async (sql) => {
        sqlite.exec(sql);
      },
      run: async (sql, parameters = []) => {
        const { changes } = sqlite.prepare(sql).run(parameters);
        return { changeCount: changes };
      },
      getAll: async (sql, parameters = []) => sqlite.prepare(sql).all(parameters),
      getFirst: async (sql, parameters = []) => sqlite.prepare(sql).get(parameters) ?? null,
      isInTransaction: async () => sqlite.inTransaction,
      close: async () => {
        sqlite.close();
      },
    };
  },
});
