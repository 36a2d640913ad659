import { SYSTEM_BUTTON_LABELS } from '../../services/games/page/controls';

// A remote's D-pad arrives as the arrow keys. The letters are for a keyboard.
const KEY_CONTROLS = {
  arrowup: 'up',
  arrowdown: 'down',
  arrowleft: 'left',
  arrowright: 'right',
  z: 'b',
  x: 'a',
  a: 'y',
  s: 'x',
  q: 'l',
  w: 'r',
  shift: 'select',
  ' ': 'start',
};

/** Calls `onControls(controls)` whenever the keys held on a remote or a keyboard change. */
export const watchKeys = (system, onControls) => {
  const [confirmControl] = Object.keys(SYSTEM_BUTTON_LABELS[system]);
  const keyControls = { ...KEY_CONTROLS, enter: confirmControl };
  let controls = {};

  const handleKey = (event) => {
    const control = keyControls[event.key.toLowerCase()];
    if (!control) return;
    // Android moves the focus out of the WebView on an arrow key that the page leaves unhandled.
    event.preventDefault();
    if (event.repeat) return;
    controls = { ...controls, [control]: 1 };
    if (event.type === 'keyup') delete controls[control];
    onControls(controls);
  };

  window.addEventListener('keydown', handleKey, { capture: true });
  window.addEventListener('keyup', handleKey, { capture: true });
  window.addEventListener('blur', () => {
    controls = {};
    onControls(controls);
  });
};
