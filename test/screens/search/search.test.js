import { readFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { saveRecipes } from '../../../database/recipeRepository';
import { INDEX_BATCH_SIZE } from '../../../database/searchIndex';
import { addFavouriteStation } from '../../../database/stationRepository';
import { navigationRef } from '../../../navigation/navigationRef';
import { ROUTES } from '../../../navigation/routeNames';
import { mapValues } from '../../../utils/mapValues';
import { buildMp3 } from '../../support/buildMp3';
import { buildRecipe, buildStation } from '../../support/searchActions';
import { setUpApp } from '../../support/setUpApp';
import { FIXTURE_PATH } from '../../support/setUpBackup';
import { findControl, press, pressBack, queryControl, typeText } from '../../support/userActions';

const startApp = setUpApp();

const FIELD = 'Search everything';
const VIDEOS = {
  sourceKind: 'video',
  files: ['Low Orbit (2010).mkv', 'Night Ferry - S01E04 - Landfall.mkv'],
};

const TART = buildRecipe('Apple Tart');

const saveTart = ({ services }) => saveRecipes(services.database, [TART]);

const startSearch = async (text, options) => {
  const device = await startApp(options);
  await press('Search');
  await typeText(FIELD, text);
  return device;
};

/** Each statement of the app waits for `listener(sql)`. */
const runBeforeStatements = ({ adapters: { database } }, listener) => {
  const { open } = database;
  database.open = async () =>
    mapValues(await open(), (operation) => async (sql, ...parameters) => {
      await listener(sql);
      return operation(sql, ...parameters);
    });
};

const expectRoute = (name, params) =>
  waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params }));

test.each([
  ['a film', 'orb', /^Low Orbit/, ROUTES.titleDetail, { titleId: expect.stringMatching(/orbit/) }],
  [
    'a show',
    'fer',
    /^Night Ferry/,
    ROUTES.titleDetail,
    { titleId: expect.stringMatching(/ferry/) },
  ],
  ['an episode', 'land', /^Landfall/, ROUTES.player, { itemId: expect.stringMatching(/ferry/) }],
  ['an original game', 'tuck', /^Tuck In/, ROUTES.gameDetail, { gameId: 'original:tuck-in' }],
  ['the original album', 'even', /^Evenings In/, ROUTES.trackList, { albumId: 'evenings-in' }],
])('%s opens from its result', async (_, text, label, routeName, params) => {
  await startSearch(text, VIDEOS);
  await press(label);
  await expectRoute(routeName, params);
});

test('a cached recipe opens from its result', async () => {
  await startSearch('tart', { prepare: saveTart });
  await press(/^Apple Tart/);
  await expectRoute(ROUTES.recipeDetail, { mealId: TART.mealId });
});

test('a track plays from its result', async () => {
  const buildTrack = (title, track) => buildMp3({ title, track, album: 'Slack Water' });
  const device = await startSearch('tide', {
    sourceKind: 'music',
    files: { '1.mp3': buildTrack('Zebra', 1), '2.mp3': buildTrack('Low Tide', 2) },
  });

  await press(/^Low Tide/);

  await findControl(/^Low Tide.*Playing$/);
  expect(device.adapters.audio.getPlayingTitle()).toBe('Low Tide');
});

test('a favourite station plays from its result', async () => {
  await startSearch('jazz', {
    prepare: ({ services }) => addFavouriteStation(services.database, buildStation('Jazz FM')),
  });
  await press('Jazz FM');
  expect(await findControl('Jazz FM · Live radio')).toBeOnTheScreen();
});

test('a result on a missing drive names the drive instead of playing', async () => {
  await startSearch('land', { ...VIDEOS, prepare: ({ device }) => device.drive.unmount() });
  await press(/^Landfall.*Drive not found/);
  expect(await screen.findByText(/Connect.*USB/)).toBeOnTheScreen();
});

test('results catch up on returning from another screen', async () => {
  await startSearch('tart', { prepare: saveTart });
  await press(/^Apple Tart/);
  await press('Favourite');

  await pressBack();

  expect(await findControl(/^Apple Tart.*Favourite$/)).toBeOnTheScreen();
});

test('a restored station is found, and a restored show without its files is not', async () => {
  await startApp({ files: { 'backup.zip': readFileSync(FIXTURE_PATH) } });
  const restoreSteps = ['Settings', /^Backup and/, /^Restore a backup/, /^USB drive/, 'backup.zip'];
  for (const name of [...restoreSteps, 'Restore']) {
    await press(name);
  }
  await screen.findByText('Backup restored');
  await press('Close');
  await findControl(/^Restore a backup/);
  await pressBack();
  await pressBack();
  await press('Search');

  await typeText(FIELD, 'f');

  await findControl(/^Harbour FM/);
  expect(queryControl(/^Night Ferry/)).toBeNull();
});

test('a search without results repeats the text', async () => {
  await startSearch('xylophone');
  expect(await screen.findByText('Nothing found for “xylophone”')).toBeOnTheScreen();
});

test('clearing the text shows the introduction again', async () => {
  await startSearch('tuck');
  await findControl(/^Tuck In/);
  await press('Clear search');
  expect(await screen.findByText('One search for all of Snug')).toBeOnTheScreen();
});

test('results stay on screen until the next query answers', async () => {
  let pendingRead = Promise.resolve();
  let releaseRead;
  const prepare = ({ device }) => runBeforeStatements(device, () => pendingRead);
  await startSearch('tuck', { prepare });
  await findControl(/^Tuck In/);
  pendingRead = new Promise((resolve) => {
    releaseRead = resolve;
  });

  await typeText(FIELD, 'quilt');
  await screen.findByDisplayValue('quilt');

  expect(queryControl(/^Tuck In/)).not.toBeNull();
  releaseRead();
  await findControl(/^Quilt Quarrel/);
});

test('a search during background indexing waits for it, and finds the last entry', async () => {
  let releaseIndexing;
  const release = new Promise((resolve) => {
    releaseIndexing = resolve;
  });
  const holdIndexing = jest.fn(() => release);
  await startApp({
    prepare: async ({ device, services }) => {
      const pies = Array.from({ length: INDEX_BATCH_SIZE * 3 }, (_, index) => `Pie ${index}`);
      await saveRecipes(services.database, [...pies.map(buildRecipe), TART]);
      runBeforeStatements(device, (sql) => /INTO search_index/.test(sql) && holdIndexing());
    },
  });
  await waitFor(() => expect(holdIndexing).toHaveBeenCalled());
  await press('Search');
  await typeText(FIELD, 'tart');
  await screen.findByText('Getting your library ready to search…');

  releaseIndexing();

  expect(await findControl(/^Apple Tart/)).toBeOnTheScreen();
});

test.each([
  ['phone', true],
  ['tv', false],
])('on a %s, whether the keyboard opens on arrival is %s', async (layout, isExpected) => {
  await startSearch('', { layout });
  expect(screen.getByLabelText(FIELD).props.autoFocus).toBe(isExpected);
});
