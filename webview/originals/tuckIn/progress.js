import { getSum } from '../engine/math';
import { raiseRecord } from '../engine/records';
import LEVELS from './levels.json';

export const LEVELS_PER_CHAPTER = 8;
export const MAXIMUM_STARS = 3;
// Three unsolved levels are open at a time, so that one hard level does not end the game.
const OPEN_LEVEL_COUNT = 3;
const TWO_STAR_MOVE_RATIO = 1.5;

const getRecordName = (levelIndex) => `stars${levelIndex + 1}`;

export const getStars = (state, levelIndex) => state.records[getRecordName(levelIndex)] ?? 0;

export const getUnsolvedIndexes = (state) =>
  [...LEVELS.keys()].filter((index) => getStars(state, index) === 0);

export const isUnlocked = (state, levelIndex) =>
  levelIndex < LEVELS.length - getUnsolvedIndexes(state).length + OPEN_LEVEL_COUNT;

export const rateSolution = ({ moveCount, minimumMoveCount, isHintUsed }) => {
  if (moveCount <= minimumMoveCount && !isHintUsed) return MAXIMUM_STARS;
  return moveCount <= Math.ceil(minimumMoveCount * TWO_STAR_MOVE_RATIO) ? 2 : 1;
};

export const recordStars = (state, levelIndex, starCount) => {
  raiseRecord(state, getRecordName(levelIndex), starCount);
  raiseRecord(state, 'bestScore', getSum(LEVELS.map((_, index) => getStars(state, index))));
};
