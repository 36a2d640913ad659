import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import path from 'node:path';

import { getChildUri, resolveLocation } from './documentProviders';
import {
  CACHE_DIRECTORY,
  createCodedError,
  fakeDevice,
  FILES_DIRECTORY,
  getHostPath,
} from './fakeDevice';

const resolveHostPath = (location) => getHostPath(resolveLocation(location));

const resolveWritableHostPath = (location) => {
  if (fakeDevice.readOnlyPaths.some((root) => resolveLocation(location).startsWith(root))) {
    throw new Error(`${location}: open failed: EROFS (Read-only file system)`);
  }
  return resolveHostPath(location);
};

const getStats = (location) => {
  if (location.startsWith('content://')) {
    fakeDevice.providerQueryCount += 1;
  }
  return fs.statSync(resolveHostPath(location), { throwIfNoEntry: false });
};

const statFile = (location) => {
  const stats = getStats(location);
  return {
    filename: path.basename(resolveLocation(location)),
    lastModified: Math.floor(stats?.mtimeMs ?? 0),
    path: location,
    size: stats?.size ?? 0,
    type: stats?.isDirectory() ? 'directory' : 'file',
  };
};

const isDirectory = (location) => getStats(location)?.isDirectory() ?? false;

/** FileAccessModule.kt of react-native-file-access. */
export const fileAccessModule = {
  getConstants: () => ({ CacheDir: CACHE_DIRECTORY, DocumentDir: FILES_DIRECTORY }),
  exists: async (location) => getStats(location) !== undefined,
  isDir: async (location) => isDirectory(location),
  cp: async (source, target) =>
    fs.copyFileSync(resolveHostPath(source), resolveWritableHostPath(target)),
  writeFile: async (location, data, encoding) =>
    fs.writeFileSync(resolveWritableHostPath(location), data, encoding),
  appendFile: async (filePath, data, encoding) =>
    fs.appendFileSync(getHostPath(filePath), data, encoding),
  unlink: async (location) => fs.unlinkSync(resolveWritableHostPath(location)),

  // For a content URI, `target` is the new name.
  mv: async (source, target) =>
    fs.renameSync(
      resolveWritableHostPath(source),
      source.startsWith('content://')
        ? path.join(path.dirname(resolveHostPath(source)), target)
        : getHostPath(target),
    ),

  hash: async (location, algorithm) =>
    createHash(algorithm)
      .update(fs.readFileSync(resolveHostPath(location)))
      .digest('hex'),
  readFile: async (location, encoding) => fs.readFileSync(resolveHostPath(location), encoding),

  // The result always has `length` bytes, padded with zeros.
  readFileChunk: async (location, offset, length, encoding) => {
    const descriptor = fs.openSync(resolveHostPath(location));
    const data = Buffer.alloc(length);
    fs.readSync(descriptor, data, 0, length, offset);
    fs.closeSync(descriptor);
    return data.toString(encoding);
  },

  stat: async (location) => {
    if (!getStats(location)) {
      throw createCodedError('ENOENT', `'${location}' does not exist.`);
    }
    return statFile(location);
  },

  // DocumentFile.listFiles returns no children, not an error, for a missing directory.
  statDir: async (location) => {
    const names = isDirectory(location) ? fs.readdirSync(resolveHostPath(location)) : [];
    return names.map((name) =>
      statFile(
        location.startsWith('content://') ? getChildUri(location, name) : `${location}/${name}`,
      ),
    );
  },
};
