import { DIRECTION_VECTORS } from '../engine/constants';
import { findMinimum, getDistance, getSum } from '../engine/math';
import { emitEvent } from '../engine/scenes';
import { damageEnemy } from './enemies';
import {
  changeFireStrength,
  clampToField,
  FIRE,
  getVelocity,
  isTouching,
  moveBy,
  moveTowards,
} from './field';

// Some remotes report a press and its release together, so a press moves the fox this long.
const TAP_RUN_FRAMES = 9;
const SPARK_SPEED = 9;
const FLARE_DAMAGE = 2;
const FLARE_PUSH_DISTANCE = 36;
// For this long after thawing, a fox cannot be frozen.
const SHIELD_FRAMES = 90;
const EMBER_SPEED = 9;
const EMBER_STRENGTH = 1;
const EMBER_POINTS = 5;

export const createFox = (port) => ({
  port,
  x: FIRE.x + (port % 2 === 0 ? -70 : 70),
  y: FIRE.y + (port < 2 ? -20 : 45),
  radius: 12,
  direction: port % 2 === 0 ? 'right' : 'left',
  isRunning: false,
  tapFrames: 0,
  throwFrames: 0,
  flareFrames: 0,
  frozenFrames: 0,
  shieldFrames: 0,
});

/** Returns every fox's attributes for the team's `upgrades`, a list of upgrade names. */
export const getAbilities = ({ upgrades }) => {
  const getLevel = (name) => upgrades.filter((upgrade) => upgrade === name).length;
  return {
    speed: 2.8 + 0.5 * getLevel('speed'),
    throwIntervalFrames: Math.round(28 / (1 + 0.25 * getLevel('rate'))),
    throwRange: 125 + 28 * getLevel('range'),
    flareRadius: 95 + 18 * getLevel('flare'),
    flareCooldownFrames: Math.round(300 / (1 + 0.2 * getLevel('flare'))),
    pickupRadius: 42 + 55 * getLevel('magnet'),
  };
};

const thawFox = (state, fox) => {
  fox.frozenFrames = 0;
  fox.shieldFrames = SHIELD_FRAMES;
  emitEvent(state, 'thaw', { x: fox.x, y: fox.y });
};

const moveFox = (fox, { pressedDirection, heldDirections }, speed) => {
  if (pressedDirection)
    Object.assign(fox, { direction: pressedDirection, tapFrames: TAP_RUN_FRAMES });
  const tappedDirections = fox.tapFrames > 0 ? [fox.direction] : [];
  const directions = heldDirections.length > 0 ? heldDirections : tappedDirections;
  fox.isRunning = directions.length > 0;
  const getAxis = (axis) =>
    fox[axis] + getSum(directions.map((direction) => DIRECTION_VECTORS[direction][axis]));
  moveTowards(fox, { x: getAxis('x'), y: getAxis('y') }, speed);
  Object.assign(fox, clampToField(fox));
};

const throwSpark = (state, fox, { throwRange, throwIntervalFrames }) => {
  const getEdgeDistance = (enemy) => getDistance(fox, enemy) - enemy.radius;
  const target = findMinimum(state.enemies, getEdgeDistance);
  if (!target || getEdgeDistance(target) > throwRange) return;
  fox.throwFrames = throwIntervalFrames;
  state.sparks.push({
    x: fox.x,
    y: fox.y,
    radius: 9,
    velocity: getVelocity(fox, target, SPARK_SPEED),
    remainingFrames: Math.ceil(throwRange / SPARK_SPEED) + 3,
  });
  emitEvent(state, 'spark');
};

const releaseFlare = (state, fox, { flareRadius, flareCooldownFrames }) => {
  const flare = { x: fox.x, y: fox.y, radius: flareRadius };
  const isInFlare = (body) => isTouching(flare, body);
  fox.flareFrames = flareCooldownFrames;
  state.enemies.filter(isInFlare).forEach((enemy) => {
    if (enemy.type !== 'king') moveTowards(enemy, fox, -FLARE_PUSH_DISTANCE);
    damageEnemy(state, enemy, FLARE_DAMAGE);
  });
  state.iceShards = state.iceShards.filter((shard) => !isInFlare(shard));
  state.foxes
    .filter((other) => other.frozenFrames > 0 && isInFlare(other))
    .forEach((other) => thawFox(state, other));
  emitEvent(state, 'flare', flare);
};

export const updateFox = (state, fox, input) => {
  ['tapFrames', 'throwFrames', 'flareFrames', 'shieldFrames'].forEach((timer) => {
    fox[timer] = Math.max(0, fox[timer] - 1);
  });
  if (fox.frozenFrames > 0) {
    fox.isRunning = false;
    fox.frozenFrames -= 1;
    const isRescued = state.foxes.some(
      (other) => other !== fox && other.frozenFrames === 0 && isTouching(other, fox),
    );
    if (isRescued || fox.frozenFrames === 0) thawFox(state, fox);
    return;
  }
  const abilities = getAbilities(state);
  moveFox(fox, input, abilities.speed);
  if (fox.throwFrames === 0) throwSpark(state, fox, abilities);
  if (input.isActionPressed && fox.flareFrames === 0) releaseFlare(state, fox, abilities);
};

export const updateSparks = (state) => {
  state.sparks = state.sparks.filter((spark) => {
    moveBy(spark, spark.velocity);
    spark.remainingFrames -= 1;
    const enemy = state.enemies.find(
      (candidate) => candidate.health > 0 && isTouching(candidate, spark),
    );
    if (enemy) damageEnemy(state, enemy, 1);
    return !enemy && spark.remainingFrames > 0;
  });
};

/** Moves collected embers to the fire, and removes the others when `remainingFrames` is 0. */
export const updateEmbers = (state) => {
  const { pickupRadius } = getAbilities(state);
  state.embers = state.embers.filter((ember) => {
    if (!ember.isCollected) {
      ember.remainingFrames -= 1;
      ember.isCollected = state.foxes.some((fox) => getDistance(fox, ember) < pickupRadius);
      if (ember.isCollected) emitEvent(state, 'pickup');
      return ember.isCollected || ember.remainingFrames > 0;
    }
    moveTowards(ember, FIRE, EMBER_SPEED);
    if (getDistance(ember, FIRE) > EMBER_SPEED) return true;
    changeFireStrength(state, EMBER_STRENGTH);
    state.score += EMBER_POINTS;
    emitEvent(state, 'feed');
    return false;
  });
};
