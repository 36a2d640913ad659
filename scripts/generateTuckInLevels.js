// Searches for Tuck In levels that fit LEVEL_PARAMETERS, and writes levels.json.
// Run: npx tsx scripts/generateTuckInLevels.js
// Players' stars are stored by level number, so once released, only append to LEVEL_PARAMETERS.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { getRandomInteger, getRandomItem } from '../webview/originals/engine/random';
import { findSolution } from '../webview/originals/tuckIn/findSolution';
import { getInitialPieces, GRASS, HEDGE } from '../webview/originals/tuckIn/garden';

const OUTPUT_PATH = path.join(__dirname, '../webview/originals/tuckIn/levels.json');
const MUTATIONS_PER_ATTEMPT = 400;

// Columns, rows, the tiles other than grass, the length of the shortest solution, and a tip.
// Each chapter of eight opens with a short level that teaches its new element.
const LEVEL_PARAMETERS = [
  [4, 3, 'aA#', 2, 'rollTip'],
  [5, 4, 'aA##', 4, 'rollTip'],
  [5, 5, 'aA####', 6],
  [4, 4, 'aAbB#', 3, 'pairTip'],
  [5, 4, 'aAbB##', 5, 'pairTip'],
  [5, 4, 'aAbB###', 6],
  [5, 5, 'aAbB####', 7],
  [6, 5, 'aAbB#####', 8],

  [5, 4, 'aA~#', 4, 'mudTip'],
  [5, 4, 'aAbB~##', 5],
  [5, 5, 'aAbB~###', 7],
  [6, 5, 'aAbB~~###', 8],
  [5, 5, 'aAbBcC###', 8],
  [6, 5, 'aAbB~####', 9],
  [6, 5, 'aAbB~~####', 10],
  [6, 5, 'aAbBcC~####', 11],

  [4, 4, 'aAo#', 4, 'pumpkinTip'],
  [5, 4, 'aAo###', 7],
  [5, 5, 'aAoo###', 8],
  [5, 5, 'aAbBo###', 9],
  [6, 5, 'aAo~####', 10],
  [6, 5, 'aAbBo#####', 11],
  [6, 5, 'aAbBo~####', 12],
  [6, 6, 'aAbBo######', 13],

  [5, 4, 'aA>##', 4, 'arrowTip'],
  [6, 5, 'aA^<####', 8],
  [6, 5, 'aAbBv####', 10],
  [6, 5, 'aAo>####', 11],
  [6, 6, 'aAbB<~#####', 12],
  [7, 5, 'aAbB>v#####', 13],
  [6, 6, 'aAbBo^######', 14],
  [7, 6, 'aAbBcC<#######', 15],

  [6, 5, 'aAbBcC#####', 13],
  [7, 5, 'aAbBo~######', 15],
  [7, 6, 'aAbBv~~#######', 16],
  [7, 6, 'aAbBcC~########', 17],
  [7, 6, 'aAbBo>########', 18],
  [8, 6, 'aAbBcC^~#########', 19],
  [8, 6, 'aAbBo<~##########', 21],
  [8, 6, 'aAbBcCov~###########', 24],
];

const splitIntoRows = (tiles, columnCount) =>
  tiles.join('').match(new RegExp(`.{${columnCount}}`, 'g'));

const getMinimumMoveCount = (tiles, columnCount) => {
  const rows = splitIntoRows(tiles, columnCount);
  return findSolution(rows, getInitialPieces(rows))?.length ?? 0;
};

const swapTiles = (source, tiles) => {
  const first = getRandomItem(
    source,
    [...tiles.keys()].filter((index) => tiles[index] !== GRASS),
  );
  const second = getRandomInteger(source, 0, tiles.length - 1);
  return Object.assign([...tiles], { [first]: tiles[second], [second]: tiles[first] });
};

/** Whether each mud patch, pumpkin and arrow is needed: without it there is no equal solution. */
const isEveryElementRequired = (tiles, columnCount, moveCount) =>
  tiles.every((tile, index) => {
    if (tile === GRASS || tile === HEDGE || /[a-c]/i.test(tile)) return true;
    const reducedCount = getMinimumMoveCount(
      Object.assign([...tiles], { [index]: GRASS }),
      columnCount,
    );
    return reducedCount === 0 || reducedCount > moveCount;
  });

/** Whether the hedges leave all other cells connected. */
const isConnected = (tiles, columnCount) => {
  const openIndexes = [...tiles.keys()].filter((index) => tiles[index] !== HEDGE);
  const visitedIndexes = new Set([openIndexes[0]]);
  const getStepDistance = (first, second) =>
    Math.abs((first % columnCount) - (second % columnCount)) +
    Math.abs(Math.floor(first / columnCount) - Math.floor(second / columnCount));
  visitedIndexes.forEach((index) =>
    openIndexes
      .filter((other) => getStepDistance(index, other) === 1)
      .forEach((other) => visitedIndexes.add(other)),
  );
  return visitedIndexes.size === openIndexes.length;
};

const createLevel = ([columnCount, rowCount, elements, minimumMoveCount, tipName], levelIndex) => {
  const source = { randomState: levelIndex + 1 };
  for (;;) {
    let tiles = [...elements.padEnd(columnCount * rowCount, GRASS)];
    for (let index = 0; index < 200; index += 1) tiles = swapTiles(source, tiles);
    let error = minimumMoveCount;
    for (let index = 0; index < MUTATIONS_PER_ATTEMPT; index += 1) {
      const candidate = swapTiles(source, tiles);
      if (!isConnected(candidate, columnCount)) continue;
      const candidateError = Math.abs(
        getMinimumMoveCount(candidate, columnCount) - minimumMoveCount,
      );
      if (
        candidateError === 0 &&
        isEveryElementRequired(candidate, columnCount, minimumMoveCount)
      ) {
        return { rows: splitIntoRows(candidate, columnCount), minimumMoveCount, tipName };
      }
      if (candidateError <= error + 1) [tiles, error] = [candidate, candidateError];
    }
  }
};

writeFileSync(OUTPUT_PATH, JSON.stringify(LEVEL_PARAMETERS.map(createLevel)));
