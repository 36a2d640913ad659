import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Modal } from 'react-native';

// Each action sends the native events that Android and the TV fork send, in their order.

const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch', 'checkbox'];
const ACTION_DOWN = 0;
const ACTION_UP = 1;

const getTopModal = () => screen.UNSAFE_queryAllByType(Modal).at(-1);

/** Returns the first control labelled `name`, or null. While a dialog is open, only its controls count. */
export const queryControl = (name) => {
  const modal = getTopModal();
  const elements = (modal ? within(modal) : screen).queryAllByLabelText(name);
  return elements.find(({ props }) => CONTROL_ROLES.includes(props.role)) ?? null;
};

export const findControl = (name) =>
  waitFor(() => {
    const control = queryControl(name);
    if (!control) {
      throw new Error(`No control is labelled ${name}`);
    }
    return control;
  });

/** Waits until `queryElement()` is null. A failing `expect` would print the element on each try. */
export const waitForAbsence = (queryElement) =>
  waitFor(() => {
    if (queryElement()) {
      throw new Error(`Still on the screen: ${queryElement}`);
    }
  });

/** In the TV layout a disabled control has a hint instead of Android's disabled state. */
export const isDisabledOnTv = (control) => control.props.accessibilityHint === 'Unavailable';

/** Presses OK on the control named `name`. */
export const press = async (name) => {
  const control = await findControl(name);
  await act(async () => {
    control.props.onPressIn({});
    control.props.onPressOut({});
  });
};

/** Holds the control named `name`, as TalkBack's long-press action does. */
export const longPress = async (name) => {
  const control = await findControl(name);
  await act(async () =>
    control.props.onAccessibilityAction({ nativeEvent: { actionName: 'longpress' } }),
  );
};

export const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const pressBack = () =>
  act(async () => {
    const modal = getTopModal();
    if (modal) {
      modal.props.onRequestClose();
    } else {
      DeviceEventEmitter.emit('hardwareBackPress');
    }
  });

const emitKey = (eventType, eventKeyAction) =>
  act(async () => DeviceEventEmitter.emit('onHWKeyEvent', { eventType, eventKeyAction }));

/** `eventType` is the fork's name: 'left', 'playPause' and so on. */
export const pressKey = (eventType) => emitKey(eventType, ACTION_UP);

/** `eventType` is the fork's name, such as 'longRight'. Resolves to the function that releases it. */
export const holdKey = async (eventType) => {
  await emitKey(eventType, ACTION_DOWN);
  return () => emitKey(eventType, ACTION_UP);
};

/** `state` is 'background' or 'active'. */
export const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    DeviceEventEmitter.emit('appStateDidChange', { app_state: state });
  });

/** The labels of the controls that match `pattern`, in the order shown. */
export const listControlLabels = (pattern) =>
  screen
    .queryAllByLabelText(pattern)
    .filter(({ props }) => CONTROL_ROLES.includes(props.role))
    .map(({ props }) => props.accessibilityLabel);

/** Waits until `device` reports focus on the control labelled `label`, in the TV layout. */
export const expectFocus = (device, label) =>
  waitFor(() => expect(device.adapters.focus.getFocusedLabel()).toMatch(label));
