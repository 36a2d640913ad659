import { unzipSync } from 'fflate';

import { getFileExtension, getFileName } from '../../utils/filePaths';
import { PageError } from '../PageError';
import { checkFileSize, createInvalidRomError, readUserFile } from './gameFiles';

// The largest cartridges, for the N64, hold 64 MB. Some fan-made ones are a little larger.
const MAXIMUM_CARTRIDGE_MEGABYTES = 96;

const unzipEntries = (zipName, zipBytes, filter) => {
  try {
    return unzipSync(zipBytes, { filter });
  } catch (error) {
    throw new PageError('invalidZip', error.message, { fileName: getFileName(zipName) });
  }
};

/** Returns the `{ name, bytes }` of the largest ROM in a zip file. */
export const unzipCartridge = (zipName, zipBytes, extensions) => {
  const entries = [];
  unzipEntries(zipName, zipBytes, (entry) => {
    entries.push(entry);
    return false;
  });
  // The largest, because a README.md or a macOS "._" file can have a ROM's extension.
  const [rom] = entries
    .filter(({ name }) => extensions.includes(getFileExtension(name)))
    .sort((first, second) => second.originalSize - first.originalSize);
  if (!rom) {
    throw new PageError('invalidZip', `${zipName} has no ${extensions.join(', ')} entry`, {
      fileName: getFileName(zipName),
    });
  }
  checkFileSize({ name: rom.name, sizeBytes: rom.originalSize }, MAXIMUM_CARTRIDGE_MEGABYTES);
  // Selected by index, because any number of entries can have the same name.
  const romIndex = entries.indexOf(rom);
  let index = 0;
  const bytes = unzipEntries(zipName, zipBytes, () => index++ === romIndex)[rom.name];
  return { name: rom.name, bytes };
};

/** Returns a cartridge's one entry for the core's file system: `[{ path, bytes }]`. */
export const loadCartridge = async (file, { cartridgeExtensions, isPlausibleRom }) => {
  checkFileSize(file, MAXIMUM_CARTRIDGE_MEGABYTES);
  const fileBytes = await readUserFile(file);
  const { name, bytes } =
    getFileExtension(file.name) === 'zip'
      ? unzipCartridge(file.name, fileBytes, cartridgeExtensions)
      : { name: file.name, bytes: fileBytes };
  if (!isPlausibleRom(bytes)) throw createInvalidRomError(file.name, `${name} has no ROM header`);
  // The name is kept because cores read a region tag such as "(Europe)" from it.
  return [{ path: getFileName(name), bytes }];
};
