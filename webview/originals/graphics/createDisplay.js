import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../engine/constants';
import { LABEL_FRAMES } from '../engine/effects';
import { clamp, easeOutBack } from '../engine/math';
import { loadFont } from './loadFont';
import { fillCircle } from './shapes';
import { drawText } from './text';

// 720p is sharp for flat artwork, and has under half the pixels of 1080p for a slow box to fill.
const MAXIMUM_CANVAS_WIDTH = 1280;
const MINIMUM_CANVAS_WIDTH = 480;
const THUMBNAIL_WIDTH = 384;

const resizeCanvas = (canvas, width) => {
  canvas.width = width;
  canvas.height = Math.round((width * SCREEN_HEIGHT) / SCREEN_WIDTH);
  const context = canvas.getContext('2d', { alpha: false });
  context.scale(width / SCREEN_WIDTH, width / SCREEN_WIDTH);
  return context;
};

const drawEffects = (context, { particles, labels, frame }) => {
  particles.forEach(({ x, y, color, remainingFrames }) =>
    fillCircle(context, x, y, Math.min(4.5, remainingFrames / 3), color),
  );
  labels.forEach(({ text, x, y, startFrame }) => {
    const rise = 30 * easeOutBack(((frame - startFrame) * 2) / LABEL_FRAMES);
    drawText(context, text, { x, y: y - rise, hasShadow: true });
  });
};

/** Creates a 16:9 canvas that fits `container`. A resize clears it, then calls `onResize`. */
export const createDisplay = async ({ game, container, strings, onResize }) => {
  await loadFont();
  const canvas = document.createElement('canvas');
  canvas.style.cssText = 'display: block; width: 100%; height: 100%; object-fit: contain';
  container.append(canvas);
  const backgroundCanvas = document.createElement('canvas');
  let backgroundKey = null;

  const fitCanvas = () => {
    const { clientWidth, clientHeight } = container;
    const fittedWidth = Math.min(clientWidth, (clientHeight * SCREEN_WIDTH) / SCREEN_HEIGHT);
    const pixelWidth = Math.round(fittedWidth * window.devicePixelRatio);
    backgroundKey = null;
    return resizeCanvas(canvas, clamp(pixelWidth, MINIMUM_CANVAS_WIDTH, MAXIMUM_CANVAS_WIDTH));
  };
  const context = fitCanvas();
  new ResizeObserver(() => {
    fitCanvas();
    onResize();
  }).observe(container);

  /** Fills the screen with the output of `draw`, which runs again only when `key` changes. */
  const drawBackground = (key, draw) => {
    if (key !== backgroundKey) draw(resizeCanvas(backgroundCanvas, canvas.width));
    backgroundKey = key;
    context.save();
    context.resetTransform();
    context.drawImage(backgroundCanvas, 0, 0);
    context.restore();
  };

  return {
    drawState: (state) => {
      context.save();
      context.translate(Math.sin(state.frame * 2.1) * state.shakeFrames * 0.4, 0);
      game.sceneRenderers[state.scene]({ context, strings, drawBackground }, state);
      drawEffects(context, state);
      context.restore();
    },
    captureThumbnail: async () => {
      const thumbnail = document.createElement('canvas');
      resizeCanvas(thumbnail, THUMBNAIL_WIDTH).drawImage(canvas, 0, 0, SCREEN_WIDTH, SCREEN_HEIGHT);
      const blob = await new Promise((resolve) => thumbnail.toBlob(resolve, 'image/png'));
      return new Uint8Array(await blob.arrayBuffer());
    },
  };
};
