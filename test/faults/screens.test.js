import { act, screen, waitFor } from '@testing-library/react-native';

import { listGroceryItems } from '../../database/groceryRepository';
import { listSources } from '../../database/sourceRepository';
import { navigationRef } from '../../navigation/navigationRef';
import { ROUTES } from '../../navigation/routeNames';
import { openPlayers } from '../support/native/videoModule';
import { findLoadingPlayer, loadVideo } from '../support/playerActions';
import { openRecipe, startRecipes } from '../support/recipeActions';
import { setUpApp } from '../support/setUpApp';
import { findControl, listControlLabels, press, pressBack } from '../support/userActions';
import { holdCalls, listRouteNames, pressTwice } from './support/screenActions';

const startApp = setUpApp();
const FILM = 'Salt Harbour (1994).mkv';

const readDatabase = async ({ adapters }, read) => {
  const connection = await adapters.database.open();
  return read(connection).finally(connection.close);
};

const openFilm = async (options) => {
  const device = await startApp({ files: [FILM], sourceKind: 'video', ...options });
  await press(/^Salt Harbour/);
  await findControl('Play');
  return device;
};

const openPicker = async (options) => {
  const device = await startApp({ files: [FILM], ...options });
  await press('Settings');
  await press(/^Sources/);
  await press('Add a media folder');
  await press(/^USB drive/);
  return device;
};

describe('a double press', () => {
  // On a phone a screen stays mounted while it fades out.
  test('on Back leaves one screen', async () => {
    await openFilm({ layout: 'phone' });
    await act(async () => navigationRef.navigate(ROUTES.groceryList));
    await waitFor(() => expect(listControlLabels('Play')).toEqual([]));

    await pressTwice('Back');

    expect(listRouteNames()).toEqual([ROUTES.tabs, ROUTES.titleDetail]);
  });

  test('on Play opens one player', async () => {
    await openFilm();

    await pressTwice('Play');
    await loadVideo();

    expect(listRouteNames()).toEqual([ROUTES.tabs, ROUTES.titleDetail, ROUTES.player]);
    expect(openPlayers).toHaveLength(1);
  });

  test('on Add to Grocery List adds each amount once', async () => {
    const device = await startRecipes(startApp, ['Apple and Almond Tart']);
    await openRecipe('Apple and Almond Tart');

    await pressTwice('Add to Grocery List', { isBeforeRender: true });
    await screen.findByText(/^Added to your list/);

    const [{ quantityText }] = await readDatabase(device, listGroceryItems);
    expect(quantityText).toBe(device.fakes.mealDb.meals[0].strMeasure1);
  });

  test('on Use this folder adds one source', async () => {
    const device = await openPicker();

    await pressTwice('Use this folder', { isBeforeRender: true });
    await findControl(/^Salt Harbour/);

    expect(await readDatabase(device, listSources)).toHaveLength(1);
  });
});

describe('Back', () => {
  test('while a film loads releases its player', async () => {
    await openFilm();
    await press('Play');
    await findLoadingPlayer();

    await pressBack();

    await waitFor(() => expect(openPlayers).toEqual([]));
    expect(listRouteNames()).toEqual([ROUTES.tabs, ROUTES.titleDetail]);
  });

  test('during a first scan lets it finish', async () => {
    const { adapters } = await openPicker();
    await findControl('Use this folder');
    const releaseListing = holdCalls(adapters.storage, 'listDirectory');
    await press('Use this folder');
    await findControl('Cancel scan');

    await pressBack();
    await releaseListing();
    await press(/^Sources/);

    expect(await screen.findByText(/1 video/)).toBeOnTheScreen();
  });
});

test('after a revoked permission, a film names the permission and not the drive', async () => {
  await openFilm({
    prepare: async ({ device, services }) => {
      device.adapters.storage.hasAccess = async () => false;
      await services.sources.refreshReachability();
    },
  });

  await press('Play');

  // The banner and the toast.
  expect(await screen.findAllByText(/^Snug is no longer allowed to read “USB”/)).toHaveLength(2);
});
