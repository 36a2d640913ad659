import { DIRECTION_VECTORS, SCREEN_HEIGHT, SCREEN_WIDTH } from '../engine/constants';
import { easeOutBack } from '../engine/math';
import { COLORS, PALETTES, PLAYER_COLORS } from '../graphics/colors';
import { drawPlayerBadge } from '../graphics/screens';
import {
  drawTransformed,
  fillCircle,
  fillRectangle,
  fillRoundedRectangle,
  fillStar,
  strokeArc,
  strokeLine,
} from '../graphics/shapes';
import { BASKETS, CELLS, COLUMN_COUNT, NO_OWNER, ROW_COUNT } from './board';
import { DASH_COOLDOWN_FRAMES, FRAMES_PER_CELL } from './cats';
import { drawButtonToken, drawCat, drawPatch, drawVacuum, PATCH_SIZE } from './sprites';

const LEFT = 60;
const TOP = 88;
const RIPPLE_FRAMES = 12;

export const getScreenPosition = ({ x, y }) => ({
  x: LEFT + (x + 0.5) * PATCH_SIZE,
  y: TOP + (y + 0.5) * PATCH_SIZE,
});

const drawFabric = (context) => {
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
  CELLS.forEach(({ x, y }) => {
    const color = (x + y) % 2 === 0 ? '#261E50' : '#2B2258';
    fillRectangle(
      context,
      LEFT + x * PATCH_SIZE,
      TOP + y * PATCH_SIZE,
      PATCH_SIZE,
      PATCH_SIZE,
      color,
    );
  });
};

const drawRipple = (context, state) =>
  state.claimFrames.forEach((claimFrame, index) => {
    const progress = (state.frame - claimFrame) / RIPPLE_FRAMES;
    if (progress < 0 || progress >= 1) return;
    drawTransformed(context, { ...getScreenPosition(CELLS[index]), opacity: 1 - progress }, () =>
      fillRectangle(context, -13, -13, 26, 26, COLORS.cream),
    );
  });

const getCatPosition = ({ x, y, direction, stepProgress }) => {
  const vector = DIRECTION_VECTORS[direction] ?? { x: 0, y: 0 };
  const progress = stepProgress / FRAMES_PER_CELL;
  return getScreenPosition({ x: x + vector.x * progress, y: y + vector.y * progress });
};

const drawThread = (context, cat) => {
  if (cat.thread.length === 0) return;
  const points = [
    ...cat.thread.map((index) => getScreenPosition(CELLS[index])),
    getCatPosition(cat),
  ];
  const coordinates = points.flatMap(({ x, y }) => [x, y]);
  strokeLine(context, coordinates, 11, COLORS.night);
  strokeLine(context, coordinates, 7, PLAYER_COLORS[cat.port]);
  points.forEach(({ x, y }) => fillRectangle(context, x - 2, y - 2, 4, 4, COLORS.cream));
};

const drawPlayer = (context, state, cat) => {
  const { x, y } = getCatPosition(cat);
  const { frame } = state;
  const isStunned = cat.stunFrames > 0;
  drawCat(context, {
    x,
    y: y - (cat.direction ? Math.abs(Math.sin(frame / 4)) * 3 : 0),
    color: PLAYER_COLORS[cat.port],
    gaze: DIRECTION_VECTORS[cat.direction],
    mood: isStunned ? 'dizzy' : 'awake',
    frame: frame + cat.port * 47,
    rotation: isStunned ? Math.sin(frame / 5) * 0.3 : 0,
    squash: cat.dashFrames > 0 ? 0.14 : 0,
  });
  if (isStunned) fillStar(context, x + Math.cos(frame / 6) * 20, y - 24, 7, COLORS.cream);
  if (state.joinedPorts.includes(cat.port)) {
    const charge = 1 - cat.cooldownFrames / DASH_COOLDOWN_FRAMES;
    drawPlayerBadge(context, { x, y: y - 33, port: cat.port, charge });
  }
};

// A patch is drawn into the cached background, which only changes when a loop is sewn.
const drawPatches = (context, owners) => {
  owners.forEach((port, index) => {
    if (port !== NO_OWNER) drawPatch(context, { ...getScreenPosition(CELLS[index]), port });
  });
  BASKETS.map(getScreenPosition).forEach(({ x, y }, port) => {
    fillCircle(context, x, y, 31, '#A88F6A');
    strokeArc(context, { x, y, radius: 27, width: 2, color: '#E8DCC4' });
    fillCircle(context, x, y, 23, PLAYER_COLORS[port]);
    fillCircle(context, x, y, 23, COLORS.shadow);
  });
};

export const drawQuilt = ({ context, drawBackground }, state) => {
  drawBackground(state.owners.join(), (background) => {
    drawFabric(background);
    drawPatches(background, state.owners);
  });
  drawRipple(context, state);
  state.cats.forEach((cat) => drawThread(context, cat));
  state.buttons.forEach((button) => {
    const ageFrames = state.frame - button.startFrame;
    drawButtonToken(context, {
      ...getScreenPosition(button),
      scale: easeOutBack(ageFrames / 20),
      rotation: ageFrames / 30,
    });
  });
  state.vacuums.forEach((vacuum) =>
    drawVacuum(context, { ...getScreenPosition(vacuum), frame: state.frame }),
  );
  state.cats.forEach((cat) => drawPlayer(context, state, cat));
};
