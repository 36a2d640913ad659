import { drawHalo, drawSky, drawSoundWaves, drawSun } from './scenery';
import {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRectangle,
  drawRing,
  drawTransformed,
  mapRange,
  mixColors,
} from './svg';

const drawNote = (x, y, scale, fill) =>
  drawTransformed(
    `translate(${x} ${y}) scale(${scale}) rotate(8)`,
    drawPath('M0 0V-80L62-94V-14H53V-68L9-58V0Z', fill),
    drawEllipse(-10, 0, 19, 15, fill),
    drawEllipse(43, -14, 19, 15, fill),
  );

const drawRecord = (tones) => [
  drawSky(tones, 31),
  drawHalo(tones, 1060, 320, 200),
  drawCircle(1060, 320, 240, tones.foreground),
  [130, 168, 206].map((radius) => drawRing(1060, 320, radius, tones.near, 5)),
  drawLine('M1124 168A165 165 0 0 1 1212 256M1140 131A205 205 0 0 1 1249 240', tones.background, 7),
  drawCircle(1060, 320, 88, tones.highlight),
  drawCircle(1060, 320, 13, tones.foreground),
  drawSoundWaves(tones),
];

const drawLevels = (tones) => [
  drawSky(tones, 32),
  mapRange(25, (index) => {
    const distance = Math.abs(index - 16);
    const height =
      110 + 290 * Math.exp(-(distance ** 2) / 30) * (0.75 + 0.25 * Math.cos(index * 2.36));
    const fill = mixColors(tones.highlight, tones.background, Math.min(distance / 12, 0.7));
    return drawRectangle(index * 66 - 18, 490 - height, 44, height, fill, 22);
  }),
  drawSoundWaves(tones),
];

const drawHeadphones = (tones) => [
  drawSky(tones, 33),
  drawSun(tones, 1060, 290, 135),
  drawLine('M875 310V275A185 185 0 0 1 1245 275V310', tones.foreground, 28),
  drawRectangle(880, 240, 62, 165, tones.foreground, 30),
  drawRectangle(1178, 240, 62, 165, tones.foreground, 30),
  drawRectangle(842, 275, 70, 95, tones.foreground, 28),
  drawRectangle(1208, 275, 70, 95, tones.foreground, 28),
  drawNote(1030, 332, 1.1, tones.midground),
  drawSoundWaves(tones),
];

const drawCassette = (tones) => [
  drawSky(tones, 34),
  drawHalo(tones, 1060, 260, 190),
  drawTransformed(
    'translate(1060 260) rotate(-8)',
    drawRectangle(-235, -148, 470, 296, tones.foreground, 28),
    drawRectangle(-205, -118, 410, 190, tones.highlight, 16),
    drawRectangle(-205, -22, 410, 50, tones.background),
    drawLine('M-165-78H70', tones.midground, 9),
    drawRectangle(-135, -40, 270, 86, tones.foreground, 43),
    [-90, 90].map((x) => drawRing(x, 3, 22, tones.highlight, 11)),
    drawRectangle(-42, -16, 84, 38, tones.midground, 6),
    drawPath('M-135 148L-112 94H112L135 148Z', tones.near),
  ),
  drawSoundWaves(tones),
];

const drawGuitar = (tones) => [
  drawSky(tones, 35),
  drawHalo(tones, 1020, 290, 170),
  drawNote(830, 200, 0.8, tones.highlight),
  drawNote(1270, 350, 0.65, tones.highlight),
  drawTransformed(
    'translate(1030 292) rotate(52)',
    drawPath(
      'M0-105C95-105 92-40 78-10C66 20 118 50 118 105C118 205-118 205-118 105C-118 50-66 20-78-10C-92-40-95-105 0-105Z',
      tones.highlight,
    ),
    drawRing(0, 0, 46, tones.background, 7),
    drawCircle(0, 0, 35, tones.foreground),
    drawRectangle(-17, -250, 34, 230, tones.foreground),
    drawRectangle(-27, -310, 54, 76, tones.foreground, 14),
    drawRectangle(-42, 95, 84, 20, tones.foreground, 8),
    drawLine('M-8-250V100M8-250V100', tones.background, 3),
  ),
  drawSoundWaves(tones),
];

export const MUSIC_SCENES = {
  record: drawRecord,
  levels: drawLevels,
  headphones: drawHeadphones,
  cassette: drawCassette,
  guitar: drawGuitar,
};
