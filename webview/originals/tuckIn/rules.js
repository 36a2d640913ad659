import { DIRECTION_VECTORS } from '../engine/constants';
import { emitEvent, isResultDismissed, setScene } from '../engine/scenes';
import { findSolution } from './findSolution';
import { getInitialPieces, isAsleep, isSolved, rollPieces } from './garden';
import LEVELS from './levels.json';
import {
  getUnsolvedIndexes,
  isUnlocked,
  LEVELS_PER_CHAPTER,
  rateSolution,
  recordStars,
} from './progress';

// The pieces curl up for this long before they move.
export const CURL_FRAMES = 4;
export const FRAMES_PER_CELL = 4;
const SETTLE_FRAMES = 4;
const MAXIMUM_QUEUED_PRESSES = 3;

export const createState = () => ({ levelIndex: 0 });

/** Returns the frame of a roll in which the piece that follows `path` stops. */
export const getStopFrame = (path) => CURL_FRAMES + (path.length - 1) * FRAMES_PER_CELL;

// Input from any port counts, so that several players can take turns.
const getPress = (inputs) =>
  inputs.map((input) => (input.isActionPressed ? 'action' : input.pressedDirection)).find(Boolean);

const startLevel = (state, levelIndex) => {
  Object.assign(state, {
    levelIndex,
    pieces: getInitialPieces(LEVELS[levelIndex].rows),
    history: [],
    roll: null,
    queuedPresses: [],
    menuIndex: null,
    hint: null,
    isHintUsed: false,
  });
  setScene(state, 'play');
};

const showHint = (state) => {
  const solution = findSolution(LEVELS[state.levelIndex].rows, state.pieces);
  state.hint = solution ? solution[0] : 'noSolution';
  state.isHintUsed = state.isHintUsed || Boolean(solution);
};

export const MENU_ITEMS = [
  {
    name: 'undo',
    apply: (state) =>
      Object.assign(state, { pieces: state.history.pop() ?? state.pieces, hint: null }),
  },
  { name: 'restart', apply: (state) => startLevel(state, state.levelIndex) },
  { name: 'hint', apply: showHint },
  { name: 'levels', apply: (state) => setScene(state, 'levels') },
  { name: 'resume', apply: () => {} },
];

const startRoll = (state, direction) => {
  const { pieces, paths } = rollPieces(LEVELS[state.levelIndex].rows, state.pieces, direction);
  if (paths.every((path) => path.length === 1)) {
    emitEvent(state, 'refuse');
    return;
  }
  state.history.push(state.pieces);
  Object.assign(state, { pieces, roll: { paths, frame: 0 }, hint: null });
  emitEvent(state, 'roll');
};

const finishLevel = (state) => {
  const { levelIndex, history, isHintUsed } = state;
  const { minimumMoveCount } = LEVELS[levelIndex];
  const hadUnsolvedLevels = getUnsolvedIndexes(state).length > 0;
  state.starCount = rateSolution({ moveCount: history.length, minimumMoveCount, isHintUsed });
  recordStars(state, levelIndex, state.starCount);
  state.isEndingDue =
    getUnsolvedIndexes(state).length === 0 &&
    (hadUnsolvedLevels || levelIndex === LEVELS.length - 1);
  emitEvent(state, 'victory');
  setScene(state, 'solved');
};

const updateRoll = (state) => {
  const { rows } = LEVELS[state.levelIndex];
  const { roll, pieces } = state;
  roll.frame += 1;
  roll.paths.forEach((path, index) => {
    if (path.length === 1 || roll.frame !== getStopFrame(path)) return;
    emitEvent(state, isAsleep(rows, pieces[index]) ? 'sleep' : 'stop', {
      rows,
      piece: pieces[index],
    });
  });
  if (roll.frame < Math.max(...roll.paths.map(getStopFrame)) + SETTLE_FRAMES) return;
  state.roll = null;
  if (isSolved(rows, pieces)) finishLevel(state);
};

const applyMenuItem = (state, index) => {
  state.menuIndex = null;
  MENU_ITEMS[index].apply(state);
  emitEvent(state, 'confirm');
};

const updateMenu = (state, press) => {
  if (press === 'up' || press === 'down') {
    state.menuIndex =
      (state.menuIndex + DIRECTION_VECTORS[press].y + MENU_ITEMS.length) % MENU_ITEMS.length;
    emitEvent(state, 'select');
  } else if (press === 'action') {
    applyMenuItem(state, state.menuIndex);
  } else if (press === 'left') {
    state.menuIndex = null;
    emitEvent(state, 'confirm');
  }
};

const updatePlay = (state, inputs) => {
  const newPress = getPress(inputs);
  if (newPress && state.queuedPresses.length < MAXIMUM_QUEUED_PRESSES)
    state.queuedPresses.push(newPress);
  if (state.roll) {
    updateRoll(state);
    return;
  }
  const press = state.queuedPresses.shift();
  const { targetIndex } = inputs[0];
  if (targetIndex !== undefined) {
    applyMenuItem(state, targetIndex);
  } else if (state.menuIndex !== null) {
    updateMenu(state, press);
  } else if (press === 'action') {
    state.menuIndex = 0;
    emitEvent(state, 'select');
  } else if (press) {
    startRoll(state, press);
  }
};

const updateLevels = (state, inputs) => {
  const press = getPress(inputs);
  const { targetIndex } = inputs[0];
  if (press === 'action' || targetIndex !== undefined) {
    const levelIndex = targetIndex ?? state.levelIndex;
    const isAvailable = isUnlocked(state, levelIndex);
    if (isAvailable) startLevel(state, levelIndex);
    emitEvent(state, isAvailable ? 'confirm' : 'refuse');
  } else if (press) {
    const { x, y } = DIRECTION_VECTORS[press];
    const levelIndex = state.levelIndex + x + y * LEVELS_PER_CHAPTER;
    const isAvailable = levelIndex in LEVELS && isUnlocked(state, levelIndex);
    if (isAvailable) state.levelIndex = levelIndex;
    emitEvent(state, isAvailable ? 'select' : 'refuse');
  }
};

const updateSolved = (state, inputs) => {
  if (!isResultDismissed(state, inputs)) return;
  const nextIndex = state.levelIndex + 1;
  if (state.isEndingDue) {
    emitEvent(state, 'victory');
    setScene(state, 'ending');
  } else if (nextIndex in LEVELS && isUnlocked(state, nextIndex)) {
    startLevel(state, nextIndex);
  } else {
    setScene(state, 'levels');
  }
};

export const SCENE_UPDATERS = {
  title: (state, inputs) => {
    if (getPress(inputs) !== 'action') return;
    emitEvent(state, 'confirm');
    state.levelIndex = getUnsolvedIndexes(state)[0] ?? 0;
    if (state.records.bestScore) setScene(state, 'levels');
    else startLevel(state, 0);
  },
  levels: updateLevels,
  play: updatePlay,
  solved: updateSolved,
  ending: (state, inputs) => {
    if (isResultDismissed(state, inputs)) setScene(state, 'title');
  },
};
