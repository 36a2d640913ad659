import { SYSTEM_BUTTON_LABELS } from '../../../services/games/page/controls';
import { computeLayout } from '../../../webview/touch/computeLayout';

const WINDOWS = [
  { width: 360, height: 640, insets: { top: 24, right: 0, bottom: 0, left: 0 } },
  { width: 390, height: 844, insets: { top: 44, right: 0, bottom: 24, left: 0 } },
  { width: 640, height: 360, insets: { top: 0, right: 48, bottom: 0, left: 0 } },
  { width: 844, height: 390, insets: { top: 0, right: 0, bottom: 16, left: 44 } },
  { width: 1280, height: 800, insets: { top: 0, right: 0, bottom: 0, left: 0 } },
];

const getLayouts = (system) =>
  WINDOWS.map((window) => {
    const hasStick = system === 'n64' || system === 'ps1';
    const traits = { system, hasStick, canRewind: true, canFastForward: true };
    return { ...window, ...computeLayout({ ...window, traits, hasControls: true }) };
  });

// Controls are circles and pills.
const isOverlapping = (first, second) => {
  const straightWidth = (first.width - first.height + second.width - second.height) / 2;
  const offsetX = Math.max(0, Math.abs(first.x - second.x) - straightWidth);
  return Math.hypot(offsetX, first.y - second.y) < (first.height + second.height) / 2;
};

describe.each(Object.keys(SYSTEM_BUTTON_LABELS))('%s', (system) => {
  test('has every button of the system', () => {
    const names = getLayouts(system)[0].controls.map(({ name }) => name);

    expect(names).toEqual(expect.arrayContaining(Object.keys(SYSTEM_BUTTON_LABELS[system])));
  });

  test('keeps the controls inside the safe area', () => {
    const outsideControls = getLayouts(system).flatMap(({ controls, width, height, insets }) =>
      controls.filter(
        (control) =>
          control.x - control.width / 2 < insets.left ||
          control.x + control.width / 2 > width - insets.right ||
          control.y - control.height / 2 < insets.top ||
          control.y + control.height / 2 > height - insets.bottom,
      ),
    );

    expect(outsideControls).toEqual([]);
  });

  test('has no overlapping controls', () => {
    const overlappingControls = getLayouts(system).flatMap(({ controls }) =>
      controls.filter((first) =>
        controls.some((second) => first !== second && isOverlapping(first, second)),
      ),
    );

    expect(overlappingControls).toEqual([]);
  });

  test('keeps the controls below the viewport in portrait', () => {
    const { viewport, controls } = getLayouts(system)[0];

    const controlsTop = Math.min(...controls.map(({ y, height }) => y - height / 2));
    expect(controlsTop).toBeGreaterThan(viewport.y + viewport.height / 2);
  });
});

test('no control covers an original game in landscape', () => {
  const coveringControls = getLayouts('original')
    .filter(({ width, height }) => width > height)
    .flatMap(({ controls, viewport }) =>
      controls.filter(({ x, width }) => Math.abs(x - viewport.x) < (width + viewport.width) / 2),
    );

  expect(coveringControls).toEqual([]);
});

test('the viewport fills the height of a TV', () => {
  const layout = computeLayout({
    width: 960,
    height: 540,
    traits: { system: 'nes' },
    hasControls: false,
  });

  expect(layout).toEqual({ viewport: { x: 480, y: 270, width: 720, height: 540 }, controls: [] });
});
