import { Buffer } from 'buffer';
import { inflateSync } from 'fflate';

import { getFileName } from '../../utils/filePaths';
import { findZipDataOffset, listZipEntries, STORED_METHOD } from '../games/library/readZip';
import { createBackupError } from './backupErrors';
import { HEADER_NAME, LIMITS } from './backupFormat';

// Bytes cross from native code as base64, which holds the JavaScript thread.
const CHUNK_BYTES = 512 * 1024;
// Room for each entry's name under a long directory name.
const MAXIMUM_DIRECTORY_BYTES = LIMITS.fileCount * 256;
const FIRST_ENTRY_NAME_OFFSET = 30;

const throwReadError = (error) => {
  throw createBackupError('readFailed', error.message, error);
};

const createReader = (storage, location) => async (start, length) => {
  const bytes = Buffer.alloc(length);
  let readCount = 0;
  for (let offset = 0; offset < length; offset += CHUNK_BYTES) {
    const range = { offset: start + offset, length: Math.min(CHUNK_BYTES, length - offset) };
    const chunk = await storage.readBytes(location, range).catch(throwReadError);
    bytes.set(chunk, offset);
    readCount += chunk.length;
  }
  return bytes.slice(0, readCount);
};

/** A backup begins with its header entry, so one that has lost its end is still recognised. */
const describeMissingHeader = async (read, location) => {
  const firstName = await read(FIRST_ENTRY_NAME_OFFSET, HEADER_NAME.length);
  const reason = firstName.toString() === HEADER_NAME ? 'truncated' : 'notBackup';
  return createBackupError(reason, `The zip directory of ${location} lists no ${HEADER_NAME}`);
};

const inflateEntry = (bytes, { name, sizeBytes }) => {
  try {
    // A fixed output buffer keeps an entry that understates its size from filling the memory.
    return inflateSync(bytes, { out: new Uint8Array(sizeBytes) });
  } catch (error) {
    throw createBackupError('damaged', `Entry ${name} does not inflate`, error);
  }
};

/**
 * Opens the zip file at `location`. Entries are only looked up by name, and no name in the file
 * ever becomes a path. A backup that was extracted and zipped again, in a directory, opens too.
 */
export const openArchive = async (storage, location) => {
  const fileInfo = await storage.getFileInfo(location).catch(throwReadError);
  if (!fileInfo) {
    throw createBackupError('readFailed', `No file exists at ${location}`);
  }
  if (fileInfo.sizeBytes > LIMITS.archiveBytes) {
    throw createBackupError('tooLarge', `${location} has ${fileInfo.sizeBytes} bytes`);
  }
  const read = createReader(storage, location);
  const entries = await listZipEntries(read, fileInfo.sizeBytes, MAXIMUM_DIRECTORY_BYTES);
  const header = entries.find(({ name }) => getFileName(name) === HEADER_NAME);
  if (!header) {
    throw await describeMissingHeader(read, location);
  }
  if (
    entries.length > LIMITS.fileCount ||
    entries.some((entry) => Math.max(entry.sizeBytes, entry.compressedBytes) > LIMITS.entryBytes)
  ) {
    throw createBackupError('tooLarge', `The entries of ${location} exceed the limits`);
  }
  const directory = header.name.slice(0, -HEADER_NAME.length);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  return {
    hasEntry: (name) => entriesByName.has(directory + name),

    readEntry: async (name) => {
      const entry = entriesByName.get(directory + name);
      const dataOffset = entry && (await findZipDataOffset(read, entry));
      if (!dataOffset) {
        throw createBackupError('damaged', `Entry ${name} is missing or unreadable`);
      }
      const bytes = await read(dataOffset, entry.compressedBytes);
      return entry.method === STORED_METHOD ? bytes : inflateEntry(bytes, entry);
    },
  };
};
