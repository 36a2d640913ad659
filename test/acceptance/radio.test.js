import { act, screen, waitFor } from '@testing-library/react-native';

import { setUpApp } from '../support/setUpApp';
import { findControl, isDisabledOnTv, press } from '../support/userActions';

const startApp = setUpApp();

const openRadioOffline = async () => {
  const device = await startApp({
    files: { 'Low Tide/Shoreline/01 Driftwood.mp3': 4096 },
    sourceKind: 'music',
    prepare: ({ device: { adapters } }) => adapters.network.setConnected(false),
  });
  await press('Music');
  await press('Radio');
  return device;
};

test('acceptance 12: offline, Radio shows the banner and its genre list is disabled', async () => {
  await openRadioOffline();

  expect(await screen.findByText(/^You are offline/)).toBeOnTheScreen();
  expect(isDisabledOnTv(await findControl('Jazz'))).toBe(true);
  expect(isDisabledOnTv(await findControl('Search stations'))).toBe(true);
});

test('acceptance 12: offline, USB music still plays', async () => {
  const { audio } = (await openRadioOffline()).adapters;

  await press('Albums');
  await press(/^Shoreline/);
  await press('Play');

  await waitFor(() => expect(audio.getPlayingTitle()).toBe('Driftwood'));
});

test('acceptance 12: back online, the banner goes and the genres load', async () => {
  const { network } = (await openRadioOffline()).adapters;
  await screen.findByText(/^You are offline/);

  act(() => network.setConnected(true));

  expect(isDisabledOnTv(await findControl('Jazz · 10 stations'))).toBe(false);
  expect(screen.queryByText(/^You are offline/)).toBeNull();
});
