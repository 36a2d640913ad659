import { COLORS } from './colors';
import { fillCircle, strokeArc, strokeLine } from './shapes';

const BLINK_PERIOD_FRAMES = 200;
const BLINK_FRAMES = 7;

export const getIdleExpression = (frame) =>
  frame % BLINK_PERIOD_FRAMES < BLINK_FRAMES ? 'asleep' : 'awake';

/** Draws two eyes about `x`, `y`. `expression` is 'awake', 'happy', 'asleep' or 'dizzy'. */
export const drawEyes = (
  context,
  { x = 0, y = 0, spacing, frame = BLINK_FRAMES, expression = getIdleExpression(frame) },
) => {
  const color = COLORS.night;
  [x - spacing, x + spacing].forEach((eyeX) => {
    const arc = { x: eyeX, radius: 2.7, width: 1.6, color };
    if (expression === 'dizzy') {
      strokeLine(context, [eyeX - 2, y - 2, eyeX + 2, y + 2], 1.6, color);
      strokeLine(context, [eyeX + 2, y - 2, eyeX - 2, y + 2], 1.6, color);
    } else if (expression === 'happy') {
      strokeArc(context, { ...arc, y: y + 1, start: -0.22, end: 0.22 });
    } else if (expression === 'asleep') {
      strokeArc(context, { ...arc, y: y - 1, start: 0.28, end: 0.72 });
    } else {
      fillCircle(context, eyeX, y, 2.7, color);
      fillCircle(context, eyeX + 0.9, y - 0.9, 0.9, COLORS.cream);
    }
  });
};
