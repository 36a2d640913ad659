import uuid from 'react-native-uuid';
import { createStore } from 'zustand';

import {
  deleteTimer,
  extendDeadline,
  insertTimer,
  listTimers,
} from '../../database/timerRepository';

// Deadlines are compared with the clock, because a long timeout drifts while the device sleeps.
const CHECK_INTERVAL_MS = 500;

/**
 * Kitchen timers, stored as deadlines so that they survive a restart. `store` holds `timers`,
 * soonest first: `[{ id, label, mealId, stepIndex, durationSec, deadlineMs, isFinished }]`.
 * A finished timer stays until it is removed or extended.
 */
export const createTimerService = ({ database }) => {
  const store = createStore(() => ({ timers: [] }));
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

  return {
    store,
    loadTimers,
    /** `mealId` and `stepIndex` name the step that the timer belongs to, if any. */
    startTimer: async ({ label, durationSec, mealId = null, stepIndex = null }) => {
      const deadlineMs = Date.now() + durationSec * 1000;
      await insertTimer(database, {
        id: uuid.v4(),
        label,
        mealId,
        stepIndex,
        durationSec,
        deadlineMs,
      });
      await loadTimers();
    },
    extendTimer: (id, extensionSec) =>
      extendDeadline(database, id, extensionSec * 1000).then(loadTimers),
    removeTimer: (id) => deleteTimer(database, id).then(loadTimers),
    stop: () => {
      isStopped = true;
      clearTimeout(checkTimeout);
    },
  };
};
