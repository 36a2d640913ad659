import { readFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { TEST_GAMES } from '../support/roms';
import { setUpApp } from '../support/setUpApp';
import { play, saveToSlot } from '../support/setUpGamePlayer';
import { findControl, press, pressBack, queryControl } from '../support/userActions';

const CORE_FILE_NAME = 'snes9x-legacy-wasm.data';

const startApp = setUpApp();

const playOriginalGame = async () => {
  const device = await startApp();
  await press('Games');
  await press(/^Ember Watch/);
  return { ...device, game: await play(device) };
};

test('acceptance 7: a SNES ROM with no core asks for one, and launches once it is added', async () => {
  const { gamePage } = await startApp({
    sourceKind: 'games',
    files: {
      ...TEST_GAMES.snes.buildFiles('Star Hop (USA)'),
      [CORE_FILE_NAME]: readFileSync(require.resolve(`@emulatorjs/core-snes9x/${CORE_FILE_NAME}`)),
    },
  });
  await press('Games');
  await press(/^Star Hop/);

  await press('Play');
  expect(await screen.findByText('Add a core for this system')).toBeOnTheScreen();
  expect(gamePage.isMounted()).toBe(false);

  await press('Open Core Manager');
  await press('Add cores');
  await press(/^USB drive/);
  await press(CORE_FILE_NAME);
  await press('Done');
  await pressBack();

  const { parameters } = await gamePage.findGame();
  expect(parameters.game).toMatchObject({
    core: { name: 'snes9x' },
    files: [{ name: 'Star Hop (USA).sfc' }],
  });
});

test('acceptance 8: a fifth gamepad shows "Up to four controllers", and ports 1-4 are bound', async () => {
  const { gamePage } = await playOriginalGame();
  for (const name of ['Red', 'Green', 'Blue', 'Gold']) {
    await gamePage.connectGamepad(name);
  }
  expect(screen.queryByText('Up to four controllers')).toBeNull();

  await gamePage.connectGamepad('Fifth');
  expect(await screen.findByText('Up to four controllers')).toBeOnTheScreen();

  await pressBack();
  await press('Controllers');
  for (const label of ['Port 1 · Red', 'Port 2 · Green', 'Port 3 · Blue', 'Port 4 · Gold']) {
    expect(await findControl(`${label} · Reassign`)).toBeOnTheScreen();
  }
  expect(queryControl(/Fifth/)).toBeNull();
});

test('acceptance 9: saving to slot 2 again asks first, and Load slot 2 restores the state', async () => {
  const { game } = await playOriginalGame();
  game.counter = 10;
  await pressBack();
  await saveToSlot(2);
  await press('Resume');

  game.counter = 20;
  await pressBack();
  await press('Save to slot');
  await press(/^Slot 2 · \d/);
  expect(await screen.findByText('Overwrite slot 2?')).toBeOnTheScreen();
  await press('Overwrite');
  await screen.findByText('Saved to slot 2');

  game.counter = 30;
  await press('Load slot');
  await press(/^Slot 2 · \d/);
  await waitFor(() => expect(game).toMatchObject({ counter: 20, isPaused: false }));
});
