import { act, screen } from '@testing-library/react-native';

import { openPlayers } from '../../../support/native/videoModule';
import {
  advanceTime,
  loadVideo,
  openTitleAndPlay,
  playTo,
  installFakeTimers,
} from '../../../support/playerActions';
import { setUpApp } from '../../../support/setUpApp';
import { findControl, holdKey, press, pressBack, pressKey } from '../../../support/userActions';

const startApp = setUpApp();

const START_SEC = 600;

/** Resolves to the native player, with the controls showing and the clock stopped. */
const playFilm = async () => {
  await startApp({ files: ['Film.Name.2019.mkv'], sourceKind: 'video' });
  await openTitleAndPlay(/^Film Name/);
  const player = await loadVideo();
  await playTo(player, START_SEC);
  installFakeTimers();
  await pressKey('down');
  return player;
};

const querySeekBar = () => screen.queryByRole('slider');

describe('the remote', () => {
  afterEach(() => jest.useRealTimers());

  test('OK pauses, and then plays', async () => {
    const player = await playFilm();

    await press('Pause');
    expect(player.playing).toBe(false);
    await press('Play');
    expect(player.playing).toBe(true);
  });

  test.each([
    ['right', START_SEC + 10],
    ['left', START_SEC - 10],
    ['fastForward', START_SEC + 10],
    ['rewind', START_SEC - 10],
    ['previous', 0],
  ])('the %s key seeks to %d s and keeps playing', async (key, positionSec) => {
    const player = await playFilm();
    await pressKey(key);
    expect(player).toMatchObject({ positionSec, playing: true });
  });

  test('a held key moves the bar ever faster, and seeks on release', async () => {
    const player = await playFilm();

    const release = await holdKey('longRight');
    await advanceTime(800);
    expect(screen.getByText('10:50')).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.getByText('12:30')).toBeOnTheScreen();
    expect(player.positionSec).toBe(START_SEC);

    await release();
    expect(player.positionSec).toBe(750);
  });

  test('Up opens the menu, where Left and Right do not seek', async () => {
    const player = await playFilm();

    await pressKey('up');
    await findControl(/^Subtitles/);
    await advanceTime(0);
    await pressKey('right');

    expect(player.positionSec).toBe(START_SEC);
  });

  test('Play/Pause toggles once when the media session handles it too', async () => {
    const player = await playFilm();

    await act(async () => player.pause());
    await pressKey('playPause');
    await advanceTime(1000);

    expect(player.playing).toBe(false);
    expect(await findControl('Play')).toBeOnTheScreen();
  });

  test('Play/Pause toggles when no media session handles it', async () => {
    const player = await playFilm();
    await pressKey('playPause');
    await advanceTime(1000);
    expect(player.playing).toBe(false);
  });

  test('Stop leaves only the player, although the media session stops too', async () => {
    const player = await playFilm();
    jest.useRealTimers();

    await act(async () => player.setStatus('idle'));
    await pressKey('stop');

    expect(await findControl('Add to Watchlist')).toBeOnTheScreen();
    expect(openPlayers).toEqual([]);
  });

  test('the controls show the title, and the elapsed, remaining and end time', async () => {
    await playFilm();
    jest.setSystemTime(new Date(2027, 0, 10, 20, 0));
    await pressBack();
    await pressKey('down');

    for (const text of ['Film Name', '10:00', '−1:30:00', 'Ends at 21:30']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('the controls hide after 4 seconds', async () => {
    await playFilm();

    await advanceTime(3900);
    expect(querySeekBar()).toBeOnTheScreen();
    await advanceTime(100);
    expect(querySeekBar()).toBeNull();
  });

  test('the controls stay while the film is paused', async () => {
    await playFilm();
    await press('Pause');
    await advanceTime(10_000);
    expect(querySeekBar()).toBeOnTheScreen();
  });

  test('Back hides the controls, and then leaves', async () => {
    const player = await playFilm();
    jest.useRealTimers();
    await press('Pause');

    await pressBack();
    expect(querySeekBar()).toBeNull();
    expect(player.isReleased).toBe(false);

    await pressBack();
    await findControl(/^Resume/);
    expect(player.isReleased).toBe(true);
  });
});
