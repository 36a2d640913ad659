import { format } from 'date-fns/format';
import { strToU8, Zip, ZipPassThrough } from 'fflate';

import { readUserRecords } from '../../database/backup/backupRepository';
import { listParsedTitles } from '../../database/backup/mediaRecords';
import { createBackupError, describeWriteError, throwIfCancelled } from './backupErrors';
import {
  FORMAT_VERSION,
  getFileEntryName,
  HEADER_NAME,
  LIMITS,
  RECORDS_NAME,
} from './backupFormat';
import { addChecksums, computeBytesSha256 } from './checksums';
import { listTitleIds } from './mergeMedia';
import { validateRecords } from './validateRecords';

// Each chunk's CRC and base64 hold the JavaScript thread.
const CHUNK_BYTES = 128 * 1024;
// An entry's local header, data descriptor and directory record, with its name twice.
const ENTRY_OVERHEAD_BYTES = 256;
// A zip file cannot hold a date before 1980, which a box without a clock battery may report.
const ENTRY_DATE = new Date(2000, 0);

const collectRecords = async ({ database, appFiles }) => {
  const records = await readUserRecords(database);
  return {
    ...records,
    createdAt: Date.now(),
    titles: await listParsedTitles(database, listTitleIds(records)),
    batterySaves: await addChecksums(appFiles, records.batterySaves),
    earlierSaves: await addChecksums(appFiles, records.earlierSaves),
    states: await addChecksums(appFiles, records.states),
  };
};

const createJsonEntry = (name, value) => {
  const bytes = strToU8(JSON.stringify(value));
  return { name, sizeBytes: bytes.length, read: () => bytes };
};

/** Files with equal content share one entry. */
const listFileEntries = async (appFiles, { batterySaves, earlierSaves, states }) => {
  const pathsBySha256 = new Map(
    [...batterySaves, ...earlierSaves, ...states].flatMap((save) => [
      [save.sha256, save.filePath],
      ...(save.thumbSha256 ? [[save.thumbSha256, save.thumbPath]] : []),
    ]),
  );
  const entries = [];
  for (const [sha256, path] of pathsBySha256) {
    const sizeBytes = await appFiles.getSizeBytes(path);
    entries.push({
      name: getFileEntryName(sha256),
      sizeBytes,
      read: () => appFiles.readBytes(path),
    });
  }
  return entries;
};

const listEntries = async (appFiles, records, signal) => {
  // Validation drops the device's paths, and proves that this release can read what it writes.
  const recordsEntry = createJsonEntry(RECORDS_NAME, await validateRecords(records, signal));
  const recordsSha256 = await computeBytesSha256(appFiles, recordsEntry.read());
  return [
    createJsonEntry(HEADER_NAME, { version: FORMAT_VERSION, recordsSha256 }),
    recordsEntry,
    ...(await listFileEntries(appFiles, records)),
  ];
};

/** Returns the size of the zip file at most, and throws if a restore would refuse it. */
const measureArchive = (entries) => {
  const sizeBytes = entries.reduce((sum, entry) => sum + entry.sizeBytes + ENTRY_OVERHEAD_BYTES, 0);
  if (
    sizeBytes > LIMITS.archiveBytes ||
    entries.length > LIMITS.fileCount ||
    entries.some((entry) => entry.sizeBytes > LIMITS.entryBytes)
  ) {
    throw createBackupError(
      'tooMuchData',
      `${entries.length} entries of ${sizeBytes} bytes exceed the limits`,
    );
  }
  return sizeBytes;
};

/** Entries are stored uncompressed, since states and thumbnails are compressed already. */
const generateZipChunks = async function* (entries) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  for (const { name, read } of entries) {
    const bytes = await read();
    const file = Object.assign(new ZipPassThrough(name), { mtime: ENTRY_DATE });
    zip.add(file);
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      file.push(bytes.subarray(offset, offset + CHUNK_BYTES));
      yield* chunks.splice(0);
    }
    file.push(new Uint8Array(0), true);
  }
  zip.end();
  yield* chunks;
};

const chooseFileName = async (storage, directoryLocation, createdAt) => {
  const entries = await storage.listDirectory(directoryLocation);
  const takenNames = new Set(entries.map(({ name }) => name.toLowerCase()));
  const stem = `Snug backup ${format(createdAt, 'yyyy-MM-dd HH.mm')}`;
  let name = `${stem}.zip`;
  for (let number = 2; takenNames.has(name.toLowerCase()); number += 1) {
    name = `${stem} (${number}).zip`;
  }
  return name;
};

/** Writes a new backup into `directoryLocation`, and returns its `{ name, sizeBytes }`. */
export const writeBackup = async (context, directoryLocation, { signal, onProgress } = {}) => {
  const { appFiles, storage } = context;
  const records = await collectRecords(context);
  const entries = await listEntries(appFiles, records, signal);
  const expectedBytes = measureArchive(entries);
  let sizeBytes = 0;

  const generateReportedChunks = async function* () {
    for await (const chunk of generateZipChunks(entries)) {
      throwIfCancelled(signal);
      yield chunk;
      sizeBytes += chunk.length;
      onProgress?.(sizeBytes / expectedBytes);
    }
  };

  try {
    const name = await chooseFileName(storage, directoryLocation, records.createdAt);
    await storage.writeNewFile(directoryLocation, name, generateReportedChunks());
    return { name, sizeBytes };
  } catch (error) {
    throw describeWriteError(error);
  }
};
