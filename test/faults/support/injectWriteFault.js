const FILE_WRITES = ['writeBytes', 'copyFromStorage', 'remove'];
const SQL_WRITES = ['execute', 'run'];

/** Returns `isCommit(sql)`, true for COMMIT and for a write outside a transaction. It must see every write. */
const createCommitDetector = () => {
  let isInTransaction = false;
  return (sql) => {
    if (sql === 'ROLLBACK') {
      isInTransaction = false;
      return false;
    }
    isInTransaction = sql.startsWith('BEGIN') || (isInTransaction && sql !== 'COMMIT');
    return !isInTransaction;
  };
};

const wrapFunctions = (adapter, names, wrap) => ({
  ...adapter,
  ...Object.fromEntries(names.map((name) => [name, wrap(adapter[name], name)])),
});

/**
 * Returns `adapters` for a process that is killed just before its write number `writeIndex`: that
 * call, and each later one, never settles. A transaction is one write, at its COMMIT. `killed`
 * resolves at that point. `release()` waits for the calls that had begun, then drops the connection
 * and any open transaction, as Android would.
 */
export const injectKill = (adapters, writeIndex) => {
  const startedCalls = [];
  let connection = null;
  let writeCount = 0;
  let reportKill;
  const killed = new Promise((resolve) => {
    reportKill = resolve;
  });

  const isCommit = createCommitDetector();
  const isWrite = (name, [sql]) =>
    SQL_WRITES.includes(name) ? isCommit(sql) : FILE_WRITES.includes(name);

  const wrap =
    (call, name) =>
    (...parameters) => {
      writeCount += Number(isWrite(name, parameters));
      if (writeCount > writeIndex) {
        reportKill();
        return new Promise(() => {});
      }
      startedCalls.push(call(...parameters));
      return startedCalls.at(-1);
    };

  const open = async () => {
    connection = await adapters.database.open();
    return wrapFunctions(connection, Object.keys(connection), wrap);
  };

  return {
    adapters: {
      ...adapters,
      database: { open },
      appFiles: wrapFunctions(adapters.appFiles, FILE_WRITES, wrap),
    },
    killed,
    release: () => Promise.allSettled(startedCalls).then(connection.close),
  };
};

/**
 * Gives `adapters` a disk on which, while `isFull` is set, each commit and each file write fails
 * with the message that the device gives. `isDatabaseSpared` leaves room for the database alone.
 */
export const injectFullDisk = (adapters) => {
  const disk = { isFull: false, isDatabaseSpared: false };
  const { database, appFiles } = adapters;

  const isCommit = createCommitDetector();
  const failCommit = (call) => (sql, parameters) =>
    isCommit(sql) && disk.isFull && !disk.isDatabaseSpared
      ? Promise.reject(new Error('Error code 13: database or disk is full'))
      : call(sql, parameters);
  const failFileWrite =
    (write) =>
    (...parameters) =>
      disk.isFull
        ? Promise.reject(new Error('write failed: ENOSPC (No space left on device)'))
        : write(...parameters);

  adapters.database = {
    ...database,
    open: async () => wrapFunctions(await database.open(), SQL_WRITES, failCommit),
  };
  adapters.appFiles = wrapFunctions(appFiles, ['writeBytes', 'copyFromStorage'], failFileWrite);
  return disk;
};
