import { ROUTES } from '../../../../navigation/routeNames';
import { openPreview } from '../previewTest';
import { expectFocus, getControl, isTv } from '../userActions';

// Each function returns a step: a function of the page. A scene is a list of steps.

const TAB_ROUTES = [ROUTES.mediaLibrary, ROUTES.gamesLibrary, ROUTES.recipesBrowse, ROUTES.music];
const PROVIDER_URL_PATTERN = '**/providers/**';

export const runSteps = async (page, steps) => {
  for (const step of steps.flat(Infinity)) {
    await step(page);
  }
};

/** Discards every other screen and its state. Home stays mounted, since mounting it starts a scan. */
export const resetToHome = () => (page) =>
  page.evaluate((homeRoute) => {
    const { navigationRef } = window.snug;
    const [tabs] = navigationRef.getRootState().routes;
    const routes = tabs.state.routes.filter(({ name }) => name === homeRoute);
    navigationRef.resetRoot({
      routes: [{ key: tabs.key, name: tabs.name, state: { index: 0, routes } }],
    });
  }, ROUTES.home);

export const openRoute = (route, params) => (page) =>
  page.evaluate(
    (destination) => window.snug.navigationRef.navigate(...destination),
    TAB_ROUTES.includes(route) ? [ROUTES.tabs, { screen: route, params }] : [route, params],
  );

/** Presses each control in turn. On a TV it is clicked; the crawl checks that the D-pad reaches it. */
export const press = (...names) =>
  names.map((name) => (page) => {
    const control = getControl(page, name);
    return isTv(page) ? control.click() : control.tap();
  });

/** Presses a detail screen's Play, and never the mini player's, which can render before it. */
export const pressPlay = () => (page) =>
  page
    .getByRole('button', { name: /^Play( S1 E1)?$/ })
    .and(page.locator(':not([aria-label^="Now Playing"] ~ *)'))
    .click();

/** Pauses without the Pause button, which can hide before a busy machine has pressed it. */
export const pauseVideo = () => async (page) => {
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  await page.locator('video').evaluate((video) => video.pause());
  await page.getByRole('slider').waitFor();
};

export const fillField = (label, text) => (page) =>
  page.getByRole('textbox', { name: label }).fill(text);

export const pressKey = (key) => (page) => page.keyboard.press(key);

/** Waits for the stand-in server, where two overlapping toggles would count as one. */
export const toggleDrive = () => (page) =>
  Promise.all([page.waitForResponse('**/calls/drive/toggle'), page.keyboard.press('Alt+KeyU')]);

export const waitForControl = (name) => (page) => getControl(page, name).waitFor();

/** `name` is the label of the progress indicator. */
export const waitForProgress = (name) => (page) =>
  page.getByRole('progressbar', { name }).filter({ visible: true }).waitFor();

export const waitForFocus = (name) => (page) => expectFocus(page, name);

export const waitForText = (text) => (page) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

export const runByLayout =
  ({ tv = [], phone = [] }) =>
  (page) =>
    runSteps(page, isTv(page) ? tv : phone);

/** In an open LocationPicker, opens the sample drive and then each of `names`. */
export const browseDrive = (...names) => [
  runByLayout({ phone: press('Browse in Snug') }),
  ...press(/^USB drive/, ...names),
];

export const browseInternalStorage = () => [
  runByLayout({ phone: press('Browse in Snug') }),
  press('Internal storage'),
];

export const openGameMenu = () => async (page) => {
  await page.waitForFunction(() => document.activeElement.matches('iframe'));
  await runSteps(page, [pressKey('Escape'), waitForControl('Resume')]);
};

export const denyStorageAccess = () => (page) => openPreview(page, 'denyAccess');

export const stallProviders = () => (page) => page.route(PROVIDER_URL_PATTERN, () => {});

export const failProviders = () => (page) =>
  page.route(PROVIDER_URL_PATTERN, (route) => route.abort());
