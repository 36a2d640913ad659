import { clamp } from '../../../utils/clamp';

export const FULL_TURN = Math.PI * 2;

export const interpolateLinearly = (start, end, progress) => start + (end - start) * progress;

export const getDistance = (first, second) =>
  Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);

export const getSum = (values) => values.reduce((sum, value) => sum + value, 0);

/** Returns the item with the lowest `getCost(item)`, or undefined when `items` is empty. */
export const findMinimum = (items, getCost) => {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
};

/** Maps `progress`, clamped to 0-1, to a curve that overshoots 1 slightly and settles on it. */
export const easeOutBack = (progress) => {
  const remaining = clamp(progress, 0, 1) - 1;
  return 1 + 2.7 * remaining ** 3 + 1.7 * remaining ** 2;
};
