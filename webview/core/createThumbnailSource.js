import { encodePng } from '../encodePng';

const THUMBNAIL_WIDTH = 320;
const THUMBNAIL_HEIGHT = 240;
// An app in the background gets no ticks, so its thumbnail is a copy made this often.
const REFRESH_INTERVAL_MS = 5000;
const TICK_TIMEOUT_MS = 1000;

/** Keeps a small copy of the core's frame. A WebGL canvas is readable only as a tick ends. */
export const createThumbnailSource = (canvas, mainLoopGate) => {
  const thumbnail = Object.assign(document.createElement('canvas'), {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_HEIGHT,
  });

  const copyFrame = () => {
    const context = thumbnail.getContext('2d', { alpha: false });
    context.drawImage(canvas, 0, 0, THUMBNAIL_WIDTH, THUMBNAIL_HEIGHT);
  };

  let pendingCopy = null;
  const copyNextFrame = async () => {
    // A stopped core keeps its previous copy.
    await mainLoopGate.runUntil(() => true).then(copyFrame, () => null);
    pendingCopy = null;
  };

  /** Copies the next tick's frame. Resolves without it if no tick comes. */
  const refreshCopy = () => {
    pendingCopy ??= copyNextFrame();
    const timeout = new Promise((resolve) => setTimeout(resolve, TICK_TIMEOUT_MS));
    return Promise.race([pendingCopy, timeout]);
  };

  const refreshUnlessPaused = () => mainLoopGate.isPaused() || refreshCopy();
  setInterval(refreshUnlessPaused, REFRESH_INTERVAL_MS);

  const capturePng = async () => {
    await refreshUnlessPaused();
    return encodePng(thumbnail);
  };

  return { refreshCopy, capturePng };
};
