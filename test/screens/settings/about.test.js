import { screen } from '@testing-library/react-native';

import { version } from '../../../package.json';
import { setUpApp } from '../../support/setUpApp';
import { expectFocus, press } from '../../support/userActions';

const startApp = setUpApp();

const openAbout = async () => {
  const device = await startApp();
  await press('Settings');
  await press(`About · Version ${version}`);
  return device;
};

test('About shows the notice and the logo that TMDB requires', async () => {
  await openAbout();

  expect(
    await screen.findByText(
      'This product uses TMDB and the TMDB APIs but is not endorsed, certified, or otherwise approved by TMDB.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('TMDB logo')).toBeOnTheScreen();
});

test('the font’s licence opens with focus in its text', async () => {
  const device = await openAbout();
  await press('Open-source licences');

  await press(/^@expo-google-fonts\/figtree/);

  expect(await screen.findByText(/^SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
  await expectFocus(device, 'MIT License');
});
