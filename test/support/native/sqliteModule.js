import Database from 'better-sqlite3';
import path from 'node:path';

import { createDeviceDirectory, FILES_DIRECTORY, getHostPath } from './fakeDevice';

class NativeDatabase {
  constructor(databasePath) {
    this.databasePath = databasePath;
  }

  async initAsync() {
    this.sqlite = new Database(getHostPath(this.databasePath));
    // better-sqlite3 is compiled with foreign keys on; expo-sqlite is not.
    this.sqlite.pragma('foreign_keys = OFF');
  }

  async execAsync(sql) {
    this.sqlite.exec(sql);
  }

  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = this.sqlite.prepare(sql);
  }

  async isInTransactionAsync() {
    return this.sqlite.inTransaction;
  }

  async closeAsync() {
    this.sqlite.close();
  }
}

class NativeStatement {
  // Executes the first step; `getAllAsync` returns the rows after it.
  async runAsync(nativeDatabase, parametersByIndex) {
    const parameters = Object.values(parametersByIndex).map((value) =>
      Number.isInteger(value) ? BigInt(value) : value,
    );
    if (!this.statement.reader) {
      const { changes, lastInsertRowid } = this.statement.run(parameters);
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
    }
    const [firstRowValues = [], ...remainingRows] = this.statement.raw().all(parameters);
    this.remainingRows = remainingRows;
    return { changes: 0, lastInsertRowId: 0, firstRowValues };
  }

  async stepAsync() {
    return this.remainingRows.shift() ?? null;
  }

  async getAllAsync() {
    return this.remainingRows.splice(0);
  }

  async getColumnNamesAsync() {
    return this.statement.columns().map(({ name }) => name);
  }

  async finalizeAsync() {
    this.statement = null;
  }
}

/** SQLiteModule.kt of expo-sqlite. */
export const sqliteModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: `${FILES_DIRECTORY}/SQLite`,
  ensureDatabasePathExistsAsync: async (databasePath) =>
    createDeviceDirectory(path.dirname(databasePath)),
};
