import {
  CREAM,
  drawCircle,
  drawDocument,
  drawEllipse,
  drawLine,
  drawPath,
  drawRectangle,
  drawRing,
  drawTransformed,
  drawTranslucent,
  mapRange,
} from '../../../scripts/artwork/svg';
import { TILE_PALETTES } from '../../../styles/tilePalettes';
import { selectByHash } from '../../../utils/selectByHash';
import { DISHES_BY_IMAGE_NAME } from './inventedMeals';

const SIZE = 700;

const drawCube = (fill, size) => drawRectangle(-size / 2, -size / 2, size, size, fill, size / 4);
const drawLeaf = (fill, size) =>
  drawPath(`M${-size} 0Q0 ${-size} ${size} 0Q0 ${size} ${-size} 0Z`, fill);

// Each topping is [count, shape].
const TOPPINGS = {
  almond: [12, drawEllipse(0, 0, 20, 10, '#FBE7C2')],
  apple: [13, drawPath('M-46 0Q0-58 46 0Q0-16-46 0Z', '#FFE9B0')],
  bean: [34, drawEllipse(0, 0, 17, 11, '#F6E3C5')],
  berry: [13, [drawCircle(0, 0, 17, '#7B2450'), drawCircle(-5, -5, 4, '#C76B8E')]],
  broccoli: [8, [-16, 0, 16].map((x) => drawCircle(x, Math.abs(x) - 8, 20, '#3F7D4E'))],
  carrot: [9, [drawCircle(0, 0, 21, '#F08A3C'), drawCircle(0, 0, 9, '#F7B067')]],
  cheese: [9, drawCube(CREAM, 34)],
  chicken: [
    5,
    [drawEllipse(0, 0, 62, 44, '#C9772F'), drawLine('M-30-12H28M-30 12H28', '#8F4A1E', 6)],
  ],
  chilli: [9, drawRing(0, 0, 9, '#C92F2A', 6)],
  egg: [4, [drawEllipse(0, 0, 56, 48, '#FFFDF7'), drawCircle(3, 2, 22, '#F4B13E')]],
  herb: [17, drawLeaf('#3F7D4E', 14)],
  leaf: [22, drawLeaf('#6FAE5B', 48)],
  lemon: [4, [drawCircle(0, 0, 32, '#F4CF3E'), drawCircle(0, 0, 25, '#FCF0B0')]],
  meat: [10, [drawCircle(0, 0, 33, '#6E3524'), drawCircle(-9, -9, 9, '#8C4B33')]],
  mushroom: [9, [drawCube('#EAD5B5', 22), drawPath('M-30-4A30 28 0 0 1 30-4Z', '#8A6240')]],
  noodle: [42, drawLine('M-36 10C-30-40 36-40 36 14', '#F7D27C', 11)],
  pea: [24, drawCircle(0, 0, 9, '#7DBB4F')],
  prawn: [7, drawLine('M-22 16A26 26 0 1 1 22 16', '#F4876B', 21)],
  rice: [150, drawEllipse(0, 0, 12, 5, '#FFF8E6')],
  salmon: [
    3,
    [
      drawRectangle(-66, -32, 132, 64, '#F2825F', 18),
      drawLine('M-30-22-42 22M6-22-6 22M42-22 30 22', '#FFC9AE', 5),
    ],
  ],
  tomato: [8, [drawCircle(0, 0, 24, '#D9432F'), drawCircle(0, 0, 14, '#F07A5A')]],
};

/** Spreads a topping over the plate at the golden angle. */
const scatterTopping = (name, layerIndex) => {
  const [count, shape] = TOPPINGS[name];
  return mapRange(count, (index) => {
    const distance = (count > 7 ? 185 : 160) * Math.sqrt((index + 0.7) / count);
    const angle = layerIndex * 55 + index * 137.5;
    return drawTransformed(`rotate(${angle}) translate(${distance}) rotate(${index * 67})`, shape);
  });
};

/** Resolves to a JPEG of the invented dish `name`. Any other name gets one of those dishes. */
export const drawDish = (name) => {
  const [baseColor, ...toppings] =
    DISHES_BY_IMAGE_NAME.get(name) ??
    selectByHash([...DISHES_BY_IMAGE_NAME.values()], name, 'dish');
  const palette = selectByHash(TILE_PALETTES, name, 'table');
  const markup = drawDocument(
    SIZE,
    SIZE,
    drawRectangle(0, 0, SIZE, SIZE, palette.midground),
    drawTransformed(
      `translate(${SIZE / 2} ${SIZE / 2})`,
      drawTransformed('rotate(18)', drawRectangle(-520, -20, 420, 460, palette.background, 16)),
      drawTranslucent(0.45, drawCircle(14, 18, 275, palette.foreground)),
      drawCircle(0, 0, 275, CREAM),
      drawCircle(0, 0, 228, baseColor),
      toppings.map(scatterTopping),
    ),
  );
  // Most tests request no image, so the native library loads on first use.
  const { rasterize } = require('../../../scripts/artwork/rasterize');
  return rasterize(markup).jpeg().toBuffer();
};
