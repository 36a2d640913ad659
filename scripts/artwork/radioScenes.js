import { drawGround, drawHalo, drawSky, drawSoundWaves, drawSun, drawWave } from './scenery';
import {
  drawCircle,
  drawLine,
  drawPath,
  drawRectangle,
  drawTransformed,
  drawTranslucent,
  mapRange,
} from './svg';

/** Draws three arcs that spread from (`x`, `y`) towards `angle`, in degrees. */
const drawSignal = (tones, x, y, radius, angle) =>
  drawTransformed(
    `translate(${x} ${y}) rotate(${angle})`,
    mapRange(3, (index) => {
      const arcRadius = radius + index * 52;
      const [endX, endY] = [arcRadius * 0.82, arcRadius * 0.57];
      const arc = `M${endX} ${-endY}A${arcRadius} ${arcRadius} 0 0 1 ${endX} ${endY}`;
      return drawTranslucent(1 - index * 0.3, drawLine(arc, tones.highlight, 16));
    }),
  );

const drawMast = (tones) => [
  drawSky(tones, 41),
  drawSun(tones, 1060, 190, 42),
  [0, 180].map((angle) => drawSignal(tones, 1060, 190, 115, angle)),
  drawWave(462, 28, 800, 660, tones.midground),
  drawLine(
    'M975 540L1060 225 1145 540M1040 300L1096 360 1004 432 1138 515M1080 300L1024 360 1116 432 982 515',
    tones.foreground,
    12,
  ),
  drawWave(570, 24, 900, 1500, tones.near),
  drawWave(590, 86, 1600, 1060, tones.foreground),
];

const drawReceiver = (tones) => [
  drawSky(tones, 42),
  drawHalo(tones, 1060, 320, 200),
  drawLine('M930 205L1170 95', tones.foreground, 11),
  drawCircle(1175, 93, 16, tones.highlight),
  drawRectangle(835, 200, 450, 275, tones.foreground, 48),
  drawCircle(965, 335, 95, tones.highlight),
  drawLine('M922 287H1008M900 319H1030M900 351H1030M922 383H1008', tones.foreground, 11),
  drawRectangle(1092, 242, 156, 80, tones.background, 14),
  drawLine('M1116 292V304M1143 292V304M1197 292V304M1224 292V304M1170 260V304', tones.highlight, 7),
  [1126, 1214].map((x) => drawCircle(x, 390, 29, tones.glow)),
  drawGround(470, tones.midground),
  drawGround(520, tones.foreground),
  mapRange(40, (index) =>
    drawRectangle(index * 40 + 17, 560, 6, index % 5 === 1 ? 64 : 32, tones.near, 3),
  ),
];

const drawMicrophone = (tones) => [
  drawSky(tones, 43),
  drawHalo(tones, 1060, 230, 120),
  [0, 180].map((angle) => drawSignal(tones, 1060, 230, 175, angle)),
  drawSoundWaves(tones),
  drawRectangle(985, 85, 150, 270, tones.highlight, 75),
  drawLine(
    'M990 165H1035M990 205H1035M990 245H1035M1085 165H1130M1085 205H1130M1085 245H1130',
    tones.midground,
    11,
  ),
  drawLine(
    'M950 255V280A110 110 0 0 0 1170 280V255M1060 392V500M990 505H1130',
    tones.foreground,
    22,
  ),
];

const drawDish = (tones) => [
  drawSky(tones, 44),
  drawHalo(tones, 1010, 290, 140),
  drawSignal(tones, 1095, 205, 65, -40),
  drawWave(460, 28, 1000, 1450, tones.midground),
  drawPath('M975 330H1015L1060 540H920Z', tones.foreground),
  drawTransformed(
    'translate(1025 275) rotate(45)',
    drawLine('M-95 0L0-100 95 0', tones.foreground, 9),
    drawCircle(0, -100, 16, tones.foreground),
    drawPath('M-175 0H175C140 135-140 135-175 0Z', tones.highlight),
    drawLine('M-175 0H175', tones.glow, 14),
  ),
  drawWave(560, 24, 900, 1400, tones.near),
  drawWave(590, 80, 1700, 960, tones.foreground),
];

export const RADIO_SCENES = {
  mast: drawMast,
  receiver: drawReceiver,
  microphone: drawMicrophone,
  dish: drawDish,
};
