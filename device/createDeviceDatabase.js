import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { FileSystem } from 'react-native-file-access';

const DATABASE_NAME = 'snug.db';
// The database itself moves last, so that a new one never meets the old write-ahead log.
const FILE_SUFFIXES = ['-wal', '-shm', ''];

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

  setAside: async (name) => {
    for (const suffix of FILE_SUFFIXES) {
      const path = `${defaultDatabaseDirectory}/${DATABASE_NAME}${suffix}`;
      if (await FileSystem.exists(path)) {
        await FileSystem.mv(path, `${defaultDatabaseDirectory}/${name}${suffix}`);
      }
    }
  },
});
