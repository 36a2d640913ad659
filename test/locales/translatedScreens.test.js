import { screen } from '@testing-library/react-native';

import { TEST_TMDB_API_KEY } from '../../dev/tmdbKeys';
import { LANGUAGES } from '../../locales/languages';
import { setUpApp } from '../support/setUpApp';
import { play, quitGame } from '../support/setUpGamePlayer';
import { findControl, press, pressBack } from '../support/userActions';

const startApp = setUpApp();

const ENGLISH = LANGUAGES.en.loadTranslations();
const GERMAN = LANGUAGES.de.loadTranslations();
const FRENCH = LANGUAGES.fr.loadTranslations();

const startWithDeviceLanguage = (languageCode) =>
  startApp({
    prepare: ({ device }) => {
      device.adapters.systemInfo.getLanguageCodes = () => [languageCode];
    },
  });

const chooseFrench = async ({ settings }) => {
  await press(settings.title);
  await press(`${settings.language} · ${settings.sameAsDevice}`);
  await press('Français');
  await screen.findByText(FRENCH.settings.language);
};

test.each([
  ['de', 'Willkommen bei Snug'],
  ['es', 'Te damos la bienvenida a Snug'],
  ['fr', 'Bienvenue dans Snug'],
])('a device set to %s is welcomed in that language', async (languageCode, expectedText) => {
  await startWithDeviceLanguage(languageCode);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the chosen language still overrides the device’s after a restart', async () => {
  const device = await startWithDeviceLanguage('de');
  await chooseFrench(GERMAN);

  await device.restart();

  expect(screen.getByText(FRENCH.home.welcome)).toBeOnTheScreen();
});

test('choosing a language shows TMDB’s titles in that language', async () => {
  const translations = { fr: { title: 'Le Fleuve', overview: 'Un fleuve.' } };
  await startApp({
    files: ['The River (2001).mkv'],
    sourceKind: 'video',
    prepare: async ({ device, services }) => {
      device.fakes.tmdb.addTitles([
        { id: 1, type: 'movie', title: 'The River', date: '2001-01-01', translations },
      ]);
      await services.media.keys.saveKey(TEST_TMDB_API_KEY);
      await services.media.waitForMatching();
    },
  });

  await chooseFrench(ENGLISH);
  await pressBack();
  await press(FRENCH.areas.media);

  expect(await findControl(/^Le Fleuve/)).toBeOnTheScreen();
});

test('an original game starts with its strings in the app’s language', async () => {
  const device = await startWithDeviceLanguage('de');
  await press(GERMAN.areas.games);
  await press(/^Tuck In/);

  const game = await play(device, GERMAN.gameDetail.play);

  expect(game.parameters.game.strings).toEqual(GERMAN.originalGames.tuckIn.strings);
});

test('a recently played original game is described in the newly chosen language', async () => {
  const device = await startApp();
  await press('Games');
  await press(/^Tuck In/);
  await play(device);
  await quitGame();
  await pressBack();
  await press('Home');
  await screen.findByText(ENGLISH.originalGames.tuckIn.description);

  await chooseFrench(ENGLISH);
  await pressBack();

  expect(await screen.findByText(FRENCH.originalGames.tuckIn.description)).toBeOnTheScreen();
});

test('a card that was already drawn changes to the newly chosen language', async () => {
  await startApp({ files: ['The River (2001).mkv'], sourceKind: 'video' });
  await press('Media');
  await screen.findByText('1 film');
  await press(/^The River/);
  await press('More');
  await press('Mark as watched');
  await pressBack();
  await findControl(/^The River.*Watched/);

  await chooseFrench(ENGLISH);
  await pressBack();

  expect(await findControl(new RegExp(`^The River.*${FRENCH.media.watched}`))).toBeOnTheScreen();
});
