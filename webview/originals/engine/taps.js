/** The input of a tap that acts as the action button. */
export const ACTION_TAP = { isActionPressed: true };

/** Whether `point` is in the box of `width` and `height` whose centre is `x`, `y`. */
export const isInBox = (point, { x, y, width, height }) =>
  Math.abs(point.x - x) <= width / 2 && Math.abs(point.y - y) <= height / 2;

/** Returns the input `{ targetIndex }` for the box that contains `point`, or null if none does. */
export const findTapTarget = (point, boxes) => {
  const targetIndex = boxes.findIndex((box) => isInBox(point, box));
  return targetIndex < 0 ? null : { targetIndex };
};
