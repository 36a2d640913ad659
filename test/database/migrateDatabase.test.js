import { migrateDatabase } from '../../database/migrateDatabase';
import { openDatabase } from '../../database/openDatabase';
import { createNodeDatabase } from '../../dev/standIns/createNodeDatabase';

const FIRST_MIGRATION = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first')";
const SECOND_MIGRATION = "INSERT INTO notes VALUES ('second')";

let database;

const listNotes = async () =>
  (await database.getAll('SELECT text FROM notes')).map((note) => note.text);

beforeEach(async () => {
  database = await openDatabase(createNodeDatabase(':memory:'), [FIRST_MIGRATION]);
});

afterEach(() => database.close());

test('only the missing migrations run', async () => {
  await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);
  expect(await listNotes()).toEqual(['first', 'second']);
});

test('a failed migration leaves nothing behind and runs again', async () => {
  await expect(
    migrateDatabase(database, [FIRST_MIGRATION, `${SECOND_MIGRATION}; DROP TABLE missing`]),
  ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);
  expect(await listNotes()).toEqual(['first', 'second']);
});

test('a database from a newer release is refused', async () => {
  await expect(migrateDatabase(database, [])).rejects.toMatchObject({
    messageKey: 'errors.databaseTooNew',
  });
});
