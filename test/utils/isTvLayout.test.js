import { isTvLayout } from '../../utils/isTvLayout';

test.each([
  ['a box that does not report as a television', 1280, 720, true],
  ['a phone in portrait', 390, 844, false],
  ['a phone in landscape', 915, 412, false],
  ['a tablet in landscape', 1280, 800, false],
])('the automatic layout of %s', (_name, width, height, expected) => {
  expect(isTvLayout({ layout: 'automatic', isTelevision: false, width, height })).toBe(expected);
});

test('a television gets the TV layout at any size', () => {
  expect(isTvLayout({ layout: 'automatic', isTelevision: true, width: 640, height: 480 })).toBe(
    true,
  );
});

test('the setting overrides the device', () => {
  expect(isTvLayout({ layout: 'phone', isTelevision: true, width: 960, height: 540 })).toBe(false);
});
