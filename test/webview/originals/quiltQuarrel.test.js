import { createSession } from '../../../webview/originals/engine/createSession';
import {
  BASKETS,
  CELLS,
  countPatches,
  createOwners,
  findEnclosedCells,
  getCellIndex,
} from '../../../webview/originals/quiltQuarrel/board';
import { FRAMES_PER_CELL, STUN_FRAMES } from '../../../webview/originals/quiltQuarrel/cats';
import { SKILLS } from '../../../webview/originals/quiltQuarrel/computerPlayer';
import { SKILL_SELECTOR } from '../../../webview/originals/quiltQuarrel/layout';
import { quiltQuarrel } from '../../../webview/originals/quiltQuarrel/quiltQuarrel';
import { getTotals } from '../../../webview/originals/quiltQuarrel/rules';
import { createQuiltBot } from './support/bots';
import {
  pressButtons,
  startGame,
  stepFrames,
  stepUntilScene,
  tapButton,
  tapScreen,
} from './support/sessions';

const moveCatBy = (session, direction, cellCount) => {
  tapButton(session, direction);
  stepFrames(session, cellCount * FRAMES_PER_CELL);
};

describe('with four players', () => {
  let session;
  let state;
  beforeEach(() => {
    session = startGame(quiltQuarrel, { playerCount: 4 });
    state = session.getState();
  });

  test('four ports move four cats', () => {
    ['right', 'left', 'down', 'up'].forEach((direction, port) =>
      tapButton(session, direction, port),
    );
    stepFrames(session, FRAMES_PER_CELL);
    const offsets = state.cats.map(({ x, y }, port) => [x - BASKETS[port].x, y - BASKETS[port].y]);
    expect(offsets).toEqual([
      [1, 0],
      [-1, 0],
      [0, 1],
      [0, -1],
    ]);
  });

  test('a loop back to its own patches sews the thread and everything inside it', () => {
    moveCatBy(session, 'right', 5);
    moveCatBy(session, 'down', 3);
    moveCatBy(session, 'left', 5);
    moveCatBy(session, 'up', 2);
    // The loop is six by four cells, and five cells of the basket are outside it.
    expect(countPatches(state.owners, 0)).toBe(6 * 4 + 5);
  });

  test('crossing a thread sends its cat back to its basket, stunned', () => {
    moveCatBy(session, 'right', 5);
    Object.assign(state.cats[1], { x: 7, y: 4 });
    tapButton(session, 'up', 1);
    stepFrames(session, FRAMES_PER_CELL);
    expect(state.cats[0]).toMatchObject({ ...BASKETS[0], thread: [], stunFrames: STUN_FRAMES });
  });

  test('two cats that enter the same cell snip each other', () => {
    Object.assign(state.cats[0], { x: 10, y: 7, direction: 'right' });
    Object.assign(state.cats[1], { x: 12, y: 7, direction: 'left' });
    stepFrames(session, FRAMES_PER_CELL);
    expect(state.cats.map((cat) => cat.stunFrames > 0)).toEqual([true, true, false, false]);
  });

  test('the vacuum snips a thread', () => {
    moveCatBy(session, 'right', 5);
    state.vacuums.push({ x: 7, y: 3, directionX: 1, directionY: 1 });
    session.stepFrame();
    expect(state.cats[0].thread).toEqual([]);
  });

  test('a cat stops at the edge of the quilt', () => {
    moveCatBy(session, 'up', 6);
    expect(state.cats[0]).toMatchObject({ y: 0, direction: null });
  });

  test('a dash doubles the speed', () => {
    tapButton(session, 'action');
    moveCatBy(session, 'right', 3);
    expect(state.cats[0].x - BASKETS[0].x).toBe(5);
  });

  test('a second dash must wait for the cooldown', () => {
    pressButtons(session, ['action']);
    stepFrames(session, 60);
    pressButtons(session, ['action']);
    expect(state.cats[0].dashFrames).toBe(0);
  });

  test('a button sews a diamond of thirteen patches', () => {
    state.buttons.push({ x: 11, y: 7 });
    Object.assign(state.cats[0], { x: 10, y: 7 });
    moveCatBy(session, 'right', 1);
    expect(countPatches(state.owners, 0)).toBe(9 + 13);
  });

  test('a basket cannot be taken', () => {
    state.buttons.push(BASKETS[1]);
    Object.assign(state.cats[0], { x: BASKETS[1].x - 1, y: BASKETS[1].y });
    moveCatBy(session, 'right', 1);
    expect(countPatches(state.owners, 1)).toBe(9);
  });
});

describe('findEnclosedCells', () => {
  const isEnclosed = (cell, isOnThread) => {
    const thread = CELLS.filter(isOnThread).map(getCellIndex);
    return findEnclosedCells(createOwners(), 0, thread).includes(getCellIndex(cell));
  };

  test('includes a corner that the thread cuts off', () => {
    expect(isEnclosed({ x: 0, y: 0 }, ({ x, y }) => Math.max(x, y) === 6)).toBe(true);
  });

  test('excludes a corner that holds a rival basket', () => {
    expect(isEnclosed({ x: 0, y: 0 }, ({ x }) => x === 10)).toBe(false);
  });

  test('includes the inside of a closed loop around a rival basket', () => {
    const isOnRing = ({ x, y }) => Math.max(Math.abs(x - 25), Math.abs(y - 11)) === 3;
    expect(isEnclosed({ x: 23, y: 9 }, isOnRing)).toBe(true);
  });
});

describe('with one player', () => {
  test('the computer sews patches for the three free cats', () => {
    const session = startGame(quiltQuarrel);
    stepUntilScene(session, 'standings');
    expect(getTotals(session.getState()).map((total) => total > 9)).toEqual([
      false,
      true,
      true,
      true,
    ]);
  });

  test('a port takes over from the computer with the action button', () => {
    const session = startGame(quiltQuarrel);
    pressButtons(session, ['action'], 2);
    expect(session.getState().joinedPorts).toEqual([0, 2]);
  });

  test('a skilled player beats the easiest opponents over three rounds', () => {
    const session = startGame(quiltQuarrel);
    stepUntilScene(session, 'ending', createQuiltBot(SKILLS[2]));
    const [humanTotal, ...opponentTotals] = getTotals(session.getState());
    expect(humanTotal).toBeGreaterThan(Math.max(...opponentTotals));
  });
});

test.each([
  ['the right of the skill selector raises the skill', 80, { skillIndex: 1, joinedPorts: [] }],
  ['the prompt joins port 1', -300, { skillIndex: 0, joinedPorts: [0] }],
])('on the title screen, a tap on %s', (_, offsetX, expected) => {
  const session = createSession({ game: quiltQuarrel, seed: 1 });
  tapScreen(session, { x: SKILL_SELECTOR.x + offsetX, y: SKILL_SELECTOR.y });
  expect(session.getState()).toMatchObject(expected);
});
