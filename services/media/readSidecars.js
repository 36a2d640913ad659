import { parseSidecarName } from '../../utils/parseSidecarName';

// An NFO with a full cast list is about 50 kB.
export const MAXIMUM_NFO_SIZE_BYTES = 256_000;

const readSidecar = async (file, storage) => {
  const sidecar = file.role === 'companion' ? parseSidecarName(file.name) : null;
  if (sidecar?.kind !== 'nfo') {
    return { ...file, sidecar };
  }
  if (file.sizeBytes > MAXIMUM_NFO_SIZE_BYTES) {
    return { ...file, sidecar: { ...sidecar, nfo: {} } };
  }
  // A picked directory reports no sizes, so the read itself is limited too.
  const range = { offset: 0, length: file.sizeBytes ?? MAXIMUM_NFO_SIZE_BYTES };
  const bytes = await storage.readBytes(file.location, range).catch(() => null);
  // The XML parser and the encoding tables stay off the startup path.
  const { parseNfo } = require('../../utils/parseNfo');
  return bytes && { ...file, sidecar: { ...sidecar, nfo: parseNfo(bytes) } };
};

/**
 * Returns `files` with a `sidecar` on each NFO and image. An NFO that cannot be read is left out,
 * so that the next scan takes it for a new file and tries again.
 */
export const readSidecars = async (files, storage) =>
  (await Promise.all(files.map((file) => readSidecar(file, storage)))).filter(Boolean);
