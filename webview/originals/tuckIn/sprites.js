import { DIRECTION_VECTORS } from '../engine/constants';
import { COLORS, PLAYER_COLORS } from '../graphics/colors';
import { drawEyes } from '../graphics/drawEyes';
import {
  drawTransformed,
  fillCircle,
  fillEllipse,
  fillPolygon,
  fillRoundedRectangle,
  fillStar,
  strokeLine,
} from '../graphics/shapes';
import { drawText } from '../graphics/text';

// A star of `pointCount` points on the cap and the bed pairs them without relying on colour.
const STYLES_BY_KIND = {
  a: { color: PLAYER_COLORS[0], pointCount: 5, innerRatio: 0.5 },
  b: { color: '#5C9BE6', pointCount: 8, innerRatio: 1 },
  c: { color: PLAYER_COLORS[1], pointCount: 2, innerRatio: 0.75 },
};
const SNORE_FRAMES = 110;
const FUR_COLOR = '#FFD9A0';

const drawSymbol = (context, kind, x, y, radius) => {
  const { pointCount, innerRatio } = STYLES_BY_KIND[kind];
  fillStar(context, x, y, radius, COLORS.cream, pointCount, innerRatio);
};

const drawSpines = (context) => {
  fillStar(context, 0, 0, 27, '#4A2A26', 16, 0.78);
  fillStar(context, 0, 0, 21, '#7A4A36', 12, 0.75);
};

/** The sprites of this file fit a cell of 64 pixels at `scale` 1. */
const drawHedgehog = (context, { kind, expression, frame, ...transform }) =>
  drawTransformed(context, transform, () => {
    const { color } = STYLES_BY_KIND[kind];
    drawSpines(context);
    [-1, 1].forEach((side) => {
      fillCircle(context, side * 15, -3, 4.5, FUR_COLOR);
      fillEllipse(context, side * 9, 22, 5, 3.5, FUR_COLOR);
    });
    fillEllipse(context, 0, 7, 17, 14, FUR_COLOR);
    [-1, 1].forEach((side) => fillCircle(context, side * 11.5, 11, 3, '#F5A08C'));
    fillEllipse(context, 0, 11.5, 3.2, 2.5, COLORS.night);
    drawEyes(context, { y: 5.5, spacing: 7, expression, frame });
    fillPolygon(context, [-15, -7, -9, -24, 4, -31, 22, -25, 12, -20, 15, -7], color);
    fillRoundedRectangle(context, -17, -9, 34, 7, 3.5, COLORS.cream);
    fillCircle(context, 23, -24, 4.5, COLORS.cream);
    drawSymbol(context, kind, 0, -18, 5.5);
  });

const drawCurledHedgehog = (context, { kind, ...transform }) =>
  drawTransformed(context, transform, () => {
    drawSpines(context);
    fillCircle(context, 0, 0, 12, STYLES_BY_KIND[kind].color);
    drawSymbol(context, kind, 0, 0, 7);
  });

const drawBlanket = (context, kind, top) => {
  fillRoundedRectangle(context, -26, top, 52, 29 - top, 7, STYLES_BY_KIND[kind].color);
  fillRoundedRectangle(context, -26, top - 2, 52, 6, 3, COLORS.cream);
};

export const drawBed = (context, { kind, ...transform }) =>
  drawTransformed(context, transform, () => {
    fillRoundedRectangle(context, -28, -29, 56, 58, 10, '#A88F6A');
    fillRoundedRectangle(context, -24, -24, 48, 50, 6, '#E8DCC4');
    fillRoundedRectangle(context, -16, -21, 32, 13, 6, '#FFFFFF');
    drawBlanket(context, kind, -3);
    drawSymbol(context, kind, 0, 15, 9);
  });

export const drawSleeper = (context, { kind, frame = 0, ...transform }) =>
  drawTransformed(context, transform, () => {
    drawHedgehog(context, {
      kind,
      expression: 'asleep',
      y: -5,
      scale: 0.92,
      squash: Math.sin(frame / 25) * 0.03,
    });
    drawBlanket(context, kind, 13);
  });

/** Draws the letter that floats up from a sleeping hedgehog. */
export const drawSnore = (context, { frame, ...transform }) =>
  drawTransformed(context, transform, () => {
    const progress = (frame % SNORE_FRAMES) / SNORE_FRAMES;
    context.globalAlpha *= Math.sin(progress * Math.PI);
    drawText(context, 'z', { x: -20 - progress * 8, y: -22 - progress * 18, size: 18 });
  });

const drawPumpkin = (context, transform) =>
  drawTransformed(context, transform, () => {
    strokeLine(context, [0, -14, 1, -22, 6, -24], 5, '#E9F0B0');
    [-1, 1].forEach((side) => fillEllipse(context, side * 11, 3, 15, 19, '#D9692C'));
    fillEllipse(context, 0, 3, 12, 21, '#F08A3C');
  });

export const HEDGEHOG_SPRITE = { draw: drawHedgehog, width: 58, height: 64 };
export const CURLED_SPRITE = { draw: drawCurledHedgehog, width: 56, height: 56 };
export const SLEEPER_SPRITE = { draw: drawSleeper, width: 56, height: 70 };
export const PUMPKIN_SPRITE = { draw: drawPumpkin, width: 54, height: 54 };

export const drawHedge = (context, transform) =>
  drawTransformed(context, transform, () => {
    fillRoundedRectangle(context, -30, -22, 60, 54, 16, '#0C2423');
    [
      [-13, 8],
      [13, 8],
      [-13, -13],
      [13, -13],
    ].forEach(([x, y]) => fillCircle(context, x, y, 17, '#17443D'));
    [
      [-12, -14],
      [10, -9],
      [-4, 6],
    ].forEach(([x, y]) => fillCircle(context, x, y, 11, '#20574B'));
    [
      [-15, -12],
      [13, -15],
      [6, 9],
    ].forEach(([x, y]) => fillCircle(context, x, y, 2.6, COLORS.blush));
  });

export const drawMud = (context, transform) =>
  drawTransformed(context, transform, () => {
    fillEllipse(context, -3, 5, 27, 20, '#5A3A2C');
    fillEllipse(context, 8, -9, 20, 16, '#5A3A2C');
    strokeLine(context, [-15, 8, -4, 8], 3, '#8A6248');
    strokeLine(context, [3, -8, 15, -8], 3, '#8A6248');
  });

export const drawArrow = (context, { direction, color, ...transform }) => {
  const { x, y } = DIRECTION_VECTORS[direction];
  drawTransformed(context, { ...transform, rotation: Math.atan2(y, x) }, () => {
    fillCircle(context, 0, 0, 26, color);
    strokeLine(context, [-13, 0, 13, 0, 2, -11, 13, 0, 2, 11], 6, COLORS.navy);
  });
};

/** Draws the hedgehogs of the title screen and the box art, about 280 pixels wide. */
export const drawKeyArt = (context, { frame, ...transform }) =>
  drawTransformed(context, transform, () => {
    fillEllipse(context, 0, 92, 146, 24, COLORS.shadow);
    drawBed(context, { kind: 'a', y: 14, scale: 2.5 });
    drawSleeper(context, { kind: 'a', y: 14, scale: 2.5, frame: frame + 30 });
    drawHedgehog(context, { kind: 'b', x: -100, y: 62, scale: 1.7, rotation: -0.1, frame });
    drawHedgehog(context, {
      kind: 'c',
      x: 100,
      y: 66 - Math.abs(Math.sin(frame / 18)) * 6,
      scale: 1.5,
      rotation: 0.12,
      expression: 'happy',
    });
  });
