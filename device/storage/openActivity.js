import { startActivityAsync } from 'expo-intent-launcher';

/**
 * Resolves when the user returns from the activity, and rejects when none handles `action`.
 * The library awaits one activity at a time, so the second call of a double press does nothing.
 */
export const openActivity = (action, parameters) =>
  startActivityAsync(action, parameters).catch((error) => {
    if (error.code !== 'E_ACTIVITY_ALREADY_STARTED') {
      throw error;
    }
  });
