import { computeLayout } from './computeLayout';
import { createControlElement } from './createControlElement';
import { findControls, getViewportPoint, readSwipe, readTouch } from './readTouch';

const BASE_FONT_SIZE_PX = 16;

const positionElement = (element, { x, y, width, height }) =>
  Object.assign(element.style, {
    left: `${Math.round(x - width / 2)}px`,
    top: `${Math.round(y - height / 2)}px`,
    width: `${Math.round(width)}px`,
    height: `${Math.round(height)}px`,
  });

/** Lays out the game's viewport, `container`, and the touch gamepad, and tracks touches on both. */
export const createGameSurface = ({ container, traits, labels }) => {
  const layer = document.getElementById('touch-controls');
  const touches = new Map();
  let options = null;
  let listener = null;
  let isHiddenByHardware = false;
  let viewport = null;
  let controls = [];
  let views = [];
  let heldValues = {};

  const reportTouches = () => {
    const previousValues = heldValues;
    heldValues = Object.assign({}, ...[...touches.values()].map(({ values }) => values));
    views.forEach(({ showValues }) => showValues(heldValues));
    listener?.onControls(heldValues);
    const hasNewPress = [...touches.values()].some(
      ({ origin, values }) =>
        origin?.type !== 'stick' && Object.keys(values).some((name) => !previousValues[name]),
    );
    if (hasNewPress) listener.onPress();
  };

  const renderLayout = () => {
    const layout = computeLayout({
      width: window.innerWidth,
      height: window.innerHeight,
      insets: options.insets,
      traits,
      hasControls: options.hasTouchControls && !isHiddenByHardware,
    });
    ({ viewport, controls } = layout);
    positionElement(container, viewport);
    views = controls.map((control) => createControlElement(control, labels));
    views.forEach(({ element }, index) => positionElement(element, controls[index]));
    layer.textContent = '';
    layer.append(...views.map(({ element }) => element));
    layer.style.fontSize = `${BASE_FONT_SIZE_PX * (layout.scale ?? 1)}px`;
    document.body.classList.toggle('has-controls', controls.length > 0);
    touches.clear();
    reportTouches();
  };

  const setHiddenByHardware = (isHidden) => {
    if (isHiddenByHardware === isHidden || !options.hasTouchControls) return;
    isHiddenByHardware = isHidden;
    renderLayout();
  };

  const handlePointerMove = ({ pointerId, clientX, clientY }) => {
    const touch = touches.get(pointerId);
    if (!touch) return;
    const point = { x: clientX, y: clientY };
    if (touch.swipeAnchor) {
      // A swipe holds its direction until the touch turns or ends.
      const direction = readSwipe(touch.swipeAnchor, point);
      if (!direction) return;
      Object.assign(touch, { swipeAnchor: point, tapPoint: null, values: { [direction]: 1 } });
    } else {
      touch.values = readTouch(controls, touch.origin, point);
    }
    reportTouches();
  };

  const handlePointerDown = (event) => {
    if (isHiddenByHardware) {
      setHiddenByHardware(false);
      return;
    }
    const point = { x: event.clientX, y: event.clientY };
    const [origin] = findControls(controls, point);
    const tapPoint = listener.onTap && !origin ? getViewportPoint(viewport, point) : null;
    touches.set(event.pointerId, { origin, tapPoint, swipeAnchor: tapPoint && point, values: {} });
    layer.setPointerCapture(event.pointerId);
    handlePointerMove(event);
  };

  const handlePointerUp = ({ type, pointerId }) => {
    const tapPoint = touches.get(pointerId)?.tapPoint;
    if (tapPoint && type === 'pointerup') listener.onTap(tapPoint);
    touches.delete(pointerId);
    reportTouches();
  };

  document.body.dataset.system = traits.system;
  window.addEventListener('resize', renderLayout);

  return {
    setOptions: (nextOptions) => {
      options = nextOptions;
      renderLayout();
    },
    /** Hides the touch controls until the screen is next touched. */
    hideTouchControls: () => setHiddenByHardware(true),
    /**
     * Reveals the game, and starts calling `onControls(controls)` and `onPress()`. With an
     * `onTap(point)`, the viewport takes taps, and its swipes act as the D-pad.
     */
    show: (nextListener) => {
      listener = nextListener;
      layer.addEventListener('pointerdown', handlePointerDown);
      layer.addEventListener('pointermove', handlePointerMove);
      layer.addEventListener('pointerup', handlePointerUp);
      layer.addEventListener('pointercancel', handlePointerUp);
      // A long press would otherwise cancel the touch.
      layer.addEventListener('contextmenu', (event) => event.preventDefault());
      document.body.classList.add('started');
    },
  };
};
