import { COLORS } from './colors';
import { fillCircle, strokeArc } from './shapes';
import { drawText } from './text';

const CHARGE_STEP_COUNT = 12;

const BADGE_SPRITE = {
  width: 27,
  height: 27,
  draw: (context, { port, end }) => {
    const isReady = end === 1;
    fillCircle(context, 0, 0, 12, isReady ? COLORS.cream : COLORS.night);
    strokeArc(context, { x: 0, y: 0, radius: 11, end, width: 3, color: COLORS.cream });
    drawText(context, String(port + 1), {
      x: 0,
      y: 1,
      size: 16,
      color: isReady ? COLORS.night : COLORS.cream,
    });
  },
};

/** Draws a player's number in a ring, which closes as `charge` of the action reaches 1. */
export const drawPlayerBadge = ({ drawSprite }, { x, y, port, charge }) =>
  drawSprite(
    BADGE_SPRITE,
    { port, end: Math.floor(charge * CHARGE_STEP_COUNT) / CHARGE_STEP_COUNT },
    { x, y },
  );
