import { computeLayout } from './computeLayout';
import { createControlElement } from './createControlElement';
import { findControls, readTouch } from './readTouch';

const BASE_FONT_SIZE_PX = 16;

const positionElement = (element, { x, y, width, height }) =>
  Object.assign(element.style, {
    left: `${Math.round(x - width / 2)}px`,
    top: `${Math.round(y - height / 2)}px`,
    width: `${Math.round(width)}px`,
    height: `${Math.round(height)}px`,
  });

/** Lays out the picture, `container`, and the touch gamepad, and tracks the fingers on it. */
export const createGameSurface = ({ container, traits, labels }) => {
  const layer = document.getElementById('touch-controls');
  const touches = new Map();
  let options = null;
  let listener = null;
  let isHiddenByHardware = false;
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

  const render = () => {
    const layout = computeLayout({
      width: window.innerWidth,
      height: window.innerHeight,
      insets: options.insets,
      traits,
      hasControls: options.hasTouchControls && !isHiddenByHardware,
    });
    positionElement(container, layout.picture);
    controls = layout.controls;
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
    render();
  };

  const handlePointerMove = ({ pointerId, clientX, clientY }) => {
    const touch = touches.get(pointerId);
    if (!touch) return;
    touch.values = readTouch(controls, touch.origin, { x: clientX, y: clientY });
    reportTouches();
  };

  const handlePointerDown = (event) => {
    if (isHiddenByHardware) {
      setHiddenByHardware(false);
      return;
    }
    const [origin] = findControls(controls, { x: event.clientX, y: event.clientY });
    touches.set(event.pointerId, { origin, values: {} });
    layer.setPointerCapture(event.pointerId);
    handlePointerMove(event);
  };

  const handlePointerUp = ({ pointerId }) => {
    touches.delete(pointerId);
    reportTouches();
  };

  document.body.dataset.system = traits.system;
  window.addEventListener('resize', render);

  return {
    setOptions: (nextOptions) => {
      options = nextOptions;
      render();
    },
    /** Hides the touch controls until the screen is next touched. */
    hideTouchControls: () => setHiddenByHardware(true),
    /** Reveals the game, and starts calling `onControls(controls)` and `onPress()`. */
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
