import { clamp } from '../../../utils/clamp';
import { FULL_TURN, interpolateLinearly } from '../engine/math';
import { PALETTES } from '../graphics/colors';
import { getIdleExpression } from '../graphics/drawEyes';
import { drawLandscape } from '../graphics/drawLandscape';
import { fillRoundedRectangle } from '../graphics/shapes';
import { ARROW_DIRECTIONS, HEDGE, HEDGEHOGS, isAsleep, MUD, PUMPKIN } from './garden';
import LEVELS from './levels.json';
import { LEVELS_PER_CHAPTER } from './progress';
import { CURL_FRAMES, FRAMES_PER_CELL, getStopFrame } from './rules';
import {
  CURLED_SPRITE,
  drawArrow,
  drawBed,
  drawHedge,
  drawMud,
  drawSnore,
  HEDGEHOG_SPRITE,
  PUMPKIN_SPRITE,
  SLEEPER_SPRITE,
} from './sprites';

export const GARDEN_CENTER = { x: 356, y: 246 };
const GARDEN_SIZE = { width: 580, height: 396 };
const SPRITE_SIZE = 64;
const MAXIMUM_CELL_SIZE = 92;
// A rolling piece turns in steps, each of which is one cached bitmap.
const POSES_PER_TURN = 12;
const CHAPTER_PALETTES = [
  PALETTES.meadow,
  PALETTES.sunset,
  PALETTES.dusk,
  PALETTES.lake,
  PALETTES.winter,
];

const getCellSize = (rows) =>
  Math.floor(
    Math.min(
      MAXIMUM_CELL_SIZE,
      GARDEN_SIZE.width / rows[0].length,
      GARDEN_SIZE.height / rows.length,
    ),
  );

/** Returns the screen position of the centre of a cell, and the scale of a sprite in it. */
export const getCellTransform = (rows, { x, y }) => {
  const cellSize = getCellSize(rows);
  return {
    x: GARDEN_CENTER.x + (x - (rows[0].length - 1) / 2) * cellSize,
    y: GARDEN_CENTER.y + (y - (rows.length - 1) / 2) * cellSize,
    scale: cellSize / SPRITE_SIZE,
  };
};

const drawTile = (context, tile, transform) => {
  const kind = HEDGEHOGS.find((hedgehog) => hedgehog.toUpperCase() === tile);
  if (kind) drawBed(context, { ...transform, kind });
  if (tile === HEDGE) drawHedge(context, transform);
  if (tile === MUD) drawMud(context, transform);
  if (tile in ARROW_DIRECTIONS)
    drawArrow(context, { ...transform, direction: ARROW_DIRECTIONS[tile], color: '#C9D6B8' });
};

const drawBoard = (context, rows) => {
  const cellSize = getCellSize(rows);
  const width = rows[0].length * cellSize;
  const height = rows.length * cellSize;
  const left = GARDEN_CENTER.x - width / 2;
  const top = GARDEN_CENTER.y - height / 2;
  fillRoundedRectangle(context, left - 14, top - 14, width + 28, height + 34, 24, '#0C2423');
  fillRoundedRectangle(context, left - 14, top - 14, width + 28, height + 28, 24, '#17443D');
  fillRoundedRectangle(context, left, top, width, height, 12, '#4E9068');
  rows.forEach((row, y) =>
    [...row].forEach((tile, x) => {
      if ((x + y) % 2 === 0)
        fillRoundedRectangle(
          context,
          left + x * cellSize,
          top + y * cellSize,
          cellSize,
          cellSize,
          12,
          '#589B70',
        );
      drawTile(context, tile, getCellTransform(rows, { x, y }));
    }),
  );
};

const getPositionOnPath = (path, stepCount) => {
  const start = path[Math.floor(stepCount)];
  const end = path[Math.ceil(stepCount)];
  return {
    x: interpolateLinearly(start.x, end.x, stepCount % 1),
    y: interpolateLinearly(start.y, end.y, stepCount % 1),
  };
};

const drawPiece = ({ context, drawSprite }, state, piece, index) => {
  const { rows } = LEVELS[state.levelIndex];
  const { roll } = state;
  const { kind } = piece;
  const frame = state.frame + index * 67;
  const path = roll?.paths[index] ?? [piece];
  const hasMoved = path.length > 1;
  const isRolling = hasMoved && roll.frame < getStopFrame(path);
  const stepCount = hasMoved
    ? clamp((roll.frame - CURL_FRAMES) / FRAMES_PER_CELL, 0, path.length - 1)
    : 0;
  const { x, y, scale } = getCellTransform(rows, getPositionOnPath(path, stepCount));
  // A piece squashes at the start and the end of its path.
  const framesFromStartOrStop = hasMoved
    ? Math.min(roll.frame, Math.abs(roll.frame - getStopFrame(path)))
    : Infinity;
  const squash = Math.max(0, 0.18 - framesFromStartOrStop * 0.05);

  if (isRolling || kind === PUMPKIN) {
    const pose = isRolling ? Math.round(stepCount * FRAMES_PER_CELL) % POSES_PER_TURN : 0;
    const appearance = { kind, scale, rotation: (pose / POSES_PER_TURN) * FULL_TURN };
    drawSprite(kind === PUMPKIN ? PUMPKIN_SPRITE : CURLED_SPRITE, appearance, { x, y, squash });
  } else if (isAsleep(rows, piece)) {
    drawSprite(SLEEPER_SPRITE, { kind, scale }, { x, y, squash });
    drawSnore(context, { x, y, scale, frame });
  } else {
    drawSprite(
      HEDGEHOG_SPRITE,
      { kind, scale, expression: getIdleExpression(frame) },
      { x, y: y + Math.sin(frame / 20) * 1.5, squash },
    );
  }
};

export const drawGarden = (context, levelIndex) => {
  drawLandscape(context, {
    palette: CHAPTER_PALETTES[Math.floor(levelIndex / LEVELS_PER_CHAPTER)],
  });
  drawBoard(context, LEVELS[levelIndex].rows);
};

export const drawPieces = (view, state) =>
  state.pieces.forEach((piece, index) => drawPiece(view, state, piece, index));
