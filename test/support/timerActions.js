import { screen } from '@testing-library/react-native';

import { insertTimer } from '../../database/timerRepository';

/** Stores a timer of a recipe that is not cached. A negative `remainingSec` has already ended. */
export const storeTimer = (database, remainingSec) =>
  insertTimer(database, {
    id: 'rice',
    label: 'Rice',
    mealId: '1',
    stepIndex: 0,
    durationSec: 600,
    deadlineMs: Date.now() + remainingSec * 1000,
  });

/** Moves `Date.now` forward until `jest.restoreAllMocks`, and waits for a timer's alert. */
export const finishTimer = (elapsedSec = 600) => {
  const startMs = Date.now();
  jest.spyOn(Date, 'now').mockReturnValue(startMs + elapsedSec * 1000);
  return screen.findByText('Time’s up');
};
