import { Buffer } from 'buffer';
import { Directory } from 'expo-file-system';
import { Dirs, FileSystem } from 'react-native-file-access';
import uuid from 'react-native-uuid';

import { requestPathWriteAccess } from './access';
import { listDirectory } from './listDirectory';
import { isContentUri } from './locations';

// With this type, a document provider adds no extension to the name.
const BINARY_MIME_TYPE = 'application/octet-stream';

// `unlink` rejects for a missing file, and for any file on a drive that has been unplugged.
const removeIfPossible = (location) => FileSystem.unlink(location).catch(() => {});

/** A picked directory's file cannot be appended to, so the content is first gathered in the cache. */
const stageChunks = async (stagingPath, chunks) => {
  let sizeBytes = 0;
  await FileSystem.writeFile(stagingPath, '');
  for await (const chunk of chunks) {
    await FileSystem.appendFile(stagingPath, Buffer.from(chunk).toString('base64'), 'base64');
    sizeBytes += chunk.length;
  }
  return sizeBytes;
};

/** Returns the location of a new empty file. Creating it first finds a read-only drive at once. */
const createPartialFile = async (directoryLocation) => {
  const name = `snug-${uuid.v4()}.partial`;
  if (isContentUri(directoryLocation)) {
    try {
      return new Directory(directoryLocation).createFile(name, BINARY_MIME_TYPE).uri;
    } catch (cause) {
      throw new Error(`EACCES: the provider created no file in ${directoryLocation}`, { cause });
    }
  }
  await requestPathWriteAccess();
  await FileSystem.writeFile(`${directoryLocation}/${name}`, '');
  return `${directoryLocation}/${name}`;
};

const renamePartialFile = async (partialLocation, directoryLocation, name) => {
  // FAT and Android's shared storage ignore case.
  const entries = await listDirectory(directoryLocation);
  if (entries.some((entry) => entry.name.toLowerCase() === name.toLowerCase())) {
    throw new Error(`EEXIST: ${directoryLocation} already holds "${name}"`);
  }
  if (isContentUri(directoryLocation)) {
    await FileSystem.mv(partialLocation, name);
    return;
  }
  const location = `${directoryLocation}/${name}`;
  try {
    await FileSystem.mv(partialLocation, location);
  } catch (error) {
    // When a rename fails, `mv` copies instead, and may leave part of that copy.
    await removeIfPossible(location);
    throw error;
  }
};

export const writeNewFile = async (directoryLocation, name, chunks) => {
  const partialLocation = await createPartialFile(directoryLocation);
  // Android empties the cache directory if a killed process leaves this file behind.
  const stagingPath = `${Dirs.CacheDir}/${uuid.v4()}`;
  try {
    const sizeBytes = await stageChunks(stagingPath, chunks);
    await FileSystem.cp(stagingPath, partialLocation);
    const { size } = await FileSystem.stat(partialLocation);
    if (size !== sizeBytes) {
      throw new Error(`Wrote ${size} of ${sizeBytes} bytes to ${partialLocation}`);
    }
    await renamePartialFile(partialLocation, directoryLocation, name);
  } catch (error) {
    await removeIfPossible(partialLocation);
    throw error;
  } finally {
    await removeIfPossible(stagingPath);
  }
};
