import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../../navigation/navigationRef';
import { setUpApp } from '../../support/setUpApp';
import { ORIGINAL_TRACK_IDS } from '../../support/setUpAudio';
import {
  findControl,
  longPress,
  press,
  pressKey,
  queryControl,
  waitForAbsence,
} from '../../support/userActions';

const startApp = setUpApp();

/** Starts with a restored queue of three tracks, which is paused. Resolves to the audio adapter. */
const startWithQueue = async (layout = 'tv') => {
  const device = await startApp({
    layout,
    prepare: ({ services }) => services.audio.playTracks(ORIGINAL_TRACK_IDS.slice(0, 3)),
  });
  await findControl(/^Now Playing · Lamplight Walk/);
  return device.adapters.audio;
};

const expectPlaying = (output, title) =>
  waitFor(() => expect(output.getPlayingTitle()).toBe(title));

const openQueue = async () => {
  await press(/^Now Playing/);
  await press('Queue');
};

test("a phone's mini player plays the restored queue", async () => {
  const output = await startWithQueue('phone');
  await press('Play');
  await expectPlaying(output, 'Lamplight Walk');
});

test("a TV's chip leads to Now Playing, which follows the position", async () => {
  const output = await startWithQueue();
  await press(/^Now Playing/);
  await press('Play');
  await expectPlaying(output, 'Lamplight Walk');
  act(() => output.advance(72));
  expect(screen.getByText('1:12')).toBeOnTheScreen();
});

test('Right on the seek bar moves 10 s forward', async () => {
  await startWithQueue();
  await press(/^Now Playing/);
  const seekBar = await findControl(/^Seek/);
  act(() => seekBar.props.onFocus({}));
  await pressKey('right');
  expect(screen.getByText('0:10')).toBeOnTheScreen();
});

test('Stop leaves Now Playing and removes the chip', async () => {
  await startWithQueue();
  await press(/^Now Playing/);
  await press('Stop');
  await findControl('Add a media folder');
  expect(queryControl(/^Now Playing/)).toBeNull();
});

test('a sleep timer shows the time that is left', async () => {
  await startWithQueue();
  await press(/^Now Playing/);
  await press('Sleep timer');
  await press('30 min');
  expect(await findControl('Sleep timer · 30 min')).toBeOnTheScreen();
});

test('the Next key works on Home', async () => {
  const output = await startWithQueue();
  await pressKey('next');
  await expectPlaying(output, 'Kettle On');
});

test('the Stop key is left to the video player while it is open', async () => {
  await startWithQueue();
  const getCurrentRoute = jest.spyOn(navigationRef, 'getCurrentRoute');
  getCurrentRoute.mockReturnValue({ name: 'Player' });
  await pressKey('stop');
  getCurrentRoute.mockRestore();
  expect(queryControl(/^Now Playing/)).toBeOnTheScreen();
});

test('a track that is moved to the top of the queue plays next', async () => {
  const output = await startWithQueue();
  await openQueue();
  await longPress(/^Rain on the Skylight/);
  await press('Move to the top');
  await pressKey('next');
  await expectPlaying(output, 'Rain on the Skylight');
});

test('a track that is removed leaves the queue', async () => {
  await startWithQueue('phone');
  await openQueue();
  await press('Options for Kettle On');
  await press('Remove');
  await waitForAbsence(() => queryControl(/^Kettle On/));
  expect(queryControl(/^Rain on the Skylight/)).toBeOnTheScreen();
});

test('a long queue says how many tracks follow the listed ones', async () => {
  const trackIds = Array(1500).fill(ORIGINAL_TRACK_IDS[0]);
  await startApp({ prepare: ({ services }) => services.audio.playTracks(trackIds) });
  await openQueue();
  expect(await screen.findByText('After these 200 tracks: 1,299 more')).toBeOnTheScreen();
});

test('pressing a queued track plays it', async () => {
  const output = await startWithQueue();
  await openQueue();
  await press(/^Rain on the Skylight/);
  await expectPlaying(output, 'Rain on the Skylight');
});
