import { encodeCall } from '../../../../dev/callEncoding';
import { ROUTES } from '../../../../navigation/routeNames';
import { ISOLATED, LIBRARY, listScenes, UNPLUGGED } from './listScenes';
import {
  openRoute,
  press,
  pressKey,
  pressPlay,
  runByLayout,
  waitForControl,
  waitForFocus,
  waitForText,
} from './steps';

/** Restarts the app, whose database then fails to open once, with SQLite's `errorMessage`. */
const failLaunch = (errorMessage) => async (page) => {
  const response = {
    body: encodeCall({ errorMessage }),
    headers: { 'Access-Control-Allow-Origin': '*' },
  };
  await page.route('**/calls/database/open', (route) => route.fulfill(response), { times: 1 });
  await page.reload();
};

const waitForToast = () => (page) => page.getByTestId('toast').waitFor();

const recoverWith = (name) => ({
  ...ISOLATED,
  exitSteps: [press(name), waitForText('Welcome to Snug')],
});

export const SHELL_SCENES = [
  ...listScenes(LIBRARY, {
    rail: [
      openRoute(ROUTES.gamesLibrary),
      waitForControl(/^Quilt Quarrel/),
      runByLayout({
        tv: [waitForFocus(/^Quilt Quarrel/), pressKey('ArrowLeft'), waitForFocus('Games')],
      }),
    ],
  }),
  ...listScenes(UNPLUGGED, {
    toast: [
      openRoute(ROUTES.mediaLibrary),
      press(/^Glasswing.*Drive not found/),
      pressPlay(),
      waitForToast(),
    ],
  }),
  ...listScenes(recoverWith('Restart Snug'), {
    'launch-error': [failLaunch('database or disk is full'), waitForControl('Restart Snug')],
  }),
  ...listScenes(recoverWith('Retry'), {
    'launch-damaged-database': [failLaunch('file is not a database'), waitForControl('Retry')],
  }),
];
