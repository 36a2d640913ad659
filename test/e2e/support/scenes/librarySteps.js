import { TEST_TMDB_API_KEY } from '../../../../dev/tmdbKeys';
import { ROUTES } from '../../../../navigation/routeNames';
import {
  browseDrive,
  fillField,
  openGameMenu,
  openRoute,
  pauseVideo,
  press,
  pressPlay,
  resetToHome,
  waitForControl,
  waitForText,
} from './steps';

// Past the first minute even of a two-minute episode, so that each can be resumed.
const WATCHED_FRACTION = 0.6;
const LONG_ITEM_NAME =
  'Unsweetened oat milk, the barista kind in the grey carton from the top shelf';

const addSource = (kind, directoryName, firstEntryName) => [
  resetToHome(),
  openRoute(ROUTES.sources, { kind, isAdding: true }),
  ...browseDrive(directoryName),
  waitForControl(firstEntryName),
  ...press('Use this folder'),
];

const openTitle = (...names) => [resetToHome(), openRoute(ROUTES.mediaLibrary), ...press(...names)];

const seekPastMiddle = () => async (page) => {
  const slider = page.getByRole('slider');
  const { width, height } = await slider.boundingBox();
  await slider.tap({ position: { x: width * WATCHED_FRACTION, y: height / 2 } });
  await page.waitForFunction(() => document.querySelector('video').currentTime > 60);
};

const watchPartly = (...names) => [
  ...openTitle(...names),
  pressPlay(),
  pauseVideo(),
  seekPastMiddle(),
  ...press('Back'),
  waitForControl(/^Resume/),
];

const addToWatchlist = (name) => [
  ...openTitle(name, /Watchlist/),
  waitForControl('Remove from Watchlist'),
];

const addToFridge = (name) => [
  press(name),
  (page) => page.locator(`[aria-label="${name}"][aria-selected="true"]`).waitFor(),
];

/** Fills a fresh installation from the sample drive and the provider fakes, by touch. */
export const LIBRARY_STEPS = [
  openRoute(ROUTES.keys),
  fillField('API key', TEST_TMDB_API_KEY),
  press('Test'),
  waitForText('Key valid'),

  addSource('video', 'Videos', 'Films'),
  waitForControl(/^A Map of Rain/),
  addSource('games', 'Games', 'NES'),
  waitForControl(/^Acorn Patrol/),
  addSource('music', 'Music', 'Compilations'),
  waitForControl('Sunday Kitchen · Various artists'),

  watchPartly(/^The Ninth Orchard/),
  watchPartly(/^Copper Line/),
  watchPartly('Shows', /^Night Ferry/),
  watchPartly(/^The Long Thaw/),
  ...[/^Glasswing/, /^Low Orbit/, /^Paper Kingdoms/].map(addToWatchlist),

  resetToHome(),
  openRoute(ROUTES.gamesLibrary),
  press(/^Quilt Quarrel/, 'Play'),
  openGameMenu(),
  press('Save to slot', 'Slot 1 · Empty'),
  waitForText('Saved to slot 1'),
  press('Quit'),
  waitForControl('Continue'),

  resetToHome(),
  openRoute(ROUTES.recipesBrowse),
  press(/^Apple and Almond Tart/, 'Add to list'),
  openRoute(ROUTES.groceryList),
  press('Add item'),
  fillField(/^Item/, LONG_ITEM_NAME),
  press('Save'),
  resetToHome(),
  openRoute(ROUTES.fridgeMatch),
  press('Add ingredients'),
  ['Onions', 'Garlic', 'Egg'].map(addToFridge),
  press('Close'),

  resetToHome(),
  openRoute(ROUTES.music),
  press('Radio', /^Jazz/, /^Add Harbour Jazz/),
  resetToHome(),
  openRoute(ROUTES.music),
  press('Albums', /^Evenings In/, 'Play', 'Pause'),
];
