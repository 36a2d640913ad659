import { screen } from '@testing-library/react-native';

import { LANGUAGES } from '../../../locales/languages';
import { setUpApp } from '../../support/setUpApp';
import { press } from '../../support/userActions';

const startApp = setUpApp();

const loadTranslations = jest.fn(() => ({
  home: { welcome: 'Welkom bij Snug' },
  settings: { language: 'Taal' },
}));

// A language of the test's own, so that rewording a translation does not break these tests.
beforeAll(() => {
  LANGUAGES.nl = { name: 'Nederlands', loadTranslations };
});

beforeEach(() => loadTranslations.mockClear());

const startWithDeviceLanguages = (languageCodes, settings = {}) =>
  startApp({
    prepare: async ({ device, services }) => {
      await services.settingsStore.setState(settings);
      device.adapters.systemInfo.getLanguageCodes = () => languageCodes;
    },
  });

const chooseDutch = async () => {
  await press('Settings');
  await press('Language · Same as device');
  await press('Nederlands');
};

test('the first screen is in the first of the device’s languages that Snug has', async () => {
  await startWithDeviceLanguages(['ja', 'nl', 'en']);

  expect(screen.getByText('Welkom bij Snug')).toBeOnTheScreen();
});

test('a device with none of Snug’s languages gets English', async () => {
  await startWithDeviceLanguages(['ja', null]);

  expect(screen.getByText('Welcome to Snug')).toBeOnTheScreen();
});

test('a language that is not in use is not loaded', async () => {
  await startApp();

  expect(loadTranslations).not.toHaveBeenCalled();
});

test('a chosen language applies at once', async () => {
  await startApp();

  await chooseDutch();

  expect(await screen.findByText('Taal')).toBeOnTheScreen();
});

test('a chosen language overrides the device’s from the first screen', async () => {
  await startWithDeviceLanguages(['en'], { language: 'nl' });

  expect(screen.getByText('Welkom bij Snug')).toBeOnTheScreen();
});

test('Same as device returns to the device’s language', async () => {
  await startApp();
  await chooseDutch();

  await press('Taal · Nederlands');
  await press('Same as device');

  expect(await screen.findByText('Language')).toBeOnTheScreen();
});
