import { File, Paths } from 'expo-file-system';
import {
  deleteAsync,
  getFreeDiskStorageAsync,
  getInfoAsync,
  makeDirectoryAsync,
  moveAsync,
} from 'expo-file-system/legacy';
import { Dirs, FileSystem, Util } from 'react-native-file-access';
import uuid from 'react-native-uuid';

import { UserFacingError } from '../utils/UserFacingError';
import { getUri } from './storage/locations';

// Stored paths are relative to this directory, so its name must never change.
const ROOT_DIRECTORY_NAME = 'app-files';
const TEMPORARY_DIRECTORY_NAME = 'temporary-files';

const createDirectory = (path) => makeDirectoryAsync(getUri(path), { intermediates: true });
const removePath = (path) => deleteAsync(getUri(path), { idempotent: true });

/** A synchronous write to internal storage avoids base64 encoding, which is slow on Hermes. */
const writeFile = (path, bytes) => {
  const file = new File(getUri(path));
  file.write(bytes);
  // Expo ignores the count that FileChannel.write returns, which is short when the disk fills.
  if (file.size !== bytes.byteLength) {
    throw new UserFacingError(`Wrote ${file.size} of ${bytes.byteLength} bytes to ${path}`, {
      messageKey: 'device.errors.storageFull',
    });
  }
};

export const createDeviceAppFiles = () => {
  const temporaryDirectory = `${Dirs.DocumentDir}/${TEMPORARY_DIRECTORY_NAME}`;
  // A process that is killed during a write leaves its temporary file behind.
  const startupCleanup = removePath(temporaryDirectory).catch(console.warn);

  // Normalising against "/" first keeps `..` segments inside the root directory.
  const resolvePath = (relativePath) =>
    `${Dirs.DocumentDir}/${ROOT_DIRECTORY_NAME}${Paths.normalize(`/${relativePath}`)}`;
  const resolveUri = (relativePath) => getUri(resolvePath(relativePath));

  const replaceFile = async (relativePath, writeTemporaryFile) => {
    const temporaryPath = `${temporaryDirectory}/${uuid.v4()}`;
    await startupCleanup;
    await createDirectory(temporaryDirectory);
    try {
      await writeTemporaryFile(temporaryPath);
      await createDirectory(Util.dirname(resolvePath(relativePath)));
      // This is one rename(2). `File.move` and `FileSystem.mv` can delete the destination first.
      await moveAsync({ from: getUri(temporaryPath), to: resolveUri(relativePath) });
    } catch (error) {
      await removePath(temporaryPath);
      throw error;
    }
  };

  return {
    writeBytes: (relativePath, bytes) =>
      replaceFile(relativePath, (temporaryPath) => writeFile(temporaryPath, bytes)),
    copyFromStorage: (location, relativePath) =>
      replaceFile(relativePath, (temporaryPath) => FileSystem.cp(location, temporaryPath)),
    readBytes: (relativePath) => new File(resolveUri(relativePath)).bytes(),
    exists: (relativePath) => FileSystem.exists(resolvePath(relativePath)),
    remove: (relativePath) => removePath(resolvePath(relativePath)),
    getSizeBytes: async (relativePath) => {
      const { exists, size } = await getInfoAsync(resolveUri(relativePath));
      return exists ? size : 0;
    },
    getFreeBytes: () => getFreeDiskStorageAsync(),
    computeSha256: (relativePath) => FileSystem.hash(resolvePath(relativePath), 'SHA-256'),
    getUri: resolveUri,
  };
};
