import { clamp } from '../../../utils/clamp';
import { FRAMES_PER_SECOND } from '../engine/constants';
import { getSum } from '../engine/math';
import { getRandomItem } from '../engine/random';
import { updateRecord } from '../engine/records';
import {
  emitEvent,
  getHorizontalStep,
  isResultDismissed,
  setScene,
  updateEnding,
  updateLobby,
} from '../engine/scenes';
import {
  BASKETS,
  CELLS,
  COLUMN_COUNT,
  countPatches,
  createOwners,
  getCellIndex,
  NO_OWNER,
  ROW_COUNT,
} from './board';
import { collectButton, createCat, moveCat, snipThread, updateThread } from './cats';
import { getComputerInput, SKILLS } from './computerPlayer';

// Each round adds one mechanic.
export const ROUNDS = [
  { hintName: 'threadHint', hasButtons: false, hasVacuum: false },
  { hintName: 'buttonHint', hasButtons: true, hasVacuum: false },
  { hintName: 'vacuumHint', hasButtons: true, hasVacuum: true },
];
export const ROUND_FRAMES = 50 * FRAMES_PER_SECOND;
export const COUNTDOWN_FRAMES = 3 * FRAMES_PER_SECOND;
export const WARNING_FRAMES = 5 * FRAMES_PER_SECOND;
const BUTTON_INTERVAL_FRAMES = 5 * FRAMES_PER_SECOND;
const MAXIMUM_BUTTON_COUNT = 3;
const VACUUM_CELLS_PER_FRAME = 0.05;

export const createState = () => ({ joinedPorts: [], skillIndex: 0 });

export const getTotals = (state) => state.roundScores.map(getSum);

const createVacuum = (state) => ({
  x: (COLUMN_COUNT - 1) / 2,
  y: (ROW_COUNT - 1) / 2,
  directionX: getRandomItem(state, [-1, 1]),
  directionY: getRandomItem(state, [-1, 1]),
});

const startRound = (state, roundIndex) => {
  Object.assign(state, {
    roundIndex,
    owners: createOwners(),
    claimFrames: CELLS.map(() => 0),
    cats: BASKETS.map((_, port) => createCat(port)),
    buttons: [],
    vacuums: ROUNDS[roundIndex].hasVacuum ? [createVacuum(state)] : [],
  });
  setScene(state, 'countdown');
};

const updateTitle = (state, inputs) => {
  const step = getHorizontalStep(inputs);
  if (step !== 0) {
    state.skillIndex = clamp(state.skillIndex + step, 0, SKILLS.length - 1);
    emitEvent(state, 'select');
  }
  if (updateLobby(state, inputs)) {
    state.roundScores = BASKETS.map(() => []);
    startRound(state, 0);
  }
};

const updateCountdown = (state, inputs) => {
  updateLobby(state, inputs);
  inputs.forEach(({ pressedDirection }, port) => {
    if (pressedDirection && state.joinedPorts.includes(port))
      state.cats[port].queuedTurns = [pressedDirection];
  });
  if (state.sceneFrame % FRAMES_PER_SECOND === 1) emitEvent(state, 'tick');
  if (state.sceneFrame === COUNTDOWN_FRAMES) {
    emitEvent(state, 'start');
    setScene(state, 'play');
  }
};

const moveVacuum = (vacuum) => {
  vacuum.x += vacuum.directionX * VACUUM_CELLS_PER_FRAME;
  vacuum.y += vacuum.directionY * VACUUM_CELLS_PER_FRAME;
  if (vacuum.x <= 0 || vacuum.x >= COLUMN_COUNT - 1) vacuum.directionX *= -1;
  if (vacuum.y <= 0 || vacuum.y >= ROW_COUNT - 1) vacuum.directionY *= -1;
};

const addButton = (state) => {
  const initialOwners = createOwners();
  const cells = CELLS.filter((_, index) => initialOwners[index] === NO_OWNER);
  state.buttons.push({ ...getRandomItem(state, cells), startFrame: state.frame });
};

const finishRound = (state) => {
  state.roundScores.forEach((scores, port) => scores.push(countPatches(state.owners, port)));
  if (state.roundIndex < ROUNDS.length - 1) {
    emitEvent(state, 'start');
    setScene(state, 'standings');
    return;
  }
  const totals = getTotals(state);
  const humanTotal = Math.max(...state.joinedPorts.map((port) => totals[port]));
  state.isNewBest = updateRecord(state, 'bestScore', humanTotal);
  emitEvent(state, humanTotal === Math.max(...totals) ? 'victory' : 'defeat');
  setScene(state, 'ending');
};

const updatePlay = (state, inputs) => {
  // A port that joins during a match replaces the computer player.
  updateLobby(state, inputs);
  const movedCats = state.cats.filter((cat) => {
    const isHuman = state.joinedPorts.includes(cat.port);
    const input = isHuman
      ? inputs[cat.port]
      : getComputerInput(state, cat, SKILLS[state.skillIndex]);
    return moveCat(state, cat, input);
  });
  movedCats.forEach((cat) => {
    collectButton(state, cat);
    updateThread(state, cat);
  });
  state.vacuums.forEach(moveVacuum);

  // Snips are found before any is applied, so that the order of the ports decides nothing.
  const colliders = [...movedCats, ...state.vacuums];
  const isOnThread = ({ x, y }, cat) =>
    cat.thread.includes(getCellIndex({ x: Math.round(x), y: Math.round(y) }));
  state.cats
    .filter((cat) => colliders.some((collider) => collider !== cat && isOnThread(collider, cat)))
    .forEach((cat) => snipThread(state, cat));

  const isButtonDue =
    ROUNDS[state.roundIndex].hasButtons && state.sceneFrame % BUTTON_INTERVAL_FRAMES === 1;
  if (isButtonDue && state.buttons.length < MAXIMUM_BUTTON_COUNT) addButton(state);

  const remainingFrames = ROUND_FRAMES - state.sceneFrame;
  if (remainingFrames === 0) {
    finishRound(state);
  } else if (remainingFrames <= WARNING_FRAMES && remainingFrames % FRAMES_PER_SECOND === 0) {
    emitEvent(state, 'tick');
  }
};

export const SCENE_UPDATERS = {
  title: updateTitle,
  countdown: updateCountdown,
  play: updatePlay,
  standings: (state, inputs) => {
    if (isResultDismissed(state, inputs)) startRound(state, state.roundIndex + 1);
  },
  ending: updateEnding,
};
