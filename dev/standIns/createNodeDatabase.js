import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';

import Database from 'better-sqlite3';

// expo-sqlite binds a whole number as INTEGER; better-sqlite3 does that only for a BigInt.
const convertIntegers = (parameters = []) =>
  parameters.map((value) => (Number.isSafeInteger(value) ? BigInt(value) : value));

/** The `database` adapter on better-sqlite3. `filePath` may be ':memory:'. */
export const createNodeDatabase = (filePath) => ({
  open: async () => {
    const sqlite = new Database(filePath);
    return {
      execute: async (sql) => {
        sqlite.exec(sql);
      },
      run: async (sql, parameters) => {
        const { changes } = sqlite.prepare(sql).run(convertIntegers(parameters));
        return { changeCount: changes };
      },
      getAll: async (sql, parameters) => sqlite.prepare(sql).all(convertIntegers(parameters)),
      getFirst: async (sql, parameters) =>
        sqlite.prepare(sql).get(convertIntegers(parameters)) ?? null,
      isInTransaction: async () => sqlite.inTransaction,
      close: async () => {
        sqlite.close();
      },
    };
  },

  setAside: async (name) => {
    const newPath = path.join(path.dirname(filePath), path.basename(name));
    for (const suffix of ['-wal', '-shm', ''].filter((end) => existsSync(filePath + end))) {
      await rename(filePath + suffix, newPath + suffix);
    }
  },
});
