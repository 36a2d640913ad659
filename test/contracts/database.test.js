import '../support/native/installNativeModules';

import { createNodeDatabase } from '../../dev/standIns/createNodeDatabase';
import { createDeviceDatabase } from '../../device/createDeviceDatabase';
import { FILES_DIRECTORY, getHostPath } from '../support/native/fakeDevice';

describe.each([
  ['device', createDeviceDatabase, `${FILES_DIRECTORY}/SQLite`],
  ['stand-in', () => createNodeDatabase(getHostPath('/snug.db')), ''],
])('database contract: %s', (_, createDatabase, directory) => {
  let connection;

  beforeEach(async () => {
    connection = await createDatabase().open();
    await connection.execute(`
      CREATE TABLE films (title TEXT UNIQUE, year INTEGER);
      INSERT INTO films VALUES ('Alien', 1979), ('Brazil', 1985);
    `);
  });

  afterEach(() => connection.close());

  test('getAll returns every row as an object', async () => {
    expect(await connection.getAll('SELECT * FROM films ORDER BY year')).toEqual([
      { title: 'Alien', year: 1979 },
      { title: 'Brazil', year: 1985 },
    ]);
  });

  test('getAll returns an empty array when no row matches', async () => {
    expect(await connection.getAll('SELECT * FROM films WHERE year = ?', [1900])).toEqual([]);
  });

  test('getFirst returns null when no row matches', async () => {
    expect(await connection.getFirst('SELECT * FROM films WHERE year = ?', [1900])).toBeNull();
  });

  test('run reports the number of changed rows', async () => {
    expect(await connection.run('UPDATE films SET year = ?', [null])).toEqual({ changeCount: 2 });
  });

  test.each([["'); DROP TABLE films; -- 千と千尋 🎬"], [5_000_000_000], [1.5], [null]])(
    'the parameter %p reads back unchanged',
    async (value) => {
      expect(await connection.getFirst('SELECT ? AS value', [value])).toEqual({ value });
    },
  );

  test('a whole number is bound as an integer', async () => {
    expect(await connection.getFirst('SELECT typeof(?) AS type', [7])).toEqual({ type: 'integer' });
  });

  test('a constraint violation rejects', async () => {
    await expect(connection.run("INSERT INTO films VALUES ('Alien', 1)")).rejects.toMatchObject({
      message: expect.stringContaining('UNIQUE'),
    });
  });

  test('isInTransaction follows BEGIN and ROLLBACK', async () => {
    await connection.execute('BEGIN');
    expect(await connection.isInTransaction()).toBe(true);
    await connection.execute('ROLLBACK');
    expect(await connection.isInTransaction()).toBe(false);
  });

  test('after setAside the next connection is to an empty database', async () => {
    await connection.close();
    await createDatabase().setAside('old.db');
    connection = await createDatabase().open();
    expect(await connection.getAll('SELECT name FROM sqlite_schema')).toEqual([]);
  });

  test('setAside keeps the file under the new name', async () => {
    await connection.close();
    await createDatabase().setAside('old.db');
    connection = await createNodeDatabase(getHostPath(`${directory}/old.db`)).open();
    expect(await connection.getAll('SELECT * FROM films')).toHaveLength(2);
  });

  test('rows remain after the database is reopened', async () => {
    await connection.close();
    connection = await createDatabase().open();
    expect(await connection.getAll('SELECT * FROM films')).toHaveLength(2);
  });
});
