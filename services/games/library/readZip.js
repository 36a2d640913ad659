import { Buffer } from 'buffer';
import { Inflate } from 'fflate';

// `read(offset, length)` resolves to a Buffer, which is shorter at the end of the file.

const END_RECORD_SIGNATURE = 'PK\x05\x06';
const END_RECORD_BYTES = 22;
// The end record is followed by a comment, which is nearly always short.
const TAIL_LENGTHS_BYTES = [256, END_RECORD_BYTES + 0xffff];
const ENTRY_HEADER_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;
// Hundreds of entries. A zip file that holds a game has a few.
const MAXIMUM_DIRECTORY_BYTES = 64 * 1024;
const CHUNK_BYTES = 4096;
// Deflate's uncompressed blocks, which give no output until they end, hold up to 64 KB.
const MAXIMUM_COMPRESSED_BYTES = 80 * 1024;
export const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

const readEndRecord = async (read, sizeBytes) => {
  for (const length of TAIL_LENGTHS_BYTES) {
    const tail = await read(Math.max(sizeBytes - length, 0), length);
    const offset = tail.lastIndexOf(END_RECORD_SIGNATURE);
    if (offset >= 0 && offset + END_RECORD_BYTES <= tail.length) {
      return { length: tail.readUInt32LE(offset + 12), offset: tail.readUInt32LE(offset + 16) };
    }
  }
  return null;
};

/** Returns the entries in a zip file's central directory, or none for a damaged file. */
export const listZipEntries = async (
  read,
  sizeBytes,
  maxDirectoryBytes = MAXIMUM_DIRECTORY_BYTES,
) => {
  const range = await readEndRecord(read, sizeBytes);
  if (!range || range.length === 0) {
    return [];
  }
  const directory = await read(range.offset, Math.min(range.length, maxDirectoryBytes));
  const entries = [];
  let offset = 0;
  while (offset + ENTRY_HEADER_BYTES <= directory.length) {
    const nameOffset = offset + ENTRY_HEADER_BYTES;
    const nameEnd = nameOffset + directory.readUInt16LE(offset + 28);
    entries.push({
      name: directory.toString('utf8', nameOffset, nameEnd),
      method: directory.readUInt16LE(offset + 10),
      compressedBytes: directory.readUInt32LE(offset + 20),
      sizeBytes: directory.readUInt32LE(offset + 24),
      headerOffset: directory.readUInt32LE(offset + 42),
    });
    offset = nameEnd + directory.readUInt16LE(offset + 30) + directory.readUInt16LE(offset + 32);
  }
  return entries;
};

const inflateStart = async (read, { dataOffset, compressedBytes, length }) => {
  const chunks = [];
  let outputBytes = 0;
  const inflater = new Inflate((chunk) => {
    chunks.push(Buffer.from(chunk.subarray(0, length)));
    outputBytes += chunk.length;
  });
  const limitBytes = Math.min(compressedBytes, MAXIMUM_COMPRESSED_BYTES);
  for (let offset = 0; offset < limitBytes && outputBytes < length; offset += CHUNK_BYTES) {
    const input = await read(dataOffset + offset, Math.min(CHUNK_BYTES, compressedBytes - offset));
    try {
      inflater.push(input, offset + CHUNK_BYTES >= compressedBytes);
    } catch {
      // The game page reports the damage when the game is started.
      break;
    }
  }
  return Buffer.concat(chunks, Math.min(outputBytes, length));
};

/** Returns the offset of an entry's data, or null if it is missing or cannot be decompressed. */
export const findZipDataOffset = async (read, entry) => {
  const header = await read(entry.headerOffset, LOCAL_HEADER_BYTES);
  const isReadable =
    header.length === LOCAL_HEADER_BYTES && [STORED_METHOD, DEFLATE_METHOD].includes(entry.method);
  return isReadable
    ? entry.headerOffset + LOCAL_HEADER_BYTES + header.readUInt16LE(26) + header.readUInt16LE(28)
    : null;
};

/** Returns the first `length` bytes of an entry, or fewer if it cannot be decompressed. */
export const readZipEntryStart = async (read, entry, length) => {
  const dataOffset = await findZipDataOffset(read, entry);
  if (dataOffset === null) {
    return Buffer.alloc(0);
  }
  return entry.method === STORED_METHOD
    ? read(dataOffset, Math.min(length, entry.sizeBytes))
    : inflateStart(read, { dataOffset, compressedBytes: entry.compressedBytes, length });
};
