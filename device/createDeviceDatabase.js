import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'snug.db';

// By default, closing finalises every statement, including those that FTS5 owns and frees again.
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

export const createDeviceDatabase = () => ({
  open: async () => {
    const sqlite = await openDatabaseAsync(DATABASE_NAME, OPEN_OPTIONS);
    return {
      execute: (sql) => sqlite.execAsync(sql),
      run: async (sql, parameters = []) => {
        const { changes } = await sqlite.runAsync(sql, parameters);
        return { changeCount: changes };
      },
      getAll: (sql, parameters = []) => sqlite.getAllAsync(sql, parameters),
      getFirst: (sql, parameters = []) => sqlite.getFirstAsync(sql, parameters),
      isInTransaction: () => sqlite.isInTransactionAsync(),
      close: () => sqlite.closeAsync(),
    };
  },
});
