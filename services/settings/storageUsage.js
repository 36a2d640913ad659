import { getDatabaseSizeBytes } from '../../database/getDatabaseSizeBytes';

/** The app files of each kind of cache, and of each kind of the user's own data. */
const DIRECTORIES = {
  filmArtwork: ['cache/tmdb'],
  recipePictures: ['cache/recipes'],
  albumCovers: ['cache/covers'],
  temporaryCopies: [
    'cache/backup',
    'cache/core-imports',
    'cache/game-files',
    'cache/game-playlist',
    'cache/tmdb-search',
  ],
  gameSaves: ['saves'],
  cores: ['cores', 'bios'],
};

const sumSizes = (sizes) => sizes.reduce((totalBytes, sizeBytes) => totalBytes + sizeBytes, 0);

/** Resolves to `{ sizes, totalBytes, freeBytes }`. `sizes` holds each kind above, and `database`. */
export const measureStorage = async ({ appFiles, database }) => {
  const sizes = { database: await getDatabaseSizeBytes(database) };
  for (const [kind, directories] of Object.entries(DIRECTORIES)) {
    sizes[kind] = sumSizes(await Promise.all(directories.map(appFiles.getSizeBytes)));
  }
  const freeBytes = await appFiles.getFreeBytes();
  return { sizes, totalBytes: sumSizes(Object.values(sizes)), freeBytes };
};

/** Removes what can be downloaded or derived again. Each area restores its own pictures. */
export const clearCaches = async ({ appFiles, systemInfo }, { media, music, recipes }) => {
  for (const directory of DIRECTORIES.temporaryCopies) {
    await appFiles.remove(directory);
  }
  await recipes.clearCache();
  await music.clearCovers();
  await media.resetImages();
  await systemInfo.clearImageCache();
};
