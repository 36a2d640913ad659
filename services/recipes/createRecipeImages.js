import PQueue from 'p-queue';

import { hashText } from '../../utils/hashText';
import { downloadImage } from '../downloadImage';

const RECIPE_IMAGE_DIRECTORY = 'cache/recipes';
// Each download is held in memory, and a TV box has little.
const MAXIMUM_CONCURRENT_DOWNLOAD_COUNT = 4;

// The URL's own name keeps hashes apart, and a new picture gets a new file.
const getImagePath = (url) =>
  `${RECIPE_IMAGE_DIRECTORY}/${hashText(url)}-${url.replace(/\W/g, '').slice(-24)}`;

/** Saves recipe images as app files when they are first shown, so that they open offline. */
export const createRecipeImages = ({ adapters }) => {
  const { appFiles } = adapters;
  const queue = new PQueue({ concurrency: MAXIMUM_CONCURRENT_DOWNLOAD_COUNT });
  const stopController = new AbortController();

  return {
    /**
     * Resolves to the app file of the image at `url`, or rejects. Aborting `signal` skips a
     * download that has not started, as when its card has scrolled away.
     */
    loadImage: async (url, signal) => {
      const path = getImagePath(url);
      if (await appFiles.exists(path)) {
        return path;
      }
      return queue.add(async () => {
        if (signal?.aborted) {
          throw new Error(`The download of ${url} was cancelled`);
        }
        await downloadImage(adapters, url, path, { signal: stopController.signal });
        return path;
      });
    },
    removeImages: async (urls) => {
      for (const url of urls) {
        await appFiles.remove(getImagePath(url));
      }
    },
    stop: () => {
      stopController.abort();
      return queue.onIdle();
    },
  };
};
