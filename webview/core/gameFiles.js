import { getFileName } from '../../utils/filePaths';
import { PageError, rethrowAs } from '../PageError';
import { readBytes } from '../readUri';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Throws if the file `name` of `sizeBytes` exceeds `limitMegabytes`. */
export const checkFileSize = ({ name, sizeBytes }, limitMegabytes) => {
  if (sizeBytes <= limitMegabytes * BYTES_PER_MEGABYTE) return;
  throw new PageError('fileTooLarge', `${name} has ${sizeBytes} bytes`, {
    fileName: getFileName(name),
    limitMegabytes,
  });
};

/** Reads a user's file with `read`, naming it if that fails. */
export const readUserFile = ({ name, uri }, read = readBytes) =>
  read(uri).catch(rethrowAs('fileUnreadable', { fileName: getFileName(name) }));

export const createInvalidRomError = (name, message) =>
  new PageError('invalidRom', message, { fileName: getFileName(name) });
