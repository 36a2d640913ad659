// A thumb cannot feel an edge on glass. It also lets one thumb press two neighbouring buttons.
const TOUCH_SLOP_PX = 10;
// Shares of a pad's radius.
const PAD_DEAD_ZONE = 0.18;
export const STICK_TRAVEL = 0.6;
// A direction counts within 60 degrees of its axis, so diagonals are half as wide as straights.
const MIN_DIRECTION_SHARE = 0.5;

/** Returns how far a point lies outside a pill-shaped control, or a negative depth inside it. */
const getDistance = ({ x, y, width, height }, point) => {
  const offsetX = Math.max(0, Math.abs(point.x - x) - (width - height) / 2);
  return Math.hypot(offsetX, point.y - y) - height / 2;
};

/** Returns the control under a point, or else those within reach of it. */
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
  const minOffset = distance * MIN_DIRECTION_SHARE;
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
 * Returns the controls that one finger at `point` holds. A finger that started on `origin`, a pad
 * or a stick, keeps steering it wherever it goes. Elsewhere it can slide from button to button.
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
