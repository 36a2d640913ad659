import { findMinimum, FULL_TURN, getDistance } from '../engine/math';
import { getRandom } from '../engine/random';
import { emitEvent } from '../engine/scenes';
import {
  clampToField,
  damageFire,
  FIRE,
  getVelocity,
  isTouching,
  moveBy,
  moveTowards,
} from './field';
import { ENEMY_TYPES, getLoadFactor } from './waves';

const PACK_SPREAD = 70;
// Beyond the initial `throwRange` of a fox beside the fire, so that the player has to move.
const SNOWMAN_STOP_DISTANCE = 270;
const SNOWMAN_AIM_DISTANCE = 170;
export const THROW_INTERVAL_FRAMES = 140;
const ICE = { radius: 7, damage: 4, speed: 2.2, remainingFrames: 150 };
const KING_ICE_COUNT = 9;
const FREEZE_FRAMES = 170;
const BOULDER_FRAGMENT_COUNT = 3;
const HIT_FLASH_FRAMES = 6;
const EMBER_FRAMES = 480;
const STREAK_PER_MULTIPLIER = 10;
const MAXIMUM_MULTIPLIER = 5;

export const createEnemy = (state, type, { x, y }) => {
  const { radius, health } = ENEMY_TYPES[type];
  const maximumHealth = type === 'king' ? Math.round(health * getLoadFactor(state)) : health;
  return { type, x, y, radius, health: maximumHealth, maximumHealth, ageFrames: 0, flashFrames: 0 };
};

export const addPack = (state, type, { x, y }, count = ENEMY_TYPES[type].packSize) => {
  const getOffset = () => (getRandom(state) - 0.5) * PACK_SPREAD;
  for (let index = 0; index < count; index += 1) {
    state.enemies.push(createEnemy(state, type, { x: x + getOffset(), y: y + getOffset() }));
  }
};

/** The score multiplier, which rises with the enemies melted since the fire was last hit. */
export const getMultiplier = (state) =>
  Math.min(MAXIMUM_MULTIPLIER, 1 + Math.floor(state.streak / STREAK_PER_MULTIPLIER));

export const damageEnemy = (state, enemy, damage) => {
  if (enemy.health <= 0) return;
  enemy.health -= damage;
  enemy.flashFrames = HIT_FLASH_FRAMES;
  if (enemy.health > 0) return;

  const { type, x, y, radius } = enemy;
  state.score += ENEMY_TYPES[type].points * getMultiplier(state);
  state.streak += 1;
  state.embers.push({ ...clampToField(enemy), remainingFrames: EMBER_FRAMES, isCollected: false });
  if (type === 'boulder') addPack(state, 'snowball', enemy, BOULDER_FRAGMENT_COUNT);
  emitEvent(state, 'melt', { x, y, radius });
};

const getVulnerableFoxes = (state) =>
  state.foxes.filter((fox) => fox.frozenFrames + fox.shieldFrames === 0);

/** Freezes a vulnerable fox that `body` touches. Returns whether there was one. */
const freezeTouchedFox = (state, body) => {
  const fox = getVulnerableFoxes(state).find((candidate) => isTouching(candidate, body));
  if (!fox) return false;
  fox.frozenFrames = FREEZE_FRAMES;
  emitEvent(state, 'freeze', { x: fox.x, y: fox.y });
  return true;
};

const throwIce = (state, enemy, target) =>
  state.iceShards.push({
    ...ICE,
    x: enemy.x,
    y: enemy.y,
    velocity: getVelocity(enemy, target, ICE.speed),
  });

const throwIceRing = (state, king) => {
  const offset = getRandom(state);
  for (let index = 0; index < KING_ICE_COUNT; index += 1) {
    const angle = (offset + index / KING_ICE_COUNT) * FULL_TURN;
    throwIce(state, king, { x: king.x + Math.cos(angle), y: king.y + Math.sin(angle) });
  }
};

const updateEnemy = (state, enemy) => {
  const { type } = enemy;
  const { speed, damage } = ENEMY_TYPES[type];
  enemy.ageFrames += 1;
  enemy.flashFrames = Math.max(0, enemy.flashFrames - 1);
  const fox = findMinimum(getVulnerableFoxes(state), (candidate) => getDistance(candidate, enemy));
  const isThrowDue = enemy.ageFrames % THROW_INTERVAL_FRAMES === 0;

  if (type !== 'snowman' || getDistance(enemy, FIRE) > SNOWMAN_STOP_DISTANCE) {
    moveTowards(enemy, type === 'owl' && fox ? fox : FIRE, speed);
  } else if (isThrowDue) {
    throwIce(state, enemy, fox && getDistance(enemy, fox) < SNOWMAN_AIM_DISTANCE ? fox : FIRE);
  }
  if (type === 'king' && isThrowDue) throwIceRing(state, enemy);

  if (freezeTouchedFox(state, enemy) && type === 'owl') enemy.health = 0;
  if (isTouching(enemy, FIRE)) {
    enemy.health = 0;
    damageFire(state, damage);
  }
};

const updateIceShard = (state, shard) => {
  moveBy(shard, shard.velocity);
  shard.remainingFrames -= 1;
  if (freezeTouchedFox(state, shard)) {
    shard.remainingFrames = 0;
  } else if (isTouching(shard, FIRE)) {
    shard.remainingFrames = 0;
    damageFire(state, shard.damage);
  }
};

export const updateEnemies = (state) => {
  state.enemies = state.enemies.filter((enemy) => {
    if (enemy.health > 0) updateEnemy(state, enemy);
    return enemy.health > 0;
  });
  state.iceShards.forEach((shard) => updateIceShard(state, shard));
  state.iceShards = state.iceShards.filter((shard) => shard.remainingFrames > 0);
};
