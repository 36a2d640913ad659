import { BackHandler, DeviceEventEmitter } from 'react-native';

import { createDeviceRemote } from '../../device/createDeviceRemote';

const recordKeys = (nativeEvents) => {
  const keyEvents = [];
  const unsubscribe = createDeviceRemote().subscribeToKeys((event) => keyEvents.push(event));
  nativeEvents.forEach(([eventType, eventKeyAction, otherFields]) =>
    DeviceEventEmitter.emit('onHWKeyEvent', { eventType, eventKeyAction, ...otherFields }),
  );
  unsubscribe();
  return keyEvents;
};

test('a released key is a press', () => {
  expect(recordKeys([['playPause', 1]])).toEqual([{ key: 'playPause', phase: 'press' }]);
});

test('a held key starts and ends', () => {
  expect(
    recordKeys([
      ['longLeft', 0],
      ['longLeft', 1],
    ]),
  ).toEqual([
    { key: 'left', phase: 'holdStart' },
    { key: 'left', phase: 'holdEnd' },
  ]);
});

test.each(['select', 'longSelect'])("TalkBack's %s on a view is not a key", (eventType) => {
  expect(recordKeys([[eventType, 1, { tag: 42, target: 42 }]])).toEqual([]);
});

test('an intercepted Back does not leave the app', () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  const listener = jest.fn();
  const unsubscribe = createDeviceRemote().interceptBack(listener);

  DeviceEventEmitter.emit('hardwareBackPress');
  unsubscribe();

  expect([listener.mock.calls.length, exitApp.mock.calls.length]).toEqual([1, 0]);
});
