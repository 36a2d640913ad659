import { ROUTES } from '../../../../navigation/routeNames';
import { EMPTY, ISOLATED, LIBRARY, listScenes, OFFLINE, UNPLUGGED } from './listScenes';
import {
  addVideos,
  disableIntervals,
  finishVideo,
  longPress,
  saveKey,
  searchWithFailure,
  searchWithoutReply,
  waitForPosition,
} from './mediaSteps';
import { failCall, stallCall } from './standInSteps';
import {
  fillField,
  openRoute,
  pauseVideo,
  press,
  pressKey,
  pressPlay,
  runByLayout,
  stallProviders,
  waitForControl,
  waitForFocus,
  waitForProgress,
  waitForText,
} from './steps';

const LONG_TITLE = /^The Long and Almost/;

const media = openRoute(ROUTES.mediaLibrary);
const show = [media, press('Shows', /^Night Ferry/), waitForControl(/The Manifest/)];
const fixMatch = [media, press(/^Broken Reel/, 'Fix Match')];
const searchForLongTitle = [
  fillField('Search films and shows', 'geese'),
  waitForControl(LONG_TITLE),
];
const play = (...names) => [press(...names), waitForControl('Fix Match'), pressPlay()];

const playerMenu = [
  runByLayout({
    tv: [waitForFocus('Play'), pressKey('ArrowUp')],
    phone: press('Audio and subtitles'),
  }),
  waitForControl(/^Subtitles/),
];

const watchlist = [openRoute(ROUTES.watchlist), waitForControl(/^Glasswing/)];
const watchlistMenu = [
  watchlist,
  runByLayout({
    tv: [longPress(/^Low Orbit/, 'Remove')],
    phone: press(/^Options for Low Orbit/),
  }),
  waitForControl('Remove'),
];

const addShows = addVideos(['Shows'], 'Harbour Lights');
const subtitleChoices = [
  addVideos(['Films', /^The Ninth Orchard/], 'Subs'),
  play(/^The Ninth Orchard/),
  waitForPosition(1),
  pauseVideo(),
  playerMenu,
  press(/^Subtitles/),
  waitForControl(/^English/),
];
const subtitleMenu = [subtitleChoices, press(/^English/), waitForControl(/^Subtitle size/)];

export const MEDIA_SCENES = [
  ...listScenes(EMPTY, {
    'media-empty': [media, waitForText('No media yet')],
    'film-missing': [
      openRoute(ROUTES.titleDetail, { titleId: 'removed' }),
      waitForText('no longer in your library'),
    ],
    'watchlist-empty': [openRoute(ROUTES.watchlist), waitForControl('Browse Media')],
  }),
  ...listScenes(LIBRARY, {
    media: [media, waitForControl(/^Copper Line/)],
    'media-unmatched': [media, press('Unmatched'), waitForText(/^\d+ titles$/)],
    'media-sort-dialog': [media, press('Title'), waitForControl('Year')],
    'media-filter-dialog': [media, press('Filter'), waitForControl('Drama')],
    'media-letter-dialog': [media, press('A–Z'), waitForControl('W')],
    film: [media, press(/^The Long Thaw/), waitForControl(/^Resume/)],
    show,
    'show-dialog': [show, press('More'), waitForControl('Mark show as watched')],
    'show-overview-dialog': [show, runByLayout({ tv: press('More', 'Full description') })],
    'episode-dialog': [show, longPress(/The Manifest/, 'Mark as watched')],
    'fix-match': [media, press(/^Salt Harbour/, 'Fix Match'), waitForControl(/2021/)],
    'fix-match-dialog': [
      media,
      press(/^Salt Harbour/, 'Fix Match', 'Clear match'),
      waitForControl('Cancel'),
    ],
    'fix-match-empty': [fixMatch, waitForText('Nothing found')],
    'fix-match-long-text': [fixMatch, searchForLongTitle],
    'fix-match-error': [fixMatch, searchWithFailure('the keeper'), waitForControl('Retry')],
    'fix-match-loading': [
      fixMatch,
      waitForText('Nothing found'),
      searchWithoutReply('the ferry'),
      waitForProgress('Loading'),
    ],
    player: [media, play(/^Low Orbit/), pauseVideo(), waitForControl('Play')],
    'player-dialog': [media, play(/^Low Orbit/), pauseVideo(), playerMenu],
    'player-error': [media, play(/^Broken Reel/), waitForControl('Open in another player')],
    watchlist,
    'watchlist-dialog': watchlistMenu,
  }),
  // A move keeps the D-pad on the moving row until OK or Back. library.spec.js tests one.
  ...listScenes(
    { ...LIBRARY, hasControls: false },
    {
      'watchlist-move': [runByLayout({ tv: [watchlistMenu, press('Move')], phone: watchlist })],
    },
  ),
  ...listScenes(OFFLINE, {
    'fix-match-offline': [fixMatch, waitForText('Connect to search')],
  }),
  ...listScenes(UNPLUGGED, {
    'media-unreachable': [media, waitForControl(/Drive not found/)],
    'show-unreachable': [show, waitForText('Connect the drive')],
  }),
  // Focus waits for the first card.
  ...listScenes(
    { ...ISOLATED, hasControls: false },
    {
      'media-loading': [
        stallCall('connection/getFirst', 'AS titleCount'),
        media,
        waitForProgress('Loading'),
      ],
    },
  ),
  // These need an installation without a key, or would change the shared one.
  ...listScenes(ISOLATED, {
    'media-no-key': [addVideos([], 'Films'), waitForControl(/^A Map of Rain/)],
    'media-matching': [
      saveKey(),
      stallProviders(),
      addVideos([], 'Films'),
      waitForProgress(/^Matching/),
    ],
    'show-no-key': [addShows, press(/^Harbour Lights/), waitForControl(/First Light/)],
    'show-long-text': [
      saveKey(),
      addShows,
      press(/^Harbour Lights/, 'Fix Match'),
      searchForLongTitle,
      press(LONG_TITLE),
      waitForControl(/Geese Arrive/),
    ],
    'fix-match-no-key': [
      addShows,
      press(/^Harbour Lights/, 'Fix Match'),
      waitForControl('Add a key'),
    ],
    'player-subtitles': [
      subtitleMenu,
      runByLayout({ tv: [pressKey('Escape')], phone: press('Close') }),
      waitForText('Eight orchards'),
    ],
    'player-subtitles-dialog': subtitleMenu,
    'player-tracks-dialog': subtitleChoices,
    'player-file-missing': [
      addVideos([], 'Films'),
      press(/^Broken Reel/),
      failCall('storage/getFileInfo', 'ENOENT'),
      pressPlay(),
      waitForText('File not found'),
    ],
    'player-countdown': [
      addShows,
      play(/^Harbour Lights/),
      disableIntervals(),
      finishVideo(),
      waitForText(/^Next episode in/),
    ],
    'player-next-episode': [
      addShows,
      play(/^Harbour Lights/),
      finishVideo(),
      press('Cancel'),
      waitForText('Up next'),
    ],
  }),
];
