import { screen, waitFor } from '@testing-library/react-native';

import { TEST_TMDB_API_KEY } from '../../dev/tmdbKeys';
import { buildMp3 } from '../support/buildMp3';
import {
  addRecipeToList,
  listGroceryLabels,
  openRecipe,
  startRecipes,
} from '../support/recipeActions';
import { setUpApp } from '../support/setUpApp';
import { play, quitGame, saveToSlot } from '../support/setUpGamePlayer';
import { findControl, press, pressBack, queryControl } from '../support/userActions';

const startApp = setUpApp();

const writeAppFiles =
  (sizesByPath) =>
  async ({ device }) => {
    for (const [path, sizeBytes] of Object.entries(sizesByPath)) {
      await device.adapters.appFiles.writeBytes(path, new Uint8Array(sizeBytes));
    }
  };

const openStorage = async () => {
  await press('Settings');
  await press(/^Storage/);
  await findControl(/^Clear caches/);
};

const confirmClear = async () => {
  await press(/^Clear caches/);
  await press('Clear');
};

const leaveSettings = async () => {
  await pressBack();
  await pressBack();
};

const clearCaches = async () => {
  await openStorage();
  await confirmClear();
  await screen.findByText('Caches cleared');
};

const findSizeOf = (title) => screen.findByLabelText(new RegExp(`^${title} · (?!0 kB)`));

/** Resolves once a card shows a picture whose file exists under `directory`. */
const waitForPicture = ({ adapters: { appFiles } }, directory) =>
  waitFor(async () => {
    const sources = screen.getAllByTestId('artwork-image').map(({ props }) => props.source);
    const [path] = JSON.stringify(sources).match(new RegExp(`${directory}/[^"]+`));
    expect(await appFiles.exists(path)).toBe(true);
  });

describe('Storage', () => {
  test('shows the size of each kind', async () => {
    await startApp({
      prepare: writeAppFiles({
        'cache/game-files/disc/a.bin': 2_000_000,
        'cache/game-playlist/discs.m3u': 500_000,
        'saves/game/slot': 40_000,
        'cores/abc/core.wasm': 700_000,
        'bios/ps1.bin': 500_000,
      }),
    });

    await openStorage();

    expect(screen.getByLabelText('Temporary copies · 2.5 MB')).toBeOnTheScreen();
    expect(screen.getByLabelText('Game saves · 40 kB')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cores and BIOS · 1.2 MB')).toBeOnTheScreen();
    expect(await findSizeOf('Library database')).toBeOnTheScreen();
  });

  test('Cancel removes nothing', async () => {
    const path = 'cache/game-files/a.bin';
    const { adapters } = await startApp({ prepare: writeAppFiles({ [path]: 10 }) });
    await openStorage();

    await press(/^Clear caches/);
    await press('Cancel');

    expect(queryControl(/^Clearing/)).toBeNull();
    expect(await adapters.appFiles.exists(path)).toBe(true);
  });

  test('a failure to clear is reported in place of success', async () => {
    const { adapters } = await startApp();
    await openStorage();
    adapters.appFiles.remove = () => Promise.reject(new Error('EIO'));

    await confirmClear();

    expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
    expect(screen.queryByText('Caches cleared')).toBeNull();
  });
});

describe('Clear caches', () => {
  test('removes temporary copies and keeps cores', async () => {
    await startApp({
      prepare: writeAppFiles({ 'cache/game-files/a.bin': 5000, 'cores/abc/core.wasm': 7000 }),
    });

    await clearCaches();

    expect(await screen.findByLabelText('Temporary copies · 0 kB')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cores and BIOS · 7 kB')).toBeOnTheScreen();
  });

  test('removes what a killed backup left behind', async () => {
    const path = 'cache/backup/records';
    const { adapters } = await startApp({ prepare: writeAppFiles({ [path]: 10 }) });

    await clearCaches();

    expect(await adapters.appFiles.exists(path)).toBe(false);
  });

  test('empties the image library’s cache', async () => {
    const { systemInfo } = (await startApp()).adapters;
    jest.spyOn(systemInfo, 'clearImageCache');

    await clearCaches();

    expect(systemInfo.clearImageCache).toHaveBeenCalledTimes(1);
  });

  test('keeps a save state, which still loads', async () => {
    const device = await startApp();
    await press('Games');
    await press(/^Ember Watch/);
    const savedGame = await play(device);
    savedGame.counter = 42;
    await pressBack();
    await saveToSlot(1);
    await press('Resume');
    await quitGame();
    await pressBack();

    await clearCaches();
    await findSizeOf('Game saves');
    await leaveSettings();
    await press(/^Ember Watch/);
    await press(/^Slot 1 · \d/);
    const loadedGame = await play(device, /^Load slot/);

    expect(loadedGame.counter).toBe(42);
  });

  test('keeps favourite recipes and the grocery list for use offline', async () => {
    const device = await startRecipes(startApp, [
      'Shakshuka',
      'Butter Bean Bake',
      'Apple and Almond Tart',
    ]);
    await addRecipeToList('Butter Bean Bake');
    await openRecipe('Shakshuka');
    await press('Favourite');
    await findControl('Remove from favourites');
    await pressBack();
    device.adapters.network.setConnected(false);

    await clearCaches();
    await device.restart();
    await press('Recipes');

    expect(await findControl(/^Shakshuka/)).toBeOnTheScreen();
    expect(queryControl(/^Apple and Almond Tart/)).toBeNull();
    await press(/^Grocery List/);
    await waitFor(() => expect(listGroceryLabels()).toContain('Onion · 1'));
  });

  test('removes recipe pictures, which come back by themselves', async () => {
    const device = await startRecipes(startApp, ['Shakshuka']);
    await waitForPicture(device, 'cache/recipes');

    await clearCaches();
    await screen.findByLabelText('Recipe pictures · 0 kB');
    await leaveSettings();

    await waitForPicture(device, 'cache/recipes');
  });

  test('removes album covers, which come back by themselves', async () => {
    const device = await startApp({
      files: { 'a.mp3': buildMp3({ album: 'Live', title: 'Encore', cover: Buffer.alloc(900, 1) }) },
      sourceKind: 'music',
      prepare: ({ services }) => services.music.waitForTags(),
    });
    await device.adapters.appFiles.writeBytes('cache/covers/unused', new Uint8Array(10));

    await clearCaches();
    await leaveSettings();
    await press('Music');

    expect(await device.adapters.appFiles.exists('cache/covers/unused')).toBe(false);
    await waitForPicture(device, 'cache/covers');
  });

  describe('with a manual match on the Watchlist, while offline', () => {
    const clearMatchedFilm = async () => {
      const device = await startApp({
        files: ['Salt Harbour (1994).mkv'],
        sourceKind: 'video',
        prepare: ({ services }) =>
          services.media.keys.saveKey(TEST_TMDB_API_KEY).then(services.media.waitForMatching),
      });
      await press('Media');
      await press(/^Salt Harbour/);
      await press('Fix Match');
      await press('Salt Harbour · 2021 · Film');
      await screen.findByText(/^Matched to/);
      await press('Add to Watchlist');
      await findControl('Remove from Watchlist');
      await pressBack();
      await waitForPicture(device, 'cache/tmdb');
      device.adapters.network.setConnected(false);
      await clearCaches();
      await screen.findByLabelText('Film and show artwork · 0 kB');
      await leaveSettings();
      return device;
    };

    test('keeps the match and the Watchlist', async () => {
      await clearMatchedFilm();

      await press(/^Salt Harbour · 2021/);

      expect(await findControl('Remove from Watchlist')).toBeOnTheScreen();
    });

    test('the poster comes back by itself with the network', async () => {
      const device = await clearMatchedFilm();

      device.adapters.network.setConnected(true);

      await waitForPicture(device, 'cache/tmdb');
    });
  });
});
