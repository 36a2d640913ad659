import { navigationRef } from '../../navigation/navigationRef';

// The fork reports a hold for these keys only.
const HOLDABLE_KEYS = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
  Enter: 'select',
};

const REMOTE_KEYS = {
  ...HOLDABLE_KEYS,
  ContextMenu: 'menu',
  MediaPlayPause: 'playPause',
  MediaStop: 'stop',
  MediaTrackNext: 'next',
  MediaTrackPrevious: 'previous',
  MediaRewind: 'rewind',
  MediaFastForward: 'fastForward',
};

const dispatchMouseEvent = (element, type) =>
  element.dispatchEvent(new MouseEvent(type, { bubbles: true, cancelable: true }));

/** Turns Enter into a mouse press, because react-native-web has no long press for a key. */
const pressWithEnter = () => {
  let pressedElement = null;

  const handleKey = (event) => {
    if (event.key !== 'Enter' || event.target.matches('input, textarea')) {
      return;
    }
    event.preventDefault();
    event.stopPropagation();
    if (event.type === 'keydown' && !event.repeat) {
      pressedElement = event.target;
      dispatchMouseEvent(pressedElement, 'mousedown');
    } else if (event.type === 'keyup' && pressedElement) {
      dispatchMouseEvent(pressedElement, 'mouseup');
      dispatchMouseEvent(pressedElement, 'click');
      pressedElement = null;
    }
  };
  window.addEventListener('keydown', handleKey, { capture: true });
  window.addEventListener('keyup', handleKey, { capture: true });
};

/** The `remote` adapter for a keyboard, with the fork's events. Escape is Back. */
export const createPreviewRemote = () => {
  const keyListeners = new Set();
  const backListeners = [];
  let heldKey = null;

  const emitKey = (key, phase) => [...keyListeners].forEach((listener) => listener({ key, phase }));

  const goBack = () => {
    if (backListeners.length > 0) {
      backListeners.at(-1)();
    } else if (navigationRef.canGoBack()) {
      navigationRef.goBack();
    }
  };

  const handleKeyDown = ({ key, repeat }) => {
    if (repeat && key in HOLDABLE_KEYS && heldKey === null) {
      heldKey = key;
      emitKey(REMOTE_KEYS[key], 'holdStart');
    }
  };

  const handleKeyUp = ({ key }) => {
    if (key in REMOTE_KEYS) {
      emitKey(REMOTE_KEYS[key], key === heldKey ? 'holdEnd' : 'press');
      heldKey = null;
    } else if (key === 'Escape' && !document.querySelector('[aria-modal="true"]')) {
      // An open modal handles Escape itself.
      goBack();
    }
  };

  window.addEventListener('keydown', handleKeyDown, { capture: true });
  window.addEventListener('keyup', handleKeyUp, { capture: true });
  pressWithEnter();

  return {
    subscribeToKeys: (listener) => {
      keyListeners.add(listener);
      return () => keyListeners.delete(listener);
    },
    interceptBack: (listener) => {
      backListeners.push(listener);
      return () => backListeners.splice(backListeners.indexOf(listener), 1);
    },
  };
};
