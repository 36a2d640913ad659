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

// The fork also reports TalkBack's click as the OK key. Only that event has the `tag` of a view.
const isAccessibilityAction = (event) => 'tag' in event;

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
      if (!isAccessibilityAction(event)) {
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
