import { screen, waitFor } from '@testing-library/react-native';

import { loadVideo, openTitleAndPlay } from '../support/playerActions';
import { openRecipe, startRecipes } from '../support/recipeActions';
import { setUpApp } from '../support/setUpApp';
import { finishTimer, storeTimer } from '../support/timerActions';
import {
  expectFocus,
  findControl,
  press,
  pressBack,
  queryControl,
  setAppState,
} from '../support/userActions';

const TIMER_LABEL = 'Timer: Shakshuka · Step 2 · 10 min';

const startApp = setUpApp();

afterEach(() => jest.restoreAllMocks());

const startStepTimer = async (options) => {
  const device = await startRecipes(startApp, ['Shakshuka'], options);
  await openRecipe('Shakshuka');
  await press('Start cooking');
  await press('Next step');
  await press('Start 10 min timer');
  await findControl(TIMER_LABEL);
  return device;
};

const leaveCookMode = async () => {
  await pressBack();
  await findControl('More servings');
};

const expectAlarm = ({ adapters }, isPlaying) =>
  waitFor(() => expect(adapters.audio.player.isAlarmPlaying).toBe(isPlaying));

const startWithStoredTimer = (remainingSec, options) =>
  startApp({ ...options, prepare: ({ services }) => storeTimer(services.database, remainingSec) });

test.each(['tv', 'phone'])('a timer on another screen leads to its step (%s)', async (layout) => {
  await startStepTimer({ layout });
  await press('Next step');
  await leaveCookMode();

  await press(TIMER_LABEL);

  expect(await screen.findByText('Step 2 of 4')).toBeOnTheScreen();
});

test.each(['tv', 'phone'])('Search shows a running timer (%s)', async (layout) => {
  await startWithStoredTimer(600, { layout });

  await press('Search');
  await screen.findByText('One search for all of Snug');

  expect(await findControl(/^Timer: Rice/)).toBeOnTheScreen();
});

test('a finished timer offers the next step', async () => {
  await startStepTimer();
  await leaveCookMode();
  await finishTimer();

  await press('Next step');

  expect(await screen.findByText('Step 3 of 4')).toBeOnTheScreen();
});

test('a finished timer does not take the cook back to an earlier step', async () => {
  await startStepTimer();
  await press('Next step');
  await press('Next step');
  await leaveCookMode();
  await finishTimer();

  await press('Back to the recipe');

  expect(await screen.findByText('Step 4 of 4')).toBeOnTheScreen();
});

test('the alert takes focus from an open sheet', async () => {
  const device = await startStepTimer();
  await press('Ingredients');

  await finishTimer();

  await findControl('Next step');
  await expectFocus(device, 'Next step');
});

test('the alarm sounds until a minute is added', async () => {
  const device = await startStepTimer();
  await finishTimer();
  await expectAlarm(device, true);

  await press('Add a minute');

  await expectAlarm(device, false);
});

test('the alarm stops by itself a minute after the deadline', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const device = await startWithStoredTimer(600);
  await findControl(/^Timer: Rice/);
  const play = jest.fn();
  const stop = jest.fn();
  device.adapters.audio.createAlarm = () => ({ play, stop });

  await finishTimer(659.99);

  await waitFor(() => expect(stop).toHaveBeenCalled());
  expect(play).toHaveBeenCalledTimes(1);
});

test('the alarm stops when Snug goes to the background', async () => {
  const device = await startStepTimer();
  await finishTimer();
  await expectAlarm(device, true);

  await setAppState('background');

  await expectAlarm(device, false);
  await setAppState('active');
});

test('a timer that ended long ago is shown in silence', async () => {
  const device = await startWithStoredTimer(-3600);
  await findControl('Done');
  expect(device.adapters.audio.player.isAlarmPlaying).toBe(false);
});

describe('over a film', () => {
  const playFilm = async () => {
    await startWithStoredTimer(600, { files: ['Low Orbit (2010).mkv'], sourceKind: 'video' });
    await openTitleAndPlay(/^Low Orbit/);
    return loadVideo({ durationSec: 6000 });
  };

  test('the timer shows and cannot take focus', async () => {
    await playFilm();
    expect(screen.getByLabelText(/^Timer: Rice/)).toBeOnTheScreen();
    expect(queryControl(/^Timer: Rice/)).toBeNull();
  });

  test('a finished timer pauses it', async () => {
    const player = await playFilm();
    expect(player.playing).toBe(true);
    await finishTimer();
    await waitFor(() => expect(player.playing).toBe(false));
  });
});

describe('the clock app', () => {
  test('a TV does not use it', async () => {
    const { adapters } = await startStepTimer();
    expect(adapters.clock.startTimer).not.toHaveBeenCalled();
  });

  test('on a phone it rings in place of the alarm', async () => {
    const { adapters } = await startStepTimer({ layout: 'phone' });
    await screen.findByText(/^Your Clock app will ring/);
    await finishTimer();
    await findControl('Next step');
    expect(adapters.audio.player.isAlarmPlaying).toBe(false);
  });

  test('the user can stop using it', async () => {
    const { adapters } = await startStepTimer({ layout: 'phone' });
    await press(TIMER_LABEL);
    await press(/^Stop using the Clock app/);
    await press('Next step');

    await press('Start 6 min timer');

    await findControl(/^Timer: Shakshuka · Step 3/);
    expect(adapters.clock.startTimer).toHaveBeenCalledTimes(1);
  });
});
