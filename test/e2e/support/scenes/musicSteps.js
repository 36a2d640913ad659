import { saveQueue } from '../../../../database/queueRepository';
import { encodeCall } from '../../../../dev/callEncoding';
import { STAND_IN_PORT } from '../../../../dev/ports';
import { ROUTES } from '../../../../navigation/routeNames';
import { CONNECT_TIMEOUT_MS } from '../../../../services/radio/createStationPlayer';
import { createQueue } from '../../../../utils/playQueue';
import { buildMp3 } from '../../../support/buildMp3';
import { getControl, holdEnter } from '../userActions';
import { addInternalFile, restartApp } from './standInSteps';
import { openRoute, press, runByLayout, waitForControl } from './steps';

const LONG_TAGS = {
  album: 'The Complete Symphonies and Overtures, Recorded Live in the Winter of 1987 (Remastered)',
  artist: 'The Harbour Town Philharmonic Orchestra and Chorus, conducted by Odile Marchand',
  year: 1987,
};
const LONG_TITLES = [
  'Symphony No. 3 in E-flat major, Op. 41 “The Lighthouse”: I. Allegro con brio – Poco più mosso',
  'Symphony No. 3 in E-flat major, Op. 41 “The Lighthouse”: II. Adagio molto e cantabile',
];
// About a minute, so that a track cannot end before it is paused.
const LONG_TRACK_FRAME_COUNT = 2300;

/** Opens a row's menu: with a held OK on a TV, and with its button on a phone. */
export const openRowMenu = (title, optionName) =>
  runByLayout({
    tv: [
      (page) => getControl(page, new RegExp(`^${title}`)).focus(),
      (page) => holdEnter(page, optionName),
    ],
    phone: [press(`Options for ${title}`), waitForControl(optionName)],
  });

/** Adds the internal storage as a music source, with one album whose tags are all long. */
export const addLongAlbum = () => [
  LONG_TITLES.map((title, index) =>
    addInternalFile(
      `0${index + 1}.mp3`,
      buildMp3({ ...LONG_TAGS, title, track: index + 1 }, LONG_TRACK_FRAME_COUNT),
    ),
  ),
  openRoute(ROUTES.music),
  press('Add a music folder'),
  runByLayout({ phone: press('Browse in Snug') }),
  press('Internal storage', 'Use this folder'),
];

/** Restarts the app with a saved queue of `trackIds`. */
export const restoreQueue = (trackIds) => [
  (page) => {
    const sessionId = new URL(page.url()).searchParams.get('session');
    const run = (...parameters) =>
      page.request.post(
        `http://localhost:${STAND_IN_PORT}/sessions/${sessionId}/calls/connection/run`,
        { headers: { 'Content-Type': 'text/plain' }, data: encodeCall(parameters) },
      );
    const database = { write: (_tables, writeRows) => writeRows({ run }) };
    const queue = createQueue(trackIds, {});
    return saveQueue(database, { queue, positionSec: 0, repeatMode: 'off' });
  },
  restartApp(),
];

/** Keeps a station that sends nothing in its connecting state. */
export const disableConnectTimeout = () => (page) =>
  page.evaluate((timeoutMs) => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...parameters) =>
      delayMs === timeoutMs ? 0 : setTimeout(callback, delayMs, ...parameters);
  }, CONNECT_TIMEOUT_MS);
