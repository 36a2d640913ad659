import { getFileName } from '../../utils/filePaths';
import { hasRangeReads } from '../capabilities';
import { PageError } from '../PageError';
import { readBytes, readText } from '../readUri';
import { createInvalidRomError, readUserFile } from './gameFiles';
import { planDiscFiles } from './planDiscFiles';

// Android, the app and the core need the rest of the device's memory.
const MAXIMUM_MEMORY_FRACTION = 0.25;
const BYTES_PER_GIGABYTE = 1024 ** 3;

/** Reads the last byte, so that a missing or shortened image fails now and not in the game. */
const checkReadable = (file) => {
  if (file.sizeBytes === 0) throw createInvalidRomError(file.name, `${file.name} is empty`);
  return readUserFile(file, (uri) => readBytes(uri, { offset: file.sizeBytes - 1, length: 1 }));
};

const checkMemory = (game, images) => {
  const totalBytes = images.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  const limitBytes = (navigator.deviceMemory ?? 1) * BYTES_PER_GIGABYTE * MAXIMUM_MEMORY_FRACTION;
  if (totalBytes <= limitBytes) return;
  throw new PageError('notEnoughMemory', `${totalBytes} bytes exceed the limit of ${limitBytes}`, {
    fileName: getFileName(game.name),
  });
};

/**
 * Returns a disc game's entries for the core's file system. An image stays a `{ path, file }` to be
 * read in ranges. Where the WebView cannot do that, it is loaded whole as `{ path, bytes }`.
 */
export const loadDiscs = async (files) => {
  const [entries, canReadRanges] = await Promise.all([
    planDiscFiles(files, (sheet) => readUserFile(sheet, readText)),
    hasRangeReads(),
  ]);
  const images = entries.map(({ file }) => file).filter(Boolean);
  if (canReadRanges) {
    await Promise.all(images.map(checkReadable));
    return entries;
  }
  checkMemory(files[0], images);
  return Promise.all(
    entries.map(async (entry) =>
      entry.file ? { path: entry.path, bytes: await readUserFile(entry.file) } : entry,
    ),
  );
};
