import { ROUTES } from '../../../../navigation/routeNames';
import { holdEnter } from '../userActions';
import { EMPTY, ISOLATED, LIBRARY, listScenes, UNPLUGGED } from './listScenes';
import { failCall, stallCall } from './standInSteps';
import {
  browseDrive,
  fillField,
  openRoute,
  press,
  pressKey,
  resetToHome,
  runByLayout,
  waitForControl,
  waitForProgress,
  waitForText,
} from './steps';
import { advancePastDeadline, startRecipeTimer } from './timerSteps';

const LONG_QUERY = 'the one about the lighthouse keeper who never came back to the mainland';
const searchFor = (text) => [openRoute(ROUTES.search), fillField('Search everything', text)];

const openFirstCardMenu = runByLayout({
  tv: [
    (page) => page.getByLabel(/^The Long Thaw.*left$/).focus(),
    (page) => holdEnter(page, 'Remove from this row'),
  ],
  phone: [press(/^Options for/), waitForControl('Remove from this row')],
});

export const HUB_SCENES = [
  ...listScenes(EMPTY, {
    'home-first-run': [waitForControl('Add a media folder')],
    'search-first-run': [searchFor('')],
    'time-fit-empty': [openRoute(ROUTES.timeFit), waitForText(/^Nothing fits/)],
  }),
  ...listScenes(LIBRARY, {
    home: [waitForText('Continue Watching'), waitForControl(/^I have 40/)],
    search: [searchFor('harbour'), waitForControl(/^Salt Harbour/)],
    'search-empty-long-text': [searchFor(LONG_QUERY), waitForText(/^Nothing/)],
    'time-fit': [openRoute(ROUTES.timeFit), waitForText('Films to finish')],
  }),
  // Home stays mounted between scenes, so its menu has to be closed.
  ...listScenes(
    { ...LIBRARY, toggleStep: pressKey('Escape') },
    { 'home-dialog': [openFirstCardMenu] },
  ),
  ...listScenes(UNPLUGGED, {
    'home-unreachable': [waitForControl(/Drive not found/)],
  }),
  ...listScenes(
    { ...ISOLATED, hasControls: false },
    {
      'home-loading': [
        stallCall('connection/getAll'),
        (page) => page.reload(),
        waitForProgress('Loading'),
      ],
    },
  ),
  ...listScenes(ISOLATED, {
    'home-scanning': [
      press('Add a media folder'),
      browseDrive('Videos'),
      waitForControl('Films'),
      stallCall('storage/listDirectory', 'Night Ferry'),
      press('Use this folder'),
      waitForControl('Cancel scan'),
      resetToHome(),
      waitForControl(/^Videos · Scanning/),
    ],
    'home-error': [
      failCall('connection/getAll', 'disk I/O error'),
      (page) => page.reload(),
      waitForControl('Retry'),
    ],
    'search-loading': [
      stallCall('connection/getFirst', 'search_entries'),
      searchFor('harbour'),
      waitForText(/^Getting your library ready/),
    ],
    'search-error': [
      failCall('connection/getFirst', 'disk I/O error'),
      searchFor('harbour'),
      waitForControl('Retry'),
    ],
    'search-timer': [startRecipeTimer(), searchFor('tart'), waitForControl(/^Apple and Almond/)],
    'timer-alert': [startRecipeTimer(), advancePastDeadline(), waitForText(/^Step 2 · /)],
  }),
];
