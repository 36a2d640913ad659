import { SCENE_HEIGHT, SCENE_WIDTH, SUBJECT_X } from './scenery';
import {
  AMBER,
  CORAL,
  CREAM,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRectangle,
  drawTransformed,
  drawTranslucent,
  mapRange,
} from './svg';

// Food keeps its own colours; the palette colours the table and the napkin.
const TOMATO_COLOR = '#D9532F';
const PUMPKIN_COLOR = '#F08A3C';
const PASTRY_COLOR = '#E5A552';
const BERRY_COLOR = '#8E2A48';
const HERB_COLOR = '#3F7D4E';
const LETTUCE_COLOR = '#8DBF6A';
const PORCELAIN_SHADE_COLOR = '#F0DFC8';

const NOODLE_PATH = 'M-70 35C-85-75 70-85 75 10';

/** Draws a table from above with `dish`, whose origin is the centre of the plate. */
const drawTable = (tones, napkinAngle, ...dish) => [
  drawRectangle(0, 0, SCENE_WIDTH * 2, SCENE_HEIGHT, tones.midground),
  drawTransformed(
    `translate(${SUBJECT_X} ${SCENE_HEIGHT / 2})`,
    drawTransformed(
      `rotate(${napkinAngle})`,
      drawRectangle(-760, -60, 640, 620, tones.background, 20),
      drawLine('M-750-10H-130M-750 20H-130', tones.glow, 10),
    ),
    drawTranslucent(0.45, drawCircle(20, 24, 365, tones.foreground)),
    drawRectangle(495, -90, 24, 340, tones.highlight, 12),
    drawEllipse(507, -150, 50, 76, tones.highlight),
    drawCircle(0, 0, 365, CREAM),
    drawCircle(0, 0, 305, PORCELAIN_SHADE_COLOR),
    dish,
  ),
];

/** Spreads `count` copies of `shape` over a disc of `radius`, at the golden angle. */
const scatterShape = (count, radius, startAngle, shape) =>
  mapRange(count, (index) => {
    const distance = radius * Math.sqrt((index + 0.6) / count);
    return drawTransformed(
      `rotate(${startAngle + index * 137.5}) translate(${distance}) rotate(${index * 67})`,
      shape,
    );
  });

const drawLeaf = (scale, fill) =>
  drawTransformed(`scale(${scale})`, drawPath('M-20 0Q0-20 20 0Q0 20-20 0Z', fill));

const drawSoup = (tones) =>
  drawTable(
    tones,
    14,
    drawCircle(0, 0, 285, PUMPKIN_COLOR),
    drawLine(
      'M0 0A30 30 0 0 1 60 0A65 65 0 0 1-70 0A100 100 0 0 1 130 0A140 140 0 0 1-110 98',
      CREAM,
      17,
    ),
    scatterShape(6, 240, 80, drawRectangle(-20, -20, 40, 40, '#FFD9A0', 9)),
    scatterShape(11, 245, 10, drawLeaf(1.1, HERB_COLOR)),
  );

const drawPasta = (tones) =>
  drawTable(
    tones,
    -20,
    drawCircle(0, 0, 215, PASTRY_COLOR),
    scatterShape(46, 190, 0, [
      drawLine(NOODLE_PATH, PASTRY_COLOR, 24),
      drawLine(NOODLE_PATH, '#FFD98A', 15),
    ]),
    scatterShape(7, 85, 0, drawCircle(0, 0, 62, TOMATO_COLOR)),
    scatterShape(9, 110, 40, drawRectangle(-9, -4, 18, 8, CREAM, 4)),
    scatterShape(3, 48, 0, drawLeaf(2.4, HERB_COLOR)),
  );

const drawSalad = (tones) =>
  drawTable(
    tones,
    30,
    drawCircle(0, 0, 235, HERB_COLOR),
    scatterShape(15, 230, 0, drawLeaf(4.4, '#5E9E58')),
    scatterShape(11, 220, 70, drawLeaf(3.8, LETTUCE_COLOR)),
    scatterShape(5, 215, 200, [drawCircle(0, 0, 44, HERB_COLOR), drawCircle(0, 0, 36, '#E9F0B0')]),
    scatterShape(6, 215, 20, [drawCircle(0, 0, 38, TOMATO_COLOR), drawCircle(0, 0, 22, CORAL)]),
    scatterShape(7, 200, 115, drawRectangle(-17, -17, 34, 34, CREAM, 7)),
  );

const drawStew = (tones) =>
  drawTable(
    tones,
    -8,
    drawCircle(0, 0, 285, TOMATO_COLOR),
    drawTransformed(
      'translate(105 45)',
      scatterShape(8, 145, 0, drawRectangle(-28, -24, 56, 48, AMBER, 16)),
      scatterShape(9, 150, 70, drawCircle(0, 0, 12, LETTUCE_COLOR)),
    ),
    drawTransformed(
      'translate(-115 -60)',
      scatterShape(16, 112, 0, drawCircle(0, 0, 54, '#FFFCF4')),
      scatterShape(20, 135, 30, drawEllipse(0, 0, 13, 5, PORCELAIN_SHADE_COLOR)),
    ),
    scatterShape(5, 75, 0, drawLeaf(1.7, HERB_COLOR)),
  );

const drawPie = (tones) =>
  drawTable(
    tones,
    22,
    drawCircle(0, 0, 270, BERRY_COLOR),
    [25, 115].map((angle) =>
      drawTransformed(
        `rotate(${angle})`,
        [-165, -55, 55, 165].map((y) => {
          const halfLength = Math.sqrt(265 ** 2 - y ** 2);
          return drawRectangle(
            -halfLength,
            y - 22,
            halfLength * 2,
            44,
            angle === 25 ? PASTRY_COLOR : '#F6C478',
          );
        }),
      ),
    ),
    mapRange(26, (index) =>
      drawTransformed(`rotate(${(index * 360) / 26})`, drawCircle(272, 0, 40, PASTRY_COLOR)),
    ),
  );

export const RECIPE_SCENES = {
  soup: drawSoup,
  pasta: drawPasta,
  salad: drawSalad,
  stew: drawStew,
  pie: drawPie,
};
