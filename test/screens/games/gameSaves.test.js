import { screen, waitFor } from '@testing-library/react-native';

import { writeSaveState } from '../../../services/games/saves/saveStates';
import { play, quitGame, saveToSlot, setUpGamePlayer } from '../../support/setUpGamePlayer';
import {
  findControl,
  press,
  pressBack,
  queryControl,
  setAppState,
} from '../../support/userActions';

const openGame = setUpGamePlayer();

/** Returns a `prepare` function that fills slot 3. */
const storeState =
  ({ text = '{"counter":7}', version = '2.0' } = {}) =>
  ({ gameId, ...saveStorage }) =>
    writeSaveState(saveStorage, {
      gameId,
      slot: 3,
      core: { name: 'snes9x', version },
      bytes: Buffer.from(text),
      thumbnail: Buffer.from('thumbnail'),
    });

const fillDisk = ({ adapters }) =>
  jest.spyOn(adapters.appFiles, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));

/** Resolves when `action` has caused a save, whose last step removes the previous files. */
const waitForSave = async ({ adapters }, action) => {
  const remove = jest.spyOn(adapters.appFiles, 'remove');
  await action();
  await waitFor(() => expect(remove).toHaveBeenCalledTimes(2));
  remove.mockRestore();
};

const saveInGame = (device, game, batterySave) =>
  waitForSave(device, () => {
    game.batterySave = batterySave;
    return device.gamePage.checkBatterySave();
  });

afterEach(() => setAppState('active'));

test('Continue returns to the moment of quitting', async () => {
  const device = await openGame();
  Object.assign(await play(device), { counter: 42, batterySave: 'castle' });
  await quitGame();

  expect(await play(device, 'Continue')).toMatchObject({ counter: 42, batterySave: 'castle' });
});

test('Back in the menu leaves the game and saves it as Quit does', async () => {
  const device = await openGame();
  Object.assign(await play(device), { counter: 42, batterySave: 'castle' });
  await pressBack();

  await pressBack();

  expect(await play(device, 'Continue')).toMatchObject({ counter: 42, batterySave: 'castle' });
});

test('Play starts from the beginning with the in-game save that was written on quit', async () => {
  const device = await openGame();
  Object.assign(await play(device), { counter: 42, batterySave: 'castle' });
  await quitGame();

  expect(await play(device)).toMatchObject({ counter: 0, batterySave: 'castle' });
});

test('an in-game save survives a process that is killed while the game runs', async () => {
  const device = await openGame();
  await saveInGame(device, await play(device), 'castle');

  await device.restart();

  expect((await play(device)).batterySave).toBe('castle');
});

test('a game that went to the background can be continued after the process is killed', async () => {
  const device = await openGame();
  (await play(device)).counter = 9;

  await waitForSave(device, () => setAppState('background'));
  await device.restart();

  expect((await play(device, 'Continue')).counter).toBe(9);
});

test('Continue is not offered once the in-game save is newer', async () => {
  const device = await openGame();
  await play(device);
  await quitGame();
  await saveInGame(device, await play(device, 'Continue'), 'castle');

  await device.restart();

  expect(queryControl('Continue')).toBeNull();
});

test('an in-game save that a slot rolled back can be restored', async () => {
  const device = await openGame();
  const game = await play(device);
  game.batterySave = 'village';
  await pressBack();
  await saveToSlot(1);
  game.batterySave = 'castle';
  await press('Load slot');
  await press(/^Slot 1/);
  await screen.findByText('Loaded slot 1');
  expect(game.batterySave).toBe('village');
  await quitGame();

  await press('Earlier saves');
  await press(/· Restore$/);
  await press('Restore');
  await screen.findByText('In-game save restored');

  expect((await play(device)).batterySave).toBe('castle');
});

test('Load slot on Game Detail starts from that state', async () => {
  const device = await openGame({ prepare: storeState() });

  await press(/^Slot 3 · \d+ \w+ \d{4}/);

  expect((await play(device, /^Load slot/)).counter).toBe(7);
});

test('Delete slot empties the slot after a confirmation', async () => {
  await openGame({ prepare: storeState() });

  await press(/^Slot 3/);
  await press('Delete slot');
  await press('Delete');

  expect(await findControl('Slot 3 · Empty')).toBeOnTheScreen();
});

test('cancelling an overwrite keeps the slot', async () => {
  const game = await play(await openGame({ prepare: storeState() }));
  await pressBack();
  await press('Save to slot');
  await press(/^Slot 3/);

  await press('Cancel');

  await pressBack();
  await press('Load slot');
  await press(/^Slot 3/);
  await waitFor(() => expect(game.counter).toBe(7));
});

test('a state from another core version names both before it loads', async () => {
  const device = await openGame({ prepare: storeState({ version: '1.4' }) });

  await press(/^Slot 3/);
  await press(/^Load slot/);

  expect(await screen.findByText(/made with snes9x 1\.4.*uses snes9x 2\.0/)).toBeOnTheScreen();
  expect((await play(device, 'Load anyway')).counter).toBe(7);
});

test('a damaged state is reported, and the game can start without it', async () => {
  const device = await openGame({ prepare: storeState({ text: 'damaged' }) });

  await press(/^Slot 3/);
  await press(/^Load slot/);

  expect(await screen.findByText(/This save is damaged/)).toBeOnTheScreen();
  expect((await play(device, 'Restart the game')).counter).toBe(0);
});

test('a failed save says why in the menu', async () => {
  const device = await openGame();
  await play(device);
  await pressBack();
  fillDisk(device);

  await press('Save to slot');
  await press('Slot 1 · Empty');

  expect(await screen.findByText(/wasn’t saved.*out of storage/)).toBeOnTheScreen();
});

test('an in-game save that failed is reported, and written on quit', async () => {
  const device = await openGame();
  (await play(device)).batterySave = 'castle';
  const writeBytes = fillDisk(device);
  await device.gamePage.checkBatterySave();
  await screen.findByText(/in-game save wasn’t stored/);

  writeBytes.mockRestore();
  await quitGame();

  expect((await play(device)).batterySave).toBe('castle');
});

test('Quit asks before leaving a game that could not be saved', async () => {
  const device = await openGame();
  await play(device);
  await pressBack();
  fillDisk(device);

  await press('Quit');

  expect(await screen.findByText('Quit without saving?')).toBeOnTheScreen();
  await press('Quit anyway');
  await waitFor(() => expect(device.gamePage.isMounted()).toBe(false));
});

test('a state is saved even when its thumbnail fails', async () => {
  const device = await openGame();
  (await play(device)).counter = 5;
  device.gamePage.failCommand('captureThumbnail', 'unexpected');

  await quitGame();

  expect((await play(device, 'Continue')).counter).toBe(5);
});

test('a crashed renderer offers the last save', async () => {
  const device = await openGame();
  const game = await play(device);
  await pressBack();
  await saveToSlot(5);
  game.counter = 12;
  await saveToSlot(2);

  await device.gamePage.crash();

  expect(await screen.findByText('The game stopped')).toBeOnTheScreen();
  expect((await play(device, 'Load last save')).counter).toBe(12);
});

test('a core that fails gives up its in-game save first', async () => {
  const device = await openGame();
  (await play(device)).batterySave = 'castle';

  await device.gamePage.emitEvent('error', { code: 'coreCrashed', message: 'Abort', values: {} });

  expect((await play(device, 'Restart the game')).batterySave).toBe('castle');
});
