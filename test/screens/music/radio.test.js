import { act, screen, waitFor } from '@testing-library/react-native';

import { addFavouriteStation } from '../../../database/stationRepository';
import { setUpApp } from '../../support/setUpApp';
import {
  findControl,
  isDisabledOnTv,
  press,
  queryControl,
  typeText,
  waitForAbsence,
} from '../../support/userActions';

const startApp = setUpApp();

const openRadio = async (options) => {
  const device = await startApp(options);
  await press('Music');
  await press('Radio');
  return device;
};

const saveFavourite = async ({ services }) => {
  const { stations } = await services.audio.stationDirectory.listStations({ name: 'Harbour' });
  await addFavouriteStation(services.database, stations[0]);
};

test('a genre lists its stations with codec and bitrate, and one plays', async () => {
  const device = await openRadio();
  await press('Jazz · 10 stations');
  await press('Harbour Jazz · MP3 · 128 kbps · Germany');
  await findControl('Now Playing · Harbour Jazz · Live radio');
  expect(device.adapters.audio.getPlayingTitle()).toBe('Harbour Jazz');
});

test('a station that fails shows "Station unavailable"', async () => {
  await openRadio();
  await press('Jazz · 10 stations');
  await press(/^Off Air FM/);
  expect(await screen.findByText('Station unavailable')).toBeOnTheScreen();
});

test('a favourite is on Home after a restart, and plays from there', async () => {
  const device = await openRadio();
  await press('Jazz · 10 stations');
  await press('Add Harbour Jazz to favourites');
  await findControl('Remove Harbour Jazz from favourites');
  await device.restart();

  await screen.findByText('Favourite Stations');
  await press(/^Harbour Jazz/);
  await waitFor(() => expect(device.adapters.audio.getPlayingTitle()).toBe('Harbour Jazz'));
});

test('a search finds stations of any genre by name', async () => {
  await openRadio();
  await press('Search stations');
  await findControl(/^Harbour Jazz/);
  await typeText('Search stations', 'granite');
  await waitForAbsence(() => queryControl(/^Harbour Jazz/));
  expect(await findControl(/^Granite Rock/)).toBeOnTheScreen();
});

test('a country leaves only its own stations', async () => {
  await openRadio();
  await press('Jazz · 10 stations');
  await press('All countries');
  await press('Japan');
  await findControl(/^月あかり FM/);
  expect(queryControl(/^Harbour Jazz/)).toBeNull();
});

test('the country search ignores accents', async () => {
  await openRadio();
  await press('Jazz · 10 stations');
  await press('All countries');
  await findControl('Japan');
  await typeText('Search countries', 'japán');
  expect(await findControl('Japan')).toBeOnTheScreen();
});

test('favourites are listed while offline', async () => {
  const device = await openRadio({ prepare: saveFavourite });
  act(() => device.adapters.network.setConnected(false));
  await screen.findByText(/^You are offline/);
  expect(await findControl(/^Harbour Jazz/)).toBeOnTheScreen();
});

test('when the provider is down, Retry loads the genres once it is back', async () => {
  const servers = ['all', 'de1', 'at1', 'de2'];
  const { fakes } = await openRadio({
    prepare: ({ device }) => servers.forEach((name) => device.fakes.radio.failingServers.add(name)),
  });
  await screen.findByText(/^The station directory could not be reached/);
  fakes.radio.failingServers.clear();
  await press('Retry');
  expect(isDisabledOnTv(await findControl('Jazz · 10 stations'))).toBe(false);
});
