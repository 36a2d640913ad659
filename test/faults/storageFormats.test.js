import '../../locales/initializeTranslations';

import * as fs from 'node:fs/promises';
import path from 'node:path';

import Database from 'better-sqlite3';

import { getButtonMappings, listControllerBindings } from '../../database/controllerRepository';
import { getBios, getCore } from '../../database/coreRepository';
import { listFridgeNames } from '../../database/fridgeRepository';
import { listGames } from '../../database/gameRepository';
import { listGroceryItems } from '../../database/groceryRepository';
import { listContinueWatching, listNextUp } from '../../database/playbackRepository';
import { getRecipe } from '../../database/recipeRepository';
import { getSaveState } from '../../database/saveStateRepository';
import { searchLibrary } from '../../database/searchRepository';
import { listFavouriteStations } from '../../database/stationRepository';
import { listTimers } from '../../database/timerRepository';
import { listWatchlist } from '../../database/watchlistRepository';
import { createServices } from '../../services/createServices';
import { findBatterySave } from '../../services/games/saves/batterySaves';
import { createSession } from '../../webview/originals/engine/createSession';
import { GAMES } from '../../webview/originals/games';
import { createTestDevice } from '../support/createTestDevice';
import { openTestDatabase } from '../support/openTestDatabase';
import { GAME_ID } from '../support/setUpBackup';
import { stepFrames } from '../webview/originals/support/sessions';

describe('storage format 1', () => {
  let device;
  let services;
  let database;

  beforeAll(async () => {
    const getPath = (name) => path.join(__dirname, '../fixtures/storage/format-1', name);
    device = await createTestDevice();
    const { appFiles, settingsStore } = device.adapters;
    // Unsafe mode allows the dump to write the full-text index's own tables.
    new Database(path.join(device.directory, 'snug.db'))
      .unsafeMode()
      .exec(await fs.readFile(getPath('database.sql'), 'utf8'))
      .close();
    await fs.cp(getPath('saves'), appFiles.resolveHostPath('saves'), { recursive: true });
    await settingsStore.setItem('settings', await fs.readFile(getPath('settings.json'), 'utf8'));

    services = await createServices(device.adapters);
    ({ database } = services);
  });

  afterAll(() => services.stop().then(device.dispose));

  const listTitleNames = async (list) => (await list(database)).map(({ title }) => title);

  const readSaves = async (gameId) => {
    const { appFiles } = device.adapters;
    const batterySave = await findBatterySave({ database, appFiles }, gameId);
    const state = await getSaveState(database, gameId, 1);
    return Promise.all([batterySave, state].map(({ filePath }) => appFiles.readBytes(filePath)));
  };

  test('migrates to the schema of a new installation', async () => {
    const query = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
    const newDatabase = await openTestDatabase();
    const expectedSchema = await newDatabase.getAll(query).finally(newDatabase.close);

    expect(await database.getAll(query)).toEqual(expectedSchema);
  });

  test('passes the integrity and foreign key checks', async () => {
    expect(await database.getAll('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(await database.getAll('PRAGMA foreign_key_check')).toEqual([]);
  });

  test('keeps the settings', () => {
    expect(services.settingsStore.getState()).toMatchObject({
      appearance: 'dark',
      radioCountry: { code: 'GB' },
    });
  });

  test('keeps positions, watched episodes and the order of the watchlist', async () => {
    expect(await listContinueWatching(database)).toContainEqual(
      expect.objectContaining({ title: 'Salt Harbour', positionSec: 1200 }),
    );
    expect(await listNextUp(database)).toMatchObject([{ title: 'Night Ferry', episode: 2 }]);
    expect(await listTitleNames(listWatchlist)).toEqual([
      'Night Ferry',
      expect.stringMatching(/^Été/),
      'Glasswing',
    ]);
  });

  test('keeps the kitchen', async () => {
    expect(await getRecipe(database, '52772')).toMatchObject({ isFavourite: true });
    expect(await listGroceryItems(database)).toMatchObject([{ name: 'Leeks', quantityText: '3' }]);
    expect(await listFridgeNames(database)).toEqual(['Butter']);
    expect(await listTimers(database)).toMatchObject([{ label: 'Leek pie', durationSec: 1800 }]);
  });

  test('keeps the queue and the favourite stations', async () => {
    await services.audio.start();

    expect(services.audio.playbackStore.getState().track).toMatchObject({ title: 'Ebb' });
    expect(await listFavouriteStations(database)).toMatchObject([{ name: 'Harbour FM' }]);
  });

  test('keeps games, cores and controllers', async () => {
    const games = await listGames(database, 'snes', { offset: 0, limit: 10 });

    expect(games).toMatchObject([{ title: 'Star Hop' }]);
    expect(await getCore(database, 'snes')).toMatchObject({ name: 'snes9x' });
    expect(await getBios(database)).toMatchObject({ name: 'scph5501.bin' });
    expect(await listControllerBindings(database)).toMatchObject([{ port: 2, deviceId: 'pad' }]);
    expect(await getButtonMappings(database)).toEqual({ pad: { a: { type: 'button', index: 3 } } });
  });

  test('keeps the search index', async () => {
    expect(await searchLibrary(database, 'driftw')).toMatchObject([
      { kind: 'track', records: [{ title: 'Driftwood' }] },
    ]);
  });

  test('keeps the in-game save and the state of a core game', async () => {
    const texts = (await readSaves(GAME_ID)).map((bytes) => Buffer.from(bytes).toString());
    expect(texts).toEqual(['world 2', 'castle']);
  });

  test.each(GAMES)('$id keeps its best score, and plays on from its state', async (game) => {
    const [batterySave, state] = await readSaves(`original:${game.id}`);
    const session = createSession({ game, seed: 1, batterySave });
    expect(session.getState().records.bestScore).toBeGreaterThan(0);

    session.loadState(state);
    stepFrames(session, 10);
    expect(session.getState().scene).toBe('play');
  });
});
