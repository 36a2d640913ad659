import { clamp } from '../../../utils/clamp';
import { findMinimum } from '../engine/math';
import { getRandom, getRandomInteger, getRandomItem } from '../engine/random';
import { CELLS, COLUMN_COUNT, getCellIndex, getStepDistance, ROW_COUNT } from './board';

// The best of `candidateCount` random loops is chosen. `detectionProbability` is the probability,
// at each cell, of reacting to a threat or a target within `detectionRangeCells`.
export const SKILLS = [
  {
    name: 'easy',
    candidateCount: 1,
    maximumLoopCells: 4,
    detectionProbability: 0.1,
    detectionRangeCells: 2,
    canDash: false,
  },
  {
    name: 'normal',
    candidateCount: 3,
    maximumLoopCells: 6,
    detectionProbability: 0.4,
    detectionRangeCells: 4,
    canDash: false,
  },
  {
    name: 'hard',
    candidateCount: 14,
    maximumLoopCells: 8,
    detectionProbability: 1,
    detectionRangeCells: 5,
    canDash: true,
  },
];

const NO_INPUT = { pressedDirection: null, isActionPressed: false };

const findNearest = (origin, cells) => findMinimum(cells, (cell) => getStepDistance(origin, cell));

const createLoop = (state, cat, ownCells, { maximumLoopCells }) => {
  const start = getRandomItem(state, ownCells);
  const getOffset = () =>
    getRandomInteger(state, 2, maximumLoopCells) * getRandomItem(state, [-1, 1]);
  const x = clamp(start.x + getOffset(), 0, COLUMN_COUNT - 1);
  const y = clamp(start.y + getOffset(), 0, ROW_COUNT - 1);
  const isInside = (cell) =>
    (cell.x - x) * (cell.x - start.x) <= 0 && (cell.y - y) * (cell.y - start.y) <= 0;
  const gain = CELLS.filter(
    (cell, index) => state.owners[index] !== cat.port && isInside(cell),
  ).length;
  const length = getStepDistance(cat, start) + 2 * getStepDistance(start, { x, y });
  return {
    waypoints: [start, { x, y: start.y }, { x, y }, { x: start.x, y }, start],
    gainPerStep: gain / (length + 1),
  };
};

const findPriorityTarget = (state, cat, ownCells, { detectionRangeCells }) => {
  const opponents = state.cats.filter((other) => other !== cat);
  const targets = [
    ...opponents.flatMap(({ thread }) => thread.map((index) => CELLS[index])),
    ...state.buttons,
  ];
  const nearestTarget = findNearest(cat, targets);
  if (nearestTarget && getStepDistance(cat, nearestTarget) <= detectionRangeCells)
    return nearestTarget;

  const isThreatened = [...opponents, ...state.vacuums].some((threat) =>
    cat.thread.some((index) => getStepDistance(threat, CELLS[index]) <= detectionRangeCells),
  );
  return isThreatened ? findNearest(cat, ownCells) : undefined;
};

const getDirectionTo = (cat, target) => {
  if (target.x !== cat.x) return target.x > cat.x ? 'right' : 'left';
  return target.y > cat.y ? 'down' : 'up';
};

/** Returns the input with which a computer player of `skill` steers `cat` in this frame. */
export const getComputerInput = (state, cat, skill) => {
  if (cat.stepProgress > 0 || cat.stunFrames > 0) return NO_INPUT;

  const ownCells = CELLS.filter((cell) => state.owners[getCellIndex(cell)] === cat.port);
  const priorityTarget =
    getRandom(state) < skill.detectionProbability &&
    findPriorityTarget(state, cat, ownCells, skill);
  if (priorityTarget) cat.waypoints = [priorityTarget];

  const dropReachedWaypoints = () => {
    while (cat.waypoints.length > 0 && getStepDistance(cat, cat.waypoints[0]) === 0)
      cat.waypoints.shift();
  };
  dropReachedWaypoints();
  if (cat.waypoints.length === 0 && cat.thread.length > 0) {
    cat.waypoints = [findNearest(cat, ownCells)];
  } else if (cat.waypoints.length === 0) {
    const loops = Array.from({ length: skill.candidateCount }, () =>
      createLoop(state, cat, ownCells, skill),
    );
    cat.waypoints = findMinimum(loops, (loop) => -loop.gainPerStep).waypoints;
  }
  dropReachedWaypoints();
  if (cat.waypoints.length === 0) return NO_INPUT;

  return {
    pressedDirection: getDirectionTo(cat, cat.waypoints[0]),
    isActionPressed: skill.canDash && cat.thread.length > 2,
  };
};
