import { ROUTES } from '../../../../navigation/routeNames';
import { EMPTY, ISOLATED, LIBRARY, listScenes, OFFLINE, UNPLUGGED } from './listScenes';
import { addLongAlbum, disableConnectTimeout, openRowMenu, restoreQueue } from './musicSteps';
import { stallCall } from './standInSteps';
import {
  browseDrive,
  failProviders,
  fillField,
  openRoute,
  press,
  pressKey,
  pressPlay,
  resetToHome,
  runByLayout,
  stallProviders,
  waitForControl,
  waitForFocus,
  waitForText,
} from './steps';

const LONG_QUEUE_TRACK_IDS = Array(500).fill(['lamplight-walk', 'kettle-on', 'embers']).flat();

const openMusic = openRoute(ROUTES.music);
const openRadio = [openMusic, press('Radio')];
const openJazz = openRoute(ROUTES.stationList, { tag: 'jazz' });
const searchStations = (name) => [
  openRoute(ROUTES.stationList, {}),
  fillField('Search stations', name),
];
const openOriginalAlbum = [
  openMusic,
  press(/^Evenings In/),
  waitForControl(/^Kettle On/),
  runByLayout({ tv: [waitForFocus('Play')] }),
];
const playAndPause = [pressPlay(), openRoute(ROUTES.nowPlaying), press('Pause')];
const openNowPlaying = [openOriginalAlbum, playAndPause];
const openQueue = [
  openNowPlaying,
  press('Queue'),
  waitForText(/^Hold .* move/),
  runByLayout({ tv: [waitForFocus(/^Kettle On/)], phone: [waitForControl(/^Embers/)] }),
];
const playStation = (name) => [openJazz, press(name), openRoute(ROUTES.nowPlaying)];
const openLongAlbum = [addLongAlbum(), press(/^The Complete Sym/), waitForControl(/II\. Adagio/)];

export const MUSIC_SCENES = [
  ...listScenes(EMPTY, {
    'music-empty': [openMusic, waitForControl('Add a music folder')],
    'music-artists-empty': [openMusic, press('Artists'), waitForControl('Add a music folder')],
    'album-original': openOriginalAlbum,
    'album-removed': [
      openRoute(ROUTES.trackList, { albumId: 'removed' }),
      waitForText('No longer in your library'),
    ],
    'now-playing-empty': [openRoute(ROUTES.nowPlaying), waitForControl('Browse music')],
    'queue-empty': [openRoute(ROUTES.queue), waitForText('Nothing is up next')],
    'stations-search': [searchStations('radio'), waitForControl(/^Front Porch Radio/)],
    'stations-empty': [searchStations('zither'), waitForText('No stations found')],
    'stations-country-dialog': [openJazz, press('All countries'), waitForControl('Japan')],
    'station-unavailable': [openJazz, press(/^Off Air/), waitForText('Station unavailable')],
  }),
  ...listScenes(LIBRARY, {
    music: [openMusic, waitForControl(/^Slack Water/)],
    'music-artists': [openMusic, press('Artists'), waitForControl(/^The Paper Boats/)],
    'music-folders': [openMusic, press('Folders'), waitForControl(/^Slack Water/)],
    album: [openMusic, press(/^Live at the Corn Exchange/), waitForControl(/^Doors Open/)],
    'album-dialog': [openOriginalAlbum, openRowMenu('Kettle On', 'Play next')],
    folder: [openMusic, press('Folders', /^Sunday Kitchen/), waitForControl(/^Second Pot/)],
    artist: [openMusic, press('Artists', /^The Paper Boats/), waitForControl(/^Slack Water/)],
    radio: [openRadio, waitForControl(/^Jazz/), waitForControl(/^Harbour Jazz/)],
    stations: [openJazz, waitForControl(/^Nachtcaf/)],
    'now-playing': [openNowPlaying, waitForControl('Sleep timer')],
    'now-playing-dialog': [openNowPlaying, press('Sleep timer'), waitForControl('30 min')],
    queue: openQueue,
    'queue-dialog': [openQueue, openRowMenu('Cat on the Stairs', 'Move to the top')],
  }),
  // A move traps focus in the list and relabels its rows, which the crawl cannot follow.
  ...listScenes(
    { ...LIBRARY, hasControls: false },
    {
      'queue-move': [
        openQueue,
        runByLayout({
          tv: [
            openRowMenu('Kettle On', 'Move'),
            press('Move'),
            waitForFocus(/Up or Down/),
            pressKey('ArrowDown'),
          ],
        }),
      ],
    },
  ),
  ...listScenes(OFFLINE, {
    'radio-offline': [openRadio, waitForText(/offline/i)],
    'stations-offline': [
      openRoute(ROUTES.stationList, { tag: 'folk' }),
      waitForText('No connection'),
    ],
  }),
  ...listScenes(UNPLUGGED, {
    'music-unreachable': [openMusic, waitForControl(/^Slack Water.*Drive not found/)],
    'album-unreachable': [
      openMusic,
      press(/^Slack Water.*Drive not found/),
      waitForText(/^Connect the drive/),
    ],
  }),
  ...listScenes(ISOLATED, {
    'music-reading-tags': [
      stallCall('storage/readBytes'),
      openMusic,
      press('Add a music folder'),
      browseDrive('Music'),
      waitForControl('Compilations'),
      press('Use this folder'),
      waitForText(/^Reading track details/),
    ],
    'album-long-text': openLongAlbum,
    'now-playing-long-text': [
      openLongAlbum,
      playAndPause,
      press('Shuffle', 'Repeat: off', 'Repeat: all', 'Sleep timer', '1 h 30 min'),
      waitForControl(/^Sleep timer · /),
    ],
    'now-playing-station': [playStation(/^Harbour Jazz/), waitForText('Live radio')],
    'now-playing-connecting': [
      disableConnectTimeout(),
      playStation(/^Dead Air/),
      waitForText('Connecting…'),
    ],
    'queue-full': [
      restoreQueue(LONG_QUEUE_TRACK_IDS),
      openRoute(ROUTES.queue),
      waitForControl(/^Embers/),
    ],
    'radio-favourites': [
      openJazz,
      press(/^Add Harbour/, /^Add # The Very Best/, /^Add Nachtcaf/, /^Add Blue Lantern/),
      resetToHome(),
      openRadio,
      press(/^Harbour Jazz/),
      waitForControl(/^Now Playing · Harbour Jazz · Live radio/),
    ],
    'radio-loading': [stallProviders(), openRadio],
    'radio-error': [failProviders(), openRadio, waitForControl('Retry')],
    'stations-loading': [stallProviders(), openJazz, waitForControl('All countries')],
    'stations-error': [failProviders(), openJazz, waitForControl('Retry')],
  }),
];
