import { waitFor } from '@testing-library/react-native';

import { play, quitGame, setUpGamePlayer } from '../../support/setUpGamePlayer';
import { finishTimer, storeTimer } from '../../support/timerActions';
import { findControl, press, pressBack } from '../../support/userActions';

const openGame = setUpGamePlayer();

afterEach(() => jest.restoreAllMocks());

describe('a finished timer', () => {
  const finishTimerInGame = async () => {
    const game = await play(
      await openGame({ prepare: ({ database }) => storeTimer(database, 600) }),
    );
    await finishTimer();
    return game;
  };

  test('pauses the game', async () => {
    const game = await finishTimerInGame();
    await waitFor(() => expect(game.isPaused).toBe(true));
  });

  test('gives way to the pause menu once dismissed', async () => {
    await finishTimerInGame();
    await press('Done');
    expect(await findControl('Resume')).toBeOnTheScreen();
  });
});

describe('the soundtrack', () => {
  const enableSoundtrack = async () => {
    const device = await openGame();
    const game = await play(device);
    await pressBack();
    await press(/^Your own soundtrack/);
    await findControl(/^Pause music/);
    await waitFor(() => expect(game.options.isMuted).toBe(true));
    return { device, game, player: device.adapters.audio.player };
  };

  test('plays music in place of the sound of the game', async () => {
    const { player } = await enableSoundtrack();
    expect(player.state).toBe('playing');
  });

  test('gives the game its sound back while the music is paused', async () => {
    const { game } = await enableSoundtrack();
    await press(/^Pause music/);
    await waitFor(() => expect(game.options.isMuted).toBe(false));
  });

  test('pauses the music when it is turned off', async () => {
    const { player } = await enableSoundtrack();
    await press(/^Your own soundtrack/);
    expect(player.state).toBe('idle');
  });

  test('carries on into the next game', async () => {
    const { device, player } = await enableSoundtrack();
    await press('Resume');
    await quitGame();

    const game = await play(device, 'Continue');

    expect([player.state, game.options.isMuted]).toEqual(['playing', true]);
  });
});
