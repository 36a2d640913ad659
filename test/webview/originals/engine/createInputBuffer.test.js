import { createInputBuffer } from '../../../../webview/originals/engine/createInputBuffer';
import { BUTTON_IDS, tapButton } from '../support/sessions';

let buffer;
beforeEach(() => {
  buffer = createInputBuffer();
});

test('presses shorter than a frame arrive one a frame, in order', () => {
  tapButton(buffer, 'up');
  tapButton(buffer, 'left');
  const directions = [1, 2, 3].map(() => buffer.takeInputs()[0].pressedDirection);
  expect(directions).toEqual(['up', 'left', null]);
});

test('key repeat while a button is held is not a new press', () => {
  buffer.setInput(0, BUTTON_IDS.up, 1);
  buffer.takeInputs();
  buffer.setInput(0, BUTTON_IDS.up, 1);
  expect(buffer.takeInputs()[0]).toMatchObject({ pressedDirection: null, heldDirections: ['up'] });
});

test.each([
  ['B', 0],
  ['Start', 3],
  ['A', 8],
])('%s is the action button', (_, buttonId) => {
  buffer.setInput(2, buttonId, 1);
  expect(buffer.takeInputs().map((input) => input.isActionPressed)).toEqual([
    false,
    false,
    true,
    false,
  ]);
});

test('other buttons and ports are ignored', () => {
  buffer.setInput(0, 11, 1);
  buffer.setInput(4, BUTTON_IDS.action, 1);
  expect(buffer.takeInputs()).toEqual(createInputBuffer().takeInputs());
});
