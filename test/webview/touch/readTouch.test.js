import { readTouch } from '../../../webview/touch/readTouch';

const createControl = (type, name, x, size) => ({ type, name, x, y: 0, width: size, height: size });
const pad = createControl('pad', 'pad', 0, 100);
const stick = createControl('stick', 'leftStick', 0, 100);
const buttonB = createControl('face', 'b', 200, 60);
const buttonA = createControl('face', 'a', 270, 60);
const menu = createControl('hotkey', 'menu', 400, 44);
const CONTROLS = [pad, buttonB, buttonA, menu];

test.each([
  ['the centre of the pad holds nothing', pad, { x: 2, y: 2 }, {}],
  ['a slightly high right is still right', pad, { x: 40, y: -10 }, { right: 1 }],
  ['a corner is a diagonal', pad, { x: -30, y: 30 }, { left: 1, down: 1 }],
  ['a thumb that leaves the pad keeps steering', pad, { x: 200, y: 0 }, { right: 1 }],
  ['a stick reports part of its travel', stick, { x: 0, y: -15 }, { leftStickUp: 0.5 }],
  ['a stick stops at its full travel', stick, { x: 90, y: 0 }, { leftStickRight: 1 }],
  ['a thumb slides from one button to the next', buttonB, { x: 270, y: 0 }, { a: 1 }],
  ['a thumb between two buttons holds both', buttonB, { x: 235, y: 0 }, { a: 1, b: 1 }],
  ['sliding over the menu button does not press it', buttonA, { x: 400, y: 0 }, {}],
])('%s', (_, origin, point, expected) => {
  expect(readTouch(CONTROLS, origin, point)).toEqual(expected);
});
