import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { setUpApp } from '../support/setUpApp';
import { expectFocus, findControl, press, pressBack } from '../support/userActions';

const startApp = setUpApp();

afterEach(() => jest.restoreAllMocks());

test('repeated Back leads Home and then leaves the app', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  await startApp();
  await press('Media');
  await press('Settings');

  await pressBack();
  await pressBack();
  await screen.findByText('Welcome to Snug');
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('Back from Settings returns focus to the rail', async () => {
  const device = await startApp();
  await press('Settings');
  await expectFocus(device, /^Sources/);

  await pressBack();

  await expectFocus(device, 'Settings');
});

test('the layout setting overrides the window and survives a restart', async () => {
  const { restart } = await startApp({ layout: 'tv' });
  await press('Settings');
  await press('Layout · Automatic');
  await press(/^Phone/);

  await restart();

  expect(await screen.findByText('Your films, in your pocket')).toBeOnTheScreen();
});

test('the autoplay setting survives a restart', async () => {
  const { restart } = await startApp();
  await press('Settings');
  await press('Autoplay next episode');

  await restart();
  await press('Settings');

  expect(await findControl('Autoplay next episode')).not.toBeChecked();
});

test('a setting that cannot be saved says why', async () => {
  const { adapters } = await startApp();
  adapters.settingsStore.setItem = () => Promise.reject(new Error('database or disk is full'));
  await press('Settings');

  await press('Autoplay next episode');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

test('after a failed start, Restart Snug tries again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await startApp({
    prepare: ({ device }) =>
      jest
        .spyOn(device.adapters.database, 'open')
        .mockRejectedValueOnce(new Error('database is locked')),
  });

  await press('Restart Snug');

  expect(await screen.findByText('Welcome to Snug')).toBeOnTheScreen();
});
