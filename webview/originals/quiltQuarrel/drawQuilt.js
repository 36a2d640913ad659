import { DIRECTION_VECTORS, SCREEN_HEIGHT, SCREEN_WIDTH } from '../engine/constants';
import { easeOutBack } from '../engine/math';
import { COLORS, PALETTES, PLAYER_COLORS } from '../graphics/colors';
import { getIdleExpression } from '../graphics/drawEyes';
import { drawPlayerBadge } from '../graphics/drawPlayerBadge';
import { fillRectangle, fillRoundedRectangle, fillStar } from '../graphics/shapes';
import { BASKETS, CELLS, COLUMN_COUNT, getStepDistance, ROW_COUNT } from './board';
import { DASH_COOLDOWN_FRAMES, FRAMES_PER_CELL } from './cats';
import {
  BASKET_SPRITE,
  BUTTON_SPRITE,
  CAT_SPRITE,
  drawChevron,
  FABRIC_COLOR,
  PATCH_SIZE,
  TILE_SPRITE,
  VACUUM_SPRITE,
} from './sprites';

const LEFT = 60;
const TOP = 88;
const RIPPLE_FRAMES = 8;

export const getScreenPosition = ({ x, y }) => ({
  x: LEFT + (x + 0.5) * PATCH_SIZE,
  y: TOP + (y + 0.5) * PATCH_SIZE,
});

export const drawBoardBackground = (context) => {
  const [, , midground, foreground] = PALETTES.dusk;
  const width = COLUMN_COUNT * PATCH_SIZE;
  const height = ROW_COUNT * PATCH_SIZE;
  fillRectangle(context, 0, 0, SCREEN_WIDTH, SCREEN_HEIGHT, foreground);
  fillRoundedRectangle(context, LEFT - 12, TOP - 12, width + 24, height + 24, 14, midground);
  context.setLineDash([7, 7]);
  context.strokeStyle = `${COLORS.cream}88`;
  context.lineWidth = 1.5;
  context.strokeRect(LEFT - 6, TOP - 6, width + 12, height + 12);
  context.setLineDash([]);
  fillRectangle(context, LEFT, TOP, width, height, FABRIC_COLOR);
};

const drawRipple = (context, state) =>
  state.claimFrames.forEach((claimFrame, index) => {
    const progress = (state.frame - claimFrame) / RIPPLE_FRAMES;
    if (progress < 0 || progress >= 1) return;
    const { x, y } = getScreenPosition(CELLS[index]);
    const size = 24 * (1 - progress);
    fillRectangle(context, x - size / 2, y - size / 2, size, size, COLORS.cream);
  });

const getCatPosition = ({ x, y, direction, stepProgress }) => {
  const vector = DIRECTION_VECTORS[direction] ?? { x: 0, y: 0 };
  const progress = stepProgress / FRAMES_PER_CELL;
  return getScreenPosition({ x: x + vector.x * progress, y: y + vector.y * progress });
};

const drawThread = (context, cat) => {
  const points = [
    ...cat.thread.map((index) => getScreenPosition(CELLS[index])),
    getCatPosition(cat),
  ];
  const fillSegments = (width, color) =>
    points.slice(1).forEach((end, index) => {
      const start = points[index];
      const left = Math.min(start.x, end.x) - width / 2;
      const top = Math.min(start.y, end.y) - width / 2;
      fillRectangle(
        context,
        left,
        top,
        Math.abs(end.x - start.x) + width,
        Math.abs(end.y - start.y) + width,
        color,
      );
    });
  fillSegments(12, COLORS.night);
  fillSegments(7, PLAYER_COLORS[cat.port]);
};

/** Shows a player whose cat waits in its basket that a direction starts it. */
const drawDirectionHint = (context, cat, frame) => {
  const { x, y } = getCatPosition(cat);
  const distance = 58 + Math.sin(frame / 8) * 3;
  Object.entries(DIRECTION_VECTORS).forEach(([direction, vector]) =>
    drawChevron(context, { x: x + vector.x * distance, y: y + vector.y * distance, direction }),
  );
};

const drawPlayer = (view, state, cat) => {
  const { x, y } = getCatPosition(cat);
  const { frame } = state;
  const isStunned = cat.stunFrames > 0;
  const appearance = {
    color: PLAYER_COLORS[cat.port],
    squash: cat.dashFrames > 0 ? 0.14 : 0,
    lookVector: DIRECTION_VECTORS[cat.direction],
    expression: isStunned ? 'dizzy' : getIdleExpression(frame + cat.port * 47),
  };
  view.drawSprite(CAT_SPRITE, appearance, {
    x: x + (isStunned ? Math.sin(frame / 4) * 4 : 0),
    y: y - (cat.direction ? Math.abs(Math.sin(frame / 4)) * 3 : 0),
  });
  if (isStunned) fillStar(view.context, x + Math.cos(frame / 6) * 20, y - 24, 7, COLORS.cream);
  if (state.joinedPorts.includes(cat.port)) {
    const charge = 1 - cat.cooldownFrames / DASH_COOLDOWN_FRAMES;
    drawPlayerBadge(view, { x, y: y - 33, port: cat.port, charge });
    const isWaiting = !cat.direction && getStepDistance(cat, BASKETS[cat.port]) === 0;
    if (isWaiting && !isStunned) drawDirectionHint(view.context, cat, frame);
  }
};

/** Draws the patches and everything on them, over a background from drawBoardBackground. */
export const drawQuilt = (view, state) => {
  const { context, drawSprite, drawTiles } = view;
  const { frame, owners } = state;
  drawTiles(owners, (drawTile, index) =>
    drawTile(TILE_SPRITE, { port: owners[index] }, getScreenPosition(CELLS[index])),
  );
  BASKETS.forEach((basket, port) => drawSprite(BASKET_SPRITE, { port }, getScreenPosition(basket)));
  drawRipple(context, state);
  state.cats.forEach((cat) => drawThread(context, cat));
  state.buttons.forEach((button) => {
    const { x, y } = getScreenPosition(button);
    const scale = easeOutBack((frame - button.startFrame) / 20);
    drawSprite(BUTTON_SPRITE, {}, { x, y: y + Math.sin(frame / 10) * 2, scale });
  });
  state.vacuums.forEach((vacuum) =>
    drawSprite(VACUUM_SPRITE, { brushTurn: (frame % 10) / 20 }, getScreenPosition(vacuum)),
  );
  state.cats.forEach((cat) => drawPlayer(view, state, cat));
};
