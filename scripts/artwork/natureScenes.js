import {
  drawBird,
  drawGround,
  drawHalo,
  drawLand,
  drawPine,
  drawSky,
  drawSun,
  drawWave,
} from './scenery';
import {
  createRandom,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawTransformed,
  drawTranslucent,
  mapRange,
} from './svg';

export const drawMountains = (tones) => [
  drawSky(tones, 1),
  drawSun(tones, 1090, 255, 122),
  drawLand(
    'M0 400L130 335 270 420 450 300 640 415 850 285 1030 400 1190 318 1340 410 1490 290 1600 370',
    tones.haze,
  ),
  drawPath(
    'M130 335L270 420 370 500H170L120 390ZM450 300L640 415 760 500H510L440 380 462 352ZM850 285L1030 400 1170 500H910L838 372 862 338ZM1190 318L1340 410 1470 500H1240L1180 392 1200 362ZM1490 290L1600 370V500H1540L1480 375 1500 340Z',
    tones.distant,
  ),
  drawLand(
    'M0 455L180 405 340 480 560 395 740 478 960 380 1140 478 1320 400 1470 475 1600 430',
    tones.midground,
  ),
  drawPath(
    'M180 405L340 480 600 640H250L168 500 194 462ZM560 395L740 478 1000 640H640L545 495 574 455ZM960 380L1140 478 1400 640H1040L942 490 974 445ZM1320 400L1470 475 1600 545V640H1390L1305 495 1332 456Z',
    tones.near,
  ),
  drawLand(
    'M0 560L140 610 360 520 590 615 820 525 1020 605 1220 505 1420 600 1600 535',
    tones.foreground,
  ),
];

const drawSailboat = (tones) => [
  drawPath('M0-14V-170Q70-100 84-14ZM-10-14V-140Q-42-70-76-14Z', tones.foreground),
  drawPath('M-84-4H96Q80 30 56 32H-54Q-76 22-84-4Z', tones.foreground),
];

export const drawWaves = (tones) => [
  drawSky(tones, 2),
  drawSun(tones, 1120, 240, 122),
  drawWave(425, 20, 620, 700, tones.haze),
  drawWave(458, 22, 540, 1240, tones.distant),
  drawTransformed('translate(950 429) rotate(-4) scale(.92)', drawSailboat(tones)),
  drawWave(468, 20, 600, 930, tones.midground),
  drawWave(545, 24, 660, 1270, tones.near),
  drawWave(620, 26, 760, 900, tones.foreground),
];

const drawPineRow = (seed, y, height, fill) => {
  const getRandom = createRandom(seed);
  const spacing = height * 0.42;
  return [
    mapRange(Math.ceil(1650 / spacing), (index) =>
      drawPine(index * spacing + getRandom(-9, 9), y + 18, height * getRandom(0.7, 1.15), fill),
    ),
    drawGround(y, fill),
  ];
};

export const drawForest = (tones) => [
  drawSky(tones, 4),
  drawSun(tones, 1040, 245, 118),
  drawWave(395, 34, 1000, 1400, tones.haze),
  drawPineRow(1, 465, 90, tones.distant),
  drawWave(480, 10, 900, 600, tones.midground),
  drawPineRow(2, 600, 140, tones.near),
  drawWave(630, 22, 900, 1350, tones.foreground),
  [
    [1290, 440],
    [1430, 350],
    [810, 310],
    [1560, 470],
    [220, 330],
    [90, 420],
  ].map(([x, height]) => drawPine(x, 700, height + 30, tones.foreground)),
];

export const drawDunes = (tones) => [
  drawSky(tones, 5),
  drawSun(tones, 1020, 290, 140),
  drawLand('M0 420Q200 340 420 410T820 380Q1000 440 1180 420T1600 370', tones.haze),
  drawLand('M0 470Q300 480 600 400Q800 480 1000 470T1400 420Q1500 450 1600 455', tones.distant),
  drawLand('M0 440Q300 500 560 488T900 440Q1150 500 1600 482', tones.midground),
  drawPath('M900 440C850 500 1010 520 900 640H1600V540Q1150 530 900 440Z', tones.near),
  drawLand('M0 580Q300 520 620 600T1230 540Q1420 520 1600 590', tones.foreground),
  drawLine('M1235 560V300', tones.foreground, 40),
  drawLine(
    'M1235 455H1205Q1176 455 1176 426V375M1235 420H1265Q1294 420 1294 391V345',
    tones.foreground,
    28,
  ),
];

export const drawPlanet = (tones) => [
  drawSky(tones, 8),
  drawHalo(tones, 1060, 235, 122),
  drawTransformed(
    'translate(1060 235) rotate(-18)',
    drawLine('M-225 0A225 48 0 0 1 225 0', tones.glow, 17),
    drawCircle(0, 0, 122, tones.highlight),
    drawTranslucent(
      0.25,
      drawPath('M70-100A122 122 0 1 1-86 86A140 140 0 0 0 70-100Z', tones.background),
    ),
    drawLine('M-225 0A225 48 0 0 0 225 0', tones.glow, 17),
  ),
  drawCircle(845, 120, 20, tones.highlight),
  drawLand(
    'M0 440L160 420 220 370H330L390 440 700 450 780 395H860L930 450 1180 440 1250 385H1380L1440 430H1600',
    tones.distant,
  ),
  drawWave(476, 16, 3400, 1060, tones.midground),
  [
    [900, 520, 70],
    [1230, 515, 50],
    [480, 535, 80],
  ].map(([x, y, radius]) => drawEllipse(x, y, radius, radius / 5, tones.near)),
  drawWave(640, 66, 3600, 1060, tones.foreground),
];

const drawPalm = (x, y, scale, fill) =>
  drawTransformed(
    `translate(${x} ${y}) scale(${scale})`,
    drawPath('M-7 0Q50 130 34 320H66Q70 130 8-4Z', fill),
    [
      [-18, 1],
      [22, 1],
      [-58, 1],
      [-14, -1],
      [26, -1],
      [-56, -1],
    ].map(([angle, direction]) =>
      drawTransformed(
        `scale(${direction} 1) rotate(${angle})`,
        drawPath('M0 0Q70-56 140 22Q70-10 0 6Z', fill),
      ),
    ),
  );

export const drawIsland = (tones) => [
  drawSky(tones, 12),
  drawSun(tones, 990, 345, 135),
  drawPath('M250 425Q380 340 480 390T700 425Z', tones.distant),
  drawGround(420, tones.midground),
  drawLine('M880 436H1100M915 456H1050M960 476H1030', tones.highlight, 7),
  drawWave(545, 8, 260, 0, tones.near),
  drawPalm(1205, 225, 1.05, tones.foreground),
  drawPalm(1390, 320, 0.8, tones.foreground),
  drawWave(600, 72, 2000, 1380, tones.foreground),
  drawBird(860, 170, 1, tones.foreground),
];
