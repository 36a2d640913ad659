import { act, screen, waitFor } from '@testing-library/react-native';

import { openPlayers } from './native/videoModule';
import { findControl, press, pressBack } from './userActions';

/** Resolves to the native player (see native/videoModule.js) that is waiting for its file. */
export const findLoadingPlayer = () =>
  waitFor(() => {
    const player = openPlayers.find(({ status }) => status === 'loading');
    if (!player) {
      throw new Error('No native player has status "loading"');
    }
    return player;
  });

/** The focus manager moves focus in a task of its own, which this one follows. */
export const waitForFocus = () => act(() => new Promise((resolve) => setTimeout(resolve)));

/** Lets the file load with `media`, and resolves to the native player once the remote works. */
export const loadVideo = async (media) => {
  const player = await findLoadingPlayer();
  await act(async () => player.finishLoading(media));
  await findControl(/^(Pause|Play)$/);
  await waitForFocus();
  return player;
};

/** From Home, opens the title whose card matches `name` and presses its main button. */
export const openTitleAndPlay = async (name) => {
  await press(name);
  await press(/^(Play|Resume)/);
};

export const playTo = (player, positionSec) => act(async () => player.playTo(positionSec));

export const playToEnd = (player) => act(async () => player.playToEnd());

export const leavePlayer = async () => {
  if (screen.queryByRole('slider')) {
    await pressBack();
  }
  await pressBack();
};

/** Needs Jest's fake timers. */
export const advanceTime = (durationMs) => act(async () => jest.advanceTimersByTime(durationMs));

/** Fakes the timers that start from now on. SQLite and the file system still answer. */
export const installFakeTimers = () =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
