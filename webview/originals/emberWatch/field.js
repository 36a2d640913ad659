import { clamp } from '../../../utils/clamp';
import { getDistance } from '../engine/math';
import { emitEvent } from '../engine/scenes';

export const FIRE = { x: 480, y: 305, radius: 30 };
export const MAXIMUM_FIRE_STRENGTH = 100;
const BOUNDS = { left: 40, right: 920, top: 110, bottom: 510 };

// None is straight above or below the fire, where an enemy would arrive too soon to intercept.
export const SPAWN_POINTS = [
  { x: -20, y: 220 },
  { x: -20, y: 420 },
  { x: 980, y: 220 },
  { x: 980, y: 420 },
  { x: 150, y: 90 },
  { x: 810, y: 90 },
  { x: 170, y: 560 },
  { x: 790, y: 560 },
];

export const clampToField = ({ x, y }) => ({
  x: clamp(x, BOUNDS.left, BOUNDS.right),
  y: clamp(y, BOUNDS.top, BOUNDS.bottom),
});

export const getVelocity = (origin, target, speed) => {
  const scale = speed / (getDistance(origin, target) || 1);
  return { x: (target.x - origin.x) * scale, y: (target.y - origin.y) * scale };
};

export const moveBy = (body, vector) => {
  body.x += vector.x;
  body.y += vector.y;
};

/** Moves `body` towards `target`, or away from it when `distance` is negative. */
export const moveTowards = (body, target, distance) =>
  moveBy(body, getVelocity(body, target, distance));

export const isTouching = (first, second) =>
  getDistance(first, second) < first.radius + second.radius;

export const changeFireStrength = (state, amount) => {
  state.fireStrength = clamp(state.fireStrength + amount, 0, MAXIMUM_FIRE_STRENGTH);
};

export const damageFire = (state, damage) => {
  changeFireStrength(state, -damage);
  state.streak = 0;
  emitEvent(state, 'fireHit');
};
