import { clamp } from '../../../utils/clamp';
import { FRAMES_PER_SECOND } from '../engine/constants';
import { getRandomInteger, getRandomItem } from '../engine/random';
import { updateRecord } from '../engine/records';
import {
  emitEvent,
  getHorizontalStep,
  isResultDismissed,
  setScene,
  updateEnding,
  updateLobby,
} from '../engine/scenes';
import { addPack, updateEnemies } from './enemies';
import { changeFireStrength, MAXIMUM_FIRE_STRENGTH, SPAWN_POINTS } from './field';
import { createFox, updateEmbers, updateFox, updateSparks } from './foxes';
import { getLoadFactor, WAVES } from './waves';

export const INTRO_FRAMES = 150;
export const SPAWN_END_FRAME = INTRO_FRAMES + 24 * FRAMES_PER_SECOND;
// How long a marker shows where a pack is about to appear.
const WARNING_FRAMES = 70;
const STRENGTH_LOSS_PER_FRAME = 0.4 / FRAMES_PER_SECOND;
const KING_SPAWN_POINT = { x: 930, y: 305 };
const UPGRADE_NAMES = ['rate', 'range', 'speed', 'flare', 'magnet'];
const LOG_STRENGTH = 45;
const VICTORY_POINTS_PER_STRENGTH = 50;

export const createState = () => ({ joinedPorts: [] });

export const findKing = (state) => state.enemies.find((enemy) => enemy.type === 'king');

const schedulePack = (state, type, point) =>
  state.pendingPacks.push({ type, ...point, remainingFrames: WARNING_FRAMES });

const startWave = (state, waveIndex) => {
  Object.assign(state, {
    waveIndex,
    packCount: 0,
    nextPackFrame: INTRO_FRAMES,
    pendingPacks: [],
    enemies: [],
    iceShards: [],
    sparks: [],
    embers: [],
    foxes: state.joinedPorts.map(createFox),
  });
  if (WAVES[waveIndex].hasKing) schedulePack(state, 'king', KING_SPAWN_POINT);
  emitEvent(state, 'start');
  setScene(state, 'play');
};

const updateSpawns = (state) => {
  const { types, intervalFrames } = WAVES[state.waveIndex];
  const isSpawning = state.sceneFrame < SPAWN_END_FRAME || Boolean(findKing(state));
  if (isSpawning && state.sceneFrame >= state.nextPackFrame) {
    schedulePack(state, types[state.packCount % types.length], getRandomItem(state, SPAWN_POINTS));
    state.packCount += 1;
    state.nextPackFrame += intervalFrames / getLoadFactor(state);
  }
  state.pendingPacks = state.pendingPacks.filter((pack) => {
    pack.remainingFrames -= 1;
    if (pack.remainingFrames === 0) addPack(state, pack.type, pack);
    return pack.remainingFrames > 0;
  });
};

const finishGame = (state, isVictory) => {
  if (isVictory) state.score += Math.round(state.fireStrength) * VICTORY_POINTS_PER_STRENGTH;
  state.isVictory = isVictory;
  state.isNewBest = updateRecord(state, 'bestScore', state.score);
  emitEvent(state, isVictory ? 'victory' : 'defeat');
  setScene(state, 'ending');
};

const startUpgradeChoice = (state) => {
  const names = [...UPGRADE_NAMES];
  const takeRandomName = () => names.splice(getRandomInteger(state, 0, names.length - 1), 1)[0];
  const isFireLow = state.fireStrength <= MAXIMUM_FIRE_STRENGTH - LOG_STRENGTH / 2;
  state.offers = [takeRandomName(), takeRandomName(), isFireLow ? 'log' : takeRandomName()];
  state.offerIndex = 1;
  emitEvent(state, 'waveCleared');
  setScene(state, 'upgrade');
};

const isEveryEnemyDefeated = (state) =>
  state.sceneFrame >= SPAWN_END_FRAME && state.enemies.length + state.pendingPacks.length === 0;

const isWaveCleared = (state) => isEveryEnemyDefeated(state) && state.embers.length === 0;

const updatePlay = (state, inputs) => {
  updateLobby(state, inputs);
  state.foxes.forEach((fox) => updateFox(state, fox, inputs[fox.port]));
  state.foxes.push(...state.joinedPorts.slice(state.foxes.length).map(createFox));
  updateSpawns(state);
  updateSparks(state);
  updateEmbers(state);
  updateEnemies(state);
  changeFireStrength(state, -STRENGTH_LOSS_PER_FRAME);

  if (isEveryEnemyDefeated(state)) {
    state.embers.forEach((ember) => Object.assign(ember, { isCollected: true }));
  }
  if (state.fireStrength === 0) {
    finishGame(state, false);
  } else if (isWaveCleared(state) && state.waveIndex === WAVES.length - 1) {
    finishGame(state, true);
  } else if (isWaveCleared(state)) {
    startUpgradeChoice(state);
  }
};

const updateUpgrade = (state, inputs) => {
  state.offerIndex = inputs[0].targetIndex ?? state.offerIndex;
  const step = getHorizontalStep(inputs);
  if (step !== 0) {
    state.offerIndex = clamp(state.offerIndex + step, 0, state.offers.length - 1);
    emitEvent(state, 'select');
  }
  if (!isResultDismissed(state, inputs)) return;
  const name = state.offers[state.offerIndex];
  if (name === 'log') changeFireStrength(state, LOG_STRENGTH);
  else state.upgrades.push(name);
  startWave(state, state.waveIndex + 1);
};

export const SCENE_UPDATERS = {
  title: (state, inputs) => {
    if (!updateLobby(state, inputs)) return;
    Object.assign(state, {
      fireStrength: MAXIMUM_FIRE_STRENGTH,
      score: 0,
      streak: 0,
      upgrades: [],
    });
    startWave(state, 0);
  },
  play: updatePlay,
  upgrade: updateUpgrade,
  ending: updateEnding,
};
