import { assignBinding, getBindings } from '../../../../services/games/session/buttonMappings';

const createButton = (index) => ({ type: 'button', index });

test('taking the button of another control swaps the two', () => {
  const mapping = assignBinding(undefined, 'a', createButton(0));

  expect(getBindings(mapping)).toMatchObject({ a: createButton(0), b: createButton(1) });
});

test('an unused axis changes only its control', () => {
  const axis = { type: 'axis', index: 7, direction: -1 };

  expect(assignBinding({}, 'up', axis)).toEqual({ up: axis });
});
