import { createPortTable, getDeviceName } from '../../../webview/input/createPortTable';

const listIds = (table) => table.listPorts().map(({ deviceId }) => deviceId);

const connectGamepads = (ids, portHints = []) => {
  const table = createPortTable(portHints);
  ids.forEach((id, index) => table.connect({ id, index }));
  return table;
};

const HINTS = [
  { port: 1, deviceId: 'red' },
  { port: 3, deviceId: 'blue' },
];

test('a fifth gamepad gets no port', () => {
  expect(connectGamepads(['a', 'b', 'c', 'd']).connect({ id: 'e', index: 4 })).toBe(-1);
});

test('identical gamepads return to their own ports', () => {
  const table = connectGamepads(['same', 'same']);
  [0, 1].forEach(table.disconnect);

  expect(table.connect({ id: 'same', index: 1 })).toBe(1);
});

test('a new gamepad leaves the port of a disconnected one free', () => {
  const table = connectGamepads(['a', 'b']);
  table.disconnect(1);

  expect(table.connect({ id: 'c', index: 1 })).toBe(2);
});

test('a new gamepad replaces a disconnected one when no port is unused', () => {
  const table = connectGamepads(['a', 'b', 'c', 'd']);
  table.disconnect(2);

  expect(table.connect({ id: 'e', index: 2 })).toBe(2);
});

test('a lone gamepad has port 1 whatever its hint', () => {
  expect(listIds(connectGamepads(['blue'], HINTS))).toEqual(['blue', null, null, null]);
});

test.each([
  ['red', 'blue'],
  ['blue', 'red'],
])('hinted ports hold when %s connects before %s', (...ids) => {
  expect(listIds(connectGamepads(ids, HINTS))).toEqual(['red', null, 'blue', null]);
});

test('a port chosen in this session outranks a hint', () => {
  const table = connectGamepads(['blue'], HINTS);
  table.assign({ id: 'blue', index: 0 }, 0);

  table.connect({ id: 'red', index: 1 });

  expect(listIds(table)).toEqual(['blue', 'red', null, null]);
});

test.each([
  ['Wireless Controller (STANDARD GAMEPAD Vendor: 054c Product: 09cc)', 'Wireless Controller'],
  ['Arcade Stick (Blue) (Vendor: 0079 Product: 0006)', 'Arcade Stick (Blue)'],
])('the name of %s is %s', (id, name) => {
  expect(getDeviceName(id)).toBe(name);
});
