// Extends each control's hit area, which also lets one touch press two adjacent buttons.
const TOUCH_SLOP_PX = 10;
// Fractions of a pad's radius.
const PAD_DEAD_ZONE = 0.18;
export const STICK_TRAVEL = 0.6;
// A direction counts within 60 degrees of its axis, so a diagonal's sector is 30 degrees wide.
const MINIMUM_DIRECTION_RATIO = 0.5;
const MINIMUM_SWIPE_PX = 24;

/** Returns how far a point lies outside a pill-shaped control, or a negative depth inside it. */
const getDistance = ({ x, y, width, height }, point) => {
  const offsetX = Math.max(0, Math.abs(point.x - x) - (width - height) / 2);
  return Math.hypot(offsetX, point.y - y) - height / 2;
};

/** Returns the control under a point, or else those within TOUCH_SLOP_PX of it. */
export const findControls = (controls, point) => {
  const nearControls = controls.filter((control) => getDistance(control, point) <= TOUCH_SLOP_PX);
  const hitControl = nearControls.find((control) => getDistance(control, point) <= 0);
  return hitControl ? [hitControl] : nearControls;
};

const readPad = (control, point) => {
  const offsetX = point.x - control.x;
  const offsetY = point.y - control.y;
  const distance = Math.hypot(offsetX, offsetY);
  if (distance < (control.width / 2) * PAD_DEAD_ZONE) return {};
  const minOffset = distance * MINIMUM_DIRECTION_RATIO;
  return {
    ...(Math.abs(offsetX) >= minOffset && { [offsetX < 0 ? 'left' : 'right']: 1 }),
    ...(Math.abs(offsetY) >= minOffset && { [offsetY < 0 ? 'up' : 'down']: 1 }),
  };
};

const readStick = (control, point) => {
  const offsetX = point.x - control.x;
  const offsetY = point.y - control.y;
  const range = Math.max((control.width / 2) * STICK_TRAVEL, Math.hypot(offsetX, offsetY));
  const readAxis = (offset, negativeName, positiveName) =>
    offset !== 0 && {
      [control.name + (offset < 0 ? negativeName : positiveName)]: Math.abs(offset) / range,
    };
  return { ...readAxis(offsetX, 'Left', 'Right'), ...readAxis(offsetY, 'Up', 'Down') };
};

const isSlideTarget = ({ type }) => type === 'face' || type === 'shoulder';

/**
 * Returns the controls that one touch at `point` holds. A touch that started on `origin`, a pad
 * or a stick, keeps controlling it outside its bounds. Any other can slide between buttons.
 */
export const readTouch = (controls, origin, point) => {
  if (origin?.type === 'pad') return readPad(origin, point);
  if (origin?.type === 'stick') return readStick(origin, point);
  const buttons =
    origin && !isSlideTarget(origin)
      ? [origin]
      : findControls(controls.filter(isSlideTarget), point);
  return Object.fromEntries(buttons.map(({ name }) => [name, 1]));
};

/** Returns the one direction of a move from `anchor` to `point`, or null while it is too short. */
export const readSwipe = (anchor, point) => {
  const offsetX = point.x - anchor.x;
  const offsetY = point.y - anchor.y;
  if (Math.hypot(offsetX, offsetY) < MINIMUM_SWIPE_PX) return null;
  if (Math.abs(offsetX) > Math.abs(offsetY)) return offsetX < 0 ? 'left' : 'right';
  return offsetY < 0 ? 'up' : 'down';
};

/** Returns `point` as fractions of the size of `viewport`, or null if it lies outside. */
export const getViewportPoint = ({ x, y, width, height }, point) => {
  const fractions = { x: 0.5 + (point.x - x) / width, y: 0.5 + (point.y - y) / height };
  return Object.values(fractions).every((value) => value >= 0 && value <= 1) ? fractions : null;
};
