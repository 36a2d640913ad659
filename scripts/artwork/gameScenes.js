import { drawGround, drawHalo, drawLand, drawSky, drawSun } from './scenery';
import {
  CREAM,
  createRandom,
  drawCircle,
  drawLine,
  drawPath,
  drawRectangle,
  drawTransformed,
  mapRange,
} from './svg';

const COIN_BITMAP = ['.###.', '##.##', '##.##', '##.##', '##.##', '.###.'];
const CLOUD_BITMAP = ['...###.....', '..#####.##.', '.##########', '###########'];
const HEART_BITMAP = ['.##.##.', '#######', '#######', '.#####.', '..###..', '...#...'];
const CAT_BITMAP = [
  '.....#...#',
  '.....##.##',
  '#....#####',
  '#....#.#.#',
  '#....#####',
  '.########.',
  '.#######..',
  '.#######..',
  '##.#..#.#.',
];
const ROCKET_BITMAP = [
  '.....#.....',
  '....###....',
  '...#####...',
  '...##.##...',
  '...##.##...',
  '...#####...',
  '..#######..',
  '.#########.',
  '###.###.###',
  '##.......##',
];
const FLAME_BITMAP = ['###', '###', '.#.'];
const SAUCER_BITMAP = ['...###...', '..#####..', '#########', '#.#.#.#.#', '.#######.'];
const MOON_BITMAP = [
  '...####...',
  '.########.',
  '.########.',
  '##########',
  '##########',
  '##########',
  '##########',
  '.########.',
  '.########.',
  '...####...',
];
const CASTLE_BITMAP = [
  '.......##......',
  '.......###.....',
  '.......#.......',
  '.....#.#.#.....',
  '.....#####.....',
  '#.#...###...#.#',
  '###...#.#...###',
  '###...###...###',
  '#.#.#.###.#.#.#',
  '###############',
  '###############',
  '######...######',
  '######...######',
  '######...######',
];

/** Draws `rows` of `#` cells as one path, so that no seam shows between cells. */
const drawSprite = (rows, x, y, cellSize, fill) => {
  const cells = rows.flatMap((row, rowIndex) =>
    [...row].map((cell, columnIndex) =>
      cell === '#' ? `M${columnIndex} ${rowIndex}h1v1h-1Z` : '',
    ),
  );
  return drawTransformed(`translate(${x} ${y}) scale(${cellSize})`, drawPath(cells.join(''), fill));
};

const drawSteppedHills = (y, amplitude, peakX, fill) => {
  const stepSize = 20;
  const steps = mapRange(40, (index) => {
    const height = amplitude * Math.cos((index * 40 - peakX) / 110);
    return `V${y - Math.round(height / stepSize) * stepSize}h40`;
  });
  return drawLand(`M0 ${y}${steps.join('')}`, fill);
};

const drawBrickGround = (tones, y) => [
  drawGround(y, tones.foreground),
  mapRange(20, (index) => [
    drawRectangle(index * 80, y, 70, 30, tones.near),
    drawRectangle(index * 80 - 40, y + 40, 70, 30, tones.shadow),
  ]),
];

const drawPlatforms = (tones) => [
  drawSky(tones, 21),
  drawSprite(CLOUD_BITMAP, 420, 160, 20, tones.background),
  drawSprite(CLOUD_BITMAP, 1340, 240, 20, tones.glow),
  drawSteppedHills(420, 60, 760, tones.haze),
  drawSteppedHills(460, 20, 400, tones.midground),
  drawHalo(tones, 960, 220, 90),
  drawSprite(CAT_BITMAP, 860, 120, 20, tones.highlight),
  mapRange(3, (index) =>
    drawSprite(COIN_BITMAP, 1100 + index * 80, 140 + index * 40, 10, tones.highlight),
  ),
  drawPath(
    'M780 380H960V420H930V440H810V420H780ZM1100 340H1340V380H1310V400H1130V380H1100Z',
    tones.foreground,
  ),
  drawBrickGround(tones, 560),
];

const drawShooter = (tones) => [
  drawSky(tones, 22),
  drawHalo(tones, 1060, 290, 100),
  [
    [820, 100],
    [1190, 70],
    [1400, 170],
    [540, 170],
  ].map(([x, y]) => drawSprite(SAUCER_BITMAP, x, y, 12.5, tones.glow)),
  drawPath('M1052 50h16v40h-16ZM1052 115h16v40h-16Z', tones.highlight),
  drawSprite(ROCKET_BITMAP, 950, 180, 20, tones.highlight),
  drawSprite(FLAME_BITMAP, 1030, 380, 20, CREAM),
  drawSteppedHills(440, 40, 1400, tones.midground),
  drawSteppedHills(540, 40, 1200, tones.near),
  drawSteppedHills(620, 20, 800, tones.foreground),
];

const drawRace = (tones) => [
  drawSky(tones, 23),
  drawSun(tones, 1060, 270, 165),
  mapRange(4, (index) =>
    drawRectangle(880, 275 + index * 34, 360, 6 + index * 4, tones.background),
  ),
  drawLand('M0 400L200 320 420 400 700 300 920 420H1200L1400 290 1600 390', tones.distant),
  drawGround(420, tones.foreground),
  mapRange(21, (index) =>
    drawLine(`M${1060 + (index - 13) * 80} 423L${1060 + (index - 13) * 330} 900`, tones.near, 4),
  ),
  [450, 495, 560, 650, 780].map((y) => drawLine(`M0 ${y}H1600`, tones.near, 4)),
  drawPath('M1010 420H1110L1500 900H620Z', tones.shadow),
  drawPath(
    'M965 470V410L990 392 1008 352H1112L1130 392 1155 410V470H1120V455H1000V470Z',
    tones.foreground,
  ),
  drawPath('M1018 365H1102L1114 392H1006Z', tones.midground),
  drawPath('M978 414h44v16h-44ZM1098 414h44v16h-44Z', tones.highlight),
];

const drawBricks = (tones) => {
  const getRandom = createRandom(24);
  const rowFills = [tones.highlight, tones.glow, tones.background];
  return [
    drawSky(tones, 24),
    rowFills.map((fill, row) =>
      mapRange(16, (column) =>
        getRandom(0, 1) < row * 0.3
          ? ''
          : drawRectangle(column * 100 + 15, 60 + row * 50, 90, 40, fill, 5),
      ),
    ),
    drawHalo(tones, 1130, 275, 38),
    drawCircle(1130, 275, 30, CREAM),
    mapRange(3, (index) =>
      drawCircle(1086 - index * 26, 319 + index * 26, 11 - index * 3, tones.highlight),
    ),
    drawSteppedHills(460, 20, 700, tones.midground),
    drawRectangle(900, 400, 220, 36, tones.foreground, 18),
    drawBrickGround(tones, 560),
  ];
};

const drawCastle = (tones) => [
  drawSky(tones, 25),
  drawHalo(tones, 1190, 170, 100),
  drawSprite(MOON_BITMAP, 1090, 70, 20, tones.highlight),
  mapRange(3, (index) => drawSprite(HEART_BITMAP, 800 + index * 60, 80, 7.5, tones.highlight)),
  drawSprite(CLOUD_BITMAP, 480, 220, 20, tones.background),
  drawSteppedHills(400, 60, 660, tones.haze),
  drawSteppedHills(460, 20, 1440, tones.midground),
  drawPath(
    'M1010 280h40v60h-40ZM1000 390h80v70h-80ZM895 330h30v40h-30ZM1135 330h30v40h-30Z',
    tones.highlight,
  ),
  drawSprite(CASTLE_BITMAP, 880, 180, 20, tones.foreground),
  drawSteppedHills(560, 20, 500, tones.near),
  drawLand(
    'M0 640H560V600H680V560H760V520H820V480H860V459H1200V480H1260V520H1340V560H1440V600H1600',
    tones.foreground,
  ),
];

export const GAME_SCENES = {
  platforms: drawPlatforms,
  shooter: drawShooter,
  race: drawRace,
  bricks: drawBricks,
  castle: drawCastle,
};
