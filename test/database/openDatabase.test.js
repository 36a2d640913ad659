import { openDatabase } from '../../database/openDatabase';
import { createNodeDatabase } from '../../dev/standIns/createNodeDatabase';

const NOTES_MIGRATION = 'CREATE TABLE notes (text TEXT PRIMARY KEY)';

let database;

const insertNote = (transaction, text) => transaction.run('INSERT INTO notes VALUES (?)', [text]);

const writeAndFail = () =>
  database.write(['notes'], async (transaction) => {
    await insertNote(transaction, 'failed');
    throw new Error('task failed');
  });

beforeEach(async () => {
  database = await openDatabase(createNodeDatabase(':memory:'), [NOTES_MIGRATION]);
});

afterEach(() => database.close());

test('foreign keys are enforced', async () => {
  const write = database.write([], (transaction) =>
    transaction.execute("CREATE TABLE tags (note REFERENCES notes); INSERT INTO tags VALUES ('x')"),
  );
  await expect(write).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_FOREIGNKEY' });
});

test('a failed write is rolled back without affecting a concurrent one', async () => {
  await Promise.allSettled([
    writeAndFail(),
    database.write(['notes'], (transaction) => insertNote(transaction, 'kept')),
  ]);
  expect(await database.getAll('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
});

test('a single statement is not rolled back with a concurrent failed write', async () => {
  await Promise.allSettled([
    writeAndFail(),
    database.writeStatement(['notes'], 'INSERT INTO notes VALUES (?)', ['kept']),
  ]);
  expect(await database.getAll('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
});

test('a write that SQLite rolled back itself rejects with its own error', async () => {
  const write = database.write([], (transaction) =>
    transaction.run("INSERT OR ROLLBACK INTO notes VALUES ('same'), ('same')"),
  );
  await expect(write).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_PRIMARYKEY' });
});

test('subscribers hear of committed writes only', async () => {
  const listener = jest.fn();
  database.subscribe(listener);
  await expect(writeAndFail()).rejects.toThrow('task failed');
  await database.write(['notes'], (transaction) => insertNote(transaction, 'kept'));
  expect(listener.mock.calls).toEqual([[['notes']]]);
});

test('an unsubscribed listener is not called', async () => {
  const listener = jest.fn();
  const unsubscribe = database.subscribe(listener);
  unsubscribe();
  await database.write(['notes'], (transaction) => insertNote(transaction, 'kept'));
  expect(listener).not.toHaveBeenCalled();
});
