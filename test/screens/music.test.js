import { screen, waitFor } from '@testing-library/react-native';

import { buildMp3 } from '../support/buildMp3';
import { setUpApp } from '../support/setUpApp';
import {
  findControl,
  isDisabledOnTv,
  listControlLabels,
  longPress,
  press,
} from '../support/userActions';

const startApp = setUpApp();

const LIVE_TAGS = { artist: 'Boats', album: 'Live' };
const FILES = {
  'Rips/One/CD1/b.mp3': buildMp3({ ...LIVE_TAGS, title: 'Zebra', track: 1 }),
  'Rips/One/CD1/a.mp3': buildMp3({ ...LIVE_TAGS, title: 'Apple', track: 2 }),
  'Rips/One/CD2/c.mp3': buildMp3({ ...LIVE_TAGS, title: 'Encore', track: 1 }),
};

const openLibrary = async (layout = 'tv') => {
  const device = await startApp({ layout, files: FILES, sourceKind: 'music' });
  await press('Music');
  await findControl('Live · Boats');
  return device;
};

const openAlbum = async (layout) => {
  const device = await openLibrary(layout);
  await press('Live · Boats');
  await findControl(/^Encore/);
  return device;
};

const expectPlaying = (device, title) =>
  waitFor(() => expect(device.adapters.audio.getPlayingTitle()).toMatch(title));

test('a fresh install plays the original album', async () => {
  const device = await startApp();

  await press('Music');
  await press(/^Evenings In · Original Music/);
  await press('Play');

  await expectPlaying(device, 'Lamplight Walk');
});

test('a fresh install leads from Music to choosing a directory', async () => {
  await startApp({ files: FILES });

  await press('Music');
  await press('Add a music folder');

  expect(await findControl('USB drive 1A2B-3C4D')).toBeOnTheScreen();
});

test('an album lists its tracks by disc and number', async () => {
  await openAlbum();

  const labels = listControlLabels(/^(Zebra|Apple|Encore)/);
  expect(labels.map((label) => label.split(' ')[0])).toEqual(['Zebra', 'Apple', 'Encore']);
  expect(screen.getAllByText(/^Disc \d$/)).toHaveLength(2);
});

test('a chosen track plays and is marked', async () => {
  const device = await openAlbum();

  await press(/^Apple/);

  await expectPlaying(device, 'Apple');
  expect(await findControl(/^Apple.* · Playing$/)).toBeOnTheScreen();
});

test('a held OK plays a track next', async () => {
  const device = await openAlbum('tv');
  await press('Play');
  await expectPlaying(device, 'Zebra');

  await longPress(/^Encore/);
  await press('Play next');
  await screen.findByText('“Encore” plays next.');
  await press(/^Now Playing/);
  await press('Next');

  await expectPlaying(device, 'Encore');
});

test("a phone's options button queues a track", async () => {
  const device = await openAlbum('phone');

  await press('Options for Encore');
  await press('Add to queue');

  await expectPlaying(device, 'Encore');
});

test("Artists leads to an artist's albums", async () => {
  await openLibrary();

  await press('Artists');
  await press('Boats · 1 album · 3 tracks');
  await press('Live');

  expect(await findControl(/^Zebra/)).toBeOnTheScreen();
});

test('Folders plays one directory', async () => {
  const device = await openLibrary();

  await press('Folders');
  await press('CD2 · USB / Rips / One · 1 track');
  await press('Play');

  await expectPlaying(device, 'Encore');
});

test("Shuffle all plays the user's tracks", async () => {
  const device = await openLibrary();

  await press('Shuffle all');

  await expectPlaying(device, /Zebra|Apple|Encore/);
});

test('an album on a missing drive says which drive to connect', async () => {
  const { drive } = await openLibrary();

  await drive.unmount();
  await press('Live · Boats');

  await screen.findByText('Connect the drive that holds “USB” to play this.');
  expect(isDisabledOnTv(await findControl('Play'))).toBe(true);
});

test('progress shows while tags are being read', async () => {
  let releaseReads;
  const readsReleased = new Promise((resolve) => {
    releaseReads = resolve;
  });
  const blockReads = ({ device: { adapters } }) => {
    const { readBytes } = adapters.storage;
    adapters.storage.readBytes = (...parameters) =>
      readsReleased.then(() => readBytes(...parameters));
  };
  await startApp({ files: FILES, prepare: blockReads });

  await press('Music');
  await press('Add a music folder');
  await press('USB drive 1A2B-3C4D');
  await press('Rips');
  await press('Use this folder');

  await screen.findByText('Reading track details: 0 of 3').finally(releaseReads);
  expect(await findControl('Live · Boats')).toBeOnTheScreen();
});
