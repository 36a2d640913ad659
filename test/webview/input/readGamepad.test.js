import { isRemote, readControls, resolveBindings } from '../../../webview/input/readGamepad';

const createGamepad = ({ name = 'Pad', pressedIndexes = [], axes = [0, 0, 0, 0] }) => ({
  id: `${name} (STANDARD GAMEPAD Vendor: 0001 Product: 0002)`,
  buttons: Array.from({ length: 17 }, (_, index) => ({ pressed: pressedIndexes.includes(index) })),
  axes,
});

const readGamepad = (state, mapping) =>
  readControls(createGamepad(state), resolveBindings(mapping));

test.each([
  ['Xiaomi RC', true],
  ['SHIELD Remote', true],
  ['aml_keypad', true],
  ['sunxi-ir', true],
  ['Xbox Wireless Controller', false],
  ['Nintendo Wii Remote Pro Controller', false],
  ['Remote Gamepad', false],
])('whether %s is a remote: %s', (name, expected) => {
  expect(isRemote(createGamepad({ name }))).toBe(expected);
});

test('the bottom and right buttons are B and A, as on a SNES pad', () => {
  expect([readGamepad({ pressedIndexes: [0] }), readGamepad({ pressedIndexes: [1] })]).toEqual([
    { b: 1 },
    { a: 1 },
  ]);
});

test('a drifting stick reads as centred', () => {
  expect(readGamepad({ axes: [0.1, -0.1, 0, 0] })).toEqual({});
});

test('each stick reports its direction', () => {
  expect(readGamepad({ axes: [0, -1, 1, 0] })).toEqual({ leftStickUp: 1, rightStickRight: 1 });
});

test('a remapped button loses its default control', () => {
  expect(readGamepad({ pressedIndexes: [0] }, { start: { type: 'button', index: 0 } })).toEqual({
    start: 1,
  });
});

test('a D-pad that reports as an axis can be remapped', () => {
  const mapping = { up: { type: 'axis', index: 5, direction: -1 } };

  expect(readGamepad({ axes: [0, 0, 0, 0, 0, -1] }, mapping)).toEqual({ up: 1 });
});
