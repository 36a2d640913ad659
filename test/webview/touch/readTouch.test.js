import { readSwipe, readTouch } from '../../../webview/touch/readTouch';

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
  ['a touch that leaves the pad still holds its direction', pad, { x: 200, y: 0 }, { right: 1 }],
  ['a stick reports part of its travel', stick, { x: 0, y: -15 }, { leftStickUp: 0.5 }],
  ['a stick stops at its full travel', stick, { x: 90, y: 0 }, { leftStickRight: 1 }],
  ['a touch slides from one button to the next', buttonB, { x: 270, y: 0 }, { a: 1 }],
  ['a touch between two buttons holds both', buttonB, { x: 235, y: 0 }, { a: 1, b: 1 }],
  ['sliding over the menu button does not press it', buttonA, { x: 400, y: 0 }, {}],
])('%s', (_, origin, point, expected) => {
  expect(readTouch(CONTROLS, origin, point)).toEqual(expected);
});

test.each([
  ['a short move has no direction', { x: 10, y: 10 }, null],
  ['a move to the left is left', { x: -30, y: 5 }, 'left'],
  ['a nearly diagonal move has one direction', { x: 30, y: 32 }, 'down'],
])('%s', (_, point, expected) => {
  expect(readSwipe({ x: 0, y: 0 }, point)).toBe(expected);
});
