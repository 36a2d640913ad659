import { DIRECTION_VECTORS } from '../engine/constants';

export const HEDGE = '#';
export const GRASS = '.';
export const MUD = '~';
export const PUMPKIN = 'o';
export const ARROW_DIRECTIONS = { '^': 'up', v: 'down', '<': 'left', '>': 'right' };
// A hedgehog's bed is its letter in upper case.
export const HEDGEHOGS = ['a', 'b', 'c'];

// Ends a roll between arrows that point at each other.
const MAXIMUM_ROLL_STEPS = 64;

/** Returns the hedgehogs and pumpkins at their starting cells in `rows`. */
export const getInitialPieces = (rows) =>
  rows.flatMap((row, y) =>
    [...row].flatMap((kind, x) =>
      kind === PUMPKIN || HEDGEHOGS.includes(kind) ? [{ kind, x, y }] : [],
    ),
  );

export const isAsleep = (rows, { kind, x, y }) => rows[y][x] === kind.toUpperCase();

export const isSolved = (rows, pieces) =>
  pieces.every((piece) => piece.kind === PUMPKIN || isAsleep(rows, piece));

const advanceRoller = (rows, roller, rollers) => {
  const x = roller.x + DIRECTION_VECTORS[roller.direction].x;
  const y = roller.y + DIRECTION_VECTORS[roller.direction].y;
  const tile = rows[y]?.[x] ?? HEDGE;
  if (tile === HEDGE || rollers.some((other) => other.x === x && other.y === y)) return false;
  Object.assign(roller, { x, y, direction: ARROW_DIRECTIONS[tile] ?? roller.direction });
  roller.path.push({ x, y });
  return true;
};

/** Moves each of `movingRollers` by one cell where it can. Returns those that moved. */
const advanceRollers = (rows, movingRollers, rollers) => {
  const blocked = movingRollers.filter((roller) => !advanceRoller(rows, roller, rollers));
  const advanced = movingRollers.filter((roller) => !blocked.includes(roller));
  // A piece that moved may have made room for the one behind it.
  return advanced.length > 0 ? [...advanced, ...advanceRollers(rows, blocked, rollers)] : [];
};

/** Rolls every piece that is not asleep. Returns the new `pieces`, and each one's cells as `paths`. */
export const rollPieces = (rows, pieces, direction) => {
  const rollers = pieces.map(({ kind, x, y }) => ({ kind, x, y, direction, path: [{ x, y }] }));
  let movingRollers = rollers.filter((roller) => !isAsleep(rows, roller));
  for (let step = 0; step < MAXIMUM_ROLL_STEPS && movingRollers.length > 0; step += 1) {
    movingRollers = advanceRollers(rows, movingRollers, rollers).filter(
      ({ x, y }) => rows[y][x] !== MUD,
    );
  }
  return {
    pieces: rollers.map(({ kind, x, y }) => ({ kind, x, y })),
    paths: rollers.map(({ path }) => path),
  };
};
