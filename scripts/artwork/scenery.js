import {
  CREAM,
  createRandom,
  defineGradient,
  drawCircle,
  drawLine,
  drawPath,
  drawRectangle,
  drawTransformed,
  drawTranslucent,
  mapRange,
  mixColors,
} from './svg';

// The subject of a scene is near SUBJECT_X, so that every crop contains it.
// Below TITLE_TOP a scene uses only `midground` and darker tones, because the title is drawn there.
export const SCENE_WIDTH = 1600;
export const SCENE_HEIGHT = 900;
export const SUBJECT_X = 1060;
const TITLE_TOP = 495;

/** Extends `palette` with the tones between its colours. */
export const createTones = (palette) => ({
  ...palette,
  glow: mixColors(palette.background, palette.highlight, 0.4),
  haze: mixColors(palette.background, palette.midground, 0.3),
  distant: mixColors(palette.background, palette.midground, 0.62),
  near: mixColors(palette.midground, palette.foreground, 0.5),
  shadow: mixColors(palette.midground, palette.foreground, 0.82),
});

export const drawSky = (tones, seed) => {
  const getRandom = createRandom(seed);
  return [
    defineGradient('sky', [
      tones.midground,
      tones.haze,
      mixColors(tones.background, tones.glow, 0.4),
    ]),
    drawRectangle(0, 0, SCENE_WIDTH, SCENE_HEIGHT, tones.foreground),
    drawRectangle(0, 0, SCENE_WIDTH, TITLE_TOP - 5, 'url(#sky)'),
    mapRange(36, (index) =>
      drawTranslucent(
        getRandom(0.35, 0.85),
        drawCircle(index * 45 + getRandom(0, 40), getRandom(16, 270), getRandom(2, 4), CREAM),
      ),
    ),
  ];
};

export const drawHalo = (tones, x, y, radius) => [
  drawTranslucent(0.1, drawCircle(x, y, radius * 2.05, tones.highlight)),
  drawTranslucent(0.16, drawCircle(x, y, radius * 1.5, tones.highlight)),
];

export const drawSun = (tones, x, y, radius) => [
  drawHalo(tones, x, y, radius),
  drawCircle(x, y, radius, tones.highlight),
];

/** Fills the scene below `outline`, a path from the left edge to the right edge. */
export const drawLand = (outline, fill) => drawPath(`${outline}V${SCENE_HEIGHT}H0Z`, fill);

export const drawGround = (y, fill) => drawLand(`M0 ${y}H${SCENE_WIDTH}`, fill);

export const drawWave = (y, amplitude, wavelength, peakX, fill) => {
  const points = mapRange(SCENE_WIDTH / 8 + 1, (index) => {
    const angle = ((index * 8 - peakX) / wavelength) * 2 * Math.PI;
    return `${index * 8} ${y - amplitude * Math.cos(angle)}`;
  });
  return drawLand(`M${points.join(' ')}`, fill);
};

export const drawCloud = (x, y, scale, fill) =>
  drawTransformed(
    `translate(${x} ${y}) scale(${scale})`,
    drawRectangle(-110, -30, 220, 30, fill, 15),
    drawCircle(-30, -38, 36, fill),
    drawCircle(26, -29, 27, fill),
  );

export const drawBird = (x, y, scale, color) =>
  drawTransformed(
    `translate(${x} ${y}) scale(${scale})`,
    drawLine('M-22-5Q-9-13 0 1Q9-13 22-5', color, 4.5),
  );

export const drawPine = (x, y, height, fill) =>
  drawTransformed(
    `translate(${x} ${y}) scale(${height / 100})`,
    drawPath('M0-100L13-70H7L21-42H12L29-10H3V20H-3V-10H-29L-12-42H-21L-7-70H-13Z', fill),
  );

/** Draws a row of buildings with roofs from `top` to `bottom`, and lit windows in `windowFill`. */
export const drawBuildings = (seed, top, bottom, fill, windowFill) => {
  const getRandom = createRandom(seed);
  return mapRange(20, (index) => {
    const x = index * 84 - (seed % 4) * 20;
    const y = getRandom(top, bottom);
    const windows = mapRange(9, (cell) => [
      x + 15 + (cell % 3) * 22,
      y + 18 + Math.floor(cell / 3) * 30,
    ])
      .filter(
        ([, windowY]) =>
          windowFill && getRandom(0, 1) < 0.36 && (top > TITLE_TOP || windowY < TITLE_TOP - 22),
      )
      .map(([windowX, windowY]) => drawRectangle(windowX, windowY, 11, 15, windowFill, 2));
    const rooftop = getRandom(0, 1) < 0.4 ? drawRectangle(x + 20, y - 16, 44, 18, fill) : '';
    return [drawRectangle(x, y, 85, SCENE_HEIGHT - y, fill), rooftop, windows];
  });
};

export const drawSoundWaves = (tones) => [
  drawWave(466, 22, 440, 840, tones.midground),
  drawWave(555, 30, 440, 1020, tones.near),
  drawWave(655, 34, 440, 1200, tones.shadow),
  drawWave(760, 30, 440, 940, tones.foreground),
];
