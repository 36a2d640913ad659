import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFocusManager } from '../../components/focus/createFocusManager';
import FocusableView from '../../components/focus/FocusableView';
import { FocusManagerContext } from '../../components/focus/focusContexts';
import { AdaptersContext } from '../../context/AdaptersContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { createDisplayStandIn } from '../../dev/standIns/createDisplayStandIn';

const LONG_PRESS_MS = 600;

const renderButton = async ({ layout = 'tv', ...props } = {}) => {
  const handlers = { onPress: jest.fn(), onLongPress: jest.fn() };
  render(
    <AdaptersContext value={{ display: createDisplayStandIn() }}>
      <FocusManagerContext value={createFocusManager(() => {})}>
        <ThemeProvider layout={layout} appearance="dark">
          <FocusableView label="Play" {...handlers} {...props} />
        </ThemeProvider>
      </FocusManagerContext>
    </AdaptersContext>,
  );
  await screen.findByRole('button', { name: 'Play' });
  return handlers;
};

const sendNativeEvent = (name, event = {}) =>
  act(() => screen.getByRole('button').props[name]({ nativeEvent: {}, ...event }));

/** ReactViewGroup sends pressIn on key-down, then pressOut and a click on key-up. */
const holdOk = (durationMs) => {
  sendNativeEvent('onPressIn');
  act(() => jest.advanceTimersByTime(durationMs));
  sendNativeEvent('onPressOut');
  sendNativeEvent('onClick');
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe.each([true, false])('when Platform.isTV is %s', (isTv) => {
  beforeEach(() => jest.spyOn(Platform, 'isTV', 'get').mockReturnValue(isTv));

  test('one OK is one press', async () => {
    const { onPress } = await renderButton();
    holdOk(50);
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('two OKs are two presses', async () => {
    const { onPress } = await renderButton();
    holdOk(50);
    holdOk(50);
    expect(onPress).toHaveBeenCalledTimes(2);
  });

  test('a held OK is one long press and no press', async () => {
    const { onPress, onLongPress } = await renderButton();
    holdOk(LONG_PRESS_MS);
    expect([onLongPress.mock.calls.length, onPress.mock.calls.length]).toEqual([1, 0]);
  });

  test("TalkBack's activate action is one press", async () => {
    const { onPress } = await renderButton();
    sendNativeEvent('onAccessibilityAction', { nativeEvent: { actionName: 'activate' } });
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

test('a disabled view ignores OK', async () => {
  const { onPress } = await renderButton({ isDisabled: true });
  holdOk(50);
  expect(onPress).not.toHaveBeenCalled();
});

test('a disabled view stays focusable', async () => {
  await renderButton({ isDisabled: true });
  expect(screen.getByRole('button').props.focusable).toBe(true);
});

test('on a TV a disabled view has no disabled state, with which Android would take its focus', async () => {
  await renderButton({ isDisabled: true });
  expect(screen.getByRole('button')).toBeEnabled();
});

describe('in the phone layout', () => {
  test('a disabled view has no disabled state while it has focus', async () => {
    await renderButton({ layout: 'phone', isDisabled: true });
    sendNativeEvent('onFocus');
    expect(screen.getByRole('button')).toBeEnabled();
  });

  test('a disabled view has the disabled state once focus has left it', async () => {
    await renderButton({ layout: 'phone', isDisabled: true });
    sendNativeEvent('onFocus');
    sendNativeEvent('onBlur');
    expect(screen.getByRole('button')).toBeDisabled();
  });
});
