import { mkdir, mkdtemp, rename, rm, truncate, utimes, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

// Large enough that no rule takes the file for a sample. The files are sparse.
const DEFAULT_SIZE_BYTES = 900_000_000;
const FIRST_MODIFIED_SEC = 1_700_000_000;

let writtenFileCount = 0;

const writeDriveFile = async (hostPath, content) => {
  await mkdir(path.dirname(hostPath), { recursive: true });
  const isSize = typeof content === 'number';
  await writeFile(hostPath, isSize ? '' : content);
  if (isSize) {
    await truncate(hostPath, content);
  }
  // Distinct times, however fast the test writes.
  writtenFileCount += 1;
  const modifiedSec = FIRST_MODIFIED_SEC + writtenFileCount;
  await utimes(hostPath, modifiedSec, modifiedSec);
};

/**
 * Mounts a new temporary directory in `storage`, which comes from `createNodeStorage`. `files` is
 * an array of relative paths, or an object whose values are text, bytes or a size in bytes.
 */
export const createTemporaryDrive = async (
  storage,
  files = [],
  { location = '/storage/1A2B-3C4D' } = {},
) => {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'snug-drive-'));
  const getHostPath = (relativePath) => path.join(directory, relativePath);

  const drive = {
    directory,
    location,
    getHostPath,
    writeFiles: async (newFiles) => {
      const entries = Array.isArray(newFiles)
        ? newFiles.map((relativePath) => [relativePath, DEFAULT_SIZE_BYTES])
        : Object.entries(newFiles);
      for (const [relativePath, content] of entries) {
        await writeDriveFile(getHostPath(relativePath), content);
      }
    },
    moveFile: async (fromPath, toPath) => {
      await mkdir(path.dirname(getHostPath(toPath)), { recursive: true });
      await rename(getHostPath(fromPath), getHostPath(toPath));
    },
    removeFile: (relativePath) => rm(getHostPath(relativePath), { recursive: true }),
    unmount: () => storage.unmountVolume(drive.location),
    mount: (newLocation = drive.location) => {
      drive.location = newLocation;
      return storage.mountVolume(newLocation, directory);
    },
    dispose: () => rm(directory, { recursive: true, force: true }),
  };

  await drive.writeFiles(files);
  await drive.mount();
  return drive;
};
