import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../engine/constants';
import { getRandom } from '../engine/random';
import { COLORS } from './colors';
import { drawTransformed, fillCircle, fillPolygon, fillRectangle } from './shapes';

const drawHill = (context, { width, height, top, phase, color }) => {
  const outline = Array.from({ length: 49 }, (_, index) => {
    const x = (index * width) / 48;
    return [x, top + Math.sin(x / 130 + phase) * 18 + Math.sin(x / 57 + phase * 3) * 5];
  });
  fillPolygon(context, [...outline.flat(), width, height, 0, height], color);
};

/** Draws the night sky and hills behind title screens, results and box art. */
export const drawLandscape = (
  context,
  { palette, width = SCREEN_WIDTH, height = SCREEN_HEIGHT, moon },
) => {
  const [highlight, background, midground, foreground] = palette;
  const horizon = height * 0.72;
  const sky = context.createLinearGradient(0, 0, 0, horizon * 1.1);
  sky.addColorStop(0, foreground);
  sky.addColorStop(0.65, midground);
  sky.addColorStop(1, background);
  fillRectangle(context, 0, 0, width, height, sky);

  const source = { randomState: 7 };
  for (let index = 0; index < 50; index += 1) {
    const position = { x: getRandom(source) * width, y: getRandom(source) * horizon * 0.8 };
    drawTransformed(context, { ...position, opacity: 0.15 + getRandom(source) * 0.4 }, () =>
      fillCircle(context, 0, 0, 1.3, COLORS.cream),
    );
  }
  if (moon) {
    [1.75, 1.35, 1].forEach((scale) =>
      drawTransformed(context, { ...moon, scale, opacity: scale === 1 ? 1 : 0.1 }, () =>
        fillCircle(context, 0, 0, moon.radius, highlight),
      ),
    );
  }
  drawHill(context, { width, height, top: horizon - 34, phase: 1, color: `${midground}88` });
  drawHill(context, { width, height, top: horizon - 6, phase: 3.4, color: midground });
  drawHill(context, { width, height, top: horizon + 26, phase: 5.5, color: foreground });
};
