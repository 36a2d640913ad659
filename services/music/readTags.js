import { parseBlob, selectCover } from 'music-metadata';

import { composeAccents } from '../../utils/titleKeys';
import { getAudioMimeType } from './audioFormats';
import { createBlockReader } from './createBlockReader';
import { inspectTagLayout } from './inspectTagLayout';
import { findOggAudioOffset, readOggDuration } from './oggPages';

// Without a limit, a parser searches the whole of a damaged file for audio.
const TAG_LIMIT_BYTES = 256 * 1024;
// What a box with 1 GB can hold twice over, as blocks and as the parser's copy.
const PICTURE_LIMIT_BYTES = 16 * 1024 * 1024;
const MAXIMUM_TEXT_LENGTH = 300;
const MAXIMUM_NUMBER = 9999;

const openFile = async (storage, file) => {
  const { sizeBytes } = file.sizeBytes === null ? await storage.getFileInfo(file.location) : file;
  const reader = createBlockReader(storage, { location: file.location, sizeBytes });
  return { reader, sizeBytes, mimeType: getAudioMimeType(file.name) };
};

/**
 * `metadata` is null for a damaged file. `limitOffset` is where `readOptions.limitBytes` stopped
 * the parser, if it did. Rejects when the file cannot be read.
 */
const parseFile = async ({ reader, sizeBytes, mimeType }, readOptions, parserOptions) => {
  let limitOffset = null;
  const readBuffer = async (start, end) => {
    const bytes = await reader.readRange(start, end, readOptions);
    if (!bytes) {
      limitOffset = start;
      throw new RangeError(`Reading ${start}-${end} exceeds ${readOptions.limitBytes} bytes`);
    }
    return bytes.buffer;
  };
  const blob = {
    size: sizeBytes,
    type: mimeType,
    slice: (start, end) => ({ arrayBuffer: () => readBuffer(start, end) }),
  };
  const metadata = await parseBlob(blob, {
    skipCovers: true,
    maxMemoryAllocation: PICTURE_LIMIT_BYTES,
    ...parserOptions,
  }).catch(() => null);
  if (reader.readError) {
    throw reader.readError;
  }
  return { metadata, limitOffset };
};

const parseOggTags = async (file) => {
  const readOptions = { limitBytes: PICTURE_LIMIT_BYTES };
  const readRange = (start, end) => file.reader.readRange(start, end, readOptions);
  const sizeBytes = Math.min(await findOggAudioOffset(readRange), file.sizeBytes);
  const { metadata } = await parseFile({ ...file, sizeBytes }, readOptions);
  const duration = metadata && (await readOggDuration(readRange, file.sizeBytes, metadata.format));
  return { common: metadata?.common, duration };
};

const parseTags = async (file) => {
  const { isOgg, pictureBytes, pictureRanges } = await inspectTagLayout((start, end) =>
    file.reader.readRange(start, end, { limitBytes: TAG_LIMIT_BYTES }),
  );
  if (isOgg) {
    return parseOggTags(file);
  }
  const readOptions = {
    limitBytes: TAG_LIMIT_BYTES + Math.min(pictureBytes, PICTURE_LIMIT_BYTES),
    skippedRanges: pictureRanges,
  };
  const { metadata, limitOffset } = await parseFile(file, readOptions);

  if (!metadata && limitOffset !== null) {
    // The tags before the limit are still good. A duration from part of the file is not.
    const head = await parseFile({ ...file, sizeBytes: limitOffset }, readOptions);
    return { common: head.metadata?.common };
  }
  return { common: metadata?.common, duration: metadata?.format.duration };
};

const cleanText = (text = '') =>
  composeAccents(text.slice(0, MAXIMUM_TEXT_LENGTH).replaceAll('\0', ' ').trim()) || undefined;

const cleanNumber = (number) => (number > 0 && number <= MAXIMUM_NUMBER ? number : undefined);

/**
 * Reads the tags of `file`, which is `{ name, location, sizeBytes }`. A missing tag is undefined,
 * as is every tag of a damaged file. Rejects only when the file cannot be read.
 */
export const readTags = async (storage, file) => {
  const { common = {}, duration } = await parseTags(await openFile(storage, file));
  return {
    title: cleanText(common.title),
    artist: cleanText(common.artist),
    album: cleanText(common.album),
    albumArtist: cleanText(common.albumArtist),
    year: cleanNumber(common.year),
    discNumber: cleanNumber(common.discNumber),
    trackNumber: cleanNumber(common.trackNumber),
    durationSec: Number.isFinite(duration) && duration > 0 ? duration : undefined,
  };
};

/** Returns the bytes of the front cover in the tags of `file`, or null. Rejects like readTags. */
export const readEmbeddedCover = async (storage, file) => {
  const { metadata } = await parseFile(
    await openFile(storage, file),
    { limitBytes: PICTURE_LIMIT_BYTES },
    { skipCovers: false },
  );
  return selectCover(metadata?.common.picture)?.data ?? null;
};
