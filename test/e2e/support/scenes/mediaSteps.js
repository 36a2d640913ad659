import { TEST_TMDB_API_KEY } from '../../../../dev/tmdbKeys';
import { ROUTES } from '../../../../navigation/routeNames';
import { getControl } from '../userActions';
import { browseDrive, fillField, openRoute, press, waitForControl, waitForText } from './steps';

export const saveKey = () => [
  openRoute(ROUTES.keys),
  fillField('API key', TEST_TMDB_API_KEY),
  press('Test'),
  waitForText('Key valid'),
];

/** Adds the directory `Videos/<names>`, which lists `entryName`, and ends in Media Library. */
export const addVideos = (names, entryName) => [
  openRoute(ROUTES.sources, { kind: 'video' }),
  press('Add a media folder'),
  browseDrive('Videos', ...names),
  waitForControl(entryName),
  press('Use this folder'),
  waitForControl('Unmatched'),
];

/** Holds the control named `name` until the one named `revealedName` appears. */
export const longPress = (name, revealedName) => async (page) => {
  await getControl(page, name).hover();
  await page.mouse.down();
  await getControl(page, revealedName).waitFor();
  await page.mouse.up();
};

export const waitForPosition = (positionSec) => (page) =>
  page.waitForFunction(
    (minimumSec) => document.querySelector('video')?.currentTime > minimumSec,
    positionSec,
  );

export const finishVideo = () => [
  waitForPosition(0),
  (page) =>
    page.locator('video').evaluate((video) => {
      video.currentTime = video.duration;
    }),
];

/** Intervals that start later never fire, so a countdown stays at its first second. */
export const disableIntervals = () => (page) =>
  page.evaluate(() => {
    window.setInterval = () => 0;
  });

// A route outlives its scene, so in a shared installation it matches only the scene's own `text`.
const searchWithHandler = (text, handleRoute) => [
  (page) => page.route((url) => url.searchParams.get('query') === text, handleRoute),
  fillField('Search films and shows', text),
];

export const searchWithFailure = (text) => searchWithHandler(text, (route) => route.abort());

export const searchWithoutReply = (text) => searchWithHandler(text, () => {});
