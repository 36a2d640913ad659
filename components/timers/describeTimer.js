import i18next from 'i18next';

import { formatDuration, formatTimestamp } from '../../utils/formatTime';
import { joinDetails } from '../../utils/joinDetails';

export const EXTENSION_SEC = 60;

/** Formats the length of a timer as "45 s", "1:30" or "10 min". */
export const formatTimerLength = (durationSec) => {
  if (durationSec < 60) {
    return i18next.t('timers.seconds', { seconds: durationSec });
  }
  return durationSec % 60 === 0 ? formatDuration(durationSec) : formatTimestamp(durationSec);
};

const describeStep = ({ stepIndex }) =>
  stepIndex !== null && i18next.t('timers.step', { number: stepIndex + 1 });

/** Returns a line such as "Step 2 · 10 min". */
export const getTimerDetails = (timer) =>
  joinDetails(describeStep(timer), formatTimerLength(timer.durationSec));

export const describeTimer = (timer) => joinDetails(timer.label, getTimerDetails(timer));

/** Returns "Step 2" for a timer of the recipe `currentMealId`, and otherwise its label. */
export const getTimerCaption = (timer, currentMealId) =>
  (timer.mealId === currentMealId && describeStep(timer)) || timer.label;
