import { getTmdbImageUrl } from '../../api/tmdbRecords';
import {
  clearImagePaths,
  hasImagePaths,
  listMissingImages,
  saveImagePaths,
} from '../../database/providerMetadataRepository';
import { isDiskFullError } from '../../utils/getErrorText';
import { downloadImage } from '../downloadImage';

const IMAGE_DIRECTORY = 'cache/tmdb';
const THUMBNAIL_DIRECTORY = 'cache/tmdb-search';
// Each reply is held in memory, and several titles download at once.
const BATCH_IMAGE_COUNT = 3;

// A title's id can hold any character, so its directory is named after its row.
const getTitleDirectory = ({ rowId }) => `${IMAGE_DIRECTORY}/${rowId}`;

/** The files of TMDB's posters, backdrops and stills. A `title` has an `id` and a `rowId`. */
export const createImageCache = ({ adapters, database }) => {
  const { appFiles, display } = adapters;

  const saveImage = async ({ kind, source }, directory, signal) => {
    const path = directory + source;
    await downloadImage(adapters, getTmdbImageUrl(kind, source, display), path, { signal });
    return path;
  };

  /** Resolves to the saved images, and to whether each of the rest is gone from TMDB for good. */
  const saveBatch = async (title, images, signal) => {
    const results = await Promise.allSettled(
      images.map(async (image) => ({
        ...image,
        path: await saveImage(image, getTitleDirectory(title), signal),
      })),
    );
    const diskFullError = results.map((result) => result.reason).find(isDiskFullError);
    if (diskFullError) {
      throw diskFullError;
    }
    return {
      savedImages: results.map((result) => result.value).filter(Boolean),
      hasSucceeded: results.every((result) => result.value || result.reason.status === 404),
    };
  };

  return {
    /** Resolves to false if a download failed, and rejects on a full disk. The title stays pending. */
    downloadMissingImages: async (title, signal) => {
      const pendingImages = await listMissingImages(database, title.id);
      let hasSucceeded;
      do {
        const batch = await saveBatch(title, pendingImages.splice(0, BATCH_IMAGE_COUNT), signal);
        hasSucceeded = batch.hasSucceeded;
        await saveImagePaths(database, title.id, {
          images: batch.savedImages,
          isComplete: hasSucceeded && pendingImages.length === 0,
        });
      } while (hasSucceeded && pendingImages.length > 0);
      return hasSucceeded;
    },

    removeTitleImages: (title) => appFiles.remove(getTitleDirectory(title)),

    removeAllImages: async () => {
      await appFiles.remove(IMAGE_DIRECTORY);
      await clearImagePaths(database);
    },

    /** Marks every image as missing if the cache directory was deleted. */
    detectDeletion: async () => {
      if (!(await appFiles.exists(IMAGE_DIRECTORY)) && (await hasImagePaths(database))) {
        await clearImagePaths(database);
      }
    },

    /** Saves the small poster of a search result, and returns its path. */
    downloadThumbnail: (source, signal) =>
      saveImage({ kind: 'thumbnail', source }, THUMBNAIL_DIRECTORY, signal),

    removeThumbnails: () => appFiles.remove(THUMBNAIL_DIRECTORY),
  };
};
