import { clamp, findMinimum } from '../engine/math';
import { getRandom, getRandomInteger, getRandomItem } from '../engine/random';
import { CELLS, COLUMN_COUNT, getCellIndex, getStepDistance, ROW_COUNT } from './board';

// `planCount` loops are compared before each trip. `attention` is the chance, at each cell, of
// noticing a threat or a target within `sightCells`.
export const SKILLS = [
  { name: 'easy', planCount: 1, loopCells: 4, attention: 0.1, sightCells: 2, canDash: false },
  { name: 'normal', planCount: 3, loopCells: 6, attention: 0.4, sightCells: 4, canDash: false },
  { name: 'hard', planCount: 14, loopCells: 8, attention: 1, sightCells: 5, canDash: true },
];

const NO_INPUT = { pressedDirection: null, isActionPressed: false };

const findNearest = (origin, cells) => findMinimum(cells, (cell) => getStepDistance(origin, cell));

const createLoop = (state, cat, ownCells, { loopCells }) => {
  const start = getRandomItem(state, ownCells);
  const getOffset = () => getRandomInteger(state, 2, loopCells) * getRandomItem(state, [-1, 1]);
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

const findUrgentTarget = (state, cat, ownCells, { sightCells }) => {
  const rivals = state.cats.filter((other) => other !== cat);
  const prizes = [
    ...rivals.flatMap(({ thread }) => thread.map((index) => CELLS[index])),
    ...state.buttons,
  ];
  const prize = findNearest(cat, prizes);
  if (prize && getStepDistance(cat, prize) <= sightCells) return prize;

  const isThreatened = [...rivals, ...state.vacuums].some((threat) =>
    cat.thread.some((index) => getStepDistance(threat, CELLS[index]) <= sightCells),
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
  const urgentTarget =
    getRandom(state) < skill.attention && findUrgentTarget(state, cat, ownCells, skill);
  if (urgentTarget) cat.waypoints = [urgentTarget];

  const dropReachedWaypoints = () => {
    while (cat.waypoints.length > 0 && getStepDistance(cat, cat.waypoints[0]) === 0)
      cat.waypoints.shift();
  };
  dropReachedWaypoints();
  if (cat.waypoints.length === 0 && cat.thread.length > 0) {
    cat.waypoints = [findNearest(cat, ownCells)];
  } else if (cat.waypoints.length === 0) {
    const loops = Array.from({ length: skill.planCount }, () =>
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
