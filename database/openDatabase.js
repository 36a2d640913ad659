import PQueue from 'p-queue';

import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
`;

const runTransaction = async (connection, task) => {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as SQLITE_FULL.
    if (await connection.isInTransaction()) {
      await connection.execute('ROLLBACK');
    }
    throw error;
  }
};

/**
 * Opens and migrates the app's one SQLite connection, and returns the object that every
 * repository function takes as its first parameter.
 */
export const openDatabase = async (databaseAdapter, migrations = MIGRATIONS) => {
  const connection = await databaseAdapter.open();
  await connection.execute(CONNECTION_PRAGMAS);

  // Transactions on a shared connection must not overlap.
  const writeQueue = new PQueue({ concurrency: 1 });
  const listeners = new Set();

  const database = {
    getAll: connection.getAll,
    getFirst: connection.getFirst,

    /** Runs `task(transaction)` atomically, then reports `changedTables` to the subscribers. */
    write: async (changedTables, task) => {
      const result = await writeQueue.add(() => runTransaction(connection, task));
      listeners.forEach((listener) => listener(changedTables));
      return result;
    },

    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => writeQueue.add(connection.close),
  };

  await migrateDatabase(database, migrations);
  return database;
};
