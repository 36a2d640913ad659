import { View } from 'react-native';

import { findNextFocus, listEnclosingGuides } from './findNextFocus';
import { scrollToFocus } from './scrollToFocus';

const DIRECTIONS_BY_KEY = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
};

const FocusGuide = ({
  autoFocus,
  trapFocusUp,
  trapFocusDown,
  trapFocusLeft,
  trapFocusRight,
  scrollSnapAlign,
  ...viewProps
}) => {
  const trappedDirections = [
    trapFocusUp && 'up',
    trapFocusDown && 'down',
    trapFocusLeft && 'left',
    trapFocusRight && 'right',
  ].join(' ');
  return (
    <View dataSet={{ autoFocus, trappedDirections, snapAlign: scrollSnapAlign }} {...viewProps} />
  );
};

const isTextInput = (element) => element.matches('input, textarea');

/** As on Android, left and right move the caret until it reaches an end of the text. */
const isCaretMove = (element, direction) =>
  isTextInput(element) &&
  ((direction === 'left' && element.selectionStart > 0) ||
    (direction === 'right' && element.selectionEnd < element.value.length));

/** The `focus` adapter for a browser, which moves focus with the arrow keys. */
export const createPreviewFocus = () => {
  const lastFocusedByGuide = new WeakMap();
  let lastFocusedElement = null;
  let requestedElement = null;

  const requestFocus = (element) => {
    requestedElement = element;
    element.focus({ preventScroll: true });
    scrollToFocus(element);
  };

  // The app draws its own focus indicator.
  document.head.insertAdjacentHTML('beforeend', '<style>* { outline: none !important }</style>');

  document.addEventListener('focusin', ({ target }) => {
    // Once a modal has faded in, react-native-web focuses its scrim. Android does no such thing.
    const isScrim =
      target.tabIndex === -1 && target.closest('[aria-modal]')?.contains(requestedElement);
    if (isScrim && target !== requestedElement) {
      requestFocus(requestedElement);
      return;
    }
    lastFocusedElement = isTextInput(target) ? target.parentElement : target;
    listEnclosingGuides(target).forEach((guide) =>
      lastFocusedByGuide.set(guide, lastFocusedElement),
    );
  });

  // On Android a touch gives focus only to a text input.
  document.addEventListener('mousedown', (event) => {
    if (!isTextInput(event.target)) {
      event.preventDefault();
    }
  });

  window.addEventListener(
    'keydown',
    (event) => {
      const direction = DIRECTIONS_BY_KEY[event.key];
      if (!direction || isCaretMove(event.target, direction)) {
        return;
      }
      event.preventDefault();
      // A text input gives up focus when it is submitted.
      const origin = event.target === document.body ? lastFocusedElement : event.target;
      const nextElement = findNextFocus(
        origin?.isConnected ? origin : document.body,
        direction,
        lastFocusedByGuide,
      );
      if (nextElement) {
        requestFocus(nextElement);
      }
    },
    { capture: true },
  );

  return { FocusGuide, requestFocus };
};
