import { COLORS } from './colors';
import { drawText } from './text';

const DIGIT_WIDTH_RATIO = 0.62;
const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };
const FONT_SIZE = 30;

const CHARACTER_SPRITE = {
  width: 24,
  height: 30,
  draw: (context, { character, color, scale }) =>
    drawText(context, character, { x: 0, y: 0, size: FONT_SIZE * scale, color, hasShadow: true }),
};

/** Draws a score or timer from cached characters of equal width, so it is quick and does not jitter. */
export const drawNumber = (
  { drawSprite },
  value,
  { x, y, size = FONT_SIZE, color = COLORS.cream, align = 'center' },
) => {
  const characters = [...String(value)];
  const width = size * DIGIT_WIDTH_RATIO;
  const left = x - characters.length * width * ALIGNMENT_RATIOS[align];
  characters.forEach((character, index) =>
    drawSprite(
      CHARACTER_SPRITE,
      { character, color, scale: size / FONT_SIZE },
      { x: left + (index + 0.5) * width, y },
    ),
  );
};
