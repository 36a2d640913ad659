import '../../../locales/initializeTranslations';

import { createTimerService } from '../../../services/timers/createTimerService';
import { createToastStore } from '../../../stores/createToastStore';
import { openTestDatabase } from '../../support/openTestDatabase';
import { installFakeTimers } from '../../support/playerActions';

let clock;
let database;
let service;
let toastStore;

const startTimer = async () => {
  await service.startTimer({ label: 'Rice', durationSec: 600, usesClockApp: true });
  return service.store.getState().timers[0].id;
};

beforeEach(async () => {
  installFakeTimers();
  clock = { startTimer: jest.fn(async () => true), dismissExpiredTimers: jest.fn() };
  database = await openTestDatabase();
  toastStore = createToastStore();
  service = createTimerService({ adapters: { clock }, database, toastStore });
});

afterEach(async () => {
  service.stop();
  await database.close();
  jest.useRealTimers();
});

test('without a clock app, the timer stays with Snug and the user is told', async () => {
  clock.startTimer.mockResolvedValue(false);
  const id = await startTimer();
  expect(service.isDelegated(id)).toBe(false);
  expect(toastStore.getState().toast.text).toMatch(/Keep Snug open/);
});

test('an extension starts a copy for the whole remaining time', async () => {
  const id = await startTimer();
  jest.advanceTimersByTime(100_000);
  await service.extendTimer(id, 60);
  expect(clock.startTimer).toHaveBeenLastCalledWith({ label: 'Rice', durationSec: 560 });
});

test('cancelling says that the copy still runs', async () => {
  await service.removeTimer(await startTimer());
  expect(toastStore.getState().toast.text).toMatch(/cannot stop the old timer/);
});

test('dismissing a finished timer silences the clock app', async () => {
  const id = await startTimer();
  jest.advanceTimersByTime(600_000);
  await service.removeTimer(id);
  expect(clock.dismissExpiredTimers).toHaveBeenCalledTimes(1);
});
