import { startActivityAsync } from 'expo-intent-launcher';
import PQueue from 'p-queue';

// The values of android.provider.AlarmClock's constants.
const ACTION_SET_TIMER = 'android.intent.action.SET_TIMER';
const ACTION_DISMISS_TIMER = 'android.intent.action.DISMISS_TIMER';
const EXTRA_LENGTH = 'android.intent.extra.alarm.LENGTH';
const EXTRA_MESSAGE = 'android.intent.extra.alarm.MESSAGE';
const EXTRA_SKIP_UI = 'android.intent.extra.alarm.SKIP_UI';
// The upper bound of EXTRA_LENGTH. A clock app ignores a longer timer without an error.
const MAXIMUM_LENGTH_SEC = 86_400;

/** Resolves to false when no activity handles `action`. A clock app returns no result of its own. */
const sendIntent = (action, extra) =>
  startActivityAsync(action, { extra: { ...extra, [EXTRA_SKIP_UI]: true } }).then(
    () => true,
    () => false,
  );

/** The `clock` adapter: the timers of the device's clock app. See docs/hub.md. */
export const createDeviceClock = () => {
  // expo-intent-launcher rejects an intent while it awaits the result of another.
  const intentQueue = new PQueue({ concurrency: 1 });
  const queueIntent = (action, extra) => intentQueue.add(() => sendIntent(action, extra));

  return {
    startTimer: async ({ label, durationSec }) =>
      durationSec <= MAXIMUM_LENGTH_SEC &&
      queueIntent(ACTION_SET_TIMER, { [EXTRA_LENGTH]: durationSec, [EXTRA_MESSAGE]: label }),
    dismissExpiredTimers: () => queueIntent(ACTION_DISMISS_TIMER),
  };
};
