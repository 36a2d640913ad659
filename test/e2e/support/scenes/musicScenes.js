import { ROUTES } from '../../../../navigation/routeNames';
import { EMPTY, ISOLATED, LIBRARY, listScenes, OFFLINE } from './listScenes';
import {
  failProviders,
  openRoute,
  press,
  stallProviders,
  waitForControl,
  waitForText,
} from './steps';

const music = openRoute(ROUTES.music);
const radio = [music, ...press('Radio')];
const playAlbum = [
  music,
  press(/^Evenings In/),
  waitForControl(/^Kettle On/),
  press('Play'),
  openRoute(ROUTES.nowPlaying),
];

export const MUSIC_SCENES = [
  ...listScenes(EMPTY, {
    'music-empty': [music, waitForControl('Add a music folder')],
    'now-playing-empty': [openRoute(ROUTES.nowPlaying), waitForControl('Browse music')],
    'stations-error': [radio, press(/^Jazz/, /^Off Air/), waitForText('Station unavailable')],
  }),
  ...listScenes(LIBRARY, {
    music: [music, waitForControl(/^Slack Water/)],
    album: [music, press(/^Live at the Corn Exchange/), waitForControl(/^Doors Open/)],
    artist: [music, press('Artists', /^Тихий двор/), waitForControl(/^Вечерний чай/)],
    radio: [radio, waitForControl(/^Jazz/)],
    stations: [radio, press(/^Jazz/), waitForControl(/^Nachtcaf/)],
    'now-playing': [playAlbum, press('Pause'), waitForControl('Sleep timer')],
    'now-playing-dialog': [playAlbum, press('Pause', 'Sleep timer'), waitForControl('30 min')],
    queue: [playAlbum, press('Pause', 'Queue'), waitForControl(/^Kettle On/)],
  }),
  ...listScenes(OFFLINE, {
    'radio-offline': [radio, waitForText(/offline/i)],
  }),
  ...listScenes(ISOLATED, {
    'radio-loading': [stallProviders(), radio],
    'radio-error': [failProviders(), radio, waitForControl('Retry')],
  }),
];
