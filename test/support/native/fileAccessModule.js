import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import path from 'node:path';

import { getChildUri, resolveLocation } from './documentProviders';
import { createCodedError, fakeDevice, FILES_DIRECTORY, getHostPath } from './fakeDevice';

const resolveHostPath = (location) => getHostPath(resolveLocation(location));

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
  getConstants: () => ({ DocumentDir: FILES_DIRECTORY }),
  exists: async (location) => getStats(location) !== undefined,
  isDir: async (location) => isDirectory(location),
  cp: async (source, target) => fs.copyFileSync(resolveHostPath(source), getHostPath(target)),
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
