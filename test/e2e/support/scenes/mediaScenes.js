import { ROUTES } from '../../../../navigation/routeNames';
import { EMPTY, LIBRARY, listScenes, UNPLUGGED } from './listScenes';
import {
  openRoute,
  pauseVideo,
  press,
  pressKey,
  pressPlay,
  runByLayout,
  waitForControl,
  waitForFocus,
  waitForText,
} from './steps';

const media = openRoute(ROUTES.mediaLibrary);
const playFilm = [
  media,
  press(/^Low Orbit/),
  waitForControl('Fix Match'),
  pressPlay(),
  pauseVideo(),
];

export const MEDIA_SCENES = [
  ...listScenes(EMPTY, {
    'media-empty': [media, waitForText('No media yet')],
    'watchlist-empty': [openRoute(ROUTES.watchlist), waitForControl('Browse Media')],
  }),
  ...listScenes(LIBRARY, {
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
  }),
  ...listScenes(UNPLUGGED, {
    'media-unreachable': [media, waitForControl(/Drive not found/)],
  }),
];
