import { screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '../../navigation/routeNames';
import { play, saveToSlot, setUpGamePlayer } from '../support/setUpGamePlayer';
import { findControl, press, pressBack } from '../support/userActions';
import { holdCalls, listRouteNames, pressTwice } from './support/screenActions';

const openGame = setUpGamePlayer();

const DETAIL_ROUTES = [ROUTES.tabs, ROUTES.gameDetail];

test('a disc whose drive is pulled says so, and continues from its last save', async () => {
  const device = await openGame({ system: 'ps1' });
  (await play(device)).counter = 7;
  await pressBack();
  await saveToSlot(1);
  await press('Resume');

  await device.drive.unmount();
  const values = { fileName: 'Star Hop.bin' };
  await device.gamePage.emitEvent('error', { code: 'fileUnreadable', message: '', values });
  await screen.findByText('Snug can’t read Star Hop.bin. Check that its drive is connected.');
  await device.drive.mount();

  expect((await play(device, 'Load last save')).counter).toBe(7);
});

test('a cartridge whose drive is pulled can still be saved', async () => {
  const device = await openGame();
  await play(device);
  await device.drive.unmount();

  await pressBack();
  await saveToSlot(1);

  await press('Load slot');
  expect(await findControl(/^Slot 1 · (?!Empty)/)).toBeOnTheScreen();
});

test('a double press on a slot writes one state', async () => {
  const device = await openGame();
  await play(device);
  const writeBytes = jest.spyOn(device.adapters.appFiles, 'writeBytes');
  await pressBack();
  await press('Save to slot');

  await pressTwice('Slot 1 · Empty', { isBeforeRender: true });
  await press('Quit');
  await findControl('Continue');

  expect(writeBytes.mock.calls.filter(([path]) => /slot-1.*state$/.test(path))).toHaveLength(1);
});

test('a double press on Quit leaves only the game', async () => {
  const device = await openGame({ layout: 'phone' });
  await play(device);
  await pressBack();

  await pressTwice('Quit', { isBeforeRender: true });
  await findControl('Continue');

  expect(listRouteNames()).toEqual(DETAIL_ROUTES);
});

test('Back while a game starts returns to its page, and the game can start again', async () => {
  const device = await openGame();
  const release = holdCalls(device.adapters.storage, 'getFileInfo');
  await press('Play');
  await screen.findByText('Starting…');

  await pressBack();
  await release();

  await waitFor(() => expect(listRouteNames()).toEqual(DETAIL_ROUTES));
  expect(await play(device)).toMatchObject({ isPaused: false });
});

test('Back while a slot is written leaves the game once the save is complete', async () => {
  const device = await openGame();
  await play(device);
  await pressBack();
  await press('Save to slot');
  const release = holdCalls(device.adapters.appFiles, 'writeBytes');
  await press('Slot 1 · Empty');

  await pressBack();
  await release();

  await findControl('Continue');
  expect(await findControl(/^Slot 1 · (?!Empty)/)).toBeOnTheScreen();
});
