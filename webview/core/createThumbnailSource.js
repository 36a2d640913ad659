import { encodePng } from '../encodePng';

const THUMBNAIL_WIDTH = 320;
const THUMBNAIL_HEIGHT = 240;
// An app in the background gets no ticks, so its thumbnail is a copy made this often.
const REFRESH_INTERVAL_MS = 5000;
const TICK_TIMEOUT_MS = 1000;

/** Keeps a small copy of the core's picture. A WebGL canvas is readable only as a tick ends. */
export const createThumbnailSource = (canvas, mainLoopGate) => {
  const thumbnail = Object.assign(document.createElement('canvas'), {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_HEIGHT,
  });

  const copyPicture = () => {
    const context = thumbnail.getContext('2d', { alpha: false });
    context.drawImage(canvas, 0, 0, THUMBNAIL_WIDTH, THUMBNAIL_HEIGHT);
  };

  let pendingCopy = null;
  const copyNextPicture = async () => {
    // A stopped core keeps its previous copy.
    await mainLoopGate.runUntil(() => true).then(copyPicture, () => null);
    pendingCopy = null;
  };

  /** Copies the next tick's picture. Resolves without it if no tick comes. */
  const refresh = () => {
    pendingCopy ??= copyNextPicture();
    const timeout = new Promise((resolve) => setTimeout(resolve, TICK_TIMEOUT_MS));
    return Promise.race([pendingCopy, timeout]);
  };

  const refreshUnlessPaused = () => mainLoopGate.isPaused() || refresh();
  setInterval(refreshUnlessPaused, REFRESH_INTERVAL_MS);

  const capture = async () => {
    await refreshUnlessPaused();
    return encodePng(thumbnail);
  };

  return { refresh, capture };
};
