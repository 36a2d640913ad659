import { Buffer } from 'buffer';

import { hashText } from '../../../utils/hashText';
import { UserFacingError } from '../../../utils/UserFacingError';
import { createGamePageError } from '../page/pageErrors';

const COPIES_DIRECTORY = 'cache/game-files';
const PLAYLIST_PATH = 'cache/game-playlist/discs.m3u';
const BYTES_PER_MEGABYTE = 1024 * 1024;
// A copy must leave room for the game's saves.
const RESERVED_BYTES = 64 * BYTES_PER_MEGABYTE;

/** Returns the files that exist, with their current size. The page names any other that it needs. */
const listExistingFiles = async (storage, gameFiles) => {
  const infos = await Promise.all(gameFiles.map(({ location }) => storage.getFileInfo(location)));
  if (!infos[0]) {
    throw createGamePageError({
      code: 'fileUnreadable',
      message: `The launch file ${gameFiles[0].location} does not exist`,
      values: { fileName: gameFiles[0].name },
    });
  }
  return gameFiles.flatMap((file, index) => (infos[index] ? { ...file, ...infos[index] } : []));
};

const checkFreeSpace = async (appFiles, files) => {
  const neededBytes = files.reduce((total, file) => total + file.sizeBytes, RESERVED_BYTES);
  const missingBytes = neededBytes - (await appFiles.getFreeBytes());
  if (missingBytes > 0) {
    throw new UserFacingError(`Copying the game needs ${missingBytes} more free bytes`, {
      messageKey: 'gamePlayer.errors.noSpaceToCopy',
      values: { megabytes: Math.ceil(missingBytes / BYTES_PER_MEGABYTE) },
    });
  }
};

/** Returns a URI for each file. Only the last game's copies are kept, until its files change. */
const copyToCache = async (appFiles, files, onCopy) => {
  const directory = `${COPIES_DIRECTORY}/${hashText(JSON.stringify(files))}`;
  const paths = files.map((file, index) => `${directory}/${index}`);
  const isCopied = await Promise.all(paths.map((path) => appFiles.exists(path)));

  if (!isCopied.every(Boolean)) {
    await appFiles.remove(COPIES_DIRECTORY);
    await checkFreeSpace(appFiles, files);
    onCopy();
    for (const [index, file] of files.entries()) {
      await appFiles.copyFromStorage(file.location, paths[index]);
    }
  }
  return paths.map((path) => appFiles.getUri(path));
};

const writePlaylist = async (appFiles, discs) => {
  const sortedDiscs = [...discs].sort((first, second) => first.discNumber - second.discNumber);
  // Without "./", a name that starts with "#" would be a comment.
  const bytes = Uint8Array.from(Buffer.from(sortedDiscs.map(({ name }) => `./${name}\n`).join('')));
  await appFiles.writeBytes(PLAYLIST_PATH, bytes);
  return { name: 'discs.m3u', uri: appFiles.getUri(PLAYLIST_PATH), sizeBytes: bytes.length };
};

/**
 * Returns the page's `files` for those of `getGameLaunch`. The WebView cannot read a
 * content:// URI, so such a game is copied, and `onCopy` is called first.
 */
export const prepareGameFiles = async ({ storage, appFiles }, gameFiles, onCopy) => {
  const files = await listExistingFiles(storage, gameFiles);
  const storageUris = files.map(({ location }) => storage.getUri(location));
  const uris = storageUris[0].startsWith('content:')
    ? await copyToCache(appFiles, files, onCopy)
    : storageUris;
  const pageFiles = files.map(({ name, sizeBytes }, index) => ({
    name,
    sizeBytes,
    uri: uris[index],
  }));

  const discs = gameFiles.filter(({ discNumber }) => discNumber !== null);
  return discs.length > 1 ? [await writePlaylist(appFiles, discs), ...pageFiles] : pageFiles;
};
