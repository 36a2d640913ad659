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

const watchHalf = (...names) => [
  ...openTitle(...names),
  pressPlay(),
  pauseVideo(),
  (page) => page.getByRole('slider').tap(),
  (page) => page.waitForFunction(() => document.querySelector('video').currentTime > 60),
  ...press('Back'),
  waitForControl(/^Resume/),
];

const addToWatchlist = (name) => [
  ...openTitle(name, /Watchlist/),
  waitForControl('Remove from Watchlist'),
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

  watchHalf(/^The Ninth Orchard/),
  watchHalf(/^Copper Line/),
  watchHalf('Shows', /^Night Ferry/),
  watchHalf(/^The Long Thaw/),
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
  press('Add ingredients', 'Onions', 'Garlic', 'Egg', 'Close'),

  resetToHome(),
  openRoute(ROUTES.music),
  press('Radio', /^Jazz/, /^Add Harbour Jazz/),
  resetToHome(),
  openRoute(ROUTES.music),
  press('Albums', /^Evenings In/, 'Play', 'Pause'),
];
