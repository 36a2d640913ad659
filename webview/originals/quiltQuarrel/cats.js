import { emitEvent } from '../engine/scenes';
import {
  BASKETS,
  CELLS,
  claimCells,
  findEnclosedCells,
  getCellIndex,
  getNeighbor,
  getStepDistance,
  isOnBoard,
} from './board';

// About five cells a second: slow enough to steer with the latency of an infrared remote.
export const FRAMES_PER_CELL = 12;
const DASH_FRAMES = 42;
export const DASH_COOLDOWN_FRAMES = 240;
export const STUN_FRAMES = 100;
// Two queued turns make a U-turn out of two quick presses.
const MAXIMUM_QUEUED_TURNS = 2;
const BUTTON_RADIUS_CELLS = 2;

export const createCat = (port) => ({
  port,
  ...BASKETS[port],
  direction: null,
  stepProgress: 0,
  queuedTurns: [],
  thread: [],
  waypoints: [],
  dashFrames: 0,
  cooldownFrames: 0,
  stunFrames: 0,
});

const applyInput = (state, cat, { pressedDirection, isActionPressed }) => {
  const latestDirection = cat.queuedTurns[cat.queuedTurns.length - 1] ?? cat.direction;
  if (pressedDirection && pressedDirection !== latestDirection) {
    cat.queuedTurns = [...cat.queuedTurns, pressedDirection].slice(-MAXIMUM_QUEUED_TURNS);
  }
  if (isActionPressed && cat.cooldownFrames === 0) {
    cat.dashFrames = DASH_FRAMES;
    cat.cooldownFrames = DASH_COOLDOWN_FRAMES;
    emitEvent(state, 'dash', { cat });
  }
};

/** Applies `input` and moves `cat` by one frame. Returns true when it enters a new cell. */
export const moveCat = (state, cat, input) => {
  cat.cooldownFrames = Math.max(0, cat.cooldownFrames - 1);
  cat.dashFrames = Math.max(0, cat.dashFrames - 1);
  cat.stunFrames = Math.max(0, cat.stunFrames - 1);
  if (cat.stunFrames > 0) return false;

  applyInput(state, cat, input);
  if (cat.stepProgress === 0) {
    const direction = cat.queuedTurns.shift() ?? cat.direction;
    cat.direction = direction && isOnBoard(getNeighbor(cat, direction)) ? direction : null;
  }
  if (!cat.direction) return false;

  cat.stepProgress += cat.dashFrames > 0 ? 2 : 1;
  if (cat.stepProgress < FRAMES_PER_CELL) return false;
  Object.assign(cat, getNeighbor(cat, cat.direction), { stepProgress: 0 });
  return true;
};

export const snipThread = (state, cat) => {
  emitEvent(state, 'snip', { port: cat.port, cellIndexes: cat.thread });
  Object.assign(cat, createCat(cat.port), { stunFrames: STUN_FRAMES });
};

const reportClaim = (state, cat, cellIndexes) => {
  cellIndexes.forEach((index) => {
    // The delay by distance makes the new patches ripple outwards from the cat.
    state.claimFrames[index] = state.frame + getStepDistance(cat, CELLS[index]);
  });
  if (cellIndexes.length > 0) emitEvent(state, 'claim', { cat, count: cellIndexes.length });
};

/** Extends the thread of `cat` into its cell, or claims the enclosed cells if it owns that cell. */
export const updateThread = (state, cat) => {
  const { owners } = state;
  const index = getCellIndex(cat);
  if (owners[index] !== cat.port) {
    cat.thread.push(index);
  } else if (cat.thread.length > 0) {
    const enclosedIndexes = findEnclosedCells(owners, cat.port, cat.thread.splice(0));
    reportClaim(state, cat, claimCells(owners, cat.port, enclosedIndexes));
  }
};

/** Collects a button under `cat`, which claims the cells within BUTTON_RADIUS_CELLS. */
export const collectButton = (state, cat) => {
  const button = state.buttons.find((candidate) => getStepDistance(candidate, cat) === 0);
  if (!button) return;
  state.buttons = state.buttons.filter((other) => other !== button);
  const cells = CELLS.filter((cell) => getStepDistance(cell, cat) <= BUTTON_RADIUS_CELLS);
  reportClaim(state, cat, claimCells(state.owners, cat.port, cells.map(getCellIndex)));
};
