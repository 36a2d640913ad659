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
  drawLine,
  drawPath,
  drawRectangle,
  drawTransformed,
  drawTranslucent,
  mapRange,
} from './svg';

export const drawSkyline = (tones) => [
  drawSky(tones, 3),
  drawSun(tones, 1010, 235, 116),
  drawBuildings(5, 325, 420, tones.haze),
  drawPath('M1160 500V260H1176V215H1194L1203 110 1212 215H1230V260H1246V500Z', tones.midground),
  mapRange(4, (index) => drawRectangle(1197, 250 + index * 36, 12, 20, tones.highlight, 2)),
  drawBuildings(6, 375, 470, tones.midground, tones.highlight),
  drawBuildings(7, 520, 610, tones.foreground, tones.near),
];

export const drawLighthouse = (tones) => [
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

export const drawBalloons = (tones) => [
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

export const drawViaduct = (tones) => [
  drawSky(tones, 9),
  drawSun(tones, 1090, 255, 135),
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

export const drawCabin = (tones) => [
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

export const drawWindmill = (tones) => [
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
