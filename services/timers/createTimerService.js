import PQueue from 'p-queue';
import uuid from 'react-native-uuid';
import { createStore } from 'zustand';

import {
  deleteTimer,
  extendDeadline,
  insertTimer,
  listTimers,
} from '../../database/timerRepository';
import { createClockDelegate } from './createClockDelegate';

// Deadlines are compared with the clock, because a long timeout drifts while the device sleeps.
const CHECK_INTERVAL_MS = 500;

/**
 * Kitchen timers, stored as deadlines so that they survive a restart. `store` holds `timers`,
 * soonest first: `[{ id, label, mealId, stepIndex, durationSec, deadlineMs, isFinished }]`.
 * A finished timer stays until it is removed or extended.
 */
export const createTimerService = ({ adapters, database, toastStore }) => {
  const clockDelegate = createClockDelegate({ adapters, toastStore });
  const store = createStore(() => ({ timers: [] }));
  const startQueue = new PQueue({ concurrency: 1 });
  let checkTimeout = null;
  let isStopped = false;

  const publishTimers = (storedTimers) => {
    const timers = storedTimers.map((timer) => ({
      ...timer,
      isFinished: timer.deadlineMs <= Date.now(),
    }));
    store.setState({ timers });

    const nextTimer = timers.find(({ isFinished }) => !isFinished);
    const scheduleCheck = () => {
      checkTimeout = setTimeout(
        () => (nextTimer.deadlineMs <= Date.now() ? publishTimers(timers) : scheduleCheck()),
        CHECK_INTERVAL_MS,
      );
    };
    clearTimeout(checkTimeout);
    if (nextTimer && !isStopped) {
      scheduleCheck();
    }
  };

  const loadTimers = async () => {
    if (!isStopped) {
      publishTimers(await listTimers(database));
    }
  };

  const findTimer = (id) => store.getState().timers.find((timer) => timer.id === id);

  const hasStepTimer = ({ mealId, stepIndex, durationSec }) =>
    store
      .getState()
      .timers.some(
        (timer) =>
          timer.mealId === mealId &&
          timer.stepIndex === stepIndex &&
          timer.durationSec === durationSec,
      );

  const addTimer = async ({
    label,
    durationSec,
    mealId = null,
    stepIndex = null,
    usesClockApp,
  }) => {
    const deadlineMs = Date.now() + durationSec * 1000;
    const timer = { id: uuid.v4(), label, mealId, stepIndex, durationSec, deadlineMs };
    if (hasStepTimer(timer)) {
      return;
    }
    await insertTimer(database, timer);
    await loadTimers();
    if (usesClockApp) {
      await clockDelegate.delegateTimer(timer);
    }
  };

  return {
    store,
    loadTimers,
    isDelegated: clockDelegate.isDelegated,
    /**
     * Takes `{ label, durationSec, mealId, stepIndex, usesClockApp }`. A step has one timer of each
     * length, and starts are queued, so that a double press starts one.
     */
    startTimer: (options) => startQueue.add(() => addTimer(options)),
    extendTimer: async (id, extensionSec) => {
      const timer = findTimer(id);
      await extendDeadline(database, id, extensionSec * 1000);
      await loadTimers();
      if (timer) {
        await clockDelegate.releaseTimer(timer, findTimer(id));
      }
    },
    removeTimer: async (id) => {
      const timer = findTimer(id);
      await deleteTimer(database, id);
      await loadTimers();
      if (timer) {
        await clockDelegate.releaseTimer(timer);
      }
    },
    stop: () => {
      isStopped = true;
      clearTimeout(checkTimeout);
    },
  };
};
