import { readFileSync } from 'node:fs';

import { INTERNAL_LOCATION } from '../../../../dev/locations';
import { ROUTES } from '../../../../navigation/routeNames';
import { BUTTON_INDEXES, installFakeGamepads } from '../../../support/gamePage/fakeGamepads';
import { EMPTY, ISOLATED, LIBRARY, listScenes, OFFLINE, UNPLUGGED } from './listScenes';
import {
  addInternalFile,
  failCall,
  replaceCall,
  restartApp,
  restoreCalls,
  stallCall,
} from './standInSteps';
import {
  browseDrive,
  browseInternalStorage,
  denyStorageAccess,
  fillField,
  openRoute,
  press,
  pressKey,
  runByLayout,
  waitForControl,
  waitForText,
} from './steps';

const BACKUP = readFileSync(`${__dirname}/../../../fixtures/backup-format-1.zip`);
const LONG_DIRECTORY_NAME =
  'Home videos from the old camcorder, digitised by Grandad in the winter of 2019 (do not delete)';

const openPicker = press('Add a media folder');
const chooseVideos = [openPicker, browseDrive('Videos'), waitForControl('Films')];

const revokeAccess = [
  chooseVideos,
  press('Use this folder'),
  waitForControl(/^A Map of Rain/),
  restartApp('denyAccess'),
  openRoute(ROUTES.sources),
  waitForText('Access needed'),
];

const browseLongPath = [
  replaceCall('storage/listDirectory', (location) => {
    const name = location === INTERNAL_LOCATION ? LONG_DIRECTORY_NAME : 'Summer holidays';
    const entry = { name, location: `${location}/${name}`, isDirectory: true };
    return { result: location.endsWith('Summer holidays') ? [] : [entry] };
  }),
  openPicker,
  browseInternalStorage(),
  press(LONG_DIRECTORY_NAME),
  waitForControl('Summer holidays'),
];

const chooseBackupDirectory = [openRoute(ROUTES.backup), press(/^Back up now/)];
const backUp = [chooseBackupDirectory, browseInternalStorage(), press('Use this folder')];

const browseBackups = [
  addInternalFile('Snug backup 2027-01-10 20.41.zip', BACKUP),
  addInternalFile('Snug backup 2026-12-24 09.15.zip', Buffer.from(BACKUP).fill(0, 200, 210)),
  openRoute(ROUTES.backup),
  press(/^Restore a backup/),
  browseInternalStorage(),
];
const previewRestore = [browseBackups, press(/^Snug backup 2027/), waitForControl('Restore')];

const openSystemCheck = [openRoute(ROUTES.systemCheck), waitForText('WebGL')];

const pressGamepadButtons = async (page) => {
  await page.waitForFunction(() => document.activeElement.matches('iframe'));
  const gamepads = await installFakeGamepads(page.frames().at(-1));
  const gamepad = await gamepads.connect(0, 'Wireless Controller');
  await page.getByText(/^Port 1/).waitFor();
  for (const buttonIndex of Object.values(BUTTON_INDEXES)) {
    await gamepad.press(buttonIndex);
  }
};

export const SETTINGS_SCENES = [
  ...listScenes(EMPTY, {
    'picker-volumes': [openPicker, runByLayout({ tv: [waitForControl(/^USB drive/)] })],
    'picker-error': [openPicker, press('Use Android’s picker'), waitForText('file picker didn')],
    'picker-directory': [
      openPicker,
      browseDrive('Videos', 'Films'),
      waitForControl(/^Salt Harbour/),
    ],
    'sources-empty': [openRoute(ROUTES.sources), waitForControl('Add a media folder')],
    'keys-empty': [openRoute(ROUTES.keys), waitForControl('Test')],
    'keys-error': [
      openRoute(ROUTES.keys),
      fillField('API key', 'f'.repeat(32)),
      press('Test'),
      waitForText('Key rejected'),
    ],
    'keys-field-error': [
      openRoute(ROUTES.keys),
      press('Test'),
      waitForText('Type or paste your key first'),
    ],
    'keys-file-empty': [
      openRoute(ROUTES.keys),
      press('Read from a file'),
      browseDrive('Videos', 'Shows', 'Harbour Lights'),
      waitForText('Nothing to choose'),
    ],
    'system-check-remote': [
      openSystemCheck,
      ['ArrowLeft', 'ArrowRight', 'MediaPlayPause'].map(pressKey),
      waitForText('2 of 5 keys'),
    ],
    'backup-directory': [chooseBackupDirectory, browseDrive(), waitForControl('Videos')],
    'restore-file': [browseBackups, waitForControl(/^Snug backup/)],
    'restore-preview': previewRestore,
    'restore-error': [browseBackups, press(/^Snug backup 2026/), waitForText('is damaged')],
  }),
  ...listScenes(LIBRARY, {
    settings: [openRoute(ROUTES.settings), waitForControl(/^Sources/)],
    'settings-language-dialog': [
      openRoute(ROUTES.settings),
      press(/^Language/),
      waitForControl('Deutsch'),
    ],
    'settings-appearance-dialog': [
      openRoute(ROUTES.settings),
      runByLayout({
        tv: [press(/^Layout/), waitForControl(/^Phone/)],
        phone: [press(/^Theme/), waitForControl('Dark')],
      }),
    ],
    sources: [openRoute(ROUTES.sources), waitForControl(/^Rescan/)],
    'sources-dialog': [openRoute(ROUTES.sources), press(/^Remove/), waitForControl('Cancel')],
    keys: [openRoute(ROUTES.keys), press('Test'), waitForText('Key valid')],
    'keys-dialog': [openRoute(ROUTES.keys), press('Clear key'), waitForControl('Cancel')],
    backup: [openRoute(ROUTES.backup), waitForControl(/^Restore/)],
    'backup-saved': [backUp, waitForText('Backup saved')],
    storage: [openRoute(ROUTES.storage), waitForText('used by Snug')],
    'storage-dialog': [openRoute(ROUTES.storage), press(/^Clear caches/), waitForControl('Cancel')],
    'system-check': openSystemCheck,
    privacy: [openRoute(ROUTES.privacy), waitForText('What Snug contacts')],
    about: [openRoute(ROUTES.about), waitForControl(/^Open-source/)],
    licences: [openRoute(ROUTES.licences), waitForControl(/figtree/)],
    'licences-text': [openRoute(ROUTES.licences), press(/figtree/), waitForText(/^MIT License/)],
  }),
  ...listScenes(OFFLINE, {
    'keys-offline': [openRoute(ROUTES.keys), waitForText('Connect to test a key')],
    'system-check-offline': [openSystemCheck, waitForText(/needs? attention/)],
  }),
  ...listScenes(UNPLUGGED, {
    'sources-unreachable': [openRoute(ROUTES.sources), waitForText('Unreachable')],
  }),
  ...listScenes(ISOLATED, {
    'picker-empty': [openPicker, browseInternalStorage(), waitForText('No folders inside')],
    'picker-long-text': browseLongPath,
    'picker-access-error': [
      denyStorageAccess(),
      openPicker,
      runByLayout({ phone: press('Browse in Snug') }),
      waitForText('Access needed'),
    ],
    'sources-scanning': [
      chooseVideos,
      stallCall('storage/listDirectory', 'Night Ferry'),
      press('Use this folder'),
      waitForControl('Cancel scan'),
    ],
    'sources-long-text': [browseLongPath, press('Use this folder'), waitForText('No videos in')],
    'sources-access-error': revokeAccess,
    'sources-access-dialog': [revokeAccess, press('Retry'), waitForControl('Open settings')],
    'backup-error': [
      failCall('storage/writeNewFile', 'EROFS (Read-only file system)'),
      backUp,
      waitForText('No backup was saved'),
    ],
    'restore-done': [previewRestore, press('Restore'), waitForText('Backup restored')],
    'system-check-access-dialog': [
      denyStorageAccess(),
      openSystemCheck,
      press(/^Access to games/),
      waitForControl('Allow'),
    ],
  }),
  ...listScenes(
    { ...ISOLATED, exitSteps: [restoreCalls()] },
    {
      'backup-progress': [
        stallCall('storage/writeNewFile'),
        backUp,
        waitForText('Saving your backup'),
      ],
      'restore-progress': [
        previewRestore,
        stallCall('appFiles/writeBytes', 'game.state'),
        press('Restore'),
        waitForText('Restoring'),
      ],
    },
  ),
  ...listScenes(
    { ...ISOLATED, hasControls: false },
    {
      'system-check-gamepad': [
        openSystemCheck,
        press(/^Controllers/),
        pressGamepadButtons,
        waitForText(/[1-4] controls? seen/),
      ],
    },
  ),
];
