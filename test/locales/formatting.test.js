import '../../locales/initializeTranslations';

import i18next from 'i18next';

import { LANGUAGES } from '../../locales/languages';
import { formatDateTime, formatTimeAgo } from '../../utils/formatDate';
import { formatSize } from '../../utils/formatSize';

const FIVE_MINUTES_MS = 5 * 60_000;

const setLanguage = (languageCode) => {
  i18next.addResourceBundle(
    languageCode,
    'translation',
    LANGUAGES[languageCode].loadTranslations(),
  );
  return i18next.changeLanguage(languageCode);
};

test.each([
  ['en', 'The save from 10 Jan 2027, 20:41 will be lost.'],
  ['de', 'Der Spielstand vom 10. Jan. 2027 20:41 geht verloren.'],
  ['es', 'Se perderá la partida del 10 ene 2027, 20:41.'],
  ['fr', 'La partie du 10 janv. 2027, 20:41 sera perdue.'],
])('a date fits its sentence in %s', async (languageCode, expectedText) => {
  await setLanguage(languageCode);

  const time = formatDateTime(new Date(2027, 0, 10, 20, 41));

  expect(i18next.t('saves.lossMessage', { time })).toBe(expectedText);
});

test.each([
  ['en', 'Played 5 minutes ago'],
  ['de', 'Gespielt vor 5 Minuten'],
  ['es', 'Jugado hace 5 minutos'],
  ['fr', 'Joué il y a 5 minutes'],
])('a relative time fits its sentence in %s', async (languageCode, expectedText) => {
  await setLanguage(languageCode);

  const timeAgo = formatTimeAgo(Date.now() - FIVE_MINUTES_MS);

  expect(i18next.t('gameDetail.lastPlayed', { timeAgo })).toBe(expectedText);
});

test('a size has the language’s decimal separator and unit', async () => {
  await setLanguage('fr');

  expect(formatSize(1_500_000_000)).toBe('1,5 Go');
});
