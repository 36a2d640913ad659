import PQueue from 'p-queue';

import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
`;

// SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite reports them only in the message.
const DAMAGE_PATTERN = /disk image is malformed|malformed database schema|file is not a database/;

export const isDamagedDatabaseError = (error) => DAMAGE_PATTERN.test(error?.message);

/** Keeps the closed database under another name, so that the next launch creates an empty one. */
export const setDatabaseAside = (databaseAdapter) =>
  databaseAdapter.setAside(`snug-damaged-${Date.now()}.db`);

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

  // Transactions on a shared connection must not overlap.
  const writeQueue = new PQueue({ concurrency: 1 });
  const listeners = new Set();

  let reportDamage;
  const whenDamaged = new Promise((resolve) => {
    reportDamage = resolve;
  });
  const inspectError = (error) => {
    if (isDamagedDatabaseError(error)) {
      reportDamage();
    }
    throw error;
  };

  const enqueueWrite = async (changedTables, write) => {
    const result = await writeQueue.add(write).catch(inspectError);
    listeners.forEach((listener) => listener(changedTables));
    return result;
  };

  const database = {
    getAll: (sql, parameters) => connection.getAll(sql, parameters).catch(inspectError),
    getFirst: (sql, parameters) => connection.getFirst(sql, parameters).catch(inspectError),

    /** Resolves when a statement finds the file damaged. SQLite notices only the pages it reads. */
    whenDamaged,

    /** Runs `task(transaction)` atomically, then reports `changedTables` to the subscribers. */
    write: (changedTables, task) =>
      enqueueWrite(changedTables, () => runTransaction(connection, task)),

    /** As `write` for one statement, which is atomic without the calls for BEGIN and COMMIT. */
    writeStatement: (changedTables, sql, parameters) =>
      enqueueWrite(changedTables, () => connection.run(sql, parameters)),

    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => writeQueue.add(connection.close),
  };

  try {
    await connection.execute(CONNECTION_PRAGMAS);
    await migrateDatabase(database, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return database;
};
