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
  fillStar,
  strokeLine,
} from '../graphics/shapes';
import { drawText } from '../graphics/text';
import { ENEMY_TYPES } from './waves';

const SNOW_COLOR = '#EEF5FF';
const SNOW_SHADE_COLOR = '#A9C2F0';
export const FLAME_PERIOD_FRAMES = 40;
const SIDES = [-1, 1];

/** Draws a fox about 36 pixels wide at `scale` 1. Its tail trails the vector `lookVector`. */
export const drawFox = (
  context,
  { color, expression, frame = 20, lookVector = { x: 0, y: 0 }, ...transform },
) =>
  drawTransformed(context, transform, () => {
    fillEllipse(context, 0, 18, 15, 5, COLORS.shadow);
    const tailSide = lookVector.x > 0 ? -1 : 1;
    drawTransformed(
      context,
      { x: tailSide * 5, y: 14, rotation: tailSide * (1.05 + Math.sin(frame / 8) * 0.15) },
      () => {
        fillEllipse(context, 0, -10, 7, 11, color);
        fillPolygon(
          context,
          [-5.8, -16, 0, -26, 5.8, -16, 2.5, -14, 0, -17, -2.5, -14],
          COLORS.cream,
        );
      },
    );
    fillEllipse(context, 0, 11, 9.5, 8.5, color);
    fillEllipse(context, 0, 12, 5, 6.5, COLORS.cream);
    context.translate(lookVector.x * 2, lookVector.y * 1.5 - 4);
    SIDES.forEach((side) => {
      fillPolygon(context, [side * 15, 0, side * 14, -22, side * 1, -9], color);
      fillPolygon(context, [side * 12, -7, side * 12, -16.5, side * 6, -10], COLORS.navy);
    });
    fillEllipse(context, 0, -1, 15, 11, color);
    fillPolygon(
      context,
      [-19, 2, -8, 0.5, 0, 6, 8, 0.5, 19, 2, 9, 9.5, 0, 11.5, -9, 9.5],
      COLORS.cream,
    );
    fillCircle(context, 0, 6.5, 2.2, COLORS.night);
    drawEyes(context, { y: -2, spacing: 6.5, expression, frame });
  });

const drawFlame = (context, { frame, color, ...transform }) =>
  drawTransformed(context, transform, () => {
    const angle = (frame / FLAME_PERIOD_FRAMES) * FULL_TURN;
    const tipX = Math.sin(angle) * 5;
    const tipY = -58 + Math.sin(angle * 2) * 3;
    context.fillStyle = color;
    context.beginPath();
    context.moveTo(tipX, tipY);
    context.bezierCurveTo(8, -36, 44, -2, 0, 2);
    context.bezierCurveTo(-44, -2, -8, -36, tipX, tipY);
    context.fill();
  });

export const drawLogs = (context) => {
  strokeLine(context, [-27, 10, 27, 20], 11, '#7A2E3B');
  strokeLine(context, [27, 10, -27, 20], 11, '#A8402E');
  fillCircle(context, -27, 20, 4, '#FFD9A0');
};

/** `strength` is from 0 to 1, and sets the size and expression of the flame. */
export const drawCampfire = (context, { frame, strength, ...transform }) =>
  drawTransformed(context, transform, () => {
    drawLogs(context);
    if (strength === 0) return;
    drawTransformed(context, { y: 11, scale: 0.5 + strength * 0.75 }, () => {
      drawFlame(context, { frame, color: COLORS.coral });
      drawFlame(context, { frame: frame + 5, color: COLORS.amber, scale: 0.76 });
      drawFlame(context, { frame: frame + 11, color: '#FFD9A0', scale: 0.48 });
      drawEyes(context, { y: -12, spacing: 6.5, expression: strength > 0.5 ? 'happy' : 'awake' });
    });
  });

export const drawPine = (context, { color, ...transform }) =>
  drawTransformed(context, transform, () =>
    [0, 1, 2].forEach((tier) => {
      const halfWidth = 28 - tier * 7;
      fillPolygon(
        context,
        [-halfWidth, -tier * 18, 0, -tier * 18 - 34, halfWidth, -tier * 18],
        color,
      );
    }),
  );

const drawSnowBody = (context, y, radius, color) => {
  fillCircle(context, 0, y, radius, SNOW_SHADE_COLOR);
  fillCircle(context, -radius * 0.08, y - radius * 0.1, radius * 0.87, color);
};

const drawEnemyEyes = (context, y, spacing) =>
  SIDES.forEach((side) => {
    fillRectangle(context, side * spacing - 1.5, y - 1, 3, 4.5, COLORS.night);
    strokeLine(
      context,
      [side * (spacing + 3), y - 4, side * (spacing - 2), y - 1.5],
      1.6,
      COLORS.night,
    );
  });

const drawSnowball = (context, color) => {
  drawSnowBody(context, 0, 13, color);
  drawEnemyEyes(context, 0, 4.5);
};

const drawSnowman = (context, color) => {
  SIDES.forEach((side) => strokeLine(context, [side * 10, 0, side * 25, -9], 2.5, '#A88F6A'));
  drawSnowBody(context, 5, 15, color);
  drawSnowBody(context, -15, 12, color);
  fillRoundedRectangle(context, -11, -6, 22, 5, 2.5, '#E0526F');
  drawEnemyEyes(context, -17, 4.5);
  fillPolygon(context, [-1, -13.5, 11, -11, -1, -9], '#F08A3C');
};

const ENEMY_RENDERERS = {
  snowball: drawSnowball,
  boulder: (context, color) =>
    drawTransformed(context, { scale: 2 }, () => {
      drawSnowball(context, color);
      strokeLine(context, [-4, 7.5, -1, 6, 1, 7.5, 4, 6], 1.2, COLORS.night);
    }),
  hare: (context, color) => {
    SIDES.forEach((side) => {
      fillEllipse(context, side * 5.5, -17, 4.5, 12, color);
      fillEllipse(context, side * 5.5, -17, 2, 8, COLORS.blush);
    });
    drawSnowball(context, color);
    fillCircle(context, 0, 5.5, 1.8, '#E0526F');
  },
  snowman: (context, color) => {
    drawSnowman(context, color);
    fillPolygon(context, [-10, -23, -7, -36, 7, -36, 10, -23], COLORS.night);
  },
  owl: (context, color, wingY) => {
    SIDES.forEach((side) =>
      fillPolygon(context, [0, -9, side * 29, wingY - 4, side * 8, 9], SNOW_SHADE_COLOR),
    );
    fillPolygon(context, [-12, -18, 0, -8, 12, -18, 11, 0, -11, 0], color);
    drawSnowBody(context, 0, 13, color);
    SIDES.forEach((side) => fillCircle(context, side * 5.5, -1, 5, COLORS.amber));
    drawEnemyEyes(context, -2, 5.5);
    fillPolygon(context, [-2, 3, 2, 3, 0, 8], COLORS.night);
  },
  king: (context, color) =>
    drawTransformed(context, { scale: 2.5 }, () => {
      fillPolygon(context, [-10, -7, 10, -7, 22, 19, -22, 19], '#7B2450');
      drawSnowman(context, color);
      fillPolygon(
        context,
        [-9, -23, -11, -36, -5, -30, 0, -38, 5, -30, 11, -36, 9, -23],
        COLORS.amber,
      );
    }),
};

const drawEnemy = (context, { type, wingY = 0, isFlashing = false, ...transform }) =>
  drawTransformed(context, transform, () => {
    const { radius } = ENEMY_TYPES[type];
    if (type !== 'owl') fillEllipse(context, 0, radius, radius, radius / 3, COLORS.shadow);
    ENEMY_RENDERERS[type](context, isFlashing ? COLORS.amber : SNOW_COLOR, wingY);
  });

export const ENEMY_SPRITES = {
  snowball: { draw: drawEnemy, width: 27, height: 36 },
  hare: { draw: drawEnemy, width: 27, height: 60 },
  snowman: { draw: drawEnemy, width: 54, height: 75 },
  boulder: { draw: drawEnemy, width: 54, height: 72 },
  owl: { draw: drawEnemy, width: 60, height: 39 },
  king: { draw: drawEnemy, width: 135, height: 192 },
};
export const FOX_SPRITE = { draw: drawFox, width: 60, height: 57 };
export const CAMPFIRE_SPRITE = { draw: drawCampfire, width: 69, height: 132 };
export const EMBER_SPRITE = {
  draw: (context, { radius }) => fillStar(context, 0, 0, radius, COLORS.amber, 4),
  width: 24,
  height: 24,
};
export const ICE_SPRITE = {
  draw: (context) => fillStar(context, 0, 0, 11, '#9AF0FF', 6),
  width: 24,
  height: 24,
};
export const SPARK_SPRITE = {
  width: 15,
  height: 15,
  draw: (context) => {
    fillCircle(context, 0, 0, 7, COLORS.coral);
    fillCircle(context, 0, 0, 4.5, '#FFD9A0');
  },
};
export const WARNING_SPRITE = {
  width: 33,
  height: 33,
  draw: (context) => {
    fillCircle(context, 0, 0, 15, COLORS.coral);
    drawText(context, '!', { x: 0, y: 1, color: COLORS.night });
  },
};

/** Draws the foxes and campfire of the title screen and the box art, about 280 pixels wide. */
export const drawKeyArt = (context, { frame, ...transform }) =>
  drawTransformed(context, transform, () => {
    drawPine(context, { x: -128, y: 50, scale: 1.9, color: '#1B2560' });
    drawPine(context, { x: 132, y: 50, scale: 1.6, color: '#1B2560' });
    drawEnemy(context, { type: 'snowman', x: -92, y: -12, scale: 1.7, rotation: -0.15 });
    drawEnemy(context, {
      type: 'owl',
      x: 112,
      y: -66,
      scale: 1.4,
      rotation: 0.2,
      wingY: Math.sin(frame / 8) * 12,
    });
    fillEllipse(context, 0, 82, 148, 38, `${COLORS.coral}44`);
    fillEllipse(context, 0, 80, 100, 24, `${COLORS.amber}44`);
    drawCampfire(context, { y: 42, scale: 1.9, strength: 1, frame });
    SIDES.forEach((side, port) =>
      drawFox(context, {
        x: side * 88,
        y: 58,
        scale: 2.2,
        color: PLAYER_COLORS[port],
        lookVector: { x: -side, y: 0 },
        frame: frame + port * 60,
      }),
    );
  });
