import { screen, waitFor } from '@testing-library/react-native';

import KeepAwake from '../../../screens/games/player/KeepAwake';
import { buildCueSheet, buildPs1Disc } from '../../support/roms';
import { play, quitGame, setUpGamePlayer } from '../../support/setUpGamePlayer';
import { findControl, press, pressBack, queryControl } from '../../support/userActions';

const openGame = setUpGamePlayer();

const openMenu = async (options) => {
  const device = await openGame(options);
  const game = await play(device);
  await pressBack();
  return { ...device, game };
};

test('Back pauses the game and opens the menu', async () => {
  const { game } = await openMenu();

  expect(await findControl('Resume')).toBeOnTheScreen();
  await waitFor(() => expect(game.isPaused).toBe(true));
});

test('the menu of an original game has its title', async () => {
  const device = await openGame();
  await pressBack();
  await press('Games');
  await press(/^Ember Watch/);
  await play(device);

  await pressBack();

  expect(await screen.findByRole('heading', { name: 'Ember Watch' })).toBeOnTheScreen();
});

test.each(['Resume', 'Close'])('%s resumes the game and gives the page the focus', async (name) => {
  const { game, gamePage } = await openMenu({ layout: 'phone' });
  await waitFor(() => expect(game.isPaused).toBe(true));
  gamePage.requestFocus.mockClear();

  await press(name);

  await waitFor(() => expect(game.isPaused).toBe(false));
  expect(gamePage.requestFocus).toHaveBeenCalledTimes(1);
});

test('a running game shows no control that could take the focus', async () => {
  await play(await openGame());

  expect(queryControl(/./)).toBeNull();
});

test('the screen stays awake until the game is paused', async () => {
  await play(await openGame());
  expect(screen.UNSAFE_queryByType(KeepAwake)).not.toBeNull();

  await pressBack();

  expect(screen.UNSAFE_queryByType(KeepAwake)).toBeNull();
});

test('starting a game pauses the music', async () => {
  const device = await openGame();
  const { player } = device.adapters.audio;
  await pressBack();
  await press('Music');
  await press(/Original Music/);
  await press('Play');
  await waitFor(() => expect(player.state).toBe('playing'));
  await pressBack();
  await press('Games');
  await press(/^Star Hop/);

  await play(device);

  expect(player.state).not.toBe('playing');
});

test('Game Detail shows when the game was last played', async () => {
  const device = await openGame();
  expect(screen.getByText(/SNES · Not played yet/)).toBeOnTheScreen();

  await play(device);
  await quitGame();

  expect(await screen.findByText(/SNES · Played .* ago/)).toBeOnTheScreen();
});

test.each([
  ['phone', true],
  ['tv', false],
])('in the %s layout, hasTouchControls is %s', async (layout, hasTouchControls) => {
  const game = await play(await openGame({ layout }));

  expect(game.parameters.options).toMatchObject({ hasTouchControls });
});

test('a touch control gives haptic feedback', async () => {
  const device = await openGame({ layout: 'phone' });
  await play(device);

  await device.gamePage.emitEvent('hapticFeedback');

  expect(device.adapters.haptics.playKeyPress).toHaveBeenCalledTimes(1);
});

test('a remote can press Start from the menu', async () => {
  const { game } = await openMenu();

  await press('Press Start');

  await waitFor(() =>
    expect(game.inputs).toEqual([
      { port: 1, control: 'start', value: 1 },
      { port: 1, control: 'start', value: 0 },
    ]),
  );
});

test('the menu switches fast-forward on', async () => {
  const { game } = await openMenu();

  await press(/^Fast-forward/);

  await waitFor(() => expect(game.isFastForwarding).toBe(true));
});

test('Rewind runs the game backwards and then stops', async () => {
  const { game } = await openMenu();
  const rewindValues = [];
  Object.defineProperty(game, 'isRewinding', { set: (value) => rewindValues.push(value) });

  await press(/^Rewind/);

  await waitFor(() => expect(rewindValues).toEqual([true, false]));
});

test('scaling changes while the game runs', async () => {
  const { game } = await openMenu();

  await press('Game settings');
  await press(/^Smooth picture/);

  await waitFor(() => expect(game.options.scaling).toBe('smooth'));
});

test.each([
  [/^Four-player adapter/, { hasFourPlayerAdapter: true, hasAnalogController: false }],
  [/^Analogue controller/, { hasFourPlayerAdapter: false, hasAnalogController: true }],
])('the game starts with the %s setting', async (name, expectedGame) => {
  const device = await openGame({ system: 'ps1' });
  await press('Game settings');

  await press(name);
  await waitFor(() => expect(queryControl(name)).toBeChecked());
  await pressBack();

  expect((await play(device)).parameters.game).toMatchObject(expectedGame);
});

test('a game on two discs without a playlist can swap discs', async () => {
  const files = Object.fromEntries(
    ['Saga (Disc 1)', 'Saga (Disc 2)'].flatMap((name) => [
      [`${name}.cue`, buildCueSheet(`${name}.bin`)],
      [`${name}.bin`, buildPs1Disc()],
    ]),
  );
  const { game } = await openMenu({ system: 'ps1', files });

  await press('Swap disc · Disc 1');
  await press('Disc 2');

  await waitFor(() => expect(game).toMatchObject({ discIndex: 1, isPaused: false }));
});

test('a ROM that does not start is named, and Retry tries it again', async () => {
  const device = await openGame();
  device.gamePage.failCommand('start', 'invalidRom', { fileName: 'Star Hop.sfc' });

  await press('Play');

  expect(await screen.findByText(/^Star Hop\.sfc didn’t start/)).toBeOnTheScreen();
  device.gamePage.restoreCommand('start');
  expect((await play(device, 'Retry')).isPaused).toBe(false);
});

test('a game whose drive is missing names the drive and does not launch', async () => {
  const device = await openGame();
  await device.drive.unmount();
  await device.restart();
  await screen.findByText(/Connect the drive that holds “USB”/);

  await press('Play');

  expect(device.gamePage.isMounted()).toBe(false);
});
