// Runs in Chromium for generateBoxArt.js, so that the covers use the games' own sprites.
import { drawKeyArt as drawEmberWatchArt } from '../webview/originals/emberWatch/sprites';
import { PALETTES } from '../webview/originals/graphics/colors';
import { drawLandscape } from '../webview/originals/graphics/drawLandscape';
import { loadFont } from '../webview/originals/graphics/loadFont';
import { drawText } from '../webview/originals/graphics/text';
import { drawKeyArt as drawQuiltQuarrelArt } from '../webview/originals/quiltQuarrel/sprites';
import { drawKeyArt as drawTuckInArt } from '../webview/originals/tuckIn/sprites';

const WIDTH = 320;
const HEIGHT = 480;
const PIXEL_RATIO = 1.5;
// A frame in which no character blinks.
const POSE_FRAME = 20;

const COVERS = [
  {
    id: 'quilt-quarrel',
    lines: ['Quilt', 'Quarrel'],
    palette: PALETTES.dusk,
    drawArt: drawQuiltQuarrelArt,
  },
  {
    id: 'ember-watch',
    lines: ['Ember', 'Watch'],
    palette: PALETTES.winter,
    drawArt: drawEmberWatchArt,
  },
  { id: 'tuck-in', lines: ['Tuck', 'In'], palette: PALETTES.meadow, drawArt: drawTuckInArt },
];

/** Returns each game's id and its cover as a base64 PNG. */
export const drawCovers = async () => {
  await loadFont();
  return COVERS.map(({ id, lines, palette, drawArt }) => {
    const canvas = document.createElement('canvas');
    canvas.width = WIDTH * PIXEL_RATIO;
    canvas.height = HEIGHT * PIXEL_RATIO;
    const context = canvas.getContext('2d');
    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    drawLandscape(context, {
      palette,
      width: WIDTH,
      height: HEIGHT,
      moon: { x: 160, y: 270, radius: 82 },
    });
    drawArt(context, { x: WIDTH / 2, y: 325, frame: POSE_FRAME });
    lines.forEach((line, index) =>
      drawText(context, line, { x: WIDTH / 2, y: 62 + index * 62, size: 66, hasShadow: true }),
    );
    return { id, base64: canvas.toDataURL('image/png').split(',')[1] };
  });
};
