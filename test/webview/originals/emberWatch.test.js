import { emberWatch } from '../../../webview/originals/emberWatch/emberWatch';
import {
  createEnemy,
  damageEnemy,
  THROW_INTERVAL_FRAMES,
} from '../../../webview/originals/emberWatch/enemies';
import { FIRE } from '../../../webview/originals/emberWatch/field';
import { getAbilities } from '../../../webview/originals/emberWatch/foxes';
import { UPGRADE_CARD_BOXES } from '../../../webview/originals/emberWatch/layout';
import { SPAWN_END_FRAME } from '../../../webview/originals/emberWatch/rules';
import { ENEMY_TYPES, WAVES } from '../../../webview/originals/emberWatch/waves';
import { getSum } from '../../../webview/originals/engine/math';
import { RESULT_LOCK_FRAMES } from '../../../webview/originals/engine/scenes';
import { createEmberBot, EMBER_SKILLS } from './support/bots';
import {
  pressButtons,
  startGame,
  stepFrames,
  stepUntilScene,
  tapButton,
  tapScreen,
} from './support/sessions';

let session;
let state;
let fox;
const startWithPlayers = (playerCount) => {
  session = startGame(emberWatch, { playerCount });
  state = session.getState();
  [fox] = state.foxes;
};
const addEnemy = (type, position) => {
  const enemy = createEnemy(state, type, position);
  state.enemies.push(enemy);
  return enemy;
};
const clearWave = () => {
  Object.assign(state, { sceneFrame: SPAWN_END_FRAME, enemies: [], pendingPacks: [] });
  session.stepFrame();
};

beforeEach(() => startWithPlayers(1));

test('four ports move four foxes', () => {
  startWithPlayers(4);
  const starts = state.foxes.map(({ x, y }) => ({ x, y }));
  const ports = state.foxes.map(({ port }) => port);
  ['left', 'right', 'up', 'down'].forEach((direction, index) =>
    tapButton(session, direction, ports[index]),
  );
  stepFrames(session, 10);
  const signs = state.foxes.map(({ x, y }, index) => [
    Math.sign(x - starts[index].x),
    Math.sign(y - starts[index].y),
  ]);
  expect(signs).toEqual([
    [-1, 0],
    [1, 0],
    [0, -1],
    [0, 1],
  ]);
});

test('a port joins during a wave with the action button', () => {
  pressButtons(session, ['action'], 3);
  expect(state.foxes.map(({ port }) => port)).toEqual([0, 3]);
});

test('a fox melts an enemy in range without any input', () => {
  addEnemy('snowball', { x: fox.x - 110, y: fox.y });
  stepFrames(session, 45);
  expect(state).toMatchObject({ enemies: [], score: ENEMY_TYPES.snowball.points });
});

test('an enemy that reaches the fire weakens it', () => {
  addEnemy('boulder', { x: FIRE.x + 40, y: FIRE.y });
  session.stepFrame();
  expect(state.fireStrength).toBeCloseTo(100 - ENEMY_TYPES.boulder.damage, 1);
});

test('a collected ember feeds the fire', () => {
  state.fireStrength = 50;
  state.embers.push({ x: fox.x, y: fox.y, remainingFrames: 10, isCollected: false });
  stepFrames(session, 15);
  expect(state.fireStrength).toBeGreaterThan(50);
});

test('a big snowball breaks into three small ones', () => {
  damageEnemy(state, addEnemy('boulder', { x: 900, y: 400 }), 99);
  session.stepFrame();
  expect(state.enemies.map(({ type }) => type)).toEqual(['snowball', 'snowball', 'snowball']);
});

test('a snowman throws ice from beyond the reach of a fox beside the fire', () => {
  addEnemy('snowman', { x: FIRE.x + 280, y: FIRE.y });
  stepFrames(session, THROW_INTERVAL_FRAMES);
  expect(state).toMatchObject({ iceShards: [expect.anything()], enemies: [{ health: 6 }] });
});

test('a streak of twenty triples the points', () => {
  state.streak = 20;
  damageEnemy(state, addEnemy('hare', { x: 900, y: 400 }), 1);
  expect(state.score).toBe(3 * ENEMY_TYPES.hare.points);
});

test('a fox that an enemy touches is frozen in place', () => {
  const { x } = fox;
  addEnemy('snowman', fox);
  session.stepFrame();
  pressButtons(session, ['left', 'left']);
  expect(fox.x).toBe(x);
});

test('a flare hits every enemy around the fox', () => {
  const enemies = [-80, 80].map((offset) => addEnemy('boulder', { x: fox.x, y: fox.y + offset }));
  pressButtons(session, ['action']);
  expect(enemies.map(({ health }) => health)).toEqual([5, 5]);
});

test('a flare thaws a frozen teammate', () => {
  startWithPlayers(2);
  const [teammate, rescuer] = state.foxes;
  Object.assign(teammate, { x: rescuer.x, y: rescuer.y + 60, frozenFrames: 100 });
  pressButtons(session, ['action'], rescuer.port);
  expect(teammate.frozenFrames).toBe(0);
});

test('the upgrade chosen between waves improves the foxes', () => {
  const { throwRange } = getAbilities(state);
  clearWave();
  state.offers = ['rate', 'speed', 'range'];
  stepFrames(session, RESULT_LOCK_FRAMES);
  pressButtons(session, ['right', 'action']);
  expect(getAbilities(state).throwRange).toBeGreaterThan(throwRange);
});

test('a tap on an upgrade card chooses that upgrade', () => {
  clearWave();
  state.offers = ['rate', 'speed', 'range'];
  stepFrames(session, RESULT_LOCK_FRAMES);
  tapScreen(session, UPGRADE_CARD_BOXES[0]);
  expect(state.upgrades).toEqual(['rate']);
});

test('a log is offered when the fire is low', () => {
  state.fireStrength = 40;
  clearWave();
  expect(state.offers).toContain('log');
});

test('each wave before the king brings more enemy health a second than the last', () => {
  const getPackHealth = (type) => ENEMY_TYPES[type].health * ENEMY_TYPES[type].packSize;
  const rates = WAVES.filter((wave) => !wave.hasKing).map(
    ({ types, intervalFrames }) => getSum(types.map(getPackHealth)) / types.length / intervalFrames,
  );
  expect(rates).toEqual([...rates].sort((first, second) => first - second));
});

test('the fire goes out when nobody plays', () => {
  stepUntilScene(session, 'ending', createEmberBot({ reactionFrames: Infinity }));
  expect(state).toMatchObject({ isVictory: false, fireStrength: 0 });
});

test('a skilled team defeats the king and reaches dawn', () => {
  startWithPlayers(4);
  stepUntilScene(session, 'ending', createEmberBot(EMBER_SKILLS.expert));
  expect(state).toMatchObject({ isVictory: true, waveIndex: WAVES.length - 1 });
});
