import { clamp } from '../../../utils/clamp';
import { encodePng } from '../../encodePng';
import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../engine/constants';
import { LABEL_FRAMES } from '../engine/effects';
import { easeOutBack } from '../engine/math';
import { createSpriteRenderer } from './createSpriteRenderer';
import { drawNumber } from './drawNumber';
import { loadFont } from './loadFont';
import { fillRectangle } from './shapes';

// 720p is sharp for flat artwork, and has under half the pixels of 1080p for a slow box to fill.
const MAXIMUM_CANVAS_WIDTH = 1280;
const MINIMUM_CANVAS_WIDTH = 480;
const THUMBNAIL_WIDTH = 384;

/** Resizes `canvas` to `width` pixels at 16:9, and returns its `{ context, drawSprite }`. */
const createLayer = (canvas, width) => {
  const pixelRatio = width / SCREEN_WIDTH;
  canvas.width = width;
  canvas.height = Math.round(SCREEN_HEIGHT * pixelRatio);
  const context = canvas.getContext('2d');
  context.scale(pixelRatio, pixelRatio);
  return { context, drawSprite: createSpriteRenderer(context, pixelRatio) };
};

const appendCanvases = (container) => {
  const stack = document.createElement('div');
  stack.style.cssText = 'position: relative; height: 100%';
  container.append(stack);
  return Array.from({ length: 2 }, () => {
    const canvas = document.createElement('canvas');
    canvas.style.cssText = 'position: absolute; width: 100%; height: 100%; object-fit: contain';
    return stack.appendChild(canvas);
  });
};

const drawEffects = (layer, { particles, labels, frame }) => {
  particles.forEach(({ x, y, color, remainingFrames }) => {
    const size = Math.min(7, remainingFrames / 2);
    fillRectangle(layer.context, x - size / 2, y - size / 2, size, size, color);
  });
  labels.forEach(({ text, x, y, startFrame }) => {
    const rise = 30 * easeOutBack(((frame - startFrame) * 2) / LABEL_FRAMES);
    drawNumber(layer, text, { x, y: y - rise, size: 24 });
  });
};

/**
 * Fits a 16:9 image in `container`: a background canvas that is redrawn only when it changes,
 * under a foreground that is redrawn every frame. A resize clears both, then calls `onResize`.
 */
export const createDisplay = async ({ game, container, strings, onResize }) => {
  await loadFont();
  const canvases = appendCanvases(container);
  let background;
  let foreground;
  let backgroundKey;
  let tileValues;

  const fitCanvases = () => {
    const { clientWidth, clientHeight } = container;
    const fittedWidth = Math.min(clientWidth, (clientHeight * SCREEN_WIDTH) / SCREEN_HEIGHT);
    const pixelWidth = Math.round(fittedWidth * window.devicePixelRatio);
    const width = clamp(pixelWidth, MINIMUM_CANVAS_WIDTH, MAXIMUM_CANVAS_WIDTH);
    [background, foreground] = canvases.map((canvas) => createLayer(canvas, width));
    backgroundKey = null;
  };
  fitCanvases();
  new ResizeObserver(() => {
    fitCanvases();
    onResize();
  }).observe(container);

  /** Calls `draw(context)` to cover the background, unless `key` is that of the previous call. */
  const drawBackground = (key, draw) => {
    if (key === backgroundKey) return;
    backgroundKey = key;
    tileValues = [];
    draw(background.context);
  };

  /** Calls `drawTile(drawSprite, index)` on the background for each of `values` that changed. */
  const drawTiles = (values, drawTile) =>
    values.forEach((value, index) => {
      if (value !== tileValues[index]) drawTile(background.drawSprite, index);
      tileValues[index] = value;
    });

  return {
    drawState: (state) => {
      const { context } = foreground;
      context.clearRect(0, 0, SCREEN_WIDTH, SCREEN_HEIGHT + 1);
      context.save();
      // A multiple of 3 logical pixels is a whole number of pixels at 720p.
      context.translate(Math.round((Math.sin(state.frame * 2.1) * state.shakeFrames) / 6) * 3, 0);
      game.sceneRenderers[state.scene](
        { ...foreground, strings, drawBackground, drawTiles },
        state,
      );
      drawEffects(foreground, state);
      context.restore();
    },
    captureThumbnail: async () => {
      const thumbnail = document.createElement('canvas');
      const { context } = createLayer(thumbnail, THUMBNAIL_WIDTH);
      context.imageSmoothingQuality = 'high';
      canvases.forEach((canvas) => context.drawImage(canvas, 0, 0, SCREEN_WIDTH, SCREEN_HEIGHT));
      return encodePng(thumbnail);
    },
  };
};
