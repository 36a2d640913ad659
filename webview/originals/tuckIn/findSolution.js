import { DIRECTIONS } from '../engine/constants';
import { isSolved, rollPieces } from './garden';

const getPositionKey = (pieces) => pieces.map(({ x, y }) => `${x},${y}`).join();

/** Returns a shortest list of directions that solves `rows` from `pieces`, or null if none does. */
export const findSolution = (rows, pieces) => {
  const visitedKeys = new Set([getPositionKey(pieces)]);
  const queue = [{ pieces, directions: [] }];
  for (const position of queue) {
    if (isSolved(rows, position.pieces)) return position.directions;
    for (const direction of DIRECTIONS) {
      const nextPieces = rollPieces(rows, position.pieces, direction).pieces;
      const key = getPositionKey(nextPieces);
      if (!visitedKeys.has(key)) {
        visitedKeys.add(key);
        queue.push({ pieces: nextPieces, directions: [...position.directions, direction] });
      }
    }
  }
  return null;
};
