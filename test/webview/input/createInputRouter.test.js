import { createInputRouter } from '../../../webview/input/createInputRouter';

const createRouter = (traits = { system: 'snes', hasStick: false }) => {
  const held = {};
  const onMenu = jest.fn();
  const router = createInputRouter({
    traits,
    onMenu,
    onHotkeysChange: jest.fn(),
    setInput: (portIndex, control, value) => {
      if (value) held[`${portIndex} ${control}`] = value;
      else delete held[`${portIndex} ${control}`];
    },
  });
  return { ...router, held, onMenu };
};

test('a button stays held until its last source releases it', () => {
  const { updateSource, held } = createRouter();
  updateSource('pad', 0, { a: 1 });
  updateSource('touch', 0, { a: 1 });

  updateSource('pad', 0, {});

  expect(held).toEqual({ '0 a': 1 });
});

test('a gamepad that changes port releases its old one', () => {
  const { updateSource, held } = createRouter();
  updateSource('pad', 0, { a: 1 });

  updateSource('pad', 2, { a: 1 });

  expect(held).toEqual({ '2 a': 1 });
});

test('the left stick is the D-pad on a system without a stick', () => {
  const { updateSource, held } = createRouter();

  updateSource('pad', 0, { leftStickUp: 0.9, leftStickLeft: 0.2 });

  expect(held).toEqual({ '0 up': 1 });
});

test('every face button is the action of an original game', () => {
  const { updateSource, held } = createRouter({ system: 'original', hasStick: false });

  updateSource('pad', 1, { b: 1 });

  expect(held).toEqual({ '1 a': 1 });
});

test('Select+Start opens the menu on release, and Start never reaches the game', () => {
  const { updateSource, held, onMenu } = createRouter();
  updateSource('pad', 0, { select: 1, start: 1 });
  updateSource('pad', 0, { start: 1 });
  expect({ held, calls: onMenu.mock.calls }).toEqual({ held: {}, calls: [] });

  updateSource('pad', 0, {});

  expect(onMenu).toHaveBeenCalledTimes(1);
});

test('Select+R fast-forwards without pressing either button', () => {
  const { updateSource, held, isHotkeyHeld } = createRouter();

  updateSource('pad', 0, { select: 1, r: 1 });

  expect([isHotkeyHeld('fastForward'), held]).toEqual([true, {}]);
});

test('pausing releases every button', () => {
  const { updateSource, setEnabled, held } = createRouter();
  updateSource('pad', 0, { right: 1 });

  setEnabled(false);

  expect(held).toEqual({});
});

test('the press that closed the menu does not reach the game', () => {
  const { updateSource, setEnabled, held } = createRouter();
  setEnabled(false);
  updateSource('pad', 0, { a: 1 });
  setEnabled(true);

  updateSource('pad', 0, { a: 1, up: 1 });

  expect(held).toEqual({ '0 up': 1 });
});
