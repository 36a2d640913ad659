import { screen } from '@testing-library/react-native';

import { openPlayers } from '../../../support/native/videoModule';
import {
  advanceTime,
  findLoadingPlayer,
  loadVideo,
  openTitleAndPlay,
  playToEnd,
  installFakeTimers,
} from '../../../support/playerActions';
import { setUpApp } from '../../../support/setUpApp';
import { findControl, press, setAppState } from '../../../support/userActions';

const startApp = setUpApp();

const FILES = ['Show.S04E14.mkv', 'Show.S04E11-12.mkv', 'Show.S04E13.mkv'];

const getFileName = (player) => player.source.uri.split('/').at(-1);

const playFirstEpisode = async (settings = {}) => {
  await startApp({
    files: FILES,
    sourceKind: 'video',
    prepare: ({ services }) => services.settingsStore.setState(settings),
  });
  await openTitleAndPlay(/^Show/);
  return loadVideo();
};

const finishFirstEpisode = async (settings) => {
  const player = await playFirstEpisode(settings);
  installFakeTimers();
  await playToEnd(player);
};

const leaveAppAndReturn = async () => {
  await setAppState('background');
  await setAppState('active');
};

describe('the next episode', () => {
  afterEach(() => jest.useRealTimers());

  test('S04E11-12, S04E13 and S04E14 play in that order, and then Title Detail returns', async () => {
    const players = [await playFirstEpisode()];
    while (players.length < FILES.length) {
      await playToEnd(players.at(-1));
      await press('Play now');
      players.push(await loadVideo());
    }
    await playToEnd(players.at(-1));

    expect(players.map(getFileName)).toEqual([
      'Show.S04E11-12.mkv',
      'Show.S04E13.mkv',
      'Show.S04E14.mkv',
    ]);
    expect(await findControl('Add to Watchlist')).toBeOnTheScreen();
    expect(openPlayers).toEqual([]);
  });

  test('it starts by itself after a countdown', async () => {
    await finishFirstEpisode();

    await advanceTime(9000);
    expect(screen.getByText('Next episode in 1 s')).toBeOnTheScreen();
    await advanceTime(1000);

    expect(getFileName(await findLoadingPlayer())).toBe('Show.S04E13.mkv');
  });

  test.each([
    ['Cancel', {}, () => press('Cancel')],
    ['leaving the app', {}, leaveAppAndReturn],
    ['turning autoplay off', { autoplayNext: false }, () => {}],
  ])('after %s it is only offered', async (_cause, settings, cancelCountdown) => {
    await finishFirstEpisode(settings);

    await cancelCountdown();
    await advanceTime(60_000);

    expect(screen.getByText('Up next')).toBeOnTheScreen();
    expect(openPlayers.map(getFileName)).toEqual(['Show.S04E11-12.mkv']);
  });
});
