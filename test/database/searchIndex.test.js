import { MIGRATIONS } from '../../database/migrations';
import { SEARCH_MIGRATION } from '../../database/migrations/008-search';
import { migrateDatabase } from '../../database/migrateDatabase';
import { openDatabase } from '../../database/openDatabase';
import { deleteUnusedRecipes } from '../../database/recipeCacheRepository';
import { saveFavourite, saveRecipes } from '../../database/recipeRepository';
import { searchLibrary } from '../../database/searchRepository';
import { addFavouriteStation, removeFavouriteStation } from '../../database/stationRepository';
import { createNodeDatabase } from '../../dev/standIns/createNodeDatabase';
import { buildMp3 } from '../support/buildMp3';
import { TEST_GAMES } from '../support/roms';
import { buildRecipe, buildStation, listSearchResults } from '../support/searchActions';
import { setUpAudio } from '../support/setUpAudio';

const app = setUpAudio();

const search = (text) => listSearchResults(app.services.database, text);

const scanFiles = async (kind, files = []) => {
  const { sources, music } = app.services;
  const { location } = app.device.drive;
  await app.device.drive.writeFiles(files);
  const source = await sources.addSource({ kind, location, label: 'USB' });
  await sources.scanSource(source.id);
  await music.waitForTags();
  return source;
};

const TAGS = { title: 'Tide Pool', album: 'Tide Tables', artist: 'Paper Boats' };

describe.each([
  ['a film', 'video', { 'Kept/Tide (2001).mkv': 9e8 }, ['film: Tide']],
  [
    'a show and its episode',
    'video',
    { 'Kept/Tides - S01E01 - Tide Mill.mkv': 9e8 },
    ['show: Tides', 'episode: Tide Mill'],
  ],
  ['a game', 'games', TEST_GAMES.nes.buildFiles('Kept/Tide'), ['game: Tide']],
  [
    'an album and its track',
    'music',
    { 'Kept/01.mp3': buildMp3(TAGS) },
    ['album: Tide Tables', 'track: Tide Pool'],
  ],
])('%s', (_, kind, files, expectedResults) => {
  let source;

  beforeEach(async () => {
    // Without another file, a scan would take the drive for unmounted.
    source = await scanFiles(kind, {
      ...files,
      'Other (1999).mkv': 9e8,
      'Other.mp3': buildMp3({ title: 'Other' }),
      ...TEST_GAMES.snes.buildFiles('Other'),
    });
    await search('tide');
  });

  const removeFiles = async () => {
    await app.device.drive.removeFile('Kept');
    await scanFiles(kind);
  };

  test('can be found after a scan', async () => {
    expect(await search('tide')).toEqual(expectedResults);
  });

  test('cannot be found once the file has gone', async () => {
    await removeFiles();
    expect(await search('tide')).toEqual([]);
  });

  test('can be found again when the file comes back', async () => {
    await removeFiles();
    await search('tide');
    await scanFiles(kind, files);
    expect(await search('tide')).toEqual(expectedResults);
  });

  test('cannot be found once the source is removed', async () => {
    await app.services.sources.removeSource(source.id);
    expect(await search('tide')).toEqual([]);
  });

  test('can be found as unreachable while the drive is out', async () => {
    await app.device.drive.unmount();
    await app.services.sources.refreshReachability();

    const groups = await searchLibrary(app.services.database, 'tide');

    expect(groups.map(({ records }) => Boolean(records[0].isReachable))).toEqual(
      expectedResults.map(() => false),
    );
  });
});

test('an artist’s name finds their albums and tracks', async () => {
  await scanFiles('music', { '01.mp3': buildMp3(TAGS) });
  expect(await search('boats')).toEqual(['album: Tide Tables', 'track: Tide Pool']);
});

test('new tags replace the old ones', async () => {
  await scanFiles('music', { '01.mp3': buildMp3(TAGS) });
  await search('tide');
  await scanFiles('music', { '01.mp3': buildMp3({ title: 'Reed Bed', album: 'Reed Songs' }) });

  expect(await search('tide')).toEqual([]);
  expect(await search('reed')).toEqual(['album: Reed Songs', 'track: Reed Bed']);
});

test('clearing the recipe cache leaves only the favourites', async () => {
  const { database } = app.services;
  const recipes = ['Apple Tart', 'Apple Pie'].map(buildRecipe);
  await saveRecipes(database, recipes);
  await saveFavourite(database, { mealId: recipes[0].mealId, isFavourite: true });
  expect(await search('apple')).toEqual(['recipe: Apple Pie', 'recipe: Apple Tart']);

  await deleteUnusedRecipes(database);

  expect(await search('apple')).toEqual(['recipe: Apple Tart']);
});

test('a station can be found only while it is a favourite', async () => {
  const station = buildStation('Jazz FM');
  await addFavouriteStation(app.services.database, station);
  expect(await search('jazz')).toEqual(['station: Jazz FM']);

  await removeFavouriteStation(app.services.database, station.uuid);

  expect(await search('jazz')).toEqual([]);
});

test('a row that INSERT OR REPLACE overwrites is found by its new name only', async () => {
  const { database } = app.services;
  await addFavouriteStation(database, buildStation('Jazz FM', { uuid: 'one' }));
  await search('jazz');

  await database.write([], (transaction) =>
    transaction.execute(`REPLACE INTO favourite_stations
      (uuid, name, stream_url, is_hls, tags, added_at) VALUES ('one', 'Folk FM', '', 0, '[]', 0)`),
  );

  expect(await search('jazz')).toEqual([]);
  expect(await search('fm')).toEqual(['station: Folk FM']);
});

test('the migration indexes what the database already holds', async () => {
  const earlierMigrations = MIGRATIONS.slice(0, MIGRATIONS.indexOf(SEARCH_MIGRATION));
  const database = await openDatabase(createNodeDatabase(':memory:'), earlierMigrations);
  await addFavouriteStation(database, buildStation('Jazz FM'));

  await migrateDatabase(database, MIGRATIONS);

  expect(await listSearchResults(database, 'jazz')).toEqual(['station: Jazz FM']);
  await database.close();
});
