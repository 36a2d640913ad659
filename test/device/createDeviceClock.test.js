import '../support/native/installNativeModules';

import { createDeviceClock } from '../../device/createDeviceClock';
import { fakeDevice } from '../support/native/fakeDevice';

const ACTION_SET_TIMER = 'android.intent.action.SET_TIMER';

const startTimer = (durationSec) => createDeviceClock().startTimer({ label: 'Rice', durationSec });

beforeEach(() => {
  fakeDevice.activitiesByAction = { [ACTION_SET_TIMER]: () => {} };
});

test('a timer is sent with its length and name, without showing the clock app', async () => {
  expect(await startTimer(600)).toBe(true);
  expect(fakeDevice.startedIntents).toEqual([
    {
      action: ACTION_SET_TIMER,
      extra: {
        'android.intent.extra.alarm.LENGTH': 600,
        'android.intent.extra.alarm.MESSAGE': 'Rice',
        'android.intent.extra.alarm.SKIP_UI': true,
      },
    },
  ]);
});

test('a device with no clock app refuses the timer', async () => {
  fakeDevice.activitiesByAction = {};
  expect(await startTimer(600)).toBe(false);
});

test('a timer of more than a day is refused', async () => {
  expect(await startTimer(86_401)).toBe(false);
});

test('two timers that start together both reach the clock app', async () => {
  const clock = createDeviceClock();
  const timers = ['Rice', 'Eggs'].map((label) => ({ label, durationSec: 600 }));
  expect(await Promise.all(timers.map(clock.startTimer))).toEqual([true, true]);
});
