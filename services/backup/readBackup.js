import { createBackupError, throwIfCancelled } from './backupErrors';
import {
  FORMAT_VERSION,
  getFileEntryName,
  HEADER_NAME,
  HEADER_SCHEMA,
  RECORDS_NAME,
} from './backupFormat';
import { computeBytesSha256 } from './checksums';
import { listTitleIds } from './mergeMedia';
import { openArchive } from './openArchive';
import { validateRecords } from './validateRecords';
import { yieldThread } from './yieldThread';

// On a device, TextDecoder is Expo's, which loops over the bytes in JavaScript.
const DECODED_CHUNK_BYTES = 256 * 1024;

const decodeUtf8 = async (bytes, signal) => {
  const decoder = new TextDecoder();
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += DECODED_CHUNK_BYTES) {
    text += decoder.decode(bytes.subarray(offset, offset + DECODED_CHUNK_BYTES), { stream: true });
    await yieldThread(signal);
  }
  return text + decoder.decode();
};

const parseEntry = async (name, bytes, validate, signal) => {
  try {
    return await validate(JSON.parse(await decodeUtf8(bytes, signal)), signal);
  } catch (error) {
    throwIfCancelled(signal);
    throw createBackupError('damaged', `Entry ${name} does not match its schema`, error);
  }
};

const validateHeader = (header) => HEADER_SCHEMA.parse(header);

const checkReferences = (archive, records) => {
  const titleIds = new Set(records.titles.map(({ id }) => id));
  const checksums = [...records.batterySaves, ...records.earlierSaves, ...records.states]
    .flatMap(({ sha256, thumbSha256 }) => [sha256, thumbSha256])
    .filter(Boolean);
  if (
    !listTitleIds(records).every((id) => titleIds.has(id)) ||
    !checksums.every((sha256) => archive.hasEntry(getFileEntryName(sha256)))
  ) {
    throw createBackupError('damaged', `${RECORDS_NAME} refers to a missing title or file`);
  }
};

/** Returns the validated `records`, and `readFile(sha256)`, which rejects for a damaged file. */
export const readBackup = async ({ appFiles, storage }, location, signal) => {
  const archive = await openArchive(storage, location);

  const readVerifiedEntry = async (name, sha256) => {
    const bytes = await archive.readEntry(name);
    if ((await computeBytesSha256(appFiles, bytes)) !== sha256) {
      throw createBackupError('damaged', `Entry ${name} does not have the SHA-256 ${sha256}`);
    }
    return bytes;
  };

  const headerBytes = await archive.readEntry(HEADER_NAME);
  const header = await parseEntry(HEADER_NAME, headerBytes, validateHeader, signal);
  if (header.version > FORMAT_VERSION) {
    throw createBackupError('tooNew', `Format ${header.version} exceeds ${FORMAT_VERSION}`);
  }
  const recordBytes = await readVerifiedEntry(RECORDS_NAME, header.recordsSha256);
  const records = await parseEntry(RECORDS_NAME, recordBytes, validateRecords, signal);
  checkReferences(archive, records);
  return { records, readFile: (sha256) => readVerifiedEntry(getFileEntryName(sha256), sha256) };
};
