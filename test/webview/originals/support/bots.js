// Scripted players for tests and the benchmark. Like a remote, each taps one button at a time.
import { FIRE } from '../../../../webview/originals/emberWatch/field';
import { getAbilities } from '../../../../webview/originals/emberWatch/foxes';
import { ENEMY_TYPES } from '../../../../webview/originals/emberWatch/waves';
import { findMinimum, getDistance } from '../../../../webview/originals/engine/math';
import { getComputerInput } from '../../../../webview/originals/quiltQuarrel/computerPlayer';
import { findSolution } from '../../../../webview/originals/tuckIn/findSolution';
import LEVELS from '../../../../webview/originals/tuckIn/levels.json';
import { tapButton } from './sessions';

const createBot = (playFrame) => (session) => {
  const state = session.getState();
  if (state.scene === 'play') playFrame(session, state);
  else if (state.scene !== 'countdown') tapButton(session, 'action');
};

export const createQuiltBot = (skill) =>
  createBot((session, state) =>
    state.joinedPorts.forEach((port) => {
      const input = getComputerInput(state, state.cats[port], skill);
      if (input.pressedDirection) tapButton(session, input.pressedDirection, port);
      if (input.isActionPressed) tapButton(session, 'action', port);
    }),
  );

export const EMBER_SKILLS = {
  novice: { reactionFrames: 20, flareEnemyCount: Infinity, safeDistance: 0 },
  casual: { reactionFrames: 14, flareEnemyCount: 3, safeDistance: 35 },
  expert: { reactionFrames: 5, flareEnemyCount: 2, safeDistance: 50 },
};

// Added to the cost of an enemy that another fox is nearer to.
const NEARER_TEAMMATE_PENALTY = 300;

const getDirection = (origin, target) => {
  const [deltaX, deltaY] = [target.x - origin.x, target.y - origin.y];
  if (Math.abs(deltaX) > Math.abs(deltaY)) return deltaX > 0 ? 'right' : 'left';
  return deltaY > 0 ? 'down' : 'up';
};

const chooseFoxControl = (state, fox, { flareEnemyCount, safeDistance }) => {
  const { flareRadius, throwRange } = getAbilities(state);
  const getEdgeDistance = (body) => getDistance(fox, body) - (body.radius ?? 0);
  const nearbyCount = state.enemies.filter((enemy) => getEdgeDistance(enemy) < flareRadius).length;
  if (fox.flareFrames === 0 && nearbyCount >= flareEnemyCount) return 'action';

  const hazard = findMinimum([...state.enemies, ...state.iceShards], getEdgeDistance);
  if (hazard && getEdgeDistance(hazard) < safeDistance) return getDirection(hazard, fox);

  const getArrivalFrames = (enemy) =>
    getDistance(enemy, FIRE) / Math.max(0.6, ENEMY_TYPES[enemy.type].speed);
  const hasNearerTeammate = (enemy) =>
    findMinimum(state.foxes, (other) => getDistance(other, enemy)) !== fox;
  const enemy = findMinimum(
    state.enemies,
    (candidate) =>
      getArrivalFrames(candidate) +
      getEdgeDistance(candidate) +
      (hasNearerTeammate(candidate) ? NEARER_TEAMMATE_PENALTY : 0),
  );
  if (enemy && getEdgeDistance(enemy) > throwRange * 0.8) return getDirection(fox, enemy);

  const ember = findMinimum(
    state.embers.filter(({ isCollected }) => !isCollected),
    getEdgeDistance,
  );
  return ember && (!enemy || getEdgeDistance(ember) < 70) ? getDirection(fox, ember) : null;
};

export const createEmberBot = (skill) =>
  createBot((session, state) => {
    if (state.frame % skill.reactionFrames !== 0) return;
    state.foxes.forEach((fox) => {
      const control = chooseFoxControl(state, fox, skill);
      if (control) tapButton(session, control, fox.port);
    });
  });

export const createTuckInBot = () => {
  let directions = [];
  return createBot((session, state) => {
    if (state.roll) return;
    if (directions.length === 0)
      directions = findSolution(LEVELS[state.levelIndex].rows, state.pieces);
    tapButton(session, directions.shift());
  });
};
