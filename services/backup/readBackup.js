import { strFromU8 } from 'fflate';

import { createBackupError } from './backupErrors';
import {
  FORMAT_VERSION,
  getFileEntryName,
  HEADER_NAME,
  HEADER_SCHEMA,
  RECORDS_NAME,
  RECORDS_SCHEMA,
} from './backupFormat';
import { computeBytesSha256 } from './checksums';
import { listTitleIds } from './mergeMedia';
import { openArchive } from './openArchive';

const parseEntry = (name, bytes, schema) => {
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch (error) {
    throw createBackupError('damaged', `Entry ${name} does not match its schema`, error);
  }
};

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
export const readBackup = async ({ appFiles, storage }, location) => {
  const archive = await openArchive(storage, location);

  const readVerifiedEntry = async (name, sha256) => {
    const bytes = await archive.readEntry(name);
    if ((await computeBytesSha256(appFiles, bytes)) !== sha256) {
      throw createBackupError('damaged', `Entry ${name} does not have the SHA-256 ${sha256}`);
    }
    return bytes;
  };

  const header = parseEntry(HEADER_NAME, await archive.readEntry(HEADER_NAME), HEADER_SCHEMA);
  if (header.version > FORMAT_VERSION) {
    throw createBackupError('tooNew', `Format ${header.version} exceeds ${FORMAT_VERSION}`);
  }
  const recordBytes = await readVerifiedEntry(RECORDS_NAME, header.recordsSha256);
  const records = parseEntry(RECORDS_NAME, recordBytes, RECORDS_SCHEMA);
  checkReferences(archive, records);
  return { records, readFile: (sha256) => readVerifiedEntry(getFileEntryName(sha256), sha256) };
};
