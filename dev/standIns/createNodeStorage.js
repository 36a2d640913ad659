import { randomUUID } from 'node:crypto';
import { open, readdir, realpath, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { INTERNAL_LOCATION } from '../locations';

const isWithin = (parentPath, childPath) =>
  childPath === parentPath || childPath.startsWith(`${parentPath}${path.sep}`);

const createMissingError = (location) =>
  Object.assign(new Error(`ENOENT: no such location: ${location}`), { code: 'ENOENT' });

/**
 * The file functions of the `storage` adapter, on directories of this computer. `mountVolume`
 * gives a directory an Android location such as /storage/1A2B-3C4D; nothing else is readable.
 */
export const createNodeStorage = () => {
  const directoriesByLocation = new Map();

  const findVolume = (location) => {
    const volume = [...directoriesByLocation].find(([volumeLocation]) =>
      isWithin(volumeLocation, location),
    );
    if (!volume) {
      throw createMissingError(location);
    }
    const [volumeLocation, directory] = volume;
    return { directory, hostPath: path.join(directory, location.slice(volumeLocation.length)) };
  };

  /** Rejects a location that leaves its volume through `..` or a symbolic link. */
  const resolveHostPath = async (location) => {
    const { directory, hostPath } = findVolume(location);
    const resolvedPath = await realpath(hostPath);
    if (!isWithin(directory, resolvedPath)) {
      throw createMissingError(location);
    }
    return resolvedPath;
  };

  const getFileInfo = (hostPath) =>
    stat(hostPath).then(
      (stats) => ({
        isDirectory: stats.isDirectory(),
        sizeBytes: stats.size,
        modifiedMs: Math.floor(stats.mtimeMs),
      }),
      // Android reports a dangling symbolic link as an empty file.
      () => ({ isDirectory: false, sizeBytes: 0, modifiedMs: 0 }),
    );

  return {
    mountVolume: async (location, directory) => {
      directoriesByLocation.set(location, await realpath(directory));
    },
    unmountVolume: async (location) => {
      directoriesByLocation.delete(location);
    },
    resolveHostPath,

    listVolumes: async () =>
      [...directoriesByLocation.keys()].map((location) => ({
        location,
        name: path.posix.basename(location),
        isRemovable: location !== INTERNAL_LOCATION,
      })),

    listDirectory: async (location) => {
      const hostPath = await resolveHostPath(location);
      const names = await readdir(hostPath);
      return Promise.all(
        names.map(async (name) => ({
          name,
          location: `${location}/${name}`,
          ...(await getFileInfo(path.join(hostPath, name))),
        })),
      );
    },

    getFileInfo: (location) =>
      resolveHostPath(location)
        .then(getFileInfo)
        .then(
          ({ sizeBytes, modifiedMs }) => ({ sizeBytes, modifiedMs }),
          () => null,
        ),

    readBytes: async (location, { offset, length }) => {
      const file = await open(await resolveHostPath(location));
      try {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await file.close();
      }
    },

    writeNewFile: async (directoryLocation, name, chunks) => {
      const directory = await resolveHostPath(directoryLocation);
      const partialPath = path.join(directory, `snug-${randomUUID()}.partial`);
      try {
        await writeFile(partialPath, chunks);
        const names = await readdir(directory);
        if (names.some((existingName) => existingName.toLowerCase() === name.toLowerCase())) {
          throw new Error(`EEXIST: ${directoryLocation} already holds "${name}"`);
        }
        await rename(partialPath, path.join(directory, path.basename(name)));
      } finally {
        await rm(partialPath, { force: true });
      }
    },

    getUri: (location) => pathToFileURL(location).href,

    hasAccess: async () => true,
    requestAccess: async () => true,
  };
};
