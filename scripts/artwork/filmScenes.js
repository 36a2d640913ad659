import {
  drawBird,
  drawBuildings,
  drawCloud,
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
  drawRectangle,
  drawTransformed,
  drawTranslucent,
  mapRange,
} from './svg';

const drawMountains = (tones) => [
  drawSky(tones, 1),
  drawSun(tones, 1090, 255, 122),
  drawLand(
    'M0 400L130 335 270 420 450 300 640 415 850 285 1030 400 1190 318 1340 410 1490 290 1600 370',
    tones.haze,
  ),
  drawPath(
    'M450 300L640 415 500 480 470 380ZM850 285L1030 400 900 470 838 365ZM1190 318L1340 410 1230 470 1185 385ZM1490 290L1600 370V470L1480 380Z',
    tones.distant,
  ),
  drawLand(
    'M0 455L180 405 340 480 560 395 740 478 960 380 1140 478 1320 400 1470 475 1600 430',
    tones.midground,
  ),
  drawPath(
    'M180 405L340 480 400 640 190 500ZM560 395L740 478 790 640 545 480ZM960 380L1140 478 1200 640 985 520 940 450ZM1320 400L1470 475 1540 640 1305 480Z',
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

const drawWaves = (tones) => [
  drawSky(tones, 2),
  drawSun(tones, 1120, 240, 122),
  drawWave(425, 20, 620, 700, tones.haze),
  drawWave(458, 22, 540, 1240, tones.distant),
  drawTransformed('translate(950 432) rotate(-4) scale(.92)', drawSailboat(tones)),
  drawWave(468, 20, 600, 930, tones.midground),
  drawWave(545, 24, 660, 1270, tones.near),
  drawWave(620, 26, 760, 900, tones.foreground),
];

const drawSkyline = (tones) => [
  drawSky(tones, 3),
  drawSun(tones, 1010, 235, 116),
  drawBuildings(5, 325, 420, tones.haze),
  drawPath('M1160 500V260H1176V215H1194L1203 110 1212 215H1230V260H1246V500Z', tones.midground),
  mapRange(4, (index) => drawRectangle(1197, 250 + index * 36, 12, 20, tones.highlight, 2)),
  drawBuildings(6, 375, 470, tones.midground, tones.highlight),
  drawBuildings(7, 520, 610, tones.foreground, tones.near),
];

const drawPineRow = (seed, y, height, fill) => {
  const random = createRandom(seed);
  const spacing = height * 0.42;
  return [
    mapRange(Math.ceil(1650 / spacing), (index) =>
      drawPine(index * spacing + random(-9, 9), y + 12, height * random(0.7, 1.15), fill),
    ),
    drawGround(y, fill),
  ];
};

const drawForest = (tones) => [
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
  ].map(([x, height]) => drawPine(x, 660, height, tones.foreground)),
];

const drawDunes = (tones) => [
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

const drawLighthouse = (tones) => [
  drawSky(tones, 6),
  drawTranslucent(0.24, drawPath('M1130 188L0 20V330ZM1130 188L1600 115V255Z', tones.highlight)),
  drawHalo(tones, 1130, 188, 62),
  drawGround(440, tones.distant),
  drawLine('M700 458H860M790 474H900M380 462H520', tones.glow, 5),
  drawWave(484, 6, 190, 0, tones.midground),
  drawPath('M1098 225H1162L1182 450H1078Z', tones.highlight),
  drawPath('M1094 268H1166L1170 312H1090ZM1086 356H1174L1178 400H1082Z', tones.midground),
  drawRectangle(1106, 166, 48, 50, tones.highlight),
  drawPath('M1092 168L1130 128 1168 168Z', tones.foreground),
  drawRectangle(1084, 212, 92, 15, tones.foreground, 5),
  drawPath('M1190 450V402L1232 370 1274 402V450Z', tones.foreground),
  drawRectangle(1222, 402, 20, 22, tones.highlight, 3),
  drawWave(560, 9, 230, 60, tones.near),
  drawLand(
    'M0 650Q500 670 820 620L900 560 950 545 1010 450 1090 436H1300L1440 465 1600 450',
    tones.foreground,
  ),
  drawBird(880, 320, 1.1, tones.foreground),
  drawBird(945, 355, 0.8, tones.foreground),
];

const drawBalloon = (transform, fill, stripeFill, basketFill) =>
  drawTransformed(
    transform,
    drawLine('M-24 112L-15 146M24 112L15 146', basketFill, 4),
    drawPath('M-26 116C-50 80-100 55-100-5A100 100 0 0 1 100-5C100 55 50 80 26 116Z', fill),
    drawPath('M-15 116C-70 20-90-95 0-105C90-95 70 20 15 116Z', stripeFill),
    drawPath('M-6 116C-26 20-36-95 0-105C36-95 26 20 6 116Z', fill),
    drawRectangle(-19, 142, 38, 28, basketFill, 7),
  );

const drawBalloons = (tones) => [
  drawSky(tones, 7),
  drawHalo(tones, 1090, 205, 125),
  drawCloud(880, 345, 1, tones.glow),
  drawCloud(1340, 290, 0.85, tones.glow),
  drawCloud(380, 300, 0.9, tones.background),
  drawBalloon(
    'translate(1090 195) scale(1.12)',
    tones.highlight,
    tones.background,
    tones.foreground,
  ),
  drawBalloon('translate(860 180) scale(.36)', tones.glow, tones.midground, tones.foreground),
  drawWave(440, 30, 900, 620, tones.distant),
  drawWave(462, 28, 1000, 1320, tones.midground),
  drawWave(550, 30, 1100, 800, tones.near),
  drawWave(620, 34, 1200, 1350, tones.foreground),
];

const drawPlanet = (tones) => [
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
  drawWave(505, 34, 3400, 1060, tones.midground),
  [
    [900, 520, 70],
    [1230, 515, 50],
    [480, 535, 80],
  ].map(([x, y, radius]) => drawEllipse(x, y, radius, radius / 5, tones.near)),
  drawWave(640, 66, 3600, 1060, tones.foreground),
];

const drawViaduct = (tones) => [
  drawSky(tones, 9),
  drawSun(tones, 1090, 265, 135),
  drawLand('M0 380L240 290 520 420 760 340 1050 450 1400 310 1600 390', tones.haze),
  drawWave(470, 18, 800, 700, tones.midground),
  drawWave(590, 26, 700, 1150, tones.near),
  mapRange(10, (index) =>
    drawPath(
      `M${index * 170 - 45} 395h171V720h-20V495a65 65 0 0 0-131 0V720h-20Z`,
      tones.foreground,
    ),
  ),
  mapRange(4, (carriage) => [
    drawRectangle(470 + carriage * 140, 342, 132, 48, tones.foreground, 9),
    mapRange(4, (index) =>
      drawRectangle(484 + carriage * 140 + index * 28, 353, 19, 17, tones.highlight, 3),
    ),
  ]),
  drawPath(
    'M1030 390V330H1076V350H1124L1120 322H1144L1140 350Q1162 352 1162 374L1176 390Z',
    tones.foreground,
  ),
  drawRectangle(1042, 341, 21, 19, tones.highlight, 3),
  drawWave(640, 24, 1000, 1450, tones.foreground),
];

const drawCabin = (tones) => [
  drawSky(tones, 10),
  drawHalo(tones, 950, 185, 88),
  drawPath('M962 98A88 88 0 1 0 1034 212A72 72 0 0 1 962 98Z', tones.highlight),
  drawWave(410, 36, 1100, 600, tones.haze),
  drawWave(462, 28, 900, 1500, tones.midground),
  drawTranslucent(0.45, drawLine('M1185 305C1160 270 1225 255 1205 215', tones.highlight, 13)),
  drawPath(
    'M1045 490V405H1018L1130 310 1172 346V325H1198V368L1242 405H1215V490Z',
    tones.foreground,
  ),
  drawRectangle(1072, 408, 46, 44, tones.highlight, 5),
  drawLine('M1095 408V452M1072 430H1118', tones.foreground, 5),
  drawRectangle(1150, 408, 36, 62, tones.highlight, 5),
  drawWave(560, 20, 900, 500, tones.near),
  drawWave(560, 88, 1700, 1160, tones.foreground),
  [
    [1310, 500, 230],
    [1410, 530, 180],
    [930, 520, 140],
    [850, 550, 110],
  ].map(([x, y, height]) => drawPine(x, y, height, tones.foreground)),
];

const drawWindmill = (tones) => [
  drawSky(tones, 11),
  drawSun(tones, 990, 280, 130),
  drawCloud(1370, 220, 0.8, tones.background),
  drawWave(430, 22, 1000, 640, tones.haze),
  drawWave(468, 22, 1200, 1500, tones.midground),
  drawPath('M1095 520L1122 290Q1155 235 1188 290L1215 520Z', tones.foreground),
  mapRange(4, (index) =>
    drawTransformed(
      `translate(1155 280) rotate(${28 + index * 90})`,
      drawLine('M0 0V-170H36V-45H0M0-139H36M0-108H36M0-77H36', tones.foreground, 7),
    ),
  ),
  drawRectangle(1144, 390, 22, 32, tones.highlight, 10),
  drawWave(550, 26, 1100, 600, tones.near),
  drawWave(570, 70, 1800, 1220, tones.foreground),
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

const drawIsland = (tones) => [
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

export const FILM_SCENES = {
  mountains: drawMountains,
  waves: drawWaves,
  skyline: drawSkyline,
  forest: drawForest,
  dunes: drawDunes,
  lighthouse: drawLighthouse,
  balloons: drawBalloons,
  planet: drawPlanet,
  viaduct: drawViaduct,
  cabin: drawCabin,
  windmill: drawWindmill,
  island: drawIsland,
};
