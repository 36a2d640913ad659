import { parseBlob, selectCover } from 'music-metadata';

import { composeAccents } from '../../utils/titleKeys';
import { getAudioMimeType } from './audioFormats';
import { createBlockReader } from './createBlockReader';
import { inspectTagLayout } from './inspectTagLayout';

// Without a limit, a parser searches the whole of a damaged file for audio.
const TAG_LIMIT_BYTES = 256 * 1024;
// What a box with 1 GB can hold twice over, as blocks and as the parser's copy.
const PICTURE_LIMIT_BYTES = 16 * 1024 * 1024;
const MAXIMUM_TEXT_LENGTH = 300;
const MAXIMUM_NUMBER = 9999;

/** Returns null for a damaged file, and rejects when the file cannot be read. */
const parseFile = async (storage, file, { skipCovers }) => {
  const { sizeBytes } = file.sizeBytes === null ? await storage.getFileInfo(file.location) : file;
  const reader = createBlockReader(storage, { location: file.location, sizeBytes });
  const { pictureBytes, pictureRanges } = skipCovers
    ? await inspectTagLayout((start, end) =>
        reader.readRange(start, end, { limitBytes: TAG_LIMIT_BYTES }),
      )
    : { pictureBytes: Infinity, pictureRanges: [] };
  const readOptions = {
    limitBytes: TAG_LIMIT_BYTES + Math.min(pictureBytes, PICTURE_LIMIT_BYTES),
    skippedRanges: pictureRanges,
  };

  let limitOffset = null;
  const readBuffer = async (start, end) => {
    const bytes = await reader.readRange(start, end, readOptions);
    if (!bytes) {
      limitOffset = start;
      throw new RangeError(`Reading ${start}-${end} exceeds ${readOptions.limitBytes} bytes`);
    }
    return bytes.buffer;
  };
  const parseUpTo = (size) =>
    parseBlob(
      {
        size,
        type: getAudioMimeType(file.name),
        slice: (start, end) => ({ arrayBuffer: () => readBuffer(start, end) }),
      },
      { skipCovers, maxMemoryAllocation: PICTURE_LIMIT_BYTES },
    ).catch(() => null);

  let metadata = await parseUpTo(sizeBytes);
  if (!metadata && limitOffset !== null) {
    // The tags before the limit are still good. A duration from part of the file is not.
    metadata = { common: (await parseUpTo(limitOffset))?.common };
  }
  if (reader.readError) {
    throw reader.readError;
  }
  return metadata;
};

const cleanText = (text = '') =>
  composeAccents(text.slice(0, MAXIMUM_TEXT_LENGTH).replaceAll('\0', ' ').trim()) || undefined;

const cleanNumber = (number) => (number > 0 && number <= MAXIMUM_NUMBER ? number : undefined);

/**
 * Reads the tags of `file`, which is `{ name, location, sizeBytes }`. A missing tag is undefined,
 * as is every tag of a damaged file. Rejects only when the file cannot be read.
 */
export const readTags = async (storage, file) => {
  const { common = {}, format = {} } = (await parseFile(storage, file, { skipCovers: true })) ?? {};
  return {
    title: cleanText(common.title),
    artist: cleanText(common.artist),
    album: cleanText(common.album),
    albumArtist: cleanText(common.albumArtist),
    year: cleanNumber(common.year),
    discNumber: cleanNumber(common.discNumber),
    trackNumber: cleanNumber(common.trackNumber),
    durationSec:
      Number.isFinite(format.duration) && format.duration > 0 ? format.duration : undefined,
  };
};

/** Returns the bytes of the front cover in the tags of `file`, or null. Rejects like readTags. */
export const readEmbeddedCover = async (storage, file) => {
  const metadata = await parseFile(storage, file, { skipCovers: false });
  return selectCover(metadata?.common?.picture)?.data ?? null;
};
