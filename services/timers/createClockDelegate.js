import i18next from 'i18next';

/**
 * Copies timers to the device's clock app, which rings while Snug is in the background. Android has
 * no intent that cancels or changes a running timer, so the user is told to stop that copy.
 */
export const createClockDelegate = ({ adapters: { clock }, toastStore }) => {
  // Not stored: after a restart Snug sounds its own alarm too, which is safer than none.
  const delegatedIds = new Set();
  const showToast = (text) => toastStore.getState().showToast(text);

  const delegateTimer = async ({ id, label, deadlineMs }) => {
    const durationSec = Math.ceil((deadlineMs - Date.now()) / 1000);
    if (await clock.startTimer({ label, durationSec })) {
      delegatedIds.add(id);
      showToast(i18next.t('timers.clockAppStarted'));
    } else {
      showToast(i18next.t('timers.clockAppFailed'));
    }
  };

  /** `replacement` is the same timer with a later deadline, if it was extended. */
  const releaseTimer = async ({ id, isFinished }, replacement) => {
    if (!delegatedIds.delete(id)) {
      return;
    }
    if (isFinished) {
      await clock.dismissExpiredTimers();
    }
    if (replacement) {
      await delegateTimer(replacement);
    }
    if (!isFinished) {
      showToast(i18next.t('timers.clockAppLeftover'));
    }
  };

  return { delegateTimer, releaseTimer, isDelegated: (id) => delegatedIds.has(id) };
};
