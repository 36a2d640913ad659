import { createFocusManager, createFocusScope } from '../../components/focus/createFocusManager';

const setUpManager = () => {
  const native = { focusedTarget: null, isAttached: true };
  const moveFocus = (target) => {
    if (native.focusedTarget) {
      manager.reportBlur(native.focusedTarget);
    }
    native.focusedTarget = target;
    manager.reportFocus(target);
  };
  const manager = createFocusManager((target) => native.isAttached && moveFocus(target));
  const scope = createFocusScope();
  manager.activateScope(scope);

  const addTarget = (name, properties) => {
    const target = { name, scope, group: null, setIsFocused: () => {}, ...properties };
    target.viewRef = { current: target };
    target.remove = manager.registerTarget(target);
    manager.updateTarget(target, {});
    return target;
  };
  const getFocusedName = () => {
    jest.advanceTimersByTime(100);
    return native.focusedTarget?.name;
  };
  return { manager, native, addTarget, moveFocus, getFocusedName };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('focus starts on the first target when none is preferred', () => {
  const { addTarget, getFocusedName } = setUpManager();
  addTarget('first');
  addTarget('second');
  expect(getFocusedName()).toBe('first');
});

test('focus moves to a preferred target that loads later', () => {
  const { addTarget, getFocusedName } = setUpManager();
  addTarget('chip');
  getFocusedName();
  addTarget('card', { isPreferred: true });
  expect(getFocusedName()).toBe('card');
});

test('a preferred target does not take focus once the user has moved it', () => {
  const { addTarget, moveFocus, getFocusedName } = setUpManager();
  addTarget('first chip');
  const secondChip = addTarget('second chip');
  getFocusedName();
  moveFocus(secondChip);
  addTarget('card', { isPreferred: true });
  expect(getFocusedName()).toBe('second chip');
});

test('a request is repeated until the view is attached', () => {
  const { native, addTarget, getFocusedName } = setUpManager();
  native.isAttached = false;
  addTarget('card');
  getFocusedName();
  native.isAttached = true;
  expect(getFocusedName()).toBe('card');
});

test("Android's own choice for a returning screen does not replace the remembered target", () => {
  const { manager, addTarget, moveFocus, getFocusedName } = setUpManager();
  const first = addTarget('first');
  const second = addTarget('second');
  getFocusedName();
  moveFocus(second);

  const closeOtherScreen = manager.activateScope(createFocusScope());
  closeOtherScreen();
  moveFocus(first);

  expect(getFocusedName()).toBe('second');
});

test('the next target of the group takes over from a removed one', () => {
  const { addTarget, moveFocus, getFocusedName } = setUpManager();
  addTarget('button', { isPreferred: true });
  const rows = ['a', 'b', 'c'].map((name) => addTarget(name, { group: 'list' }));
  getFocusedName();
  moveFocus(rows[1]);
  rows[1].remove();
  expect(getFocusedName()).toBe('c');
});

describe('in touch mode', () => {
  const focusInTouchMode = (properties) => {
    const { manager, addTarget, moveFocus } = setUpManager();
    const setIsFocused = jest.fn();
    manager.setTouchMode(true);
    moveFocus(addTarget('control', { setIsFocused, ...properties }));
    return { manager, setIsFocused };
  };

  test('a control that Android focuses shows no indicator', () => {
    expect(focusInTouchMode().setIsFocused).toHaveBeenLastCalledWith(false);
  });

  test('a text field shows its indicator', () => {
    expect(focusInTouchMode({ isTextEntry: true }).setIsFocused).toHaveBeenLastCalledWith(true);
  });

  test('the indicator appears when touch mode ends', () => {
    const { manager, setIsFocused } = focusInTouchMode();
    manager.setTouchMode(false);
    expect(setIsFocused).toHaveBeenLastCalledWith(true);
  });
});
