import { screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { play, quitGame, setUpGamePlayer } from '../../support/setUpGamePlayer';
import { findControl, press, pressBack } from '../../support/userActions';

// Indexes in the Gamepad API's standard layout.
const BUTTONS = { bottom: 0, top: 3, select: 8, start: 9 };

const openGame = setUpGamePlayer();

const playWithGamepads = async (...names) => {
  const device = await openGame();
  const game = await play(device);
  const gamepads = [];
  for (const name of names) {
    gamepads.push(await device.gamePage.connectGamepad(name));
  }
  return { ...device, game, gamepads };
};

const openControllersMenu = async () => {
  await pressBack();
  await press('Controllers');
};

const openControllersScreen = async () => {
  await pressBack();
  await press('Settings');
  await press(/^Controllers/);
  await findControl(/^Port 1/);
};

const remapBottomButton = async (gamepad) => {
  await openControllersMenu();
  await press(/^Change buttons on port 1/);
  await press('Bottom button · B in this game · Button 1');
  await gamepad.pressButtons(BUTTONS.top);
  await findControl('Bottom button · B in this game · Button 4');
};

test('Select+Start opens the menu', async () => {
  const { gamepads } = await playWithGamepads('Red');

  await gamepads[0].pressButtons(BUTTONS.select, BUTTONS.start);

  expect(await findControl('Resume')).toBeOnTheScreen();
});

test('the cancel button closes a menu that a gamepad opened', async () => {
  const { game, gamepads } = await playWithGamepads('Red');
  await gamepads[0].pressButtons(BUTTONS.select, BUTTONS.start);
  await findControl('Resume');

  // Android reports the cancel button as Back.
  await pressBack();

  await waitFor(() => expect(game.isPaused).toBe(false));
});

test('Back leaves from a menu that Back opened, though a gamepad is connected', async () => {
  await playWithGamepads('Red');
  await pressBack();

  await pressBack();

  expect(await findControl('Continue')).toBeOnTheScreen();
});

test('a disconnection pauses the game and names the gamepad', async () => {
  const { game, gamepads } = await playWithGamepads('Red', 'Green');

  await gamepads[1].disconnect();

  expect(await screen.findByText('Green on port 2 disconnected')).toBeOnTheScreen();
  expect(game.isPaused).toBe(true);
});

test('gamepad 2 is port 2 again after reconnecting', async () => {
  const { gamePage, gamepads } = await playWithGamepads('Red', 'Green');
  await gamepads[0].disconnect();
  await gamepads[1].disconnect();

  await gamePage.connectGamepad('Green');

  await press('Controllers');
  expect(await findControl('Port 2 · Green · Reassign')).toBeOnTheScreen();
});

test('a remote that reports as a gamepad takes no port', async () => {
  await playWithGamepads('Box Remote', 'Red');

  await openControllersMenu();

  expect(await findControl('Port 1 · Red · Reassign')).toBeOnTheScreen();
});

test('"Up to four controllers" shows inside an open menu', async () => {
  const { gamePage } = await playWithGamepads('Red', 'Green', 'Blue', 'Gold');
  await openControllersMenu();

  await gamePage.connectGamepad('Fifth');

  const menu = within(screen.UNSAFE_getAllByType(Modal).at(-1));
  expect(await menu.findByText('Up to four controllers')).toBeOnTheScreen();
});

test('Reassign closes the menu and focuses the page while it waits', async () => {
  const { gamePage } = await playWithGamepads('Red');
  await openControllersMenu();
  gamePage.requestFocus.mockClear();

  await press(/^Port 2/);

  expect(screen.getByText('Press any button on the controller for port 2')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  expect(gamePage.requestFocus).toHaveBeenCalledTimes(1);
});

test('Reassign gives the port to the gamepad that is pressed', async () => {
  const { gamepads } = await playWithGamepads('Red', 'Green');
  await openControllersMenu();

  await press(/^Port 1/);
  await gamepads[1].pressButtons(BUTTONS.bottom);

  expect(await findControl('Port 1 · Green · Reassign')).toBeOnTheScreen();
  expect(await findControl('Port 2 · Red · Reassign')).toBeOnTheScreen();
});

test('Back cancels Reassign', async () => {
  const { gamepads } = await playWithGamepads('Red', 'Green');
  await openControllersMenu();
  await press(/^Port 1/);

  await pressBack();
  await gamepads[1].pressButtons(BUTTONS.bottom);

  expect(await findControl('Port 1 · Red · Reassign')).toBeOnTheScreen();
});

test('a port chosen on the Controllers screen applies to the next game', async () => {
  const device = await openGame();
  await openControllersScreen();
  await device.gamePage.connectGamepad('Red');
  const gamepad = await device.gamePage.connectGamepad('Green');
  await press(/^Port 4/);
  await gamepad.pressButtons(BUTTONS.bottom);
  await findControl('Port 4 · Green · Reassign');

  await device.restart();
  const game = await play(device);
  await gamepad.pressButtons(BUTTONS.bottom);

  expect(game.inputs[0]).toEqual({ port: 4, control: 'b', value: 1 });
});

test('the Controllers screen reports a fifth gamepad', async () => {
  const { gamePage } = await openGame();
  await openControllersScreen();

  for (const name of ['Red', 'Green', 'Blue', 'Gold', 'Fifth']) {
    await gamePage.connectGamepad(name);
  }

  expect(await screen.findByText('Up to four controllers')).toBeOnTheScreen();
});

test('the Controllers screen has no string outside a Text, which Android cannot show', async () => {
  await openGame();
  await openControllersScreen();

  const children = screen.UNSAFE_root.findAllByType('View').flatMap((view) => view.children);

  expect(children.filter((child) => typeof child === 'string')).toEqual([]);
});

test('a remapped button applies to the running game', async () => {
  const { game, gamepads } = await playWithGamepads('Red');
  await remapBottomButton(gamepads[0]);
  await pressBack();
  await pressBack();
  await press('Resume');
  await waitFor(() => expect(game.isPaused).toBe(false));

  await gamepads[0].pressButtons(BUTTONS.top);

  expect(game.inputs[0]).toEqual({ port: 1, control: 'b', value: 1 });
});

test('a remapped button applies to later games', async () => {
  const device = await playWithGamepads('Red');
  await remapBottomButton(device.gamepads[0]);
  await pressBack();
  await pressBack();
  await press('Resume');
  await quitGame();

  const game = await play(device);
  await device.gamepads[0].pressButtons(BUTTONS.top);

  expect(game.inputs[0]).toEqual({ port: 1, control: 'b', value: 1 });
});

test('Reset restores the standard layout', async () => {
  const { gamepads } = await playWithGamepads('Red');
  await remapBottomButton(gamepads[0]);

  await press('Reset all buttons');

  expect(await findControl('Bottom button · B in this game · Button 1')).toBeOnTheScreen();
});
