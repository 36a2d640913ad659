import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { TEST_TMDB_API_KEY } from '../../dev/tmdbKeys';
import { navigationRef } from '../../navigation/navigationRef';
import { ROUTES } from '../../navigation/routeNames';
import { PROVIDER_HOSTS } from '../../utils/providerHosts';
import { buildMp3 } from '../support/buildMp3';
import { leavePlayer, loadVideo } from '../support/playerActions';
import { openRecipe } from '../support/recipeActions';
import { setUpApp } from '../support/setUpApp';
import { play } from '../support/setUpGamePlayer';
import { findControl, press, pressBack, typeText } from '../support/userActions';

const API_DIRECTORY = path.resolve(__dirname, '../../api');
const LISTED_HOSTS = Object.values(PROVIDER_HOSTS).flat();
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const REMOTE_URI_PATTERN = /^https?:/;

const startApp = setUpApp();

/** Returns the entry of the privacy page that covers `host`, or else `host` itself. */
const toListedHost = (host) => {
  const wildcardHost = host.replace(/^[^.]+/, '*');
  return LISTED_HOSTS.includes(wildcardHost) ? wildcardHost : host;
};

const listDistinctHosts = (hosts) => [...new Set(hosts.map(toListedHost))].sort();

const returnToTabs = () => act(async () => navigationRef.navigate(ROUTES.tabs, {}, { pop: true }));

const findArtwork = (pathPattern) =>
  waitFor(() =>
    expect(
      JSON.stringify(screen.getAllByTestId('artwork-image').map(({ props }) => props.source)),
    ).toMatch(pathPattern),
  );

const visitFilms = async () => {
  await press('Settings');
  await press(/^Keys/);
  await typeText('API key or read access token', TEST_TMDB_API_KEY);
  await press('Test');
  await screen.findByText('Key valid');
  await returnToTabs();
  await press('Media');
  await findArtwork(/cache\/tmdb/);
  await press(/^Salt Harbour/);
  await press(/^Play/);
  await loadVideo();
  await leavePlayer();
  await press('Fix Match');
  await findControl('Salt Harbour · 2021 · Film');
  await returnToTabs();
};

const visitRecipes = async () => {
  await press('Recipes');
  await findArtwork(/cache\/recipes/);
  await openRecipe('Apple and Almond Tart');
  await returnToTabs();
  await press(/^Fridge Match/);
  await returnToTabs();
};

const visitGames = async (device) => {
  await press('Games');
  await press(/^Ember Watch/);
  await play(device);
  await pressBack();
  await press('Quit');
  await findControl('Continue');
  await returnToTabs();
};

const visitMusicAndRadio = async ({ adapters: { audio } }) => {
  await press('Music');
  await press('Live · Boats');
  await press('Play');
  await waitFor(() => expect(audio.getPlayingTitle()).toBe('Encore'));
  await returnToTabs();
  await press('Radio');
  await press('Jazz · 10 stations');
  await press(/^Harbour Jazz/);
  await waitFor(() => expect(audio.getPlayingTitle()).toBe('Harbour Jazz'));
};

const addMusicSource = async ({ device, services }) => {
  const { location } = device.drive;
  const source = await services.sources.addSource({ kind: 'music', location, label: 'Music' });
  await services.sources.scanSource(source.id);
  await services.music.waitForTags();
};

const startWithLibrary = () =>
  startApp({
    files: {
      'Salt Harbour (1994).mkv': 900_000_000,
      'Encore.mp3': buildMp3({ artist: 'Boats', album: 'Live', title: 'Encore' }),
    },
    sourceKind: 'video',
    prepare: addMusicSource,
  });

describe('network use', () => {
  const originalDescriptors = Object.getOwnPropertyDescriptors(globalThis);
  let networkSpy;

  beforeEach(() => {
    networkSpy = jest.fn();
    NETWORK_GLOBALS.forEach((name) =>
      Object.defineProperty(globalThis, name, { value: networkSpy, configurable: true }),
    );
  });

  afterEach(() => {
    jest.restoreAllMocks();
    for (const name of NETWORK_GLOBALS) {
      Object.defineProperty(globalThis, name, originalDescriptors[name] ?? { value: undefined });
    }
  });

  test.each([
    ['a fresh installation', () => startApp()],
    ['a library without a key', startWithLibrary],
  ])('%s requests nothing when it starts', async (_case, start) => {
    const { requestedUrls, restart } = await start();
    await press('Media');
    await press('Games');
    await findControl(/^Ember Watch/);

    // Quitting waits for all background work.
    await restart();

    expect(requestedUrls).toEqual([]);
    expect(networkSpy).not.toHaveBeenCalled();
  });

  test('using every area contacts only the listed hosts and the station that plays', async () => {
    const renderImage = jest.spyOn(Image.prototype, 'render');
    const device = await startWithLibrary();
    const loadAudio = jest.spyOn(device.adapters.audio, 'load');

    await visitFilms();
    await visitRecipes();
    await visitGames(device);
    await visitMusicAndRadio(device);

    const requestedHosts = device.requestedUrls.map((url) => new URL(url).host);
    const imageUris = renderImage.mock.contexts.map(({ props }) => props.source?.uri);
    const streams = loadAudio.mock.calls.flat().filter(({ uri }) => REMOTE_URI_PATTERN.test(uri));
    expect(listDistinctHosts(requestedHosts)).toEqual(listDistinctHosts(LISTED_HOSTS));
    expect(imageUris).toContainEqual(expect.stringContaining('cache/tmdb'));
    expect(imageUris).not.toContainEqual(expect.stringMatching(REMOTE_URI_PATTERN));
    expect(streams.map(({ metadata }) => metadata.title)).toEqual(['Harbour Jazz']);
    expect(JSON.stringify(streams.map(({ metadata }) => metadata))).not.toMatch(/https?:/);
    expect(networkSpy).not.toHaveBeenCalled();
  }, 180_000);
});

test('the hosts that api/ names are the listed hosts', () => {
  const sourceText = readdirSync(API_DIRECTORY)
    .map((fileName) => readFileSync(path.join(API_DIRECTORY, fileName), 'utf8'))
    .join('\n');

  const hosts = sourceText.match(/(?<=https?:\/\/)[\w.-]+|(?<=')[\w.-]+\.(com|info|io|net|org)\b/g);

  expect(listDistinctHosts(hosts)).toEqual(listDistinctHosts(LISTED_HOSTS));
});

test('the privacy page names every listed host', async () => {
  await startApp();
  await press('Settings');

  await press(/^Privacy/);

  for (const host of LISTED_HOSTS) {
    expect(await screen.findByText(host, { exact: false })).toBeOnTheScreen();
  }
});
