import { GAME_RECORD_TABLES, readGameRecords, writeGameRecords } from './gameRecords';
import { LIST_RECORD_TABLES, readListRecords, writeListRecords } from './listRecords';
import { MEDIA_RECORD_TABLES, readMediaRecords, writeMediaRecords } from './mediaRecords';

const BACKUP_TABLES = [...MEDIA_RECORD_TABLES, ...LIST_RECORD_TABLES, ...GAME_RECORD_TABLES];

/** Passes `task` a database whose every write joins one transaction. */
const writeAtomically = (database, changedTables, task) =>
  database.write(changedTables, (transaction) =>
    task({
      ...transaction,
      write: (_tables, innerTask) => innerTask(transaction),
      writeStatement: (_tables, sql, parameters) => transaction.run(sql, parameters),
    }),
  );

/** Returns everything that a backup holds. A save has paths in place of its files. */
export const readUserRecords = async (database) => ({
  ...(await readMediaRecords(database)),
  ...(await readListRecords(database)),
  ...(await readGameRecords(database)),
});

/** Writes all of `records` or none. */
export const writeUserRecords = (database, records) =>
  writeAtomically(database, BACKUP_TABLES, async (atomicDatabase) => {
    await writeMediaRecords(atomicDatabase, records);
    await writeListRecords(atomicDatabase, records);
    await writeGameRecords(atomicDatabase, records);
  });
