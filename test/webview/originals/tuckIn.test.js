import { getSum } from '../../../webview/originals/engine/math';
import { findSolution } from '../../../webview/originals/tuckIn/findSolution';
import { getInitialPieces, isSolved, rollPieces } from '../../../webview/originals/tuckIn/garden';
import { LEVEL_CARD_BOXES, MENU_ITEM_BOXES } from '../../../webview/originals/tuckIn/layout';
import LEVELS from '../../../webview/originals/tuckIn/levels.json';
import {
  getStarCount,
  LEVELS_PER_CHAPTER,
  rateSolution,
} from '../../../webview/originals/tuckIn/progress';
import { tuckIn } from '../../../webview/originals/tuckIn/tuckIn';
import { pressButtons, startGame, stepFrames, tapScreen } from './support/sessions';

const applyRolls = (rows, directions) =>
  directions.reduce(
    (pieces, direction) => rollPieces(rows, pieces, direction).pieces,
    getInitialPieces(rows),
  );

describe('rolling', () => {
  test.each([
    ['a hedgehog rolls to the edge', ['a...'], ['right'], [[3, 0]]],
    ['a hedge stops a hedgehog', ['a.#.'], ['right'], [[1, 0]]],
    [
      'hedgehogs roll together and line up',
      ['ab..'],
      ['right'],
      [
        [2, 0],
        [3, 0],
      ],
    ],
    ['a hedgehog rolls over its bed when nothing stops it', ['aA.'], ['right'], [[2, 0]]],
    ['a hedgehog that stops on its bed stays there', ['a.A'], ['right', 'left'], [[2, 0]]],
    ['a hedgehog does not stay in the bed of another', ['a.B'], ['right', 'left'], [[0, 0]]],
    ['mud stops a hedgehog', ['a.~.'], ['right'], [[2, 0]]],
    ['a hedgehog leaves mud on the next roll', ['a~..'], ['right', 'right'], [[3, 0]]],
    [
      'a pumpkin rolls and blocks',
      ['a.o.'],
      ['right'],
      [
        [2, 0],
        [3, 0],
      ],
    ],
    ['an arrow turns a hedgehog', ['av.', '...', '...'], ['right'], [[1, 2]]],
    ['a roll between opposite arrows ends', ['a><'], ['right'], [[2, 0]]],
  ])('%s', (_, rows, directions, expectedCells) => {
    expect(applyRolls(rows, directions).map(({ x, y }) => [x, y])).toEqual(expectedCells);
  });
});

describe('levels', () => {
  test.each(LEVELS.map((level, index) => [index + 1, level]))(
    'level %i is solved in its three-star move count, and in no fewer',
    (_, { rows, minimumMoveCount }) => {
      const directions = findSolution(rows, getInitialPieces(rows));
      expect(directions).toHaveLength(minimumMoveCount);
      expect(isSolved(rows, applyRolls(rows, directions))).toBe(true);
    },
  );

  test('each of the five chapters takes more moves than the one before', () => {
    const totals = [0, 1, 2, 3, 4].map((index) =>
      getSum(
        LEVELS.slice(index * LEVELS_PER_CHAPTER, (index + 1) * LEVELS_PER_CHAPTER).map(
          (level) => level.minimumMoveCount,
        ),
      ),
    );
    expect(totals).toEqual([...totals].sort((first, second) => first - second));
  });
});

test.each([
  [10, 3],
  [15, 2],
  [16, 1],
])('%i moves on a ten-move level earn %i stars', (moveCount, expectedStars) => {
  expect(rateSolution({ moveCount, minimumMoveCount: 10, isHintUsed: false })).toBe(expectedStars);
});

describe('with the D-pad and OK alone', () => {
  const MENU_PRESSES = {
    undo: ['action', 'action'],
    restart: ['action', 'down', 'action'],
    hint: ['action', 'down', 'down', 'action'],
    levels: ['action', 'up', 'up', 'action'],
  };
  let session;
  let state;
  const playControls = (controls) =>
    controls.forEach((control) => {
      pressButtons(session, [control]);
      stepFrames(session, 40);
    });
  beforeEach(() => {
    session = startGame(tuckIn);
    state = session.getState();
  });

  test('undo takes back one roll', () => {
    playControls(['right', 'left', ...MENU_PRESSES.undo]);
    expect(state.pieces).toEqual(applyRolls(LEVELS[0].rows, ['right']));
  });

  test('restart takes back every roll', () => {
    playControls(['right', 'left', 'down', ...MENU_PRESSES.restart]);
    expect(state).toMatchObject({ pieces: getInitialPieces(LEVELS[0].rows), history: [] });
  });

  test('a roll that moves nothing is not counted', () => {
    playControls(['up']);
    expect(state.history).toEqual([]);
  });

  test('a press during a roll is played after it', () => {
    pressButtons(session, ['down', 'right']);
    stepFrames(session, 60);
    expect(getStarCount(state, 0)).toBe(3);
  });

  test('following a hint solves the level for two stars', () => {
    playControls(MENU_PRESSES.hint);
    playControls([state.hint, 'right']);
    expect(getStarCount(state, 0)).toBe(2);
  });

  test('the hint says when no solution is left', () => {
    state.pieces = [{ kind: 'b', x: 0, y: 0 }];
    playControls(MENU_PRESSES.hint);
    expect(state.hint).toBe('noSolution');
  });

  test('only three levels are unlocked at first', () => {
    playControls([...MENU_PRESSES.levels, 'right', 'right', 'right', 'down', 'action']);
    expect(state).toMatchObject({ scene: 'play', levelIndex: 2 });
  });

  test('a slower replay keeps the stars already won', () => {
    state.records.stars1 = 3;
    playControls(['right', 'left', 'down', 'right']);
    expect([state.starCount, getStarCount(state, 0)]).toEqual([1, 3]);
  });

  test('any port may roll', () => {
    pressButtons(session, ['right'], 3);
    expect(state.history).toHaveLength(1);
  });
});

describe('with taps', () => {
  const [undoBox, , , levelsBox] = MENU_ITEM_BOXES;
  let session;
  beforeEach(() => {
    session = startGame(tuckIn);
  });

  test('a tap on Undo takes back one roll', () => {
    pressButtons(session, ['right']);
    stepFrames(session, 40);
    tapScreen(session, undoBox);
    expect(session.getState().pieces).toEqual(getInitialPieces(LEVELS[0].rows));
  });

  test('a tap on the board does not open the menu', () => {
    tapScreen(session, { x: 350, y: 250 });
    expect(session.getState().menuIndex).toBeNull();
  });

  test.each([
    ['an unlocked level starts it', 2, { scene: 'play', levelIndex: 2 }],
    ['a locked level changes nothing', 3, { scene: 'levels', levelIndex: 0 }],
  ])('a tap on %s', (_, levelIndex, expected) => {
    tapScreen(session, levelsBox);
    tapScreen(session, LEVEL_CARD_BOXES[levelIndex]);
    expect(session.getState()).toMatchObject(expected);
  });

  test('a tap made while paused is discarded', () => {
    session.setTap(levelsBox);
    session.discardPresses();
    session.stepFrame();
    expect(session.getState().scene).toBe('play');
  });
});
