import { DIRECTION_VECTORS } from '../engine/constants';
import { FULL_TURN } from '../engine/math';
import { COLORS, PLAYER_COLORS } from '../graphics/colors';
import { drawEyes } from '../graphics/drawEyes';
import {
  drawTransformed,
  fillCircle,
  fillEllipse,
  fillPolygon,
  fillRectangle,
  fillRoundedRectangle,
  strokeArc,
  strokeLine,
} from '../graphics/shapes';
import { NO_OWNER } from './board';

export const PATCH_SIZE = 28;
export const FABRIC_COLOR = '#241C4C';
const PATCH_COLORS = ['#B04A40', '#B97F2C', '#3B8C88', '#7760B4'];

// A different motif for each port tells the patches apart without colour vision.
const MOTIF_RENDERERS = [
  (context, x, y, color) => fillPolygon(context, [x, y - 7, x + 7, y, x, y + 7, x - 7, y], color),
  (context, x, y, color) => fillCircle(context, x, y, 5, color),
  (context, x, y, color) => {
    fillRectangle(context, x - 7, y - 2, 14, 4, color);
    fillRectangle(context, x - 2, y - 7, 4, 14, color);
  },
  (context, x, y, color) => fillPolygon(context, [x, y - 6, x + 7, y + 6, x - 7, y + 6], color),
];

const drawPatch = (context, { x, y, port }) => {
  const size = PATCH_SIZE - 2;
  fillRoundedRectangle(context, x - size / 2, y - size / 2, size, size, 4, PATCH_COLORS[port]);
  MOTIF_RENDERERS[port](context, x, y, `${PLAYER_COLORS[port]}AA`);
};

/** Draws a cat about 40 pixels wide at `scale` 1, looking along the vector `lookVector`. */
export const drawCat = (
  context,
  { color, expression, frame, lookVector = { x: 0, y: 0 }, ...transform },
) =>
  drawTransformed(context, transform, () => {
    fillEllipse(context, 0, 13, 18, 6, COLORS.shadow);
    [-1, 1].forEach((side) => {
      fillPolygon(context, [side * 19, -2, side * 18, -24, side * 2, -14], COLORS.night);
    });
    fillEllipse(context, 0, 0, 20.5, 16.5, COLORS.night);
    [-1, 1].forEach((side) => {
      fillPolygon(context, [side * 17.5, -2, side * 16.7, -21.3, side * 2, -12], color);
      fillPolygon(context, [side * 15, -8, side * 14.7, -17.5, side * 8, -12.5], COLORS.blush);
    });
    fillEllipse(context, 0, 0, 19, 15, color);
    context.translate(lookVector.x * 3.5, lookVector.y * 2.5);
    [-4, 0, 4].forEach((x) => fillRectangle(context, x - 0.8, -12, 1.6, 4.5, COLORS.shadow));
    fillEllipse(context, 0, 6, 8, 5.5, COLORS.cream);
    fillPolygon(context, [-2.4, 2.6, 2.4, 2.6, 0, 5.6], COLORS.night);
    [-1, 1].forEach((side) => {
      strokeArc(context, {
        x: side * 2,
        y: 6,
        radius: 2,
        start: 0.27,
        end: 0.73,
        width: 0.9,
        color: COLORS.night,
      });
      strokeLine(context, [side * 21, 3, side * 12, 5.5, side * 20, 9], 0.9, COLORS.cream);
    });
    drawEyes(context, { y: -1.5, spacing: 8.5, expression, frame });
  });

export const drawChevron = (context, { direction, ...transform }) => {
  const { x, y } = DIRECTION_VECTORS[direction];
  drawTransformed(context, { ...transform, rotation: Math.atan2(y, x) }, () =>
    strokeLine(context, [-4, -8, 4, 0, -4, 8], 4.5, COLORS.cream),
  );
};

export const CAT_SPRITE = { draw: drawCat, width: 51, height: 51 };

// Opaque to its edges, so that it replaces the tile under it completely.
export const TILE_SPRITE = {
  width: PATCH_SIZE,
  height: PATCH_SIZE,
  draw: (context, { port }) => {
    fillRectangle(context, -PATCH_SIZE, -PATCH_SIZE, PATCH_SIZE * 2, PATCH_SIZE * 2, FABRIC_COLOR);
    if (port === NO_OWNER) fillRoundedRectangle(context, -13, -13, 26, 26, 4, '#2B2258');
    else drawPatch(context, { x: 0, y: 0, port });
  },
};

export const BASKET_SPRITE = {
  width: 63,
  height: 63,
  draw: (context, { port }) => {
    fillCircle(context, 0, 0, 31, '#A88F6A');
    context.setLineDash([4, 6]);
    strokeArc(context, { x: 0, y: 0, radius: 27, width: 3, color: '#E8DCC4' });
    fillCircle(context, 0, 0, 23, PATCH_COLORS[port]);
  },
};

export const BUTTON_SPRITE = {
  width: 33,
  height: 33,
  draw: (context) => {
    fillCircle(context, 0, 2, 14, COLORS.shadow);
    fillCircle(context, 0, 0, 13, COLORS.cream);
    strokeArc(context, { x: 0, y: 0, radius: 9.5, width: 1.5, color: COLORS.amber });
    [-3, 3].forEach((x) => [-3, 3].forEach((y) => fillCircle(context, x, y, 1.7, COLORS.navy)));
  },
};

export const VACUUM_SPRITE = {
  width: 57,
  height: 57,
  draw: (context, { brushTurn }) => {
    const brushX = Math.cos(brushTurn * FULL_TURN) * 26;
    const brushY = Math.sin(brushTurn * FULL_TURN) * 26;
    strokeLine(context, [-brushX, -brushY, brushX, brushY], 3, COLORS.cream);
    fillCircle(context, 0, 0, 21, COLORS.night);
    fillCircle(context, 0, 0, 19, COLORS.grey);
    fillRoundedRectangle(context, -13, -8, 26, 14, 7, COLORS.night);
    [-1, 1].forEach((side) => strokeLine(context, [side * 8, -3, side * 3, 0], 3, COLORS.coral));
  },
};

/** Draws the cats and quilt of the title screen and the box art, about 280 pixels wide. */
export const drawKeyArt = (context, { frame, ...transform }) =>
  drawTransformed(context, transform, () => {
    drawTransformed(context, { y: 78, rotation: -0.06, scale: 1.2 }, () => {
      fillRoundedRectangle(context, -118, -34, 236, 68, 10, COLORS.cream);
      [...'0002211100322311'].forEach((port, index) =>
        drawPatch(context, {
          x: ((index % 8) - 3.5) * PATCH_SIZE,
          y: (Math.floor(index / 8) - 0.5) * PATCH_SIZE,
          port: Number(port),
        }),
      );
    });
    [
      { port: 3, x: 42, y: -62, scale: 2, rotation: 0.2, expression: 'happy' },
      { port: 2, x: -88, y: 16, scale: 2.1, rotation: -0.2, lookVector: { x: 1, y: 0 } },
      { port: 1, x: 92, y: 6, scale: 2.1, rotation: 0.15, lookVector: { x: -1, y: 0 } },
      { port: 0, x: 0, y: 2, scale: 3, rotation: -0.05 },
    ].forEach(({ port, ...cat }) =>
      drawCat(context, {
        ...cat,
        color: PLAYER_COLORS[port],
        frame: frame + port * 47,
        squash: Math.sin(frame / 16 + port * 2) * 0.03,
      }),
    );
  });
