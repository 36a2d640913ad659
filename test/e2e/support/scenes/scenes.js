import { ROUTES } from '../../../../navigation/routeNames';
import {
  browseDrive,
  denyStorageAccess,
  failProviders,
  fillField,
  openGameMenu,
  openRoute,
  pauseVideo,
  press,
  pressKey,
  pressPlay,
  runByLayout,
  stallProviders,
  waitForControl,
  waitForFocus,
  waitForText,
} from './steps';

const LONG_QUERY = 'the one about the lighthouse keeper who never came back to the mainland';

const media = openRoute(ROUTES.mediaLibrary);
const games = openRoute(ROUTES.gamesLibrary);
const recipes = openRoute(ROUTES.recipesBrowse);
const music = openRoute(ROUTES.music);
const radio = [music, ...press('Radio')];
const recipe = [recipes, ...press(/^Apple and Almond Tart/)];
const picker = press('Add a media folder');
const playAlbum = [
  music,
  press(/^Evenings In/),
  waitForControl(/^Kettle On/),
  press('Play'),
  openRoute(ROUTES.nowPlaying),
];
const playFilm = [
  media,
  press(/^Low Orbit/),
  waitForControl('Fix Match'),
  pressPlay(),
  pauseVideo(),
];
const playGame = [games, ...press(/^Quilt Quarrel/, 'Continue'), openGameMenu()];
const searchFor = (text) => [openRoute(ROUTES.search), fillField('Search everything', text)];

// Each scene starts on Home, and its last step waits for its content.

const FIRST_RUN = {
  'home-first-run': [waitForControl('Add a media folder')],
  'picker-volumes': [picker, runByLayout({ tv: [waitForControl(/^USB drive/)] })],
  'picker-directory': [picker, browseDrive('Videos', 'Films'), waitForControl(/^Salt Harbour/)],
  'search-first-run': [searchFor('')],
  'media-empty': [media, waitForText('No media yet')],
  'watchlist-empty': [openRoute(ROUTES.watchlist), waitForControl('Browse Media')],
  'games-empty': [games, waitForControl(/^Quilt Quarrel/)],
  'fridge-empty': [openRoute(ROUTES.fridgeMatch), waitForControl('Add ingredients')],
  'grocery-empty': [openRoute(ROUTES.groceryList), waitForText('Your list is empty')],
  'music-empty': [music, waitForControl('Add a music folder')],
  'now-playing-empty': [openRoute(ROUTES.nowPlaying), waitForControl('Browse music')],
  'stations-error': [radio, press(/^Jazz/, /^Off Air/), waitForText('Station unavailable')],
  'sources-empty': [openRoute(ROUTES.sources), waitForControl('Add a media folder')],
  'keys-empty': [openRoute(ROUTES.keys), waitForControl('Test')],
  'keys-error': [
    openRoute(ROUTES.keys),
    fillField('API key', 'f'.repeat(32)),
    press('Test'),
    waitForText('Key rejected'),
  ],
};

const LIBRARY = {
  home: [waitForText('Continue Watching'), waitForControl(/^I have 40/)],
  search: [searchFor('harbour'), waitForControl(/^Salt Harbour/)],
  'search-empty-long-text': [searchFor(LONG_QUERY), waitForText(/^Nothing/)],
  'time-fit': [press(/^I have 40/), waitForText('Films to finish')],
  media: [media, waitForControl(/^Copper Line/)],
  'media-filter-dialog': [media, press('Filter'), waitForControl('Unwatched only')],
  film: [media, press(/^The Long Thaw/), waitForControl(/^Resume/)],
  show: [media, press('Shows', /^Night Ferry/), waitForControl(/The Manifest/)],
  'fix-match': [media, press(/^Salt Harbour/, 'Fix Match'), waitForControl(/2021/)],
  player: [playFilm, waitForControl('Play')],
  'player-dialog': [
    playFilm,
    runByLayout({
      tv: [waitForFocus('Play'), pressKey('ArrowUp')],
      phone: press('Audio and subtitles'),
    }),
    waitForControl(/^Subtitles/),
  ],
  'player-error': [
    media,
    press(/^Broken Reel/),
    waitForControl('Fix Match'),
    pressPlay(),
    waitForControl('Open in another player'),
  ],
  watchlist: [openRoute(ROUTES.watchlist), waitForControl(/^Glasswing/)],
  games: [games, waitForControl(/^Acorn Patrol/)],
  game: [games, press(/^Acorn Patrol/), waitForText('Save slots')],
  'game-original': [games, press(/^Quilt Quarrel/), waitForControl('Continue')],
  'game-long-text': [games, press('SNES', /Teapot/), waitForText('Save slots')],
  'game-core-dialog': [
    games,
    press(/^Acorn Patrol/),
    waitForText('Save slots'),
    pressPlay(),
    waitForControl('Open Core Manager'),
  ],
  'core-manager': [openRoute(ROUTES.coreManager), waitForControl(/^SNES/)],
  controllers: [openRoute(ROUTES.controllers), waitForText('Port 4')],
  recipes: [recipes, waitForControl(/^Apple and Almond Tart/)],
  'recipes-dialog': [recipes, press('Cuisine'), waitForControl('All cuisines')],
  recipe: [recipe, waitForControl('More servings')],
  'cook-mode': [recipe, press('Start cooking'), waitForControl('Next step')],
  fridge: [openRoute(ROUTES.fridgeMatch), waitForControl(/^Add missing to list/)],
  'fridge-dialog': [openRoute(ROUTES.fridgeMatch), press('Add ingredients'), waitForText('Butter')],
  'grocery-long-text': [openRoute(ROUTES.groceryList), waitForControl('Delete Flour')],
  'grocery-dialog': [openRoute(ROUTES.groceryList), press('Edit Flour'), waitForControl('Save')],
  music: [music, waitForControl(/^Slack Water/)],
  album: [music, press(/^Live at the Corn Exchange/), waitForControl(/^Doors Open/)],
  artist: [music, press('Artists', /^Тихий двор/), waitForControl(/^Вечерний чай/)],
  radio: [radio, waitForControl(/^Jazz/)],
  stations: [radio, press(/^Jazz/), waitForControl(/^Nachtcaf/)],
  'now-playing': [playAlbum, press('Pause'), waitForControl('Sleep timer')],
  'now-playing-dialog': [playAlbum, press('Pause', 'Sleep timer'), waitForControl('30 min')],
  queue: [playAlbum, press('Pause', 'Queue'), waitForControl(/^Kettle On/)],
  settings: [openRoute(ROUTES.settings), waitForControl(/^Sources/)],
  sources: [openRoute(ROUTES.sources), waitForControl(/^Rescan/)],
  'sources-dialog': [openRoute(ROUTES.sources), press(/^Remove/), waitForControl('Cancel')],
  keys: [openRoute(ROUTES.keys), waitForControl('Clear key')],
  backup: [openRoute(ROUTES.backup), waitForControl(/^Restore/)],
  storage: [openRoute(ROUTES.storage), waitForText('used by Snug')],
  'system-check': [openRoute(ROUTES.systemCheck), waitForText('WebGL')],
  privacy: [openRoute(ROUTES.privacy), waitForText('What Snug contacts')],
  about: [openRoute(ROUTES.about), waitForControl(/^Open-source/)],
  licences: [openRoute(ROUTES.licences), waitForControl(/figtree/)],
};

// Back opens and closes a game's menu, so that a stray press cannot end the game.
const IN_GAME = { 'game-player-dialog': [playGame] };

const OFFLINE = {
  'recipes-offline': [recipes, waitForText(/offline/i)],
  'radio-offline': [radio, waitForText(/offline/i)],
};

const UNPLUGGED = {
  'media-unreachable': [media, waitForControl(/Drive not found/)],
  'games-unreachable': [games, waitForControl(/Drive not found/)],
  'sources-unreachable': [openRoute(ROUTES.sources), waitForText('Unreachable')],
};

const ISOLATED = {
  'picker-access-error': [
    denyStorageAccess(),
    picker,
    runByLayout({ phone: press('Browse in Snug') }),
    waitForText('Access needed'),
  ],
  'cook-mode-timer-dialog': [
    recipe,
    press('Start cooking', 'Start 30 min timer', /^Timer: /),
    waitForControl('Cancel timer'),
  ],
  'recipes-loading': [stallProviders(), recipes, waitForControl('Fridge Match')],
  'recipes-error': [failProviders(), recipes, waitForControl('Retry')],
  'radio-loading': [stallProviders(), radio],
  'radio-error': [failProviders(), radio, waitForControl('Retry')],
};

const listScenes = (stepsByName, properties) =>
  Object.entries(stepsByName).map(([name, steps]) => ({ name, steps, ...properties }));

/**
 * Every screen in each of its states, for the screenshots and the crawl. Scenes share the 'empty' or
 * the 'library' installation, or have an 'isolated' one. `toggleKey` is pressed before and after,
 * and `exitSteps` leave a scene that Back does not.
 */
export const SCENES = [
  ...listScenes(FIRST_RUN, { installation: 'empty' }),
  ...listScenes(LIBRARY, { installation: 'library' }),
  ...listScenes(IN_GAME, {
    installation: 'library',
    exitSteps: [press('Quit'), waitForControl('Continue')],
  }),
  ...listScenes(OFFLINE, { installation: 'library', toggleKey: 'Alt+KeyO' }),
  ...listScenes(UNPLUGGED, { installation: 'library', toggleKey: 'Alt+KeyU' }),
  ...listScenes(ISOLATED, { installation: 'isolated' }),
];
