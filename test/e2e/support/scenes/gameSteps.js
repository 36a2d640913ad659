import { ROUTES } from '../../../../navigation/routeNames';
import { installFakeGamepads } from '../../../support/gamePage/fakeGamepads';
import { waitForFrames } from '../userActions';
import {
  browseDrive,
  openGameMenu,
  openRoute,
  press,
  pressPlay,
  resetToHome,
  runSteps,
  waitForControl,
  waitForText,
} from './steps';

const GAME_PAGE_PATTERN = '**/game-page.html';

const preparedPages = new WeakSet();

const routeOnce = (pattern, handleRoute) => (page) =>
  page.route(pattern, handleRoute, { times: 1 });

export const stallGamePage = () => routeOnce(GAME_PAGE_PATTERN, () => {});

export const failRomRead = () => routeOnce('**/*.sfc', (route) => route.abort());

export const waitForRunningGame = () => (page) =>
  page.waitForFunction(() => document.activeElement.matches('iframe'));

const getGameFrame = (page) => page.frame({ url: GAME_PAGE_PATTERN });

export const connectGamepad = (name) => async (page) => {
  const gamepads = await installFakeGamepads(getGameFrame(page));
  await gamepads.connect(0, name);
};

export const loseGraphicsContext = () => (page) =>
  getGameFrame(page).locator('#canvas').dispatchEvent('webglcontextlost');

export const importCore = (fileName) => [
  openRoute(ROUTES.coreManager),
  press('Add cores'),
  browseDrive('Cores', fileName),
];

/** Adds a core and the sample games of its system, and ends in Games Library. */
export const addSystem = (coreFileName, directoryName, listingText) => [
  importCore(coreFileName),
  press('Done'),
  resetToHome(),
  openRoute(ROUTES.sources, { kind: 'games', isAdding: true }),
  browseDrive('Games', directoryName),
  waitForText(listingText),
  press('Use this folder'),
];

// The test program changes its in-game save each frame, so loading the slot makes an earlier save.
const SNES_GAME_STEPS = [
  addSystem(/^snes9x-legacy/, 'SNES', /^media$/),
  press(/^Comet Courier/),
  pressPlay(),
  openGameMenu(),
  press('Save to slot', 'Slot 1 · Empty'),
  waitForText('Saved to slot 1'),
  press('Resume'),
  (page) => waitForFrames(getGameFrame(page), 30),
  openGameMenu(),
  press('Load slot', /^Slot 1/),
  waitForText('Loaded slot 1'),
  openGameMenu(),
  press('Quit'),
  waitForControl('Earlier saves'),
  resetToHome(),
];

/** Adds the SNES core and games, and plays one, in the first scene of a page that needs them. */
export const prepareSnesGame = () => async (page) => {
  if (!preparedPages.has(page)) {
    await runSteps(page, SNES_GAME_STEPS);
    preparedPages.add(page);
  }
};
