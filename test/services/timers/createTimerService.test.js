import { createTimerService } from '../../../services/timers/createTimerService';
import { openTestDatabase } from '../../support/openTestDatabase';

let database;
let service;

const listStates = () =>
  service.store.getState().timers.map(({ label, isFinished }) => [label, isFinished]);

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  database = await openTestDatabase();
  service = createTimerService({ adapters: {}, database });
});

afterEach(async () => {
  service.stop();
  await database.close();
  jest.useRealTimers();
});

test('each timer finishes at its own deadline', async () => {
  await service.startTimer({ label: 'Rice', durationSec: 600 });
  await service.startTimer({ label: 'Eggs', durationSec: 60 });

  jest.advanceTimersByTime(60_000);
  expect(listStates()).toEqual([
    ['Eggs', true],
    ['Rice', false],
  ]);

  jest.advanceTimersByTime(540_000);
  expect(listStates()).toEqual([
    ['Eggs', true],
    ['Rice', true],
  ]);
});

test('two simultaneous starts for one step create one timer', async () => {
  const timer = { label: 'Rice', durationSec: 600, mealId: '1', stepIndex: 0 };

  await Promise.all([service.startTimer(timer), service.startTimer(timer)]);

  expect(listStates()).toEqual([['Rice', false]]);
});

test('a deadline that passed while the app was closed is finished at launch', async () => {
  await service.startTimer({ label: 'Rice', durationSec: 600 });
  service.stop();
  jest.advanceTimersByTime(600_000);

  service = createTimerService({ adapters: {}, database });
  await service.loadTimers();

  expect(listStates()).toEqual([['Rice', true]]);
});

test.each([
  ['a running timer adds to its deadline', 10_000, 110_000],
  ['a finished timer counts from now', 300_000, 60_000],
])('extending %s', async (_, elapsedMs, expectedRemainingMs) => {
  await service.startTimer({ label: 'Eggs', durationSec: 60 });
  jest.advanceTimersByTime(elapsedMs);

  await service.extendTimer(service.store.getState().timers[0].id, 60);

  expect(service.store.getState().timers[0].deadlineMs - Date.now()).toBe(expectedRemainingMs);
});

test('stop leaves no timeout pending', async () => {
  await service.startTimer({ label: 'Rice', durationSec: 600 });

  service.stop();

  expect(jest.getTimerCount()).toBe(0);
});
