import { screen, waitFor } from '@testing-library/react-native';

import { savePosition } from '../../database/playbackRepository';
import { listRecentlyAdded } from '../../database/titleRepository';
import { UserFacingError } from '../../utils/UserFacingError';
import { setUpApp } from '../support/setUpApp';
import {
  expectFocus,
  findControl,
  press,
  pressBack,
  listControlLabels,
  setAppState,
} from '../support/userActions';

const startApp = setUpApp();
const FILM = 'Films/Salt Harbour (1994).mkv';
const DRIVE = 'USB drive 1A2B-3C4D';

const openSources = async () => {
  await press('Settings');
  await press(/^Sources/);
};

const addDrive = async () => {
  await press('Add a media folder');
  await press(DRIVE);
  await press('Use this folder');
};

const replaceStorage =
  (functions) =>
  ({ device }) =>
    Object.assign(device.adapters.storage, functions(device));

/** Makes the listing of Films wait for the returned function. */
const blockListing = ({ adapters: { storage } }) => {
  const { listDirectory } = storage;
  let release;
  const released = new Promise((resolve) => {
    release = resolve;
  });
  storage.listDirectory = async (location) => {
    if (location.endsWith('/Films')) {
      await released;
    }
    return listDirectory(location);
  };
  return release;
};

test('a phone adds a directory from the system picker', async () => {
  await startApp({
    layout: 'phone',
    files: [FILM],
    prepare: replaceStorage(({ drive }) => ({
      pickDirectory: async () => ({ location: `${drive.location}/Films`, name: 'Films' }),
    })),
  });

  await press('Add a media folder');
  await press('Use Android’s picker');

  expect(await screen.findByText('1 film')).toBeOnTheScreen();
});

test('a device without a system picker says so', async () => {
  const error = new UserFacingError('No activity', {
    messageKey: 'device.errors.pickerUnavailable',
  });
  await startApp({
    prepare: replaceStorage(() => ({ pickDirectory: () => Promise.reject(error) })),
  });

  await press('Add a media folder');
  await press('Use Android’s picker');

  expect(await screen.findByText(/file picker didn.t open/)).toBeOnTheScreen();
});

test('the message about the system picker leaves once a drive is open', async () => {
  await startApp({
    prepare: replaceStorage(() => ({ pickDirectory: () => Promise.reject(new Error('Failed')) })),
  });
  await press('Add a media folder');
  await press('Use Android’s picker');
  await screen.findByText(/^Something went wrong/);

  await press(DRIVE);

  await findControl('Use this folder');
  expect(screen.queryByText(/^Something went wrong/)).toBeNull();
});

test('refused access shows "Access needed", and Retry asks again', async () => {
  const requestAccess = jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true);
  await startApp({
    prepare: replaceStorage(() => ({ hasAccess: async () => false, requestAccess })),
  });

  await press('Add a media folder');
  await screen.findByText('Access needed');
  await press('Retry');

  expect(await findControl(DRIVE)).toBeOnTheScreen();
});

test("access granted in Android's settings is noticed on return", async () => {
  const hasAccess = jest.fn().mockResolvedValue(false);
  await startApp({ prepare: replaceStorage(() => ({ hasAccess, requestAccess: hasAccess })) });
  await press('Add a media folder');
  await screen.findByText('Access needed');

  await setAppState('background');
  hasAccess.mockResolvedValue(true);
  await setAppState('active');

  expect(await findControl(DRIVE)).toBeOnTheScreen();
});

test("Retry on a source leads to Android's settings when access is still refused", async () => {
  const hasAccess = jest.fn().mockResolvedValue(false);
  const openAccessSettings = async () => hasAccess.mockResolvedValue(true);
  await startApp({
    files: [FILM],
    sourceKind: 'video',
    prepare: replaceStorage(() => ({ hasAccess, requestAccess: hasAccess, openAccessSettings })),
  });
  await openSources();

  await press('Retry');
  await press('Open settings');
  await setAppState('active');

  expect(await findControl('Rescan')).toBeOnTheScreen();
});

test('Back in the browser goes up one directory, to the entry that was opened', async () => {
  const device = await startApp({ files: ['Anime/a.mkv', FILM] });
  await press('Add a media folder');
  await press(DRIVE);
  await press('Films');
  await screen.findByText('1 file here');

  await pressBack();

  await expectFocus(device, 'Films');
});

test('a running scan shows its count', async () => {
  const device = await startApp({ files: [FILM] });
  const releaseListing = blockListing(device);

  await addDrive();

  expect(await screen.findByText('Scanning… 0 found')).toBeOnTheScreen();
  releaseListing();
});

test('a cancelled scan stays on Sources', async () => {
  const device = await startApp({ files: [FILM] });
  const releaseListing = blockListing(device);
  await addDrive();

  await press('Cancel scan');
  releaseListing();

  expect(await screen.findByText(/Not fully scanned/)).toBeOnTheScreen();
});

test('a directory without videos says which files Snug plays', async () => {
  await startApp({ files: ['notes.txt'] });
  await addDrive();
  expect(await screen.findByText(/No videos in .* MP4, MKV/)).toBeOnTheScreen();
});

test('Rescan finds a new file and opens Media Library', async () => {
  const { drive } = await startApp({ files: [FILM], sourceKind: 'video' });
  await openSources();
  await findControl('Rescan');
  await drive.writeFiles(['Films/Low Orbit (2010).mkv']);

  await press('Rescan');

  expect(await screen.findByText('2 films')).toBeOnTheScreen();
});

test('the confirmation to remove a source starts on Cancel', async () => {
  const device = await startApp({ files: [FILM], sourceKind: 'video' });
  await openSources();
  await press('Remove');
  await expectFocus(device, 'Cancel');
});

test('closing the confirmation returns focus to its opener', async () => {
  const device = await startApp({ files: [FILM], sourceKind: 'video' });
  await openSources();
  await press('Remove');
  await expectFocus(device, 'Cancel');

  await pressBack();

  await expectFocus(device, 'Remove');
});

test('a removed source that is added again keeps its positions', async () => {
  await startApp({
    files: [FILM],
    sourceKind: 'video',
    prepare: async ({ services: { database } }) => {
      const [film] = await listRecentlyAdded(database);
      await savePosition(database, { itemId: film.id, positionSec: 1800, durationSec: 6000 });
    },
  });
  await openSources();
  await press('Remove');
  await press('Remove');
  await screen.findByText('No media folders yet');

  await addDrive();
  await screen.findByText('1 film');
  await press('Home');

  expect(await findControl('Salt Harbour · 1 h 10 min left')).toBeOnTheScreen();
});

test('a file added while Snug was closed appears after the next start', async () => {
  const { drive, restart } = await startApp({ files: [FILM], sourceKind: 'video' });
  await drive.writeFiles(['Films/Low Orbit (2010).mkv']);

  await restart();

  expect(await findControl('Low Orbit · 2010')).toBeOnTheScreen();
});

test('a drive that returns under another path is usable again without a rescan by hand', async () => {
  const { drive } = await startApp({
    files: [FILM],
    sourceKind: 'video',
    prepare: ({ device }) => device.drive.unmount(),
  });
  await findControl(/Drive not found/);

  await drive.mount('/storage/BBBB-BBBB');
  await setAppState('active');

  await waitFor(() => expect(listControlLabels(/^Salt Harbour/)).toEqual(['Salt Harbour · 1994']));
});
