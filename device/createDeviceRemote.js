import { BackHandler, TVEventHandler } from 'react-native';

// android.view.KeyEvent.ACTION_DOWN
const ACTION_DOWN = 0;

const HELD_KEYS = {
  longSelect: 'select',
  longUp: 'up',
  longDown: 'down',
  longLeft: 'left',
  longRight: 'right',
};

// The fork sends its focus changes as key events too.
const FOCUS_EVENT_TYPES = ['focus', 'blur'];

/**
 * The fork reports a short press on release only. It reports a held key once after 300 ms and once
 * on release, with no short press.
 */
const toKeyEvent = ({ eventType, eventKeyAction }) =>
  eventType in HELD_KEYS
    ? { key: HELD_KEYS[eventType], phase: eventKeyAction === ACTION_DOWN ? 'holdStart' : 'holdEnd' }
    : { key: eventType, phase: 'press' };

/** The `remote` adapter. */
export const createDeviceRemote = () => ({
  subscribeToKeys: (listener) => {
    const subscription = TVEventHandler.addListener((event) => {
      if (!FOCUS_EVENT_TYPES.includes(event.eventType)) {
        listener(toKeyEvent(event));
      }
    });
    return () => subscription.remove();
  },

  interceptBack: (listener) => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
});
