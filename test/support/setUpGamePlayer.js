import { act, screen } from '@testing-library/react-native';

import { saveCore } from '../../database/coreRepository';
import { listGames } from '../../database/gameRepository';
import { navigationRef } from '../../navigation/navigationRef';
import { ROUTES } from '../../navigation/routeNames';
import { TEST_GAMES } from './roms';
import { setUpApp } from './setUpApp';
import { findControl, press, pressBack } from './userActions';

const CORE_NAMES = { snes: 'snes9x', ps1: 'pcsx_rearmed' };

/**
 * Call once in a test file. Returns `openGame({ system, files, layout, prepare })`, which starts the
 * app with one game and its core, shows its Game Detail, and resolves to the device with `gameId`.
 */
export const setUpGamePlayer = () => {
  const startApp = setUpApp();

  return async ({ system = 'snes', files, layout, prepare } = {}) => {
    let gameId;
    const device = await startApp({
      layout,
      files: files ?? TEST_GAMES[system].buildFiles('Star Hop'),
      sourceKind: 'games',
      prepare: async ({ device: { adapters }, services: { database } }) => {
        [{ id: gameId }] = await listGames(database, system, { offset: 0, limit: 1 });
        const paths = { scriptPath: 'core.js', wasmPath: 'core.wasm' };
        const name = CORE_NAMES[system];
        await saveCore(database, { system, name, version: '2.0', sha256: '', ...paths });
        await prepare?.({ database, appFiles: adapters.appFiles, gameId });
      },
    });

    const showDetail = async () => {
      await act(async () => navigationRef.navigate(ROUTES.gameDetail, { gameId }));
      await findControl('Play');
    };
    await showDetail();
    return { ...device, gameId, restart: () => device.restart().then(showDetail) };
  };
};

/** Presses the control that launches a game, and resolves to the running test game. */
export const play = async ({ gamePage }, controlName = 'Play') => {
  await press(controlName);
  return gamePage.findGame();
};

/** From the pause menu, saves to the empty `slot`. */
export const saveToSlot = async (slot) => {
  await press('Save to slot');
  await press(`Slot ${slot} · Empty`);
  await screen.findByText(`Saved to slot ${slot}`);
};

/** From a running game, returns to Game Detail. */
export const quitGame = async () => {
  await pressBack();
  await press('Quit');
  await findControl('Continue');
};
