import { DIRECTION_VECTORS, DIRECTIONS } from '../engine/constants';

export const COLUMN_COUNT = 30;
export const ROW_COUNT = 15;
export const NO_OWNER = -1;

// Each port's basket is the centre of nine patches that nobody can take.
export const BASKETS = [
  { x: 4, y: 3 },
  { x: 25, y: 11 },
  { x: 25, y: 3 },
  { x: 4, y: 11 },
];

export const CELLS = Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => ({
  x: index % COLUMN_COUNT,
  y: Math.floor(index / COLUMN_COUNT),
}));

export const getCellIndex = ({ x, y }) => y * COLUMN_COUNT + x;

export const isOnBoard = ({ x, y }) => x >= 0 && x < COLUMN_COUNT && y >= 0 && y < ROW_COUNT;

export const getNeighbor = ({ x, y }, direction) => ({
  x: x + DIRECTION_VECTORS[direction].x,
  y: y + DIRECTION_VECTORS[direction].y,
});

export const getStepDistance = (first, second) =>
  Math.abs(first.x - second.x) + Math.abs(first.y - second.y);

const NEIGHBOR_INDEXES = CELLS.map((cell) =>
  DIRECTIONS.map((direction) => getNeighbor(cell, direction))
    .filter(isOnBoard)
    .map(getCellIndex),
);

const INITIAL_OWNERS = CELLS.map(({ x, y }) =>
  BASKETS.findIndex((basket) => Math.abs(basket.x - x) <= 1 && Math.abs(basket.y - y) <= 1),
);

export const createOwners = () => [...INITIAL_OWNERS];

export const countPatches = (owners, port) => owners.filter((owner) => owner === port).length;

/** Gives `port` the cells at `indexes`, except baskets. Returns the indexes that changed owner. */
export const claimCells = (owners, port, indexes) => {
  const claimedIndexes = indexes.filter(
    (index) => owners[index] !== port && INITIAL_OWNERS[index] === NO_OWNER,
  );
  claimedIndexes.forEach((index) => {
    owners[index] = port;
  });
  return claimedIndexes;
};

/**
 * Returns the indexes of the cells that `port` wins by closing `thread`: its patches and the thread
 * form a boundary, and each region is won unless it has both another port's basket and an edge.
 */
export const findEnclosedCells = (owners, port, thread) => {
  const boundaryIndexes = new Set(thread);
  const isOpen = (index) => owners[index] !== port && !boundaryIndexes.has(index);
  const floodFill = (isSource) => {
    const visitedIndexes = new Set([...CELLS.keys()].filter(isSource).filter(isOpen));
    visitedIndexes.forEach((index) =>
      NEIGHBOR_INDEXES[index].filter(isOpen).forEach((neighbor) => visitedIndexes.add(neighbor)),
    );
    return visitedIndexes;
  };
  const basketRegion = floodFill((index) => INITIAL_OWNERS[index] !== NO_OWNER);
  const edgeRegion = floodFill((index) => NEIGHBOR_INDEXES[index].length < DIRECTIONS.length);
  return [...CELLS.keys()].filter((index) => !basketRegion.has(index) || !edgeRegion.has(index));
};
