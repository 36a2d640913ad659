import { getSum } from '../engine/math';
import { updateRecord } from '../engine/records';
import LEVELS from './levels.json';

export const LEVELS_PER_CHAPTER = 8;
export const MAXIMUM_STARS = 3;
// Three unsolved levels are unlocked at a time, so that one hard level does not block progress.
const UNSOLVED_UNLOCKED_COUNT = 3;
const TWO_STAR_MOVE_RATIO = 1.5;

const getRecordName = (levelIndex) => `stars${levelIndex + 1}`;

export const getStarCount = (state, levelIndex) => state.records[getRecordName(levelIndex)] ?? 0;

export const getUnsolvedIndexes = (state) =>
  [...LEVELS.keys()].filter((index) => getStarCount(state, index) === 0);

export const isUnlocked = (state, levelIndex) =>
  levelIndex < LEVELS.length - getUnsolvedIndexes(state).length + UNSOLVED_UNLOCKED_COUNT;

export const rateSolution = ({ moveCount, minimumMoveCount, isHintUsed }) => {
  if (moveCount <= minimumMoveCount && !isHintUsed) return MAXIMUM_STARS;
  return moveCount <= Math.ceil(minimumMoveCount * TWO_STAR_MOVE_RATIO) ? 2 : 1;
};

export const recordStars = (state, levelIndex, starCount) => {
  updateRecord(state, getRecordName(levelIndex), starCount);
  updateRecord(state, 'bestScore', getSum(LEVELS.map((_, index) => getStarCount(state, index))));
};
