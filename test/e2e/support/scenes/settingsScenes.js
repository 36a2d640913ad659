import { ROUTES } from '../../../../navigation/routeNames';
import { EMPTY, ISOLATED, LIBRARY, listScenes, UNPLUGGED } from './listScenes';
import {
  browseDrive,
  denyStorageAccess,
  fillField,
  openRoute,
  press,
  runByLayout,
  waitForControl,
  waitForText,
} from './steps';

const picker = press('Add a media folder');

export const SETTINGS_SCENES = [
  ...listScenes(EMPTY, {
    'picker-volumes': [picker, runByLayout({ tv: [waitForControl(/^USB drive/)] })],
    'picker-directory': [picker, browseDrive('Videos', 'Films'), waitForControl(/^Salt Harbour/)],
    'sources-empty': [openRoute(ROUTES.sources), waitForControl('Add a media folder')],
    'keys-empty': [openRoute(ROUTES.keys), waitForControl('Test')],
    'keys-error': [
      openRoute(ROUTES.keys),
      fillField('API key', 'f'.repeat(32)),
      press('Test'),
      waitForText('Key rejected'),
    ],
  }),
  ...listScenes(LIBRARY, {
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
  }),
  ...listScenes(UNPLUGGED, {
    'sources-unreachable': [openRoute(ROUTES.sources), waitForText('Unreachable')],
  }),
  ...listScenes(ISOLATED, {
    'picker-access-error': [
      denyStorageAccess(),
      picker,
      runByLayout({ phone: press('Browse in Snug') }),
      waitForText('Access needed'),
    ],
  }),
];
